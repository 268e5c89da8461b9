import type { FieldEdit } from '../edit/fieldEdits';
import type { Authorship, Order, OrderStatus } from './schemas';
import { isFinalStatus } from './status';

/** A status change, or else the `edits` of one request. */
export type HistoryEntry = Authorship & { id: string; status: OrderStatus | null; edits: FieldEdit[] };

function listEditEntries({ editEvents }: Order): HistoryEntry[] {
  const entriesById = new Map<string, HistoryEntry>();
  for (const { by, at, mutationId, ...edit } of editEvents) {
    const id = `${mutationId}:${by}:${at}`;
    entriesById.set(id, { id, status: null, edits: [...(entriesById.get(id)?.edits ?? []), edit], by, at });
  }
  return [...entriesById.values()];
}

/** A status that was saved offline has the device's time, which can precede edits that the server applied before it. */
function getSortTime({ status, at }: HistoryEntry): number {
  if (status === 'new') return -Infinity;
  return status && isFinalStatus(status) ? Infinity : Date.parse(at);
}

/** Returns the status changes and edits of `order`, oldest first. */
export function listHistoryEntries(order: Order): HistoryEntry[] {
  const statusEntries = order.statusEvents.map(({ id, to, by, at }) => ({ id, status: to, edits: [], by, at }));
  return [...statusEntries, ...listEditEntries(order)].sort(
    (first, second) => getSortTime(first) - getSortTime(second),
  );
}
