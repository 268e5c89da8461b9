import { applySaleChanges, buildSale } from '../menu/editMenu';
import type { CreateSaleRequest, UpdateSaleRequest, WithItemIds } from '../menu/requests';
import type { Menu, MenuItem, Sale } from '../menu/schemas';
import { calculateSurplusQty, getEffectiveClosingQty } from '../menu/stock';
import { allocatePortions, type SaleChange } from './clearanceStock';

export type NewSaleRequest = WithItemIds<CreateSaleRequest> & { id: string; linkToken: string };

export function listSourceItemIds(items: { sourceItemId?: string | null }[]): string[] {
  return [...new Set(items.flatMap((item) => item.sourceItemId ?? []))];
}

/**
 * Builds a sale. An item with a sourceItemId takes up to closingQty portions from the current surplus of that source,
 * which becomes sold out. If the source is not among knownItems, the requested closingQty is assumed to be available.
 */
export function applySaleCreation(storeId: string, request: NewSaleRequest, knownItems: MenuItem[]): SaleChange {
  const sale = buildSale(storeId, request);
  const sourcesById = new Map(knownItems.map((item) => [item.id, item]));

  const items = sale.items.map((item) => {
    if (item.sourceItemId === null) return item;
    const source = sourcesById.get(item.sourceItemId);
    const qty = source ? Math.min(item.closingQty ?? Infinity, calculateSurplusQty(source)) : (item.closingQty ?? 0);
    if (source && qty > 0) sourcesById.set(source.id, { ...source, soldOut: true, movedQty: source.movedQty + qty });
    const { dishId, sizeLabel } = source ?? item;
    return { ...item, dishId, sizeLabel, closingQty: qty, producedQty: qty };
  });
  return { sale: { ...sale, items }, sourceItems: [...sourcesById.values()] };
}

/** An edit can repeat the closingQty that a device proposed before the server moved fewer portions. */
function limitToProducedQty(item: MenuItem): MenuItem {
  const closingQty = getEffectiveClosingQty(item);
  return closingQty === item.closingQty ? item : { ...item, closingQty };
}

/**
 * Edits a sale. Closing it, or deleting a clearance item, returns the unsold portions to the surplus of their source,
 * which stays sold out. A closed sale keeps each closingQty, so reopening it takes those portions again.
 */
export function applySaleUpdate(
  before: Sale,
  changes: WithItemIds<UpdateSaleRequest>,
  knownItems: MenuItem[],
): SaleChange {
  const deletedItems = before.items.filter((item) => changes.deletedItemIds?.includes(item.id));
  const deletion = allocatePortions({ ...before, status: 'closed', items: deletedItems }, knownItems);
  const { sale, sourceItems } = allocatePortions(applySaleChanges(before, changes), deletion.sourceItems);
  const items = sale.status === 'closed' ? sale.items : sale.items.map(limitToProducedQty);
  return { sale: { ...sale, items }, sourceItems };
}

/** Returns true for a sale that consists of clearance items which received no portions. */
export function isEmptyClearance({ items }: Pick<Menu, 'items'>): boolean {
  return items.length > 0 && items.every((item) => item.sourceItemId !== null && item.producedQty === 0);
}
