import { toBusinessDate } from '@chanjang/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';

import { isDaySnapshot } from '@/lib/day/dayQuery';
import { decodeDay, encodeDay, isStoredDay, STORED_ORDER_FIELDS } from '@/lib/day/storedDay';
import { logStorageError, selectWithinBudget, STORAGE_BUDGET_BYTES } from '@/lib/storage/keyValueStorage';
import type { Device } from '@/lib/sync/types';

export const QUERY_CACHE_KEY = 'query-cache';
/** Increase it when cached data of the previous version would break a screen. */
const FORMAT_VERSION = 2;
const MAX_AGE_MS = 14 * millisecondsInDay;
const MIN_EVICTION_AGE_MS = 60_000;

export type StoredQuery = DehydratedState['queries'][number];

type PersistedCacheOptions = {
  queryClient: QueryClient;
  /** The cache is restored only for the deviceId that its lastAppliedSequence values refer to. */
  deviceId: string;
  onStored: (storedQueries: StoredQuery[]) => void;
};

/** A query whose last refetch failed is stored with its data and without the error. */
function encodeQuery({ state, ...query }: StoredQuery): StoredQuery {
  const data = isDaySnapshot(state.data) ? encodeDay(state.data, STORAGE_BUDGET_BYTES.day) : state.data;
  return { ...query, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } };
}

function decodeQuery({ state, ...query }: StoredQuery): StoredQuery {
  return { ...query, state: isStoredDay(state.data) ? { ...state, data: decodeDay(state.data) } : state };
}

function deserializeClient(text: string): PersistedClient {
  const client: PersistedClient = JSON.parse(text);
  return { ...client, clientState: { mutations: [], queries: client.clientState.queries.map(decodeQuery) } };
}

/** Returns encoded queries: today, then later dates and prefetched lists, then the most recently fetched. */
function selectQueriesToStore(queries: StoredQuery[], now: Date): StoredQuery[] {
  const today = toBusinessDate(now);
  function getPriority({ meta }: StoredQuery): number {
    if (meta?.isPrefetched) return 1;
    if (!meta?.date || meta.date < today) return 0;
    return meta.date === today ? 2 : 1;
  }

  const candidates = queries
    .filter(({ state }) => now.getTime() - state.dataUpdatedAt < MAX_AGE_MS)
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
  return selectWithinBudget(candidates.map(encodeQuery), STORAGE_BUDGET_BYTES.queryCache);
}

/** Restores queryClient from storage, then stores its changes. Resolves to the function that stops storing. */
export async function openPersistedCache(
  { storage, clock }: Pick<Device, 'storage' | 'clock'>,
  { queryClient, deviceId, onStored }: PersistedCacheOptions,
): Promise<() => void> {
  let isClosed = false;
  let selectedQueries: StoredQuery[] = [];

  /** The storage budget also bounds memory: a query that is neither stored nor in use is removed. */
  function evictUnusedQueries(): void {
    const selectedHashes = new Set(selectedQueries.map(({ queryHash }) => queryHash));
    queryClient.removeQueries({
      fetchStatus: 'idle',
      predicate: (query) =>
        query.getObserversCount() === 0 &&
        !selectedHashes.has(query.queryHash) &&
        clock.now().getTime() - query.state.dataUpdatedAt > MIN_EVICTION_AGE_MS,
    });
  }

  function serializeClient(client: PersistedClient): string {
    const queries = selectQueriesToStore(client.clientState.queries, clock.now());
    const selectedHashes = new Set(queries.map(({ queryHash }) => queryHash));
    selectedQueries = client.clientState.queries.filter(({ queryHash }) => selectedHashes.has(queryHash));
    return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
  }

  async function writeCache(key: string, text: string): Promise<void> {
    // Writes are throttled, so one can be due after sign-out has cleared the storage.
    if (isClosed) return;
    await storage.multiSet([[key, text]]);
    if (isClosed) return;
    onStored(selectedQueries);
    evictUnusedQueries();
  }

  const persister = createAsyncStoragePersister({
    key: QUERY_CACHE_KEY,
    serialize: serializeClient,
    deserialize: deserializeClient,
    storage: {
      getItem: (key) => storage.getItem(key),
      setItem: writeCache,
      removeItem: (key) => storage.multiRemove([key]),
    },
  });
  const persistOptions = {
    queryClient,
    persister,
    buster: `${FORMAT_VERSION}/${deviceId}/${STORED_ORDER_FIELDS.join()}`,
  };

  await persistQueryClientRestore({ ...persistOptions, maxAge: MAX_AGE_MS }).catch(logStorageError);
  // persistQueryClientSubscribe would also rewrite the cache at the start and the failure of each poll.
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (!hasNewData && event.type !== 'removed') return;
    void persistQueryClientSave({
      ...persistOptions,
      dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
    });
  });

  return () => {
    isClosed = true;
    unsubscribe();
  };
}
