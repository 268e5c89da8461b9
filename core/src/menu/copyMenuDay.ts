import { addDaysToTimestamp, countDaysBetween } from '../date/businessDate';
import { deriveCopiedItemId } from '../id/derivedIds';
import { applyMenuDayChanges } from './editMenu';
import type { MenuDay } from './schemas';

/** Returns true when `target` has an item that is not a copy of an item of `source`. */
export function hasItemsFromOtherSource(target: MenuDay, source: MenuDay): boolean {
  const copiedItemIds = new Set(source.items.map((item) => deriveCopiedItemId(target.id, item.id)));
  return target.items.some((item) => !copiedItemIds.has(item.id));
}

/**
 * Appends the items of `source` that `target` lacks, except deletedItemIds, so repeating a copy changes nothing.
 * A bundle is copied when `target` lacks all of its items.
 * An empty target gets every item, and becomes a draft with the cutoff of `source`, shifted to its own date.
 */
export function copyMenuItems(source: MenuDay, target: MenuDay, deletedItemIds: string[] = []): MenuDay {
  const existingItemIds = new Set(target.items.map((item) => item.id));
  const items = source.items
    .map(({ id, name, description, price, closingQty }) => ({
      id: deriveCopiedItemId(target.id, id),
      name,
      description,
      price,
      closingQty,
    }))
    .filter((item) => !existingItemIds.has(item.id));
  const copiedBundles = source.bundles
    .map((bundle) => ({ ...bundle, menuItemIds: bundle.menuItemIds.map((id) => deriveCopiedItemId(target.id, id)) }))
    .filter((bundle) => bundle.menuItemIds.every((id) => !existingItemIds.has(id)));
  const bundles = [...target.bundles, ...copiedBundles];
  if (target.items.length > 0) return applyMenuDayChanges(target, { items, bundles, deletedItemIds });

  const dayCount = countDaysBetween(source.date, target.date);
  const cutoffAt = source.cutoffAt === null ? target.cutoffAt : addDaysToTimestamp(source.cutoffAt, dayCount);
  return applyMenuDayChanges(target, { items, bundles, cutoffAt, status: 'draft' });
}
