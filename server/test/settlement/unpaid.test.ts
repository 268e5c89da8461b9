import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';

const payOrder = (shop, order, amount) => shop.owner.post(`/orders/${order.id}/payments`, { amount, method: 'cash' });

it("sums a customer's outstanding amounts across days", async () => {
  const shop = await createOpenShop();
  const { id: customerId } = await shop.createCustomer();
  await shop.createOrder(await shop.openMenuDay({ date: '2027-03-01' }), { customerId });
  await payOrder(shop, await shop.createOrder(shop.menuDay, { customerId }), 1000);

  expect((await shop.owner.get('/unpaid-balances')).balances).toEqual([
    { customerId, customerName: 'Kim', orderCount: 2, amountOutstanding: 11_000, oldestDate: '2027-03-01' },
  ]);
});

it('leaves out paid and cancelled orders', async () => {
  const shop = await createOpenShop();
  await payOrder(shop, await shop.createOrder(shop.menuDay), 6000);
  await shop.changeStatus(await shop.createOrder(shop.menuDay), 'cancelled');

  expect(await shop.owner.get('/unpaid-balances')).toEqual({ balances: [], amountOutstanding: 0, nextCursor: null });
});

it('leaves out orders for future dates', async () => {
  const shop = await createOpenShop();
  await shop.createOrder(await shop.openMenuDay({ date: '2027-03-11' }));

  expect((await shop.owner.get('/unpaid-balances')).balances).toEqual([]);
});

it('puts the highest balance first and reports the sum over all pages', async () => {
  const shop = await createOpenShop();
  await shop.submitLinkOrder(shop.menuDay, { name: 'Lee', qty: 1 });
  await shop.submitLinkOrder(shop.menuDay, { name: 'Park', qty: 2 });

  expect(await shop.owner.get('/unpaid-balances?limit=1')).toMatchObject({
    balances: [{ customerName: 'Park' }],
    amountOutstanding: 18_000,
  });
});

it('pages through the unpaid orders that have no customer', async () => {
  const shop = await createOpenShop();
  await shop.submitLinkOrder(shop.menuDay);
  await Promise.all([shop.createOrder(shop.menuDay), shop.createOrder(shop.menuDay)]);

  const firstPage = await shop.owner.get('/unpaid-orders?limit=1');
  const secondPage = await shop.owner.get(`/unpaid-orders?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.orders, ...secondPage.orders].map((order) => order.number).sort()).toEqual([2, 3]);
});
