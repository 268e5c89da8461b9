import { z } from 'zod';
import { PAYMENT_METHODS, voidFieldsSchema } from '../order/schemas';
import {
  addressSchema,
  amountSchema,
  createLineSchema,
  idSchema,
  memoSchema,
  nameSchema,
  optionalPhoneSchema,
  phoneSchema,
  signedAmountSchema,
  timestampSchema,
  toOptionalText,
} from '../validation/fields';
import { LIMITS } from '../validation/limits';

export const customerSchema = z.object({
  id: z.string(),
  storeId: z.string(),
  status: z.enum(['active', 'anonymized', 'deleted', 'merged']),
  mergedIntoId: z.string().nullable(),
  name: z.string().describe('Empty unless status is active'),
  phone: z.string().nullable(),
  otherPhones: z.array(z.string()).describe('Each identifies the customer as phone does'),
  aliases: z.array(z.string()),
  region: z.string().nullable(),
  address: z.string().nullable(),
  note: z.string().nullable(),
  prepaidBalance: z.int(),
  orderCount: z.int(),
  totalSpent: z.int(),
  lastOrderAt: z.string().nullable(),
});
export type Customer = z.infer<typeof customerSchema>;

const PREPAID_ENTRY_KINDS = [
  'top_up',
  'bonus',
  'withdrawal',
  'void',
  'order',
  'refund',
  'adjustment',
  'import',
  'merge',
] as const;

export const prepaidEntrySchema = z.object({
  id: z.string(),
  customerId: z.string(),
  kind: z.enum(PREPAID_ENTRY_KINDS),
  amount: z.int(),
  method: z.enum(PAYMENT_METHODS).nullable(),
  orderId: z.string().nullable(),
  parentId: z.string().nullable().describe('The top-up of a bonus, or the entry that a void reverses'),
  note: z.string().nullable(),
  createdBy: z.string(),
  createdAt: z.string(),
  ...voidFieldsSchema.shape,
});
export type PrepaidEntry = z.infer<typeof prepaidEntrySchema>;

export const createCustomerRequestSchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  phone: optionalPhoneSchema,
  aliases: z.array(nameSchema).max(LIMITS.aliasesPerCustomer).optional(),
  region: toOptionalText(createLineSchema(LIMITS.nameLength)),
  address: addressSchema,
  note: memoSchema,
});
export type CreateCustomerRequest = z.infer<typeof createCustomerRequestSchema>;

export const updateCustomerRequestSchema = createCustomerRequestSchema
  .omit({ id: true })
  .extend({
    otherPhones: z.array(phoneSchema).max(LIMITS.otherPhonesPerCustomer),
    addedAlias: nameSchema.describe('Appended to the aliases, so two devices do not overwrite each other'),
  })
  .partial();
export type UpdateCustomerRequest = z.infer<typeof updateCustomerRequestSchema>;

const prepaidRequestFields = { id: idSchema.optional(), note: memoSchema, createdAt: timestampSchema.optional() };

export const topUpRequestSchema = z.object({
  ...prepaidRequestFields,
  kind: z.literal('top_up'),
  amount: amountSchema.min(1),
  bonus: amountSchema.optional(),
  method: z.enum(PAYMENT_METHODS),
});

export const withdrawalRequestSchema = topUpRequestSchema
  .omit({ bonus: true })
  .extend({ kind: z.literal('withdrawal') });

const adjustmentRequestSchema = z.object({
  ...prepaidRequestFields,
  kind: z.literal('adjustment'),
  amount: signedAmountSchema,
});

export const prepaidEntryRequestSchema = z.discriminatedUnion('kind', [
  topUpRequestSchema,
  withdrawalRequestSchema,
  adjustmentRequestSchema,
]);
export type PrepaidEntryRequest = z.infer<typeof prepaidEntryRequestSchema>;
