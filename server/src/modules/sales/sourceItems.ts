import type { MenuItem } from '@chanjang/core';
import { updateMenuItemRow } from '../menus/itemQueries';
import { MENU_ITEM_COLUMNS } from '../menus/queries';
import type { StoreContext } from '../stores/storeTransaction';

/** Omits the items of other stores. A deleted item is included and has no surplus. */
export async function listSourceItems({ transaction, store }: StoreContext, itemIds: string[]): Promise<MenuItem[]> {
  if (itemIds.length === 0) return [];
  return transaction
    .selectFrom('menuItems')
    .select(MENU_ITEM_COLUMNS)
    .where('id', 'in', itemIds)
    .where('menuId', 'in', transaction.selectFrom('menus').select('id').where('storeId', '=', store.id))
    .execute();
}

export async function saveSourceItems({ transaction, publishChange }: StoreContext, items: MenuItem[]): Promise<void> {
  for (const { id, soldOut, movedQty } of items) await updateMenuItemRow(transaction, id, { soldOut, movedQty });
  if (items.length > 0) publishChange({ topic: 'menus' });
}
