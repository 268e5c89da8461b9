import { getMutationRoute, SYNC_HEADERS, type Mutation } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

export async function sendMutation(
  apiClient: AxiosInstance,
  mutation: Mutation,
  isSavedOffline: boolean,
): Promise<unknown> {
  const { method, path } = getMutationRoute(mutation);
  const headers = {
    [SYNC_HEADERS.idempotencyKey]: mutation.id,
    [SYNC_HEADERS.sequence]: String(mutation.sequence),
    [SYNC_HEADERS.savedOffline]: String(isSavedOffline),
  };
  return (await apiClient.request({ method, url: path, data: mutation.body, headers })).data;
}
