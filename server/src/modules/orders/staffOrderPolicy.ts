import {
  assertNoShortages,
  calculateStockChanges,
  findStockShortages,
  omitUnitPrices,
  type LineInput,
  type Menu,
  type OrderChange,
} from '@chanjang/core';
import { assertOwner } from '../../plugins/authentication';
import { restoreDeletedItems } from '../menus/itemQueries';
import { getMenu } from '../menus/queries';
import type { MutationContext } from '../sync/executeMutation';

/**
 * Loads the menu for a staff order or edit. Lines that were saved offline have been promised to the customer: they keep
 * the prices that the device showed, and an item that was deleted in the meantime is restored.
 */
export async function prepareLines(
  { transaction, store, isSavedOffline }: MutationContext,
  menuId: string,
  lines: LineInput[],
): Promise<{ menu: Menu; lines: LineInput[] }> {
  const menu = await getMenu(transaction, store.id, menuId);
  if (!isSavedOffline) return { menu, lines: omitUnitPrices(lines) };

  const itemIds = lines.filter((line) => line.qty > 0).map((line) => line.menuItemId);
  const hasRestoredItems = await restoreDeletedItems(transaction, menu.id, itemIds);
  return { menu: hasRestoredItems ? await getMenu(transaction, store.id, menuId) : menu, lines };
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
