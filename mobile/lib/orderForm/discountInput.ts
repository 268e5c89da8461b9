import { calculateSalePrice, LIMITS } from '@chanjang/core';

export const DISCOUNT_UNITS = ['won', 'percent'] as const;

/** A percentage follows the items while the form is open. The order stores the resulting amount. */
export type DiscountInput = { unit: (typeof DISCOUNT_UNITS)[number]; value: number };

export const NO_DISCOUNT: DiscountInput = { unit: 'won', value: 0 };

/** A percentage is rounded as in a sale price. An amount is lowered when items are removed after it was entered. */
export function calculateManualDiscount({ unit, value }: DiscountInput, netSubtotal: number): number {
  if (unit === 'won' || value === 0) return Math.min(value, netSubtotal);
  return Math.min(netSubtotal - calculateSalePrice(netSubtotal, value), LIMITS.amount);
}
