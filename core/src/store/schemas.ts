import { z } from 'zod';
import { isValidPhone, normalizePhone } from '../customer/phone';
import { deduplicateRegions } from '../customer/region';
import { LOCALES } from '../locale/locale';
import { withReason } from '../validation/describeIssue';
import {
  amountSchema,
  createLineSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timeOfDaySchema,
  toOptionalText,
} from '../validation/fields';
import { LIMITS } from '../validation/limits';
import { businessInfoSchema } from './businessInfo';

const usualCutoffSchema = z
  .object({ daysBefore: z.int().min(0).max(LIMITS.usualCutoffDays), time: z.iso.time({ precision: -1 }) })
  .nullable()
  .describe('The cutoff that a new menu day takes, in Korean time');

export const storeSchema = z.object({
  id: z.string(),
  name: z.string(),
  regions: z.array(z.string()),
  dishCategories: z.array(z.string()),
  usualCutoff: usualCutoffSchema,
  locale: z.enum(LOCALES),
  linkToken: z.string().describe('The permanent link, which leads to the menus that are open'),
  phone: z.string().nullable(),
  bankAccount: z.string().nullable(),
  isDeliveryEnabled: z.boolean(),
  defaultDeliveryFee: z.int(),
  minDeliverySubtotal: z.int(),
  freeDeliveryThreshold: z.int().nullable(),
  isDeliveryRestricted: z.boolean().describe('Link orders are delivered only within `regions`, if there are any'),
  pickupTimes: z.array(z.string()).describe('The times that the order page offers, as HH:mm, ascending'),
  deliveryTimes: z.array(z.string()),
  businessInfo: businessInfoSchema.nullable(),
  terms: z.string().nullable().describe('null means the default text, as for refundPolicy and privacyPolicy'),
  refundPolicy: z.string().nullable(),
  privacyPolicy: z.string().nullable(),
  logoPhotoId: z.string().nullable(),
  areLinksPaused: z.boolean().describe('No link accepts orders while this is true'),
  maxLinkOrderTotal: z.int().nullable().describe('null means the default of 1,000,000 won'),
  notifyChatId: z.string().nullable(),
  notifiesCounterSales: z.boolean().describe('Counter sales send no chat message while this is false'),
  createdAt: z.string(),
});
export type Store = z.infer<typeof storeSchema>;

export const memberSchema = z.object({
  id: z.string(),
  storeId: z.string(),
  userId: z.string(),
  role: z.enum(['owner', 'staff']),
  displayName: z.string(),
  active: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const chatIdSchema = createLineSchema(LIMITS.descriptionLength);

const regionsSchema = z.array(nameSchema).max(LIMITS.regionsPerStore).overwrite(deduplicateRegions);

/** A nationwide number such as 1588-1234, or a 12-digit virtual number such as 0507-1234-5678. */
const BUSINESS_PHONE_PATTERN = /^(1[568]\d{6}|050\d{9})$/;

const storePhoneSchema = z
  .string()
  .overwrite(normalizePhone)
  .refine(
    (phone) => phone === '' || isValidPhone(phone) || BUSINESS_PHONE_PATTERN.test(phone),
    withReason('storePhone'),
  );

const freeDeliveryThresholdSchema = amountSchema
  .nullable()
  .overwrite((amount) => (amount === 0 ? null : amount))
  .describe('0 or null turns free delivery off. For delivery that is always free, set defaultDeliveryFee to 0');

const timeListSchema = z
  .array(timeOfDaySchema)
  .overwrite((times) => [...new Set(times)].sort())
  .max(LIMITS.timesPerList);

const policySchema = toOptionalText(createTextSchema(LIMITS.policyLength));

export const createStoreRequestSchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  regions: regionsSchema,
  defaultDeliveryFee: amountSchema.optional(),
  locale: z.enum(LOCALES).optional(),
  displayName: nameSchema.optional(),
});
export type CreateStoreRequest = z.infer<typeof createStoreRequestSchema>;

export const updateStoreRequestSchema = createStoreRequestSchema
  .omit({ id: true, displayName: true })
  .extend({
    addedRegions: regionsSchema.describe('Unlike regions, it keeps what another device has added'),
    removedRegions: regionsSchema,
    renamedRegions: z
      .array(z.object({ from: nameSchema, to: nameSchema }))
      .max(LIMITS.regionsPerStore)
      .describe('The customers and orders of each old name move to the new one'),
    usualCutoff: usualCutoffSchema,
    notifyChatId: toOptionalText(chatIdSchema),
    notifiesCounterSales: z.boolean(),
    phone: toOptionalText(storePhoneSchema),
    bankAccount: toOptionalText(createLineSchema(LIMITS.descriptionLength)),
    areLinksPaused: z.boolean(),
    maxLinkOrderTotal: z.int().min(1).max(LIMITS.orderTotal).nullable(),
    isDeliveryEnabled: z.boolean(),
    minDeliverySubtotal: amountSchema,
    freeDeliveryThreshold: freeDeliveryThresholdSchema,
    isDeliveryRestricted: z.boolean(),
    pickupTimes: timeListSchema,
    deliveryTimes: timeListSchema,
    businessInfo: businessInfoSchema.nullable(),
    terms: policySchema,
    refundPolicy: policySchema,
    privacyPolicy: policySchema,
  })
  .partial();
export type UpdateStoreRequest = z.infer<typeof updateStoreRequestSchema>;
