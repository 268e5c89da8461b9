import { randomUUID } from 'node:crypto';
import { buildOrderRequest } from '@chanjang/dev/test/shopFixture';
import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';

const DELIVERY = { fulfilment: 'delivery', address: '중동 1' };

describe('amounts', () => {
  it('deducts the prepaid balance from subtotal plus delivery fee', async () => {
    const shop = await createOpenShop();
    const customer = await shop.createCustomer({ prepaidBalance: 10_000 });

    const order = await shop.createOrder(shop.menuDay, {
      ...DELIVERY,
      qty: 2,
      deliveryFee: 3000,
      customerId: customer.id,
    });

    expect(order).toMatchObject({ subtotal: 12_000, total: 15_000, prepaidApplied: 10_000, amountDue: 5000 });
    expect((await shop.getCustomer(customer)).prepaidBalance).toBe(0);
  });

  it('spends one balance once across two simultaneous orders', async () => {
    const shop = await createOpenShop();
    const { id: customerId } = await shop.createCustomer({ prepaidBalance: 10_000 });

    await Promise.all([shop.createOrder(shop.menuDay, { customerId }), shop.createOrder(shop.menuDay, { customerId })]);

    expect((await shop.listOrders()).map((order) => order.prepaidApplied)).toEqual([6000, 4000]);
  });

  it('charges no delivery fee for pickup', async () => {
    const shop = await createOpenShop();

    expect((await shop.createOrder(shop.menuDay, { deliveryFee: 3000 })).total).toBe(6000);
  });

  it("fills in the customer's address and the default fee for delivery", async () => {
    const shop = await createOpenShop({ store: { defaultDeliveryFee: 2500 } });
    const customer = await shop.createCustomer({ address: '상동 7' });

    const order = await shop.createOrder(shop.menuDay, { fulfilment: 'delivery', customerId: customer.id });

    expect(order).toMatchObject({ address: '상동 7', deliveryFee: 2500 });
  });

  it('rejects a total above 100,000,000 won', async () => {
    const shop = await createOpenShop({ item: { price: 10_000_000 } });

    await expect(shop.createOrder(shop.menuDay, { qty: 999 })).rejects.toThrow('at most 100,000,000 won');
  });
});

describe('stock', () => {
  it('rejects a shortage without an override', async () => {
    const shop = await createOpenShop({ item: { closingQty: 2 } });

    await expect(shop.createOrder(shop.menuDay, { qty: 3 })).rejects.toThrow('Only 2 left');
  });

  it("accepts a shortage with the owner's override", async () => {
    const shop = await createOpenShop({ item: { closingQty: 2 } });

    await shop.createOrder(shop.menuDay, { qty: 3, overrideStock: true });

    expect((await shop.owner.get(`/status-board?date=${shop.today}`)).items[0].remainingQty).toBe(-1);
  });

  it('answers 403 to an override by staff', async () => {
    const shop = await createOpenShop({ item: { closingQty: 2 } });
    const staff = await shop.addStaff();

    const response = await staff.send(
      'POST',
      '/orders',
      buildOrderRequest(shop.menuDay, { qty: 3, overrideStock: true }),
    );

    expect(response.statusCode).toBe(403);
  });

  it('sells the last portion once to simultaneous staff and link orders', async () => {
    const shop = await createOpenShop({ item: { closingQty: 1 } });

    await Promise.allSettled([
      shop.createOrder(shop.menuDay),
      shop.submitLinkOrder(shop.menuDay),
      shop.createOrder(shop.menuDay),
    ]);

    expect(await shop.listOrders()).toHaveLength(1);
  });
});

describe('requests', () => {
  it('accepts an order on a closed day', async () => {
    const shop = await createOpenShop({ status: 'closed' });

    expect((await shop.createOrder(shop.menuDay)).number).toBe(1);
  });

  it('numbers the orders of each date from 1', async () => {
    const shop = await createOpenShop();
    await shop.createOrder(shop.menuDay);

    expect((await shop.createOrder(await shop.openMenuDay({ date: '2027-03-11' }))).number).toBe(1);
  });

  it('rejects delivery without an address', async () => {
    const shop = await createOpenShop();

    await expect(shop.createOrder(shop.menuDay, { fulfilment: 'delivery' })).rejects.toThrow('address_required');
  });

  it('rejects an item of another menu day', async () => {
    const shop = await createOpenShop();
    const otherMenuDay = await shop.openMenuDay({ date: '2027-03-11' });

    await expect(shop.createOrder(otherMenuDay, { lines: shop.toLines(1) })).rejects.toThrow('item_not_found');
  });

  it('creates one order for a repeated id', async () => {
    const shop = await createOpenShop();
    const id = randomUUID();

    await shop.createOrder(shop.menuDay, { id });
    await shop.createOrder(shop.menuDay, { id });

    expect(await shop.listOrders()).toHaveLength(1);
  });

  it('pages through the orders of a date', async () => {
    const shop = await createOpenShop();
    await Promise.all([1, 2, 3].map(() => shop.createOrder(shop.menuDay)));
    const path = `/orders?date=${shop.today}&limit=2`;

    const { nextCursor } = await shop.owner.get(path);

    expect(await shop.owner.get(`${path}&cursor=${nextCursor}`)).toMatchObject({
      orders: [{ number: 3 }],
      nextCursor: null,
    });
  });
});
