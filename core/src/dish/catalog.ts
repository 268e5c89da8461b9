import { deriveDishId } from '../id/derivedIds';
import { appendToGroup } from '../paste/text/appendToGroup';
import type { Store } from '../store/schemas';
import { LIMITS } from '../validation/limits';
import { toComparisonKey } from '../validation/normalizeText';
import type { Dish } from './schemas';

export type FindDish = (dishId: string) => Dish | undefined;

/** recordCount includes archived dishes and merged records. */
export type DishCounts = { activeCount: number; recordCount: number };

export type CatalogReader = {
  store: Store;
  /** Also returns an archived dish or a merged record, as do the lists. */
  findDish: FindDish;
  listDishes: () => Dish[];
  /** Returns the dishes that have nameKey among their listNameKeys. */
  listDishesByName: (nameKey: string) => Dish[];
  countDishes: () => DishCounts;
};

export type CatalogChanges = { dishes: Dish[]; stores: Store[] };

/** The catalog of a store with the changes that one mutation has made so far. */
export type Catalog = {
  /** Follows merges. */
  findById: FindDish;
  /** Ignores spaces and letter case. */
  findByName: (name: string) => Dish | undefined;
  /** Matches the name of the dish together with one of its sizes. */
  findBySizedName: (name: string) => Dish | undefined;
  /** Returns undefined unless exactly one dish has `alias`. */
  findByAlias: (alias: string) => Dish | undefined;
  /** Every device that has the same catalog gets the same id for `name`. */
  getUnusedId: (name: string) => string;
  /** Whether no further dish can be active. */
  isFull: () => boolean;
  /** Returns the store's spelling of `name`, which is appended if it is new, or null at the limit of categories. */
  addCategory: (name: string) => string | null;
  setDish: (dish: Dish) => void;
  getChanges: () => CatalogChanges;
};

/** Returns the dish with dishId or, for a merged record, the dish that it was merged into. */
export function resolveDish(findDish: FindDish, dishId: string | null | undefined): Dish | undefined {
  const dish = dishId ? findDish(dishId) : undefined;
  return dish?.mergedIntoId ? resolveDish(findDish, dish.mergedIntoId) : dish;
}

export function findCategory(categories: string[], name: string): string | undefined {
  return categories.find((category) => toComparisonKey(category) === toComparisonKey(name));
}

function listSizedNames({ name, sizes }: Dish): string[] {
  return sizes.map((size) => name + size.nameSuffix);
}

/** Returns the comparison key of each name and alias that finds `dish`. */
export function listNameKeys(dish: Dish): string[] {
  return [dish.name, ...listSizedNames(dish), ...dish.aliases].map(toComparisonKey);
}

export function countDishes(dishes: Dish[]): DishCounts {
  return { activeCount: dishes.filter((dish) => dish.status === 'active').length, recordCount: dishes.length };
}

export function openCatalog(reader: CatalogReader): Catalog {
  const changedDishes = new Map<string, Dish>();
  const changedIdsByNameKey = new Map<string, string[]>();
  let { store } = reader;
  const findDish: FindDish = (dishId) => changedDishes.get(dishId) ?? reader.findDish(dishId);

  function listMatches(name: string, listNames: (dish: Dish) => string[]): Dish[] {
    const key = toComparisonKey(name);
    const storedIds = reader.listDishesByName(key).map(({ id }) => id);
    return [...new Set([...storedIds, ...(changedIdsByNameKey.get(key) ?? [])])]
      .flatMap((dishId) => findDish(dishId) ?? [])
      .filter((dish) => dish.status !== 'merged' && listNames(dish).map(toComparisonKey).includes(key));
  }

  /** A renamed or merged dish keeps the id of its first name. */
  function getUnusedId(name: string, attemptIndex = 0): string {
    const dishId = deriveDishId(store.id, toComparisonKey(name), attemptIndex);
    return findDish(dishId) ? getUnusedId(name, attemptIndex + 1) : dishId;
  }

  function isFull(): boolean {
    const stored = reader.countDishes();
    const replaced = countDishes([...changedDishes.keys()].flatMap((dishId) => reader.findDish(dishId) ?? []));
    const changed = countDishes([...changedDishes.values()]);
    const getCount = (field: keyof DishCounts): number => stored[field] - replaced[field] + changed[field];
    return getCount('activeCount') >= LIMITS.dishesPerStore || getCount('recordCount') >= LIMITS.dishRecordsPerStore;
  }

  function addCategory(name: string): string | null {
    const category = findCategory(store.dishCategories, name);
    if (category) return category;
    if (store.dishCategories.length >= LIMITS.categoriesPerStore) return null;
    store = { ...store, dishCategories: [...store.dishCategories, name] };
    return name;
  }

  return {
    findById: (dishId) => resolveDish(findDish, dishId),
    findByName: (name) => listMatches(name, (dish) => [dish.name])[0],
    findBySizedName: (name) => listMatches(name, listSizedNames)[0],
    findByAlias(alias) {
      const dishes = listMatches(alias, (dish) => dish.aliases);
      return dishes.length === 1 ? dishes[0] : undefined;
    },
    getUnusedId,
    isFull,
    addCategory,
    setDish(dish) {
      if (dish === findDish(dish.id)) return;
      changedDishes.set(dish.id, dish);
      for (const nameKey of listNameKeys(dish)) appendToGroup(changedIdsByNameKey, nameKey, dish.id);
    },
    getChanges: () => ({ dishes: [...changedDishes.values()], stores: store === reader.store ? [] : [store] }),
  };
}
