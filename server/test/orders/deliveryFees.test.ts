import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { SAVED_OFFLINE } from '../support/testServer';

const DELIVERY = { fulfilment: 'delivery', address: '중동 1' };

async function createDeliveryShop() {
  const shop = await createOpenShop();
  await shop.updateStore({ defaultDeliveryFee: 3000, minDeliverySubtotal: 12_000, freeDeliveryThreshold: 18_000 });
  return shop;
}

it.each([
  [2, 3000],
  [3, 0],
])('charges a link order for %i portions a fee of %i', async (qty, expectedFee) => {
  const shop = await createDeliveryShop();

  expect((await shop.submitLinkOrder(shop.menuDay, { ...DELIVERY, qty })).body.deliveryFee).toBe(expectedFee);
});

it('accepts a staff order below the delivery minimum', async () => {
  const shop = await createDeliveryShop();

  expect((await shop.createOrder(shop.menuDay, DELIVERY)).total).toBe(9000);
});

it.each([
  [2, 3, 0],
  [3, 2, 3000],
])('sets the fee of an order edited from %i to %i portions to %i', async (qty, editedQty, expectedFee) => {
  const shop = await createDeliveryShop();
  const order = await shop.createOrder(shop.menuDay, { ...DELIVERY, qty });

  expect((await shop.editOrder(order, { lines: shop.toLines(editedQty) })).body.deliveryFee).toBe(expectedFee);
});

it.each([
  [{ deliveryFee: 5000 }, 5000],
  [{ deliveryFee: 3000 }, 3000],
  [{ deliveryFee: 3000, isDeliveryFeeManual: false }, 0],
])('gives an order created with %o a fee of %i when an edit reaches the threshold', async (fields, expectedFee) => {
  const shop = await createDeliveryShop();
  const order = await shop.createOrder(shop.menuDay, { ...DELIVERY, ...fields });

  expect((await shop.editOrder(order, { lines: shop.toLines(3) })).body.deliveryFee).toBe(expectedFee);
});

it("keeps the fee after a change of the store's fee when an edit stays below the threshold", async () => {
  const shop = await createDeliveryShop();
  const order = await shop.createOrder(shop.menuDay, DELIVERY);
  await shop.updateStore({ defaultDeliveryFee: 4000 });

  expect((await shop.editOrder(order, { lines: shop.toLines(2) })).body.deliveryFee).toBe(3000);
});

it("restores the store's fee when an edit clears isDeliveryFeeManual", async () => {
  const shop = await createDeliveryShop();
  const order = await shop.createOrder(shop.menuDay, { ...DELIVERY, deliveryFee: 5000 });

  expect((await shop.editOrder(order, { isDeliveryFeeManual: false })).body.deliveryFee).toBe(3000);
});

it('does not count free units towards the threshold', async () => {
  const shop = await createDeliveryShop();
  const lines = [{ menuItemId: shop.menuDay.items[0].id, qty: 3, freeQty: 1 }];

  expect((await shop.createOrder(shop.menuDay, { ...DELIVERY, lines })).deliveryFee).toBe(3000);
});

it('keeps delivery free when manualDiscount takes the total below the threshold', async () => {
  const shop = await createDeliveryShop();
  const order = await shop.createOrder(shop.menuDay, { ...DELIVERY, qty: 3 });

  expect((await shop.editOrder(order, { manualDiscount: 1000 })).body).toMatchObject({ deliveryFee: 0, total: 17_000 });
});

it.each([
  [SAVED_OFFLINE, 2000],
  [{}, 3000],
])('with the headers %o, replaces an outdated automatic fee of 2,000 with %i', async (headers, expectedFee) => {
  const shop = await createDeliveryShop();
  const fields = { ...DELIVERY, deliveryFee: 2000, isDeliveryFeeManual: false };

  expect((await shop.createOrder(shop.menuDay, fields, headers)).deliveryFee).toBe(expectedFee);
});
