import { expect, it } from 'vitest';
import { openEventStream } from '../support/eventStream';
import { createOpenShop } from '../support/openShop';
import { createShop, getApiUrl } from '../support/testServer';

const apiUrl = await getApiUrl();

it('lets the former owner join another store with the same session', async () => {
  const { owner, store } = await createOpenShop();
  const employer = await createShop();

  await owner.delete(`/stores/${store.id}`);

  const member = await owner.post('/invites/redeem', await employer.owner.post('/invites', {}));
  expect(member.storeId).toBe(employer.store.id);
});

it('rejects a store that has an order', async () => {
  const shop = await createOpenShop();
  await shop.createOrder(shop.menuDay);

  expect((await shop.owner.send('DELETE', `/stores/${shop.store.id}`)).body.code).toBe('store_in_use');
});

it('rejects a store that owes a prepaid balance', async () => {
  const shop = await createShop();
  await shop.createCustomer({ prepaidBalance: 1000 });

  expect((await shop.owner.send('DELETE', `/stores/${shop.store.id}`)).body.code).toBe('store_in_use');
});

it("revokes the staff's sessions", async () => {
  const shop = await createShop();
  const staff = await shop.addStaff();

  await shop.owner.delete(`/stores/${shop.store.id}`);

  expect((await staff.send('GET', '/me')).body.details.cause).toBe('store_deleted');
});

it("closes the owner's event stream", async () => {
  const { owner, store } = await createShop();
  const stream = await openEventStream(apiUrl, owner);

  await owner.delete(`/stores/${store.id}`);

  await expect.poll(() => stream.isOpen).toBe(false);
});

it.each([
  [0, true],
  [1, false],
])('with %i orders, reports isStoreDiscardable as %s', async (orderCount, expected) => {
  const shop = await createOpenShop();
  if (orderCount > 0) await shop.createOrder(shop.menuDay);

  expect((await shop.owner.get('/me')).isStoreDiscardable).toBe(expected);
});
