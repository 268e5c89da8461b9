import { createFakeNotifier } from '@chanjang/dev/fakeNotifier';
import { createShopFixture } from '@chanjang/dev/test/shopFixture';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { NotifierRateLimitError } from '../../src/modules/notifications/notifier';
import { buildServerForTest, createIsolatedDatabase } from '../support/isolatedServer';

const { database } = await createIsolatedDatabase();

async function createConnectedShop({ runsJobs = true, store = {} } = {}) {
  const notifier = createFakeNotifier();
  const { app, transport } = buildServerForTest({ database, notifier, runsJobs });
  const shop = await createShopFixture(transport, store);
  await shop.owner.patch(`/stores/${shop.store.id}`, { notifyChatId: '1001' });
  Object.assign(notifier, { attempts: [], messages: [] });
  return { ...shop, app, notifier, menuDay: await shop.openMenuDay() };
}

async function waitForEmptyJobQueue() {
  const listJobs = async () => (await sql`select from graphile_worker.jobs`.execute(database)).rows;
  await expect.poll(listJobs).toEqual([]);
}

async function createShopWithAlert() {
  const shop = await createConnectedShop();
  shop.notifier.failingChatIds.add('1001');
  const order = await shop.createOrder(shop.menuDay);
  await waitForEmptyJobQueue();
  return { ...shop, order };
}

it('acceptance check 10: a new order sends a chat message in the stated format', async () => {
  const shop = await createConnectedShop();
  for (let index = 0; index < 11; index++) await shop.createOrder(shop.menuDay);

  await shop.submitLinkOrder(shop.menuDay, { name: 'Kim', qty: 3, fulfilment: 'delivery', address: '중동 1' });

  await expect
    .poll(() => shop.notifier.messages)
    .toContainEqual({ chatId: '1001', text: 'New order #12 · Kim · 3 items · 18,000 won · Delivery' });
});

it.each([
  ['en', 'New order #1 · Guest · 1 item · 6,000 won · Pickup'],
  ['ko', '새 주문 #1 · 손님 · 1개 · 6,000원 · 포장'],
])('announces a manual order without a customer in %s', async (locale, expectedText) => {
  const shop = await createConnectedShop({ store: { locale } });

  await shop.createOrder(shop.menuDay);

  await expect.poll(() => shop.notifier.messages).toMatchObject([{ text: expectedText }]);
});

it("keeps a customer's name on one line, as plain text", async () => {
  const shop = await createConnectedShop();

  await shop.submitLinkOrder(shop.menuDay, { name: '<b>Kim</b>\n\u2028New order' });

  await expect
    .poll(() => shop.notifier.messages[0]?.text)
    .toBe('New order #1 · <b>Kim</b> New order · 1 item · 6,000 won · Pickup');
});

it('sends one message for an order that is submitted twice', async () => {
  const shop = await createConnectedShop();

  await shop.createOrder(shop.menuDay, {}, { 'idempotency-key': 'key-1' });
  await shop.createOrder(shop.menuDay, {}, { 'idempotency-key': 'key-1' });
  await waitForEmptyJobQueue();

  expect(shop.notifier.messages).toHaveLength(1);
});

it('makes one attempt and three retries, and then records an alert', async () => {
  const { notifier, owner } = await createShopWithAlert();

  expect(notifier.attempts).toHaveLength(4);
  expect((await owner.get('/notification-alerts')).alerts).toMatchObject([
    { text: 'New order #1 · Guest · 1 item · 6,000 won · Pickup' },
  ]);
});

it("counts alerts in the owner's account", async () => {
  const { owner } = await createShopWithAlert();

  expect((await owner.get('/me')).notificationAlertCount).toBe(1);
});

it('sends the message and removes the alert on Resend', async () => {
  const { notifier, owner, order } = await createShopWithAlert();
  notifier.failingChatIds.clear();

  await owner.post(`/notification-alerts/${order.id}/resend`, {});
  await waitForEmptyJobQueue();

  expect(notifier.messages).toHaveLength(1);
  expect((await owner.get('/notification-alerts')).alerts).toEqual([]);
});

it('delivers a burst of 100 orders although the first 500 attempts are rate limited', async () => {
  const shop = await createConnectedShop();
  const send = vi.spyOn(shop.notifier, 'send');
  for (let index = 0; index < 500; index++) send.mockRejectedValueOnce(new NotifierRateLimitError(0));

  await Promise.all(Array.from({ length: 100 }, () => shop.submitLinkOrder(shop.menuDay)));
  await waitForEmptyJobQueue();

  expect(shop.notifier.messages).toHaveLength(100);
});

it('answers an order while the notifier has not responded', async () => {
  const shop = await createConnectedShop();
  let finishSending;
  const sending = new Promise((resolve) => (finishSending = resolve));
  const send = vi.spyOn(shop.notifier, 'send').mockReturnValue(sending);
  await shop.submitLinkOrder(shop.menuDay);
  await expect.poll(() => send).toHaveBeenCalled();

  const response = await shop.submitLinkOrder(shop.menuDay);
  finishSending();
  await waitForEmptyJobQueue();

  expect(response.body.number).toBe(2);
});

it('sends a pending message after a restart', async () => {
  const shop = await createConnectedShop({ runsJobs: false });
  await shop.createOrder(shop.menuDay);
  await shop.app.close();

  const notifier = createFakeNotifier();
  await buildServerForTest({ database, notifier, runsJobs: true }).app.ready();

  await expect.poll(() => notifier.messages).toHaveLength(1);
});

it("postpones a rate-limited message by the service's retry delay", async () => {
  const shop = await createConnectedShop();
  vi.spyOn(shop.notifier, 'send').mockRejectedValueOnce(new NotifierRateLimitError(600_000));
  const removePostponedJobs = sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where run_at between now() + interval '9 minutes' and now() + interval '10 minutes'
    ))`;

  await shop.createOrder(shop.menuDay);

  await expect.poll(async () => (await removePostponedJobs.execute(database)).rows).toHaveLength(1);
});
