import { z } from 'zod';
import { withReason } from '../validation/describeIssue';
import {
  addressSchema,
  amountSchema,
  createTextSchema,
  idSchema,
  memoSchema,
  signedAmountSchema,
  timestampSchema,
  toOptionalText,
} from '../validation/fields';
import { LIMITS } from '../validation/limits';
import { sumLinesByItem } from './lines';
import { FULFILMENTS, ORDER_STATUSES, PAYMENT_METHODS, STAFF_ORDER_SOURCES } from './schemas';

const OFFLINE_ONLY = 'Used only when the request is marked as saved offline';

const lineInputSchema = z.object({
  menuItemId: idSchema,
  qty: z.number(),
  unitPrice: amountSchema.optional().describe(`The price that the device showed. ${OFFLINE_ONLY}`),
});

/** maxQty applies to the sum of the lines for one item. */
export function createLinesSchema(minQty: number, maxQty: number): z.ZodArray<typeof lineInputSchema> {
  return z
    .array(lineInputSchema.extend({ qty: z.number().min(minQty).max(maxQty, { abort: true }).int() }))
    .max(LIMITS.linesPerOrder)
    .superRefine((lines, context) => {
      if (sumLinesByItem(lines).some((line) => line.qty > maxQty)) {
        context.addIssue({ code: 'too_big', origin: 'number', maximum: maxQty });
      }
    });
}

const orderFieldsSchema = z.object({
  customerId: idSchema.nullish(),
  source: z.enum(STAFF_ORDER_SOURCES),
  fulfilment: z.enum(FULFILMENTS),
  address: addressSchema,
  deliveryFee: amountSchema.optional(),
  memo: memoSchema,
  rawMessage: toOptionalText(createTextSchema(LIMITS.rawMessageLength)),
  overrideStock: z.boolean().optional(),
});

export const createOrderRequestSchema = orderFieldsSchema
  .extend({
    id: idSchema.optional(),
    temporaryNumber: z
      .string()
      .regex(/^P-[A-Z\d]{1,12}$/)
      .optional(),
    menuDayId: idSchema.nullish(),
    saleId: idSchema.nullish(),
    createdAt: timestampSchema.optional().describe(OFFLINE_ONLY),
    lines: createLinesSchema(1, LIMITS.lineQty).refine((lines) => lines.length > 0, withReason('linesRequired')),
  })
  .refine((request) => Boolean(request.menuDayId) !== Boolean(request.saleId), withReason('oneMenuId', 'menuDayId'));
export type CreateOrderRequest = z.infer<typeof createOrderRequestSchema>;

export const updateOrderRequestSchema = orderFieldsSchema
  .extend({
    lines: createLinesSchema(0, LIMITS.lineQty).describe('Changed items only; qty 0 removes one'),
    applyPrepaid: z.boolean().describe("Clears hasCustomerMismatch and applies the customer's balance"),
  })
  .partial();
export type UpdateOrderRequest = z.infer<typeof updateOrderRequestSchema>;

export const orderStatusRequestSchema = z.object({
  status: z.enum(ORDER_STATUSES),
  at: timestampSchema.optional().describe(OFFLINE_ONLY),
});
export type OrderStatusRequest = z.infer<typeof orderStatusRequestSchema>;

export const paymentRequestSchema = z.object({
  id: idSchema.optional(),
  amount: signedAmountSchema,
  method: z.enum(PAYMENT_METHODS),
  paidAt: timestampSchema.optional(),
});
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;
