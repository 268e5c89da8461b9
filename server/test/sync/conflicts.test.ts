import { randomUUID } from 'node:crypto';
import {
  buildCompletionMutations,
  buildCorrectionMutation,
  buildCreateOrderMutation,
  buildOrderRestoreRequest,
  buildPaymentMutations,
  buildStatusMutations,
  buildUpdateCustomerMutation,
  buildUpdateOrderMutation,
  getMutationRoute,
  listConflicts,
} from '@chanjang/core';
import { buildOrderRequest } from '@chanjang/dev/test/shopFixture';
import { describe, expect, it } from 'vitest';
import { createMoneyShop } from '../support/moneyShop';
import { createOpenShop } from '../support/openShop';
import { SAVED_OFFLINE } from '../support/testServer';

const NOW = '2027-03-10T01:00:00.000Z';

/** Sends `inputs` as a device that saved them offline, and returns the conflicts that it finds in the responses. */
async function sendMutations(shop, inputs) {
  const conflicts = [];
  for (const input of [inputs].flat()) {
    const mutation = { id: randomUUID(), ...input };
    const { method, path } = getMutationRoute(mutation);
    const response = await shop.owner.send(method, path, mutation.body, {
      ...SAVED_OFFLINE,
      'idempotency-key': mutation.id,
    });
    expect(response).toMatchObject({ statusCode: 200 });
    conflicts.push(...listConflicts(mutation, response.body));
  }
  return conflicts;
}

/** `order` is what the offline device displays: 1 Japchae for 6,000 won. */
async function createShopWithOrder(orderFields = {}) {
  const shop = await createOpenShop({ items: [{ closingQty: 5 }, { name: 'Kimchi', price: 6500 }] });
  const store = await shop.updateStore({ defaultDeliveryFee: 3000, freeDeliveryThreshold: 18_000 });
  const order = await shop.createOrder(shop.menuDay, orderFields);
  const buildEdit = (request, displayedOrder = order) =>
    buildUpdateOrderMutation(displayedOrder, {
      request,
      menuItems: shop.menuDay.items,
      customer: null,
      store,
      editedAt: NOW,
    });
  return { shop, order, buildEdit };
}

