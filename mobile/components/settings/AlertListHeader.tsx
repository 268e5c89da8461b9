import type { NotificationAlert } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, SectionTitle, Text } from '@/components/ui';
import { useConfirm } from '@/lib/services/useConfirm';
import type { AlertActions } from '@/lib/settings/useAlertActions';

type AlertListHeaderProps = { alerts: NotificationAlert[]; actions: AlertActions };

export function AlertListHeader({ alerts, actions }: AlertListHeaderProps): ReactElement {
  const { t } = useTranslation('settings');
  const requestConfirmation = useConfirm();

  async function dismissAllAlerts(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('alerts.dismissAllTitle', { alertCount: alerts.length }),
      message: t('alerts.dismissAllMessage'),
      confirmLabel: t('alerts.dismissAll'),
      isDestructive: true,
    });
    if (isConfirmed) actions.dismissAlerts(alerts);
  }

  return (
    <>
      <View className="gap-0.5">
        <SectionTitle title={t('alerts.title')} count={alerts.length} />
        <Text color="textMuted">{t('alerts.explanation')}</Text>
      </View>
      {alerts.length > 1 && (
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            size="small"
            className="flex-1"
            label={t('alerts.dismissAll')}
            disabled={!actions.canDismiss}
            onPress={dismissAllAlerts}
          />
          <Button
            size="small"
            className="flex-1"
            label={t('alerts.resendAll')}
            disabled={!actions.canResend}
            onPress={() => actions.resendAlerts(alerts)}
          />
        </View>
      )}
    </>
  );
}
