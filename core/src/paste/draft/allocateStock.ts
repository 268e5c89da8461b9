import type { StockShortage } from '../../error/errorDefinitions';
import type { MenuItem } from '../../menu/schemas';
import { findStockShortages } from '../../menu/stock';
import { sumLinesByItem } from '../../order/lines';
import type { ParsedLine } from '../order/types';

/**
 * Returns the shortages of the drafts that are short, by messageKey. `drafts` are the unsaved orders in message order.
 * A draft that is short still reserves what remains, so a later message never takes stock from an earlier one.
 */
export function allocateStock(
  drafts: { messageKey: string; lines: ParsedLine[] }[],
  menuItems: MenuItem[],
): Map<string, StockShortage[]> {
  const itemsById = new Map(menuItems.map((item) => [item.id, item]));
  const shortagesByMessageKey = new Map<string, StockShortage[]>();
  for (const { messageKey, lines } of drafts) {
    const shortages: StockShortage[] = [];
    for (const { menuItemId, qty } of sumLinesByItem(lines)) {
      const item = itemsById.get(menuItemId);
      if (!item) continue;
      shortages.push(...findStockShortages([item], new Map([[menuItemId, qty]])));
      itemsById.set(menuItemId, { ...item, orderedQty: item.orderedQty + qty });
    }
    if (shortages.length > 0) shortagesByMessageKey.set(messageKey, shortages);
  }
  return shortagesByMessageKey;
}
