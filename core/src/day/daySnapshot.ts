import { z } from 'zod';
import { menuDaySchema, saleSchema, type Menu } from '../menu/schemas';
import { orderSchema } from '../order/schemas';

export const daySnapshotSchema = z.object({
  date: z.string(),
  menuDay: menuDaySchema.nullable(),
  sales: z.array(saleSchema),
  orders: z.array(orderSchema).describe('In number order'),
  lastAppliedSequence: z.int().describe("The requesting device's last mutation that this data includes"),
});
export type DaySnapshot = z.infer<typeof daySnapshotSchema>;

export type DayMenus = Pick<DaySnapshot, 'menuDay' | 'sales'>;

export function listMenus({ menuDay, sales }: DayMenus): Menu[] {
  return menuDay ? [menuDay, ...sales] : sales;
}
