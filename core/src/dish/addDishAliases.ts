import type { MenuItem } from '../menu/schemas';

export type AliasesByDishId = Record<string, string[]>;

/** Gives each item the aliases of its dish, which the order parser reads as names. */
export function addDishAliases(
  items: MenuItem[],
  aliasesByDishId: AliasesByDishId = {},
): (MenuItem & { aliases?: string[] })[] {
  return items.map((item) => (item.dishId ? { ...item, aliases: aliasesByDishId[item.dishId] } : item));
}
