import { z } from 'zod';
import { amountSchema, idSchema, pageLimitSchema } from '../validation/fields';
import { LIMITS } from '../validation/limits';

export const DEPOSIT_STATUSES = ['unmatched', 'matched', 'ignored'] as const;
export type DepositStatus = (typeof DEPOSIT_STATUSES)[number];

/** From the least to the most precise. */
export const TIME_PRECISIONS = ['none', 'day', 'minute', 'second'] as const;

const SUGGESTION_REASONS = [
  'exact',
  'recorded',
  'possible_duplicate',
  'before_order',
  'several_customers',
  'several_orders',
  'competing_deposit',
  'possibly_recorded',
  'other_recorded_amount',
  'similar_name',
  'some_orders',
  'part_payment',
  'excess',
  'top_up',
  'amount_only',
] as const;
export type SuggestionReason = (typeof SUGGESTION_REASONS)[number];

const orderLabelSchema = z.object({ orderId: z.string(), number: z.int(), businessDate: z.string() });
export type OrderLabel = z.infer<typeof orderLabelSchema>;

const payableOrderSchema = orderLabelSchema.extend({ amountOutstanding: z.int() });
export type PayableOrder = z.infer<typeof payableOrderSchema>;

const shareFields = {
  amount: z.int(),
  isRecorded: z.boolean().describe('Staff recorded this transfer by hand, so it is linked and not paid again'),
};

const orderShareSchema = orderLabelSchema.extend(shareFields);
export type OrderShare = z.infer<typeof orderShareSchema>;

const depositSuggestionSchema = z.object({
  isCertain: z.boolean(),
  reason: z.enum(SUGGESTION_REASONS),
  customerName: z.string().nullable().describe('null for an order without a customer; empty once anonymized'),
  customerPhone: z.string().nullable(),
  orders: z.array(orderShareSchema),
  topUp: z.object({ customerId: z.string(), ...shareFields }).optional(),
  shortfall: z.int().describe('What stays outstanding on the last of the orders'),
});
export type DepositSuggestion = z.infer<typeof depositSuggestionSchema>;

const depositAllocationSchema = z.object({
  ...shareFields,
  order: orderLabelSchema.nullable().describe('null for a top-up'),
  customerName: z.string().nullable(),
  waivedAmount: z.int(),
});
export type DepositAllocation = z.infer<typeof depositAllocationSchema>;

export const depositSchema = z.object({
  id: z.string(),
  depositedAt: z.string(),
  timePrecision: z.enum(TIME_PRECISIONS).describe('With "none", depositedAt is the time of the import'),
  amount: z.int(),
  remainingAmount: z.int().describe('The part of amount that is not allocated'),
  payerName: z.string().nullable().describe('null once its customer is anonymized'),
  holderName: z.string().nullable().describe("The holder of the payer's account, if the file names another person"),
  status: z.enum(DEPOSIT_STATUSES),
  duplicateOfTime: z.string().nullable().describe('The depositedAt of a deposit that may be the same transfer'),
  isPayerIgnored: z.boolean(),
  allocations: z.array(depositAllocationSchema),
  suggestions: z.array(depositSuggestionSchema).describe('Best first. Each is a valid allocation request'),
});
export type Deposit = z.infer<typeof depositSchema>;

export const depositListQuerySchema = z.object({
  status: z.enum(DEPOSIT_STATUSES).optional(),
  limit: pageLimitSchema,
  cursor: idSchema.optional(),
});
export type DepositListQuery = z.infer<typeof depositListQuerySchema>;

export const depositListSchema = z.object({
  deposits: z.array(depositSchema),
  certainDepositIds: z.array(z.string()).describe('The deposits with a certain match, on every page'),
  nextCursor: z.string().nullable(),
});
export type DepositList = z.infer<typeof depositListSchema>;

export const depositSummarySchema = z.object({ unmatchedCount: z.int(), unmatchedAmount: z.int() });
export type DepositSummary = z.infer<typeof depositSummarySchema>;

export const depositChoicesSchema = z.object({
  suggestions: z.array(depositSuggestionSchema),
  orders: z.array(payableOrderSchema).describe('Oldest first'),
});
export type DepositChoices = z.infer<typeof depositChoicesSchema>;

const isRecordedSchema = z
  .boolean()
  .optional()
  .describe('Whether to link a transfer of this amount that was recorded by hand. By default, if there is one');

export const allocationRequestSchema = z.object({
  orders: z
    .array(
      z.object({
        orderId: idSchema,
        amount: z.number().min(1).max(LIMITS.orderTotal).int(),
        waivedAmount: amountSchema.optional().describe('Must be all that is outstanding after the payment'),
        isRecorded: isRecordedSchema,
      }),
    )
    .max(LIMITS.ordersPerDeposit),
  topUp: z.object({ customerId: idSchema, amount: amountSchema.min(1), isRecorded: isRecordedSchema }).optional(),
});
export type AllocationRequest = z.infer<typeof allocationRequestSchema>;

export const confirmDepositsRequestSchema = z.object({
  depositIds: z.array(idSchema).min(1).max(LIMITS.depositsPerConfirmation),
});

export const depositConfirmationSchema = z.object({
  matchedCount: z.int().describe('How many of the deposits are matched now'),
});
export type DepositConfirmation = z.infer<typeof depositConfirmationSchema>;

export const ignoreDepositRequestSchema = z.object({
  scope: z
    .enum(['deposit', 'payer', 'earlier'])
    .default('deposit')
    .describe('"payer" also ignores the other and future deposits of the payer; "earlier" all earlier unmatched ones'),
});
export type IgnoreScope = z.infer<typeof ignoreDepositRequestSchema>['scope'];
