import type { MenuItem } from '../menu/schemas';
import { appendToGroup } from '../paste/text/appendToGroup';

/** Returns the items of each dish, in the order of the dish's first item. An item without a dish is its own group. */
export function groupSizes(items: MenuItem[]): MenuItem[][] {
  const itemsByDishId = new Map<string, MenuItem[]>();
  for (const item of items) appendToGroup(itemsByDishId, item.dishId ?? item.id, item);
  return [...itemsByDishId.values()];
}
