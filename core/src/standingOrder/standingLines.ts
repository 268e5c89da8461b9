import { resolveDish, type FindDish } from '../dish/catalog';
import { findSize } from '../dish/editDish';
import type { Dish } from '../dish/schemas';
import { listDishItems, toSizeKey, type DishItem } from '../dish/sizes';
import { DomainError } from '../error/domainError';
import { LIMITS } from '../validation/limits';
import type { StandingLineInput } from './requests';
import type { StandingLine } from './schemas';

type DishReference = { dishId?: string | null; sizeLabel?: string | null };

/** Returns a key that is equal for the lines and menu items of one dish and size. */
export function toDishKey({ dishId, sizeLabel = null }: DishReference): string {
  return `${dishId}/${toSizeKey(sizeLabel)}`;
}

export function hasLineSize(dish: Dish, { sizeLabel }: DishReference): boolean {
  return !sizeLabel || findSize(dish, sizeLabel) !== undefined;
}

/** Follows merges. Returns undefined if the dish no longer has the size. */
export function findDishItem(findDish: FindDish, { dishId, sizeLabel = null }: DishReference): DishItem | undefined {
  const dish = resolveDish(findDish, dishId);
  const items = dish ? listDishItems({ ...dish, isSoldWithoutSize: true }) : [];
  return items.find((item) => toSizeKey(item.sizeLabel) === toSizeKey(sizeLabel));
}

export function requireDishItem(findDish: FindDish, line: DishReference): DishItem {
  const item = findDishItem(findDish, line);
  if (item) return item;
  const dish = resolveDish(findDish, line.dishId);
  throw dish ? new DomainError('dish_size_not_found', { name: dish.name }) : new DomainError('not_found');
}

/** Returns one line for each dish and size, with the catalog's id and label. */
export function normalizeLines(findDish: FindDish, inputs: StandingLineInput[]): StandingLine[] {
  const linesByKey = new Map<string, StandingLine>();
  for (const { customUnitPrice = null, note = null, ...input } of inputs) {
    const item = requireDishItem(findDish, input);
    const { dishId, sizeLabel, name } = item;
    const line = linesByKey.get(toDishKey(item)) ?? { dishId, sizeLabel, qty: 0, customUnitPrice, note };
    const qty = line.qty + input.qty;
    if (line.customUnitPrice !== customUnitPrice || line.note !== note || qty > LIMITS.lineQty) {
      throw new DomainError('conflicting_standing_lines', { name });
    }
    linesByKey.set(toDishKey(item), { ...line, qty });
  }
  return [...linesByKey.values()];
}

function toLineKey(line: StandingLine): string {
  return JSON.stringify([toDishKey(line), line.qty, line.customUnitPrice, line.note]);
}

/** changedLines are the lines of `after` that are new or differ. */
export function compareLines(
  before: StandingLine[],
  after: StandingLine[],
): { changedLines: StandingLine[]; removedLines: StandingLine[] } {
  const previousLineKeys = new Set(before.map(toLineKey));
  const dishKeys = new Set(after.map(toDishKey));
  return {
    changedLines: after.filter((line) => !previousLineKeys.has(toLineKey(line))),
    removedLines: before.filter((line) => !dishKeys.has(toDishKey(line))),
  };
}
