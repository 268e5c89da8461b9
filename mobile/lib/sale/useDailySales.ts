import { scopeSaleToDate, type DatedOrderQty, type DaySnapshot, type Order, type Sale } from '@chanjang/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useReplica } from '@/lib/sync/replicaHooks';

function listOrderQtys(orders: Order[]): DatedOrderQty[] {
  return orders
    .filter((order) => order.status !== 'cancelled')
    .flatMap(({ businessDate, lines }) => lines.map(({ menuItemId, qty }) => ({ menuItemId, businessDate, qty })));
}

/** Returns the sales of a day with the ordered and produced quantities of that day alone. */
export function useDailySales({ date, sales }: DaySnapshot): Sale[] {
  const saleOrders = useReplica(useShallow(({ orders }) => sales.flatMap((sale) => orders.listBy('saleId', sale.id))));
  return useMemo(() => {
    const orderQtys = listOrderQtys(saleOrders);
    return sales.map((sale) => scopeSaleToDate(sale, orderQtys, date));
  }, [sales, saleOrders, date]);
}
