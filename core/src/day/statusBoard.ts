import { z } from 'zod';
import type { Menu, MenuItem } from '../menu/schemas';
import { calculateRemainingQty, calculateSurplusQty, calculateToProduceQty, isSoldOut } from '../menu/stock';
import { listMenus, type DayMenus } from './daySnapshot';

const statusBoardItemSchema = z.object({
  menuItemId: z.string(),
  name: z.string(),
  saleTitle: z.string().nullable(),
  orderedQty: z.int(),
  producedQty: z.int(),
  remainingQty: z.int().nullable(),
  toProduceQty: z.int(),
  surplusQty: z.int(),
  soldOut: z.boolean(),
});
export type StatusBoardItem = z.infer<typeof statusBoardItemSchema>;

export const statusBoardSchema = z.object({ items: z.array(statusBoardItemSchema) });
export type StatusBoard = z.infer<typeof statusBoardSchema>;

function toStatusBoardItem(item: MenuItem, menu: Menu): StatusBoardItem {
  return {
    menuItemId: item.id,
    name: item.name,
    saleTitle: menu.kind === 'sale' ? menu.title : null,
    orderedQty: item.orderedQty,
    producedQty: item.producedQty,
    remainingQty: calculateRemainingQty(item),
    toProduceQty: calculateToProduceQty(item),
    surplusQty: calculateSurplusQty(item),
    soldOut: isSoldOut(item),
  };
}

export function buildStatusBoard(dayMenus: DayMenus): StatusBoard {
  return { items: listMenus(dayMenus).flatMap((menu) => menu.items.map((item) => toStatusBoardItem(item, menu))) };
}
