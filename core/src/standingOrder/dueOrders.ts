import { toBusinessDate } from '../date/businessDate';
import { deriveDueOrderId } from '../id/derivedIds';
import type { MenuDay } from '../menu/schemas';
import { isDueOn } from './schedule';
import type { StandingLine, StandingOrder } from './schemas';
import { toDishKey } from './standingLines';

export type DueOrder = { standingOrder: StandingOrder; orderId: string };
export type DishQty = Pick<StandingLine, 'dishId' | 'sizeLabel' | 'qty'>;

function getSortKey({ requestedTime, id }: StandingOrder): string {
  return `${requestedTime ?? '24:00'} ${id}`;
}

/** Returns the orders that `date` needs, whether they exist or not, earliest requestedTime first. */
export function listDueOrders(standingOrders: StandingOrder[], date: string): DueOrder[] {
  return standingOrders
    .filter((standingOrder) => isDueOn(standingOrder, date))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
    .map((standingOrder) => ({ standingOrder, orderId: deriveDueOrderId(standingOrder.id, date) }));
}

/** Reopening such a day creates no orders: the schedules may have been added, changed or resumed since its date. */
export function isClosedPastDay({ status, date }: MenuDay, now: Date): boolean {
  return status === 'closed' && date < toBusinessDate(now);
}

/** Returns the total for each dish and size, largest first. */
export function sumDishQtys(standingOrders: StandingOrder[]): DishQty[] {
  const sumsByKey = new Map<string, DishQty>();
  for (const { dishId, sizeLabel, qty } of standingOrders.flatMap(({ lines }) => lines)) {
    const dishKey = toDishKey({ dishId, sizeLabel });
    sumsByKey.set(dishKey, { dishId, sizeLabel, qty: qty + (sumsByKey.get(dishKey)?.qty ?? 0) });
  }
  return [...sumsByKey.values()].sort((first, second) => second.qty - first.qty);
}
