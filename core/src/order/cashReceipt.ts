import { z } from 'zod';
import { formatPhone } from '../customer/phone';
import { formatRegistrationNumber } from '../store/businessInfo';
import { LIMITS } from '../validation/limits';
import { calculatePaymentBalance } from './payment';
import type { Order } from './schemas';
import { omitVoided } from './voiding';

export const cashReceiptRequestSchema = z.object({
  amount: z.number().min(0).max(LIMITS.orderTotal).int().describe("The order's new cashReceiptAmount"),
});
export type CashReceiptRequest = z.infer<typeof cashReceiptRequestSchema>;

/**
 * Returns the amount for which a cash receipt is still to be issued, or a negative amount to cancel. Receipts cover
 * what was paid in cash or by transfer, without an overpayment.
 */
export function calculateCashReceiptDue(order: Order): number {
  if (order.cashReceiptNumber === null) return 0;
  const cashAmount = omitVoided(order.payments)
    .filter(({ method }) => method === 'cash' || method === 'transfer')
    .reduce((sum, { amount }) => sum + amount, 0);
  return Math.min(Math.max(0, cashAmount), calculatePaymentBalance(order).amountCollected) - order.cashReceiptAmount;
}

/** A business registration number never starts with 0. */
export function formatCashReceiptNumber(digits: string): string {
  return digits.startsWith('0') ? formatPhone(digits) : formatRegistrationNumber(digits);
}
