import { buildSettlement, type DateRange, type Settlement } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { listDaySums, listItemSums, listMoneyReceived, listOrderGroups } from './queries';

/** Call in a snapshot. Reads the daily totals, so its cost depends on the number of dates and not on that of orders. */
export async function getSettlement(executor: Executor, storeId: string, range: DateRange): Promise<Settlement> {
  return buildSettlement(range, {
    groups: await listOrderGroups(executor, storeId, range),
    days: await listDaySums(executor, storeId, range),
    moneyReceived: await listMoneyReceived(executor, storeId, range),
    topItems: await listItemSums(executor, storeId, range),
  });
}
