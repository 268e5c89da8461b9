import { randomUUID } from 'node:crypto';
import {
  buildWaiverMutation,
  calculatePaymentBalance,
  DomainError,
  getAuthorship,
  isFinalStatus,
} from '@chanjang/core';
import { getCustomer } from '../customers/queries';
import { updateOrder } from '../orders/changeOrder';
import { correctOrder, voidOrderEntry } from '../orders/moneyEntries';
import { getOrder } from '../orders/queries';
import type { MutationContext } from '../sync/executeMutation';

/** correctionId is null if the waiver is a discount on an open order. */
type Waiver = { waivedAmount: number; correctionId: string | null };

/** Throws unless waivedAmount is all that is outstanding on the order. */
export async function waiveRest(context: MutationContext, orderId: string, waivedAmount: number): Promise<Waiver> {
  const { transaction, store } = context;
  const order = await getOrder(transaction, store.id, orderId);
  if (calculatePaymentBalance(order).amountOutstanding !== waivedAmount) throw new DomainError('allocation_outdated');

  const customer = order.customerId ? await getCustomer(transaction, store.id, order.customerId) : null;
  const mutation = buildWaiverMutation(order, { customer, store, authorship: getAuthorship(context) }, randomUUID);
  if (mutation.type === 'updateOrder') {
    await updateOrder(context, orderId, { manualDiscount: mutation.body.manualDiscount });
    return { waivedAmount, correctionId: null };
  }
  await correctOrder(context, orderId, mutation.body);
  return { waivedAmount, correctionId: mutation.body.id };
}

/** A discount stays on an order that has since been completed or cancelled, or from which staff have removed it. */
export async function undoWaiver(context: MutationContext, orderId: string, waiver: Waiver): Promise<void> {
  const { waivedAmount, correctionId } = waiver;
  const order = await getOrder(context.transaction, context.store.id, orderId);
  if (correctionId) {
    await voidOrderEntry(context, { type: 'voidCorrection', order, correctionId });
  } else if (!isFinalStatus(order.status) && order.manualDiscount >= waivedAmount) {
    await updateOrder(context, orderId, { manualDiscount: order.manualDiscount - waivedAmount });
  }
}
