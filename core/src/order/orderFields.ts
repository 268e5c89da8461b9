import { DomainError } from '../error/domainError';
import type { Menu } from '../menu/schemas';
import type { Order } from './schemas';

export function getOrderMenuId(order: { menuDayId?: string | null; saleId?: string | null }): string {
  const menuId = order.menuDayId ?? order.saleId;
  if (!menuId) throw new DomainError('not_found');
  return menuId;
}

export function getMenuIdFields({ id, kind }: Menu): Pick<Order, 'menuDayId' | 'saleId'> {
  return { menuDayId: kind === 'day' ? id : null, saleId: kind === 'sale' ? id : null };
}

/** Returns "#12", or the temporary "P-" number of an order that has not been synced. */
export function formatOrderNumber(order: Pick<Order, 'number' | 'temporaryNumber'>): string {
  return order.number === null ? (order.temporaryNumber ?? '') : `#${order.number}`;
}

/** Returns null for an order that has no customer or whose customer was anonymized. */
export function getOrderCustomerName(order: Pick<Order, 'submittedName' | 'customerName'>): string | null {
  return order.submittedName || order.customerName || null;
}
