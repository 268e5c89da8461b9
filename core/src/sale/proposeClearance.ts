import { toBusinessDate, toLastTimestamp } from '../date/businessDate';
import { deriveCopiedItemId } from '../id/derivedIds';
import type { MenuDay } from '../menu/schemas';
import { calculateSurplusQty } from '../menu/stock';
import type { NewSaleRequest } from './editSale';
import { calculateSalePrice } from './discount';

type ClearanceOptions = { id: string; linkToken: string; title: string; discountPercent: number; now: Date };

/**
 * Returns the request for an open sale of the whole surplus of menuDay, or null when there is no surplus.
 * The sale runs until the end of menuDay.date, or of the current date if that is later.
 */
export function proposeClearance(
  menuDay: MenuDay,
  { id, linkToken, title, discountPercent, now }: ClearanceOptions,
): NewSaleRequest | null {
  const items = menuDay.items
    .filter((item) => calculateSurplusQty(item) > 0)
    .map((item) => ({
      id: deriveCopiedItemId(id, item.id),
      sourceItemId: item.id,
      name: item.name,
      description: item.description,
      price: item.price,
      salePrice: calculateSalePrice(item.price, discountPercent),
      closingQty: calculateSurplusQty(item),
    }));
  if (items.length === 0) return null;

  const today = toBusinessDate(now);
  const fulfilmentDate = menuDay.date > today ? menuDay.date : today;
  const endsAt = toLastTimestamp(fulfilmentDate);
  return { id, linkToken, title, status: 'open', startsAt: now.toISOString(), endsAt, fulfilmentDate, items };
}
