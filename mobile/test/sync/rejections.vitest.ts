import { describe, expect, it } from 'vitest';
import {
  buildNewCustomer,
  buildNewMenuItem,
  buildNewOrder,
  buildPayment,
  buildProduction,
} from './support/mutationInputs';
import { planWrites, startShopPhone } from './support/startShopPhone';
import { advanceUntilSettled } from './support/virtualClock';

const FIVE_INTERNAL_ERRORS = Array(5).fill({ fault: 'internalError' });

const listRejectedTypes = (phone) => phone.getQueueState().rejected.map(({ mutation }) => mutation.type);
const startRetry = (phone) => phone.getQueue().retryMutation(phone.getQueueState().rejected[0].mutation);

it('applies the other four when the second of five mutations is rejected', async () => {
  const { phone, shop, menu, item, readProducedQty } = await startShopPhone();
  const refund = buildPayment(await shop.createOrder(menu), -1000);
  const [firstInput, ...laterInputs] = [1, 10, 100, 1000].map((delta) => buildProduction(item, delta));
  phone.goOffline();
  await phone.saveMutation([firstInput, refund, ...laterInputs]);

  await phone.syncChanges();

  expect(await readProducedQty()).toBe(1111);
  expect(phone.getQueueState().rejected).toMatchObject([{ error: { code: 'refund_exceeds_payments' } }]);
});

it('does not repeat a retried mutation that the server had applied', async () => {
  const { phone, item, readProducedQty } = await startShopPhone();
  planWrites(phone, [{ fault: 'dropResponse' }, ...FIVE_INTERNAL_ERRORS]);
  await phone.saveMutation(buildProduction(item, 3));
  await phone.syncChanges();

  await advanceUntilSettled(startRetry(phone));
  await phone.syncChanges();

  expect(await readProducedQty()).toBe(3);
});

it('retries the orders of a rejected menu with it', async () => {
  const { phone, shop } = await startShopPhone();
  phone.goOffline();
  await phone.saveMutation(buildNewMenuItem('2027-03-11', 'Namul'));
  await phone.saveMutation(buildNewOrder(phone, { menu: phone.getDay('2027-03-11').menuDay }));
  planWrites(phone, FIVE_INTERNAL_ERRORS);
  await phone.syncChanges();

  await advanceUntilSettled(startRetry(phone));
  await phone.syncChanges();

  expect(await shop.listOrders('2027-03-11')).toHaveLength(1);
});

describe('a rejected customer with a paid order', () => {
  async function startPhoneWithRejections() {
    const { phone, shop, item } = await startShopPhone();
    phone.goOffline();
    const customer = buildNewCustomer();
    await phone.saveMutation(customer);
    const order = buildNewOrder(phone, { customerId: customer.body.id });
    await phone.saveMutation([order, buildProduction(item, 1), buildPayment(order.expectedOrder, 6000)]);
    planWrites(phone, FIVE_INTERNAL_ERRORS);
    await phone.syncChanges();
    return { phone, shop, orderId: order.expectedOrder.id };
  }

  it('moves to the rejected list with the order and the payment only', async () => {
    const { phone } = await startPhoneWithRejections();

    expect(listRejectedTypes(phone)).toEqual(['createCustomer', 'createOrder', 'recordPayment']);
  });

  it('is retried with new sequence numbers and the same ids', async () => {
    const { phone } = await startPhoneWithRejections();
    const ids = phone.getQueueState().rejected.map(({ mutation }) => mutation.id);
    phone.goOffline();

    await advanceUntilSettled(startRetry(phone));
    await phone.restartApp();

    expect(phone.getQueueState().pending).toMatchObject([
      { id: ids[0], sequence: 5 },
      { id: ids[1], sequence: 6 },
      { id: ids[2], sequence: 7 },
    ]);
  });

  it('is appended once by two simultaneous retries', async () => {
    const { phone } = await startPhoneWithRejections();
    phone.goOffline();

    await advanceUntilSettled(Promise.all([startRetry(phone), startRetry(phone)]));

    expect(phone.getQueueState().pending.map(({ sequence }) => sequence)).toEqual([5, 6, 7]);
  });

  it('reaches the server in full after a retry', async () => {
    const { phone, shop } = await startPhoneWithRejections();

    await advanceUntilSettled(startRetry(phone));
    await phone.syncChanges();

    expect(await shop.listOrders()).toMatchObject([{ customerName: 'Lee', amountPaid: 6000 }]);
  });

  it('has its payment sent after a corrected order with the same id', async () => {
    const { phone, shop, orderId } = await startPhoneWithRejections();

    await phone.saveMutation(buildNewOrder(phone, { id: orderId }));
    await phone.syncChanges();

    expect(await shop.listOrders()).toMatchObject([{ customerName: null, amountPaid: 6000 }]);
  });
});

describe('an order that was rejected after five 500s', () => {
  async function startPhoneWithUnsentOrder() {
    const { phone, shop } = await startShopPhone();
    phone.goOffline();
    const order = buildNewOrder(phone);
    await phone.saveMutation([order, buildPayment(order.expectedOrder, 1000)]);
    planWrites(phone, FIVE_INTERNAL_ERRORS);
    await phone.syncChanges();
    return { phone, shop, getOrder: () => phone.getDay(shop.today).orders[0] };
  }

  it('stays visible with its payment', async () => {
    const { getOrder } = await startPhoneWithUnsentOrder();

    expect(getOrder()).toMatchObject({ number: null, amountPaid: 1000 });
  });

  it('accepts another payment, and sends it with the retried order', async () => {
    const { phone, shop, getOrder } = await startPhoneWithUnsentOrder();
    await phone.saveMutation(buildPayment(getOrder(), 5000));

    await advanceUntilSettled(startRetry(phone));
    await phone.syncChanges();

    expect(await shop.listOrders()).toMatchObject([{ amountPaid: 6000 }]);
  });
});
