import { calculateCashReceiptDue } from '@chanjang/core';
import { expect, it } from 'vitest';
import { createMoneyShop } from '../support/moneyShop';

/** A shop with a completed order of 12,000 won that has a cashReceiptNumber. */
async function createReceiptShop(options = { cashAmount: 12_000 }) {
  const shop = await createMoneyShop(options);
  await shop.editOrder(shop.order, { cashReceiptNumber: '01012345678' });
  return {
    ...shop,
    recordReceipt: (amount) => shop.owner.put(`${shop.orderPath}/cash-receipt`, { amount }),
    listDueAmounts: async () => (await shop.owner.get('/cash-receipts')).orders.map(calculateCashReceiptDue),
  };
}

it.each([
  ['cash', [12_000]],
  ['transfer', [12_000]],
  ['card', []],
])('after a payment by %s, lists the amounts %j', async (method, expectedAmounts) => {
  const shop = await createReceiptShop({ cashAmount: 0 });

  await shop.sendPayment({ amount: 12_000, method });

  expect(await shop.listDueAmounts()).toEqual(expectedAmounts);
});

it('omits an order without a number', async () => {
  const shop = await createMoneyShop({ cashAmount: 12_000 });

  expect((await shop.owner.get('/cash-receipts')).orders).toEqual([]);
});

it('leaves an overpayment out of the amount', async () => {
  const shop = await createReceiptShop({ cashAmount: 15_000 });

  expect(await shop.listDueAmounts()).toEqual([12_000]);
});

it('omits a receipt that was issued, also when two devices record it', async () => {
  const shop = await createReceiptShop();

  await shop.recordReceipt(12_000);
  await shop.recordReceipt(12_000);

  expect(await shop.listDueAmounts()).toEqual([]);
});

it('lists the refunded amount of an issued receipt to cancel', async () => {
  const shop = await createReceiptShop();
  await shop.recordReceipt(12_000);

  await shop.sendCorrection({ amount: 6000, refundMethod: 'cash' });

  expect(await shop.listDueAmounts()).toEqual([-6000]);
});

it('lists an issued receipt to cancel when its payment is voided', async () => {
  const shop = await createReceiptShop();
  await shop.recordReceipt(12_000);

  await shop.owner.delete(`${shop.orderPath}/payments/${shop.order.payments[0].id}`);

  expect(await shop.listDueAmounts()).toEqual([-12_000]);
});

it('omits the order of an anonymized customer', async () => {
  const shop = await createReceiptShop();

  await shop.owner.delete(`/customers/${shop.customer.id}`);

  expect(await shop.listDueAmounts()).toEqual([]);
});
