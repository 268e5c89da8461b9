import { SETTLEMENT_TOTAL_FIELDS } from '@chanjang/core';
import { sql } from 'kysely';

/** Any other field of the settlement totals is the sum of the order column of the same name. */
const DERIVED_ORDER_AMOUNTS = {
  orderCount: sql`1`,
  amountCollected: sql`least(amount_due, amount_paid)`,
  amountOutstanding: sql`greatest(amount_due - amount_paid, 0)`,
};

/** SQL does not spread discounts, so the tests of the settlement's export check the tax split. */
const ORDER_FIELDS = SETTLEMENT_TOTAL_FIELDS.filter((field) => !['taxableAmount', 'taxExemptAmount'].includes(field));

const ORDER_SUMS = ORDER_FIELDS.map(
  (field) =>
    sql`coalesce(sum(${DERIVED_ORDER_AMOUNTS[field] ?? sql.ref(field)}) filter (where status <> 'cancelled'), 0)`,
);

/** Each query computes the rows of a table from orders, lines and payments, independently of the server's code. */
const TOTALS_TABLES = [
  {
    name: 'dailyOrderTotals',
    keyColumns: ['storeId', 'date', 'fulfilment', 'source'],
    amountColumns: [...ORDER_FIELDS, 'refundDue'],
    query: sql`
      select store_id, business_date, fulfilment, source, ${sql.join(ORDER_SUMS)},
        sum(case status when 'cancelled' then amount_paid else greatest(amount_paid - amount_due, 0) end)
      from orders group by 1, 2, 3, 4`,
  },
  {
    name: 'dailyItemTotals',
    keyColumns: ['storeId', 'date', 'name'],
    amountColumns: ['qty', 'amount'],
    query: sql`
      select store_id, business_date, name_snapshot, sum(qty), sum(coalesce(custom_unit_price, unit_price) * qty)
      from orders join order_lines on order_id = orders.id where status <> 'cancelled' group by 1, 2, 3`,
  },
  {
    name: 'dailyPaymentTotals',
    keyColumns: ['storeId', 'date', 'method'],
    amountColumns: ['paymentCount', 'amount'],
    query: sql`
      select store_id, (paid_at at time zone interval '+09:00')::date, method, count(*), sum(amount)
      from payments where voided_at is null group by 1, 2, 3`,
  },
];

const joinColumns = (columns) => sql.join(columns.map((column) => sql.ref(column)));

/** Fills the daily totals of a store whose orders were all inserted with SQL. */
export async function insertDailyTotals(database, storeId) {
  for (const { name, keyColumns, amountColumns, query } of TOTALS_TABLES) {
    await sql`
      insert into ${sql.table(name)} (${joinColumns([...keyColumns, ...amountColumns])})
      select * from (${query}) as expected where store_id = ${storeId}
    `.execute(database);
  }
}

/** Returns "<table> of <date>" for each date whose stored totals differ from the recomputed ones. */
export async function listDailyTotalViolations(database, storeId) {
  const comparisons = TOTALS_TABLES.map(({ name, keyColumns, amountColumns, query }) => {
    const columns = joinColumns([...keyColumns, ...amountColumns]);
    // A correct row occurs twice in the union. A row of zeros is equivalent to no row.
    return sql`
      select distinct ${name}::text || ' of ' || date as violation
      from (select ${columns} from ${sql.table(name)} union all ${query}) as stored_and_expected
      where store_id = ${storeId} and 0 <> any(array[${joinColumns(amountColumns)}])
      group by ${columns} having count(*) = 1`;
  });
  const { rows } = await sql.join(comparisons, sql` union all `).execute(database);
  return rows.map((row) => row.violation);
}
