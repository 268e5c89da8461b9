import { expect, it, vi } from 'vitest';
import { openEventStream } from '../support/eventStream';
import { sendBlockedWrite, startShop, terminateServerConnections } from './startShop';

it('returns 503 for a request whose connection is terminated', async () => {
  const { database, shop, menuDay } = await startShop();
  const { response, releaseLock } = await sendBlockedWrite(database, () => shop.submitLinkOrder(menuDay));

  await terminateServerConnections(database);
  await releaseLock();

  expect(await response).toMatchObject({ statusCode: 503, body: { code: 'service_unavailable' } });
});

it('accepts orders and sends their notifications again without a restart', async () => {
  const { deployment, database, shop, menuDay } = await startShop();

  await terminateServerConnections(database);
  await vi.waitFor(() => shop.createOrder(menuDay), 20_000);

  await expect
    .poll(() => deployment.chatMessages.at(-1).text)
    .toBe('New order #1 · Guest · 1 item · 6,000 won · Pickup');
});

it('tells an open event stream to refetch', async () => {
  const { instance, database, shop } = await startShop();
  const stream = await openEventStream(instance.url, shop.owner);

  await terminateServerConnections(database);

  await expect.poll(() => stream.events).toContainEqual({ topic: 'orders' });
});

it('sends new events to an open event stream again', async () => {
  const { instance, database, shop, menuDay } = await startShop();
  const stream = await openEventStream(instance.url, shop.owner);

  await terminateServerConnections(database);

  // An order that precedes the reconnection has no event of its own, so each attempt creates another.
  await vi.waitFor(async () => {
    await shop.createOrder(menuDay);
    expect(stream.events).toContainEqual({ topic: 'orders', date: shop.today });
  }, 20_000);
});
