import { createStore, type StoreApi } from 'zustand/vanilla';

/** isOnline is whether the server answered last time, so Wi-Fi without internet counts as offline. */
export type ConnectionStore = StoreApi<{ isOnline: boolean }>;

export function createConnectionStore(): ConnectionStore {
  return createStore<{ isOnline: boolean }>(() => ({ isOnline: true }));
}
