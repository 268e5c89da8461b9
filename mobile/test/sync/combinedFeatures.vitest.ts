import { randomBytes, randomUUID } from 'node:crypto';
import {
  buildCorrectionMutation,
  buildCounterSaleMutations,
  buildPaymentMutations,
  generateLinkToken,
  generateTemporaryNumber,
  parseOrderMessage,
  proposeEdits,
} from '@chanjang/core';
import { buildBundleMenuFields } from '@chanjang/dev/test/shopFixture';
import { createDeposit } from '@chanjang/dev/test/deposits';
import { createOwedShop, DEPOSIT_TIME } from '@chanjang/server/test/deposits/depositShop';
import { createStandingShop, THURSDAY } from '@chanjang/server/test/standingOrders/standingShop';
import { createShop } from '@chanjang/server/test/support/testServer';
import { describe, expect, it } from 'vitest';
import { buildMenuIndex } from '../../../core/src/paste/order/menuIndex';
import { buildNewOrder, buildOrderEdit } from './support/mutationInputs';
import { startPhone } from './support/startPhone';
import { startShopPhone } from './support/startShopPhone';

function getSettlement({ owner, today }) {
  return owner.get(`/settlement?from=${today}&to=${today}`);
}

it("pays a pasted and changed bundle order with a relative's deposit", async () => {
  const shop = await createShop();
  const { items } = await shop.openMenuDay(buildBundleMenuFields());
  const customer = await shop.createCustomer({ name: '도담맘' });
  const phone = await startPhone(shop.owner);
  phone.goOffline();
  const { lines } = parseOrderMessage('Spinach 2개 Radish 1개요', items);
  await phone.saveMutation(buildNewOrder(phone, { customerId: customer.id, lines }));
  const [order] = phone.getDay().orders;
  const [edit] = proposeEdits('Sprouts 하나 추가요', order, { menuIndex: buildMenuIndex(items), isRewrite: false });
  await phone.saveMutation(buildOrderEdit(phone, order, { lines: edit.lines }));
  await phone.syncChanges();
  const deposit = await createDeposit(shop.owner, { depositedAt: DEPOSIT_TIME, payerName: '이철수', amount: 13_500 });

  await shop.owner.post(`/deposits/${deposit.id}/allocations`, deposit.suggestions[0]);

  expect((await getSettlement(shop)).overall).toMatchObject({ total: 13_500, discount: 500, amountOutstanding: 0 });
});

describe('a refund of a counter sale', () => {
  function getAuthorship(phone) {
    return { by: phone.getSessionState().account.member.userId, at: phone.getCurrentTime() };
  }

  /** Sells two portions for 12,000 won in cash. */
  async function sellOffline() {
    const { shop, phone, menu, item } = await startShopPhone();
    phone.goOffline();
    const basket = { menus: [menu], qtyByItemId: { [item.id]: 2 }, customer: null, store: shop.store };
    const idGenerators = { generateId: randomUUID, createTemporaryNumber: () => generateTemporaryNumber(randomBytes) };
    await phone.saveMutation(
      buildCounterSaleMutations({ ...basket, authorship: getAuthorship(phone) }, 'cash', idGenerators),
    );
    return { shop, phone };
  }

  function refundOnePortion(phone) {
    const [order] = phone.getDay().orders;
    const lines = [{ menuItemId: order.lines[0].menuItemId, qty: 1 }];
    const request = { id: randomUUID(), amount: 6000, reason: 'Spoiled', refundMethod: 'cash', lines };
    return phone.saveMutation(buildCorrectionMutation(order, request, getAuthorship(phone)));
  }

  it('lowers revenue and cash when the sale is still queued', async () => {
    const { shop, phone } = await sellOffline();
    await refundOnePortion(phone);

    await phone.syncChanges();

    expect(await getSettlement(shop)).toMatchObject({
      overall: { total: 6000, amountOutstanding: 0 },
      refundDue: 0,
      moneyReceived: [{ method: 'cash', paymentAmount: 6000 }],
    });
  });

  it('gives a conflict when another phone has also refunded it', async () => {
    const { shop, phone } = await sellOffline();
    await phone.syncChanges();
    phone.goOffline();
    await refundOnePortion(await startPhone(shop.owner));
    await refundOnePortion(phone);

    await phone.syncChanges();

    expect(phone.getQueueState().conflicts).toMatchObject([{ kind: 'total' }]);
  });
});

it('bills the remaining customer when an offline phone creates the due order of a merged one', async () => {
  const shop = await createStandingShop();
  await shop.createStandingOrder();
  const target = await shop.createCustomer({ name: 'Hanbit Ltd' });
  const phone = await startPhone(shop.owner);
  phone.goOffline();
  await shop.owner.post(`/customers/${target.id}/merge`, { sourceId: shop.office.id });
  const body = { linkToken: generateLinkToken(randomBytes) };
  await phone.saveMutation({ type: 'createDueOrders', date: THURSDAY, body });

  await phone.syncChanges();

  const statement = await shop.owner.get(`/customers/${target.id}/statement?from=${THURSDAY}&to=${THURSDAY}`);
  expect(statement.orders).toMatchObject([{ customerId: target.id, total: 80_000 }]);
});

it('counts a deposit once when its voided payment is confirmed again and also recorded offline', async () => {
  const { deposit, order, ...shop } = await createOwedShop();
  const confirmDeposit = () => shop.owner.post('/deposits/confirm', { depositIds: [deposit.id] });
  await confirmDeposit();
  const [payment] = (await shop.getOrder(order)).payments;
  await shop.owner.delete(`/orders/${order.id}/payments/${payment.id}`);
  const phone = await startPhone(shop.owner);
  phone.goOffline();
  const transfer = { amount: 12_000, method: 'transfer', paidAt: phone.getCurrentTime() };
  await phone.saveMutation(buildPaymentMutations(phone.getDay().orders[0], transfer, randomUUID));
  await confirmDeposit();

  await phone.syncChanges();

  expect((await shop.getDeposit(deposit)).status).toBe('matched');
  expect((await getSettlement(shop)).moneyReceived).toMatchObject([{ method: 'transfer', paymentAmount: 12_000 }]);
});
