import { DomainError } from '../error/domainError';
import type { MenuItem } from '../menu/schemas';
import { getUnitPrice } from './pricing';
import type { OrderLine } from './schemas';

export type LineInput = { menuItemId: string; qty: number; unitPrice?: number };

export function sumLinesByItem(lines: LineInput[]): LineInput[] {
  const linesByItemId = new Map<string, LineInput>();
  for (const line of lines) {
    const earlierLine = linesByItemId.get(line.menuItemId);
    linesByItemId.set(line.menuItemId, earlierLine ? { ...earlierLine, qty: earlierLine.qty + line.qty } : line);
  }
  return [...linesByItemId.values()];
}

export function sumLineQty(lines: Pick<OrderLine, 'qty'>[]): number {
  return lines.reduce((totalQty, line) => totalQty + line.qty, 0);
}

export function formatItemQty(name: string, qty: number): string {
  return `${name} ×${qty}`;
}

export function formatOrderLines(lines: Pick<OrderLine, 'nameSnapshot' | 'qty'>[]): string {
  return lines.map((line) => formatItemQty(line.nameSnapshot, line.qty)).join(', ');
}

/** An order has at most one line per item. */
export function getOrderLineId(orderId: string, menuItemId: string): string {
  return `${orderId}:${menuItemId}`;
}

function buildLine(orderId: string, { menuItemId, qty, unitPrice }: LineInput, menuItems: MenuItem[]): OrderLine {
  const item = menuItems.find(({ id }) => id === menuItemId);
  if (!item) throw new DomainError('item_not_found', { menuItemId });
  return {
    id: getOrderLineId(orderId, menuItemId),
    orderId,
    menuItemId,
    nameSnapshot: item.name,
    unitPrice: unitPrice ?? getUnitPrice(item),
    qty,
  };
}

/** Sets the quantity of each item in `inputs`. An existing line keeps its nameSnapshot and unitPrice. */
export function applyLineInputs(
  order: { id: string; lines: OrderLine[] },
  inputs: LineInput[],
  menuItems: MenuItem[],
): OrderLine[] {
  const linesByItemId = new Map(order.lines.map((line) => [line.menuItemId, line]));
  for (const input of sumLinesByItem(inputs)) {
    const line = linesByItemId.get(input.menuItemId);
    if (input.qty === 0) linesByItemId.delete(input.menuItemId);
    else if (line) linesByItemId.set(input.menuItemId, { ...line, qty: input.qty });
    else linesByItemId.set(input.menuItemId, buildLine(order.id, input, menuItems));
  }
  return [...linesByItemId.values()];
}

/** Discards the prices that a client sent, so that the current prices of the menu apply. */
export function omitUnitPrices(lines: LineInput[]): LineInput[] {
  return lines.map(({ menuItemId, qty }) => ({ menuItemId, qty }));
}
