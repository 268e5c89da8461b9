import { randomUUID } from 'node:crypto';
import { listInvariantViolations } from '@chanjang/dev/test/storeInvariants';
import { describe, expect, it } from 'vitest';
import { database } from '../support/testServer';
import { createStandingShop, FRIDAY, THURSDAY, TODAY } from './standingShop';

/** Returns a shop whose standing order has created Thursday's order. */
async function createShopWithOrder(shopFields?, standingOrderFields?) {
  const shop = await createStandingShop(shopFields);
  const standingOrder = await shop.createStandingOrder(standingOrderFields);
  await shop.openLunchboxDay(THURSDAY);
  const [order] = await shop.listOrders(THURSDAY);
  return { shop, standingOrder, order, getOrder: () => shop.owner.get(`/orders/${order.id}`) };
}

describe('a new standing order', () => {
  it('fills the days that are already open', async () => {
    const shop = await createStandingShop();
    await shop.openMenuDay({ date: TODAY });
    await shop.openMenuDay({ date: THURSDAY });

    await shop.createStandingOrder();

    expect([await shop.listOrders(TODAY), await shop.listOrders(THURSDAY)]).toMatchObject([[{}], [{}]]);
  });

  it('does not fill a past day', async () => {
    const shop = await createStandingShop();
    await shop.openMenuDay({ date: '2027-03-09' });

    await shop.createStandingOrder({ startsOn: '2027-03-02' });

    expect(await shop.listOrders('2027-03-09')).toEqual([]);
  });

  it.each([
    ['invalid_input', { weekdays: [0] }],
    ['invalid_input', { lines: [] }],
    ['invalid_standing_period', { endsOn: '2027-03-09' }],
    ['address_required', { fulfilment: 'delivery' }],
    ['dish_size_not_found', { line: { sizeLabel: '대' } }],
  ])('is rejected with %s for %j', async (expectedCode, fields) => {
    const shop = await createStandingShop({ customer: { address: null } });

    const response = await shop.owner.send('POST', '/standing-orders', shop.buildRequest(fields));

    expect(response.body.code).toBe(expectedCode);
  });

  it('is rejected beyond the limit of the store', async () => {
    const shop = await createStandingShop();
    const { lastHolidayYear, ...standingOrder } = await shop.createStandingOrder();
    const row = { ...standingOrder, lines: '[]', storeId: shop.store.id, revision: 1 };
    await database
      .insertInto('standingOrders')
      .values(Array.from({ length: 499 }, () => ({ ...row, id: randomUUID() })))
      .execute();

    const response = await shop.owner.send('POST', '/standing-orders', shop.buildRequest());

    expect(response.body.message).toBe('A store can have at most 500 standing orders. End one first');
  });
});

describe('a change of the schedule', () => {
  it('leaves existing orders alone without updatesOrders', async () => {
    const { shop, standingOrder, order, getOrder } = await createShopWithOrder();

    await shop.updateStandingOrder(standingOrder, { status: 'ended' });

    expect(await getOrder()).toEqual(order);
  });

  it.each([
    { status: 'paused' },
    { status: 'ended' },
    { endsOn: TODAY },
    { weekdays: [1] },
    { addedSkippedDates: [THURSDAY] },
  ])('cancels an unconfirmed order for %j', async (fields) => {
    const { shop, standingOrder, getOrder } = await createShopWithOrder();

    await shop.updateStandingOrder(standingOrder, { ...fields, updatesOrders: true });

    expect((await getOrder()).status).toBe('cancelled');
  });

  it('leaves a confirmed order alone', async () => {
    const { shop, standingOrder, order, getOrder } = await createShopWithOrder();
    await shop.owner.patch(`/orders/${order.id}/status`, { status: 'confirmed' });

    await shop.updateStandingOrder(standingOrder, { status: 'ended', updatesOrders: true });

    expect((await getOrder()).status).toBe('confirmed');
  });

  it('leaves the order of one of keptDates alone', async () => {
    const { shop, standingOrder, getOrder } = await createShopWithOrder();

    await shop.updateStandingOrder(standingOrder, { status: 'ended', updatesOrders: true, keptDates: [THURSDAY] });

    expect((await getOrder()).status).toBe('new');
  });

  it('replaces a dish in an unconfirmed order', async () => {
    const { shop, standingOrder, getOrder } = await createShopWithOrder();
    const salad = await shop.owner.post('/dishes', { name: 'Salad', price: 5000 });

    await shop.updateStandingOrder(standingOrder, { lines: [{ dishId: salad.id, qty: 3 }], updatesOrders: true });

    expect(await getOrder()).toMatchObject({ total: 15_000, lines: [{ nameSnapshot: 'Salad', qty: 3 }] });
    expect(await listInvariantViolations(database, shop.store.id)).toEqual([]);
  });

  it('turns an unconfirmed order into a delivery at the agreed fee', async () => {
    const { shop, standingOrder, getOrder } = await createShopWithOrder({ store: { defaultDeliveryFee: 3000 } });

    await shop.updateStandingOrder(standingOrder, { fulfilment: 'delivery', deliveryFee: 0, updatesOrders: true });

    expect(await getOrder()).toMatchObject({ fulfilment: 'delivery', address: '중동 1', deliveryFee: 0 });
  });

  it("keeps a day's edited quantity when another field changes", async () => {
    const { shop, standingOrder, order, getOrder } = await createShopWithOrder();
    await shop.owner.patch(`/orders/${order.id}`, { lines: [{ menuItemId: order.lines[0].menuItemId, qty: 12 }] });

    await shop.updateStandingOrder(standingOrder, { requestedTime: '11:00', updatesOrders: true });

    expect(await getOrder()).toMatchObject({ requestedTime: '11:00', lines: [{ qty: 12 }] });
  });

  it('moves the balance from a cancelled order to one that it creates', async () => {
    const { shop, standingOrder } = await createShopWithOrder(
      { customer: { prepaidBalance: 80_000 } },
      { weekdays: [4] },
    );
    await shop.openLunchboxDay(FRIDAY);

    await shop.updateStandingOrder(standingOrder, { weekdays: [5], updatesOrders: true });

    expect(await shop.listOrders(FRIDAY)).toMatchObject([{ prepaidApplied: 80_000 }]);
    expect(await listInvariantViolations(database, shop.store.id)).toEqual([]);
  });

  it('keeps the dates that two phones skip', async () => {
    const shop = await createStandingShop();
    const standingOrder = await shop.createStandingOrder();

    await shop.updateStandingOrder(standingOrder, { addedSkippedDates: [FRIDAY] });
    const { skippedDates } = await shop.updateStandingOrder(standingOrder, { addedSkippedDates: [THURSDAY] });

    expect(skippedDates).toEqual([THURSDAY, FRIDAY]);
  });
});

