import type { Order } from '@chanjang/core';

export function sumOrders(orders: Order[], field: 'total' | 'discount' | 'prepaidApplied' | 'amountDue'): number {
  return orders.reduce((sum, order) => sum + order[field], 0);
}

export function formatSaleItems(orders: Order[]): string {
  return orders
    .flatMap((order) => order.lines)
    .map(({ nameSnapshot, qty }) => `${nameSnapshot} ${qty}`)
    .join(', ');
}
