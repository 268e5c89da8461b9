import { getOrderingState } from '../menu/schedule';
import type { Menu, MenuDay, MenuItem, Sale } from '../menu/schemas';
import { calculateSurplusQty } from '../menu/stock';

/** A sale after a write, and the source items of other menus that the write changed. */
export type SaleChange = { sale: Sale; sourceItems: MenuItem[] };

/** Returns the portions to move from `source` to `item`. A negative result moves unsold portions back. */
function calculateTransferQty(source: MenuItem, item: MenuItem, isSaleClosed: boolean): number {
  const requiredQty = isSaleClosed ? item.orderedQty : (item.closingQty ?? item.producedQty);
  // Negative when a recount has found fewer portions than were moved.
  const unallocatedQty = source.producedQty - source.orderedQty - source.movedQty;
  return Math.max(-calculateSurplusQty(item), Math.min(requiredQty - item.producedQty, unallocatedQty));
}

/**
 * Moves portions between the clearance items of `sale` and those of their sources that are among sourceItems. Each item
 * then holds up to its closingQty, or only its orderedQty if the sale is closed, and no unsold portion that its source lacks.
 */
export function allocatePortions(sale: Sale, sourceItems: MenuItem[]): SaleChange {
  const sourcesById = new Map<string | null, MenuItem>(sourceItems.map((item) => [item.id, item]));
  const items = sale.items.map((item) => {
    const source = sourcesById.get(item.sourceItemId);
    const qty = source ? calculateTransferQty(source, item, sale.status === 'closed') : 0;
    if (!source || qty === 0) return item;
    const movedQty = Math.max(0, source.movedQty + qty);
    sourcesById.set(source.id, { ...source, movedQty, soldOut: source.soldOut || qty > 0 });
    return { ...item, producedQty: item.producedQty + qty };
  });
  return { sale: { ...sale, items }, sourceItems: [...sourcesById.values()] };
}

/** Returns the sales among `menus` that sell portions of sourceItemId, latest startsAt first. */
export function selectClearanceSales(menus: Menu[], sourceItemId: string): Sale[] {
  return menus
    .filter((menu) => menu.kind === 'sale')
    .filter((sale) => sale.items.some((item) => item.sourceItemId === sourceItemId))
    .sort((first, second) => second.startsAt.localeCompare(first.startsAt));
}

/** menuDay is the day as it will be once the sales in endedSaleIds are closed. */
export type Leftovers = { menuDay: MenuDay; endedSaleIds: string[] };

/** A sale that reached endsAt, or whose order was cancelled after closing, holds unsold portions until it is closed again. */
export function collectLeftovers(menuDay: MenuDay, sales: Sale[], now: Date): Leftovers {
  const itemIds = new Set<string | null>(menuDay.items.map((item) => item.id));
  const endedSales = sales
    .filter((sale) => sale.items.some((item) => itemIds.has(item.sourceItemId) && calculateSurplusQty(item) > 0))
    .filter((sale) => getOrderingState(sale, now) === 'closed');

  let { items } = menuDay;
  for (const sale of endedSales) items = allocatePortions({ ...sale, status: 'closed' }, items).sourceItems;
  return { menuDay: { ...menuDay, items }, endedSaleIds: endedSales.map((sale) => sale.id) };
}
