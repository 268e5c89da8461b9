import {
  bundlesInputSchema,
  FULFILMENTS,
  LIMITS,
  linkMenuSchema,
  LOCALES,
  orderLineSchema,
  orderSchema,
  storeSchema,
  timeOfDaySchema,
  type Locale,
} from '@chanjang/core';
import { z } from 'zod';
import type { MenuView } from '../menuView';

const displayedItemSchema = linkMenuSchema.shape.items.element.omit({ description: true, remainingQty: true });

const pricedLineSchema = orderLineSchema
  .pick({ menuItemId: true, unitPrice: true, customUnitPrice: true })
  .extend({ qty: z.int().max(LIMITS.lineQty), freeQty: z.int().min(0) });

/** What the price of a changed order depends on. editCount identifies the version of the order. */
export const changedOrderSchema = orderSchema
  .pick({ fulfilment: true, deliveryFee: true, isDeliveryFeeManual: true, manualDiscount: true })
  .extend({ lines: z.array(pricedLineSchema).max(LIMITS.linesPerOrder), editCount: z.int() });
export type ChangedOrder = z.infer<typeof changedOrderSchema>;

/** A field that a release adds needs a default, because a page may have been loaded before the upgrade. */
const displayedMenuSchema = linkMenuSchema.omit({ notice: true, storeName: true }).extend({
  id: z.string(),
  kind: z.enum(['day', 'sale']),
  title: z.string(),
  store: storeSchema.pick({ id: true, name: true, phone: true }).default({ id: '', name: '', phone: null }),
  locale: z.enum(LOCALES),
  items: z.array(displayedItemSchema),
  bundles: bundlesInputSchema.default([]),
  offeredTimes: z.record(z.enum(FULFILMENTS), z.array(timeOfDaySchema)).default({ pickup: [], delivery: [] }),
  deliveryRegions: z.array(z.string()).default([]),
  changedOrder: changedOrderSchema.optional(),
});

/**
 * What the page showed, posted back in a hidden field. It yields the total that the customer expects, and lets the
 * form be rendered again while the database is unavailable. It never sets a price.
 */
export type DisplayedMenu = z.infer<typeof displayedMenuSchema>;

export const displayedMenuFieldSchema = z.string().transform(parseJson).pipe(displayedMenuSchema);

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function serializeDisplayedMenu(menu: MenuView, locale: Locale): string {
  return JSON.stringify(displayedMenuSchema.parse({ ...menu, locale }));
}

export function restoreMenuView(menu: DisplayedMenu): MenuView {
  return {
    ...menu,
    store: { ...menu.store, businessInfo: null, logoPhotoId: null },
    items: menu.items.map((item) => ({ ...item, description: null, remainingQty: null })),
    categories: [],
    notice: null,
    openingTime: null,
    closingTime: null,
    fulfilmentDate: null,
  };
}
