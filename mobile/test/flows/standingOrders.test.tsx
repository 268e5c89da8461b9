import { addCalendarDays } from '@chanjang/core';
import { screen, waitFor } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { pressButton, pressControl } from '../interactions';
import { waitForOrders } from '../serverState';

async function createStandingShop() {
  const shop = await createShop();
  const dish = await shop.owner.post('/dishes', { name: 'Lunchbox', price: 8000 });
  const { id } = await shop.owner.post('/standing-orders', {
    customerId: (await shop.createCustomer()).id,
    weekdays: [1, 2, 3, 4, 5],
    startsOn: shop.today,
    fulfilment: 'pickup',
    lines: [{ dishId: dish.id, qty: 10 }],
  });
  return { ...shop, standingOrderPath: `/standing-orders/${id}`, tomorrow: addCalendarDays(shop.today, 1) };
}

it('starts a standing order from an order, on the day after it', async () => {
  const shop = await createShop();
  const customer = await shop.createCustomer();
  const order = await shop.createOrder(await shop.openMenuDay(), { customerId: customer.id, qty: 4 });
  await renderApp({ user: shop.owner, url: `/orders/${order.id}?date=${shop.today}` });

  await pressButton('Order again');
  await pressButton('Repeat…');
  await pressControl('checkbox', 'Mon');
  await pressButton('Save');
  await screen.findByText('Next dates');

  expect((await shop.owner.get('/standing-orders')).standingOrders).toMatchObject([
    { customerId: customer.id, weekdays: [2, 3, 4, 5], startsOn: '2027-01-07', lines: [{ qty: 4 }] },
  ]);
});

it("creates today's orders from the notice on Today", async () => {
  const shop = await createStandingShop();
  await shop.openMenuDay({ date: shop.tomorrow });
  await renderApp({ user: shop.owner });

  await screen.findByText('Today: 1 standing order to create');
  await pressButton('Create now');

  await waitForOrders(shop, [{ total: 80_000 }]);
});

it("cancels tomorrow's order and keeps today's when a pause is applied as proposed", async () => {
  const shop = await createStandingShop();
  await shop.openMenuDay();
  await shop.openMenuDay({ date: shop.tomorrow });
  await renderApp({ user: shop.owner, url: shop.standingOrderPath });

  await pressButton('Pause');
  await pressButton('Apply');

  await waitFor(async () => expect(await shop.listOrders(shop.tomorrow)).toMatchObject([{ status: 'cancelled' }]));
  expect(await shop.listOrders()).toMatchObject([{ status: 'new' }]);
});

it('does not order for today when a resumption is applied as proposed', async () => {
  const shop = await createStandingShop();
  await shop.owner.patch(shop.standingOrderPath, { status: 'paused' });
  await shop.openMenuDay();
  await renderApp({ user: shop.owner, url: shop.standingOrderPath });

  await pressButton('Resume');
  await pressButton('Apply');
  await screen.findByText('Saved');

  expect(await shop.listOrders()).toEqual([]);
});
