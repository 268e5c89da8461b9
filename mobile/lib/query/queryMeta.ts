import type { ChangeEvent, ChangeTopic } from '@chanjang/core';

type LiveQueryMeta = {
  /** The query is refetched on a change to one of these. */
  topics: readonly ChangeTopic[];
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: LiveQueryMeta;
  }
}

export function isQueryAffected(meta: LiveQueryMeta | undefined, events: ChangeEvent[]): boolean {
  return events.some(({ topic }) => meta?.topics.includes(topic));
}
