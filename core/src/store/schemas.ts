import { z } from 'zod';
import { LOCALES } from '../locale/locale';
import {
  amountSchema,
  createLineSchema,
  idSchema,
  nameSchema,
  optionalPhoneSchema,
  toOptionalText,
} from '../validation/fields';
import { LIMITS } from '../validation/limits';

export const storeSchema = z.object({
  id: z.string(),
  name: z.string(),
  regions: z.array(z.string()),
  locale: z.enum(LOCALES),
  linkToken: z.string().describe('The permanent link, which leads to the menus that are open'),
  phone: z.string().nullable(),
  bankAccount: z.string().nullable(),
  isDeliveryEnabled: z.boolean(),
  defaultDeliveryFee: z.int(),
  minDeliverySubtotal: z.int(),
  freeDeliveryThreshold: z.int().nullable(),
  notifyChatId: z.string().nullable(),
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

const regionsSchema = z
  .array(nameSchema)
  .max(LIMITS.regionsPerStore)
  .overwrite((regions) => [...new Set(regions)]);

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
    renamedRegions: z
      .array(z.object({ from: nameSchema, to: nameSchema }))
      .max(LIMITS.regionsPerStore)
      .describe('Sent with regions. The customers of each old name move to the new one'),
    notifyChatId: toOptionalText(chatIdSchema),
    phone: optionalPhoneSchema,
    bankAccount: toOptionalText(createLineSchema(LIMITS.descriptionLength)),
    isDeliveryEnabled: z.boolean(),
    minDeliverySubtotal: amountSchema,
    freeDeliveryThreshold: amountSchema.nullable(),
  })
  .partial();
export type UpdateStoreRequest = z.infer<typeof updateStoreRequestSchema>;
