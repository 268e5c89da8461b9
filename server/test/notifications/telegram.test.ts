import { setTimeout as sleep } from 'node:timers/promises';
import { createShopFixture } from '@chanjang/dev/test/shopFixture';
import { afterEach, describe, expect, it } from 'vitest';
import { createWebhookNotifier } from '../../src/adapters/webhookNotifier';
import { buildServerForTest, createIsolatedDatabase } from '../support/isolatedServer';
import { RESPONSES, startTelegramStandIn } from './telegramStandIn';

const { database } = await createIsolatedDatabase();

afterEach(() => database.deleteFrom('pendingNotifications').execute());

async function createConnectedShop({ timeoutMs } = {}) {
  const telegram = await startTelegramStandIn();
  const notifier = createWebhookNotifier(telegram.url, timeoutMs);
  const shop = await createShopFixture(buildServerForTest({ database, notifier, runsJobs: true }).transport);
  await database.updateTable('stores').set({ notifyChatId: '-1001' }).where('id', '=', shop.store.id).execute();
  const menuDay = await shop.openMenuDay();
  return {
    ...shop,
    telegram,
    submitOrders: (count) => Promise.all(Array.from({ length: count }, () => shop.submitLinkOrder(menuDay))),
    getAccount: () => shop.owner.get('/me'),
  };
}

async function waitForEmptyQueue() {
  await expect.poll(() => database.selectFrom('pendingNotifications').select('orderId').execute()).toEqual([]);
}

/** Submits orderCount orders, and then responds to the first request with `response`. Later requests succeed. */
async function submitOrdersWithFirstResponse({ telegram, submitOrders }, orderCount, response) {
  const submissions = submitOrders(orderCount);
  telegram.respond = () => (telegram.requests.length === 1 ? submissions.then(() => response) : RESPONSES.sent);
  await submissions;
  await waitForEmptyQueue();
}

const listOrderNumbers = (messages) => messages.flatMap(({ text }) => text.match(/(?<=^New order #)\d+/gm).map(Number));

describe('message order', () => {
  it('sends a burst as one message for each order, in number order', async () => {
    const shop = await createConnectedShop();

    await submitOrdersWithFirstResponse(shop, 3, RESPONSES.sent);

    expect(shop.telegram.messages.map((message) => listOrderNumbers([message]))).toEqual([[1], [2], [3]]);
  });

  it('sends no later order before a failed one has been retried', async () => {
    const shop = await createConnectedShop();

    await submitOrdersWithFirstResponse(shop, 3, RESPONSES.outage);

    expect(listOrderNumbers(shop.telegram.messages)).toEqual([1, 2, 3]);
  });
});

describe('rate limit', () => {
  it('joins the pending orders into one message, each on its own line', async () => {
    const shop = await createConnectedShop();

    await submitOrdersWithFirstResponse(shop, 2, RESPONSES.retryAfter(1));

    expect(shop.telegram.messages).toMatchObject([
      { text: 'New order #1 · Kim · 1 item · 6,000 won · Pickup\nNew order #2 · Kim · 1 item · 6,000 won · Pickup' },
    ]);
  });

  it('announces 100 orders, which exceed one message, once each and in order', async () => {
    const shop = await createConnectedShop();

    await submitOrdersWithFirstResponse(shop, 100, RESPONSES.retryAfter(1));

    expect(listOrderNumbers(shop.telegram.messages)).toEqual(Array.from({ length: 100 }, (_, index) => index + 1));
  });

  it('sends no request for a new order before retry_after has passed', async () => {
    const { telegram, submitOrders } = await createConnectedShop();
    const requestTimes = [];
    telegram.respond = () => (requestTimes.push(Date.now()) === 1 ? RESPONSES.retryAfter(1) : RESPONSES.sent);
    await submitOrders(1);
    await expect.poll(() => requestTimes.length).toBeGreaterThan(0);

    await submitOrders(1);
    await waitForEmptyQueue();

    expect(requestTimes[1] - requestTimes[0]).toBeGreaterThanOrEqual(1000);
  });

  it('records an alert when retry_after exceeds 15 minutes', async () => {
    const shop = await createConnectedShop();

    await submitOrdersWithFirstResponse(shop, 1, RESPONSES.retryAfter(901));

    expect((await shop.getAccount()).notificationAlertCount).toBe(1);
  });
});

describe('slow service', () => {
  it('sends one copy and records no alert when the response takes 9 seconds', async () => {
    const { telegram, submitOrders, getAccount } = await createConnectedShop();
    telegram.respond = () => sleep(9000, RESPONSES.sent);

    await submitOrders(1);
    await waitForEmptyQueue();

    expect([telegram.requests.length, (await getAccount()).notificationAlertCount]).toEqual([1, 0]);
  });

  it('sends one copy and records an alert when the request times out', async () => {
    const { telegram, submitOrders, getAccount } = await createConnectedShop({ timeoutMs: 1000 });
    telegram.respond = () => new Promise(() => {});

    await submitOrders(1);
    await waitForEmptyQueue();

    expect([telegram.requests.length, (await getAccount()).notificationAlertCount]).toEqual([1, 1]);
  });
});

describe('migrate_to_chat_id', () => {
  async function createShopWithMigratedChat() {
    const shop = await createConnectedShop();
    shop.telegram.respond = ({ chat_id }) =>
      chat_id === '-1001234567890' ? RESPONSES.sent : RESPONSES.migratedTo(-1001234567890);
    return shop;
  }

  it('sends the order to the new chat', async () => {
    const { telegram, submitOrders } = await createShopWithMigratedChat();

    await submitOrders(1);

    await expect.poll(() => telegram.messages).toMatchObject([{ chat_id: '-1001234567890' }]);
  });

  it.each([
    ['an order', (shop) => shop.submitOrders(1)],
    ['a test message', (shop) => shop.owner.post('/notifications/test', {})],
    ['connecting the old id', (shop) => shop.updateStore({ notifyChatId: '-1002' })],
  ])('saves the new id after %s', async (_description, sendMessage) => {
    const shop = await createShopWithMigratedChat();

    await sendMessage(shop);

    await expect.poll(async () => (await shop.getAccount()).store.notifyChatId).toBe('-1001234567890');
  });
});

it.each([
  ['chatNotFound', 'The test message could not be sent. Check the chat ID'],
  ['botRemoved', 'The test message could not be sent. Check the chat ID'],
  ['outage', 'The chat service is unavailable. Try again later'],
  ['wrongToken', 'The chat service is unavailable. Try again later'],
])('reports the response %s to a test message as "%s"', async (responseName, expectedMessage) => {
  const { telegram, owner } = await createConnectedShop();
  telegram.respond = () => RESPONSES[responseName];

  expect((await owner.send('POST', '/notifications/test', {})).body.message).toBe(expectedMessage);
});
