import { toComparisonKey, type MenuItem, type Order, type OrderLine } from '@chanjang/core';

import type { OrderInput } from './orderInput';

export function findLastOrder(orders: Order[], customerId: string): Order | undefined {
  return orders
    .filter((order) => order.customerId === customerId && order.status !== 'cancelled')
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .at(0);
}

/** Omits the address of an order with hasCustomerMismatch, which another person may have placed. */
export function getDeliveryInput({ fulfilment, address, hasCustomerMismatch }: Order): Partial<OrderInput> {
  if (fulfilment === 'pickup') return {};
  return hasCustomerMismatch || address === null ? { fulfilment } : { fulfilment, address };
}

export function omitFreeUnits(lines: OrderLine[]): OrderLine[] {
  return lines.map((line) => ({ ...line, qty: line.qty - line.freeQty, freeQty: 0 })).filter(({ qty }) => qty > 0);
}

/** Matches the lines of an earlier order to menuItems by name, since each day's items have their own ids. */
export function matchLinesByName(
  lines: OrderLine[],
  menuItems: MenuItem[],
): { matchedLines: OrderLine[]; missingNames: string[] } {
  const itemIdsByName = new Map(menuItems.map(({ id, name }) => [toComparisonKey(name), id]));
  const matchedLines: OrderLine[] = [];
  const missingNames: string[] = [];
  for (const line of lines) {
    const menuItemId = itemIdsByName.get(toComparisonKey(line.nameSnapshot));
    if (menuItemId) matchedLines.push({ ...line, menuItemId });
    else missingNames.push(line.nameSnapshot);
  }
  return { matchedLines, missingNames };
}
