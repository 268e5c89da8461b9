import { z } from 'zod';
import { sizeLabelSchema } from '../dish/requests';
import { lineOptionsSchema } from '../order/requests';
import { FULFILMENTS, STAFF_ORDER_SOURCES } from '../order/schemas';
import { withReason } from '../validation/describeIssue';
import {
  addressSchema,
  amountSchema,
  businessDateSchema,
  cashReceiptNumberSchema,
  idSchema,
  linkTokenSchema,
  memoSchema,
  optionalTimeOfDaySchema,
  timestampSchema,
  toOptionalText,
} from '../validation/fields';
import { LIMITS } from '../validation/limits';
import { STANDING_ORDER_STATUSES } from './schemas';

const datesSchema = z.array(businessDateSchema).max(LIMITS.skippedDatesPerStandingOrder);

const deviceTimeSchema = timestampSchema.optional().describe('Used only when the request is marked as saved offline');

export const standingLineInputSchema = lineOptionsSchema.omit({ freeQty: true }).extend({
  dishId: idSchema,
  sizeLabel: toOptionalText(sizeLabelSchema),
  qty: z.number().min(1).max(LIMITS.lineQty).int(),
});
export type StandingLineInput = z.infer<typeof standingLineInputSchema>;

export const standingOrderFieldsSchema = z.object({
  weekdays: z.array(z.number().min(1).max(7).int()).min(1).max(7).describe('From 1 (Monday) to 7'),
  startsOn: businessDateSchema,
  endsOn: businessDateSchema.nullish(),
  skippedDates: datesSchema.optional(),
  skipsHolidays: z.boolean().optional().describe('The default is true'),
  source: z.enum(STAFF_ORDER_SOURCES).optional().describe('The default is "phone"'),
  fulfilment: z.enum(FULFILMENTS),
  address: addressSchema,
  deliveryFee: amountSchema.nullish(),
  requestedTime: optionalTimeOfDaySchema,
  memo: memoSchema,
  cashReceiptNumber: cashReceiptNumberSchema,
  lines: z
    .array(standingLineInputSchema)
    .max(LIMITS.linesPerOrder)
    .refine((lines) => lines.length > 0, withReason('linesRequired')),
});

export const createStandingOrderRequestSchema = standingOrderFieldsSchema.extend({
  id: idSchema.optional(),
  customerId: idSchema,
  at: deviceTimeSchema,
});
export type CreateStandingOrderRequest = z.infer<typeof createStandingOrderRequestSchema>;

export const updateStandingOrderRequestSchema = standingOrderFieldsSchema
  .extend({
    status: z.enum(STANDING_ORDER_STATUSES),
    addedSkippedDates: datesSchema,
    removedSkippedDates: datesSchema,
    updatesOrders: z.boolean().describe('Edits or cancels its orders from today onwards that have the status "new"'),
    keptDates: datesSchema.describe('The dates whose orders updatesOrders leaves unchanged'),
    at: deviceTimeSchema,
  })
  .partial();
export type UpdateStandingOrderRequest = z.infer<typeof updateStandingOrderRequestSchema>;

export const createDueOrdersRequestSchema = z.object({
  linkToken: linkTokenSchema.optional().describe('The token of the menu day, if it has to be created'),
});
export type CreateDueOrdersRequest = z.infer<typeof createDueOrdersRequestSchema>;
