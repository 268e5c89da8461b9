import { randomUUID } from 'node:crypto';

import { buildCreateOrderMutation } from '@chanjang/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';
import { waitForSavedOrders } from '../serverState';

async function openEditForm(shop, order) {
  const app = await renderApp({ user: shop.owner, url: `/orders/${order.id}/edit?date=${shop.today}` });
  await screen.findByRole('button', { name: 'Save' });
  return app;
}

it('lists the items of the order first', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ items: [{}, { name: 'Kimchi' }] });
  const order = await shop.createOrder(menuDay, { lines: [{ menuItemId: menuDay.items[1].id, qty: 1 }] });

  await openEditForm(shop, order);

  expect(screen.getAllByRole('button', { name: /^Increase/ })[0]).toHaveAccessibleName('Increase Kimchi');
});

it('leaves the fields that another device changed while this one was offline', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ items: [{}, { name: 'Kimchi' }] });
  const order = await shop.createOrder(menuDay, { memo: 'At 5' });
  const app = await openEditForm(shop, order);
  await app.goOffline();
  await shop.owner.patch(`/orders/${order.id}`, { memo: 'At 6', lines: [{ menuItemId: menuDay.items[0].id, qty: 4 }] });

  await pressButton('Increase Kimchi');
  await pressButton('Save');
  await screen.findByRole('heading', { name: /#1/ });
  await app.goOnline();

  await waitForSavedOrders(shop, [{ memo: 'At 6', lines: [{ qty: 4 }, { nameSnapshot: 'Kimchi', qty: 1 }] }]);
});

it("shows another device's change beside the user's own", async () => {
  const shop = await createShop();
  const order = await shop.createOrder(await shop.openMenuDay());
  await openEditForm(shop, order);
  await pressButton('Increase Japchae');

  await shop.owner.patch(`/orders/${order.id}`, { memo: 'At 6' });

  expect(await screen.findByDisplayValue('At 6')).toBeOnTheScreen();
  expect(screen.getByLabelText('Japchae: 2')).toBeOnTheScreen();
});

it('keeps the source of a link order', async () => {
  const shop = await createShop();
  await shop.submitLinkOrder(await shop.openMenuDay());
  await openEditForm(shop, (await shop.listOrders())[0]);

  await fillField('Memo', 'No onions');
  await pressButton('Save');

  await waitForSavedOrders(shop, [{ source: 'link', memo: 'No onions' }]);
});

it('charges the default fee when a pickup becomes a delivery', async () => {
  const shop = await createShop();
  await shop.updateStore({ defaultDeliveryFee: 3000 });
  await openEditForm(shop, await shop.createOrder(await shop.openMenuDay()));

  await pressControl('radio', 'Delivery');
  await fillField('Delivery address', '중동 12');
  await pressButton('Save');

  await waitForSavedOrders(shop, [{ deliveryFee: 3000, total: 9000 }]);
});

it('drops the fee when added items pass the free-delivery threshold', async () => {
  const shop = await createShop();
  await shop.updateStore({ defaultDeliveryFee: 3000, freeDeliveryThreshold: 10_000 });
  await openEditForm(
    shop,
    await shop.createOrder(await shop.openMenuDay(), { fulfilment: 'delivery', address: '중동 12' }),
  );

  await pressButton('Increase Japchae');
  await pressButton('Save');

  await waitForSavedOrders(shop, [{ subtotal: 12_000, deliveryFee: 0 }]);
});

it('requires an address for a delivery', async () => {
  const shop = await createShop();
  await openEditForm(shop, await shop.createOrder(await shop.openMenuDay()));

  await pressControl('radio', 'Delivery');
  await pressButton('Save');

  expect(await screen.findByText('Delivery requires an address')).toBeOnTheScreen();
});

it('checks stock only for the quantity that the edit adds', async () => {
  const shop = await createShop();
  await openEditForm(shop, await shop.createOrder(await shop.openMenuDay({ items: [{ closingQty: 3 }] }), { qty: 3 }));

  await pressButton('Decrease Japchae');
  await pressButton('Save');

  await waitForSavedOrders(shop, [{ lines: [{ qty: 2 }] }]);
});

it('closes the form when another device cancels the order', async () => {
  const shop = await createShop();
  const order = await shop.createOrder(await shop.openMenuDay());
  await openEditForm(shop, order);

  await shop.owner.patch(`/orders/${order.id}/status`, { status: 'cancelled' });

  expect(await screen.findByText('This order cannot be edited')).toBeOnTheScreen();
});

describe('correcting a rejected new order', () => {
  /** Opens the form of a stored, rejected order for two Japchae. */
  async function openRejectedOrder() {
    const shop = await createShop();
    const menu = await shop.openMenuDay();
    const { user, store } = await shop.owner.get('/me');
    const lines = [{ menuItemId: menu.items[0].id, qty: 2 }];
    const request = { id: randomUUID(), temporaryNumber: 'P-7KQ2M', source: 'instore', fulfilment: 'pickup', lines };
    const authorship = { by: user.id, at: store.createdAt };
    const metadata = { id: randomUUID(), sequence: 1, userId: user.id, storeId: store.id, createdAt: store.createdAt };
    const mutation = { ...buildCreateOrderMutation({ request, menu, customer: null, store, authorship }), ...metadata };
    const error = { code: 'internal_error', message: 'The server had a problem' };
    const storageKey = `mutations/${user.id}/${store.id}/${mutation.id}`;
    await AsyncStorage.setItem(storageKey, JSON.stringify({ version: 1, status: 'rejected', mutation, error }));
    await renderApp({ user: shop.owner, url: `/orders/new?rejectedMutationId=${mutation.id}` });
    return { shop, orderId: request.id, storageKey };
  }

  it('keeps its id, temporary number and items', async () => {
    const { shop, orderId } = await openRejectedOrder();

    await pressButton('Increase Japchae');
    await pressButton('Save');

    await waitForSavedOrders(shop, [{ id: orderId, temporaryNumber: 'P-7KQ2M', lines: [{ qty: 3 }] }]);
  });

  it('removes the rejected mutation', async () => {
    const { storageKey } = await openRejectedOrder();

    await pressButton('Save');

    await screen.findByRole('heading', { name: /#1/ });
    expect(await AsyncStorage.getItem(storageKey)).toBeNull();
  });
});

it("clears the previous customer's address when the customer is changed", async () => {
  const shop = await createShop();
  const { id } = await shop.createCustomer({ address: '중동 1' });
  await openEditForm(
    shop,
    await shop.createOrder(await shop.openMenuDay(), { customerId: id, fulfilment: 'delivery' }),
  );

  await pressButton('Change customer');

  expect(screen.getByLabelText('Delivery address')).toHaveDisplayValue('');
});
