import { z } from 'zod';
import { deriveShortHash } from '../id/derivedIds';
import { normalizeSingleLine } from '../validation/normalizeText';
import { getOrderCustomerName } from './orderFields';
import { calculatePaymentBalance } from './payment';
import type { Order, OrderLine } from './schemas';
import { isFinalStatus } from './status';

export const markPrintedRequestSchema = z.object({
  printedHash: z.string().regex(/^[\da-f]{8}(-[\da-f]{8}-[\da-f]{8})?$/),
});
export type MarkPrintedRequest = z.infer<typeof markPrintedRequestSchema>;

function serializeLine({ menuItemId, qty, unitPrice, freeQty, customUnitPrice, note }: OrderLine): string {
  const hasOptions = freeQty > 0 || customUnitPrice !== null || note !== null;
  const options = hasOptions ? [freeQty, customUnitPrice, normalizeSingleLine(note ?? '')] : [];
  return [menuItemId, qty, unitPrice, ...options].join(':');
}

/** order.id is a salt: equal values in two orders do not give equal hashes. */
function hashValues(order: Order, values: unknown[]): string {
  return deriveShortHash(JSON.stringify([order.id, ...values]));
}

/**
 * The number and status are left out, so that syncing or progressing an order does not outdate its slip.
 * An optional field is hashed only when it is set, so that the stored hashes of orders without it stay valid.
 */
function hashContent(order: Order): string {
  const lines = order.lines.map(serializeLine).sort();
  const address = order.fulfilment === 'delivery' ? order.address : null;
  // An order that is still pending holds its text as typed, and the server normalizes it.
  const texts = [address, order.memo].map((text) => normalizeSingleLine(text ?? ''));
  const content: unknown[] = [lines, order.fulfilment, order.deliveryFee, texts];
  if (order.discount > 0) content.push(`discount:${order.discount}`);
  if (order.requestedTime !== null) content.push(`time:${order.requestedTime}`);
  return hashValues(order, content);
}

function hashCustomer(order: Order): string {
  return hashValues(order, [getOrderCustomerName(order), order.customerPhone]);
}

/** Returns the hashes of the slip's content, its customer and its amount to collect, joined by hyphens. */
export function calculateSlipHash(order: Order): string {
  const { amountOutstanding } = calculatePaymentBalance(order);
  return [hashContent(order), hashCustomer(order), hashValues(order, [amountOutstanding])].join('-');
}

/** False again once the slip would mislead. A slip stays valid when the amount that it asks for has been paid. */
export function isOrderPrinted(order: Order): boolean {
  if (order.printedHash === null) return false;
  const [contentHash, customerHash, amountHash] = order.printedHash.split('-');
  if (contentHash !== hashContent(order)) return false;
  // Release 1.0.0 stored only contentHash.
  if (customerHash === undefined) return true;

  const { amountOutstanding } = calculatePaymentBalance(order);
  const isAmountValid = amountOutstanding === 0 || amountHash === hashValues(order, [amountOutstanding]);
  return isAmountValid && customerHash === hashCustomer(order);
}

export function needsPrinting(order: Order): boolean {
  return !isFinalStatus(order.status) && !isOrderPrinted(order);
}
