import { buildSettlement, type DateRange, type Settlement } from '@chanjang/core';
import type { Database } from '../../database/connection';
import { readSnapshot } from '../../database/readSnapshot';
import { listMoneyReceived, listOrderGroups, listTopItems } from './queries';

export function getSettlement(database: Database, storeId: string, range: DateRange): Promise<Settlement> {
  return readSnapshot(database, async (executor) =>
    buildSettlement(range, await listOrderGroups(executor, storeId, range), {
      moneyReceived: await listMoneyReceived(executor, storeId, range),
      topItems: await listTopItems(executor, storeId, range),
    }),
  );
}
