import { toBusinessDate, type Customer } from '@chanjang/core';
import type { MutationContext } from '../sync/executeMutation';
import { updateStandingOrder } from './changeStandingOrder';
import { listStandingOrders, upsertStandingOrder } from './queries';

/** A delivery that went to the address of `source` still goes there. */
export async function moveStandingOrders(context: MutationContext, source: Customer, target: Customer): Promise<void> {
  const standingOrders = await listStandingOrders(context.transaction, context.store.id, { customerId: source.id });
  for (const standingOrder of standingOrders) {
    const needsAddress = standingOrder.fulfilment === 'delivery' && source.address !== target.address;
    const address = standingOrder.address ?? (needsAddress ? source.address : null);
    await upsertStandingOrder(context, { ...standingOrder, customerId: target.id, address });
  }
}

/**
 * Ends the standing orders of a customer who is being removed, and clears their personal data. Cancels their unconfirmed
 * orders after today, except on dates with money paid, for which the shop would then owe a refund.
 */
export async function endStandingOrders(context: MutationContext, customerId: string): Promise<void> {
  const { transaction, store, now } = context;
  const today = toBusinessDate(now);
  for (const standingOrder of await listStandingOrders(transaction, store.id, { customerId })) {
    const paidOrders = await transaction
      .selectFrom('orders')
      .select('businessDate')
      .where('storeId', '=', store.id)
      .where('businessDate', '>', today)
      .where('standingOrderId', '=', standingOrder.id)
      .where((eb) => eb('amountPaid', '>', 0).or('prepaidApplied', '>', 0))
      .execute();
    const keptDates = [today, ...paidOrders.map((order) => order.businessDate)];
    await updateStandingOrder(context, standingOrder.id, { status: 'ended', updatesOrders: true, keptDates });

    const lines = standingOrder.lines.map((line) => ({ ...line, note: null }));
    await upsertStandingOrder(context, {
      ...standingOrder,
      status: 'ended',
      address: null,
      memo: null,
      cashReceiptNumber: null,
      lines,
    });
  }
}
