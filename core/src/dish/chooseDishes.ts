import type { MenuChanges, WithItemIds } from '../menu/requests';
import type { Menu } from '../menu/schemas';
import { resolveDish, type FindDish } from './catalog';
import { groupByCategory } from './groupByCategory';
import { listDishItems } from './sizes';

/** By dish id, whether the dish is to be on the menu. It has only the dishes that the owner ticked or unticked. */
export type DishChoices = Record<string, boolean>;

type ChoiceContext = { findDish: FindDish; categories: string[]; generateId: () => string };

/**
 * Adds an item for each size of a ticked dish, and deletes the items of an unticked dish that have no orders. A draft is
 * also sorted by category. Any other menu keeps its order, since customers order by the numbers in its post.
 */
export function buildChoiceChanges(
  menu: Menu,
  choices: DishChoices,
  { findDish, categories, generateId }: ChoiceContext,
): WithItemIds<MenuChanges> {
  const deletedItemIds = menu.items
    .filter(({ dishId, orderedQty }) => dishId !== null && choices[dishId] === false && orderedQty === 0)
    .map(({ id }) => id);
  const items = Object.keys(choices)
    .flatMap((dishId) => (choices[dishId] ? (resolveDish(findDish, dishId) ?? []) : []))
    .filter((dish) => !menu.items.some(({ dishId }) => dishId === dish.id))
    .flatMap(listDishItems)
    .map((item) => ({ ...item, id: generateId() }));
  if (menu.status !== 'draft' || items.length === 0) return { items, deletedItemIds };

  const keptItems = menu.items.filter(({ id }) => !deletedItemIds.includes(id));
  const groups = groupByCategory(
    [...keptItems, ...items],
    categories,
    ({ dishId }) => resolveDish(findDish, dishId)?.category,
  );
  return { items, deletedItemIds, sortedItemIds: groups.flatMap(({ entries }) => entries.map(({ id }) => id)) };
}
