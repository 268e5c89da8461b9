import type { MutationInput, Order, OrderStatus } from '@chanjang/core';

export type StatusFilter = OrderStatus | 'all';

/** Returns the matching orders, latest first. `orders` is in number order, as in a DaySnapshot. */
export function listOrdersByStatus(orders: Order[], statusFilter: StatusFilter): Order[] {
  return orders.filter((order) => statusFilter === 'all' || order.status === statusFilter).reverse();
}

export function getMutationOrderId(mutation: MutationInput): string | null {
  if (mutation.type === 'createOrder') return mutation.expectedOrder.id;
  return 'order' in mutation ? mutation.order.id : null;
}
