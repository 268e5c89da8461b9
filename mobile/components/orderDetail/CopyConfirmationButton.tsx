import { formatConfirmationMessage, type Order } from '@chanjang/core';
import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showToast } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';

type CopyConfirmationButtonProps = { order: Order };

export function CopyConfirmationButton({ order }: CopyConfirmationButtonProps): ReactElement {
  const { t } = useTranslation(['orderDetail', 'common', 'share']);
  const { store } = useMembership();

  async function copyMessage(): Promise<void> {
    try {
      await Clipboard.setStringAsync(formatConfirmationMessage(order, store));
      showToast(t('common:result.copied'));
    } catch {
      showToast(t('share:copyFailed'), { tone: 'danger' });
    }
  }

  return <Button label={t('copyConfirmation')} icon={Copy} variant="secondary" size="small" onPress={copyMessage} />;
}
