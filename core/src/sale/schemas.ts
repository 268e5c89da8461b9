import { z } from 'zod';
import { daySnapshotSchema } from '../day/daySnapshot';
import { saleSchema } from '../menu/schemas';
import { orderSchema } from '../order/schemas';

const { lastAppliedSequence } = daySnapshotSchema.shape;

export const saleListSchema = z.object({
  sales: z.array(saleSchema).describe('Latest endsAt first'),
  nextCursor: z.string().nullable(),
  lastAppliedSequence,
});
export type SaleList = z.infer<typeof saleListSchema>;

export const saleDetailSchema = saleSchema.extend({
  orders: z.array(orderSchema).describe('In order of business date and number'),
  lastAppliedSequence,
});
export type SaleDetail = z.infer<typeof saleDetailSchema>;
