import { toBusinessDate } from '../date/businessDate';
import type { Menu, Sale } from './schemas';

export const ORDERING_STATES = ['draft', 'scheduled', 'open', 'closed'] as const;
export type OrderingState = (typeof ORDERING_STATES)[number];

/** Link orders are accepted only in the state 'open'. Staff orders are accepted in every state. */
export function getOrderingState(menu: Menu, now: Date): OrderingState {
  if (menu.status !== 'open') return menu.status;
  const closesAt = getClosingTime(menu);
  if (closesAt !== null && now >= new Date(closesAt)) return 'closed';
  return menu.kind === 'sale' && now < new Date(menu.startsAt) ? 'scheduled' : 'open';
}

export function getClosingTime(menu: Menu): string | null {
  return menu.kind === 'day' ? menu.cutoffAt : menu.endsAt;
}

export function getOrderBusinessDate(menu: Menu, createdAt: Date | string): string {
  return menu.kind === 'day' ? menu.date : (menu.fulfilmentDate ?? toBusinessDate(createdAt));
}

/** Returns true when a link order for `sale` can have `date` as its business date. */
export function isSaleOnDate(sale: Sale, date: string): boolean {
  if (sale.fulfilmentDate !== null) return sale.fulfilmentDate === date;
  return toBusinessDate(sale.startsAt) <= date && date <= toBusinessDate(sale.endsAt);
}
