import type { ChangeEvent, ChangeTopic } from '@chanjang/core';

/** A query is refetched on a change to one of `topics`. With `date`, changes to other dates are ignored. */
type LiveQueryMeta = { topics: readonly ChangeTopic[]; date?: string };

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: LiveQueryMeta;
  }
}

export function isQueryAffected(meta: LiveQueryMeta | undefined, events: ChangeEvent[]): boolean {
  if (!meta) return false;
  return events.some(({ topic, date }) => meta.topics.includes(topic) && (!date || !meta.date || date === meta.date));
}
