import { anonymizeEditEvents } from './orderEdits';
import type { Order } from './schemas';

/** Clears the fields of an order that can identify a person. printedHash could confirm a guessed address. */
export const ANONYMIZED_ORDER_FIELDS = {
  isAnonymized: true,
  submittedName: null,
  address: null,
  region: null,
  payerName: null,
  cashReceiptNumber: null,
  memo: null,
  rawMessage: null,
  printedHash: null,
} satisfies Partial<Order>;

export function anonymizeOrder(order: Order): Order {
  return {
    ...order,
    ...ANONYMIZED_ORDER_FIELDS,
    lines: order.lines.map((line) => ({ ...line, note: null })),
    corrections: order.corrections.map((correction) => ({ ...correction, reason: null })),
    editEvents: anonymizeEditEvents(order.editEvents),
  };
}
