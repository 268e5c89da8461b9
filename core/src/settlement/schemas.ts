import { z } from 'zod';
import { countDaysBetween } from '../date/businessDate';
import { ORDER_SOURCES, orderListSchema, PAYMENT_METHODS } from '../order/schemas';
import { withReason } from '../validation/describeIssue';
import { businessDateSchema } from '../validation/fields';
import { LIMITS } from '../validation/limits';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const dateRangeSchema = z
  .object({ from: businessDateSchema, to: businessDateSchema })
  .refine(({ from, to }) => from <= to, withReason('rangeReversed', 'to'))
  .refine(({ from, to }) => countDaysBetween(from, to) < LIMITS.settlementDays, withReason('rangeTooLong', 'to'));
/** Includes both dates. */
export type DateRange = z.infer<typeof dateRangeSchema>;

export const settlementTotalsSchema = z.object({
  orderCount: z.int(),
  subtotal: z.int(),
  deliveryFee: z.int(),
  discount: z.int(),
  correctionAmount: z.int(),
  total: z.int(),
  prepaidApplied: z.int(),
  amountDue: z.int(),
  amountCollected: z.int(),
  amountOutstanding: z.int(),
  taxableAmount: z.int().describe('total - taxExemptAmount. It includes VAT and delivery fees'),
  taxExemptAmount: z.int().describe('What the VAT-exempt lines earned, after discounts and corrections'),
});
export type SettlementTotals = z.infer<typeof settlementTotalsSchema>;

const moneyReceivedSchema = z.object({
  date: z.string().describe('The date of the payment, not of its order'),
  method: z.enum(PAYMENT_METHODS),
  paymentAmount: z.int().describe('Payments minus refunds'),
  topUpAmount: z.int().describe('Top-ups minus withdrawals'),
});
export type MoneyReceived = z.infer<typeof moneyReceivedSchema>;

export const settlementSchema = z.object({
  from: z.string(),
  to: z.string(),
  pickup: settlementTotalsSchema,
  delivery: settlementTotalsSchema,
  overall: settlementTotalsSchema,
  refundDue: z.int(),
  orderCountBySource: z.record(z.enum(ORDER_SOURCES), z.int()),
  days: z.array(settlementTotalsSchema.extend({ date: z.string(), refundDue: z.int() })).describe('One for each date'),
  moneyReceived: z.array(moneyReceivedSchema),
  topItems: z
    .array(z.object({ name: z.string(), qty: z.int(), amount: z.int() }))
    .describe('Every dish that was ordered, highest amount first'),
});
export type Settlement = z.infer<typeof settlementSchema>;

export const unpaidBalanceSchema = z.object({
  customerId: z.string().nullable().describe('null for the orders that have no customer'),
  customerName: z.string().nullable(),
  orderCount: z.int(),
  amountOutstanding: z.int(),
  oldestDate: z.string(),
});
export type UnpaidBalance = z.infer<typeof unpaidBalanceSchema>;

export const unpaidBalanceListSchema = z.object({
  balances: z.array(unpaidBalanceSchema).describe('Highest amount first'),
  amountOutstanding: z.int().describe('Sum over all pages'),
  nextCursor: z.string().nullable(),
});
export type UnpaidBalanceList = z.infer<typeof unpaidBalanceListSchema>;

export const unpaidOrderListSchema = orderListSchema.extend({ lastAppliedSequence: z.int() });
