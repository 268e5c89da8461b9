import type { FindDish } from '../dish/catalog';
import { deriveStandingItemId } from '../id/derivedIds';
import { removeBundleItems } from '../menu/bundles';
import { applyMenuDayChanges, assertValidMenu } from '../menu/editMenu';
import type { CopySource } from '../menu/requests';
import type { MenuDay, MenuItem } from '../menu/schemas';
import type { LineChange, LineInput } from '../order/lines';
import type { StandingLine } from './schemas';
import { requireDishItem, toDishKey } from './standingLines';

/** Whether `item` is on its menu only because a standing order needed it. */
export function isStandingItem({ hiddenReason }: Partial<Pick<MenuItem, 'hiddenReason'>>): boolean {
  return hiddenReason === 'standing_order';
}

/** Returns `menu` as its owner has made it. */
export function omitStandingItems<Source extends Pick<CopySource, 'items' | 'bundles'>>(menu: Source): Source {
  const standingItemIds = menu.items.filter(isStandingItem).map((item) => item.id);
  if (standingItemIds.length === 0) return menu;
  const items = menu.items.filter((item) => !isStandingItem(item));
  return { ...menu, items, bundles: removeBundleItems(menu.bundles, standingItemIds) };
}

export function hasOnlyStandingItems({ items }: MenuDay): boolean {
  return items.length > 0 && items.every(isStandingItem);
}

/**
 * Returns the item from which `line` takes its stock, preferring one that the link also sells. A standing item that was
 * renamed has another dish, and is found by its id.
 */
export function findLineItem(menu: MenuDay, line: Pick<StandingLine, 'dishId' | 'sizeLabel'>): MenuItem | undefined {
  const dishKey = toDishKey(line);
  const items = menu.items.filter((item) => item.dishId === line.dishId && toDishKey(item) === dishKey);
  if (items.length > 0) return items.find((item) => item.hiddenReason === null) ?? items[0];
  const standingItemId = deriveStandingItemId(menu.id, dishKey);
  return menu.items.find(({ id }) => id === standingItemId);
}

/** Returns standingLines as the lines of an order, and menuDay with a standing item for each dish that it lacked. */
export function resolveLineItems(
  menuDay: MenuDay,
  standingLines: StandingLine[],
  findDish: FindDish,
): { menu: MenuDay; lines: LineInput[] } {
  let menu = menuDay;
  const lines: LineInput[] = [];
  for (const line of standingLines) {
    const item = findLineItem(menu, line);
    const menuItemId = item?.id ?? deriveStandingItemId(menu.id, toDishKey(line));
    if (!item) {
      const { closingQty, ...values } = requireDishItem(findDish, line);
      menu = applyMenuDayChanges(menu, { items: [{ ...values, id: menuItemId, hiddenReason: 'standing_order' }] });
      assertValidMenu(menu);
    }
    lines.push({ menuItemId, qty: line.qty, customUnitPrice: line.customUnitPrice, note: line.note });
  }
  return { menu, lines };
}

/**
 * An offline device adds a standing item for a dish that another device may have put on the menu meanwhile. Returns
 * `request` with the id of that menu item in each line that names the standing item.
 */
export function resolveStandingItemIds<Request extends { lines?: LineChange[] }>(
  request: Request,
  menuItems: MenuItem[],
): Request {
  function resolveItemId(menuItemId: string): string {
    if (menuItems.some(({ id }) => id === menuItemId)) return menuItemId;
    return (
      menuItems.find((item) => deriveStandingItemId(item.menuId, toDishKey(item)) === menuItemId)?.id ?? menuItemId
    );
  }
  return { ...request, lines: request.lines?.map((line) => ({ ...line, menuItemId: resolveItemId(line.menuItemId) })) };
}

/**
 * An item that `after` adds replaces the standing item of the same dish and size, and takes its id and quantities. The
 * link and the standing orders then share one stock.
 */
export function replaceStandingItems(before: MenuDay, after: MenuDay): MenuDay {
  if (!before.items.some(isStandingItem)) return after;
  const previousIds = new Set(before.items.map((item) => item.id));
  const addedItems = after.items.filter((item) => !previousIds.has(item.id));
  const standingItemsByAddedId = new Map<string, MenuItem>();
  for (const standingItem of after.items.filter((item) => previousIds.has(item.id) && isStandingItem(item))) {
    const addedItem = addedItems.find((item) => toDishKey(item) === toDishKey(standingItem));
    if (addedItem) standingItemsByAddedId.set(addedItem.id, standingItem);
  }

  const replacedItems = new Set(standingItemsByAddedId.values());
  const items = after.items
    .filter((item) => !replacedItems.has(item))
    .map((item, sort) => {
      const { id, orderedQty, producedQty, movedQty } = standingItemsByAddedId.get(item.id) ?? item;
      return { ...item, id, orderedQty, producedQty, movedQty, sort };
    });
  const bundles = after.bundles.map((bundle) => ({
    ...bundle,
    menuItemIds: bundle.menuItemIds.map((itemId) => standingItemsByAddedId.get(itemId)?.id ?? itemId),
  }));
  return { ...after, items, bundles };
}
