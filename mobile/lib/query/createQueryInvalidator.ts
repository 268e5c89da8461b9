import type { ChangeEvent } from '@chanjang/core';
import type { Query, QueryClient } from '@tanstack/react-query';

import type { Clock } from '@/lib/clock/clock';

import { isQueryAffected } from './queryMeta';

const REFETCH_GAP_MS = 150;

/** Each function concerns only queries that declare `meta.topics`. */
export type QueryInvalidator = {
  invalidateChanged: (events: ChangeEvent[]) => void;
  invalidateFailed: () => void;
  invalidateAll: () => void;
};

/**
 * The first invalidation of a query refetches it at once, and all that arrive meanwhile cause one more refetch.
 * A request in flight is never cancelled, so a constant stream of events cannot starve a query.
 */
export function createQueryInvalidator(queryClient: QueryClient, clock: Clock): QueryInvalidator {
  const outdatedQueries = new Set<Query>();
  const refetchingQueries = new Set<Query>();

  async function refetchQuery(query: Query): Promise<void> {
    // A request that started before the change may not include it.
    if (query.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
    outdatedQueries.delete(query);
    await queryClient.invalidateQueries({ predicate: (candidate) => candidate === query }, { cancelRefetch: false });
  }

  async function refetchUntilCurrent(query: Query): Promise<void> {
    refetchingQueries.add(query);
    while (outdatedQueries.has(query)) {
      await refetchQuery(query);
      await new Promise<void>((resolve) => clock.startTimer(resolve, REFETCH_GAP_MS));
    }
    refetchingQueries.delete(query);
  }

  function invalidateMatching(predicate: (query: Query) => boolean): void {
    for (const query of queryClient.getQueryCache().getAll()) {
      if (!query.meta || !predicate(query)) continue;
      outdatedQueries.add(query);
      if (!refetchingQueries.has(query)) void refetchUntilCurrent(query);
    }
  }

  return {
    invalidateChanged: (events) => invalidateMatching(({ meta }) => isQueryAffected(meta, events)),
    invalidateFailed: () => invalidateMatching(({ state }) => state.status === 'error' && state.fetchStatus === 'idle'),
    invalidateAll: () => invalidateMatching(() => true),
  };
}
