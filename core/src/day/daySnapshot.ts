import type { Menu, MenuDay, Sale } from '../menu/schemas';
import type { Order } from '../order/schemas';

/** `orders` is in number order. */
export type DaySnapshot = { date: string; menuDay: MenuDay | null; sales: Sale[]; orders: Order[] };

export type DayMenus = Pick<DaySnapshot, 'menuDay' | 'sales'>;

export function listMenus({ menuDay, sales }: DayMenus): Menu[] {
  return menuDay ? [menuDay, ...sales] : sales;
}
