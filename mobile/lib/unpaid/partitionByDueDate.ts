import { toBusinessDate, type Order } from '@chanjang/core';

import { getCurrentTime } from '@/lib/clock/serverClock';

/** An order becomes a debt on its business date. */
export function partitionByDueDate(orders: Order[]): { dueOrders: Order[]; futureOrders: Order[] } {
  const today = toBusinessDate(getCurrentTime());
  return {
    dueOrders: orders.filter((order) => order.businessDate <= today),
    futureOrders: orders.filter((order) => order.businessDate > today),
  };
}
