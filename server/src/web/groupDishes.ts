import { groupByCategory, type CategoryGroup } from '@chanjang/core';
import type { ItemView, MenuView } from './menuView';

/** The items of one dish: one for each size. */
export type DishItems = [ItemView, ...ItemView[]];

export function isDishSoldOut(items: DishItems): boolean {
  return items.every((item) => item.soldOut);
}

/** Returns the rows of the page by category, in menu order with the sold-out dishes last. */
export function groupDishes({ items, categories }: MenuView): CategoryGroup<DishItems>[] {
  const itemsByDishId = new Map<string, DishItems>();
  for (const item of items) {
    const dishId = item.dish?.id ?? item.id;
    const earlierItems = itemsByDishId.get(dishId);
    itemsByDishId.set(dishId, earlierItems ? [...earlierItems, item] : [item]);
  }
  const rows = [...itemsByDishId.values()].sort(
    (first, second) => Number(isDishSoldOut(first)) - Number(isDishSoldOut(second)),
  );
  return groupByCategory(rows, categories, ([item]) => item.dish?.category);
}
