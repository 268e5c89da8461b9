import { z } from 'zod';

export const ORDER_COUNT_HISTORY_DAYS = 31;

/** Order numbers have no gaps, so a count is also the cursor after which the next orders of its date are listed. */
export const orderCountsSchema = z
  .record(z.string(), z.int())
  .describe(`Number of orders by business date, from ${ORDER_COUNT_HISTORY_DAYS} days ago onwards`);
export type OrderCounts = z.infer<typeof orderCountsSchema>;
