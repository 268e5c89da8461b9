import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '@/lib/api/showErrorToast';
import { useApiClient } from '@/lib/api/useApiClient';
import { useSyncEngine } from '@/lib/sync/contexts';

import { deleteSale } from './api';

/** Is not queued, because only the server knows whether the link has taken an order. onDeleted precedes the pull. */
export function useDeleteSale(saleId: string, onDeleted: () => void): UseMutationResult<void, Error, void> {
  const apiClient = useApiClient();
  const { refreshTopics } = useSyncEngine();

  return useMutation({
    mutationFn: () => deleteSale(apiClient, saleId),
    onSuccess() {
      onDeleted();
      return refreshTopics(['menus']);
    },
    onError: (error: Error) => showErrorToast(error),
  });
}
