import { linkOrderReceiptSchema, orderSchema, type Order } from '@chanjang/core';
import type { z } from 'zod';

const publicOrderSchema = orderSchema
  .pick({
    id: true,
    status: true,
    businessDate: true,
    fulfilment: true,
    memo: true,
    lines: true,
    bundles: true,
    manualDiscount: true,
    correctionAmount: true,
  })
  .extend(linkOrderReceiptSchema.omit({ lines: true }).shape);

/** Has no field that comes from the customer's record, so it is the same for known and unknown phone numbers. */
export type PublicOrder = z.infer<typeof publicOrderSchema>;

export function toPublicOrder(order: Order): PublicOrder {
  return publicOrderSchema.parse(order);
}
