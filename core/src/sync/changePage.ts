import { z } from 'zod';
import { customerSchema } from '../customer/schemas';
import { dishSchema } from '../dish/schemas';
import { menuDaySchema, menuItemSchema, saleSchema } from '../menu/schemas';
import { orderSchema } from '../order/schemas';
import { standingOrderSchema } from '../standingOrder/schemas';
import { storeSchema } from '../store/schemas';
import { offlineWindowSchema } from './offlineWindow';

const tombstoneField = { isDeleted: z.boolean().describe('A deleted row is sent so that devices remove it') };

const menuRowSchema = z.union([
  menuDaySchema.omit({ items: true }).extend(tombstoneField),
  saleSchema.omit({ items: true }).extend(tombstoneField),
]);

const changedRowsSchema = z.object({
  stores: z.array(storeSchema).describe("The member's store, if it has changed"),
  menus: z.array(menuRowSchema),
  menuItems: z.array(menuItemSchema.extend(tombstoneField)),
  orders: z.array(orderSchema),
  customers: z.array(customerSchema).describe('Includes those that are no longer active'),
  dishes: z.array(dishSchema).describe('Includes archived dishes and merged records'),
  standingOrders: z.array(standingOrderSchema).describe('Includes those that have ended'),
});
/** The rows of each type that devices replicate. */
export type ChangedRows = z.infer<typeof changedRowsSchema>;

export const ROW_TYPES = changedRowsSchema.keyof().options;
export type RowType = keyof ChangedRows;

export const changePageSchema = changedRowsSchema.extend({
  cursor: z.string().describe('Send it with the next request'),
  hasMore: z.boolean().describe('The rows are consistent only together with those of the following pages'),
  isReset: z.boolean().describe('The cursor belongs to another history: discard all rows that were received before'),
  lastAppliedSequence: z.int().describe("The requesting device's last mutation that the last page includes"),
  serverTime: z.string(),
  window: offlineWindowSchema,
});
export type ChangePage = z.infer<typeof changePageSchema>;
