import { appendToGroup, calculateCashReceiptDue, omitVoided, toBusinessDate, type Order } from '@chanjang/core';

/** undoAmount is the cashReceiptAmount that Undo restores. */
export type ReceiptEntry = { order: Order; undoAmount: number };

/** The orders that one cash receipt covers. */
export type ReceiptGroup = { key: string; entries: ReceiptEntry[] };

/** The key stays the same when the receipt is recorded. A cancellation refers to one order's receipt. */
function getGroupKey({ order, undoAmount }: ReceiptEntry): string {
  const lastPayment = omitVoided(order.payments).at(-1);
  const isCancellation = calculateCashReceiptDue({ ...order, cashReceiptAmount: undoAmount }) < 0;
  if (isCancellation || !lastPayment) return order.id;
  return `${order.customerId}/${order.cashReceiptNumber}/${toBusinessDate(lastPayment.paidAt)}`;
}

/** Groups the orders that a customer paid on one date with one number, such as those of a monthly statement. */
export function groupReceiptEntries(entries: ReceiptEntry[]): ReceiptGroup[] {
  const entriesByKey = new Map<string, ReceiptEntry[]>();
  for (const entry of entries) appendToGroup(entriesByKey, getGroupKey(entry), entry);
  return [...entriesByKey].map(([key, groupEntries]) => ({ key, entries: groupEntries }));
}
