import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';

/** Explains the badge on the More tab. */
export function AlertNotice(): ReactElement | null {
  const { t } = useTranslation('more');
  const { notificationAlertCount } = useMembership();
  if (notificationAlertCount === 0) return null;

  return (
    <Notice
      tone="warning"
      message={t('alerts.message', { count: notificationAlertCount })}
      action={{ label: t('alerts.review'), onPress: () => router.navigate('/notifications') }}
    />
  );
}
