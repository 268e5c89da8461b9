import { addDaysToTimestamp, countDaysBetween } from '../date/businessDate';
import { deriveCopiedItemId, deriveStandingItemId } from '../id/derivedIds';
import { isStandingItem, omitStandingItems } from '../standingOrder/standingItems';
import { toDishKey } from '../standingOrder/standingLines';
import { applyMenuDayChanges } from './editMenu';
import type { CopySource } from './requests';
import type { MenuDay } from './schemas';

/** Returns true when `target` has an item that is neither a standing item nor a copy of an item of `source`. */
export function hasItemsFromOtherSource(target: MenuDay, source: CopySource): boolean {
  const copiedItemIds = new Set(
    source.items.flatMap((item) => [
      deriveCopiedItemId(target.id, item.id),
      deriveStandingItemId(target.id, toDishKey(item)),
    ]),
  );
  return target.items.some((item) => !isStandingItem(item) && !copiedItemIds.has(item.id));
}

/**
 * Appends the items of `source` that `target` lacks, except deletedItemIds, so repeating a copy changes nothing.
 * Standing items are not copied, and a target that has no others counts as empty.
 * A bundle is copied when `target` lacks all of its items.
 * An empty target gets every item, and becomes a draft. Without a cutoff of its own, it gets that of `source`, shifted
 * to its date.
 */
export function copyMenuItems(
  source: CopySource & Pick<MenuDay, 'date'>,
  target: MenuDay,
  deletedItemIds: string[] = [],
): MenuDay {
  const existingItemIds = new Set(target.items.map((item) => item.id));
  const copiedSource = omitStandingItems(source);
  const items = copiedSource.items
    .map(({ id, dishId, sizeLabel, name, description, price, closingQty, hiddenReason }) => ({
      id: deriveCopiedItemId(target.id, id),
      dishId,
      sizeLabel,
      name,
      description,
      price,
      closingQty,
      hiddenReason: hiddenReason ?? undefined,
    }))
    .filter((item) => !existingItemIds.has(item.id));
  const copiedBundles = copiedSource.bundles
    .map((bundle) => ({ ...bundle, menuItemIds: bundle.menuItemIds.map((id) => deriveCopiedItemId(target.id, id)) }))
    .filter((bundle) => bundle.menuItemIds.every((id) => !existingItemIds.has(id)));
  const bundles = [...target.bundles, ...copiedBundles];
  if (!target.items.every(isStandingItem)) {
    return applyMenuDayChanges(target, { items, bundles, deletedItemIds, displayedStatus: 'draft' });
  }

  const dayCount = countDaysBetween(source.date, target.date);
  const cutoffAt = target.cutoffAt ?? (source.cutoffAt && addDaysToTimestamp(source.cutoffAt, dayCount));
  return applyMenuDayChanges(target, { items, bundles, cutoffAt, status: 'draft' });
}
