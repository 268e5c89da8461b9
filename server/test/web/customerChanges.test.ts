import { LIMITS } from '@chanjang/core';
import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { guest, SAVED_OFFLINE, setTime } from '../support/testServer';
import { getPageText, readOrderForm } from './orderForm';

/** Returns a shop with Kim's link order, by default a pickup of 2 Japchae for 12,000 won. */
async function createShopWithOrder({ store = {}, item = {}, customer = {}, order = {} } = {}) {
  const shop = await createOpenShop({ item, cutoffAt: '2027-03-10T05:00:00.000Z' });
  await shop.updateStore({ phone: '0321234567', ...store });
  const kim = await shop.createCustomer(customer);
  const { confirmationPath } = (await shop.submitLinkOrder(shop.menuDay, { qty: 2, phone: kim.phone, ...order })).body;
  const getOrder = async () => (await shop.listOrders())[0];
  const loadChangeForm = async () => readOrderForm(await guest.get(`${confirmationPath}/change`));
  return {
    ...shop,
    confirmationPath,
    order: await getOrder(),
    getOrder,
    getBalance: async () => (await shop.getCustomer(kim)).prepaidBalance,
    loadChangeForm,
    submitChange: async (fields) => (await loadChangeForm())(fields),
    submitCancellation: () =>
      guest.send('POST', `${confirmationPath}/cancel`, '', { 'content-type': 'application/x-www-form-urlencoded' }),
  };
}

const CLOSURES = Object.entries({
  'the shop has confirmed the order': (shop) => shop.changeStatus(shop.order, 'confirmed'),
  'the shop has waived an amount': ({ owner, order }) =>
    owner.post(`/orders/${order.id}/corrections`, { amount: 500, reason: 'Rest waived', isWaiver: true }),
  'the cutoff has passed': () => setTime('2027-03-10T05:00:00.000Z'),
  'the links are paused': (shop) => shop.updateStore({ areLinksPaused: true }),
  'the link has been replaced': (shop) => shop.owner.post(`/menu-days/${shop.menuDay.id}/replace-link`, {}),
});

describe('POST /confirmation/:id/cancel', () => {
  it('redirects to the confirmation', async () => {
    const shop = await createShopWithOrder();

    const response = await shop.submitCancellation();

    expect(response).toMatchObject({ statusCode: 303, headers: { location: shop.confirmationPath } });
  });

  it('records one status event by the customer, also when it is repeated', async () => {
    const shop = await createShopWithOrder();

    await Promise.all([shop.submitCancellation(), shop.submitCancellation()]);

    expect((await shop.getOrder()).statusEvents).toMatchObject([{ to: 'new' }, { to: 'cancelled', by: 'customer' }]);
  });

  it('returns the stock and the prepaid amount', async () => {
    const shop = await createShopWithOrder({ customer: { prepaidBalance: 5000 } });

    await shop.submitCancellation();

    expect([(await shop.getItem()).orderedQty, await shop.getBalance()]).toEqual([0, 5000]);
  });

  it('leaves a payment as a refund due', async () => {
    const shop = await createShopWithOrder();
    await shop.owner.post(`/orders/${shop.order.id}/payments`, { amount: 12_000, method: 'transfer' });

    await shop.submitCancellation();

    expect(await getPageText(shop.confirmationPath)).toContain('Refund due 12,000 won');
  });

  it.each(CLOSURES)('returns 409 with the phone number of the shop when %s', async (_cause, closeOrder) => {
    const shop = await createShopWithOrder();
    await closeOrder(shop);

    const response = await shop.submitCancellation();

    expect(response).toMatchObject({ statusCode: 409, body: expect.stringContaining('tel:0321234567') });
  });
});

