import type { LineChange, Menu } from '@chanjang/core';
import { restoreDeletedItems } from '../menus/itemQueries';
import { getMenu } from '../menus/queries';
import type { MutationContext } from '../sync/executeMutation';

/** `lines` that were saved offline have been promised to the customer, so their deleted items are restored first. */
export async function loadOrderMenu(
  { transaction, store, isSavedOffline }: MutationContext,
  menuId: string,
  lines: LineChange[] = [],
): Promise<Menu> {
  const menu = await getMenu(transaction, store.id, menuId);
  if (!isSavedOffline) return menu;

  const itemIds = lines.filter(({ qty = 0 }) => qty > 0).map((line) => line.menuItemId);
  const hasRestoredItems = await restoreDeletedItems(transaction, menu.id, itemIds);
  return hasRestoredItems ? getMenu(transaction, store.id, menuId) : menu;
}
