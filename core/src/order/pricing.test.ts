import { describe, expect, it } from 'vitest';
import { priceOrder } from './pricing';

const BUNDLES = [{ qty: 3, price: 10_000, menuItemIds: ['spinach', 'anchovy'] }];
const SPINACH = { menuItemId: 'spinach', unitPrice: 3500 };
const ANCHOVY = { menuItemId: 'anchovy', unitPrice: 4000 };
const JAPCHAE = { menuItemId: 'japchae', unitPrice: 6000 };

function priceLines(lines, fields = {}) {
  return priceOrder({ lines, bundles: BUNDLES, deliveryFee: 0, ...fields });
}

describe('bundles', () => {
  it.each([
    [2, 7000],
    [3, 10_000],
    [4, 13_500],
    [6, 20_000],
  ])('prices %i units of 3,500 won under "3 for 10,000" at %i', (qty, expectedTotal) => {
    expect(priceLines([{ ...SPINACH, qty }]).total).toBe(expectedTotal);
  });

  it('groups the units with the highest prices first', () => {
    expect(
      priceLines([
        { ...SPINACH, qty: 2 },
        { ...ANCHOVY, qty: 2 },
      ]).total,
    ).toBe(13_500);
  });

  it('charges the sum of a group that is below the bundle price', () => {
    expect(priceLines([{ ...SPINACH, unitPrice: 3000, qty: 3 }]).total).toBe(9000);
  });

  it('does not group an item outside the bundle', () => {
    expect(
      priceLines([
        { ...SPINACH, qty: 2 },
        { ...JAPCHAE, qty: 1 },
      ]).total,
    ).toBe(13_000);
  });

  it('does not group free units', () => {
    expect(priceLines([{ ...SPINACH, qty: 3, freeQty: 1 }]).total).toBe(7000);
  });

  it('does not group units with a customUnitPrice', () => {
    expect(priceLines([{ ...SPINACH, qty: 3, customUnitPrice: 3600 }]).total).toBe(10_800);
  });
});

it('values free units at the customUnitPrice of their line', () => {
  const lines = [{ ...JAPCHAE, qty: 2, freeQty: 1, customUnitPrice: 5000 }];

  expect(priceLines(lines)).toMatchObject({ subtotal: 10_000, discount: 5000, total: 5000 });
});

it('accepts a customUnitPrice of 0', () => {
  expect(priceLines([{ ...JAPCHAE, qty: 2, customUnitPrice: 0 }]).total).toBe(0);
});

it('sums free units, bundle savings and manualDiscount into discount', () => {
  expect(priceLines([{ ...SPINACH, qty: 4, freeQty: 1 }], { manualDiscount: 1000 }).discount).toBe(5000);
});

it('does not discount the delivery fee', () => {
  const price = priceLines([{ ...SPINACH, qty: 3 }], { manualDiscount: 50_000, deliveryFee: 3000 });

  expect(price).toMatchObject({ manualDiscount: 10_000, discount: 10_500, total: 3000 });
});

it.each([
  [8000, 1000],
  [10_000, 0],
])('lowers a total of 9,000 by a correctionAmount of %i to %i', (correctionAmount, expectedTotal) => {
  expect(priceLines([{ ...JAPCHAE, qty: 1 }], { deliveryFee: 3000, correctionAmount }).total).toBe(expectedTotal);
});
