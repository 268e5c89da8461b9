import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { createApiClient } from '@/lib/api/createApiClient';
import { createQueryClient } from '@/lib/query/createQueryClient';
import type { Device } from '@/lib/sync/types';
import { createConnectionStore, type ConnectionStore } from '@/store/connectionStore';

import { createSession, type Session } from './createSession';

export type DataLayer = {
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  connectionStore: ConnectionStore;
  session: Session;
};

/** Returns all state of one running app. It renders nothing and shares nothing with another instance. */
export function createDataLayer(device: Device): DataLayer {
  const queryClient = createQueryClient();
  const connectionStore = createConnectionStore();
  const apiClient = createApiClient({
    apiUrl: device.apiUrl,
    getLocale: device.getLocale,
    getToken: () => session.getToken(),
    getDeviceId: () => session.store.getState().syncEngine?.deviceId ?? null,
    onReachability: (isOnline) => connectionStore.setState({ isOnline }),
    onUnauthorized: ({ cause }) => session.end(cause),
  });
  const session: Session = createSession(device, { apiClient, queryClient, connectionStore });

  return { apiClient, queryClient, connectionStore, session };
}
