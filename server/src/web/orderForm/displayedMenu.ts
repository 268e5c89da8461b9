import { bundlesInputSchema, linkMenuSchema, LOCALES, type Locale } from '@chanjang/core';
import { z } from 'zod';
import type { MenuView } from '../menuView';

const displayedItemSchema = linkMenuSchema.shape.items.element.omit({ description: true, remainingQty: true });

const displayedMenuSchema = linkMenuSchema.omit({ notice: true }).extend({
  id: z.string(),
  kind: z.enum(['day', 'sale']),
  title: z.string(),
  storePhone: z.string().nullable(),
  locale: z.enum(LOCALES),
  items: z.array(displayedItemSchema),
  bundles: bundlesInputSchema.default([]),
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
  const items = menu.items.map((item) => ({ ...item, description: null, remainingQty: null }));
  return { ...menu, items, notice: null, openingTime: null, closingTime: null, fulfilmentDate: null };
}
