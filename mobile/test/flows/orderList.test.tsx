import { screen, waitFor } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { pressButton, pressControl } from '../interactions';

it('acceptance check 3: a link order appears in Orders within 5 s, and the Status board counts it', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ items: [{ closingQty: 10 }] });
  await renderApp({ user: shop.owner, url: '/orders' });
  await screen.findByText('No orders yet');

  await shop.submitLinkOrder(menuDay, { qty: 3 });

  expect(await screen.findByText('Japchae ×3', {}, { timeout: 5000 })).toBeOnTheScreen();
  await pressControl('tab', 'Status');
  expect(await screen.findByLabelText('Ordered 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remaining 7')).toBeOnTheScreen();
});

it('moves an order to each next status from its row', async () => {
  const shop = await createShop();
  await shop.submitLinkOrder(await shop.openMenuDay());
  await renderApp({ user: shop.owner, url: '/orders' });

  await pressButton('Confirm #1');
  await pressButton('Mark ready #1');

  expect(await screen.findByRole('button', { name: 'Complete #1' })).toBeOnTheScreen();
  // The last step is still in its undo period.
  await waitFor(async () => expect(await shop.listOrders()).toMatchObject([{ status: 'confirmed' }]));
});

it('lists only the orders of the selected status', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  await shop.submitLinkOrder(menuDay, { name: 'Kim' });
  await shop.submitLinkOrder(menuDay, { name: 'Park' });
  await renderApp({ user: shop.owner, url: '/orders' });
  await pressButton('Confirm #2');

  await pressControl('radio', 'Confirmed 1');

  await waitFor(() => expect(screen.queryByText('Kim')).not.toBeOnTheScreen());
  expect(await screen.findByText('Park')).toBeOnTheScreen();
});

it('counts new orders on the Orders tab', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  await shop.submitLinkOrder(menuDay);
  await shop.submitLinkOrder(menuDay);

  await renderApp({ user: shop.owner });

  expect(await screen.findByRole('tab', { name: 'Orders, 2 new' })).toBeOnTheScreen();
});

it('marks an order that was changed offline', async () => {
  const shop = await createShop();
  await shop.submitLinkOrder(await shop.openMenuDay());
  const app = await renderApp({ user: shop.owner, url: '/orders' });
  await screen.findByText('Kim');
  await app.goOffline();

  await pressButton('Select orders');
  await pressControl('checkbox', 'Select all');
  await pressButton('Confirm');

  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
});
