import {
  calculateOrderSums,
  calculateLineAmount,
  calculateTaxExemptAmount,
  omitVoided,
  toBusinessDate,
  type Order,
  type OrderChange,
  type TaxFlags,
} from '@chanjang/core';
import { sql, type RawBuilder } from 'kysely';
import type { Executor } from '../../database/connection';
import type { ChargedOrder } from './queries';

/** `key` holds the primary key columns of a row, and `amounts` the values to add to its other columns. */
type Addend = { key: Record<string, string>; amounts: Record<string, number> };

type TotalsTable = { name: string; listAddends: (order: Order, taxFlags: TaxFlags) => Addend[] };

/** The flags of the lines of all changed orders. */
export type TaxFlagChange = { before: TaxFlags; after: TaxFlags };

function getOrderTotalsKey({ storeId, businessDate, fulfilment, source }: Order | ChargedOrder): Addend['key'] {
  return { storeId, date: businessDate, fulfilment, source };
}

/** The column taxable_amount is generated. */
function listOrderAddends(order: Order, taxFlags: TaxFlags): Addend[] {
  const { taxableAmount, ...amounts } = calculateOrderSums(order, taxFlags);
  return [{ key: getOrderTotalsKey(order), amounts }];
}

/** A dish has a new item on each menu, so lines are keyed by name. */
function listItemAddends({ storeId, businessDate, status, lines }: Order): Addend[] {
  if (status === 'cancelled') return [];
  return lines.map((line) => ({
    key: { storeId, date: businessDate, name: line.nameSnapshot },
    amounts: { qty: line.qty, amount: calculateLineAmount(line) },
  }));
}

function listPaymentAddends({ storeId, payments }: Order): Addend[] {
  return omitVoided(payments).map(({ paidAt, method, amount }) => ({
    key: { storeId, date: toBusinessDate(paidAt), method },
    amounts: { paymentCount: 1, amount },
  }));
}

const TOTALS_TABLES: TotalsTable[] = [
  { name: 'dailyOrderTotals', listAddends: listOrderAddends },
  { name: 'dailyItemTotals', listAddends: listItemAddends },
  { name: 'dailyPaymentTotals', listAddends: listPaymentAddends },
];

/** Returns one addend for each row that changes: the amounts after the changes minus those before. */
function listDifferences({ listAddends }: TotalsTable, changes: OrderChange[], taxFlags: TaxFlagChange): Addend[] {
  const differences = new Map<string, Addend>();

  function addAddends(addends: Addend[], sign: 1 | -1): void {
    for (const { key, amounts } of addends) {
      const keyJson = JSON.stringify(key);
      const sums = differences.get(keyJson)?.amounts ?? {};
      for (const [column, amount] of Object.entries(amounts)) sums[column] = (sums[column] ?? 0) + sign * amount;
      differences.set(keyJson, { key, amounts: sums });
    }
  }

  for (const { before, after } of changes) {
    if (before) addAddends(listAddends(before, taxFlags.before), -1);
    addAddends(listAddends(after, taxFlags.after), 1);
  }
  return [...differences.values()].filter(({ amounts }) => Object.values(amounts).some((amount) => amount !== 0));
}

/** Returns null when `addends` is empty. */
function buildUpsert(tableName: string, addends: Addend[]): RawBuilder<unknown> | null {
  if (!addends[0]) return null;
  const table = sql.table(tableName);
  const keyColumns = Object.keys(addends[0].key).map((column) => sql.ref(column));
  const amountColumns = Object.keys(addends[0].amounts).map((column) => sql.ref(column));
  const rows = addends.map(({ key, amounts }) => sql`(${sql.join(Object.values({ ...key, ...amounts }))})`);
  return sql`
    insert into ${table} (${sql.join([...keyColumns, ...amountColumns])}) values ${sql.join(rows)}
    on conflict (${sql.join(keyColumns)}) do update
    set ${sql.join(amountColumns.map((column) => sql`${column} = ${table}.${column} + excluded.${column}`))}
  `;
}

/** Updates the tables that the settlement reads, in at most one statement. Only this module writes them. */
export async function updateDailyTotals(
  executor: Executor,
  changes: OrderChange[],
  taxFlags: TaxFlagChange,
): Promise<void> {
  const upserts = TOTALS_TABLES.flatMap(
    (table) => buildUpsert(table.name, listDifferences(table, changes, taxFlags)) ?? [],
  );
  if (upserts.length === 0) return;
  const subqueries = upserts.map((upsert, index) => sql`${sql.id(`upsert${index}`)} as (${upsert})`);
  await sql`with ${sql.join(subqueries)} select`.execute(executor);
}

/** For stored `orders` of which only the tax flags have changed. None of them may be cancelled. */
export async function updateTaxExemptTotals(
  executor: Executor,
  orders: ChargedOrder[],
  taxFlags: TaxFlagChange,
): Promise<void> {
  const differences = orders.map((order) => ({
    ...getOrderTotalsKey(order),
    amount: calculateTaxExemptAmount(order, taxFlags.after) - calculateTaxExemptAmount(order, taxFlags.before),
  }));
  await sql`
    update daily_order_totals as totals set tax_exempt_amount = tax_exempt_amount + sums.amount
    from (
      select "storeId", date, fulfilment, source, sum(amount) as amount
      from json_to_recordset(${JSON.stringify(differences)})
        as differences ("storeId" uuid, date date, fulfilment text, source text, amount integer)
      group by "storeId", date, fulfilment, source
    ) as sums
    where (store_id, totals.date, totals.fulfilment, totals.source) = ("storeId", sums.date, sums.fulfilment, sums.source)
  `.execute(executor);
}
