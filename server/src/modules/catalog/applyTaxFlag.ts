import { DomainError, toBusinessDate, type Dish } from '@chanjang/core';
import { sql } from 'kysely';
import { updateTaxExemptTotals } from '../orders/dailyTotals';
import { readChargedOrders, selectOrders } from '../orders/queries';
import { readTaxFlags, toTaxFlags, type TaxFlagRow } from '../orders/taxFlags';
import type { StoreContext } from '../stores/storeTransaction';

const ORDERS_PER_BATCH = 500;

async function listOrderIdsToChange({ transaction }: StoreContext, dish: Dish, fromDate: string): Promise<string[]> {
  const rows = await transaction
    .selectFrom('menuItems')
    .innerJoin('orderLines', 'orderLines.menuItemId', 'menuItems.id')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .select(['orders.businessDate', 'orders.id'])
    .distinct()
    .where('menuItems.dishId', '=', dish.id)
    .where('orderLines.isTaxExempt', '<>', dish.isTaxExempt)
    .where('orders.businessDate', '>=', fromDate)
    .orderBy('orders.businessDate')
    .execute();
  return rows.map((row) => row.id);
}

async function changeOrders({ transaction, store }: StoreContext, dish: Dish, orderIds: string[]): Promise<void> {
  const flagsBefore = await readTaxFlags(transaction, orderIds);
  const { rows } = await sql<TaxFlagRow>`
    update order_lines set is_tax_exempt = ${dish.isTaxExempt}
    where order_id = any(${orderIds}::uuid[]) and (select dish_id from menu_items where id = menu_item_id) = ${dish.id}
    returning order_id, menu_item_id, is_tax_exempt
  `.execute(transaction);
  const flagsAfter = new Map([...flagsBefore, ...toTaxFlags(rows)]);

  const orders = await readChargedOrders(
    selectOrders(transaction, store.id)
      .where('orders.id', '=', sql<string>`any(${orderIds}::uuid[])`)
      .where('status', '<>', 'cancelled'),
  );
  await updateTaxExemptTotals(transaction, orders, { before: flagsBefore, after: flagsAfter });
}

/** Gives the flag of `dish` to its existing lines in the orders of fromDate and later. */
export async function applyTaxFlag(context: StoreContext, dish: Dish, fromDate: string): Promise<void> {
  // New lines get the flag at once, so a later date could not be kept.
  if (fromDate > toBusinessDate(context.now)) throw new DomainError('tax_date_in_future');

  const orderIds = await listOrderIdsToChange(context, dish, fromDate);
  for (let index = 0; index < orderIds.length; index += ORDERS_PER_BATCH) {
    await changeOrders(context, dish, orderIds.slice(index, index + ORDERS_PER_BATCH));
  }
  context.publishChange({ topic: 'orders' });
}
