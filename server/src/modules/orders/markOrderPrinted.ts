import type { MarkPrintedRequest } from '@chanjang/core';
import { getAuthorship, type MutationContext } from '../sync/executeMutation';
import { getOrder } from './queries';
import { saveChangedOrder } from './saveOrders';

/** Stores the hash of what the device printed, which differs from the order's own hash if it has been edited since. */
export async function markOrderPrinted(
  context: MutationContext,
  orderId: string,
  { printedHash }: MarkPrintedRequest,
): Promise<string> {
  const order = await getOrder(context.transaction, context.store.id, orderId);
  await saveChangedOrder(context, { before: order, after: { ...order, printedHash } }, getAuthorship(context));
  return orderId;
}
