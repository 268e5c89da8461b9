import {
  normalizeText,
  toComparisonKey,
  type ItemValues,
  type MenuItem,
  type MenuItemInput,
  type MenuItemUpdate,
} from '@chanjang/core';

import { omitUnchanged } from '@/lib/form/omitUnchanged';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the ids of the items whose name, ignoring spaces and letter case, another item also has. */
export function findDuplicateItemIds(items: Pick<MenuItem, 'id' | 'name'>[]): Set<string> {
  const nameKeys = items.map((item) => toComparisonKey(item.name));
  const duplicateKeys = new Set(nameKeys.filter((key, index) => nameKeys.indexOf(key) !== index));
  return new Set(items.filter((item) => duplicateKeys.has(toComparisonKey(item.name))).map((item) => item.id));
}

/** Returns the ids of `items` with itemId moved to targetIndex. */
export function moveItemId(items: MenuItem[], itemId: string, targetIndex: number): string[] {
  const otherIds = items.map((item) => item.id).filter((id) => id !== itemId);
  return [...otherIds.slice(0, targetIndex), itemId, ...otherIds.slice(targetIndex)];
}

/** Returns the dishes that contain typedName and are not among menuItems, earliest match first. */
export function suggestDishes(dishes: ItemValues[], typedName: string, menuItems: MenuItem[]): ItemValues[] {
  const typedKey = toComparisonKey(normalizeText(typedName));
  const menuNameKeys = new Set(menuItems.map((item) => toComparisonKey(item.name)));
  return dishes
    .map((dish) => ({ dish, nameKey: toComparisonKey(dish.name) }))
    .filter(({ nameKey }) => nameKey.includes(typedKey) && !menuNameKeys.has(nameKey))
    .sort((first, second) => first.nameKey.indexOf(typedKey) - second.nameKey.indexOf(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ dish }) => dish);
}

/** Returns the fields in which `values` differs from initialItem, the item as the form opened it. */
export function buildItemUpdate(values: MenuItemInput, initialItem: MenuItem): MenuItemUpdate {
  return {
    id: initialItem.id,
    name: omitUnchanged(values.name, initialItem.name),
    price: omitUnchanged(values.price, initialItem.price),
    salePrice: omitUnchanged(values.salePrice, initialItem.salePrice),
    closingQty: omitUnchanged(values.closingQty, initialItem.closingQty),
    description: omitUnchanged(values.description, initialItem.description),
  };
}

/** Returns the updates that show the unreviewed items on the link. One whose name the link has stays for staff only. */
export function buildReviewUpdates(items: MenuItem[]): MenuItemUpdate[] {
  const linkNameKeys = new Set(items.filter((item) => !item.hiddenReason).map((item) => toComparisonKey(item.name)));
  return items
    .filter((item) => item.hiddenReason === 'unreviewed')
    .map(({ id, name }) => ({ id, hiddenReason: linkNameKeys.has(toComparisonKey(name)) ? 'staff_only' : null }));
}
