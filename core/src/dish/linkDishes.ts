import { DomainError } from '../error/domainError';
import type { Menu, MenuItem } from '../menu/schemas';
import { LIMITS } from '../validation/limits';
import { toComparisonKey } from '../validation/normalizeText';
import { openCatalog, type Catalog, type CatalogChanges, type CatalogReader } from './catalog';
import { buildDish, findSize } from './editDish';
import type { Dish } from './schemas';
import { splitItemName, toSizeKey } from './sizes';

/** An item that a request adds or edits, with what the request says about its dish. */
type ItemInput = { id: string; category?: string | null; origin?: string | null };

type LinkContext = { entities: CatalogReader; isSavedOffline: boolean };
type DishReference = { dish: Dish; sizeLabel: string | null };

function addSize(dish: Dish, item: MenuItem, sizeLabel: string): Dish {
  if (findSize(dish, sizeLabel) || dish.sizes.length >= LIMITS.sizesPerDish) return dish;
  const parts = splitItemName(item.name);
  const nameSuffix = toSizeKey(parts.sizeLabel) === toSizeKey(sizeLabel) ? parts.nameSuffix : `(${sizeLabel})`;
  const size = { label: sizeLabel, nameSuffix, price: item.price, closingQty: null };
  return { ...dish, sizes: [...dish.sizes, size] };
}

/** Returns undefined for a new name when the catalog is full, which must not prevent the menu from being saved. */
function findOrCreateDish(catalog: Catalog, item: MenuItem): Dish | undefined {
  const { dishName } = splitItemName(item.name);
  const dish =
    catalog.findByName(item.name) ??
    catalog.findBySizedName(item.name) ??
    catalog.findByName(dishName) ??
    catalog.findByAlias(item.name) ??
    catalog.findByAlias(dishName);
  if (dish?.status === 'active' || catalog.isFull()) return dish;
  if (dish) return { ...dish, status: 'active' };
  const { price, description } = item;
  return buildDish({ id: catalog.getUnusedId(dishName), name: dishName, price, description });
}

/** The owner may have put a size into the name of `dish`, or given it a size that splitItemName does not know. */
function readSizeLabel(dish: Dish, itemName: string): string | null {
  const nameKey = toComparisonKey(itemName);
  if (nameKey === toComparisonKey(dish.name)) return null;
  const size = dish.sizes.find(({ nameSuffix }) => nameKey === toComparisonKey(dish.name + nameSuffix));
  return size?.label ?? splitItemName(itemName).sizeLabel;
}

function getSizeLabel(dish: Dish, item: MenuItem): string | null {
  const sizeLabel = item.sizeLabel ?? readSizeLabel(dish, item.name);
  return findSize(dish, sizeLabel)?.label ?? sizeLabel;
}

function findDishReference(catalog: Catalog, item: MenuItem, isSavedOffline: boolean): DishReference | undefined {
  const namedDish = item.dishId === null ? undefined : catalog.findById(item.dishId);
  if (namedDish) return { dish: namedDish, sizeLabel: getSizeLabel(namedDish, item) };
  // An offline device may have created a dish whose name the server already had under another id.
  if (item.dishId !== null && !isSavedOffline) throw new DomainError('not_found');

  const dish = findOrCreateDish(catalog, item);
  if (!dish) return undefined;
  const sizeLabel = getSizeLabel(dish, item);
  return { dish: sizeLabel === null ? dish : addSize(dish, item, sizeLabel), sizeLabel };
}

/** Returns `dish` itself unless a value changes, so that copying a menu rewrites no dish. */
function followItem(
  { dish, sizeLabel }: DishReference,
  { price, closingQty, description }: MenuItem,
  date: string,
): Dish {
  const usualValues = sizeLabel === null ? dish : findSize(dish, sizeLabel);
  if (!usualValues || !dish.followsMenus || date < (dish.followedDate ?? date)) return dish;
  const isEqual = usualValues.price === price && usualValues.closingQty === closingQty;
  if (isEqual && dish.description === description && dish.followedDate !== null) return dish;

  const followedDish = { ...dish, description, followedDate: date };
  if (sizeLabel === null) return { ...followedDish, price, closingQty };
  const sizes = dish.sizes.map((size) => (size === usualValues ? { ...size, price, closingQty } : size));
  return { ...followedDish, sizes };
}

/** A post states the current origin, whereas its headings may be those of one day, such as "Today's specials". */
function applyLabels(catalog: Catalog, dish: Dish, input: ItemInput): Dish {
  const category = dish.category ?? (input.category ? catalog.addCategory(input.category) : null);
  const origin = input.origin ?? dish.origin;
  return category === dish.category && origin === dish.origin ? dish : { ...dish, category, origin };
}

/** Sets isSoldWithoutSize for each of dishIds that `items` offer both with and without a size. */
function markSoldWithoutSize(catalog: Catalog, dishIds: Set<string>, items: MenuItem[]): void {
  for (const dishId of dishIds) {
    const dish = catalog.findById(dishId);
    const sizeLabels = new Set(items.filter((item) => item.dishId === dishId).map((item) => item.sizeLabel));
    if (dish && !dish.isSoldWithoutSize && sizeLabels.has(null) && sizeLabels.size > 1) {
      catalog.setDish({ ...dish, isSoldWithoutSize: true });
    }
  }
}

/** Gives each item of `inputs` its dish and size. Without a dishId, the item's name finds or creates the dish. */
export function linkDishes(
  menu: Menu,
  inputs: ItemInput[],
  { entities, isSavedOffline }: LinkContext,
): CatalogChanges & { menu: Menu } {
  const catalog = openCatalog(entities);
  const inputsById = new Map(inputs.map((input) => [input.id, input]));
  const typedDishIds = new Set<string>();

  const items = menu.items.map((item) => {
    const input = inputsById.get(item.id);
    if (!input) return item;
    const link = findDishReference(catalog, item, isSavedOffline);
    if (!link) return { ...item, dishId: null };

    const dish = menu.kind === 'day' ? followItem(link, item, menu.date) : link.dish;
    catalog.setDish(applyLabels(catalog, dish, input));
    if (item.dishId === null) typedDishIds.add(dish.id);
    return { ...item, dishId: dish.id, sizeLabel: link.sizeLabel };
  });
  markSoldWithoutSize(catalog, typedDishIds, items);
  return { menu: { ...menu, items }, ...catalog.getChanges() };
}
