import { DomainError, getOrderLineId, toBusinessDate, type Dish, type TaxFlags } from '@chanjang/core';
import { sql } from 'kysely';
import { updateTaxExemptTotals } from '../orders/dailyTotals';
import { readChargedOrders, selectOrders } from '../orders/queries';
import type { StoreContext } from '../stores/storeTransaction';

const ORDERS_PER_BATCH = 500;

/** The lines of one order whose flag has changed. */
type ChangedLines = { orderId: string; menuItemIds: string[] };

async function updateLineFlags({ transaction }: StoreContext, dish: Dish, fromDate: string): Promise<ChangedLines[]> {
  const { rows } = await sql<ChangedLines>`
    with changed_lines as (
      update order_lines set is_tax_exempt = ${dish.isTaxExempt}
      from menu_items, orders
      where menu_items.id = menu_item_id and dish_id = ${dish.id} and is_tax_exempt <> ${dish.isTaxExempt}
        and orders.id = order_id and business_date >= ${fromDate}
      returning business_date, order_id, menu_item_id
    )
    select order_id, json_agg(menu_item_id) as menu_item_ids from changed_lines
    group by business_date, order_id order by business_date
  `.execute(transaction);
  return rows;
}

async function updateTotals({ transaction, store }: StoreContext, dish: Dish, changes: ChangedLines[]): Promise<void> {
  const lineIds = changes.flatMap(({ orderId, menuItemIds }) => menuItemIds.map((id) => getOrderLineId(orderId, id)));
  const buildFlags = (isTaxExempt: boolean): TaxFlags => new Map(lineIds.map((lineId) => [lineId, isTaxExempt]));
  const orders = await readChargedOrders(
    selectOrders(transaction, store.id)
      .where('orders.id', '=', sql<string>`any(${changes.map(({ orderId }) => orderId)}::uuid[])`)
      .where('status', '<>', 'cancelled'),
  );
  const taxFlags = { before: buildFlags(!dish.isTaxExempt), after: buildFlags(dish.isTaxExempt) };
  await updateTaxExemptTotals(transaction, orders, taxFlags);
}

/** Gives the flag of `dish` to its existing lines in the orders of fromDate and later. */
export async function applyTaxFlag(context: StoreContext, dish: Dish, fromDate: string): Promise<void> {
  // New lines get the flag at once, so a later date could not be kept.
  if (fromDate > toBusinessDate(context.now)) throw new DomainError('tax_date_in_future');

  const changes = await updateLineFlags(context, dish, fromDate);
  for (let index = 0; index < changes.length; index += ORDERS_PER_BATCH) {
    await updateTotals(context, dish, changes.slice(index, index + ORDERS_PER_BATCH));
  }
  context.publishChange({ topic: 'orders' });
}
