import { omitVoided, toVoidFields, type Authorship, type Order, type Payment } from '@chanjang/core';
import { addPrepaidEntries, reversePrepaidEntry } from '../customers/prepaidLedger';
import { releaseAllocation } from '../depositAllocations/queries';
import type { StoreContext } from '../stores/storeTransaction';

async function insertPayment(context: StoreContext, order: Order, payment: Payment): Promise<void> {
  const { id: orderId, storeId, customerId } = order;
  const { id, amount, method, createdBy, paidAt } = payment;
  await context.transaction
    .insertInto('payments')
    .values({ ...payment, storeId, orderId })
    .execute();
  if (payment.isCredit && customerId) {
    const topUp = { id, customerId, kind: 'top_up', amount: -amount, method, orderId } as const;
    await addPrepaidEntries(context, [topUp], { by: createdBy, at: paidAt });
  }
}

async function savePaymentVoid(
  context: StoreContext,
  { customerId }: Order,
  { id, amount, isCredit }: Payment,
  authorship: Authorship,
): Promise<void> {
  await context.transaction.updateTable('payments').set(toVoidFields(authorship)).where('id', '=', id).execute();
  await releaseAllocation(context, id);
  if (isCredit && customerId)
    await reversePrepaidEntry(context, { id, customerId, amount: -amount, bonus: 0 }, authorship);
}

/** The only writer of payments. A refund that is kept as credit is stored and voided together with its top-up. */
export async function savePayments(
  context: StoreContext,
  { before, after }: { before: Order; after: Order },
  authorship: Authorship,
): Promise<void> {
  const remainingIds = new Set(omitVoided(after.payments).map(({ id }) => id));
  const voidedPayments = omitVoided(before.payments).filter(({ id }) => !remainingIds.has(id));
  for (const payment of after.payments.slice(before.payments.length)) await insertPayment(context, after, payment);
  for (const payment of voidedPayments) await savePaymentVoid(context, after, payment, authorship);
}
