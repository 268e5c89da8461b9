import { expect, it } from 'vitest';
import { calculateDiscountPercent, calculateSalePrice } from './discount';

it.each([
  [3500, 30, 2450],
  [4990, 15, 4240],
  [6000, 100, 0],
])('calculateSalePrice(%i, %i) is %i', (price, discountPercent, expectedPrice) => {
  expect(calculateSalePrice(price, discountPercent)).toBe(expectedPrice);
});

it.each([
  [{ price: 6000, salePrice: 5000 }, 16],
  [{ price: 6000, salePrice: null }, 0],
  [{ price: 0, salePrice: 0 }, 0],
])('calculateDiscountPercent(%o) is %i', (item, expectedPercent) => {
  expect(calculateDiscountPercent(item)).toBe(expectedPercent);
});
