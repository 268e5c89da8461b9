import { z } from 'zod';
import { FULFILMENTS, STAFF_ORDER_SOURCES } from '../order/schemas';

export const STANDING_ORDER_STATUSES = ['active', 'paused', 'ended'] as const;
export type StandingOrderStatus = (typeof STANDING_ORDER_STATUSES)[number];

const standingLineSchema = z.object({
  dishId: z.string(),
  sizeLabel: z.string().nullable(),
  qty: z.int(),
  customUnitPrice: z.int().nullable().describe("The agreed price. With null, each day's menu price applies"),
  note: z.string().nullable(),
});
export type StandingLine = z.infer<typeof standingLineSchema>;

export const standingOrderSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  status: z.enum(STANDING_ORDER_STATUSES).describe('Does not change when endsOn passes'),
  weekdays: z.array(z.int()).describe('From 1 (Monday) to 7, ascending'),
  startsOn: z.string(),
  endsOn: z.string().nullable().describe('Inclusive'),
  skippedDates: z.array(z.string()),
  skipsHolidays: z.boolean(),
  source: z.enum(STAFF_ORDER_SOURCES),
  fulfilment: z.enum(FULFILMENTS),
  address: z.string().nullable().describe("With null, a delivery goes to the customer's current address"),
  deliveryFee: z.int().nullable().describe("The agreed fee. With null, the store's fee applies"),
  requestedTime: z.string().nullable(),
  memo: z.string().nullable(),
  cashReceiptNumber: z.string().nullable(),
  lines: z.array(standingLineSchema),
});
/** A schedule from which one order is created for each date on which it is due. */
export type StandingOrder = z.infer<typeof standingOrderSchema>;
