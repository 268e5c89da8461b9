import { z } from 'zod';
import { editEventSchema } from '../edit/fieldEdits';
import { bundleSchema } from '../menu/schemas';

export const ORDER_STATUSES = ['new', 'confirmed', 'ready', 'completed', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const STAFF_ORDER_SOURCES = ['comment', 'text', 'phone', 'instore'] as const;
export const ORDER_SOURCES = ['link', ...STAFF_ORDER_SOURCES] as const;
export type OrderSource = (typeof ORDER_SOURCES)[number];

export const FULFILMENTS = ['pickup', 'delivery'] as const;
export type Fulfilment = (typeof FULFILMENTS)[number];

export const PAYMENT_METHODS = ['cash', 'transfer', 'card', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** 'prepaid' keeps the money as credit on the customer's balance. */
export const REFUND_METHODS = [...PAYMENT_METHODS, 'prepaid'] as const;
export type RefundMethod = (typeof REFUND_METHODS)[number];

/** The author of a link order, in place of a user id. */
export const CUSTOMER_AUTHOR = 'customer';

export const orderLineSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  menuItemId: z.string(),
  nameSnapshot: z.string(),
  unitPrice: z.int().describe('The price on the menu when the line was added'),
  qty: z.int(),
  freeQty: z.int().describe('The part of qty that is free of charge'),
  customUnitPrice: z.int().nullable().describe('Charged in place of unitPrice'),
  note: z.string().nullable(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const statusEventSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  from: z.enum(ORDER_STATUSES).nullable(),
  to: z.enum(ORDER_STATUSES),
  by: z.string(),
  at: z.string(),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const voidFieldsSchema = z.object({
  voidedAt: z.string().nullable().describe('A voided entry stays in the history and counts in no total'),
  voidedBy: z.string().nullable(),
});
export type VoidFields = z.infer<typeof voidFieldsSchema>;

export const paymentSchema = z.object({
  id: z.string(),
  amount: z.int().describe('Negative for a refund'),
  method: z.enum(PAYMENT_METHODS),
  paidAt: z.string(),
  createdBy: z.string(),
  expectedAmountPaid: z.int().describe('The amountPaid that its author saw before recording it'),
  isCredit: z.boolean().describe("A refund to the customer's balance. Its top-up has the same id"),
  ...voidFieldsSchema.shape,
});
export type Payment = z.infer<typeof paymentSchema>;

const correctionSchema = z.object({
  id: z.string(),
  amount: z.int(),
  reason: z.string().nullable().describe('null once the order is anonymized'),
  lines: z.array(z.object({ menuItemId: z.string(), qty: z.int() })),
  prepaidReturned: z.int(),
  refundPaymentId: z.string().nullable().describe('The refund that was recorded with the correction'),
  createdBy: z.string(),
  createdAt: z.string(),
  ...voidFieldsSchema.shape,
});
export type Correction = z.infer<typeof correctionSchema>;

const stockShortfallSchema = z.object({ menuItemId: z.string(), name: z.string(), qty: z.int() });
export type StockShortfall = z.infer<typeof stockShortfallSchema>;

export const orderSchema = z.object({
  id: z.string(),
  storeId: z.string(),
  number: z.int().nullable().describe('null only on a device, until the server assigns it'),
  temporaryNumber: z.string().nullable(),
  businessDate: z.string(),
  menuDayId: z.string().nullable(),
  saleId: z.string().nullable(),
  standingOrderId: z.string().nullable().describe('The standing order that created it'),
  customerId: z.string().nullable(),
  customerName: z.string().nullable().describe('Current name of the customer; empty once anonymized'),
  customerPhone: z.string().nullable(),
  customerRegion: z.string().nullable(),
  isAnonymized: z.boolean().describe('The customer was removed, and the order has no personal data'),
  submittedName: z.string().nullable().describe('The name typed on the order page'),
  source: z.enum(ORDER_SOURCES),
  fulfilment: z.enum(FULFILMENTS),
  address: z.string().nullable(),
  region: z.string().nullable().describe('From the delivery address; null for pickup and outside every region'),
  requestedTime: z.string().nullable().describe('The time of pickup or delivery in Korea, as HH:mm'),
  payerName: z.string().nullable().describe('The name under which the customer transfers the money'),
  cashReceiptNumber: z.string().nullable().describe('The phone or business number for a cash receipt, as digits'),
  cashReceiptAmount: z.int().describe('Sum of the cash receipts that the shop has issued and not cancelled'),
  subtotal: z.int(),
  deliveryFee: z.int(),
  isDeliveryFeeManual: z.boolean().describe('Staff typed the fee, so it does not follow the free-delivery threshold'),
  bundles: z.array(bundleSchema).describe('The bundles of the menu when the order was placed'),
  manualDiscount: z.int(),
  discount: z.int().describe('The value of the free units + bundle savings + manualDiscount'),
  correctionAmount: z.int().describe('Sum of the corrections that are not voided'),
  total: z.int().describe('subtotal + deliveryFee - discount - correctionAmount, at least 0'),
  prepaidApplied: z.int().describe('Keeps its value after cancellation, when it has been returned to the balance'),
  amountDue: z.int(),
  amountPaid: z.int().describe('Sum of the payments that are not voided'),
  status: z.enum(ORDER_STATUSES),
  memo: z.string().nullable(),
  rawMessage: z.string().nullable(),
  hasStockConflict: z.boolean(),
  stockShortfalls: z.array(stockShortfallSchema).describe('The quantities that were saved offline beyond the stock'),
  hasCustomerMismatch: z.boolean(),
  printedHash: z.string().nullable().describe('Hash of the content of the last printed slip'),
  createdBy: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  lines: z.array(orderLineSchema),
  statusEvents: z.array(statusEventSchema),
  editEvents: z.array(editEventSchema).describe('One for each field that an edit changed, oldest first'),
  payments: z.array(paymentSchema),
  corrections: z.array(correctionSchema),
});
export type Order = z.infer<typeof orderSchema>;

export const orderListSchema = z.object({ orders: z.array(orderSchema), nextCursor: z.string().nullable() });
export type OrderList = z.infer<typeof orderListSchema>;

/** Who made a change (a user id or CUSTOMER_AUTHOR), and when. */
export type Authorship = { by: string; at: string };
