import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { showErrorToast } from '@/lib/api/showErrorToast';
import { useApiClient } from '@/lib/api/useApiClient';
import { useSyncEngine } from '@/lib/sync/contexts';
import { showToast } from '@/lib/toast/showToast';

type SendRequest<Input> = (apiClient: AxiosInstance, input: Input) => Promise<void>;

export type StoreRequestOptions = {
  successMessage?: string;
  /** For a one-tap action. A form shows `error` inline instead. */
  hasErrorToast?: boolean;
};

/** A write that needs the server and is not queued. It stays pending until the 'store' queries show its result. */
export function useStoreRequest<Input = void>(
  sendRequest: SendRequest<Input>,
  { successMessage, hasErrorToast = false }: StoreRequestOptions = {},
): UseMutationResult<void, Error, Input> {
  const apiClient = useApiClient();
  const { refreshTopics } = useSyncEngine();

  return useMutation({
    mutationFn: (input) => sendRequest(apiClient, input),
    onSuccess: async () => {
      await refreshTopics(['store']);
      if (successMessage) showToast(successMessage);
    },
    onError: (error) => {
      if (hasErrorToast) showErrorToast(error);
    },
  });
}
