import { randomUUID } from 'node:crypto';
import { completeOrder } from '@chanjang/dev/test/moneyEntries';
import { describe, expect, it } from 'vitest';
import { createMoneyShop } from '../support/moneyShop';
import { SAVED_OFFLINE } from '../support/testServer';

describe('a correction', () => {
  it('lowers revenue and money received, and leaves nothing owed', async () => {
    const shop = await createMoneyShop({ cashAmount: 12_000 });

    await shop.sendCorrection({ amount: 8000, refundMethod: 'cash' });

    expect(await shop.getSettlement()).toMatchObject({
      overall: { total: 4000, correctionAmount: 8000, amountOutstanding: 0 },
      refundDue: 0,
      moneyReceived: [{ method: 'cash', paymentAmount: 4000 }],
    });
  });

  it('lowers what is outstanding, then returns prepaid, then refunds', async () => {
    const shop = await createMoneyShop({ prepaidBalance: 3000, cashAmount: 7000 });

    const response = await shop.sendCorrection({ amount: 6000, refundMethod: 'cash' });

    expect(response.body).toMatchObject({ total: 6000, prepaidApplied: 0, payments: [{}, { amount: -1000 }] });
    expect(await shop.getBalance()).toBe(3000);
  });

  it('records the refund of a line that the order lacks if it was saved offline', async () => {
    const { owner, orderPath } = await createMoneyShop({ cashAmount: 12_000 });
    const lines = [{ menuItemId: randomUUID(), qty: 1 }];
    const request = { amount: 6000, reason: 'Spoiled', refundMethod: 'cash', lines };

    const order = await owner.post(`${orderPath}/corrections`, request, SAVED_OFFLINE);

    expect(order).toMatchObject({ total: 6000, amountPaid: 6000 });
  });

  it('does not spend a balance that was topped up later', async () => {
    const shop = await createMoneyShop();
    await shop.owner.post(shop.ledgerPath, { kind: 'top_up', amount: 50_000, method: 'cash' });

    await shop.sendCorrection({ amount: 1000 });

    expect(await shop.getBalance()).toBe(50_000);
  });

  it('leaves a refund due without a refundMethod', async () => {
    const shop = await createMoneyShop({ cashAmount: 12_000 });

    await shop.sendCorrection({ amount: 8000 });

    expect((await shop.getSettlement()).refundDue).toBe(8000);
  });

  it('keeps a refund as credit without changing the sum of the money received', async () => {
    const shop = await createMoneyShop({ cashAmount: 12_000 });

    await shop.sendCorrection({ amount: 8000, refundMethod: 'prepaid' });

    expect(await shop.getBalance()).toBe(8000);
    expect((await shop.getSettlement()).moneyReceived).toMatchObject([
      { method: 'cash', paymentAmount: 12_000 },
      { method: 'other', paymentAmount: -8000, topUpAmount: 8000 },
    ]);
  });

  it("lowers the customer's spending and leaves the stock", async () => {
    const shop = await createMoneyShop();

    await shop.sendCorrection({ amount: 6000, lines: shop.toLines(1) });

    expect((await shop.owner.get(`/customers/${shop.customer.id}`)).totalSpent).toBe(6000);
    expect((await shop.getItem()).orderedQty).toBe(2);
  });

  it('is recorded once for a repeated id', async () => {
    const shop = await createMoneyShop();
    const correction = { id: randomUUID(), amount: 1000 };
    await shop.sendCorrection(correction);

    expect((await shop.sendCorrection(correction)).body.total).toBe(11_000);
  });

  it('is rejected with its own error after a full refund', async () => {
    const shop = await createMoneyShop();
    await shop.sendCorrection({ amount: 12_000 });

    expect((await shop.sendCorrection({ amount: 12_000 })).body.code).toBe('order_fully_corrected');
  });

  it('cannot exceed the total', async () => {
    const shop = await createMoneyShop();

    expect((await shop.sendCorrection({ amount: 12_001 })).body.code).toBe('correction_exceeds_total');
  });

  it('cannot refund a unit twice', async () => {
    const shop = await createMoneyShop();
    await shop.sendCorrection({ amount: 1000, lines: shop.toLines(2) });

    const response = await shop.sendCorrection({ amount: 1000, lines: shop.toLines(1) });

    expect(response.body.code).toBe('correction_exceeds_qty');
  });

  it('needs a completed order', async () => {
    const shop = await createMoneyShop();
    const { id } = await shop.createOrder(shop.menuDay);

    const response = await shop.owner.send('POST', `/orders/${id}/corrections`, { amount: 1000, reason: 'Late' });

    expect(response.body.code).toBe('order_not_completed');
  });

  it('loses its reason when the customer is anonymized', async () => {
    const shop = await createMoneyShop();
    await shop.sendCorrection({ amount: 1000, reason: 'Kim has an allergy' });

    await shop.owner.delete(`/customers/${shop.customer.id}`);

    expect((await shop.owner.get(shop.orderPath)).corrections).toMatchObject([{ amount: 1000, reason: null }]);
  });
});

describe('a completed order', () => {
  const createWalkInOrder = async (shop) => completeOrder(shop.owner, await shop.createOrder(shop.menuDay));

  it('takes a balance that was topped up later', async () => {
    const shop = await createMoneyShop({ cashAmount: 4000 });
    await shop.owner.post(shop.ledgerPath, { kind: 'top_up', amount: 50_000, method: 'cash' });

    await shop.editOrder(shop.order, { applyPrepaid: true });

    expect(await shop.getBalance()).toBe(42_000);
  });

  it('takes a customer if it has none', async () => {
    const shop = await createMoneyShop();

    const response = await shop.editOrder(await createWalkInOrder(shop), { customerId: shop.customer.id });

    expect(response.body).toMatchObject({ status: 'completed', customerName: 'Kim' });
  });

  it('keeps the customer that it has', async () => {
    const shop = await createMoneyShop();

    const response = await shop.editOrder(shop.order, { customerId: (await shop.createCustomer()).id });

    expect(response.body.code).toBe('order_not_editable');
  });

  it('takes no other field together with applyPrepaid', async () => {
    const shop = await createMoneyShop();

    const response = await shop.editOrder(shop.order, { applyPrepaid: true, lines: shop.toLines(1) });

    expect(response.body.code).toBe('order_not_editable');
  });

  it('gives no credit without a customer', async () => {
    const shop = await createMoneyShop();
    const path = `/orders/${(await createWalkInOrder(shop)).id}/payments`;
    await shop.owner.post(path, { amount: 7000, method: 'cash' });

    const response = await shop.owner.send('POST', path, { amount: -1000, method: 'prepaid' });

    expect(response.body.code).toBe('credit_unavailable');
  });
});
