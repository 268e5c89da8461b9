import { z } from 'zod';
import { hasSeveralOrderDates } from '../sale/dailyFigures';
import { businessDateSchema, idSchema } from '../validation/fields';
import { LIMITS } from '../validation/limits';
import type { Menu, MenuItem } from './schemas';
import { calculateToProduceQty } from './stock';

export const raiseProductionRequestSchema = z.object({
  date: businessDateSchema,
  items: z
    .array(
      z.object({
        menuItemId: idSchema,
        minProducedQty: z
          .number()
          .min(-LIMITS.stockQty)
          .max(LIMITS.stockQty)
          .int()
          .describe('For a sale without a fulfilmentDate, the minimum of producedQtyByDate[date]'),
      }),
    )
    .min(1)
    .max(LIMITS.itemsPerMenu),
});
export type RaiseProductionRequest = z.infer<typeof raiseProductionRequestSchema>;

/** Returns the count that production on `date` adds to. */
export function getProducedQtyOnDate(menu: Menu, item: MenuItem, date: string): number {
  return hasSeveralOrderDates(menu) ? (item.producedQtyByDate[date] ?? 0) : item.producedQty;
}

/** Returns the requests that leave nothing to produce on `menus`, whose sales are scoped to `date`. */
export function buildMadeAsOrderedRequests(menus: Menu[], date: string): RaiseProductionRequest[] {
  const items = menus.flatMap((menu) =>
    menu.items
      .filter((item) => calculateToProduceQty(item) > 0)
      .map((item) => ({
        menuItemId: item.id,
        minProducedQty: Math.min(getProducedQtyOnDate(menu, item, date) + calculateToProduceQty(item), LIMITS.stockQty),
      })),
  );
  const requests: RaiseProductionRequest[] = [];
  for (let index = 0; index < items.length; index += LIMITS.itemsPerMenu) {
    requests.push({ date, items: items.slice(index, index + LIMITS.itemsPerMenu) });
  }
  return requests;
}
