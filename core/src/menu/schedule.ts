import { toBusinessDate, toLastTimestamp } from '../date/businessDate';
import type { MenuDay, Sale } from './schemas';

export const ORDERING_STATES = ['draft', 'scheduled', 'open', 'closed'] as const;
export type OrderingState = (typeof ORDERING_STATES)[number];

export type SaleSchedule = Pick<Sale, 'kind' | 'status' | 'startsAt' | 'endsAt' | 'fulfilmentDate'>;
export type MenuSchedule = Pick<MenuDay, 'kind' | 'status' | 'date' | 'cutoffAt'> | SaleSchedule;

/** Link orders are accepted only in the state 'open'. Staff orders are accepted in every state. */
export function getOrderingState(menu: MenuSchedule, now: Date): OrderingState {
  if (menu.status !== 'open') return menu.status;
  if (hasOrderingPeriodEnded(menu, now)) return 'closed';
  return menu.kind === 'sale' && now < new Date(menu.startsAt) ? 'scheduled' : 'open';
}

/** Returns true from the closing time, and once an order would have a past business date. Ignores menu.status. */
export function hasOrderingPeriodEnded(menu: MenuSchedule, now: Date): boolean {
  const closesAt = getClosingTime(menu);
  return (closesAt !== null && now >= new Date(closesAt)) || getOrderBusinessDate(menu, now) < toBusinessDate(now);
}

/** Returns cutoffAt or endsAt, but no later than the end of the business date of the menu's orders. */
export function getClosingTime(menu: MenuSchedule): string | null {
  const [closesAt, date] = menu.kind === 'day' ? [menu.cutoffAt, menu.date] : [menu.endsAt, menu.fulfilmentDate];
  return closesAt !== null && date !== null && toBusinessDate(closesAt) > date ? toLastTimestamp(date) : closesAt;
}

export function getOrderBusinessDate(menu: MenuSchedule, createdAt: Date | string): string {
  return menu.kind === 'day' ? menu.date : (menu.fulfilmentDate ?? toBusinessDate(createdAt));
}

/** Returns true when a link order for `sale` can have `date` as its business date. */
export function isSaleOnDate(sale: SaleSchedule, date: string): boolean {
  if (sale.fulfilmentDate !== null) return sale.fulfilmentDate === date;
  return toBusinessDate(sale.startsAt) <= date && date <= toBusinessDate(sale.endsAt);
}
