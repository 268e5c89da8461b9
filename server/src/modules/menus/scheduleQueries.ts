import {
  getOrderingState,
  isSaleOnDate,
  toBusinessDate,
  toTimestamp,
  type MenuSchedule,
  type Sale,
} from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { selectMenus, toMenu } from './queries';

/**
 * Returns the menus that have any date on or after fromDate: days in date order, then sales by endsAt.
 * The condition only keeps the store's history unread. The rules in core select among the results.
 */
async function listMenuSchedules(
  executor: Executor,
  storeId: string,
  fromDate: string,
): Promise<(MenuSchedule & { id: string })[]> {
  const rows = await executor
    .selectFrom('menus')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('isDeleted', 'is', false)
    .where((eb) =>
      eb.or([
        eb('date', '>=', fromDate),
        eb('kind', '=', 'sale').and('fulfilmentDate', '>=', fromDate),
        eb('kind', '=', 'sale').and('endsAt', '>=', toTimestamp(fromDate, '00:00')),
      ]),
    )
    .orderBy('date')
    .orderBy('endsAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => toMenu({ ...row, items: [] }));
}

export async function listOpenMenuIds(executor: Executor, storeId: string, now: Date): Promise<string[]> {
  const menus = await listMenuSchedules(executor, storeId, toBusinessDate(now));
  return menus.filter((menu) => getOrderingState(menu, now) === 'open').map((menu) => menu.id);
}

/** Returns the sales for which isSaleOnDate holds, and those in includedSaleIds. */
export async function listSalesOnDate(
  executor: Executor,
  storeId: string,
  date: string,
  includedSaleIds: string[],
): Promise<Sale[]> {
  const menus = await listMenuSchedules(executor, storeId, date);
  const saleIds = menus.filter((menu) => menu.kind === 'sale' && isSaleOnDate(menu, date)).map((menu) => menu.id);
  const rows = await selectMenus(executor, storeId)
    .where((eb) => eb('id', '=', eb.fn.any(eb.val([...saleIds, ...includedSaleIds]))))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  return rows.map(toMenu).filter((menu) => menu.kind === 'sale');
}
