import { calculateSlipHash, isOrderPrinted } from '@chanjang/core';
import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';

async function createPrintedOrder() {
  const shop = await createOpenShop();
  const customer = await shop.createCustomer();
  const order = await shop.createOrder(shop.menuDay, { customerId: customer.id });
  await shop.owner.put(`/orders/${order.id}/printed`, { printedHash: calculateSlipHash(order) });
  return { shop, order };
}

it("shows the mark to the store's other members", async () => {
  const { shop, order } = await createPrintedOrder();
  const staff = await shop.addStaff();

  expect(isOrderPrinted(await staff.get(`/orders/${order.id}`))).toBe(true);
});

it('outdates the mark when the order is edited', async () => {
  const { shop, order } = await createPrintedOrder();

  expect(isOrderPrinted(await shop.owner.patch(`/orders/${order.id}`, { memo: 'No sesame' }))).toBe(false);
});

it('clears the hash when the customer is anonymized', async () => {
  const { shop, order } = await createPrintedOrder();

  await shop.owner.delete(`/customers/${order.customerId}`);

  expect((await shop.owner.get(`/orders/${order.id}`)).printedHash).toBeNull();
});
