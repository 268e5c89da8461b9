import { deriveDishId, splitItemName, toComparisonKey, type Dish, type LoadedEntities } from '@chanjang/core';
import type { StoreContext } from '../stores/storeTransaction';
import { countStoredDishes, listDishesById, listDishesByName } from './queries';

type CatalogRows = Pick<LoadedEntities, 'dishes' | 'dishCounts'>;

/** Returns the dishes with dishIds, and those that they were merged into. */
export async function loadDishes(context: StoreContext, dishIds: string[]): Promise<Dish[]> {
  const dishes = await listDishesById(context.transaction, context.store.id, dishIds);
  const targetIds = dishes.flatMap(({ mergedIntoId }) => mergedIntoId ?? []);
  return targetIds.length === 0 ? dishes : [...dishes, ...(await loadDishes(context, targetIds))];
}

/** Returns the dishes whose ids Catalog.getUnusedId must skip for `names`. */
async function loadDishesWithDerivedIds(context: StoreContext, names: string[], attemptIndex = 0): Promise<Dish[]> {
  const getId = (name: string): string => deriveDishId(context.store.id, toComparisonKey(name), attemptIndex);
  const dishes = await listDishesById(context.transaction, context.store.id, names.map(getId));
  if (dishes.length === 0) return [];

  const usedIds = new Set(dishes.map(({ id }) => id));
  const remainingNames = names.filter((name) => usedIds.has(getId(name)));
  return [...dishes, ...(await loadDishesWithDerivedIds(context, remainingNames, attemptIndex + 1))];
}

function listPrefixes(text: string): string[] {
  return Array.from({ length: text.length }, (_value, index) => text.slice(0, index + 1));
}

/** Returns loadedDishes, and what a rule reads to find, restore or create the dish of each of `names`. */
export async function loadCatalogRows(
  context: StoreContext,
  names: string[],
  loadedDishes: Dish[],
): Promise<CatalogRows> {
  const { transaction, store } = context;
  // A name with a size starts with the name of its dish.
  const prefixes = [...new Set(names.flatMap(listPrefixes))];
  const newDishNames = [...new Set(names.flatMap((name) => [name, splitItemName(name).dishName]))];
  return {
    dishes: [
      ...loadedDishes,
      ...(await listDishesByName(transaction, store.id, prefixes)),
      ...(await loadDishesWithDerivedIds(context, newDishNames)),
    ],
    dishCounts: await countStoredDishes(transaction, store.id),
  };
}
