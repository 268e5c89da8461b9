import {
  addCalendarDays,
  toTimestamp,
  type DateRange,
  type MoneyReceived,
  type OrderGroup,
  type Settlement,
} from '@chanjang/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Executor } from '../../database/connection';
import type { Tables } from '../../database/tables';

const TOP_ITEM_COUNT = 100;

function selectOrdersInRange(
  executor: Executor,
  storeId: string,
  { from, to }: DateRange,
): SelectQueryBuilder<Tables, 'orders', object> {
  return executor
    .selectFrom('orders')
    .where('storeId', '=', storeId)
    .where((eb) => eb.between('businessDate', from, to));
}

export function listOrderGroups(executor: Executor, storeId: string, range: DateRange): Promise<OrderGroup[]> {
  const groupColumns = ['businessDate', 'status', 'fulfilment', 'source'] as const;
  const amountColumns = ['subtotal', 'deliveryFee', 'total', 'prepaidApplied', 'amountDue', 'amountPaid'] as const;
  return selectOrdersInRange(executor, storeId, range)
    .select(groupColumns)
    .select(({ fn }) => amountColumns.map((column) => fn.sum<number>(column).as(column)))
    .select(({ fn }) => fn.countAll<number>().as('orderCount'))
    .groupBy([...groupColumns, sql`amount_paid > amount_due`])
    .execute();
}

/** A dish has a new item on each menu, so lines are grouped by name. */
export function listTopItems(executor: Executor, storeId: string, range: DateRange): Promise<Settlement['topItems']> {
  return selectOrdersInRange(executor, storeId, range)
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select(['nameSnapshot as name', sql<number>`sum(qty)`.as('qty'), sql<number>`sum(unit_price * qty)`.as('amount')])
    .where('status', '<>', 'cancelled')
    .groupBy('nameSnapshot')
    .orderBy('amount', 'desc')
    .orderBy('name')
    .limit(TOP_ITEM_COUNT)
    .execute();
}

export async function listMoneyReceived(
  executor: Executor,
  storeId: string,
  { from, to }: DateRange,
): Promise<MoneyReceived[]> {
  const startsAt = toTimestamp(from, '00:00');
  const endsAt = toTimestamp(addCalendarDays(to, 1), '00:00');
  const { rows } = await sql<MoneyReceived>`
    select (received_at at time zone interval '+09:00')::date as date, method,
      sum(payment_amount) as payment_amount, sum(top_up_amount) as top_up_amount
    from (
      select store_id, paid_at as received_at, method, amount::bigint as payment_amount, 0::bigint as top_up_amount from payments
      union all
      select store_id, created_at, method, 0::bigint, amount from prepaid_entries where kind = 'top_up'
    ) as receipts
    where store_id = ${storeId} and received_at >= ${startsAt} and received_at < ${endsAt}
    group by date, method
    order by date, method
  `.execute(executor);
  return rows;
}
