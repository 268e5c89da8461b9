import { DomainError } from '../error/domainError';
import type { StockShortage } from '../error/errorDefinitions';
import type { MenuItem } from './schemas';

type ItemStock = Pick<MenuItem, 'closingQty' | 'orderedQty' | 'producedQty' | 'movedQty' | 'sourceItemId' | 'soldOut'>;
type ItemProduction = Pick<MenuItem, 'producedQty' | 'orderedQty' | 'movedQty'>;

/** Returns closingQty, which for a clearance item is limited to the portions that it holds. */
export function getEffectiveClosingQty({ closingQty, producedQty, sourceItemId }: ItemStock): number | null {
  return sourceItemId ? Math.min(closingQty ?? producedQty, producedQty) : closingQty;
}

/**
 * Returns null when closingQty is null (unlimited). Negative after an override or a lowered closingQty.
 * movedQty uses up stock but never makes it negative, because a surplus can exceed closingQty.
 */
export function calculateRemainingQty(item: ItemStock): number | null {
  const { orderedQty, movedQty } = item;
  const closingQty = getEffectiveClosingQty(item);
  if (closingQty === null) return null;
  const unorderedQty = closingQty - orderedQty;
  return unorderedQty < 0 ? unorderedQty : Math.max(0, unorderedQty - movedQty);
}

export function calculateSurplusQty({ producedQty, orderedQty, movedQty }: ItemProduction): number {
  return Math.max(0, producedQty - orderedQty - movedQty);
}

export function calculateToProduceQty({ producedQty, orderedQty, movedQty }: ItemProduction): number {
  return Math.max(0, orderedQty + movedQty - producedQty);
}

/** Returns the quantity that can be ordered without an override, or null when it is unlimited. */
export function calculateAvailableQty(item: ItemStock): number | null {
  if (item.soldOut) return 0;
  const remainingQty = calculateRemainingQty(item);
  return remainingQty === null ? null : Math.max(0, remainingQty);
}

export function isSoldOut(item: ItemStock): boolean {
  return calculateAvailableQty(item) === 0;
}

/** stockChanges maps a menu item id to the quantity that a write adds to its orderedQty. */
export function findStockShortages(items: MenuItem[], stockChanges: Map<string, number>): StockShortage[] {
  return items.flatMap((item) => {
    const availableQty = calculateAvailableQty(item);
    const addedQty = stockChanges.get(item.id) ?? 0;
    if (availableQty === null || addedQty <= availableQty) return [];
    return { menuItemId: item.id, name: item.name, remainingQty: availableQty };
  });
}

export function assertNoShortages(shortages: StockShortage[]): void {
  if (shortages.length > 0) throw new DomainError('insufficient_stock', { ...shortages[0], shortages });
}

export function applyStockChanges(items: MenuItem[], stockChanges: Map<string, number>): MenuItem[] {
  return items.map((item) => {
    const addedQty = stockChanges.get(item.id);
    return addedQty ? { ...item, orderedQty: item.orderedQty + addedQty } : item;
  });
}
