import { bundleInputSchema, getUnitPrice, withReason, type Bundle, type MenuItem } from '@chanjang/core';
import type { z } from 'zod';

type PriceGroup = { price: number; itemIds: string[] };

/** Returns the prices that several items share, lowest first. */
export function listPriceGroups(items: MenuItem[]): PriceGroup[] {
  return [...new Set(items.map(getUnitPrice))]
    .sort((first, second) => first - second)
    .map((price) => ({ price, itemIds: items.filter((item) => getUnitPrice(item) === price).map(({ id }) => id) }))
    .filter(({ itemIds }) => itemIds.length > 1);
}

/** Also rejects a price at which no choice of `items` saves anything, which is usually a typing mistake. */
export function createBundleFormSchema(items: MenuItem[]): z.ZodType<Bundle, Bundle> {
  function hasSavings({ qty, price, menuItemIds }: Bundle): boolean {
    return (
      menuItemIds.length === 0 ||
      items.some((item) => menuItemIds.includes(item.id) && getUnitPrice(item) * qty > price)
    );
  }

  return bundleInputSchema.refine(hasSavings, withReason('bundleWithoutSavings', 'price'));
}
