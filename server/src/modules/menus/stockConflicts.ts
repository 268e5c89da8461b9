import { isDeepStrictEqual } from 'node:util';
import { limitStockConflict } from '@chanjang/core';
import type { StoreContext } from '../stores/storeTransaction';
import { getMenu } from './queries';

/** Lowers or ends the stock conflicts of the orders on menuId. Call it after a write that can return stock. */
export async function updateStockConflicts({ transaction, store }: StoreContext, menuId: string): Promise<void> {
  const orders = await transaction
    .selectFrom('orders')
    .select(['id', 'stockShortfalls'])
    .where('storeId', '=', store.id)
    .where((eb) => eb.ref('hasStockConflict'))
    .where((eb) => eb(eb.fn.coalesce('menuDayId', 'saleId'), '=', menuId))
    .execute();
  if (orders.length === 0) return;

  const { items } = await getMenu(transaction, store.id, menuId);
  for (const order of orders) {
    const { hasStockConflict, stockShortfalls } = limitStockConflict(order.stockShortfalls, items);
    if (hasStockConflict && isDeepStrictEqual(stockShortfalls, order.stockShortfalls)) continue;
    await transaction
      .updateTable('orders')
      .set({ hasStockConflict, stockShortfalls: JSON.stringify(stockShortfalls) })
      .where('id', '=', order.id)
      .execute();
  }
}
