import { getPhotoUrls } from '../photo/photoUrls';
import { LIMITS } from '../validation/limits';
import { mergeDefined } from '../validation/mergeDefined';
import { toComparisonKey } from '../validation/normalizeText';
import type { SizeInput, UpdateDishRequest } from './requests';
import type { Dish, DishSize } from './schemas';
import { toSizeKey } from './sizes';

export function buildDish(fields: Pick<Dish, 'id' | 'name' | 'price'> & Partial<Dish>): Dish {
  return {
    status: 'active',
    mergedIntoId: null,
    category: null,
    description: null,
    closingQty: null,
    sizes: [],
    isSoldWithoutSize: false,
    followsMenus: true,
    followedDate: null,
    origin: null,
    allergens: [],
    isTaxExempt: false,
    aliases: [],
    photoId: null,
    ...getPhotoUrls(null),
    ...fields,
  };
}

export function findSize(dish: Dish, sizeLabel: string | null): DishSize | undefined {
  return dish.sizes.find((size) => toSizeKey(size.label) === toSizeKey(sizeLabel));
}

function buildSize(dish: Dish, { label, price, closingQty = null }: SizeInput): DishSize {
  const nameSuffix = dish.sizes.find((size) => size.label === label)?.nameSuffix ?? `(${label})`;
  return { label, nameSuffix, price, closingQty };
}

/** Removes duplicates and `name`. Beyond the limit, the oldest aliases go. */
function normalizeAliases(aliases: string[], name: string): string[] {
  const aliasesByKey = new Map(aliases.map((alias) => [toComparisonKey(alias), alias]));
  aliasesByKey.delete(toComparisonKey(name));
  return [...aliasesByKey.values()].slice(-LIMITS.aliasesPerDish);
}

export function applyDishEdit(dish: Dish, { addedAlias, taxChangeFrom, sizes, ...fields }: UpdateDishRequest): Dish {
  const editedDish = mergeDefined(dish, { ...fields, sizes: sizes?.map((size) => buildSize(dish, size)) });
  const usualValues = [fields.price, fields.closingQty, fields.description, sizes];
  return {
    ...editedDish,
    aliases: normalizeAliases(editedDish.aliases.concat(addedAlias ?? []), editedDish.name),
    followsMenus: dish.followsMenus && usualValues.every((value) => value === undefined),
  };
}

/** `target` keeps its values, takes those that it lacks from `source`, and gets the name of `source` as an alias. */
export function buildMergedDish(target: Dish, source: Dish): Dish {
  const photoId = target.photoId ?? source.photoId;
  const addedSizes = source.sizes.filter((size) => !findSize(target, size.label));
  return {
    ...target,
    status: source.status === 'active' ? 'active' : target.status,
    category: target.category ?? source.category,
    description: target.description ?? source.description,
    sizes: [...target.sizes, ...addedSizes].slice(0, LIMITS.sizesPerDish),
    isSoldWithoutSize: target.isSoldWithoutSize || (target.sizes.length === 0 && addedSizes.length > 0),
    origin: target.origin ?? source.origin,
    allergens: [...new Set([...target.allergens, ...source.allergens])],
    aliases: normalizeAliases([...target.aliases, ...source.aliases, source.name], target.name),
    photoId,
    ...getPhotoUrls(photoId),
  };
}

/** A merged dish keeps its row, because an offline device may still refer to it. */
export function toMergedDishRecord(source: Dish, targetId: string): Dish {
  const { id, name, price } = source;
  return buildDish({ id, name, price, status: 'merged', mergedIntoId: targetId });
}
