import { addProducedQty, type MenuItem } from '@chanjang/core';
import type { StoreContext } from '../stores/storeTransaction';
import { getMenuItem, updateMenuItemRow } from './itemQueries';
import { getMenu } from './queries';
import { getChangeDate } from './saveMenu';

async function updateMenuItem(
  { transaction, store, publishChange }: StoreContext,
  itemId: string,
  getChangedFields: (item: MenuItem) => Partial<MenuItem>,
): Promise<string> {
  const item = await getMenuItem(transaction, store.id, itemId);
  await updateMenuItemRow(transaction, item.id, getChangedFields(item));
  publishChange({ topic: 'menus', date: getChangeDate(await getMenu(transaction, store.id, item.menuId)) });
  return item.id;
}

export function setSoldOut(context: StoreContext, itemId: string, soldOut: boolean): Promise<string> {
  return updateMenuItem(context, itemId, () => ({ soldOut }));
}

export function addProduction(context: StoreContext, itemId: string, delta: number): Promise<string> {
  return updateMenuItem(context, itemId, (item) => ({ producedQty: addProducedQty(item.producedQty, delta) }));
}
