import type { MenuItem } from '../menu/schemas';

const PRICE_STEP = 10;

/** Rounds down to a multiple of 10 won. */
export function calculateSalePrice(price: number, discountPercent: number): number {
  return Math.floor((price * (100 - discountPercent)) / (100 * PRICE_STEP)) * PRICE_STEP;
}

/** Rounds down, so that a discount is never overstated. Returns 0 for an item without a discount. */
export function calculateDiscountPercent({ price, salePrice }: Pick<MenuItem, 'price' | 'salePrice'>): number {
  return salePrice === null || price === 0 ? 0 : Math.floor(((price - salePrice) * 100) / price);
}
