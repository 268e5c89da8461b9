import type { Menu, MenuItem, Sale } from '../menu/schemas';

/** A quantity on the non-cancelled orders of one business date. An item can have several for one date. */
export type DatedOrderQty = { menuItemId: string; businessDate: string; qty: number };

type QtyByDate = Record<string, number>;

/** Returns true when the orders of `menu` can belong to several business dates. */
export function hasSeveralOrderDates(menu: Menu): boolean {
  return menu.kind === 'sale' && menu.fulfilmentDate === null;
}

function sumFromDate(qtyByDate: QtyByDate, fromDate: string): number {
  return Object.entries(qtyByDate).reduce((sum, [date, qty]) => (date >= fromDate ? sum + qty : sum), 0);
}

/** Returns the surplus that is left from the dates before `date`. The shortfall of a date is not carried over. */
function calculateOpeningQty(item: MenuItem, orderedQtyByDate: QtyByDate, date: string): number {
  const { producedQty, orderedQty, producedQtyByDate } = item;
  const getBalanceBefore = (fromDate: string): number =>
    producedQty - sumFromDate(producedQtyByDate, fromDate) - (orderedQty - sumFromDate(orderedQtyByDate, fromDate));

  const earlierDates = Object.keys(producedQtyByDate).filter((productionDate) => productionDate < date);
  const lowestBalance = Math.min(0, ...[...earlierDates, date].map(getBalanceBefore));
  return getBalanceBefore(date) - lowestBalance;
}

function scopeItemToDate(item: MenuItem, orderedQtyByDate: QtyByDate, date: string): MenuItem {
  const orderedQty = orderedQtyByDate[date] ?? 0;
  return {
    ...item,
    orderedQty,
    producedQty: Math.max(0, calculateOpeningQty(item, orderedQtyByDate, date) + (item.producedQtyByDate[date] ?? 0)),
    closingQty: item.closingQty === null ? null : item.closingQty - (item.orderedQty - orderedQty),
  };
}

/** Returns `sale` with the orderedQty and producedQty of `date`. The remaining stock stays that of the whole sale. */
export function scopeSaleToDate(sale: Sale, orderQtys: DatedOrderQty[], date: string): Sale {
  if (!hasSeveralOrderDates(sale)) return sale;
  const qtysByItemId = new Map<string, QtyByDate>();
  for (const { menuItemId, businessDate, qty } of orderQtys) {
    const qtyByDate = qtysByItemId.get(menuItemId) ?? {};
    qtyByDate[businessDate] = (qtyByDate[businessDate] ?? 0) + qty;
    qtysByItemId.set(menuItemId, qtyByDate);
  }
  return { ...sale, items: sale.items.map((item) => scopeItemToDate(item, qtysByItemId.get(item.id) ?? {}, date)) };
}
