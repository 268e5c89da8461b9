import { z } from 'zod';
import { deriveShortHash } from '../id/derivedIds';
import { normalizeSingleLine } from '../validation/normalizeText';
import type { Order, OrderLine } from './schemas';
import { isFinalStatus } from './status';

export const markPrintedRequestSchema = z.object({ printedHash: z.string().regex(/^[\da-f]{8}$/) });
export type MarkPrintedRequest = z.infer<typeof markPrintedRequestSchema>;

function serializeLine({ menuItemId, qty, unitPrice, freeQty, customUnitPrice, note }: OrderLine): string {
  const hasOptions = freeQty > 0 || customUnitPrice !== null || note !== null;
  const options = hasOptions ? [freeQty, customUnitPrice, normalizeSingleLine(note ?? '')] : [];
  return [menuItemId, qty, unitPrice, ...options].join(':');
}

/**
 * Hashes what the kitchen and the driver read from a slip. The number, status and payments are left out, so that syncing
 * or progressing an order does not outdate its slip. order.id is a salt: equal addresses do not give equal hashes.
 * An optional field is hashed only when it is set, so that the stored hashes of orders without it stay valid.
 */
export function calculateSlipHash(order: Order): string {
  const lines = order.lines.map(serializeLine).sort();
  const address = order.fulfilment === 'delivery' ? order.address : null;
  // An order that is still pending holds its text as typed, and the server normalizes it.
  const texts = [address, order.memo].map((text) => normalizeSingleLine(text ?? ''));
  const content = [order.id, lines, order.fulfilment, order.deliveryFee, texts];
  if (order.discount > 0) content.push(`discount:${order.discount}`);
  return deriveShortHash(JSON.stringify(content));
}

/** False again once the order has been edited after printing. */
export function isOrderPrinted(order: Order): boolean {
  return order.printedHash !== null && order.printedHash === calculateSlipHash(order);
}

export function needsPrinting(order: Order): boolean {
  return !isFinalStatus(order.status) && !isOrderPrinted(order);
}
