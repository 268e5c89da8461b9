import { z } from 'zod';
import { deriveShortHash } from '../id/derivedIds';
import { normalizeSingleLine } from '../validation/normalizeText';
import type { Order } from './schemas';
import { isFinalStatus } from './status';

export const markPrintedRequestSchema = z.object({ printedHash: z.string().regex(/^[\da-f]{8}$/) });
export type MarkPrintedRequest = z.infer<typeof markPrintedRequestSchema>;

/**
 * Hashes what the kitchen and the driver read from a slip. The number, status and payments are left out, so that syncing
 * or progressing an order does not outdate its slip. order.id is a salt: equal addresses do not give equal hashes.
 */
export function calculateSlipHash(order: Order): string {
  const lines = order.lines.map((line) => `${line.menuItemId}:${line.qty}:${line.unitPrice}`).sort();
  const address = order.fulfilment === 'delivery' ? order.address : null;
  // An order that is still pending holds its text as typed, and the server normalizes it.
  const texts = [address, order.memo].map((text) => normalizeSingleLine(text ?? ''));
  return deriveShortHash(JSON.stringify([order.id, lines, order.fulfilment, order.deliveryFee, texts]));
}

/** False again once the order has been edited after printing. */
export function isOrderPrinted(order: Order): boolean {
  return order.printedHash !== null && order.printedHash === calculateSlipHash(order);
}

export function needsPrinting(order: Order): boolean {
  return !isFinalStatus(order.status) && !isOrderPrinted(order);
}
