import type { NotificationAlert, UpdateStoreRequest } from '@chanjang/core';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/lib/api/useApiClient';
import { useDataLayer } from '@/lib/auth/contexts';
import { useMembership } from '@/lib/auth/hooks';

import { fetchAlerts, updateStore } from './api';
import { useStoreRequest, type StoreRequestOptions } from './useStoreRequest';

const alertKeys = { list: () => ['notificationAlerts'] as const };

export function useUpdateStore(options?: StoreRequestOptions): UseMutationResult<void, Error, UpdateStoreRequest> {
  const { store } = useMembership();
  const { session } = useDataLayer();
  return useStoreRequest(
    async (apiClient, request) => session.applyStore(await updateStore(apiClient, store.id, request)),
    options,
  );
}

export function useAlerts(): UseQueryResult<NotificationAlert[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: alertKeys.list(),
    queryFn: () => fetchAlerts(apiClient),
    // The text of an alert contains the customer's name, which anonymizing removes.
    meta: { topics: ['store', 'customers'] },
  });
}
