import { sql } from 'kysely';
import { listDailyTotalViolations } from './dailyTotals';

/** Recomputes every stored counter of a store from its source rows, and returns a description of each difference. */
export async function listInvariantViolations(database, storeId) {
  const { rows } = await sql`
    with counted_orders as (select * from orders where store_id = ${storeId} and status <> 'cancelled')
    select 'orderedQty of ' || name as violation from menu_items
    where menu_id in (select id from menus where store_id = ${storeId}) and ordered_qty <> (
      select coalesce(sum(qty), 0) from order_lines join counted_orders on counted_orders.id = order_id
      where menu_item_id = menu_items.id
    )
    union all
    select 'prepaidBalance of ' || id from customers
    where store_id = ${storeId} and (prepaid_balance < 0 or prepaid_balance <> (
      select coalesce(sum(amount), 0) from prepaid_entries where customer_id = customers.id
    ))
    union all
    select 'statistics of ' || id from customers
    where store_id = ${storeId} and exists (
      select from counted_orders where customer_id = customers.id
      having (count(*), coalesce(sum(total), 0), max(created_at)) is distinct from (order_count, total_spent, last_order_at)
    )
    union all
    select 'amounts of order ' || number from orders
    where store_id = ${storeId} and (subtotal, amount_paid, case status when 'cancelled' then 0 else prepaid_applied end) <> (
      (select sum(coalesce(custom_unit_price, unit_price) * qty) from order_lines where order_id = orders.id),
      (select coalesce(sum(amount), 0) from payments where order_id = orders.id and voided_at is null),
      (select coalesce(-sum(amount), 0) from prepaid_entries where order_id = orders.id and kind in ('order', 'refund'))
    )
    union all
    select 'remainingAmount of deposit ' || id from deposits
    where store_id = ${storeId} and amount - remaining_amount <> (
      select coalesce(sum(coalesce(payments.amount, prepaid_entries.amount)), 0) from deposit_allocations
      left join payments on payments.id = payment_id and payments.voided_at is null
      left join prepaid_entries on prepaid_entries.id = prepaid_entry_id and prepaid_entries.voided_at is null
      where deposit_id = deposits.id
    )
    union all
    select 'gap in the order numbers of ' || business_date from orders
    where store_id = ${storeId} group by business_date having max(number) <> count(*)
  `.execute(database);
  return [...rows.map((row) => row.violation), ...(await listDailyTotalViolations(database, storeId))];
}
