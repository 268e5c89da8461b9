import type { Menu, MutationRequest } from '@chanjang/core';
import type { StoreContext } from '../stores/storeTransaction';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';
import { getMenuItem, updateItemStock } from './itemQueries';
import { listMenusSharingStock } from './queries';
import { getChangeDate } from './saveMenu';
import { updateStockConflicts } from './stockConflicts';

/** Stores soldOut and the production counters of each item of changedMenus that is not an item of storedMenus. */
export async function saveItemStock(context: StoreContext, storedMenus: Menu[], changedMenus: Menu[]): Promise<void> {
  const storedItems = new Set(storedMenus.flatMap((menu) => menu.items));
  const changedItems = changedMenus.flatMap((menu) => menu.items).filter((item) => !storedItems.has(item));
  await updateItemStock(context, changedItems);
  for (const menu of changedMenus) {
    await updateStockConflicts(context, menu.id);
    context.publishChange({ topic: 'menus', date: getChangeDate(menu) });
  }
}

export async function updateMenuItem(
  context: MutationContext,
  request: MutationRequest<'setSoldOut' | 'addProduction'>,
): Promise<string> {
  const { transaction, store } = context;
  const item = await getMenuItem(transaction, store.id, request.menuItemId);
  const menus = await listMenusSharingStock(transaction, store.id, [item]);
  await saveItemStock(context, menus, applyRule(context, request, { menus }).menus);
  return item.id;
}
