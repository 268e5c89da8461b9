import { z } from 'zod';
import { menuItemSchema } from '../menu/schemas';
import { photoUrlsSchema } from '../photo/photoUrls';
import { ALLERGENS } from './allergens';

const dishSizeSchema = z.object({
  label: z.string(),
  nameSuffix: z.string().describe('Follows the name of the dish in the name of a menu item, such as "(소)"'),
  price: z.int(),
  closingQty: z.int().nullable(),
});
export type DishSize = z.infer<typeof dishSizeSchema>;

export const servingSchema = menuItemSchema
  .pick({ sizeLabel: true, closingQty: true, orderedQty: true, producedQty: true, movedQty: true, soldOut: true })
  .extend({ date: z.string() });
/** The figures of one item of a menu day. */
export type Serving = z.infer<typeof servingSchema>;

export const dishSchema = z.object({
  id: z.string(),
  status: z.enum(['active', 'archived', 'merged']),
  mergedIntoId: z.string().nullable(),
  name: z.string(),
  category: z.string().nullable().describe("One of the store's dishCategories"),
  description: z.string().nullable(),
  price: z.int(),
  closingQty: z.int().nullable(),
  sizes: z.array(dishSizeSchema),
  isSoldWithoutSize: z.boolean().describe('A dish that has sizes is also offered under its own name, at `price`'),
  followsMenus: z.boolean().describe('Menu days update the prices, quantities and description, until one is set here'),
  followedDate: z.string().nullable().describe('The date of the menu day that last updated them'),
  origin: z.string().nullable(),
  allergens: z.array(z.enum(ALLERGENS)),
  isTaxExempt: z.boolean(),
  aliases: z.array(z.string()),
  photoId: z.string().nullable(),
  ...photoUrlsSchema.shape,
  olderServings: z
    .array(servingSchema)
    .optional()
    .describe('Only in GET /changes: the items of its last three menu days before the offline window'),
});
export type Dish = z.infer<typeof dishSchema>;
