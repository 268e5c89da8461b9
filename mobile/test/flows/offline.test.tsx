import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';

/** Saves an in-store order for one Japchae, and waits for its Order detail. */
async function enterOrder() {
  await pressControl('radio', 'In-store');
  await pressButton('Increase Japchae');
  await screen.findByLabelText('Japchae: 1');
  await pressButton('Save');
  await screen.findByText(/^Order P-/);
}

async function openNewOrder(itemFields = {}) {
  const shop = await createShop();
  const menu = await shop.openMenuDay({ items: [itemFields] });
  const app = await renderApp({ user: shop.owner, url: '/orders/new' });
  await screen.findByLabelText('Japchae: 0');
  return { shop, menu, app };
}

/** The phone confirms an order offline while another device cancels it. */
async function rejectStatusChange() {
  const shop = await createShop();
  const order = await shop.createOrder(await shop.openMenuDay());
  const app = await renderApp({ user: shop.owner, url: '/orders' });
  await screen.findByText('Japchae ×1');
  await app.goOffline();
  await pressButton('Select orders');
  await pressControl('checkbox', 'Select all');
  await pressButton('Confirm');
  await screen.findByText('Offline – 1 change pending');
  await shop.owner.patch(`/orders/${order.id}/status`, { status: 'cancelled' });
  await app.goOnline();
  return app;
}

it('acceptance check 7: an offline order shows "P-" and the banner, and gets its number on reconnection', async () => {
  const { shop, app } = await openNewOrder();
  await app.goOffline();

  await pressButton('New customer');
  await fillField('Name or nickname', 'Lee');
  await enterOrder();
  expect(screen.getByText('Offline – 2 changes pending')).toBeOnTheScreen();
  await app.goOnline();

  expect(await screen.findByText('Order #1')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
  expect(await shop.listOrders()).toMatchObject([{ number: 1, customerName: 'Lee', total: 6000 }]);
});

it('opens the list of pending changes from the banner', async () => {
  const { app } = await openNewOrder();
  await app.goOffline();
  await enterOrder();

  await pressButton('Offline – 1 change pending');

  expect(await screen.findByText('Japchae ×1 · 6,000 won · Pickup')).toBeOnTheScreen();
});

it('creates a menu and enters an order offline on a date without one', async () => {
  const { shop, app } = await openNewOrder();
  await waitFor(async () => expect(await AsyncStorage.getItem('replica')).not.toBeNull());
  await app.goOffline();
  await app.restart('/menu?date=2099-01-01');

  await pressButton('Copy from…');
  await pressButton(/Japchae/);
  await screen.findByText('Offline – 1 change pending');
  await app.restart('/orders/new?date=2099-01-01');
  await enterOrder();
  await app.goOnline();

  await waitFor(async () => expect(await shop.listOrders('2099-01-01')).toMatchObject([{ total: 6000 }]));
});

it('shows the conflict toast when an offline order finds the stock short', async () => {
  const { shop, menu, app } = await openNewOrder({ closingQty: 1 });
  await app.goOffline();
  await enterOrder();
  await shop.owner.patch(`/menu-items/${menu.items[0].id}`, { soldOut: true });

  await app.goOnline();

  expect(await screen.findByText('Order #1: stock ran short')).toBeOnTheScreen();
});

it('still reports a changed amount after a restart', async () => {
  const shop = await createShop();
  await shop.openMenuDay();
  const customer = await shop.createCustomer({ prepaidBalance: 6000 });
  const app = await renderApp({ user: shop.owner, url: `/orders/new?customerId=${customer.id}` });
  await screen.findByText('Kim');
  await app.goOffline();
  await enterOrder();
  await shop.owner.post(`/customers/${customer.id}/prepaid-entries`, {
    kind: 'adjustment',
    amount: -2000,
    note: 'Typo',
  });
  await app.goOnline();
  await screen.findByText('1 change needs attention');

  await app.restart('/');
  await pressButton('1 change needs attention');

  expect(await screen.findByRole('button', { name: 'Open order: Order #1: 2,000 won more is due' })).toBeOnTheScreen();
});

it('marks an order as unsent after repeated 500s', async () => {
  const { app } = await openNewOrder();
  app.failRequests('/orders');
  await enterOrder();

  // Each reconnection sends the queue without waiting for the backoff.
  await waitFor(
    async () => {
      await app.goOffline();
      await app.goOnline();
      expect(screen.getByText('This order could not be sent. Only this phone has it.')).toBeOnTheScreen();
    },
    { interval: 300 },
  );
});

describe('a rejected change', () => {
  it('gives a toast', async () => {
    await rejectStatusChange();

    expect(await screen.findByText('A change could not be synced')).toBeOnTheScreen();
  });

  it('is discarded after a confirmation', async () => {
    const app = await rejectStatusChange();
    await pressButton('1 change needs attention');

    await pressButton('Discard: Order #1: Confirmed');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(app.services.showConfirmation).toHaveBeenCalledTimes(1);
  });

  it('offers no Retry when it can never succeed', async () => {
    await rejectStatusChange();

    await pressButton('1 change needs attention');

    expect(await screen.findByRole('button', { name: 'Open: Order #1: Confirmed' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Retry/ })).not.toBeOnTheScreen();
  });

  it('is applied by Retry once its cause is gone', async () => {
    const shop = await createShop();
    const customer = await shop.createCustomer();
    const app = await renderApp({ user: shop.owner, url: `/customers/${customer.id}/edit` });
    await screen.findByDisplayValue('Kim');
    await app.goOffline();
    await fillField('Phone', '01011112222');
    await pressButton('Save');
    await screen.findByText('Offline – 1 change pending');
    const phoneOwner = await shop.createCustomer({ name: 'Lee', phone: '01011112222' });
    await app.goOnline();
    await pressButton('1 change needs attention');
    await shop.owner.delete(`/customers/${phoneOwner.id}`);

    await pressButton('Retry: Kim: customer details');

    await screen.findByText('Everything is synced');
    expect((await shop.owner.get(`/customers/${customer.id}`)).phone).toBe('01011112222');
  });

  it('is corrected in the order form through Edit', async () => {
    const shop = await createShop();
    const menu = await shop.openMenuDay({ items: [{}, { name: 'Kimchi', price: 4000 }] });
    const order = await shop.createOrder(menu, {
      source: 'instore',
      lines: menu.items.map(({ id }) => ({ menuItemId: id, qty: 1 })),
    });
    const app = await renderApp({ user: shop.owner, url: `/orders/${order.id}/edit` });
    await screen.findByLabelText('Japchae: 1');
    await app.goOffline();
    await pressButton('Decrease Japchae');
    await screen.findByLabelText('Japchae: 0');
    await pressButton('Save');
    await screen.findByText('Offline – 1 change pending');
    await shop.owner.patch(`/orders/${order.id}`, { lines: [{ menuItemId: menu.items[1].id, qty: 0 }] });
    await app.goOnline();
    await pressButton('1 change needs attention');

    await pressButton('Edit: Edit to order #1');
    await screen.findByLabelText('Kimchi: 0');
    await pressButton('Increase Kimchi');
    await screen.findByLabelText('Kimchi: 1');
    await pressButton('Save');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(await shop.listOrders()).toMatchObject([{ total: 4000 }]);
  });
});
