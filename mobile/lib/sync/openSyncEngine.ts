import { CHANGE_TOPICS, hasConflictEnded, type ChangeEvent, type ChangeTopic, type Store } from '@chanjang/core';
import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { createQueryInvalidator } from '@/lib/query/createQueryInvalidator';
import { isQueryAffected } from '@/lib/query/queryMeta';
import { throwStorageError } from '@/lib/storage/keyValueStorage';
import type { ConnectionStore } from '@/store/connectionStore';

import { fetchChanges, sendMutation } from './api';
import { createMutationQueue, type MutationQueue } from './createMutationQueue';
import { createPuller, type Puller } from './createPuller';
import { openMutationLog } from './openMutationLog';
import { openReplica } from './openReplica';
import type { Replica } from './replica/createReplica';
import { createTableReader } from './replica/entityTables';
import { startLiveUpdates } from './startLiveUpdates';
import type { Device } from './types';

/** What the queue can change. */
const QUEUE_EVENTS = CHANGE_TOPICS.filter((topic) => topic !== 'store').map((topic) => ({ topic }));

type SyncEngineOptions = {
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  connectionStore: ConnectionStore;
  token: string;
  userId: string;
  store: Store;
};

export type SyncEngine = {
  deviceId: string;
  connectionStore: ConnectionStore;
  queue: MutationQueue;
  replica: Replica;
  puller: Puller;
  /** For a write that bypasses the queue. Resolves when the replica and the active queries of `topics` are refreshed. */
  refreshTopics: (topics: ChangeTopic[]) => Promise<void>;
  /** Sends pending mutations and restarts live updates. Call it in the foreground and when the network returns. */
  resume: () => void;
  /** Stops live updates. The queue keeps sending for as long as the app runs. */
  pause: () => void;
  close: () => void;
};

/** Restores the queue and the replica of one user in one store. It makes no request before `resume`. */
export async function openSyncEngine(device: Device, options: SyncEngineOptions): Promise<SyncEngine> {
  const { clock } = device;
  const { apiClient, queryClient, connectionStore, token, userId, store } = options;

  const log = await openMutationLog(device, { userId, storeId: store.id }).catch(throwStorageError);
  const { deviceId } = log;
  const queue = createMutationQueue({
    log,
    clock,
    isOnline: () => connectionStore.getState().isOnline,
    sendMutation: (mutation, isSavedOffline) => sendMutation(apiClient, mutation, isSavedOffline),
    onSent: () => refreshChanged(QUEUE_EVENTS),
  });
  const replicaOptions = { deviceId, store, queueStore: queue.store };
  const { replica, storage } = await openReplica(device, replicaOptions).catch(throwStorageError);
  const puller = createPuller({
    fetchChanges: (query) => fetchChanges(apiClient, query),
    clock,
    queue,
    replica,
    storage,
  });
  const invalidator = createQueryInvalidator(queryClient, clock);
  const unsubscribeFromConnection = connectionStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) void queue.sendPendingMutations();
  });
  replica.store.subscribe(({ checkpoint }) => dismissEndedConflicts(checkpoint?.lastAppliedSequence ?? 0));
  let stopLiveUpdates: (() => void) | undefined;

  function dismissEndedConflicts(lastAppliedSequence: number): void {
    const entities = createTableReader(replica, store);
    const { conflicts } = queue.store.getState();
    const endedConflicts = conflicts.filter((conflict) => hasConflictEnded(conflict, entities, lastAppliedSequence));
    if (endedConflicts.length > 0) void queue.dismissConflicts(endedConflicts);
  }

  function refreshChanged(events: ChangeEvent[]): void {
    if (events.length === 0) return;
    void puller.pullChanges();
    invalidator.invalidateChanged(events);
  }

  function refreshAll(): void {
    void puller.pullChanges();
    invalidator.invalidateAll();
  }

  async function refreshTopics(topics: ChangeTopic[]): Promise<void> {
    const events = topics.map((topic) => ({ topic }));
    await Promise.all([
      puller.pullChanges(),
      queryClient.invalidateQueries({ predicate: ({ meta }) => isQueryAffected(meta, events) }),
    ]);
  }

  function resumeEngine(): void {
    stopLiveUpdates?.();
    stopLiveUpdates = startLiveUpdates(device, {
      token,
      connectionStore,
      hasPullFailed: () => puller.store.getState().error !== null,
      refreshAll,
      // This device already displays its own changes, and onSent pulls them once, however long the queue was.
      onChanges: (events) => refreshChanged(events.filter((event) => event.deviceId !== deviceId)),
      onHeartbeat: invalidator.invalidateFailed,
    });
    void puller.pullChanges();
    void queue.sendPendingMutations();
  }

  function pauseEngine(): void {
    stopLiveUpdates?.();
    // Timers do not run in the background.
    queue.endUndoPeriod();
  }

  function closeEngine(): void {
    stopLiveUpdates?.();
    unsubscribeFromConnection();
    puller.close();
    queue.close();
  }

  return {
    deviceId,
    connectionStore,
    queue,
    replica,
    puller,
    refreshTopics,
    resume: resumeEngine,
    pause: pauseEngine,
    close: closeEngine,
  };
}
