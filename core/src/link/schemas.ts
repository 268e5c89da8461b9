import { z } from 'zod';
import { ORDERING_STATES } from '../menu/schedule';
import { bundleSchema, menuItemSchema } from '../menu/schemas';
import { createLinesSchema, linkLineSchema, orderDetailsSchema } from '../order/requests';
import { FULFILMENTS, orderLineSchema } from '../order/schemas';
import { storeSchema } from '../store/schemas';
import { withReason } from '../validation/describeIssue';
import {
  addressSchema,
  createLineSchema,
  memoSchema,
  nameSchema,
  phoneSchema,
  toOptionalText,
} from '../validation/fields';
import { LIMITS } from '../validation/limits';

const linkItemSchema = menuItemSchema
  .pick({ id: true, name: true, description: true, price: true, salePrice: true })
  .extend({ remainingQty: z.int().nullable().describe('null means unlimited'), soldOut: z.boolean() });
export type LinkItem = z.infer<typeof linkItemSchema>;

export const linkMenuSchema = storeSchema
  .pick({ isDeliveryEnabled: true, defaultDeliveryFee: true, minDeliverySubtotal: true, freeDeliveryThreshold: true })
  .extend({
    storeName: z.string(),
    isOpen: z.boolean(),
    orderingState: z.enum(ORDERING_STATES),
    notice: z.string().nullable(),
    items: z.array(linkItemSchema),
    bundles: z.array(bundleSchema),
  });
/** What anyone who has the link may see. */
export type LinkMenu = z.infer<typeof linkMenuSchema>;

const linkOrderFieldsSchema = z.object({
  fulfilment: z.enum(FULFILMENTS),
  address: addressSchema,
  region: toOptionalText(createLineSchema(LIMITS.nameLength)).describe(
    'Needed if the store restricts delivery to its regions and the address names none',
  ),
  memo: memoSchema,
  ...orderDetailsSchema.shape,
  expectedTotal: z.int().min(0).optional().describe('The total that the page displayed'),
  expectedItemNames: z
    .record(z.string(), z.string())
    .optional()
    .describe('The names that the page displayed, by item id'),
  lines: createLinesSchema(linkLineSchema, LIMITS.linkLineQty).refine(
    (lines) => lines.length > 0,
    withReason('linesRequired'),
  ),
});

export const linkOrderRequestSchema = z
  .object({ name: nameSchema, phone: phoneSchema, ...linkOrderFieldsSchema.shape })
  .refine(
    (request) => request.fulfilment === 'pickup' || Boolean(request.address),
    withReason('addressRequired', 'address'),
  );
export type LinkOrderRequest = z.infer<typeof linkOrderRequestSchema>;

/** `lines` is the whole basket. expectedEditCount is the length of editEvents in the order that the page displayed. */
export const linkOrderChangeSchema = linkOrderFieldsSchema.extend({ expectedEditCount: z.int() });
export type LinkOrderChange = z.infer<typeof linkOrderChangeSchema>;

/** Has the same fields for known and unknown phone numbers, and reveals no prepaid amount. */
export const linkOrderReceiptSchema = z.object({
  number: z.int(),
  lines: z.array(orderLineSchema.pick({ nameSnapshot: true, unitPrice: true, qty: true })),
  deliveryFee: z.int(),
  discount: z.int(),
  total: z.int(),
  confirmationPath: z.string().describe('The page that shows, changes and cancels the order. Only its customer has it'),
});
