import { expect, it } from 'vitest';
import { calculateDeliveryFee } from './deliveryFee';

it.each([
  [null, 1_000_000, 3000],
  [30_000, 29_999, 3000],
  [30_000, 30_000, 0],
])('with threshold %s and subtotal %i, the fee is %i', (freeDeliveryThreshold, subtotal, expected) => {
  expect(calculateDeliveryFee({ defaultDeliveryFee: 3000, freeDeliveryThreshold }, subtotal)).toBe(expected);
});
