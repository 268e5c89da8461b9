import type { NotificationAlert } from '@chanjang/core';
import { useTranslation } from 'react-i18next';

import { useMembership } from '@/lib/auth/hooks';
import { useIsOnline } from '@/lib/sync/hooks';

import { dismissAlerts, resendAlerts } from './api';
import { useStoreRequest } from './useStoreRequest';

export type AlertActions = {
  isPending: boolean;
  canResend: boolean;
  canDismiss: boolean;
  resendAlerts: (alerts: NotificationAlert[]) => void;
  dismissAlerts: (alerts: NotificationAlert[]) => void;
};

/** Allows one action at a time, so that two requests never name the same alert. */
export function useAlertActions(): AlertActions {
  const { t } = useTranslation('settings');
  const { store, hasNotifier } = useMembership();
  const isOnline = useIsOnline();
  const resendRequest = useStoreRequest(resendAlerts, { successMessage: t('alerts.resent'), hasErrorToast: true });
  const dismissRequest = useStoreRequest(dismissAlerts, { hasErrorToast: true });

  const isPending = resendRequest.isPending || dismissRequest.isPending;
  const canSendRequest = isOnline && !isPending;

  return {
    isPending,
    canResend: canSendRequest && hasNotifier && store.notifyChatId !== null,
    canDismiss: canSendRequest,
    resendAlerts: resendRequest.mutate,
    dismissAlerts: dismissRequest.mutate,
  };
}
