import type { PrepaidEntry, PrepaidEntryRequest } from './schemas';

/** A ledger entry with the bonus that was given for it, which is 0 unless it is a top-up. */
export type EntryWithBonus = PrepaidEntry & { bonus: number };

/** Returns the signed amounts by which `request` changes a balance. */
export function getEntryAmounts(request: PrepaidEntryRequest): Pick<EntryWithBonus, 'amount' | 'bonus'> {
  return {
    amount: request.kind === 'withdrawal' ? -request.amount : request.amount,
    bonus: request.kind === 'top_up' ? (request.bonus ?? 0) : 0,
  };
}

/** A top-up with an orderId is a refund that was kept as credit, and is voided with that refund. */
export function isVoidableEntry({ kind, orderId }: PrepaidEntry): boolean {
  return kind === 'withdrawal' || (kind === 'top_up' && orderId === null);
}
