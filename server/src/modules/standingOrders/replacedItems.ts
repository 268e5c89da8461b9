import { isStandingItem, type MenuDay } from '@chanjang/core';
import { insertDeletedItems } from '../menus/itemQueries';
import type { StoreContext } from '../stores/storeTransaction';

/**
 * An added item that replaces a standing item of `before` does not keep its id. That id is stored as a deleted item,
 * which an offline order can restore. `addItems` adds the items of the request to an empty menu day.
 */
export async function saveReplacedItemIds(
  context: StoreContext,
  before: MenuDay | undefined,
  addItems: (emptyMenuDay: MenuDay) => MenuDay,
): Promise<void> {
  if (!before?.items.some(isStandingItem)) return;
  const items = addItems({ ...before, items: [] }).items.map((item) => ({ ...item, dishId: null }));
  await insertDeletedItems(context, items);
}
