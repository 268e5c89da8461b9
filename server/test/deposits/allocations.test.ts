import { completeOrder } from '@chanjang/dev/test/moneyEntries';
import { listInvariantViolations } from '@chanjang/dev/test/storeInvariants';
import { describe, expect, it } from 'vitest';
import { setTime } from '../support/serverClock';
import { database } from '../support/testServer';
import { createDepositShop, createOwedShop, DEPOSIT_TIME } from './depositShop';

const NEXT_DAY = '2027-03-11T01:00:00.000Z';
const TRANSFER = { amount: 12_000, method: 'transfer' };

describe('allocating a deposit', () => {
  it("records a transfer at the deposit's time", async () => {
    const shop = await createOwedShop();

    const response = await shop.payOrder();

    expect(response.body).toMatchObject({ status: 'matched', allocations: [{ customerName: '한솔비' }] });
    expect((await shop.getOrder(shop.order)).payments).toMatchObject([{ ...TRANSFER, paidAt: DEPOSIT_TIME }]);
  });

  it("keeps an excess as a top-up at the deposit's time", async () => {
    const { sendAllocation, deposit, owner, customer } = await createOwedShop({ amount: 20_000 });

    await sendAllocation(deposit, deposit.suggestions[0]);

    const { entries } = await owner.get(`/customers/${customer.id}/prepaid-entries`);
    expect(entries).toMatchObject([{ kind: 'top_up', amount: 8000, method: 'transfer', createdAt: DEPOSIT_TIME }]);
  });

  it("settles last month's orders of an office and leaves this month's", async () => {
    const shop = await createDepositShop();
    const { id: customerId } = await shop.createCustomer({ name: '(주)한빛건설' });
    for (const date of ['2027-02-01', '2027-02-15', '2027-02-26', '2027-03-02']) {
      await shop.createOrder(await shop.openMenuDay({ date }), { customerId, qty: 10 });
    }
    const deposit = await shop.createDeposit('주식회사한빛건설', 180_000);

    await shop.sendAllocation(deposit, deposit.suggestions[0]);

    const { orders } = await shop.owner.get(`/unpaid-orders?customerId=${customerId}`);
    expect(orders).toMatchObject([{ businessDate: '2027-03-02', amountPaid: 0 }]);
  });

  it.each([11_000, 13_000])('rejects %i won for a deposit of 12,000', async (amount) => {
    const shop = await createOwedShop();

    expect((await shop.payOrder({ amount })).body.code).toBe('allocation_sum_mismatch');
  });

  it.each([
    [
      'paid in cash',
      ({ owner, order }) => owner.post(`/orders/${order.id}/payments`, { amount: 12_000, method: 'cash' }),
    ],
    ['cancelled', ({ changeStatus, order }) => changeStatus(order, 'cancelled')],
  ])('rejects an order that was %s meanwhile', async (_change, changeOrder) => {
    const shop = await createOwedShop();
    await changeOrder(shop);

    expect((await shop.payOrder()).body.code).toBe('allocation_outdated');
  });

  it('lets only one of two phones allocate it', async () => {
    const { payOrder, addOrder } = await createOwedShop();
    const otherOrder = await addOrder();

    const responses = await Promise.all([payOrder(), payOrder({ orderId: otherOrder.id })]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });
});

describe('confirming certain matches', () => {
  it('pays an order once when two phones confirm together', async () => {
    const { owner, order, getOrder } = await createOwedShop();
    const { certainDepositIds: depositIds } = await owner.get('/deposits?status=unmatched');

    await Promise.all([1, 2].map(() => owner.post('/deposits/confirm', { depositIds })));

    expect((await getOrder(order)).payments).toMatchObject([TRANSFER]);
  });

  it('skips a match that is no longer certain', async () => {
    const { owner, deposit, addOrder } = await createOwedShop();
    await addOrder();

    expect(await owner.post('/deposits/confirm', { depositIds: [deposit.id] })).toEqual({ matchedCount: 0 });
  });
});

describe('a transfer that was recorded by hand', () => {
  it('is linked and not paid again', async () => {
    const shop = await createOwedShop();
    await shop.owner.post(`/orders/${shop.order.id}/payments`, TRANSFER);

    expect((await shop.payOrder()).body.status).toBe('matched');
    expect((await shop.getOrder(shop.order)).payments).toHaveLength(1);
  });

  it('is linked to one deposit only', async () => {
    const shop = await createOwedShop();
    await shop.owner.post(`/orders/${shop.order.id}/payments`, TRANSFER);
    await shop.payOrder();

    expect((await shop.createDeposit('한솔비', 12_000)).suggestions).toMatchObject([{ reason: 'top_up' }]);
  });

  it('is not linked when isRecorded is false', async () => {
    const shop = await createOwedShop({ amount: 6000 });
    await shop.owner.post(`/orders/${shop.order.id}/payments`, { ...TRANSFER, amount: 6000 });

    await shop.payOrder({ isRecorded: false });

    expect((await shop.getOrder(shop.order)).amountPaid).toBe(12_000);
  });

  it('is linked and not added again if it is a top-up', async () => {
    const { owner, customer, deposit, sendAllocation, getCustomer } = await createOwedShop();
    await owner.post(`/customers/${customer.id}/prepaid-entries`, { kind: 'top_up', ...TRANSFER });

    const response = await sendAllocation(deposit, { topUp: { customerId: customer.id, amount: 12_000 } });

    expect(response.body.status).toBe('matched');
    expect((await getCustomer(customer)).prepaidBalance).toBe(12_000);
  });

  it('is the first choice for a customer that staff have searched for', async () => {
    const { owner, order, deposit, customer } = await createOwedShop({ payerName: '박철수' });
    await owner.post(`/orders/${order.id}/payments`, TRANSFER);

    const { suggestions } = await owner.get(`/deposits/${deposit.id}/choices?customerId=${customer.id}`);

    expect(suggestions).toMatchObject([{ reason: 'recorded', orders: [{ orderId: order.id }] }]);
  });

  it('stays when the link is undone', async () => {
    const shop = await createOwedShop();
    await shop.owner.post(`/orders/${shop.order.id}/payments`, TRANSFER);
    await shop.payOrder();

    expect((await shop.sendUndo(shop.deposit)).body.status).toBe('unmatched');
    expect((await shop.getOrder(shop.order)).amountPaid).toBe(12_000);
  });
});

describe.each([
  ['an open order', async () => undefined],
  ['a completed order', ({ owner, order }) => completeOrder(owner, order)],
])('the shortfall of %s', (_order, prepareOrder) => {
  it('can be waived', async () => {
    const shop = await createOwedShop({ amount: 11_500 });
    await prepareOrder(shop);

    await shop.payOrder({ waivedAmount: 500 });

    expect(await shop.getOrder(shop.order)).toMatchObject({ total: 11_500, amountPaid: 11_500, correctionAmount: 500 });
  });

  it('is owed again after an undo', async () => {
    const shop = await createOwedShop({ amount: 11_500 });
    await prepareOrder(shop);
    await shop.payOrder({ waivedAmount: 500 });

    await shop.sendUndo(shop.deposit);

    expect(await shop.getOrder(shop.order)).toMatchObject({ total: 12_000, amountPaid: 0 });
  });
});

describe('undoing an allocation', () => {
  it('takes back its waiver from an order that has since been completed', async () => {
    const shop = await createOwedShop({ amount: 11_500 });
    await shop.payOrder({ waivedAmount: 500 });
    await completeOrder(shop.owner, shop.order);

    await shop.sendUndo(shop.deposit);

    expect(await shop.getOrder(shop.order)).toMatchObject({ total: 12_000, amountPaid: 0 });
  });

  it('voids its payment and its top-up', async () => {
    const { deposit, order, customer, ...shop } = await createOwedShop({ amount: 20_000 });
    await shop.sendAllocation(deposit, deposit.suggestions[0]);

    const response = await shop.sendUndo(deposit);

    expect(response.body).toMatchObject({ status: 'unmatched', remainingAmount: 20_000, allocations: [] });
    expect((await shop.getOrder(order)).amountPaid).toBe(0);
    expect((await shop.getCustomer(customer)).prepaidBalance).toBe(0);
    expect(await listInvariantViolations(database, shop.store.id)).toEqual([]);
  });

  it('changes nothing if its top-up has been spent', async () => {
    const { deposit, order, ...shop } = await createOwedShop({ amount: 20_000 });
    await shop.sendAllocation(deposit, deposit.suggestions[0]);
    await shop.addOrder();

    expect((await shop.sendUndo(deposit)).body.code).toBe('insufficient_balance');
    expect((await shop.getOrder(order)).amountPaid).toBe(12_000);
  });

  it("is open to staff on the day on which they allocated yesterday's deposit", async () => {
    const shop = await createOwedShop();
    const staff = await shop.addStaff();
    setTime(NEXT_DAY);
    await shop.payOrder({}, staff);

    expect((await shop.sendUndo(shop.deposit, staff)).body.status).toBe('unmatched');
  });

  it('needs the owner on a later day', async () => {
    const shop = await createOwedShop();
    const staff = await shop.addStaff();
    await shop.payOrder({}, staff);
    setTime(NEXT_DAY);

    expect((await shop.sendUndo(shop.deposit, staff)).body.code).toBe('owner_required');
  });

  it('frees the money of an order that was cancelled afterwards', async () => {
    const shop = await createOwedShop();
    await shop.payOrder();
    await shop.changeStatus(shop.order, 'cancelled');
    const newOrder = await shop.addOrder();

    const { body } = await shop.sendUndo(shop.deposit);

    expect(body.suggestions).toMatchObject([{ isCertain: true, orders: [{ orderId: newOrder.id }] }]);
  });
});

describe('a void outside Deposits', () => {
  it('makes the amount of that payment unmatched again', async () => {
    const { deposit, order, ...shop } = await createOwedShop({ amount: 18_000 });
    await shop.addOrder(1);
    await shop.owner.post('/deposits/confirm', { depositIds: [deposit.id] });
    const [payment] = (await shop.getOrder(order)).payments;

    await shop.owner.delete(`/orders/${order.id}/payments/${payment.id}`);

    expect(await shop.getDeposit(deposit)).toMatchObject({ status: 'unmatched', remainingAmount: 12_000 });
    expect(await listInvariantViolations(database, shop.store.id)).toEqual([]);
  });

  it('makes the amount of that top-up unmatched again', async () => {
    const { deposit, customer, owner, ...shop } = await createOwedShop({ amount: 20_000 });
    await shop.sendAllocation(deposit, deposit.suggestions[0]);
    const { entries } = await owner.get(`/customers/${customer.id}/prepaid-entries`);

    await owner.delete(`/customers/${customer.id}/prepaid-entries/${entries[0].id}`);

    expect(await owner.get('/deposits/summary')).toEqual({ unmatchedCount: 1, unmatchedAmount: 8000 });
  });
});

it('does not pay again when an offline phone later records the same transfer', async () => {
  const shop = await createOwedShop();
  await shop.payOrder();

  const order = await shop.owner.post(`/orders/${shop.order.id}/payments`, { ...TRANSFER, expectedAmountPaid: 0 });

  expect(order.amountPaid).toBe(12_000);
});
