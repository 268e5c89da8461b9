import { isDateInWindow, isMenuInWindow, ROW_TYPES, toTimestamp, type Menu, type Order } from '@chanjang/core';
import { sql } from 'kysely';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import { selectMenus, toMenu } from '../menus/queries';
import type { RowKey } from './changeCursor';
import { ROW_SOURCES, type PullScope } from './rowSources';

/**
 * Returns the current revision of the store with its token, and the token of cursorRevision.
 * A revision without a row in store_revisions, such as 0 or an expired one, has the store's id as its token.
 */
export async function getRevisionTokens(
  executor: Executor,
  storeId: string,
  cursorRevision = 0,
): Promise<{ revision: number; token: string; cursorToken: string }> {
  const { rows } = await sql<{ revision: number; token: string; cursorToken: string }>`
    select stores.revision, coalesce(latest.token, id) as token, coalesce(requested.token, id) as cursor_token
    from stores
    left join store_revisions as latest on latest.store_id = id and latest.revision = stores.revision
    left join store_revisions as requested on requested.store_id = id and requested.revision = ${cursorRevision}
    where id = ${storeId}
  `.execute(executor);
  return requireRow(rows[0]);
}

/** Returns the keys of the first `limit` rows of a pull after scope.lastKey, in one statement. */
export async function listRowKeys(executor: Executor, scope: PullScope, limit: number): Promise<RowKey[]> {
  const { storeId, lastKey } = scope;
  const queries = ROW_TYPES.flatMap((type) => {
    const { relation, getChangeCondition, listAddedConditions } = ROW_SOURCES[type];
    const isAfterLastKey = lastKey
      ? sql`(revision, id, ${type}::text) > (${lastKey.revision}, ${lastKey.id}, ${lastKey.type})`
      : sql`true`;
    const selectRows = sql`select revision, id from ${relation} where store_id = ${storeId}`;
    const selections = [
      sql`${selectRows} and (${getChangeCondition(scope)})`,
      // Without "offset 0", the limit would make PostgreSQL search the whole history in order of revision.
      ...(listAddedConditions?.(scope) ?? []).map((condition) => sql`${selectRows} and (${condition}) offset 0`),
    ];
    return selections.map(
      (selection) => sql`(
        select revision, id, ${type}::text as type from (${selection}) as selection
        where ${isAfterLastKey} order by revision, id limit ${limit}
      )`,
    );
  });
  const query = sql<RowKey>`${sql.join(queries, sql` union `)} order by revision, id, type limit ${limit}`;
  return (await query.execute(executor)).rows;
}

/** Staff can enter an order on a sale that ended before the window. Such a sale travels with its orders. */
export async function listSalesOutsideWindow(
  executor: Executor,
  { storeId, window }: PullScope,
  orders: Order[],
): Promise<Menu[]> {
  const windowOrders = orders.filter((order) => isDateInWindow(order.businessDate, window));
  const saleIds = new Set(windowOrders.flatMap((order) => order.saleId ?? []));
  if (saleIds.size === 0) return [];
  const rows = await selectMenus(executor, storeId)
    .where('id', 'in', [...saleIds])
    .where('endsAt', '<', toTimestamp(window.fromDate, '00:00'))
    .execute();
  return rows.map(toMenu).filter((sale) => !isMenuInWindow(sale, window));
}
