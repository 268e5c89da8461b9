import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMoneyShop } from '../support/moneyShop';
import { SAVED_OFFLINE } from '../support/testServer';

const NOW = '2027-03-10T01:00:00.000Z';
const YESTERDAY = '2027-03-09T01:00:00.000Z';

describe('voiding a payment', () => {
  const getPaymentPath = (order) => `/orders/${order.id}/payments/${order.payments[0].id}`;

  async function createStaffPayment(paidAt) {
    const shop = await createMoneyShop();
    const staff = await shop.addStaff();
    const order = await staff.post(`${shop.orderPath}/payments`, { amount: 1000, method: 'cash', paidAt });
    return { shop, staff, path: getPaymentPath(order) };
  }

  it('keeps it in the history and takes it out of every total', async () => {
    const shop = await createMoneyShop({ cashAmount: 12_000 });

    const order = await shop.owner.delete(getPaymentPath(shop.order));

    expect(order).toMatchObject({ amountPaid: 0, payments: [{ amount: 12_000, voidedAt: NOW }] });
    expect(await shop.getSettlement()).toMatchObject({ overall: { amountOutstanding: 12_000 }, moneyReceived: [] });
  });

  it('changes nothing the second time', async () => {
    const shop = await createMoneyShop({ cashAmount: 5000 });
    await shop.sendPayment({ amount: 7000 });
    await shop.owner.delete(getPaymentPath(shop.order));

    expect((await shop.owner.delete(getPaymentPath(shop.order))).amountPaid).toBe(7000);
  });

  it('is rejected while its refund stands', async () => {
    const shop = await createMoneyShop({ cashAmount: 12_000 });
    await shop.sendCorrection({ amount: 1000, refundMethod: 'cash' });

    expect((await shop.owner.send('DELETE', getPaymentPath(shop.order))).body.code).toBe('payment_has_refund');
  });

  it.each([
    [NOW, 200],
    [YESTERDAY, 403],
  ])('of %s answers %d to the staff member who recorded it', async (paidAt, expectedStatusCode) => {
    const { staff, path } = await createStaffPayment(paidAt);

    expect((await staff.send('DELETE', path)).statusCode).toBe(expectedStatusCode);
  });

  it('answers 403 to other staff', async () => {
    const { shop, path } = await createStaffPayment(NOW);
    const otherStaff = await shop.addStaff('Other');

    expect((await otherStaff.send('DELETE', path)).statusCode).toBe(403);
  });

  it('accepts a void that staff saved offline on the day of the payment', async () => {
    const { staff, path } = await createStaffPayment(YESTERDAY);

    expect((await staff.send('DELETE', `${path}?at=${YESTERDAY}`, undefined, SAVED_OFFLINE)).statusCode).toBe(200);
  });
});

describe('voiding a correction', () => {
  async function createCorrection(refundMethod) {
    const shop = await createMoneyShop({ prepaidBalance: 3000, cashAmount: 9000 });
    const id = randomUUID();
    await shop.sendCorrection({ id, amount: 8000, refundMethod });
    return { shop, path: `${shop.orderPath}/corrections/${id}` };
  }

  it.each(['cash', 'prepaid'])('reverses its returned prepaid and its refund by %s', async (refundMethod) => {
    const { shop, path } = await createCorrection(refundMethod);

    expect(await shop.owner.delete(path)).toMatchObject({ total: 12_000, prepaidApplied: 3000, amountPaid: 9000 });
    expect(await shop.getBalance()).toBe(0);
    expect((await shop.getSettlement()).moneyReceived).toMatchObject([{ paymentAmount: 9000, topUpAmount: 3000 }]);
  });

  it('is rejected once its credit has been spent', async () => {
    const { shop, path } = await createCorrection('prepaid');
    await shop.createOrder(shop.menuDay, { customerId: shop.customer.id });

    expect((await shop.owner.send('DELETE', path)).body.code).toBe('insufficient_balance');
  });
});

describe('voiding a ledger entry', () => {
  async function createEntry(fields, shopOptions?) {
    const shop = await createMoneyShop(shopOptions);
    const id = randomUUID();
    await shop.owner.post(shop.ledgerPath, { id, method: 'card', ...fields });
    return { shop, path: `${shop.ledgerPath}/${id}` };
  }

  it('removes a top-up and its bonus from the balance and the money received', async () => {
    const { shop, path } = await createEntry({ kind: 'top_up', amount: 500_000, bonus: 5000 });

    await shop.owner.delete(path);

    expect((await shop.owner.get(shop.ledgerPath)).entries).toMatchObject([
      { kind: 'void', amount: -505_000, balance: 0, voidedAt: null },
      { kind: 'bonus', voidedAt: NOW },
      { kind: 'top_up', voidedAt: NOW },
    ]);
    expect((await shop.getSettlement()).moneyReceived).toEqual([]);
  });

  it('returns a withdrawal to the balance once', async () => {
    const { shop, path } = await createEntry({ kind: 'withdrawal', amount: 8000 }, { prepaidBalance: 20_000 });
    await shop.owner.delete(path);

    expect((await shop.owner.delete(path)).prepaidBalance).toBe(8000);
  });

  it('is rejected for a top-up that has been spent', async () => {
    const { shop, path } = await createEntry({ kind: 'top_up', amount: 10_000 });
    await shop.createOrder(shop.menuDay, { customerId: shop.customer.id });

    expect((await shop.owner.send('DELETE', path)).body.code).toBe('insufficient_balance');
  });

  it('takes the top-up of a merged record from the remaining customer', async () => {
    const { shop, path } = await createEntry({ kind: 'top_up', amount: 10_000 });
    const { id } = await shop.createCustomer({ prepaidBalance: 500 });
    await shop.owner.post(`/customers/${id}/merge`, { sourceId: shop.customer.id });

    expect(await shop.owner.delete(path)).toMatchObject({ id, prepaidBalance: 500 });
  });

  it('is rejected for the credit of a refund', async () => {
    const shop = await createMoneyShop({ cashAmount: 13_000 });
    await shop.sendPayment({ amount: -1000, method: 'prepaid' });
    const { entries } = await shop.owner.get(shop.ledgerPath);

    const response = await shop.owner.send('DELETE', `${shop.ledgerPath}/${entries[0].id}`);

    expect(response.body.code).toBe('entry_not_voidable');
  });
});
