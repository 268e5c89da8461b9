import type { Order, Payment } from './schemas';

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

export function applyPayment(order: Order, payment: Payment): Order {
  return { ...order, amountPaid: order.amountPaid + payment.amount, payments: [...order.payments, payment] };
}
