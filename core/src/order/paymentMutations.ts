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

type Allocation = { order: Order; amount: number };

/** Spreads `amount` over what is outstanding on `orders`, in their given order. The last order takes any excess. */
export function allocatePayment(orders: Order[], amount: number): Allocation[] {
  let remainingAmount = amount;
  return orders.map((order, index) => {
    const maxAmount = index === orders.length - 1 ? Infinity : calculatePaymentBalance(order).amountOutstanding;
    const allocation = { order, amount: Math.min(remainingAmount, maxAmount) };
    remainingAmount -= allocation.amount;
    return allocation;
  });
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
