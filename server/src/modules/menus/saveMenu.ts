import { randomUUID } from 'node:crypto';
import { DomainError, toBusinessDate, type Menu, type MenuChanges, type WithItemIds } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { addLink } from '../stores/linkQueries';
import type { StoreContext } from '../stores/storeTransaction';
import { findItemWithOrders, listDeletedItemIds, markItemsDeleted, upsertMenuItems } from './itemQueries';
import { upsertMenuRow } from './queries';
import { updateStockConflicts } from './stockConflicts';

export function assignItemIds<Request extends MenuChanges>(request: Request): WithItemIds<Request> {
  return { ...request, items: request.items?.map((item) => ({ ...item, id: item.id ?? randomUUID() })) };
}

/** Returns the date for a change event about `menu`. A sale can appear on several dates. */
export function getChangeDate(menu: Menu): string | undefined {
  return menu.kind === 'day' ? menu.date : undefined;
}

async function deleteItems(executor: Executor, itemIds: string[]): Promise<void> {
  if (itemIds.length === 0) return;
  const orderedItem = await findItemWithOrders(executor, itemIds);
  if (orderedItem) throw new DomainError('item_has_orders', { menuItemId: orderedItem.id, name: orderedItem.name });
  await markItemsDeleted(executor, itemIds);
}

/** Returns `request` with the menu's earlier deletions added, so that a late edit restores no item or bundle entry. */
export async function includeEarlierDeletions<Request extends MenuChanges>(
  executor: Executor,
  menuId: string,
  request: Request,
): Promise<Request> {
  const deletedItemIds = await listDeletedItemIds(executor, menuId);
  return { ...request, deletedItemIds: [...deletedItemIds, ...(request.deletedItemIds ?? [])] };
}

/**
 * Stores the difference between two states of a menu day or sale. `before` is undefined for a new menu.
 * displayedLinkToken is a token that a device has shown for this menu; it resolves from now on.
 */
export async function saveMenu(
  context: StoreContext,
  { before, after }: { before: Menu | undefined; after: Menu },
  displayedLinkToken: string = after.linkToken,
): Promise<void> {
  const { transaction, publishChange, now } = context;
  const previousItems = new Set(before?.items);
  const itemIds = new Set(after.items.map((item) => item.id));
  const deletedItemIds = [...previousItems].map((item) => item.id).filter((itemId) => !itemIds.has(itemId));
  // Devices may have evicted a past sale, and new dates can bring it back into their window, so all its items are sent.
  const isPastSale = before?.kind === 'sale' && toBusinessDate(before.endsAt) < toBusinessDate(now);
  const changedItems = after.items.filter((item) => isPastSale || !previousItems.has(item));

  await upsertMenuRow(context, after, before === undefined);
  await deleteItems(transaction, deletedItemIds);
  await upsertMenuItems(context, changedItems);
  await updateStockConflicts(context, after.id);
  await addLink(transaction, { token: displayedLinkToken, storeId: after.storeId, menuId: after.id });
  publishChange({ topic: 'menus', date: getChangeDate(after) });
}
