import type { MutationInput } from '../sync/mutation';
import { buildStatusMutations } from '../sync/orderMutations';
import { toOrderReference } from '../sync/orderRules';
import { LIMITS } from '../validation/limits';
import { calculatePaymentBalance } from './payment';
import type { Order, PaymentMethod, RefundMethod } from './schemas';

type PaymentInput = { amount: number; method: RefundMethod; paidAt: string };

/** A negative amount is a refund. Returns no mutation for 0, and several for an amount above LIMITS.amount. */
export function buildPaymentMutations(
  order: Order,
  { amount, method, paidAt }: PaymentInput,
  generateId: () => string,
): MutationInput<'recordPayment'>[] {
  const mutations: MutationInput<'recordPayment'>[] = [];
  let { amountPaid } = order;
  for (let remainingAmount = Math.abs(amount); remainingAmount > 0; remainingAmount -= LIMITS.amount) {
    const partAmount = Math.sign(amount) * Math.min(remainingAmount, LIMITS.amount);
    mutations.push({
      type: 'recordPayment',
      order: toOrderReference(order),
      body: { id: generateId(), amount: partAmount, method, paidAt, expectedAmountPaid: amountPaid },
      expectedBalance: calculatePaymentBalance({ ...order, amountPaid: amountPaid + partAmount }),
    });
    amountPaid += partAmount;
  }
  return mutations;
}

/**
 * Pays the outstanding amount, unless `method` is null, and completes `order`. The payment is first, so that money
 * received is recorded even if another device has cancelled the order.
 */
export function buildCompletionMutations(
  order: Order,
  { method, at }: { method: PaymentMethod | null; at: string },
  generateId: () => string,
): MutationInput[] {
  const amount = calculatePaymentBalance(order).amountOutstanding;
  const payments = method ? buildPaymentMutations(order, { amount, method, paidAt: at }, generateId) : [];
  const paidOrder = method ? { ...order, amountPaid: order.amountPaid + amount } : order;
  return [...payments, ...buildStatusMutations(paidOrder, 'completed', at)];
}
