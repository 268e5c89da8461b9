import type { ChangeEvent, ChangeTopic } from '@chanjang/core';

type LiveQueryMeta = {
  /** The query is refetched on a change to one of these. */
  topics: readonly ChangeTopic[];
  /** Changes to other dates are ignored. */
  date?: string;
  /** The sync engine keeps the query current for offline use. It is never dropped for being outdated. */
  isPrefetched?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: LiveQueryMeta;
  }
}

export function isQueryAffected(meta: LiveQueryMeta | undefined, events: ChangeEvent[]): boolean {
  if (!meta) return false;
  return events.some(({ topic, date }) => meta.topics.includes(topic) && (!date || !meta.date || date === meta.date));
}
