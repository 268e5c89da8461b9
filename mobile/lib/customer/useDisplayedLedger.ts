import {
  getEntryAmounts,
  NOT_VOIDED,
  toVoidFields,
  type EntryWithBonus,
  type LedgerEntry,
  type Mutation,
} from '@chanjang/core';

import { useSyncEngine } from '@/lib/sync/contexts';
import { useStoreWhileFocused } from '@/lib/sync/useStoreWhileFocused';

/** A queued entry lacks the fields that only the server can supply, such as its running balance. */
export type DisplayedLedgerEntry = EntryWithBonus & Partial<LedgerEntry>;

function buildQueuedEntry({ customerId, body, userId, createdAt }: Mutation<'addPrepaidEntry'>): EntryWithBonus {
  return {
    id: body.id,
    customerId,
    kind: body.kind,
    ...getEntryAmounts(body),
    method: body.kind === 'adjustment' ? null : body.method,
    orderId: null,
    parentId: null,
    note: body.note ?? null,
    createdBy: userId,
    createdAt,
    ...NOT_VOIDED,
  };
}

/** Returns serverEntries, newest first, with the queued entries and voids of customerId applied. */
export function useDisplayedLedger(customerId: string, serverEntries: LedgerEntry[] = []): DisplayedLedgerEntry[] {
  const overlay = useStoreWhileFocused(useSyncEngine().queue.store, (state) => state.overlay);
  const voids = overlay.filter((mutation) => mutation.type === 'voidPrepaidEntry');
  const queuedEntries = overlay
    .filter((mutation) => mutation.type === 'addPrepaidEntry')
    .filter(
      (mutation) => mutation.customerId === customerId && !serverEntries.some(({ id }) => id === mutation.body.id),
    )
    .map(buildQueuedEntry)
    .reverse();

  return [...queuedEntries, ...serverEntries].map((entry) => {
    const voidableId = entry.kind === 'bonus' ? entry.parentId : entry.id;
    const mutation = voids.find((candidate) => candidate.entry.id === voidableId);
    return mutation ? { ...entry, ...toVoidFields({ by: mutation.userId, at: mutation.createdAt }) } : entry;
  });
}
