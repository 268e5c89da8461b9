import { z } from 'zod';
import { saleSchema } from '../menu/schemas';
import { orderSchema } from '../order/schemas';

const lastAppliedSequence = z.int().describe("The requesting device's last mutation that this data includes");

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