describe('an edit of an order', () => {
  it('reports both values of each field that it overwrote', async () => {
    const { shop, order, buildEdit } = await createShopWithOrder();
    await shop.editOrder(order, { lines: shop.toLines(2), address: '중동 1', memo: '땅콩 알레르기' });

    const conflicts = await sendMutations(shop, buildEdit({ lines: shop.toLines(3), address: '상동 2', memo: 'Mild' }));

    expect(conflicts).toMatchObject([
      {
        kind: 'overwrite',
        edits: [
          { field: 'qty', itemName: 'Japchae', from: 2, to: 3 },
          { field: 'address', from: '중동 1', to: '상동 2' },
          { field: 'memo', from: '땅콩 알레르기', to: 'Mild' },
        ],
      },
    ]);
  });

  it('reports the overwrite when it is sent again after a lost response and a later edit', async () => {
    const { shop, order, buildEdit } = await createShopWithOrder();
    const mutation = { ...buildEdit({ memo: 'Mild' }), id: randomUUID() };
    await shop.editOrder(order, { memo: '땅콩 알레르기' });
    await sendMutations(shop, mutation);
    await shop.editOrder(order, { memo: 'Later' });

    expect(await sendMutations(shop, mutation)).toMatchObject([{ edits: [{ from: '땅콩 알레르기', to: 'Mild' }] }]);
  });

  it('can be undone, with the unseen note of a line that it removed', async () => {
    const { shop, order, buildEdit } = await createShopWithOrder();
    await shop.editOrder(order, { lines: [{ ...shop.toLines(2)[0], note: 'No onion' }], manualDiscount: 1000 });
    const [conflict] = await sendMutations(shop, buildEdit({ lines: shop.toLines(0, 1), manualDiscount: 500 }));

    const response = await shop.editOrder(order, buildOrderRestoreRequest(conflict.edits));

    expect(response.body).toMatchObject({
      manualDiscount: 1000,
      lines: [{ nameSnapshot: 'Kimchi' }, { qty: 2, note: 'No onion' }],
    });
  });

  it.each([
    ['another field', { address: '중동 1' }],
    ['the same value', { memo: 'Mild' }],
  ])('has no conflict with an edit that saved %s', async (_title, otherEdit) => {
    const { shop, order, buildEdit } = await createShopWithOrder({ memo: 'Hot' });
    await shop.editOrder(order, otherEdit);

    expect(await sendMutations(shop, buildEdit({ memo: 'Mild' }))).toEqual([]);
  });

  it('reports a fee that two edits together waived as a changed amount, not as an overwrite', async () => {
    const { shop, order, buildEdit } = await createShopWithOrder({ fulfilment: 'delivery', address: '중동 1' });
    await shop.editOrder(order, { lines: shop.toLines(null, 1) });

    expect(await sendMutations(shop, buildEdit({ lines: shop.toLines(2) }))).toMatchObject([
      { kind: 'amountDue', expectedAmount: 15_000, actualAmount: 18_500 },
    ]);
  });

  it('reports the shortfall that it caused', async () => {
    const { shop, buildEdit } = await createShopWithOrder();

    expect(await sendMutations(shop, buildEdit({ lines: shop.toLines(7) }))).toMatchObject([
      { kind: 'stock', shortfalls: [{ name: 'Japchae', qty: 2 }] },
    ]);
  });

  it('does not report the earlier shortfall of another item again', async () => {
    const { shop, order, buildEdit } = await createShopWithOrder();
    const shortOrder = (await shop.editOrder(order, { lines: shop.toLines(7) }, SAVED_OFFLINE)).body;

    expect(await sendMutations(shop, buildEdit({ lines: shop.toLines(null, 1) }, shortOrder))).toEqual([]);
  });
});

describe('a final status', () => {
  const buildCashCompletion = (order) => buildCompletionMutations(order, { method: 'cash', at: NOW }, randomUUID);

  it('has no conflict with its own payment', async () => {
    const { shop, order } = await createShopWithOrder();

    expect(await sendMutations(shop, buildCashCompletion(order))).toEqual([]);
  });

  it('has no conflict with the same completion on another device', async () => {
    const { shop, order } = await createShopWithOrder();
    await sendMutations(shop, buildCashCompletion(order));

    expect(await sendMutations(shop, buildCashCompletion(order))).toEqual([]);
  });

  it('reports the added items and the outstanding amount of an enlarged order', async () => {
    const { shop, order } = await createShopWithOrder();
    await shop.editOrder(order, { lines: shop.toLines(null, 2) });

    expect(await sendMutations(shop, buildCashCompletion(order))).toMatchObject([
      {
        kind: 'finalStatus',
        edits: [
          { itemName: 'Kimchi', from: 0, to: 2 },
          { field: 'total', from: 6000, to: 19_000 },
        ],
        balance: { amountOutstanding: 13_000 },
      },
    ]);
  });

  it('reports the refund for a cancelled order that was paid elsewhere', async () => {
    const { shop, order } = await createShopWithOrder();
    await shop.owner.post(`/orders/${order.id}/payments`, { amount: 6000, method: 'card' });

    expect(await sendMutations(shop, buildStatusMutations(order, 'cancelled', NOW))).toMatchObject([
      { status: 'cancelled', edits: [{ field: 'amountPaid', from: 0, to: 6000 }], balance: { refundDue: 6000 } },
    ]);
  });
});

