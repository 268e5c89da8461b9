import { buildSettlement, type DateRange, type Settlement } from '@chanjang/core';
import type { Database } from '../../database/connection';
import { readSnapshot } from '../../database/readSnapshot';
import { listDaySums, listItemSums, listMoneyReceived, listOrderGroups } from './queries';

/** Reads the daily totals, so its cost depends on the number of dates and not on the number of orders. */
export function getSettlement(database: Database, storeId: string, range: DateRange): Promise<Settlement> {
  return readSnapshot(database, async (executor) =>
    buildSettlement(range, {
      groups: await listOrderGroups(executor, storeId, range),
      days: await listDaySums(executor, storeId, range),
      moneyReceived: await listMoneyReceived(executor, storeId, range),
      topItems: await listItemSums(executor, storeId, range),
    }),
  );
}
