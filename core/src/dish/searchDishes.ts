import { buildSearchPattern } from '../search/searchPattern';
import { groupByCategory, type CategoryGroup } from './groupByCategory';
import type { Dish } from './schemas';

/** Returns the dishes whose name, alias or category matches `query`, by category. An empty query matches all. */
export function searchDishes(dishes: Dish[], categories: string[], query: string): CategoryGroup<Dish>[] {
  const pattern = buildSearchPattern(query);
  const matchingCategories = new Set<string | null>(categories.filter((category) => pattern.test(category)));
  const matches = dishes.filter(
    ({ name, aliases, category }) =>
      pattern.test(name) || matchingCategories.has(category) || aliases.some((alias) => pattern.test(alias)),
  );
  return groupByCategory(matches, categories, (dish) => dish.category);
}
