import { countDaysBetween, toTimestamp, type MenuDay, type OrderStatus } from '@chanjang/core';
import { getMenuDay } from '@chanjang/server/src/modules/menus/queries';
import { saveMenuDay } from '@chanjang/server/src/modules/days/saveMenuDay';
import { updateMenuItem } from '@chanjang/server/src/modules/menus/updateMenuItem';
import type { MutationContext } from '@chanjang/server/src/modules/sync/executeMutation';
import { ALL_DISHES, getCyclicElement, REQUESTED_TIMES } from './sampleData';
import { seedOrder } from './seedOrder';
import { advanceDueOrders } from './seedStandingOrders';

const MAX_BUNDLED_PRICE = 4500;
const ORDER_INTERVAL_MS = 2 * 60_000;

export type DayKind = 'past' | 'today' | 'tomorrow';

type DayPlan = {
  itemCount: number;
  getOrderCount: (dayIndex: number) => number;
  /** Each takes an equal share of the orders, from the first order to the last. */
  statuses: OrderStatus[];
  /** producedQty divided by orderedQty, for each item in turn. */
  productionRatios: number[];
};

const DAY_PLANS: Record<DayKind, DayPlan> = {
  past: {
    itemCount: 12,
    getOrderCount: (dayIndex) => 14 + ((dayIndex * 7) % 11),
    statuses: ['completed'],
    productionRatios: [1],
  },
  today: {
    itemCount: 32,
    getOrderCount: () => 150,
    statuses: ['completed', 'completed', 'completed', 'ready', 'ready', 'confirmed', 'confirmed', 'confirmed', 'new'],
    productionRatios: [1, 0.5, 0, 1.2, 0.8],
  },
  tomorrow: { itemCount: 12, getOrderCount: () => 5, statuses: ['confirmed', 'new'], productionRatios: [0] },
};

/** `progress` is at least 0 and below 1. */
function getElementAtProgress<Element>(elements: readonly Element[], progress: number): Element {
  return getCyclicElement(elements, Math.floor(progress * elements.length));
}

async function seedMenuDay(
  context: MutationContext,
  date: string,
  firstDishIndex: number,
  itemCount: number,
): Promise<string> {
  const items = Array.from({ length: itemCount }, (_, index) => getCyclicElement(ALL_DISHES, firstDishIndex + index));
  const menuDayId = await saveMenuDay(context, date, { status: 'open', cutoffAt: toTimestamp(date, '23:59'), items });
  const menuDay = await getMenuDay(context.transaction, context.store.id, menuDayId);
  const menuItemIds = menuDay.items.filter(({ price }) => price <= MAX_BUNDLED_PRICE).map(({ id }) => id);
  return saveMenuDay(context, date, { bundles: [{ qty: 3, price: 10_000, menuItemIds }] });
}

/** Seeds a menu with orders placed before context.now. */
export async function seedDay(context: MutationContext, date: string, kind: DayKind): Promise<void> {
  const { itemCount, getOrderCount, statuses, productionRatios } = DAY_PLANS[kind];
  const dayIndex = countDaysBetween('2020-01-01', date);
  const menuDayId = await seedMenuDay(context, date, dayIndex * 5, itemCount);
  const loadMenuDay = (): Promise<MenuDay> => getMenuDay(context.transaction, context.store.id, menuDayId);
  await advanceDueOrders(context, date, kind === 'past' ? 'completed' : 'new');

  const orderCount = getOrderCount(dayIndex);
  for (let index = 0; index < orderCount; index++) {
    const variant = dayIndex * 31 + index;
    const now = new Date(context.now.getTime() - (orderCount - index) * ORDER_INTERVAL_MS);
    await seedOrder({ ...context, now }, await loadMenuDay(), {
      variant,
      status: variant % 43 === 0 ? 'cancelled' : getElementAtProgress(statuses, index / orderCount),
      requestedTime: getCyclicElement(REQUESTED_TIMES, variant * 3),
    });
  }

  for (const item of (await loadMenuDay()).items) {
    const delta = Math.round(item.orderedQty * getCyclicElement(productionRatios, item.sort));
    if (delta > 0) await updateMenuItem(context, { type: 'addProduction', menuItemId: item.id, body: { delta } });
  }
  if (kind === 'past') await saveMenuDay(context, date, { status: 'closed' });
}
