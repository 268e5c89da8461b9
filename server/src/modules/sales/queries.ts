import {
  DomainError,
  idSchema,
  listSourceItemIds,
  timestampSchema,
  type Menu,
  type Sale,
  type SaleList,
} from '@chanjang/core';
import { z } from 'zod';
import type { Executor } from '../../database/connection';
import { requireRow, toPage } from '../../database/rows';
import { findMenu, selectMenus, toMenu } from '../menus/queries';
import { selectOrders, type NumberedOrder } from '../orders/queries';

/** "<endsAt>_<id>" of the last sale on the previous page. */
export const saleCursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([timestampSchema, idSchema]));

export async function findSale(executor: Executor, storeId: string, saleId: string): Promise<Sale | undefined> {
  const menu = await findMenu(executor, storeId, saleId);
  return menu?.kind === 'sale' ? menu : undefined;
}

export async function getSale(executor: Executor, storeId: string, saleId: string): Promise<Sale> {
  return requireRow(await findSale(executor, storeId, saleId));
}

/** Returns the menus of the source items of saleItems. A deleted source is valid, and has no surplus. */
export async function getSourceMenus(
  executor: Executor,
  storeId: string,
  saleItems: { sourceItemId?: string | null }[],
): Promise<Menu[]> {
  const itemIds = listSourceItemIds(saleItems);
  if (itemIds.length === 0) return [];
  const items = await executor
    .selectFrom('menuItems')
    .select('menuId')
    .where('storeId', '=', storeId)
    .where('id', 'in', itemIds)
    .execute();
  if (items.length < itemIds.length) throw new DomainError('item_not_found');

  const menuIds = items.map((item) => item.menuId);
  return (await selectMenus(executor, storeId).where('id', 'in', menuIds).execute()).map(toMenu);
}

export async function listSales(
  executor: Executor,
  storeId: string,
  { limit, cursor }: { limit: number; cursor?: z.infer<typeof saleCursorSchema> },
): Promise<Omit<SaleList, 'lastAppliedSequence'>> {
  let query = selectMenus(executor, storeId).where('kind', '=', 'sale').orderBy('endsAt', 'desc').orderBy('id', 'desc');
  if (cursor) query = query.where((eb) => eb(eb.refTuple('endsAt', 'id'), '<', eb.tuple(cursor[0], cursor[1])));
  const menuRows = await query.limit(limit + 1).execute();
  const sales = menuRows.map(toMenu).filter((menu) => menu.kind === 'sale');
  const { rows, nextCursor } = toPage(sales, limit, (sale) => `${sale.endsAt}_${sale.id}`);
  return { sales: rows, nextCursor };
}

export function listSaleOrders(executor: Executor, storeId: string, saleId: string): Promise<NumberedOrder[]> {
  return selectOrders(executor, storeId)
    .where('orders.saleId', '=', saleId)
    .orderBy('orders.businessDate')
    .orderBy('orders.number')
    .execute();
}

export async function hasSaleOrders(executor: Executor, saleId: string): Promise<boolean> {
  const order = await executor
    .selectFrom('orders')
    .select('id')
    .where('saleId', '=', saleId)
    .limit(1)
    .executeTakeFirst();
  return order !== undefined;
}