describe('POST /confirmation/:id/change', () => {
  it('records the change in the history', async () => {
    const shop = await createShopWithOrder();

    await shop.submitChange({ qty: '3' });

    expect(await shop.getOrder()).toMatchObject({
      total: 18_000,
      editEvents: [{ field: 'qty', from: 2, to: 3, by: 'customer' }],
    });
  });

  it('accepts a repeated post without a second change', async () => {
    const shop = await createShopWithOrder();
    const submitForm = await shop.loadChangeForm();
    await submitForm({ qty: '3' });

    const response = await submitForm({ qty: '3' });

    expect(response.statusCode).toBe(303);
    expect((await shop.getOrder()).editEvents).toHaveLength(1);
  });

  it.each([
    ['3', 303],
    ['4', 409],
  ])('checks the stock of 3 only for what a qty of %s adds', async (qty, expectedStatusCode) => {
    const shop = await createShopWithOrder({ item: { closingQty: 3 } });

    expect((await shop.submitChange({ qty })).statusCode).toBe(expectedStatusCode);
  });

  it('keeps the price of a line after the menu has changed', async () => {
    const shop = await createShopWithOrder();
    await shop.openMenuDay({ items: [{ id: shop.menuDay.items[0].id, price: 9000 }] });

    await shop.submitChange({ qty: '3' });

    expect((await shop.getOrder()).total).toBe(18_000);
  });

  it('keeps the free unit, discount and fee that staff have set', async () => {
    const shop = await createShopWithOrder({ order: { fulfilment: 'delivery', address: '중동 12' } });
    const lines = [{ menuItemId: shop.menuDay.items[0].id, freeQty: 1 }];
    await shop.editOrder(shop.order, { lines, manualDiscount: 500, deliveryFee: 1000 });

    await shop.submitChange({ qty: '3', fulfilment: 'delivery' });

    expect((await shop.getOrder()).total).toBe(12_500);
  });

  it('keeps the address and cash receipt number when their fields are blank', async () => {
    const order = { fulfilment: 'delivery', address: '중동 12', cashReceiptNumber: '01099998888' };
    const shop = await createShopWithOrder({ order });

    await shop.submitChange({ qty: '3', fulfilment: 'delivery' });

    expect(await shop.getOrder()).toMatchObject({ ...order, subtotal: 18_000 });
  });

  it('corrects only the region of a restricted delivery', async () => {
    const order = { fulfilment: 'delivery', address: '은하마을 512호', region: '중동' };
    const shop = await createShopWithOrder({ store: { isDeliveryRestricted: true }, order });

    await shop.submitChange({ qty: '2', fulfilment: 'delivery', region: '상동' });

    expect((await shop.getOrder()).region).toBe('상동');
  });

  it('returns the prepaid amount when the new address fails the identity check', async () => {
    const shop = await createShopWithOrder({ customer: { prepaidBalance: 5000, address: '중동 12' } });

    await shop.submitChange({ qty: '2', fulfilment: 'delivery', address: '상동 99' });

    expect(await shop.getOrder()).toMatchObject({ prepaidApplied: 0, hasCustomerMismatch: true });
    expect(await shop.getBalance()).toBe(5000);
  });

  it('applies the balance when a corrected address passes the identity check', async () => {
    const shop = await createShopWithOrder({
      customer: { prepaidBalance: 5000, address: '중동 12' },
      order: { fulfilment: 'delivery', address: '중동 21' },
    });

    await shop.submitChange({ qty: '2', fulfilment: 'delivery', address: '중동 12' });

    expect(await shop.getOrder()).toMatchObject({ prepaidApplied: 5000, hasCustomerMismatch: false });
  });

  it("does not take a delivery address from the customer's record", async () => {
    const shop = await createShopWithOrder({ customer: { address: '중동 12' } });

    const response = await shop.submitChange({ qty: '2', fulfilment: 'delivery' });

    expect(response.body).toContain('Delivery requires an address');
  });

  it.each([
    [{ maxLinkOrderTotal: 15_000 }, { qty: '3' }],
    [{ minDeliverySubtotal: 15_000 }, { qty: '2', fulfilment: 'delivery', address: '중동 12' }],
    [{ isDeliveryRestricted: true }, { qty: '2', fulfilment: 'delivery', address: '부산 1' }],
    [{ pickupTimes: ['09:00', '17:00'] }, { qty: '2', pickupTime: '09:00' }],
    [{}, { qty: '100' }],
    [{}, { qty: '0' }],
  ])('leaves the order unchanged when the settings %j forbid %j', async (store, fields) => {
    const shop = await createShopWithOrder({ store });

    const response = await shop.submitChange(fields);

    expect(response.body).toContain('role="alert"');
    expect(await shop.getOrder()).toEqual(shop.order);
  });

  it('does not undo an edit that staff made after the form was loaded', async () => {
    const shop = await createShopWithOrder();
    const submitForm = await shop.loadChangeForm();
    await shop.editOrder(shop.order, { lines: shop.toLines(5) });

    const response = await submitForm({ qty: '2', memo: 'Mild' });

    expect(response.body).toContain('The order was changed in the meantime');
    expect((await shop.getOrder()).total).toBe(30_000);
  });

  it('returns 429 after LIMITS.customerChangesPerOrder changes', async () => {
    const shop = await createShopWithOrder();
    for (let index = 0; index < LIMITS.customerChangesPerOrder; index++) await shop.submitChange({ memo: `${index}` });

    expect((await shop.submitChange({ qty: '3' })).statusCode).toBe(429);
  });

  it.each(CLOSURES)('returns 409 when %s', async (_cause, closeOrder) => {
    const shop = await createShopWithOrder();
    const submitForm = await shop.loadChangeForm();
    await closeOrder(shop);

    const response = await submitForm({ qty: '3' });

    expect(response).toMatchObject({ statusCode: 409, body: expect.stringContaining('can no longer be changed') });
  });
});

