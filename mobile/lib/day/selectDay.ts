import { isSaleOnDate, type DaySnapshot, type MenuDay, type Sale } from '@chanjang/core';

import type { EntityTables } from '@/lib/sync/replica/entityTables';

export function selectMenuDay({ menus }: EntityTables, date: string): MenuDay | null {
  return menus.listBy('date', date).find((menu) => menu.kind === 'day') ?? null;
}

/** Staff can enter an order for a sale outside its period, so a date also has the sales of its orders. */
export function selectDaySales({ menus, orders }: EntityTables, date: string): Sale[] {
  return menus
    .listBy('kind', 'sale')
    .filter((menu) => menu.kind === 'sale')
    .filter(
      (sale) =>
        isSaleOnDate(sale, date) || orders.listBy('saleId', sale.id).some((order) => order.businessDate === date),
    );
}

export function selectDay(tables: EntityTables, date: string): DaySnapshot {
  const orders = tables.orders.listBy('businessDate', date);
  return { date, menuDay: selectMenuDay(tables, date), sales: selectDaySales(tables, date), orders };
}
