import { DomainError, type MenuItem } from '@chanjang/core';
import { sql } from 'kysely';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import type { StoreContext } from '../stores/storeTransaction';
import { MENU_ITEM_COLUMNS } from './queries';

/** Also returns a deleted item. */
export async function getMenuItem(executor: Executor, storeId: string, itemId: string): Promise<MenuItem> {
  const item = await executor
    .selectFrom('menuItems')
    .select(MENU_ITEM_COLUMNS)
    .where('id', '=', itemId)
    .where('menuId', 'in', executor.selectFrom('menus').select('id').where('storeId', '=', storeId))
    .executeTakeFirst();
  return requireRow(item);
}

/** Throws 'not_found' when an id belongs to an item of another menu. */
export async function upsertMenuItems(
  { transaction, store, revision }: StoreContext,
  items: MenuItem[],
): Promise<void> {
  if (items.length === 0) return;
  const savedRows = await transaction
    .insertInto('menuItems')
    .values(items.map((item) => ({ ...item, storeId: store.id, revision })))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(({ ref }) => ({
          dishId: ref('excluded.dishId'),
          sizeLabel: ref('excluded.sizeLabel'),
          name: ref('excluded.name'),
          description: ref('excluded.description'),
          price: ref('excluded.price'),
          salePrice: ref('excluded.salePrice'),
          closingQty: ref('excluded.closingQty'),
          producedQty: ref('excluded.producedQty'),
          hiddenReason: ref('excluded.hiddenReason'),
          soldOut: ref('excluded.soldOut'),
          sort: ref('excluded.sort'),
          isDeleted: false,
        }))
        .whereRef('menuItems.menuId', '=', 'excluded.menuId'),
    )
    .returning('id')
    .execute();
  if (savedRows.length < items.length) throw new DomainError('not_found');
}

/** PostgreSQL assumes 100 rows for any JSON array, so without the list of ids it may scan the table for one item. */
export async function updateItemStock({ transaction, revision }: StoreContext, items: MenuItem[]): Promise<void> {
  await sql`
    update menu_items set
      sold_out = "soldOut", produced_qty = "producedQty", produced_qty_by_date = "producedQtyByDate",
      moved_qty = "movedQty", revision = ${revision}
    from json_to_recordset(${JSON.stringify(items)})
      as items (id uuid, "soldOut" boolean, "producedQty" integer, "producedQtyByDate" jsonb, "movedQty" integer)
    where menu_items.id = items.id and menu_items.id = any(${items.map(({ id }) => id)}::uuid[])
  `.execute(transaction);
}

export function findItemWithOrders(
  executor: Executor,
  itemIds: string[],
): Promise<Pick<MenuItem, 'id' | 'name'> | undefined> {
  return executor
    .selectFrom('menuItems')
    .select(['id', 'name'])
    .where('id', 'in', itemIds)
    .where((eb) => eb.exists(eb.selectFrom('orderLines').select('orderId').whereRef('menuItemId', '=', 'menuItems.id')))
    .executeTakeFirst();
}

export function listDeletedItems(executor: Executor, menuId: string): Promise<MenuItem[]> {
  return executor
    .selectFrom('menuItems')
    .select(MENU_ITEM_COLUMNS)
    .where('menuId', '=', menuId)
    .where('isDeleted', 'is', true)
    .execute();
}

export async function listDeletedItemIds(executor: Executor, menuId: string): Promise<string[]> {
  return (await listDeletedItems(executor, menuId)).map((item) => item.id);
}

/** Skips an item whose id exists. */
export async function insertDeletedItems(
  { transaction, store, revision }: StoreContext,
  items: MenuItem[],
): Promise<void> {
  if (items.length === 0) return;
  await transaction
    .insertInto('menuItems')
    .values(items.map((item) => ({ ...item, storeId: store.id, revision, isDeleted: true })))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

/** The portions of a clearance item have returned to its source. Any other item keeps them, in case it is restored. */
export async function markItemsDeleted(executor: Executor, itemIds: string[]): Promise<void> {
  const producedQty = sql<number>`case when source_item_id is null then produced_qty else 0 end`;
  await executor.updateTable('menuItems').set({ isDeleted: true, producedQty }).where('id', 'in', itemIds).execute();
}

/** Restores those of itemIds that were deleted from the menu, as sold out. They go last, so no item number changes. */
export async function restoreDeletedItems(
  executor: Executor,
  storeId: string,
  menuId: string,
  itemIds: string[],
): Promise<void> {
  if (itemIds.length === 0) return;
  const maxSort = sql`(select max(sort) from menu_items where menu_id = ${menuId})`;
  await executor
    .updateTable('menuItems')
    .set({ isDeleted: false, soldOut: true, sort: sql`${maxSort} + array_position(${itemIds}::uuid[], id)` })
    .where('storeId', '=', storeId)
    .where('menuId', '=', menuId)
    .where('id', 'in', itemIds)
    .where('isDeleted', 'is', true)
    .execute();
}
