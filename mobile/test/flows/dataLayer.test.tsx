import { waitFor } from '@testing-library/react-native';

import { createLinkToken } from '@/lib/id/generateIds';

import { createShop, createUser } from '../flow';
import { startDevice } from '../startDevice';

async function startDeviceWithStoredDay() {
  const shop = await createShop();
  const menu = await shop.openMenuDay();
  const device = await startDevice(shop.owner);
  await device.fetchDay(shop.today);
  await waitFor(() => expect(device.storage.rows.get('query-cache')).toContain('Japchae'));
  const production = { type: 'addProduction', menuItemId: menu.items[0].id, itemName: 'Japchae', body: { delta: 3 } };
  const getProducedQty = () => device.getDay(shop.today).menuDay.items[0].producedQty;
  return { shop, menu, device, production, getProducedQty };
}

it('shows an applied mutation after a restart that precedes the refetch', async () => {
  const { device, production, getProducedQty } = await startDeviceWithStoredDay();
  await device.enqueueMutation(production);
  await device.fetchDay('2020-01-01');
  await waitFor(() => expect(device.storage.rows.get('query-cache')).toContain('2020-01-01'));

  await device.restart();

  expect(getProducedQty()).toBe(3);
});

it('counts an applied mutation once after the refetch', async () => {
  const { shop, device, production, getProducedQty } = await startDeviceWithStoredDay();
  await device.enqueueMutation(production);

  await device.fetchDay(shop.today);

  expect(getProducedQty()).toBe(3);
});

it('deletes an applied mutation once the stored day includes it', async () => {
  const { shop, device, production } = await startDeviceWithStoredDay();
  await device.enqueueMutation(production);

  await device.fetchDay(shop.today);

  await waitFor(() => expect([...device.storage.rows.values()].join()).not.toContain('addProduction'));
});

it('keeps the identity of an unchanged order across a refetch', async () => {
  const { shop, menu, device } = await startDeviceWithStoredDay();
  await shop.createOrder(menu);
  await device.fetchDay(shop.today);
  const [firstOrder] = device.getDay(shop.today).orders;

  await shop.createOrder(menu);
  await device.fetchDay(shop.today);

  expect(device.getDay(shop.today).orders[0]).toBe(firstOrder);
});

it('sends a mutation that got a 401 once the same user has signed in again', async () => {
  const shop = await createShop();
  const device = await startDevice(shop.owner);
  await shop.owner.delete('/auth/session');
  await device.enqueueMutation({
    type: 'saveMenuDay',
    date: shop.today,
    body: { status: 'open', linkToken: createLinkToken() },
  });

  const owner = await createUser(shop.owner.email);
  await device.getSession().signIn(owner.token);
  await device.getEngine().queue.sendPending();

  expect((await owner.get(`/menu-days/${shop.today}`)).status).toBe('open');
});

it("adds another device's new customer to the directory", async () => {
  const shop = await createShop();
  const { resume, directory } = (await startDevice(shop.owner)).getEngine();
  resume();
  await waitFor(() => expect(directory.store.getState().snapshot).not.toBeNull());

  const { id } = await shop.createCustomer({ name: 'Lee' });

  await waitFor(() => expect(directory.store.getState().snapshot.customersById.get(id)?.name).toBe('Lee'));
});
