import { listMenus, type DaySnapshot } from '../day/daySnapshot';
import type { Fulfilment } from '../order/schemas';
import { isCounterSale } from '../order/status';

export type PackingItem = {
  menuItemId: string;
  name: string;
  saleTitle: string | null;
  qty: number;
  qtyByFulfilment: Record<Fulfilment, number>;
};

export type PackingList = { orderCount: number; items: PackingItem[] };

function buildEmptyItem(menuItemId: string, name: string, saleTitle: string | null): PackingItem {
  return { menuItemId, name, saleTitle, qty: 0, qtyByFulfilment: { pickup: 0, delivery: 0 } };
}

/** Totals the day's lines in menu order, without cancelled orders, counter sales and items that nobody ordered. */
export function buildPackingList(day: Pick<DaySnapshot, 'menuDay' | 'sales' | 'orders'>): PackingList {
  const itemsById = new Map<string, PackingItem>();
  for (const menu of listMenus(day)) {
    const saleTitle = menu.kind === 'sale' ? menu.title : null;
    for (const { id, name } of menu.items) itemsById.set(id, buildEmptyItem(id, name, saleTitle));
  }

  const orders = day.orders.filter((order) => order.status !== 'cancelled' && !isCounterSale(order));
  for (const { lines, fulfilment } of orders) {
    for (const { menuItemId, nameSnapshot, qty } of lines) {
      // A pending order can hold an item that another device has deleted.
      const item = itemsById.get(menuItemId) ?? buildEmptyItem(menuItemId, nameSnapshot, null);
      item.qty += qty;
      item.qtyByFulfilment[fulfilment] += qty;
      itemsById.set(menuItemId, item);
    }
  }
  return { orderCount: orders.length, items: [...itemsById.values()].filter((item) => item.qty > 0) };
}
