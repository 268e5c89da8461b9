import type { Order } from './schemas';
import { isFinalStatus } from './status';

export const ORDER_SORTS = ['newest', 'requestedTime'] as const;
export type OrderSort = (typeof ORDER_SORTS)[number];

/** Later than every 'HH:mm'. */
const END_OF_DAY = '24:00';

/** Sorts the earliest requestedTime first and a null one last. */
export function compareRequestedTimes(left: Order, right: Order): number {
  const leftTime = left.requestedTime ?? END_OF_DAY;
  const rightTime = right.requestedTime ?? END_OF_DAY;
  return Number(leftTime > rightTime) - Number(leftTime < rightTime);
}

/** `orders` is in number order, as in a DaySnapshot. By 'requestedTime', completed and cancelled orders come last. */
export function sortOrders(orders: Order[], sort: OrderSort): Order[] {
  if (sort === 'newest') return [...orders].reverse();
  return [...orders].sort(
    (left, right) =>
      Number(isFinalStatus(left.status)) - Number(isFinalStatus(right.status)) || compareRequestedTimes(left, right),
  );
}
