import { z } from 'zod';
import { customerSchema, prepaidEntrySchema } from './schemas';

export const CUSTOMER_SORTS = ['lastOrder', 'totalSpent'] as const;
export type CustomerSort = (typeof CUSTOMER_SORTS)[number];

export const customerListSchema = z.object({ customers: z.array(customerSchema), nextCursor: z.string().nullable() });
export type CustomerList = z.infer<typeof customerListSchema>;

const ledgerEntrySchema = prepaidEntrySchema.extend({
  bonus: z.int().describe('The bonus of a top-up, which is also an entry of its own'),
  balance: z.int().describe('The prepaid balance after this entry'),
  authorName: z.string().nullable(),
  orderNumber: z.int().nullable(),
  orderDate: z.string().nullable(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const ledgerPageSchema = z.object({ entries: z.array(ledgerEntrySchema), nextCursor: z.string().nullable() });
export type LedgerPage = z.infer<typeof ledgerPageSchema>;

export const mostOrderedItemsSchema = z.object({ items: z.array(z.object({ name: z.string(), qty: z.int() })) });
export type MostOrderedItems = z.infer<typeof mostOrderedItemsSchema>;
