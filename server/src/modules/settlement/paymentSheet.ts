import { addCalendarDays, toTimestamp, type PaymentMethod, type Settlement } from '@chanjang/core';
import { sql } from 'kysely';
import type { Executor } from '../../database/connection';
import type { WorkbookRow, WorkbookSheet } from '../files/writeWorkbook';
import type { ExportTexts } from './exportTexts';
import { IS_PREPAID_MONEY } from './queries';

type MoneyEntry = {
  time: string;
  kind: keyof ExportTexts['kind'];
  method: PaymentMethod;
  amount: number;
  customerName: string | null;
  businessDate: string | null;
  number: number | null;
};

async function listMoneyEntries(executor: Executor, storeId: string, date: string): Promise<MoneyEntry[]> {
  const startsAt = toTimestamp(date, '00:00');
  const endsAt = toTimestamp(addCalendarDays(date, 1), '00:00');
  const { rows } = await sql<MoneyEntry>`
    select
      to_char(paid_at at time zone interval '+09:00', 'HH24:MI') as time, kind, method, amount,
      (select name from customers where id = customer_id) as customer_name, business_date, number
    from (
      select
        paid_at, sort, case when amount > 0 then 'payment' else 'refund' end as kind, method, amount, customer_id,
        business_date, number
      from payments join orders on orders.id = order_id
      where payments.store_id = ${storeId} and paid_at >= ${startsAt} and paid_at < ${endsAt} and voided_at is null
      union all
      select created_at, sort, kind, method, amount, customer_id, null, null from prepaid_entries
      where store_id = ${storeId} and created_at >= ${startsAt} and created_at < ${endsAt} and ${IS_PREPAID_MONEY}
    ) as entries
    order by paid_at, kind, sort
  `.execute(executor);
  return rows;
}

/** Returns a sheet with a row for each entry of the money received. It reads one date at a time. */
export function buildPaymentSheet(
  executor: Executor,
  storeId: string,
  { moneyReceived }: Settlement,
  texts: ExportTexts,
): WorkbookSheet {
  const { column } = texts;

  async function* readRowBatches(): AsyncIterable<WorkbookRow[]> {
    for (const date of new Set(moneyReceived.map((row) => row.date))) {
      const entries = await listMoneyEntries(executor, storeId, date);
      yield entries.map(({ time, kind, method, amount, customerName, businessDate, number }) => [
        date,
        time,
        texts.kind[kind],
        texts.method[method],
        amount,
        customerName,
        businessDate,
        number,
      ]);
    }
  }

  return {
    name: texts.sheet.payments,
    header: [
      column.date,
      column.time,
      column.kind,
      column.method,
      column.amount,
      column.customer,
      column.orderDate,
      column.orderNumber,
    ],
    rowBatches: readRowBatches(),
  };
}
