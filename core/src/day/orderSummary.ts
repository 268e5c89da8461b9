import { calculatePaymentBalance } from '../order/payment';
import type { Order, OrderStatus } from '../order/schemas';

export type OrderSummary = {
  orderCount: number;
  revenue: number;
  amountOutstanding: number;
  orderCountByStatus: Record<OrderStatus, number>;
};

/** Cancelled orders count only in orderCountByStatus. */
export function summarizeOrders(orders: Order[]): OrderSummary {
  const summary: OrderSummary = {
    orderCount: 0,
    revenue: 0,
    amountOutstanding: 0,
    orderCountByStatus: { new: 0, confirmed: 0, ready: 0, completed: 0, cancelled: 0 },
  };
  for (const order of orders) {
    summary.orderCountByStatus[order.status] += 1;
    if (order.status === 'cancelled') continue;
    summary.orderCount += 1;
    summary.revenue += order.total;
    summary.amountOutstanding += calculatePaymentBalance(order).amountOutstanding;
  }
  return summary;
}
