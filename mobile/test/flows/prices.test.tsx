import { addCalendarDays } from '@chanjang/core';
import { screen, waitFor } from '@testing-library/react-native';

import { buildBundleMenuFields } from '../../../dev/test/shopFixture';
import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';
import { waitForMenuDay, waitForSavedOrders } from '../serverState';

it('adds a bundle of every item at one price', async () => {
  const shop = await createShop();
  const { items, bundles } = buildBundleMenuFields();
  await shop.openMenuDay({ items: [...items, {}] });
  await renderApp({ user: shop.owner, url: '/menu' });

  await pressButton('Add a bundle');
  await fillField('Bundle price', '10000');
  await pressControl('checkbox', 'All at 3,500 won 3');
  await pressButton('Save');

  await waitForMenuDay(shop, { bundles });
});

it('charges 10,000 won offline for three 3,500-won dishes under a bundle that is deleted meanwhile', async () => {
  const shop = await createShop();
  await shop.openMenuDay(buildBundleMenuFields());
  const app = await renderApp({ user: await shop.addStaff(), url: '/orders/new' });
  await pressControl('radio', 'In-store');
  await app.goOffline();
  await shop.owner.put(`/menu-days/${shop.today}`, { bundles: [] });

  await pressButton('Increase Spinach');
  await pressButton('Increase Radish');
  await screen.findByText('Add 1 more to get 3 for 10,000 won');
  await pressButton('Increase Sprouts');
  await screen.findByLabelText('Total: 10,000 won');
  await pressButton('Save');
  await screen.findByRole('heading', { name: /P-/ });
  await app.goOnline();

  await waitForSavedOrders(shop, [{ discount: 500, total: 10_000 }]);
});

it('saves a free unit and a discount in percent', async () => {
  const shop = await createShop();
  const order = await shop.createOrder(await shop.openMenuDay(), { qty: 3 });
  await renderApp({ user: shop.owner, url: `/orders/${order.id}/edit` });

  await pressButton('Japchae: 3');
  await pressButton('Free units, price and note');
  await fillField('Free units', '1');
  await pressButton('Done');
  await screen.findByLabelText('Total: 12,000 won');
  await pressButton('Discount');
  await pressControl('radio', 'Percent');
  await fillField('Percent off', '10');
  await pressButton('Done');
  await screen.findByLabelText('Total: 10,800 won');
  await pressButton('Save');

  await waitForSavedOrders(shop, [{ manualDiscount: 1200, total: 10_800, lines: [{ qty: 3, freeQty: 1 }] }]);
});

it('shows what is left to collect in the bar of an edit', async () => {
  const shop = await createShop();
  const order = await shop.createOrder(await shop.openMenuDay());
  await shop.owner.post(`/orders/${order.id}/payments`, { amount: 4000, method: 'cash' });

  await renderApp({ user: shop.owner, url: `/orders/${order.id}/edit` });

  await screen.findByText('to collect, of 6,000 won');
  expect(screen.root).toHaveTextContent(/2,000 wonto collect/);
});

it('orders a cancelled order again for tomorrow', async () => {
  const shop = await createShop();
  const tomorrow = addCalendarDays(shop.today, 1);
  const { id: customerId } = await shop.createCustomer();
  const order = await shop.createOrder(await shop.openMenuDay(), { customerId, qty: 2 });
  await shop.owner.patch(`/orders/${order.id}/status`, { status: 'cancelled' });
  await shop.openMenuDay({ date: tomorrow });
  await renderApp({ user: shop.owner, url: `/orders/${order.id}` });

  await pressButton('Order again');
  await pressControl('radio', 'Tomorrow');
  await pressButton('Continue');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Cancel order' });
  await waitFor(async () => expect(await shop.listOrders(tomorrow)).toMatchObject([{ customerId, total: 12_000 }]));
});
