import { z } from 'zod';
import { calculatePaymentBalance } from '../order/payment';
import { orderSchema, type Order } from '../order/schemas';

export const statementSchema = z.object({
  orders: z.array(orderSchema).describe('The orders of the range that are not cancelled, oldest first'),
  total: z.int().describe('prepaidApplied + amountCollected + amountOutstanding'),
  prepaidApplied: z.int(),
  amountCollected: z.int(),
  amountOutstanding: z.int(),
  refundDue: z.int().describe('Overpaid in the range, also on cancelled orders. It offsets no debt'),
  earlierOutstanding: z.int().describe('Outstanding on every order before the range'),
  amountToSend: z.int().describe('amountOutstanding + earlierOutstanding'),
});
/** What a customer ordered in a date range, and owes at its end. */
export type Statement = z.infer<typeof statementSchema>;

export function buildStatement(ordersInRange: Order[], earlierOutstanding: number): Statement {
  const orders = ordersInRange.filter((order) => order.status !== 'cancelled');
  const sumOrders = (getAmount: (order: Order) => number): number =>
    orders.reduce((sum, order) => sum + getAmount(order), 0);
  const amountOutstanding = sumOrders((order) => calculatePaymentBalance(order).amountOutstanding);

  return {
    orders,
    total: sumOrders((order) => order.total),
    prepaidApplied: sumOrders((order) => order.prepaidApplied),
    amountCollected: sumOrders((order) => calculatePaymentBalance(order).amountCollected),
    amountOutstanding,
    refundDue: ordersInRange.reduce((sum, order) => sum + calculatePaymentBalance(order).refundDue, 0),
    earlierOutstanding,
    amountToSend: amountOutstanding + earlierOutstanding,
  };
}
