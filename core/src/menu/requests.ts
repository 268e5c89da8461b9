import { z } from 'zod';
import { categorySchema, originSchema, sizeLabelSchema } from '../dish/requests';
import { withReason } from '../validation/describeIssue';
import {
  amountSchema,
  businessDateSchema,
  createLineSchema,
  idSchema,
  linkTokenSchema,
  memoSchema,
  nameSchema,
  stockQtySchema,
  timestampSchema,
  toOptionalText,
} from '../validation/fields';
import { LIMITS } from '../validation/limits';
import { HIDDEN_REASONS, MENU_STATUSES, type Bundle } from './schemas';

export const menuItemInputSchema = z.object({
  id: idSchema.optional(),
  dishId: idSchema.nullish().describe('Without it, the name finds or creates the dish'),
  sizeLabel: toOptionalText(sizeLabelSchema).describe('The default is the size at the end of the name'),
  name: nameSchema,
  description: toOptionalText(createLineSchema(LIMITS.descriptionLength)),
  price: amountSchema,
  closingQty: stockQtySchema.nullish(),
  soldOut: z.boolean().optional(),
  hiddenReason: z.enum(HIDDEN_REASONS).nullish(),
  category: categorySchema.describe('For a dish that has no category'),
  origin: originSchema.describe('Replaces the origin of the dish'),
});

export const saleItemInputSchema = menuItemInputSchema
  .extend({ salePrice: amountSchema.nullish() })
  .refine((item) => (item.salePrice ?? 0) <= item.price, withReason('salePriceAbovePrice', 'salePrice'));

const newSaleItemInputSchema = saleItemInputSchema.safeExtend({
  sourceItemId: idSchema.nullish().describe('Moves up to closingQty portions out of the surplus of this item'),
});
export type MenuItemInput = z.infer<typeof newSaleItemInputSchema>;

const menuItemUpdateSchema = menuItemInputSchema.partial().extend({
  id: idSchema,
  expectsNoOrders: z.boolean().optional().describe('Rejects a changed name when the item has orders'),
});

const saleItemUpdateSchema = menuItemUpdateSchema.extend({ salePrice: amountSchema.nullish() });
export type MenuItemUpdate = z.infer<typeof saleItemUpdateSchema>;

const itemIdsSchema = z.array(idSchema).max(LIMITS.itemsPerMenu);

export const bundleInputSchema = z.object({
  qty: z.number().min(2).max(LIMITS.bundleQty).int(),
  price: amountSchema,
  menuItemIds: itemIdsSchema.min(1),
});

function hasDistinctItems(bundles: Bundle[]): boolean {
  const itemIds = bundles.flatMap((bundle) => bundle.menuItemIds);
  return new Set(itemIds).size === itemIds.length;
}

export const bundlesInputSchema = z
  .array(bundleInputSchema)
  .max(LIMITS.bundlesPerMenu)
  .refine(hasDistinctItems, withReason('itemInSeveralBundles'));

const menuChangesSchema = z
  .object({
    status: z.enum(MENU_STATUSES),
    displayedStatus: z.enum(MENU_STATUSES).describe('The status that the device displayed when it added `items`'),
    linkToken: linkTokenSchema.describe('The token of a new menu, or an additional token of an existing one'),
    notice: memoSchema,
    items: z.array(saleItemInputSchema).max(LIMITS.itemsPerMenu),
    itemUpdates: z.array(saleItemUpdateSchema).max(LIMITS.itemsPerMenu),
    deletedItemIds: itemIdsSchema,
    sortedItemIds: itemIdsSchema.describe('Listed items come first, in this order'),
    bundles: bundlesInputSchema.describe('Replaces the list'),
  })
  .partial();
export type MenuChanges = z.infer<typeof menuChangesSchema>;

export const saveMenuDayRequestSchema = menuChangesSchema.extend({
  cutoffAt: timestampSchema.nullish(),
  items: z.array(menuItemInputSchema).max(LIMITS.itemsPerMenu).optional(),
  itemUpdates: z.array(menuItemUpdateSchema).max(LIMITS.itemsPerMenu).optional(),
});
export type SaveMenuDayRequest = z.infer<typeof saveMenuDayRequestSchema>;

/** The fields of a menu day that a copy reads. Parsing a MenuDay removes all others. */
export const copySourceSchema = z.object({
  cutoffAt: timestampSchema.nullable(),
  items: z
    .array(menuItemInputSchema.omit({ soldOut: true, category: true, origin: true }).extend({ id: idSchema }))
    .max(LIMITS.itemsPerMenu),
  bundles: bundlesInputSchema,
});
export type CopySource = z.infer<typeof copySourceSchema>;

export const copyMenuDayRequestSchema = z.object({
  date: businessDateSchema,
  linkToken: linkTokenSchema.optional(),
  displayedSource: copySourceSchema
    .optional()
    .describe('The source as the device displayed it; replaces the stored one'),
});
export type CopyMenuDayRequest = z.infer<typeof copyMenuDayRequestSchema>;

const saleFieldsSchema = menuChangesSchema.extend({
  title: nameSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  fulfilmentDate: businessDateSchema.nullish(),
});

export const createSaleRequestSchema = saleFieldsSchema.extend({
  id: idSchema.optional(),
  items: z.array(newSaleItemInputSchema).max(LIMITS.itemsPerMenu).optional(),
});
export type CreateSaleRequest = z.infer<typeof createSaleRequestSchema>;

export const updateSaleRequestSchema = saleFieldsSchema.partial();
export type UpdateSaleRequest = z.infer<typeof updateSaleRequestSchema>;

export const soldOutRequestSchema = z.object({ soldOut: z.boolean() });

export const skippedMessagesRequestSchema = z.object({
  messageKeys: z.array(idSchema).min(1).max(LIMITS.skippedMessagesPerMenu),
  isSkipped: z.boolean(),
});
export type SkippedMessagesRequest = z.infer<typeof skippedMessagesRequestSchema>;

export const productionRequestSchema = z.object({
  delta: z.number().min(-LIMITS.stockQty).max(LIMITS.stockQty).int(),
  date: businessDateSchema.optional().describe('For a sale without a fulfilmentDate. The default is the current date'),
});
export type ProductionRequest = z.infer<typeof productionRequestSchema>;

/** A menu request in which every item has an id. */
export type WithItemIds<Request extends MenuChanges> = Omit<Request, 'items'> & {
  items?: (MenuItemInput & { id: string })[];
};
