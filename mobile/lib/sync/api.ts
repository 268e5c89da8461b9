import { getMutationRoute, SYNC_HEADERS, type ChangePage, type Mutation } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

export type ChangeQuery = { cursor?: string | null; date?: string };

export async function fetchChanges(apiClient: AxiosInstance, params: ChangeQuery): Promise<ChangePage> {
  return (await apiClient.get<ChangePage>('/changes', { params })).data;
}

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
