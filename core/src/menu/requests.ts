import { z } from 'zod';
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
import { MENU_STATUSES, type Bundle } from './schemas';

export const menuItemInputSchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  description: toOptionalText(createLineSchema(LIMITS.descriptionLength)),
  price: amountSchema,
  closingQty: stockQtySchema.nullish(),
  soldOut: z.boolean().optional(),
});

export const saleItemInputSchema = menuItemInputSchema
  .extend({ salePrice: amountSchema.nullish() })
  .refine((item) => (item.salePrice ?? 0) <= item.price, withReason('salePriceAbovePrice', 'salePrice'));

const newSaleItemInputSchema = saleItemInputSchema.safeExtend({
  sourceItemId: idSchema.nullish().describe('Moves up to closingQty portions out of the surplus of this item'),
});
export type MenuItemInput = z.infer<typeof newSaleItemInputSchema>;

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
    linkToken: linkTokenSchema.describe('The token of a new menu, or an additional token of an existing one'),
    notice: memoSchema,
    items: z.array(saleItemInputSchema).max(LIMITS.itemsPerMenu),
    deletedItemIds: itemIdsSchema,
    sortedItemIds: itemIdsSchema.describe('Listed items come first, in this order'),
    bundles: bundlesInputSchema.describe('Replaces the list'),
  })
  .partial();
export type MenuChanges = z.infer<typeof menuChangesSchema>;

export const saveMenuDayRequestSchema = menuChangesSchema.extend({
  cutoffAt: timestampSchema.nullish(),
  items: z.array(menuItemInputSchema).max(LIMITS.itemsPerMenu).optional(),
});
export type SaveMenuDayRequest = z.infer<typeof saveMenuDayRequestSchema>;

export const copyMenuDayRequestSchema = z.object({ date: businessDateSchema, linkToken: linkTokenSchema.optional() });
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

export const productionRequestSchema = z.object({ delta: z.number().min(-LIMITS.stockQty).max(LIMITS.stockQty).int() });

/** A menu request in which every item has an id. */
export type WithItemIds<Request extends MenuChanges> = Omit<Request, 'items'> & {
  items?: (MenuItemInput & { id: string })[];
};
