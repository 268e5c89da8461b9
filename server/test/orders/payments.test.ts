import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createMoneyShop } from '../support/moneyShop';
import { createOpenShop } from '../support/openShop';
import { SAVED_OFFLINE } from '../support/testServer';

async function createUnpaidOrder() {
  const shop = await createOpenShop();
  const order = await shop.createOrder(shop.menuDay);
  const sendPayment = (amount, id?) =>
    shop.owner.send('POST', `/orders/${order.id}/payments`, { id, amount, method: 'cash' });
  return { shop, order, sendPayment };
}

it('adds up partial payments', async () => {
  const { sendPayment } = await createUnpaidOrder();
  await sendPayment(1000);

  expect((await sendPayment(2000)).body).toMatchObject({
    amountPaid: 3000,
    payments: [{ amount: 1000 }, { amount: 2000 }],
  });
});

it('records no payment when an order is completed', async () => {
  const { shop, order } = await createUnpaidOrder();

  for (const status of ['confirmed', 'ready', 'completed']) await shop.changeStatus(order, status);

  expect(await shop.listOrders()).toMatchObject([{ status: 'completed', amountPaid: 0 }]);
});

it('records a refund on a cancelled order', async () => {
  const { shop, order, sendPayment } = await createUnpaidOrder();
  await sendPayment(6000);
  await shop.changeStatus(order, 'cancelled');

  expect((await sendPayment(-6000)).body.amountPaid).toBe(0);
});

it('rejects a refund above the amount paid', async () => {
  const { sendPayment } = await createUnpaidOrder();
  await sendPayment(1000);

  expect((await sendPayment(-1001)).body.message).toBe('At most 1,000 won can be refunded');
});

it('records a repeated payment id once', async () => {
  const { sendPayment } = await createUnpaidOrder();
  const id = randomUUID();
  await sendPayment(6000, id);

  expect((await sendPayment(6000, id)).body.amountPaid).toBe(6000);
});

it('records a payment on a completed order', async () => {
  const { shop, order, sendPayment } = await createUnpaidOrder();
  for (const status of ['confirmed', 'ready', 'completed']) await shop.changeStatus(order, status);

  expect((await sendPayment(6000)).body).toMatchObject({ status: 'completed', amountPaid: 6000 });
});

it.each([
  ['an API client', {}, '2027-03-09T01:00:00.000Z', '2027-03-09T01:00:00.000Z'],
  ['a device that is online', { 'x-mutation-sequence': 1 }, '2027-03-09T01:00:00.000Z', '2027-03-10T01:00:00.000Z'],
  [
    'a device that was offline',
    { 'x-mutation-sequence': 1, ...SAVED_OFFLINE },
    '2027-03-09T01:00:00.000Z',
    '2027-03-09T01:00:00.000Z',
  ],
  ['a device whose clock is ahead', SAVED_OFFLINE, '2030-01-01T01:00:00.000Z', '2027-03-10T01:00:00.000Z'],
])('dates the payment of %s', async (_client, headers, paidAt, expectedPaidAt) => {
  const shop = await createOpenShop();
  const { id } = await shop.createOrder(shop.menuDay);

  const order = await shop.owner.post(`/orders/${id}/payments`, { amount: 1000, method: 'cash', paidAt }, headers);

  expect(order.payments[0].paidAt).toBe(expectedPaidAt);
});

it.each([
  ['the same full payment', 12_000, {}, 12_000],
  ['the same part payment', 6000, {}, 12_000],
  ['another method', 12_000, { method: 'card' }, 24_000],
  ['another amount', 12_000, { amount: 11_000 }, 23_000],
  ['a payment that it has seen', 12_000, { expectedAmountPaid: 12_000 }, 24_000],
  ['no expectedAmountPaid', 12_000, { expectedAmountPaid: undefined }, 24_000],
])('applies the duplicate rule when a second device sends %s', async (_title, amount, fields, expectedSum) => {
  const { sendPayment } = await createMoneyShop();
  await sendPayment({ amount, expectedAmountPaid: 0 });

  expect((await sendPayment({ amount, expectedAmountPaid: 0, ...fields })).body.amountPaid).toBe(expectedSum);
});

it('records a refund once when two devices send it', async () => {
  const { sendPayment } = await createMoneyShop({ cashAmount: 15_000 });
  const refund = { amount: -3000, expectedAmountPaid: 15_000 };
  await sendPayment(refund);

  expect((await sendPayment(refund)).body.amountPaid).toBe(12_000);
});

it('lists top-ups net of withdrawals as money received', async () => {
  const shop = await createMoneyShop({ prepaidBalance: 50_000 });

  await shop.owner.post(shop.ledgerPath, { kind: 'withdrawal', amount: 38_000, method: 'cash' });

  expect((await shop.getSettlement()).moneyReceived).toMatchObject([{ method: 'cash', topUpAmount: 12_000 }]);
});
