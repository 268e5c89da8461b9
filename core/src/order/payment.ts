import { DomainError } from '../error/domainError';
import type { Authorship, Order, Payment, RefundMethod } from './schemas';
import { isFinalStatus } from './status';
import { NOT_VOIDED, omitVoided, toVoidFields } from './voiding';

const DUPLICATE_FIELDS = ['expectedAmountPaid', 'amount', 'method', 'isCredit'] as const;

export type PaymentBalance = { amountCollected: number; amountOutstanding: number; refundDue: number };

/** Nothing is due on a cancelled order, so all that was paid for it is a refund due. */
export function calculatePaymentBalance(order: Pick<Order, 'status' | 'amountDue' | 'amountPaid'>): PaymentBalance {
  const amountDue = order.status === 'cancelled' ? 0 : order.amountDue;
  const amountCollected = Math.min(amountDue, order.amountPaid);
  return {
    amountCollected,
    amountOutstanding: amountDue - amountCollected,
    refundDue: order.amountPaid - amountCollected,
  };
}

type PaymentFields = Pick<Payment, 'id' | 'amount' | 'expectedAmountPaid'> & { method: RefundMethod };

/** A credit and its top-up both have the method 'other', so they cancel out in the money received. */
export function buildPayment(
  { id, amount, method, expectedAmountPaid }: PaymentFields,
  { by, at }: Authorship,
): Payment {
  const isCredit = method === 'prepaid';
  return {
    id,
    amount,
    method: isCredit ? 'other' : method,
    paidAt: at,
    createdBy: by,
    expectedAmountPaid,
    isCredit,
    ...NOT_VOIDED,
  };
}

/** The customer of an open order can still change, and a void would then take the credit from the wrong balance. */
export function canKeepCredit(order: Order): boolean {
  return order.customerId !== null && isFinalStatus(order.status);
}

/** Whether `payment` repeats one that its author had not seen, and would pay or refund more than is due. */
export function isDuplicatePayment(order: Order, payment: Payment): boolean {
  const { amountOutstanding, refundDue } = calculatePaymentBalance(order);
  const isExcessive = payment.amount > amountOutstanding || -payment.amount > refundDue;
  if (!isExcessive || payment.expectedAmountPaid === order.amountPaid) return false;
  return omitVoided(order.payments).some((other) => DUPLICATE_FIELDS.every((field) => other[field] === payment[field]));
}

export function applyPayment(order: Order, payment: Payment): Order {
  const amountPaid = order.amountPaid + payment.amount;
  if (amountPaid < 0) throw new DomainError('refund_exceeds_payments', { amount: order.amountPaid });
  if (payment.isCredit && (payment.amount > 0 || !canKeepCredit(order))) throw new DomainError('credit_unavailable');
  return { ...order, amountPaid, payments: [...order.payments, payment] };
}

export function applyPaymentVoid(order: Order, payment: Payment, authorship: Authorship): Order {
  const amountPaid = order.amountPaid - payment.amount;
  if (amountPaid < 0) throw new DomainError('payment_has_refund');
  const voidedPayment = { ...payment, ...toVoidFields(authorship) };
  return {
    ...order,
    amountPaid,
    payments: order.payments.map((other) => (other.id === payment.id ? voidedPayment : other)),
  };
}
