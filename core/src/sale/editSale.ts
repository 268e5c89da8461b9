import { applySaleChanges, buildSale } from '../menu/editMenu';
import type { CreateSaleRequest, UpdateSaleRequest, WithItemIds } from '../menu/requests';
import type { Menu, MenuItem, Sale } from '../menu/schemas';
import { calculateSurplusQty } from '../menu/stock';

export type NewSaleRequest = WithItemIds<CreateSaleRequest> & { id: string; linkToken: string };

/** A sale after a write, and the source items of other menus that the write changed. */
export type SaleChange = { sale: Sale; sourceItems: MenuItem[] };

export function listSourceItemIds(items: { sourceItemId?: string | null }[]): string[] {
  return [...new Set(items.flatMap((item) => item.sourceItemId ?? []))];
}

/** Returns copies, by id, of those of knownItems that saleItems name as their source. */
function copySourceItems(saleItems: MenuItem[], knownItems: MenuItem[]): Map<string | null, MenuItem> {
  const sourceItemIds = new Set(listSourceItemIds(saleItems));
  return new Map(knownItems.filter((item) => sourceItemIds.has(item.id)).map((item) => [item.id, { ...item }]));
}

/**
 * Builds a sale. An item with a sourceItemId takes up to closingQty portions from the current surplus of that source,
 * which becomes sold out. If the source is not among knownItems, the requested closingQty is assumed to be available.
 */
export function applySaleCreation(storeId: string, request: NewSaleRequest, knownItems: MenuItem[]): SaleChange {
  const sale = buildSale(storeId, request);
  const sourcesById = copySourceItems(sale.items, knownItems);

  const items = sale.items.map((item) => {
    if (item.sourceItemId === null) return item;
    const source = sourcesById.get(item.sourceItemId);
    const qty = source ? Math.min(item.closingQty ?? Infinity, calculateSurplusQty(source)) : (item.closingQty ?? 0);
    if (source && qty > 0) sourcesById.set(source.id, { ...source, soldOut: true, movedQty: source.movedQty + qty });
    return { ...item, closingQty: qty, producedQty: qty };
  });
  return { sale: { ...sale, items }, sourceItems: [...sourcesById.values()] };
}

/** An edit can repeat the closingQty that a device proposed before the server moved fewer portions. */
function limitToProducedQty(item: MenuItem): MenuItem {
  const exceedsProducedQty = item.closingQty === null || item.closingQty > item.producedQty;
  return item.sourceItemId && exceedsProducedQty ? { ...item, closingQty: item.producedQty } : item;
}

/** Edits a sale. A deleted clearance item returns its portions to the surplus of its source, which stays sold out. */
export function applySaleUpdate(
  before: Sale,
  changes: WithItemIds<UpdateSaleRequest>,
  knownItems: MenuItem[],
): SaleChange {
  const sale = applySaleChanges(before, changes);
  const deletedItems = before.items.filter((item) => changes.deletedItemIds?.includes(item.id));
  const sourcesById = copySourceItems(deletedItems, knownItems);

  for (const item of deletedItems) {
    const source = sourcesById.get(item.sourceItemId);
    if (source) source.movedQty = Math.max(0, source.movedQty - calculateSurplusQty(item));
  }
  return { sale: { ...sale, items: sale.items.map(limitToProducedQty) }, sourceItems: [...sourcesById.values()] };
}

/** Returns true for a sale that consists of clearance items which received no portions. */
export function isEmptyClearance({ items }: Pick<Menu, 'items'>): boolean {
  return items.length > 0 && items.every((item) => item.sourceItemId !== null && item.producedQty === 0);
}
