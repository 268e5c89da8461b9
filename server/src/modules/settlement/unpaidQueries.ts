import type { OrderList, UnpaidBalanceList } from '@chanjang/core';
import { sql } from 'kysely';
import type { Executor } from '../../database/connection';
import { toPage } from '../../database/rows';
import { readOrderPage, selectOrders } from '../orders/queries';

/** The condition of the index orders_unpaid. */
export const IS_UNPAID = sql<boolean>`orders.status <> 'cancelled' and orders.amount_due > orders.amount_paid`;

/** An order for a date after `today` is not a debt yet. */
export async function listUnpaidBalances(
  executor: Executor,
  storeId: string,
  { today, limit, cursor: offset }: { today: string; limit: number; cursor: number },
): Promise<UnpaidBalanceList> {
  const rows = await executor
    .selectFrom('orders')
    .select(({ fn }) => [
      'customerId',
      sql<string | null>`(select name from customers where id = orders.customer_id)`.as('customerName'),
      fn.countAll<number>().as('orderCount'),
      fn.min('businessDate').as('oldestDate'),
      sql<number>`sum(amount_due - amount_paid)`.as('amountOutstanding'),
      sql<number>`sum(sum(amount_due - amount_paid)) over ()`.as('storeTotal'),
    ])
    .where('storeId', '=', storeId)
    .where(IS_UNPAID)
    .where('businessDate', '<=', today)
    .groupBy('customerId')
    .orderBy('amountOutstanding', 'desc')
    .orderBy('customerId')
    .offset(offset)
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, () => String(offset + limit));
  return {
    balances: page.rows.map(({ storeTotal, ...balance }) => balance),
    amountOutstanding: rows[0]?.storeTotal ?? 0,
    nextCursor: page.nextCursor,
  };
}

export async function sumOutstandingBefore(
  executor: Executor,
  storeId: string,
  { customerId, date }: { customerId: string; date: string },
): Promise<number> {
  const { amount } = await executor
    .selectFrom('orders')
    .select(sql<number>`coalesce(sum(amount_due - amount_paid), 0)`.as('amount'))
    .where('storeId', '=', storeId)
    .where('customerId', '=', customerId)
    .where(IS_UNPAID)
    .where('businessDate', '<', date)
    .executeTakeFirstOrThrow();
  return amount;
}

export function listUnpaidOrders(
  executor: Executor,
  storeId: string,
  { customerId, ...page }: { customerId: string | null; limit: number; cursor?: string },
): Promise<OrderList> {
  const query = selectOrders(executor, storeId)
    .where(IS_UNPAID)
    .where('orders.customerId', customerId === null ? 'is' : '=', customerId);
  return readOrderPage(query, page);
}
