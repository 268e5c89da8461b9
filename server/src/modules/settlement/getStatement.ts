import { buildStatement, type DateRange, type Statement } from '@chanjang/core';
import type { Database } from '../../database/connection';
import { readSnapshot } from '../../database/readSnapshot';
import { getCustomer } from '../customers/queries';
import { selectOrders } from '../orders/queries';
import { sumOutstandingBefore } from './unpaidQueries';

export function getStatement(
  database: Database,
  storeId: string,
  { customerId, from, to }: DateRange & { customerId: string },
): Promise<Statement> {
  return readSnapshot(database, async (executor) => {
    const customer = await getCustomer(executor, storeId, customerId);
    const orders = await selectOrders(executor, storeId)
      .where('orders.customerId', '=', customer.id)
      .where((eb) => eb.between('orders.businessDate', from, to))
      .orderBy('orders.businessDate')
      .orderBy('orders.number')
      .execute();
    const earlierOutstanding = await sumOutstandingBefore(executor, storeId, { customerId: customer.id, date: from });
    return buildStatement(orders, earlierOutstanding);
  });
}
