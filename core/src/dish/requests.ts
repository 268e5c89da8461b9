import { z } from 'zod';
import { withReason } from '../validation/describeIssue';
import {
  amountSchema,
  businessDateSchema,
  createLineSchema,
  idSchema,
  nameSchema,
  stockQtySchema,
  toOptionalText,
} from '../validation/fields';
import { LIMITS } from '../validation/limits';
import { ALLERGENS } from './allergens';
import { toSizeKey } from './sizes';

export const sizeLabelSchema = createLineSchema(LIMITS.sizeLabelLength);
export const categorySchema = toOptionalText(createLineSchema(LIMITS.nameLength));
export const originSchema = toOptionalText(createLineSchema(LIMITS.descriptionLength));

const sizeInputSchema = z.object({
  label: sizeLabelSchema.min(1),
  price: amountSchema,
  closingQty: stockQtySchema.nullish(),
});
export type SizeInput = z.infer<typeof sizeInputSchema>;

function hasDistinctLabels(sizes: SizeInput[]): boolean {
  return new Set(sizes.map((size) => toSizeKey(size.label))).size === sizes.length;
}

export const dishFieldsSchema = z.object({
  name: nameSchema,
  price: amountSchema,
  closingQty: stockQtySchema.nullish(),
  category: categorySchema.describe("A new name is appended to the store's dishCategories"),
  description: toOptionalText(createLineSchema(LIMITS.descriptionLength)),
  origin: originSchema,
  allergens: z
    .array(z.enum(ALLERGENS))
    .overwrite((allergens) => [...new Set(allergens)])
    .optional(),
  isTaxExempt: z.boolean().optional(),
  aliases: z.array(nameSchema).max(LIMITS.aliasesPerDish).optional(),
  sizes: z
    .array(sizeInputSchema)
    .max(LIMITS.sizesPerDish)
    .refine(hasDistinctLabels, withReason('duplicateSize'))
    .optional(),
  isSoldWithoutSize: z.boolean().optional(),
});

export const createDishRequestSchema = dishFieldsSchema.extend({ id: idSchema.optional() });
export type CreateDishRequest = z.infer<typeof createDishRequestSchema>;

export const updateDishRequestSchema = dishFieldsSchema
  .extend({
    status: z.enum(['active', 'archived']),
    addedAlias: nameSchema,
    taxChangeFrom: businessDateSchema.describe(
      'Existing orders of this date and later also get isTaxExempt. Today at the latest',
    ),
  })
  .partial();
export type UpdateDishRequest = z.infer<typeof updateDishRequestSchema>;

export const mergeDishesRequestSchema = z.object({ sourceId: idSchema.describe('The duplicate') });

export const updateCategoriesRequestSchema = z
  .object({
    renamed: z.object({ from: nameSchema, to: nameSchema }).describe('An existing `to` merges the two categories'),
    deletedName: nameSchema.describe('Its dishes remain, without a category'),
    sortedNames: z.array(nameSchema).max(LIMITS.categoriesPerStore).describe('These come first, in this order'),
  })
  .partial();
export type UpdateCategoriesRequest = z.infer<typeof updateCategoriesRequestSchema>;
