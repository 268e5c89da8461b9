import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';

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

it('keeps the fee when an edit reaches the free-delivery threshold', async () => {
  const shop = await createDeliveryShop();
  const order = await shop.createOrder(shop.menuDay, DELIVERY);

  expect((await shop.editOrder(order, { lines: shop.toLines(3) })).body.deliveryFee).toBe(3000);
});
