import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';

async function createOrderWithSteps(statuses) {
  const shop = await createOpenShop();
  const customer = await shop.createCustomer({ prepaidBalance: 10_000 });
  const order = await shop.createOrder(shop.menuDay, { qty: 2, customerId: customer.id });
  for (const status of statuses) await shop.changeStatus(order, status);
  return { shop, customer, order };
}

it('writes a status event for each move', async () => {
  const { shop, order } = await createOrderWithSteps(['confirmed', 'ready']);

  expect((await shop.changeStatus(order, 'completed')).body.statusEvents).toMatchObject([
    { from: null, to: 'new' },
    { from: 'new', to: 'confirmed' },
    { from: 'confirmed', to: 'ready' },
    { from: 'ready', to: 'completed', by: order.createdBy, at: '2027-03-10T01:00:00.000Z' },
  ]);
});

it.each([
  [[], 'ready'],
  [['cancelled'], 'confirmed'],
  [['confirmed', 'ready', 'completed'], 'cancelled'],
])('after the steps %j, rejects %s', async (statuses, status) => {
  const { shop, order } = await createOrderWithSteps(statuses);

  expect(await shop.changeStatus(order, status)).toMatchObject({
    statusCode: 409,
    body: { code: 'invalid_status_transition' },
  });
});

it('changes nothing for a step that the order has passed', async () => {
  const { shop, order } = await createOrderWithSteps(['confirmed', 'ready']);

  expect((await shop.changeStatus(order, 'confirmed')).body).toMatchObject({
    status: 'ready',
    statusEvents: { length: 3 },
  });
});

it('returns the stock of a cancelled order', async () => {
  const { shop } = await createOrderWithSteps(['cancelled']);

  expect((await shop.getItem()).orderedQty).toBe(0);
});

it('removes a cancelled order from the customer statistics', async () => {
  const { shop, customer } = await createOrderWithSteps(['cancelled']);

  expect(await shop.getCustomer(customer)).toMatchObject({ orderCount: 0, totalSpent: 0, lastOrderAt: null });
});

it('refunds prepaid once when an order is cancelled twice', async () => {
  const { shop, customer, order } = await createOrderWithSteps([]);

  await Promise.all([shop.changeStatus(order, 'cancelled'), shop.changeStatus(order, 'cancelled')]);

  expect((await shop.getCustomer(customer)).prepaidBalance).toBe(10_000);
});
