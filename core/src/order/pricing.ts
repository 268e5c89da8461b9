import type { MenuItem } from '../menu/schemas';
import type { OrderLine } from './schemas';

export function getUnitPrice(item: Pick<MenuItem, 'price' | 'salePrice'>): number {
  return item.salePrice ?? item.price;
}

export function calculateSubtotal(lines: Pick<OrderLine, 'unitPrice' | 'qty'>[]): number {
  return lines.reduce((subtotal, line) => subtotal + line.unitPrice * line.qty, 0);
}

/** Prepaid never replaces money that has already been paid. */
export function calculatePrepaidApplied(availablePrepaid: number, total: number, amountPaid: number): number {
  return Math.min(availablePrepaid, Math.max(0, total - amountPaid));
}
