import type { LedgerPage } from '@chanjang/core';
import { sql } from 'kysely';
import type { Executor } from '../../database/connection';
import { toPage } from '../../database/rows';
import { selectPrepaidEntries } from '../customers/prepaidLedger';
import { getCustomer } from '../customers/queries';

/**
 * Returns the newest entries first, including those of merged records. The two entries of a merge add up to 0 and are
 * omitted. `cursor` is the `sort` of the last entry of the previous page.
 */
export async function listLedgerEntries(
  executor: Executor,
  storeId: string,
  customerId: string,
  { limit, cursor = Number.MAX_SAFE_INTEGER }: { limit: number; cursor?: number },
): Promise<LedgerPage> {
  const customer = await getCustomer(executor, storeId, customerId);
  const entries = await selectPrepaidEntries(executor, customer.id)
    .select([
      'sort',
      sql<number>`sum(amount) over (order by sort)`.as('balance'),
      sql<string | null>`(
        select display_name from members where store_id = ${storeId} and user_id::text = created_by limit 1
      )`.as('authorName'),
      sql<number | null>`(select number from orders where id = order_id)`.as('orderNumber'),
      sql<string | null>`(select business_date from orders where id = order_id)`.as('orderDate'),
    ])
    .where('kind', '<>', 'merge')
    .where('sort', '<', cursor)
    .orderBy('sort', 'desc')
    .limit(limit + 1)
    .execute();
  const { rows, nextCursor } = toPage(entries, limit, (entry) => String(entry.sort));
  return { entries: rows.map(({ sort, ...entry }) => entry), nextCursor };
}
