import type { Customer } from '@chanjang/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiClient } from '@/lib/api/useApiClient';
import { useSyncEngine } from '@/lib/sync/contexts';
import { useIsOnline, usePendingMutations } from '@/lib/sync/hooks';

import { deleteCustomer, mergeCustomers } from './api';

/** Returns why merge, deletion and import are unavailable, or null. They are not queued, and must not overtake the queue. */
export function useBlockedReason(): string | null {
  const { t } = useTranslation('customers');
  const isOnline = useIsOnline();
  const hasPendingMutations = usePendingMutations().length > 0;
  if (!isOnline) return t('blocked.offline');
  return hasPendingMutations ? t('blocked.pending') : null;
}

export function useRefetchCustomerData(): () => void {
  const { refreshTopics } = useSyncEngine();
  return () => void refreshTopics(['customers', 'orders']);
}

/** The mutation takes the id of the record to merge into targetId. */
export function useMergeCustomers(targetId: string): UseMutationResult<Customer, Error, string> {
  const apiClient = useApiClient();
  const onSuccess = useRefetchCustomerData();
  return useMutation({ mutationFn: (sourceId) => mergeCustomers(apiClient, targetId, sourceId), onSuccess });
}

/** onDeleted also runs when a change event has unmounted the caller before the response arrives. */
export function useDeleteCustomer(onDeleted: () => void): UseMutationResult<Customer, Error, string> {
  const apiClient = useApiClient();
  const refetchCustomerData = useRefetchCustomerData();
  return useMutation({
    mutationFn: (customerId) => deleteCustomer(apiClient, customerId),
    onSuccess: () => {
      refetchCustomerData();
      onDeleted();
    },
  });
}
