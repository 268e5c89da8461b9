import {
  buildStatusBoard,
  hasSeveralOrderDates,
  scopeSaleToDate,
  type DatedOrderQty,
  type StatusBoard,
} from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { getDayMenus } from './getDay';

async function listOrderQtys(executor: Executor, saleIds: string[]): Promise<DatedOrderQty[]> {
  if (saleIds.length === 0) return [];
  return executor
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select((eb) => ['menuItemId', 'businessDate', eb.fn.sum<number>('qty').as('qty')])
    .where('saleId', 'in', saleIds)
    .where('status', '<>', 'cancelled')
    .groupBy(['menuItemId', 'businessDate'])
    .execute();
}

export async function getStatusBoard(executor: Executor, storeId: string, date: string): Promise<StatusBoard> {
  const { menuDay, sales } = await getDayMenus(executor, storeId, date);
  const saleIds = sales.filter(hasSeveralOrderDates).map((sale) => sale.id);
  const orderQtys = await listOrderQtys(executor, saleIds);
  return buildStatusBoard({ menuDay, sales: sales.map((sale) => scopeSaleToDate(sale, orderQtys, date)) });
}
