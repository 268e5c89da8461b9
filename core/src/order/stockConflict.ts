import type { MenuItem } from '../menu/schemas';
import type { Order, StockShortfall } from './schemas';

export type StockConflict = Pick<Order, 'hasStockConflict' | 'stockShortfalls'>;

/** Sums `shortfalls` by item, and drops the items whose sum is not positive. */
export function buildStockConflict(shortfalls: StockShortfall[]): StockConflict {
  const sumsByItemId = new Map<string, StockShortfall>();
  for (const shortfall of shortfalls) {
    const qty = shortfall.qty + (sumsByItemId.get(shortfall.menuItemId)?.qty ?? 0);
    sumsByItemId.set(shortfall.menuItemId, { ...shortfall, qty });
  }
  const stockShortfalls = [...sumsByItemId.values()].filter(({ qty }) => qty > 0);
  return { hasStockConflict: stockShortfalls.length > 0, stockShortfalls };
}

/** The toggle soldOut has no count, so it limits no shortfall. */
function calculateOversoldQty({ soldOut, closingQty, orderedQty, movedQty }: MenuItem): number {
  if (soldOut) return Infinity;
  return closingQty === null ? 0 : orderedQty + movedQty - closingQty;
}

/** Lowers each shortfall to the quantity by which its item is still oversold. */
export function limitStockConflict(shortfalls: StockShortfall[], menuItems: MenuItem[]): StockConflict {
  const oversoldQtys = new Map(menuItems.map((item) => [item.id, calculateOversoldQty(item)]));
  return buildStockConflict(
    shortfalls.map((shortfall) => ({
      ...shortfall,
      qty: Math.min(shortfall.qty, oversoldQtys.get(shortfall.menuItemId) ?? 0),
    })),
  );
}
