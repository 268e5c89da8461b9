import { listMenus, listMutationChanges, type Mutation } from '@chanjang/core';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { buildDayQuery, getDayQueryKey, isDaySnapshot } from '@/lib/day/dayQuery';
import type { StoredQuery } from '@/lib/query/openPersistedCache';
import { isQueryAffected } from '@/lib/query/queryMeta';
import { logStorageError } from '@/lib/storage/keyValueStorage';

import type { Clock } from './clock';
import type { MutationQueue } from './createMutationQueue';

const UNUSED_DAY_REFETCH_GAP_MS = 30_000;

type PruneOptions = { queue: MutationQueue; queryClient: QueryClient; apiClient: AxiosInstance; clock: Clock };
type SequencedData = { lastAppliedSequence: number };

function hasSequence(data: unknown): data is SequencedData {
  return typeof data === 'object' && data !== null && 'lastAppliedSequence' in data;
}

/** Whether the data of the query shows `mutation` only while the overlay has it. */
function isMutationMissing({ meta, state }: Query | StoredQuery, mutation: Mutation): boolean {
  const { data, fetchStatus } = state;
  if (!isQueryAffected(meta, listMutationChanges(mutation))) return false;
  // The first request of a query may have started before the server applied the mutation.
  if (data === undefined) return fetchStatus === 'fetching' || meta?.isPrefetched === true;
  if (!hasSequence(data) || data.lastAppliedSequence >= mutation.sequence) return false;
  if ('menuItemId' in mutation && isDaySnapshot(data)) {
    return listMenus(data).some(({ items }) => items.some(({ id }) => id === mutation.menuItemId));
  }
  return true;
}

/** Returns the dates of `mutation` that were never fetched. Screens build such a day from the overlay alone. */
function listUncachedDates(queryClient: QueryClient, mutation: Mutation): string[] {
  return listMutationChanges(mutation)
    .flatMap(({ date }) => date ?? [])
    .filter((date) => queryClient.getQueryData(getDayQueryKey(date)) === undefined);
}

function refetchDay({ queryClient, apiClient, clock }: PruneOptions, date: string): void {
  const { dataUpdatedAt = 0, errorUpdatedAt = 0 } = queryClient.getQueryState(getDayQueryKey(date)) ?? {};
  if (clock.now().getTime() - Math.max(dataUpdatedAt, errorUpdatedAt) > UNUSED_DAY_REFETCH_GAP_MS) {
    queryClient.query({ ...buildDayQuery(apiClient, date), staleTime: 0 }).catch(() => undefined);
  }
}

/** No screen refetches an unused query. It is refetched if it is needed offline, and otherwise dropped. */
function updateUnusedQuery(options: PruneOptions, query: Query): void {
  const { data } = query.state;
  if (isDaySnapshot(data)) refetchDay(options, data.date);
  else if (hasSequence(data) && !query.meta?.isPrefetched) options.queryClient.getQueryCache().remove(query);
}

/**
 * Removes the applied mutations that every affected query includes, both in memory and in storedQueries.
 * It stops at the first one that is still needed, since later mutations can refer to what that one creates.
 */
export async function pruneOverlay(options: PruneOptions, storedQueries: StoredQuery[]): Promise<void> {
  const { queue, queryClient } = options;
  const { overlay, pending } = queue.store.getState();
  const pendingMutations = new Set(pending);
  const appliedMutations = overlay.filter((mutation) => !pendingMutations.has(mutation));
  const queries = queryClient.getQueryCache().getAll();
  const allCopies = [...queries, ...storedQueries];

  const neededIndex = appliedMutations.findIndex(
    (mutation) =>
      listUncachedDates(queryClient, mutation).length > 0 ||
      allCopies.some((query) => isMutationMissing(query, mutation)),
  );
  const includedMutations = neededIndex === -1 ? appliedMutations : appliedMutations.slice(0, neededIndex);

  for (const query of queries) {
    // Removing a query cancels its request, which would abort a prefetch.
    if (query.getObserversCount() > 0 || query.state.fetchStatus === 'fetching') continue;
    if (appliedMutations.some((mutation) => isMutationMissing(query, mutation))) updateUnusedQuery(options, query);
  }
  const uncachedDates = new Set(appliedMutations.flatMap((mutation) => listUncachedDates(queryClient, mutation)));
  for (const date of uncachedDates) refetchDay(options, date);
  if (includedMutations.length > 0) await queue.removeMutations(includedMutations).catch(logStorageError);
}
