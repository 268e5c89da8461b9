import { randomUUID } from 'node:crypto';
import { applyPayment, DomainError, type PaymentRequest } from '@chanjang/core';
import { getAuthorship, type MutationContext } from '../sync/executeMutation';
import { getOrder } from './queries';
import { saveChangedOrder } from './saveOrders';

export async function recordPayment(
  context: MutationContext,
  orderId: string,
  request: PaymentRequest,
): Promise<string> {
  const authorship = getAuthorship(context);
  const { id = randomUUID(), amount, method, paidAt = authorship.at } = request;
  const order = await getOrder(context.transaction, context.store.id, orderId);
  if (order.payments.some((payment) => payment.id === id)) return orderId;
  if (order.amountPaid + amount < 0) throw new DomainError('refund_exceeds_payments', { amount: order.amountPaid });

  const after = applyPayment(order, { id, amount, method, paidAt, createdBy: authorship.by });
  await saveChangedOrder(context, { before: order, after }, authorship);
  return orderId;
}