describe('confirming an order that its customer has changed', () => {
  it.each([
    ['rejects a device that displayed the earlier version', { customerChangeCount: 0 }, {}, 409],
    ['rejects an offline device that displayed the earlier version', { customerChangeCount: 0 }, SAVED_OFFLINE, 409],
    ['rejects an offline device that does not say what it displayed', {}, SAVED_OFFLINE, 409],
    ['accepts a device that displayed the change', { customerChangeCount: 1 }, {}, 200],
    ['accepts an online client that names no version', {}, {}, 200],
  ])('%s', async (_title, fields, headers, expectedStatusCode) => {
    const { owner, order, submitChange } = await createShopWithOrder();
    await submitChange({ qty: '3', memo: 'Mild' });

    const body = { status: 'confirmed', ...fields };
    const response = await owner.send('PATCH', `/orders/${order.id}/status`, body, headers);

    expect(response.statusCode).toBe(expectedStatusCode);
  });

  it('accepts exactly one of a simultaneous change and confirmation', async () => {
    const { owner, order, loadChangeForm } = await createShopWithOrder();
    const submitForm = await loadChangeForm();

    const responses = await Promise.all([
      submitForm({ qty: '3' }),
      owner.send('PATCH', `/orders/${order.id}/status`, { status: 'confirmed', customerChangeCount: 0 }),
    ]);

    expect(responses.filter(({ statusCode }) => statusCode === 409)).toHaveLength(1);
  });
});

it("shows a customer's name, phone number, address and balance on no page", async () => {
  const identity = { name: '김민지', phone: '01055556666', address: '중동 은하마을 512호' };
  const shop = await createShopWithOrder({
    store: { bankAccount: '농협 000-11-2222' },
    customer: { ...identity, prepaidBalance: 87_000 },
    order: { ...identity, fulfilment: 'delivery', cashReceiptNumber: identity.phone },
  });
  const { confirmationPath, menuDay, store } = shop;
  const paths = [
    `/order/${menuDay.linkToken}`,
    `/policies/${store.id}`,
    confirmationPath,
    `${confirmationPath}/change`,
  ];

  const pages = await Promise.all(paths.map((path) => guest.get(path)));
  await shop.changeStatus(shop.order, 'confirmed');
  pages.push(await guest.get(confirmationPath));

  expect(pages.join()).not.toMatch(/김민지|5555-?6666|은하마을|(87|75),000/);
});

describe.each(['memo', 'payerName'])('a %s that staff have edited', (field) => {
  async function createShopWithEditedOrder() {
    const shop = await createShopWithOrder({ store: { bankAccount: 'NH 000-00' }, order: { [field]: 'Typed' } });
    await shop.owner.patch(`/orders/${shop.order.id}`, { [field]: 'Kim Minji, has 32,000 left' });
    return shop;
  }

  it.each(['', '/change'])('appears as the customer typed it on /confirmation/:id%s', async (pathSuffix) => {
    const { confirmationPath } = await createShopWithEditedOrder();

    const html = await guest.get(confirmationPath + pathSuffix);

    expect(html).toContain('Typed');
    expect(html).not.toContain('Kim Minji');
  });

  it.each([
    ['Typed', 'Kim Minji, has 32,000 left'],
    ['Retyped', 'Retyped'],
  ])('after a change that posts %j is %j', async (postedText, expectedText) => {
    const shop = await createShopWithEditedOrder();

    await shop.submitChange({ qty: '3', [field]: postedText });

    expect(await shop.getOrder()).toMatchObject({ total: 18_000, [field]: expectedText });
  });
});

it('says on the confirmation that a change was saved', async () => {
  const shop = await createShopWithOrder();

  await shop.submitChange({ qty: '3' });

  expect(await getPageText(shop.confirmationPath)).toContain('Order changed');
});