describe('a money entry', () => {
  const buildCardPayment = (order, amount) =>
    buildPaymentMutations(order, { amount, method: 'card', paidAt: NOW }, randomUUID);

  it('reports an overpayment that the device could not see', async () => {
    const shop = await createMoneyShop();
    await shop.sendPayment({ amount: 5000 });

    expect(await sendMutations(shop, buildCardPayment(shop.order, 12_000))).toMatchObject([
      { kind: 'overpayment', amount: 5000 },
    ]);
  });

  it('does not report an overpayment that the device showed', async () => {
    const shop = await createMoneyShop();

    expect(await sendMutations(shop, buildCardPayment(shop.order, 15_000))).toEqual([]);
  });

  it('reports a refund that another device had made by another method', async () => {
    const shop = await createMoneyShop({ cashAmount: 15_000 });
    await shop.sendPayment({ amount: -3000 });

    expect(await sendMutations(shop, buildCardPayment(shop.order, -3000))).toMatchObject([
      { kind: 'excessRefund', amount: 3000 },
    ]);
  });

  it('reports a correction that refunded less than the device showed', async () => {
    const shop = await createMoneyShop({ cashAmount: 12_000 });
    await shop.owner.delete(`${shop.orderPath}/payments/${shop.order.payments[0].id}`);
    const request = { id: randomUUID(), amount: 6000, reason: 'Spoiled', refundMethod: 'cash' };

    const conflicts = await sendMutations(shop, buildCorrectionMutation(shop.order, request, { by: 'user', at: NOW }));

    expect(conflicts).toMatchObject([{ kind: 'refund', expectedAmount: 6000, actualAmount: 0 }]);
  });
});

describe('a write for a customer who was deleted', () => {
  async function createDeletedCustomer() {
    const shop = await createOpenShop();
    const customer = await shop.createCustomer({ address: '중동 12' });
    await shop.owner.delete(`/customers/${customer.id}`);
    return { shop, customer };
  }

  it('reports the name and address that an order lost', async () => {
    const { shop, customer } = await createDeletedCustomer();
    const request = buildOrderRequest(shop.menuDay, { id: randomUUID(), fulfilment: 'delivery' });
    const mutation = buildCreateOrderMutation({
      request,
      menu: shop.menuDay,
      customer,
      store: shop.store,
      authorship: { at: NOW },
    });

    expect(await sendMutations(shop, mutation)).toMatchObject([
      { kind: 'customerRemoved', name: 'Kim', address: '중동 12' },
    ]);
  });

  it('reports a top-up', async () => {
    const { shop, customer } = await createDeletedCustomer();
    const body = { kind: 'top_up', amount: 50_000, method: 'cash' };

    expect(await sendMutations(shop, { type: 'addPrepaidEntry', customerId: customer.id, body })).toMatchObject([
      { kind: 'removedCustomerTopUp', amount: 50_000 },
    ]);
  });
});

describe('a new customer with a known phone number', () => {
  const LONG_NOTE = 'x'.repeat(495);

  async function createCustomerTwice() {
    const shop = await createOpenShop();
    const customer = await shop.createCustomer({ address: '중동 12', note: LONG_NOTE });
    const body = { id: randomUUID(), name: 'Lee', phone: customer.phone, address: '상동 7', note: 'PEANUT ALLERGY' };
    const conflicts = await sendMutations(shop, { type: 'createCustomer', body });
    return { conflicts, customer: await shop.getCustomer(customer) };
  }

  it('keeps the typed name, address and note', async () => {
    const { customer } = await createCustomerTwice();

    expect(customer).toMatchObject({ aliases: ['Lee'], note: `${LONG_NOTE}\nPEANUT ALLERGY\nOther address: 상동 7` });
  });

  it('reports whose record received them', async () => {
    const { conflicts } = await createCustomerTwice();

    expect(conflicts).toMatchObject([{ kind: 'customerMerged', customerName: 'Lee', existingName: 'Kim' }]);
  });
});

it('reports only the overwritten field of an edit of a customer', async () => {
  const shop = await createOpenShop();
  const customer = await shop.createCustomer();
  await shop.owner.patch(`/customers/${customer.id}`, { note: '땅콩 알레르기' });

  expect(
    await sendMutations(shop, buildUpdateCustomerMutation(customer, { name: 'Kim Minji', note: 'Mild' })),
  ).toMatchObject([{ kind: 'customerOverwrite', edits: [{ field: 'note', from: '땅콩 알레르기', to: 'Mild' }] }]);
});
