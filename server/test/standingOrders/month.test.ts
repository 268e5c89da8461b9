import { addCalendarDays, toTimestamp } from '@chanjang/core';
import { listInvariantViolations } from '@chanjang/dev/test/storeInvariants';
import { expect, it } from 'vitest';
import { database, setTime } from '../support/testServer';
import { createStandingShop } from './standingShop';

/** Opens each menu on the evening before its date. */
async function openMenuDays(shop, firstDate, lastDate) {
  for (let date = firstDate; date <= lastDate; date = addCalendarDays(date, 1)) {
    setTime(toTimestamp(addCalendarDays(date, -1), '18:00'));
    await shop.openLunchboxDay(date);
  }
}

async function findOrder(shop, customer, date) {
  return (await shop.listOrders(date)).find((order) => order.customerId === customer.id);
}

async function payAndRefund({ owner }, order, refundAmount) {
  await owner.post(`/orders/${order.id}/payments`, { amount: order.total, method: 'cash' });
  for (const status of ['confirmed', 'ready', 'completed']) await owner.patch(`/orders/${order.id}/status`, { status });
  await owner.post(`/orders/${order.id}/corrections`, {
    amount: refundAmount,
    reason: 'Spilled',
    refundMethod: 'cash',
  });
}

// March 2027 has 23 weekdays, of which 14 are a Monday, Wednesday or Friday. Monday the 1st is a public holiday.
it('bills two offices for a month in which nobody enters an order', async () => {
  setTime('2027-02-28T01:00:00.000Z');
  const shop = await createStandingShop({ store: { defaultDeliveryFee: 3000 } });
  const { owner, dish: lunchbox, office: hanbit } = shop;
  const daon = await shop.createCustomer({ name: 'Daon' });
  const soup = await owner.post('/dishes', { name: 'Soup', price: 2000 });
  const hanbitLine = { dishId: lunchbox.id, qty: 12, customUnitPrice: 7000 };
  const hanbitSchedule = await shop.createStandingOrder({
    startsOn: '2027-03-01',
    fulfilment: 'delivery',
    lines: [hanbitLine],
  });
  await shop.createStandingOrder({
    customerId: daon.id,
    startsOn: '2027-03-01',
    weekdays: [1, 3, 5],
    skipsHolidays: false,
    lines: [
      { dishId: lunchbox.id, qty: 5 },
      { dishId: soup.id, qty: 5 },
    ],
  });

  await openMenuDays(shop, '2027-03-01', '2027-03-17');
  await payAndRefund(shop, await findOrder(shop, daon, '2027-03-15'), 8000);
  await shop.updateStandingOrder(hanbitSchedule, { addedSkippedDates: ['2027-03-17'], updatesOrders: true });
  await openMenuDays(shop, '2027-03-18', '2027-03-22');
  await shop.updateStandingOrder(hanbitSchedule, { lines: [{ ...hanbitLine, qty: 15 }], updatesOrders: true });
  await openMenuDays(shop, '2027-03-23', '2027-04-01');

  const getStatement = ({ id }) => owner.get(`/customers/${id}/statement?from=2027-03-01&to=2027-03-31`);
  // 13 days × (12 × 7,000 + 3,000) + 8 days × (15 × 7,000 + 3,000)
  expect(await getStatement(hanbit)).toMatchObject({
    orders: { length: 21 },
    total: 1_995_000,
    amountOutstanding: 1_995_000,
  });
  // 14 days × 50,000 − 8,000, of which 13 days are unpaid
  expect(await getStatement(daon)).toMatchObject({
    orders: { length: 14 },
    total: 692_000,
    amountOutstanding: 650_000,
  });
  expect(await listInvariantViolations(database, shop.store.id)).toEqual([]);
});
