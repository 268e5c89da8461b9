import { screen } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { pressButton, pressControl } from '../interactions';
import { waitForOrders } from '../serverState';

it('cancels the selected orders after one confirmation, which counts only the open ones', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  const orders = await Promise.all([1, 2, 3].map(() => shop.createOrder(menuDay)));
  await shop.owner.patch(`/orders/${orders[0].id}/status`, { status: 'cancelled' });
  const showConfirmation = jest.fn(async () => true);
  await renderApp({ user: shop.owner, url: '/orders', services: { showConfirmation } });
  await screen.findByLabelText('All 3');

  await pressButton('Select orders');
  await pressControl('checkbox', 'Select all');
  await pressButton('Cancel the selected orders');

  await waitForOrders(shop, Array(3).fill({ status: 'cancelled' }));
  expect(showConfirmation.mock.calls).toMatchObject([[{ title: 'Cancel 2 orders?' }]]);
});

it('resumes paused links from the notice on Today', async () => {
  const shop = await createShop();
  await shop.updateStore({ areLinksPaused: true });
  await renderApp({ user: shop.owner });

  await pressButton('Resume link orders');
  await screen.findByText('Links take orders again');

  expect((await shop.owner.get('/me')).store.areLinksPaused).toBe(false);
});

it('hides the ordering switch on Today while the links are paused', async () => {
  const shop = await createShop();
  await shop.openMenuDay();
  await shop.updateStore({ areLinksPaused: true });

  await renderApp({ user: shop.owner });

  await screen.findByText('Links paused');
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

it('shows a running sale as paused on Today', async () => {
  const shop = await createShop();
  const sale = await shop.openSale();
  await shop.updateStore({ areLinksPaused: true });

  await renderApp({ user: shop.owner });

  expect(await screen.findByRole('button', { name: sale.title })).toHaveTextContent(/Links paused/);
});
