import { listMenus, listMutationChanges, type DaySnapshot, type Mutation } from '@chanjang/core';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { buildDayQuery } from '@/lib/day/dayQuery';
import type { StoredQuery } from '@/lib/query/openPersistedCache';
import { isQueryAffected } from '@/lib/query/queryMeta';

import type { Clock } from './clock';
import type { MutationQueue } from './createMutationQueue';

const UNUSED_DAY_REFETCH_GAP_MS = 30_000;

type PruneOptions = { queue: MutationQueue; queryClient: QueryClient; apiClient: AxiosInstance; clock: Clock };
type SequencedData = { lastAppliedSequence: number };

function hasSequence(data: unknown): data is SequencedData {
  return typeof data === 'object' && data !== null && 'lastAppliedSequence' in data;
}

function isDaySnapshot(data: SequencedData): data is DaySnapshot {
  return 'menuDay' in data && 'sales' in data;
}

/** Whether the data of the query shows `mutation` only while the overlay has it. */
function isMutationMissing({ meta, state }: Query | StoredQuery, mutation: Mutation): boolean {
  const { data, fetchStatus } = state;
  if (!isQueryAffected(meta, listMutationChanges(mutation))) return false;
  // The first request of a query may have started before the server applied the mutation.
  if (data === undefined) return fetchStatus === 'fetching';
  if (!hasSequence(data) || data.lastAppliedSequence >= mutation.sequence) return false;
  if ('menuItemId' in mutation && isDaySnapshot(data)) {
    return listMenus(data).some(({ items }) => items.some(({ id }) => id === mutation.menuItemId));
  }
  return true;
}

/** No screen refetches an unused query. A day is refetched, since it is needed offline; other data is dropped. */
function updateUnusedQuery({ queryClient, apiClient, clock }: PruneOptions, query: Query): void {
  const { data, dataUpdatedAt, errorUpdatedAt } = query.state;
  if (!hasSequence(data)) return;
  if (!isDaySnapshot(data)) {
    queryClient.getQueryCache().remove(query);
  } else if (clock.now().getTime() - Math.max(dataUpdatedAt, errorUpdatedAt) > UNUSED_DAY_REFETCH_GAP_MS) {
    void queryClient.prefetchQuery({ ...buildDayQuery(apiClient, data.date), staleTime: 0 });
  }
}

/**
 * Removes the applied mutations that every affected query includes, both in memory and in storedQueries.
 * It stops at the first one that is still needed, since later mutations can refer to what that one creates.
 */
export async function pruneOverlay(options: PruneOptions, storedQueries: StoredQuery[]): Promise<void> {
  const { queue, queryClient } = options;
  const { overlay, pending } = queue.store.getState();
  const appliedMutations = overlay.slice(0, overlay.length - pending.length);
  const queries = queryClient.getQueryCache().getAll();
  const allCopies = [...queries, ...storedQueries];

  const neededIndex = appliedMutations.findIndex((mutation) =>
    allCopies.some((query) => isMutationMissing(query, mutation)),
  );
  const includedMutations = neededIndex === -1 ? appliedMutations : appliedMutations.slice(0, neededIndex);

  for (const query of queries) {
    if (query.getObserversCount() > 0) continue;
    if (appliedMutations.some((mutation) => isMutationMissing(query, mutation))) updateUnusedQuery(options, query);
  }
  if (includedMutations.length > 0) await queue.removeMutations(includedMutations);
}
