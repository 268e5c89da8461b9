import {
  assertNoShortages,
  calculateStockChanges,
  findStockShortages,
  omitDevicePrices,
  type Menu,
  type OrderChange,
  type UpdateOrderRequest,
} from '@chanjang/core';
import { assertOwner } from '../../plugins/authentication';
import { restoreDeletedItems } from '../menus/itemQueries';
import { getMenu } from '../menus/queries';
import type { MutationContext } from '../sync/executeMutation';

/**
 * Loads the menu for a staff order or edit. One that was saved offline has been promised to the customer: it keeps
 * the prices and bundles that the device showed, and an item that was deleted in the meantime is restored.
 */
export async function prepareRequest<Request extends UpdateOrderRequest>(
  { transaction, store, isSavedOffline }: MutationContext,
  menuId: string,
  request: Request,
): Promise<{ menu: Menu; request: Request }> {
  const menu = await getMenu(transaction, store.id, menuId);
  if (!isSavedOffline) return { menu, request: omitDevicePrices(request) };

  const itemIds = (request.lines ?? []).filter(({ qty = 0 }) => qty > 0).map((line) => line.menuItemId);
  const hasRestoredItems = await restoreDeletedItems(transaction, menu.id, itemIds);
  return { menu: hasRestoredItems ? await getMenu(transaction, store.id, menuId) : menu, request };
}

/** Checks the quantities that `change` adds. A shortage is refused, unless it is overridden or was saved offline. */
export function checkStock(
  { member, isSavedOffline }: MutationContext,
  menu: Menu,
  change: OrderChange,
  overrideStock = false,
): { hasStockConflict: boolean } {
  const shortages = findStockShortages(menu.items, calculateStockChanges([change]));
  if (shortages.length === 0) return { hasStockConflict: false };
  if (overrideStock) {
    assertOwner(member);
    return { hasStockConflict: false };
  }
  if (!isSavedOffline) assertNoShortages(shortages);
  return { hasStockConflict: true };
}
