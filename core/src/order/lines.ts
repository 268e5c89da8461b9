import { DomainError } from '../error/domainError';
import type { MenuItem } from '../menu/schemas';
import { mergeDefined } from '../validation/mergeDefined';
import { getUnitPrice } from './pricing';
import type { OrderLine } from './schemas';

/** The fields of a line that only staff set. */
export type LineOptions = Pick<OrderLine, 'freeQty' | 'customUnitPrice' | 'note'>;

export const DEFAULT_LINE_OPTIONS: LineOptions = { freeQty: 0, customUnitPrice: null, note: null };

/** An undefined field is unchanged. */
export type LineChange = { menuItemId: string; qty?: number; unitPrice?: number } & Partial<LineOptions>;

export type LineInput = LineChange & { qty: number };

function addOptionalQtys(first: number | undefined, second: number | undefined): number | undefined {
  return first === undefined ? second : first + (second ?? 0);
}

export function sumLinesByItem<Line extends LineChange>(lines: Line[]): Line[] {
  const linesByItemId = new Map<string, Line>();
  for (const line of lines) {
    const earlierLine = linesByItemId.get(line.menuItemId);
    const summedLine = earlierLine && {
      ...earlierLine,
      qty: addOptionalQtys(earlierLine.qty, line.qty),
      freeQty: addOptionalQtys(earlierLine.freeQty, line.freeQty),
    };
    linesByItemId.set(line.menuItemId, summedLine ?? line);
  }
  return [...linesByItemId.values()];
}

export function sumLineQty(lines: Pick<OrderLine, 'qty'>[]): number {
  return lines.reduce((totalQty, line) => totalQty + line.qty, 0);
}

export function formatItemQty(name: string, qty: number): string {
  return `${name} ×${qty}`;
}

export function appendLineNote(text: string, note?: string | null): string {
  return note ? `${text} (${note})` : text;
}

export function formatOrderLines(lines: { nameSnapshot: string; qty: number; note?: string | null }[]): string {
  return lines.map((line) => appendLineNote(formatItemQty(line.nameSnapshot, line.qty), line.note)).join(', ');
}

/** An order has at most one line per item. */
export function getOrderLineId(orderId: string, menuItemId: string): string {
  return `${orderId}:${menuItemId}`;
}

function buildEmptyLine(orderId: string, { menuItemId, unitPrice }: LineChange, menuItems: MenuItem[]): OrderLine {
  const item = menuItems.find(({ id }) => id === menuItemId);
  if (!item) throw new DomainError('item_not_found', { menuItemId });
  return {
    id: getOrderLineId(orderId, menuItemId),
    orderId,
    menuItemId,
    nameSnapshot: item.name,
    unitPrice: unitPrice ?? getUnitPrice(item),
    qty: 0,
    ...DEFAULT_LINE_OPTIONS,
  };
}

function applyLineChange(line: OrderLine, { qty, freeQty, customUnitPrice, note }: LineChange): OrderLine {
  const changedLine = mergeDefined(line, { qty, freeQty, customUnitPrice, note });
  return { ...changedLine, freeQty: Math.min(changedLine.freeQty, changedLine.qty) };
}

/** Sets the listed fields of each item in `inputs`. An existing line keeps its nameSnapshot and unitPrice. */
export function applyLineInputs(
  order: { id: string; lines: OrderLine[] },
  inputs: LineChange[],
  menuItems: MenuItem[],
): OrderLine[] {
  const linesByItemId = new Map(order.lines.map((line) => [line.menuItemId, line]));
  for (const input of sumLinesByItem(inputs)) {
    const line = linesByItemId.get(input.menuItemId);
    const qty = input.qty ?? line?.qty ?? 0;
    if (qty === 0) linesByItemId.delete(input.menuItemId);
    else
      linesByItemId.set(input.menuItemId, applyLineChange(line ?? buildEmptyLine(order.id, input, menuItems), input));
  }
  return [...linesByItemId.values()];
}
