import type { MostOrderedItems } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { getCustomer } from '../customers/queries';

const ITEM_COUNT = 5;

/** Groups by name, since a dish is a new item on each menu. */
export async function listMostOrderedItems(
  executor: Executor,
  storeId: string,
  customerId: string,
): Promise<MostOrderedItems> {
  const customer = await getCustomer(executor, storeId, customerId);
  const items = await executor
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select((eb) => ['nameSnapshot as name', eb.fn.sum<number>('qty').as('qty')])
    .where('customerId', '=', customer.id)
    .where('status', '<>', 'cancelled')
    .groupBy('nameSnapshot')
    .orderBy('qty', 'desc')
    .orderBy('name')
    .limit(ITEM_COUNT)
    .execute();
  return { items };
}
