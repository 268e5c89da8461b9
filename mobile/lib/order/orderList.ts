import type { MutationInput, Order, OrderStatus } from '@chanjang/core';

export type StatusFilter = OrderStatus | 'all';

export function filterOrdersByStatus(orders: Order[], statusFilter: StatusFilter): Order[] {
  return orders.filter((order) => statusFilter === 'all' || order.status === statusFilter);
}

export function getMutationOrderId(mutation: MutationInput): string | null {
  if (mutation.type === 'createOrder') return mutation.expectedOrder.id;
  return 'order' in mutation ? mutation.order.id : null;
}
