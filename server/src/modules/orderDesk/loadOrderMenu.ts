import type { LineChange, Menu } from '@chanjang/core';
import { restoreDeletedItems } from '../menus/itemQueries';
import { getMenu, setMenuDeleted } from '../menus/queries';
import type { MutationContext } from '../sync/executeMutation';

/** `lines` that were saved offline have been promised to the customer, so a deleted sale or item is restored first. */
export async function loadOrderMenu(
  { transaction, store, isSavedOffline }: MutationContext,
  menuId: string,
  lines: LineChange[] = [],
): Promise<Menu> {
  if (isSavedOffline) {
    const itemIds = lines.filter(({ qty = 0 }) => qty > 0).map((line) => line.menuItemId);
    await setMenuDeleted(transaction, store.id, menuId, false);
    await restoreDeletedItems(transaction, store.id, menuId, itemIds);
  }
  return getMenu(transaction, store.id, menuId);
}
