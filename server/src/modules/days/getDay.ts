import { deriveMenuDayId, type DayMenus } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { findMenuDay } from '../menus/queries';
import { listSalesOnDate } from '../menus/scheduleQueries';

/** Staff can enter an order for a sale outside its period, so a date can have orders of any sale. */
async function listOrderedSaleIds(executor: Executor, storeId: string, date: string): Promise<string[]> {
  const rows = await executor
    .selectFrom('orders')
    .select('saleId')
    .distinct()
    .where('storeId', '=', storeId)
    .where('businessDate', '=', date)
    .execute();
  return rows.flatMap((row) => row.saleId ?? []);
}

export async function getDayMenus(executor: Executor, storeId: string, date: string): Promise<DayMenus> {
  const menuDay = await findMenuDay(executor, storeId, deriveMenuDayId(storeId, date));
  const sales = await listSalesOnDate(executor, storeId, date, await listOrderedSaleIds(executor, storeId, date));
  return { menuDay: menuDay ?? null, sales };
}
