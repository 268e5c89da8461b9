import {
  addCalendarDays,
  SETTLEMENT_TOTAL_FIELDS,
  toTimestamp,
  type DateRange,
  type MoneyReceived,
  type OrderGroup,
  type OrderSums,
  type Settlement,
} from '@chanjang/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Executor } from '../../database/connection';
import type { Tables } from '../../database/tables';

const ORDER_SUM_COLUMNS = [...SETTLEMENT_TOTAL_FIELDS, 'refundDue'] as const;

/** Selects the prepaid entries that count as money received. */
export const IS_PREPAID_MONEY = sql`method is not null and kind in ('top_up', 'withdrawal') and voided_at is null`;

function selectOrderSums(
  executor: Executor,
  storeId: string,
  { from, to }: DateRange,
): SelectQueryBuilder<Tables, 'dailyOrderTotals', OrderSums> {
  return executor
    .selectFrom('dailyOrderTotals')
    .select(({ fn }) => ORDER_SUM_COLUMNS.map((column) => fn.sum<number>(column).as(column)))
    .where('storeId', '=', storeId)
    .where((eb) => eb.between('date', from, to));
}

export function listOrderGroups(executor: Executor, storeId: string, range: DateRange): Promise<OrderGroup[]> {
  return selectOrderSums(executor, storeId, range)
    .select(['fulfilment', 'source'])
    .groupBy(['fulfilment', 'source'])
    .execute();
}

export function listDaySums(executor: Executor, storeId: string, range: DateRange): Promise<Settlement['days']> {
  return selectOrderSums(executor, storeId, range).select('date').groupBy('date').execute();
}

export function listItemSums(
  executor: Executor,
  storeId: string,
  { from, to }: DateRange,
): Promise<Settlement['topItems']> {
  return executor
    .selectFrom('dailyItemTotals')
    .select(({ fn }) => ['name', fn.sum<number>('qty').as('qty'), fn.sum<number>('amount').as('amount')])
    .where('storeId', '=', storeId)
    .where((eb) => eb.between('date', from, to))
    .where('qty', '>', 0)
    .groupBy('name')
    .orderBy('amount', 'desc')
    .orderBy('name')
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
    select date, method, sum(payment_amount) as payment_amount, sum(top_up_amount) as top_up_amount
    from (
      select date, method, amount as payment_amount, 0 as top_up_amount from daily_payment_totals
      where store_id = ${storeId} and date between ${from} and ${to} and payment_count > 0
      union all
      select (created_at at time zone interval '+09:00')::date, method, 0, amount from prepaid_entries
      where store_id = ${storeId} and created_at >= ${startsAt} and created_at < ${endsAt} and ${IS_PREPAID_MONEY}
    ) as receipts
    group by date, method
    order by date, method
  `.execute(executor);
  return rows;
}
