import { z } from 'zod';

export const MENU_STATUSES = ['draft', 'open', 'closed'] as const;
export type MenuStatus = (typeof MENU_STATUSES)[number];

/**
 * 'unreviewed': the item was added to a draft that another device had opened in the meantime.
 * 'standing_order': the item was added because a standing order needed its dish.
 */
export const HIDDEN_REASONS = ['unreviewed', 'staff_only', 'standing_order'] as const;

export const menuItemSchema = z.object({
  id: z.string(),
  menuId: z.string().describe('Id of the menu day or sale'),
  dishId: z.string().nullable().describe('null if the catalog was full when the item was saved'),
  sizeLabel: z.string().nullable(),
  name: z.string(),
  description: z.string().nullable(),
  price: z.int(),
  salePrice: z.int().nullable(),
  closingQty: z.int().nullable().describe('null means unlimited'),
  orderedQty: z.int().describe('Sum of qty over the lines of non-cancelled orders'),
  producedQty: z.int(),
  producedQtyByDate: z
    .record(z.string(), z.int())
    .describe('For a sale without a fulfilmentDate, the parts of producedQty by business date'),
  movedQty: z.int().describe('Portions that were moved into clearance sales'),
  sourceItemId: z.string().nullable().describe('For a clearance item, the item whose surplus it sells'),
  soldOut: z.boolean().describe('The manual toggle, independent of the remaining stock'),
  hiddenReason: z.enum(HIDDEN_REASONS).nullable().describe('Why the link omits the item. Staff can still order it'),
  sort: z.int(),
});
export type MenuItem = z.infer<typeof menuItemSchema>;

export const bundleSchema = z.object({ qty: z.int(), price: z.int(), menuItemIds: z.array(z.string()) });
/** Any `qty` units of these items for `price`. */
export type Bundle = z.infer<typeof bundleSchema>;

const menuFields = {
  id: z.string(),
  storeId: z.string(),
  status: z.enum(MENU_STATUSES),
  linkToken: z.string(),
  notice: z.string().nullable(),
  items: z.array(menuItemSchema),
  bundles: z.array(bundleSchema),
  skippedMessageKeys: z.array(z.string()).describe('The pasted messages that staff left out or marked as handled'),
};

export const menuDaySchema = z.object({
  ...menuFields,
  kind: z.literal('day'),
  date: z.string(),
  cutoffAt: z.string().nullable(),
});
export type MenuDay = z.infer<typeof menuDaySchema>;

export const saleSchema = z.object({
  ...menuFields,
  kind: z.literal('sale'),
  title: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  fulfilmentDate: z.string().nullable(),
});
export type Sale = z.infer<typeof saleSchema>;

/** A list of items behind a link. */
export type Menu = MenuDay | Sale;

export const menuDayListSchema = z.object({ menuDays: z.array(menuDaySchema), nextCursor: z.string().nullable() });
export type MenuDayList = z.infer<typeof menuDayListSchema>;

/** What the owner types for an item. */
export type ItemValues = Pick<MenuItem, 'name' | 'description' | 'price' | 'closingQty'>;
