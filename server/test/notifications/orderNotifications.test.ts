import { createFakeNotifier } from '@chanjang/dev/fakeNotifier';
import { createShopFixture } from '@chanjang/dev/test/shopFixture';
import { expect, it, vi } from 'vitest';
import { NotifierRateLimitError } from '../../src/modules/notifications/notifier';
import { scheduleNextAttempts } from '../../src/modules/notifications/queueQueries';
import { buildServerForTest, createIsolatedDatabase } from '../support/isolatedServer';
import { serverClock } from '../support/serverClock';
import { readOrderForm } from '../web/orderForm';

const { database } = await createIsolatedDatabase();

async function createConnectedShop({ runsJobs = true, store = {} } = {}) {
  const notifier = createFakeNotifier();
  const { app, transport } = buildServerForTest({ database, notifier, runsJobs, clock: serverClock });
  const shop = await createShopFixture(transport, store);
  await shop.owner.patch(`/stores/${shop.store.id}`, { notifyChatId: '1001' });
  Object.assign(notifier, { attempts: [], messages: [] });
  return { ...shop, app, notifier, menuDay: await shop.openMenuDay() };
}

async function waitForEmptyQueue() {
  await expect.poll(() => database.selectFrom('pendingNotifications').select('orderId').execute()).toEqual([]);
}

async function createShopWithAlert() {
  const shop = await createConnectedShop();
  shop.notifier.failingChatIds.add('1001');
  const order = await shop.createOrder(shop.menuDay);
  await waitForEmptyQueue();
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

it('announces a counter sale by default', async () => {
  const shop = await createConnectedShop();

  await shop.createOrder(shop.menuDay, { source: 'instore', isCounterSale: true });

  await expect
    .poll(() => shop.notifier.messages)
    .toEqual([{ chatId: '1001', text: 'New order #1 · Guest · 1 item · 6,000 won · Pickup' }]);
});

it('announces other orders while notifiesCounterSales is false', async () => {
  const shop = await createConnectedShop();
  await shop.updateStore({ notifiesCounterSales: false });

  await shop.createOrder(shop.menuDay, { source: 'instore' });

  await expect.poll(() => shop.notifier.messages).toHaveLength(1);
});

it('sends no message for a counter sale while notifiesCounterSales is false', async () => {
  const shop = await createConnectedShop();
  await shop.updateStore({ notifiesCounterSales: false });

  await shop.createOrder(shop.menuDay, { source: 'instore', isCounterSale: true });

  await waitForEmptyQueue();
  expect(shop.notifier.messages).toEqual([]);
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
  await waitForEmptyQueue();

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
  await waitForEmptyQueue();

  expect(notifier.messages).toHaveLength(1);
  expect((await owner.get('/notification-alerts')).alerts).toEqual([]);
});

it('accepts an order while the notifier has not responded', async () => {
  const shop = await createConnectedShop();
  let finishSending;
  const sending = new Promise((resolve) => (finishSending = resolve));
  const send = vi.spyOn(shop.notifier, 'send').mockReturnValue(sending);
  await shop.submitLinkOrder(shop.menuDay);
  await expect.poll(() => send).toHaveBeenCalled();

  const response = await shop.submitLinkOrder(shop.menuDay);
  finishSending();
  await waitForEmptyQueue();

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

it('resumes a pending notification whose job was lost', async () => {
  const shop = await createConnectedShop();
  const order = await shop.createOrder(shop.menuDay);
  await waitForEmptyQueue();
  await database.insertInto('pendingNotifications').values({ storeId: shop.store.id, orderId: order.id }).execute();

  await scheduleNextAttempts(database);

  await expect.poll(() => shop.notifier.messages).toHaveLength(2);
});

it.each([
  [9, 0],
  [10, 1],
])('after %i rate-limited attempts, records %i alerts', async (attemptCount, expectedAlertCount) => {
  const shop = await createConnectedShop();
  const send = vi.spyOn(shop.notifier, 'send');
  for (let index = 0; index < attemptCount; index++) send.mockRejectedValueOnce(new NotifierRateLimitError(0));

  await shop.createOrder(shop.menuDay);
  await waitForEmptyQueue();

  expect((await shop.owner.get('/me')).notificationAlertCount).toBe(expectedAlertCount);
});

it('does not announce a cancelled order on Resend', async () => {
  const { notifier, owner, order } = await createShopWithAlert();
  notifier.failingChatIds.clear();
  await owner.patch(`/orders/${order.id}/status`, { status: 'cancelled' });

  await owner.post(`/notification-alerts/${order.id}/resend`, {});
  await waitForEmptyQueue();

  expect(notifier.messages).toEqual([]);
});

it('lists no alert for a cancelled order', async () => {
  const { owner, order } = await createShopWithAlert();

  await owner.patch(`/orders/${order.id}/status`, { status: 'cancelled' });

  expect((await owner.get('/notification-alerts')).alerts).toEqual([]);
});

it.each([
  ['en', 'New order #1 · Guest · 1 item · 6,000 won · Pickup\nFor Thu, Mar 11'],
  ['ko', '새 주문 #1 · 손님 · 1개 · 6,000원 · 포장\n받는 날: 3월 11일 (목)'],
])('adds the date of an order for tomorrow on a second line in %s', async (locale, expectedText) => {
  const shop = await createConnectedShop({ store: { locale } });

  await shop.createOrder(await shop.openMenuDay({ date: '2027-03-11' }));

  await expect.poll(() => shop.notifier.messages).toMatchObject([{ text: expectedText }]);
});

async function changeQty({ guest }, confirmationPath, qty) {
  const submitForm = readOrderForm(await guest.get(`${confirmationPath}/change`));
  await submitForm({ qty }, { client: guest });
}

it("announces a customer's change", async () => {
  const shop = await createConnectedShop();
  const { confirmationPath } = (await shop.submitLinkOrder(shop.menuDay)).body;

  await changeQty(shop, confirmationPath, '3');

  await expect
    .poll(() => shop.notifier.messages[1]?.text)
    .toBe('Customer changed order #1 · Kim · 3 items · 18,000 won · Pickup');
});

it("announces a customer's cancellation", async () => {
  const shop = await createConnectedShop();
  const { confirmationPath } = (await shop.submitLinkOrder(shop.menuDay)).body;

  await shop.guest.send('POST', `${confirmationPath}/cancel`);

  await expect
    .poll(() => shop.notifier.messages.at(-1)?.text)
    .toBe('Customer cancelled order #1 · Kim · 1 item · 6,000 won · Pickup');
});

it("resends the alert of a customer's cancellation", async () => {
  const shop = await createConnectedShop();
  shop.notifier.failingChatIds.add('1001');
  const { confirmationPath } = (await shop.submitLinkOrder(shop.menuDay)).body;
  await shop.guest.send('POST', `${confirmationPath}/cancel`);
  await waitForEmptyQueue();
  const { alerts } = await shop.owner.get('/notification-alerts');
  shop.notifier.failingChatIds.clear();

  await shop.owner.post(`/notification-alerts/${alerts[0].orderId}/resend`, {});

  await expect.poll(() => shop.notifier.messages).toMatchObject([{ text: expect.stringContaining('cancelled') }]);
});
