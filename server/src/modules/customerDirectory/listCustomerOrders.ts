import type { OrderList } from '@chanjang/core';
import { sql } from 'kysely';
import type { Executor } from '../../database/connection';
import { toPage } from '../../database/rows';
import { selectOrders } from '../orders/queries';
import { getCustomer } from '../customers/queries';

/** Returns the newest orders first. `cursor` is the id of the last order of the previous page. */
export async function listCustomerOrders(
  executor: Executor,
  storeId: string,
  customerId: string,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<OrderList> {
  const customer = await getCustomer(executor, storeId, customerId);
  const orders = await selectOrders(executor, storeId)
    .where('orders.customerId', '=', customer.id)
    .$if(cursor !== undefined, (query) =>
      query.where(sql<boolean>`(created_at, business_date, number) < (
        select created_at, business_date, number from orders where id = ${cursor} and store_id = ${storeId}
      )`),
    )
    .orderBy('orders.createdAt', 'desc')
    .orderBy('orders.businessDate', 'desc')
    .orderBy('orders.number', 'desc')
    .limit(limit + 1)
    .execute();
  const { rows, nextCursor } = toPage(orders, limit, (order) => order.id);
  return { orders: rows, nextCursor };
}