it("leaves the schedule alone when a day's order is edited and cancelled", async () => {
  const { shop, standingOrder, order } = await createShopWithOrder();

  await shop.owner.patch(`/orders/${order.id}`, { lines: [{ menuItemId: order.lines[0].menuItemId, qty: 12 }] });
  await shop.owner.patch(`/orders/${order.id}/status`, { status: 'cancelled' });

  expect(await shop.getStandingOrder(standingOrder)).toEqual(standingOrder);
});

describe('merging a customer', () => {
  it('moves the standing order, which still delivers to the same address', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder({ fulfilment: 'delivery' });
    const target = await shop.createCustomer({ address: '상동 2' });

    await shop.owner.post(`/customers/${target.id}/merge`, { sourceId: shop.office.id });
    await shop.openMenuDay();

    expect(await shop.listOrders()).toMatchObject([{ customerId: target.id, address: '중동 1' }]);
  });
});

describe('deleting a customer', () => {
  it('ends the standing order and clears its personal data', async () => {
    const shop = await createStandingShop();
    const standingOrder = await shop.createStandingOrder({
      address: '중동 9',
      memo: 'Code 1234',
      cashReceiptNumber: '010-1234-5678',
      line: { note: 'For Kim' },
    });

    await shop.owner.delete(`/customers/${shop.office.id}`);

    expect(await shop.getStandingOrder(standingOrder)).toMatchObject({
      status: 'ended',
      address: null,
      memo: null,
      cashReceiptNumber: null,
      lines: [{ note: null }],
    });
  });

  it('cancels an unconfirmed future order', async () => {
    const { shop, getOrder } = await createShopWithOrder();

    await shop.owner.delete(`/customers/${shop.office.id}`);

    expect((await getOrder()).status).toBe('cancelled');
  });

  it("takes the cancelled order out of the customer's statistics", async () => {
    const { shop } = await createShopWithOrder();

    await shop.owner.delete(`/customers/${shop.office.id}`);

    const { customers } = await shop.owner.get('/changes');
    expect(customers).toMatchObject([{ orderCount: 0, totalSpent: 0, lastOrderAt: null }]);
  });

  it('keeps a future order that has been paid', async () => {
    const { shop, order, getOrder } = await createShopWithOrder();
    await shop.owner.post(`/orders/${order.id}/payments`, { amount: 80_000, method: 'cash' });

    await shop.owner.delete(`/customers/${shop.office.id}`);

    expect((await getOrder()).status).toBe('new');
  });
});

describe('merging a dish', () => {
  async function mergeOrderedDishes(targetLine) {
    const shop = await createStandingShop();
    const target = await shop.owner.post('/dishes', { name: 'Dosirak', price: 8000 });
    const lines = [
      { dishId: shop.dish.id, qty: 10 },
      { dishId: target.id, ...targetLine },
    ];
    const standingOrder = await shop.createStandingOrder({ lines });
    const response = await shop.owner.send('POST', `/dishes/${target.id}/merge`, { sourceId: shop.dish.id });
    return { target, response, standingOrder: await shop.getStandingOrder(standingOrder) };
  }

  it('adds its quantity to the line of the target', async () => {
    const { target, standingOrder } = await mergeOrderedDishes({ qty: 2 });

    expect(standingOrder.lines).toMatchObject([{ dishId: target.id, qty: 12 }]);
  });

  it('is rejected when a standing order has both dishes at different prices', async () => {
    const { response } = await mergeOrderedDishes({ qty: 2, customUnitPrice: 7000 });

    expect(response.body.code).toBe('conflicting_standing_lines');
  });
});

describe('a dish of a standing order', () => {
  it('cannot be archived', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder();

    const response = await shop.owner.send('PATCH', `/dishes/${shop.dish.id}`, { status: 'archived' });

    expect(response.body.code).toBe('dish_has_standing_orders');
  });

  it('can be archived once the standing order has ended', async () => {
    const shop = await createStandingShop();
    await shop.updateStandingOrder(await shop.createStandingOrder(), { status: 'ended' });

    const dish = await shop.owner.patch(`/dishes/${shop.dish.id}`, { status: 'archived' });

    expect(dish.status).toBe('archived');
  });

  it('cannot lose the ordered size', async () => {
    const shop = await createStandingShop();
    await shop.owner.patch(`/dishes/${shop.dish.id}`, { sizes: [{ label: '대', price: 9000 }] });
    await shop.createStandingOrder({ line: { sizeLabel: '대' } });

    const response = await shop.owner.send('PATCH', `/dishes/${shop.dish.id}`, { sizes: [] });

    expect(response.body.code).toBe('dish_has_standing_orders');
  });
});
