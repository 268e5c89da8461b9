import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { openEventStream } from '../support/eventStream';
import { createOpenShop } from '../support/openShop';
import { getApiUrl } from '../support/testServer';

const apiUrl = await getApiUrl();

it('names the date of a new link order', async () => {
  const shop = await createOpenShop();
  const stream = await openEventStream(apiUrl, shop.owner);

  await shop.submitLinkOrder(shop.menuDay);

  await expect.poll(() => stream.events).toContainEqual({ topic: 'orders', date: '2027-03-10' });
});

it('names the device of a queued mutation', async () => {
  const shop = await createOpenShop();
  const stream = await openEventStream(apiUrl, shop.owner);
  const deviceId = randomUUID();

  await shop.createOrder(shop.menuDay, {}, { 'x-device-id': deviceId, 'x-mutation-sequence': '1' });

  await expect.poll(() => stream.events).toContainEqual({ topic: 'orders', date: '2027-03-10', deviceId });
});

it("does not send another store's events", async () => {
  const [shop, otherShop] = [await createOpenShop(), await createOpenShop()];
  const stream = await openEventStream(apiUrl, shop.owner);

  await otherShop.submitLinkOrder(otherShop.menuDay);
  await shop.openMenuDay({ date: '2027-03-11' });

  await expect.poll(() => stream.events).toEqual([{ topic: 'menus', date: '2027-03-11' }]);
});

it('closes the stream on sign-out', async () => {
  const { owner } = await createOpenShop();
  const stream = await openEventStream(apiUrl, owner);

  await owner.delete('/auth/session');

  await expect.poll(() => stream.isOpen).toBe(false);
});
