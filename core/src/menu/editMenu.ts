import { addCalendarDays, toTimestamp } from '../date/businessDate';
import { DomainError } from '../error/domainError';
import { deriveMenuDayId } from '../id/derivedIds';
import type { Store } from '../store/schemas';
import { LIMITS } from '../validation/limits';
import { mergeDefined } from '../validation/mergeDefined';
import { removeBundleItems } from './bundles';
import type {
  CreateSaleRequest,
  MenuChanges,
  MenuItemUpdate,
  SaveMenuDayRequest,
  UpdateSaleRequest,
  WithItemIds,
} from './requests';
import type { Bundle, Menu, MenuDay, MenuItem, Sale } from './schemas';

const NEW_ITEM_DEFAULTS = {
  dishId: null,
  sizeLabel: null,
  description: null,
  salePrice: null,
  closingQty: null,
  orderedQty: 0,
  producedQty: 0,
  producedQtyByDate: {},
  movedQty: 0,
  sourceItemId: null,
  soldOut: false,
  sort: 0,
};

/** A new name without a dishId unlinks the item from its dish. linkDishes then finds one, and applies the dish's fields. */
function applyItemUpdate(item: MenuItem, { expectsNoOrders, category, origin, ...fields }: MenuItemUpdate): MenuItem {
  const isRenamed = fields.name !== undefined && fields.name !== item.name;
  const updatedItem = mergeDefined(isRenamed ? { ...item, dishId: null, sizeLabel: null } : item, fields);
  if (expectsNoOrders && item.orderedQty > 0 && updatedItem.name !== item.name) {
    throw new DomainError('renamed_item_has_orders', { menuItemId: item.id, name: item.name });
  }
  return updatedItem;
}

/**
 * Upserts, updates, deletes and reorders items. Unlisted items remain, and new items are appended in request order.
 * An update of an item that the menu lacks is ignored.
 */
function applyItemChanges(menu: Menu, changes: WithItemIds<MenuChanges>): MenuItem[] {
  const hiddenReason = changes.displayedStatus === 'draft' && menu.status !== 'draft' ? 'unreviewed' : null;
  const itemsById = new Map(menu.items.map((item) => [item.id, item]));
  for (const input of changes.items ?? []) {
    const { id, name, price } = input;
    const newItem: MenuItem = { ...NEW_ITEM_DEFAULTS, id, name, price, hiddenReason, menuId: menu.id };
    itemsById.set(id, applyItemUpdate(itemsById.get(id) ?? newItem, input));
  }
  for (const update of changes.itemUpdates ?? []) {
    const item = itemsById.get(update.id);
    if (item) itemsById.set(item.id, applyItemUpdate(item, update));
  }
  for (const itemId of changes.deletedItemIds ?? []) itemsById.delete(itemId);

  const sortedIds = new Set([...(changes.sortedItemIds ?? []), ...itemsById.keys()]);
  return [...sortedIds]
    .flatMap((itemId) => itemsById.get(itemId) ?? [])
    .map((item, index) => (item.sort === index ? item : { ...item, sort: index }));
}

/** Returns the items that `changes` adds or edits. */
export function listItemInputs({ items = [], itemUpdates = [] }: WithItemIds<MenuChanges>): MenuItemUpdate[] {
  return [...items, ...itemUpdates];
}

function applyBundleChanges(menu: Menu, changes: MenuChanges): Bundle[] {
  return removeBundleItems(changes.bundles ?? menu.bundles, changes.deletedItemIds ?? []);
}

export function buildEmptyMenuDay(storeId: string, date: string, linkToken: string): MenuDay {
  const id = deriveMenuDayId(storeId, date);
  return {
    kind: 'day',
    id,
    storeId,
    date,
    linkToken,
    status: 'draft',
    cutoffAt: null,
    notice: null,
    items: [],
    bundles: [],
    skippedMessageKeys: [],
  };
}

/** Returns an empty menu day with the store's usual cutoff. */
export function buildNewMenuDay({ id, usualCutoff }: Store, date: string, linkToken: string): MenuDay {
  const cutoffAt = usualCutoff ? toTimestamp(addCalendarDays(date, -usualCutoff.daysBefore), usualCutoff.time) : null;
  return { ...buildEmptyMenuDay(id, date, linkToken), cutoffAt };
}

export function applyMenuDayChanges(menuDay: MenuDay, changes: WithItemIds<SaveMenuDayRequest>): MenuDay {
  const { status, notice, cutoffAt } = changes;
  const items = applyItemChanges(menuDay, changes);
  const bundles = applyBundleChanges(menuDay, changes);
  return mergeDefined(menuDay, { status, notice, cutoffAt, items, bundles });
}

export function applySaleChanges(sale: Sale, changes: WithItemIds<UpdateSaleRequest>): Sale {
  const { status, notice, title, startsAt, endsAt, fulfilmentDate } = changes;
  const items = applyItemChanges(sale, changes);
  const bundles = applyBundleChanges(sale, changes);
  return mergeDefined(sale, { status, notice, title, startsAt, endsAt, fulfilmentDate, items, bundles });
}

export function buildSale(
  storeId: string,
  request: WithItemIds<CreateSaleRequest> & { id: string; linkToken: string },
): Sale {
  const { id, linkToken, title, startsAt, endsAt } = request;
  const emptySale: Sale = {
    kind: 'sale',
    id,
    storeId,
    linkToken,
    title,
    startsAt,
    endsAt,
    status: 'draft',
    fulfilmentDate: null,
    notice: null,
    items: [],
    bundles: [],
    skippedMessageKeys: [],
  };
  return applySaleChanges(emptySale, request);
}

/** Checks the limits that depend on the stored menu as well as on the request. */
export function assertValidMenu(menu: Menu): void {
  if (menu.items.length > LIMITS.itemsPerMenu) throw new DomainError('too_many_items');
  if (menu.items.some((item) => (item.salePrice ?? 0) > item.price)) throw new DomainError('invalid_sale_price');
  if (menu.kind === 'sale' && menu.endsAt <= menu.startsAt) throw new DomainError('invalid_sale_period');

  const itemIds = new Set(menu.items.map((item) => item.id));
  const unknownItemId = menu.bundles.flatMap((bundle) => bundle.menuItemIds).find((itemId) => !itemIds.has(itemId));
  if (unknownItemId) throw new DomainError('invalid_bundle_item', { menuItemId: unknownItemId });
}

/** Clamps the result, because deltas from two devices can together leave the valid range. */
export function addProducedQty(producedQty: number, delta: number): number {
  return Math.min(LIMITS.stockQty, Math.max(0, producedQty + delta));
}
