import * as Linking from 'expo-linking';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Notice } from '@/components/ui';
import type { Action } from '@/components/ui/types';
import type { PrinterErrorCode } from '@/lib/printer/errors';

type PrinterErrorNoticeProps = { errorCode: PrinterErrorCode };

export function PrinterErrorNotice({ errorCode }: PrinterErrorNoticeProps): ReactElement {
  const { t } = useTranslation(['printer', 'common']);
  const isPrinterScreen = usePathname() === '/printer';
  const setUpAction = isPrinterScreen ? undefined : { label: t('setUp'), onPress: () => router.navigate('/printer') };
  const actions: Partial<Record<PrinterErrorCode, Action>> = {
    permissionDenied: { label: t('common:action.openSettings'), onPress: Linking.openSettings },
    notPaired: setUpAction,
    notConnected: setUpAction,
  };
  // Android's settings have no permission that is named Bluetooth.
  const isAndroidPermission = errorCode === 'permissionDenied' && Platform.OS === 'android';

  return (
    <Notice
      tone="warning"
      title={t(`error.${errorCode}.title`)}
      message={isAndroidPermission ? t('error.permissionDenied.androidMessage') : t(`error.${errorCode}.message`)}
      action={actions[errorCode]}
    />
  );
}
