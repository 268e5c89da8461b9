import { expect, it } from 'vitest';
import { formatBundleHint } from './bundleOffer';

const BUNDLES = [{ qty: 3, price: 10_000, menuItemIds: ['spinach'] }];

function getHint({ qty, price = 3500, availableItems = [{ id: 'spinach', price, salePrice: null }] }) {
  const lines = [{ menuItemId: 'spinach', unitPrice: price, qty }];
  return formatBundleHint({ lines, bundles: BUNDLES }, availableItems, 'en');
}

it.each([2, 5])('offers a bundle of 3 to a basket of %i', (qty) => {
  expect(getHint({ qty })).toBe('Add 1 more to get 3 for 10,000 won');
});

it.each([1, 3, 4])('offers no bundle of 3 to a basket of %i', (qty) => {
  expect(getHint({ qty })).toBeNull();
});

it('does not offer a bundle that would save nothing', () => {
  expect(getHint({ qty: 2, price: 3000 })).toBeNull();
});

it('does not offer a bundle whose items are unavailable', () => {
  expect(getHint({ qty: 2, availableItems: [{ id: 'japchae', price: 6000, salePrice: null }] })).toBeNull();
});
