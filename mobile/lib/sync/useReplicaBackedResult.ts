import type { UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from './hooks';
import { useOfflineWindow } from './replicaHooks';

/** `data` is undefined until the first pull. `error` is null offline, where the replica is the only source. */
export type ReplicaBackedResult<Data> = Pick<UseQueryResult, 'isFetching' | 'error' | 'refetch'> & {
  data: Data | undefined;
  /** The server has responded, so `data` includes what is too old for the replica. */
  isComplete: boolean;
};

/** For `data` that comes from the replica, and that `query` completes with what is too old for it. */
export function useReplicaBackedResult<Data>(data: Data, query: UseQueryResult): ReplicaBackedResult<Data> {
  const hasReplica = useOfflineWindow() !== undefined;
  const isOnline = useIsOnline();
  const { isFetching, error, refetch } = query;
  return {
    data: hasReplica ? data : undefined,
    isComplete: query.data !== undefined,
    isFetching,
    error: hasReplica && !isOnline ? null : error,
    refetch,
  };
}
