import type { Menu } from '../menu/schemas';
import { isSoldOut } from '../menu/stock';
import type { Dish, Serving } from './schemas';

export const RECENT_DAY_COUNT = 3;

export type DaySales = { date: string; soldQty: number; leftoverQty: number; isSoldOut: boolean };

/**
 * Returns the servings of `dish` before beforeDate, latest first. `menus` are those of a device that offer the dish, and
 * take precedence over dish.olderServings. A past draft counts only for items with orders.
 */
export function listServings(dish: Dish, menus: Menu[], beforeDate: string, today: string): Serving[] {
  const menuDays = menus.filter((menu) => menu.kind === 'day');
  const servings = menuDays.flatMap(({ date, status, items }) =>
    items
      .filter((item) => item.dishId === dish.id && (status !== 'draft' || item.orderedQty > 0 || date > today))
      .map((item): Serving => ({ ...item, date })),
  );
  const olderServings = (dish.olderServings ?? []).filter(({ date }) => !menuDays.some((menu) => menu.date === date));
  return [...servings, ...olderServings]
    .filter(({ date }) => date < beforeDate)
    .sort((first, second) => second.date.localeCompare(first.date));
}

/** A clearance sale marks its source as sold out, although it sells what was left over. */
function hasSoldOut(serving: Serving): boolean {
  return isSoldOut({ ...serving, soldOut: serving.soldOut && serving.movedQty === 0, movedQty: 0, sourceItemId: null });
}

/** For a shop that records no production, closingQty is the quantity that was made. */
function calculateLeftoverQty(serving: Serving): number {
  if (hasSoldOut(serving)) return 0;
  return Math.max(0, (serving.producedQty || (serving.closingQty ?? 0)) - serving.orderedQty);
}

/** Adds up `servings`, which are latest first, for each of their last three dates through `today`. */
export function summarizeRecentSales(servings: Serving[], today: string): DaySales[] {
  const dates = [...new Set(servings.map(({ date }) => date))].filter((date) => date <= today);
  return dates.slice(0, RECENT_DAY_COUNT).map((date) => {
    const dayServings = servings.filter((serving) => serving.date === date);
    return {
      date,
      soldQty: dayServings.reduce((sum, serving) => sum + serving.orderedQty, 0),
      leftoverQty: dayServings.reduce((sum, serving) => sum + calculateLeftoverQty(serving), 0),
      isSoldOut: dayServings.every(hasSoldOut),
    };
  });
}
