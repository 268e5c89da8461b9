import type { AllocationRequest, IgnoreScope } from '@chanjang/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/lib/api/showErrorToast';
import { useApiClient } from '@/lib/api/useApiClient';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useSyncEngine } from '@/lib/sync/contexts';
import { useIsOnline } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast/showToast';

import { allocateDeposit, confirmDeposits, ignoreDeposit, restoreDeposit, undoAllocations } from './api';

export type DepositActions = {
  /** True without a connection, and until the list shows the result of the previous action. */
  isDisabled: boolean;
  isPending: boolean;
  confirmDeposits: (depositIds: string[]) => void;
  allocateDeposit: (depositId: string, request: AllocationRequest) => void;
  undoAllocations: (depositId: string) => void;
  ignoreDeposit: (depositId: string, scope: IgnoreScope) => void;
  restoreDeposit: (depositId: string) => void;
};

/** Runs one action at a time: a handled row leaves the list, so a double tap would reach the next deposit. */
export function useDepositActions(): DepositActions {
  const { t } = useTranslation('deposits', { keyPrefix: 'result' });
  const apiClient = useApiClient();
  const { refreshTopics } = useSyncEngine();
  const isOnline = useIsOnline();
  const guardDoubleTap = useDoubleTapGuard();
  const { mutate, isPending } = useMutation({
    mutationFn: (sendRequest: () => Promise<string>) => sendRequest(),
    onSuccess: (message) => showToast(message),
    onError: showErrorToast,
    // A rejection usually means that another phone has changed the deposit or its order.
    onSettled: () => refreshTopics(['deposits', 'orders', 'customers']),
  });

  /** sendRequest resolves to the message of the toast. */
  function runAction(sendRequest: () => Promise<string>): void {
    void guardDoubleTap(() => mutate(sendRequest));
  }

  return {
    isDisabled: isPending || !isOnline,
    isPending,
    confirmDeposits: (ids) => runAction(() => confirmDeposits(apiClient, ids).then((count) => t('matched', { count }))),
    allocateDeposit: (id, request) =>
      runAction(() => allocateDeposit(apiClient, id, request).then(() => t('matched', { count: 1 }))),
    undoAllocations: (id) => runAction(() => undoAllocations(apiClient, id).then(() => t('unmatched'))),
    ignoreDeposit: (id, scope) => runAction(() => ignoreDeposit(apiClient, id, scope).then(() => t('ignored'))),
    restoreDeposit: (id) => runAction(() => restoreDeposit(apiClient, id).then(() => t('unmatched'))),
  };
}
