import { z } from 'zod';
import { bundlesInputSchema } from '../menu/requests';
import { withReason } from '../validation/describeIssue';
import {
  addressSchema,
  amountSchema,
  cashReceiptNumberSchema,
  createLineSchema,
  createTextSchema,
  idSchema,
  memoSchema,
  optionalTimeOfDaySchema,
  signedAmountSchema,
  timestampSchema,
  toOptionalText,
} from '../validation/fields';
import { LIMITS } from '../validation/limits';
import { sumLinesByItem, type LineChange } from './lines';
import { FULFILMENTS, ORDER_STATUSES, REFUND_METHODS, STAFF_ORDER_SOURCES } from './schemas';

const OFFLINE_ONLY = 'Used only when the request is marked as saved offline';

function createQtySchema(minQty: number, maxQty: number): z.ZodNumber {
  return z.number().min(minQty).max(maxQty, { abort: true }).int();
}

export const linkLineSchema = z.object({
  menuItemId: idSchema,
  qty: createQtySchema(1, LIMITS.linkLineQty),
  unitPrice: amountSchema.optional().describe(`The price that the device showed. ${OFFLINE_ONLY}`),
});

export const lineOptionsSchema = z.object({
  freeQty: createQtySchema(0, LIMITS.lineQty).optional(),
  customUnitPrice: amountSchema.nullish(),
  note: toOptionalText(createLineSchema(LIMITS.memoLength)),
});

const staffLineSchema = linkLineSchema.extend({ qty: createQtySchema(1, LIMITS.lineQty), ...lineOptionsSchema.shape });

const lineChangeSchema = staffLineSchema.extend({ qty: createQtySchema(0, LIMITS.lineQty).optional() });

/** An order has one line per item, so several lines for an item must agree on the fields that cannot be summed. */
function canSumLines(lines: LineChange[]): boolean {
  const variants = lines.map(({ menuItemId, customUnitPrice, note }) =>
    JSON.stringify([menuItemId, customUnitPrice, note]),
  );
  return new Set(variants).size === new Set(lines.map((line) => line.menuItemId)).size;
}

function hasValidFreeQty({ qty = Infinity, freeQty = 0 }: LineChange): boolean {
  return freeQty <= qty;
}

/** maxQty applies to the sum of the lines for one item. */
export function createLinesSchema<LineSchema extends z.ZodType<LineChange>>(
  lineSchema: LineSchema,
  maxQty: number,
): z.ZodArray<LineSchema> {
  return z
    .array(lineSchema.refine(hasValidFreeQty, withReason('freeQtyAboveQty', 'freeQty')))
    .max(LIMITS.linesPerOrder)
    .refine(canSumLines, withReason('conflictingLines'))
    .superRefine((lines, context) => {
      if (sumLinesByItem(lines).some(({ qty = 0 }) => qty > maxQty)) {
        context.addIssue({ code: 'too_big', origin: 'number', maximum: maxQty });
      }
    });
}

/** The optional fields that staff and customers can both set, and that an order stores as they are. */
export const orderDetailsSchema = z.object({
  requestedTime: optionalTimeOfDaySchema.describe('The time of pickup or delivery in Korea, as HH:mm'),
  payerName: toOptionalText(createLineSchema(LIMITS.nameLength)),
  cashReceiptNumber: cashReceiptNumberSchema,
});

const orderFieldsSchema = z.object({
  customerId: idSchema.nullish(),
  source: z.enum(STAFF_ORDER_SOURCES),
  fulfilment: z.enum(FULFILMENTS),
  address: addressSchema,
  deliveryFee: amountSchema.optional(),
  isDeliveryFeeManual: z
    .boolean()
    .optional()
    .describe(
      "By default, true if deliveryFee is given. With false, the store's fee applies unless the request is marked as saved offline",
    ),
  manualDiscount: amountSchema.optional().describe('At most what the items cost after free units and bundles'),
  memo: memoSchema,
  rawMessage: toOptionalText(createTextSchema(LIMITS.rawMessageLength)),
  overrideStock: z.boolean().optional(),
  ...orderDetailsSchema.shape,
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
    lines: createLinesSchema(staffLineSchema, LIMITS.lineQty).refine(
      (lines) => lines.length > 0,
      withReason('linesRequired'),
    ),
    isCounterSale: z
      .boolean()
      .optional()
      .describe('The food was handed over: the order starts as completed, and sends no notification'),
    bundles: bundlesInputSchema.optional().describe(`The bundles that the device showed. ${OFFLINE_ONLY}`),
  })
  .refine((request) => Boolean(request.menuDayId) !== Boolean(request.saleId), withReason('oneMenuId', 'menuDayId'));
export type CreateOrderRequest = z.infer<typeof createOrderRequestSchema>;

export const updateOrderRequestSchema = orderFieldsSchema
  .extend({
    lines: createLinesSchema(lineChangeSchema, LIMITS.lineQty).describe(
      'Changed items and fields only; qty 0 removes an item',
    ),
    applyPrepaid: z.boolean().describe("Clears hasCustomerMismatch and applies the customer's balance"),
  })
  .partial();
export type UpdateOrderRequest = z.infer<typeof updateOrderRequestSchema>;

export const orderStatusRequestSchema = z.object({
  status: z.enum(ORDER_STATUSES),
  customerChangeCount: z
    .int()
    .min(0)
    .optional()
    .describe("The customer's changes that the device showed. An order that has more is not confirmed"),
  at: timestampSchema.optional().describe(OFFLINE_ONLY),
});
export type OrderStatusRequest = z.infer<typeof orderStatusRequestSchema>;

export const paymentRequestSchema = z.object({
  id: idSchema.optional(),
  amount: signedAmountSchema,
  method: z.enum(REFUND_METHODS).describe('"prepaid" keeps the refund of a completed or cancelled order as credit'),
  paidAt: timestampSchema.optional(),
  expectedAmountPaid: z
    .int()
    .min(0)
    .optional()
    .describe('The amountPaid that the device showed. With it, a payment that two devices record counts once'),
});
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;

export const correctionRequestSchema = z.object({
  id: idSchema.optional(),
  amount: amountSchema.min(1),
  reason: createLineSchema(LIMITS.memoLength).min(1),
  lines: createLinesSchema(staffLineSchema.pick({ menuItemId: true, qty: true }), LIMITS.lineQty).optional(),
  refundMethod: z.enum(REFUND_METHODS).optional().describe('Without it, money that was paid stays as a refund due'),
  isWaiver: z
    .boolean()
    .optional()
    .describe('Takes off no more than is outstanding. Unlike other corrections, an open order accepts it'),
  createdAt: timestampSchema.optional().describe(OFFLINE_ONLY),
});
export type CorrectionRequest = z.infer<typeof correctionRequestSchema>;

export const voidQuerySchema = z.object({ at: timestampSchema.optional().describe(OFFLINE_ONLY) });
export type VoidQuery = z.infer<typeof voidQuerySchema>;
