import { listMutationChanges } from '@chanjang/core';
import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { fetchCustomerChanges } from '@/lib/customer/api';
import { buildDirectoryQuery } from '@/lib/customer/directoryQuery';
import { openCustomerDirectory, type CustomerDirectory } from '@/lib/customer/openCustomerDirectory';
import { createQueryInvalidator } from '@/lib/query/createQueryInvalidator';
import { openPersistedCache } from '@/lib/query/openPersistedCache';
import { throwStorageError } from '@/lib/storage/keyValueStorage';
import type { ConnectionStore } from '@/store/connectionStore';

import { sendMutation } from './api';
import { createChangeScheduler } from './createChangeScheduler';
import { createMutationQueue, type MutationQueue } from './createMutationQueue';
import { openMutationLog, type MutationAuthor } from './openMutationLog';
import { pruneOverlay } from './pruneOverlay';
import { startLiveUpdates } from './startLiveUpdates';
import { startPrefetching } from './startPrefetching';
import type { Device } from './types';

type SyncEngineOptions = {
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  connectionStore: ConnectionStore;
  token: string;
  author: MutationAuthor;
};

export type SyncEngine = {
  deviceId: string;
  queue: MutationQueue;
  directory: CustomerDirectory;
  /** Sends pending mutations and restarts live updates. Call it in the foreground and when the network returns. */
  resume: () => void;
  /** Stops live updates. The queue keeps sending for as long as the app runs. */
  pause: () => void;
  close: () => void;
};

/** Restores the queue and caches of one user in one store. It makes no request before `resume`. */
export async function openSyncEngine(device: Device, options: SyncEngineOptions): Promise<SyncEngine> {
  const { storage, clock } = device;
  const { apiClient, queryClient, connectionStore, token, author } = options;

  const log = await openMutationLog(device, author).catch(throwStorageError);
  const { deviceId } = log;
  const invalidator = createQueryInvalidator(queryClient, clock);
  const scheduleChanges = createChangeScheduler({
    deviceId,
    clock,
    isSending: () => queue.isSending(),
    invalidateChanged: invalidator.invalidateChanged,
  });
  const queue: MutationQueue = createMutationQueue({
    log,
    clock,
    isOnline: () => connectionStore.getState().isOnline,
    sendMutation: (mutation, isSavedOffline) => sendMutation(apiClient, mutation, isSavedOffline),
    onApplied: (mutation) => scheduleChanges(listMutationChanges(mutation).map((event) => ({ ...event, deviceId }))),
  });
  const [directory, closePersistedCache] = await Promise.all([
    openCustomerDirectory({
      storage,
      scope: { storeId: author.storeId, deviceId },
      fetchChanges: (cursor) => fetchCustomerChanges(apiClient, cursor),
    }),
    openPersistedCache(device, {
      queryClient,
      deviceId,
      onStored: (storedQueries) => pruneOverlay({ queue, queryClient, apiClient, clock }, storedQueries),
    }),
  ]);

  // The directory is needed offline, so it is refreshed whether or not a screen shows it.
  const directoryObserver = new QueryObserver(queryClient, buildDirectoryQuery(directory));
  const unsubscribeFromConnection = connectionStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) void queue.sendPending();
  });
  let stopFunctions: (() => void)[] = [];

  function pauseEngine(): void {
    for (const stop of stopFunctions) stop();
    stopFunctions = [];
  }

  function resumeEngine(): void {
    pauseEngine();
    stopFunctions = [
      startLiveUpdates(device, {
        token,
        invalidator,
        connectionStore,
        onChanges: scheduleChanges,
        // Polling a growing day would make a replay quadratic.
        isPollingSuspended: queue.isInLongReplay,
      }),
      directoryObserver.subscribe(() => undefined),
      startPrefetching({ apiClient, queryClient, connectionStore, clock }),
    ];
    void queue.sendPending();
  }

  function closeEngine(): void {
    pauseEngine();
    unsubscribeFromConnection();
    closePersistedCache();
    directory.close();
    queue.close();
  }

  return { deviceId, queue, directory, resume: resumeEngine, pause: pauseEngine, close: closeEngine };
}
