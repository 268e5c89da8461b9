import type { NotificationAlert } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import type { AlertActions } from '@/lib/settings/useAlertActions';

type AlertCardProps = { alert: NotificationAlert; actions: AlertActions };

export function AlertCard({ alert, actions }: AlertCardProps): ReactElement {
  const { t } = useTranslation('settings');
  const { formatDateTime } = useFormatters();

  return (
    <Card className="gap-1">
      <Text variant="bodyStrong">{alert.text}</Text>
      <Text variant="caption" color="textMuted">
        {t('alerts.failedAt', { time: formatDateTime(alert.failedAt) })}
      </Text>
      <View className="flex-row justify-end gap-2">
        <Button
          variant="text"
          size="small"
          label={t('alerts.dismiss')}
          disabled={!actions.canDismiss}
          onPress={() => actions.dismissAlerts([alert])}
        />
        <Button
          variant="tinted"
          size="small"
          label={t('alerts.resend')}
          disabled={!actions.canResend}
          onPress={() => actions.resendAlerts([alert])}
        />
      </View>
    </Card>
  );
}
