import type { ChangeTopic } from '@chanjang/core';
import type { QueryClient } from '@tanstack/react-query';

import { isQueryAffected } from './queryMeta';

/** For a write that bypasses the mutation queue. Resolves when the active queries of `topics` have been refetched. */
export function invalidateTopics(queryClient: QueryClient, topics: ChangeTopic[]): Promise<void> {
  const events = topics.map((topic) => ({ topic }));
  return queryClient.invalidateQueries({ predicate: ({ meta }) => isQueryAffected(meta, events) });
}
