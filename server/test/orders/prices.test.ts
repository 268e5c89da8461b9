import { buildBundleMenuFields, buildOrderRequest } from '@chanjang/dev/test/shopFixture';
import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { SAVED_OFFLINE } from '../support/testServer';

async function createBundleShop() {
  const shop = await createOpenShop(buildBundleMenuFields());
  return {
    ...shop,
    removeBundles: () => shop.owner.put(`/menu-days/${shop.today}`, { bundles: [] }),
    buildLine: (fields) => ({ menuItemId: shop.menuDay.items[0].id, ...fields }),
  };
}

describe('bundles', () => {
  it('apply to an order on a sale', async () => {
    const shop = await createOpenShop();
    const sale = await shop.openSale(buildBundleMenuFields());

    expect(await shop.createOrder(sale, { qty: 3 })).toMatchObject({ subtotal: 10_500, discount: 500, total: 10_000 });
  });

  it('still apply to an edit after they have left the menu', async () => {
    const shop = await createBundleShop();
    const order = await shop.createOrder(shop.menuDay, { qty: 2 });
    await shop.removeBundles();

    expect((await shop.editOrder(order, { lines: shop.toLines(null, 1) })).body.total).toBe(10_000);
  });

  it.each([
    ['are those that the device showed for an order saved offline', SAVED_OFFLINE, 10_000],
    ['are those of the menu for an online order', {}, 10_500],
  ])('%s', async (_title, headers, expectedTotal) => {
    const shop = await createBundleShop();
    await shop.removeBundles();

    const order = await shop.createOrder(shop.menuDay, { qty: 3, bundles: shop.menuDay.bundles }, headers);

    expect(order.total).toBe(expectedTotal);
  });

  it('lower the amount that the delivery minimum compares', async () => {
    const shop = await createBundleShop();
    await shop.updateStore({ minDeliverySubtotal: 10_500 });

    const response = await shop.submitLinkOrder(shop.menuDay, { qty: 3, fulfilment: 'delivery', address: '중동 1' });

    expect(response.body.code).toBe('below_delivery_minimum');
  });
});

describe('line options', () => {
  it('are ignored in a link order, like manualDiscount', async () => {
    const shop = await createBundleShop();
    const lines = [shop.buildLine({ qty: 2, freeQty: 1, customUnitPrice: 1 })];

    expect((await shop.submitLinkOrder(shop.menuDay, { lines, manualDiscount: 1000 })).body.total).toBe(7000);
  });

  it('count free units in orderedQty', async () => {
    const shop = await createBundleShop();

    await shop.createOrder(shop.menuDay, { lines: [shop.buildLine({ qty: 2, freeQty: 1 })] });

    expect((await shop.getItem()).orderedQty).toBe(2);
  });

  it.each([
    ['keep their values when an edit sets only qty', { qty: 4 }, { qty: 4, freeQty: 2, customUnitPrice: 3000 }],
    ['change without qty', { note: 'Mild' }, { qty: 3, note: 'Mild' }],
    ['lower freeQty to a reduced qty', { qty: 1 }, { qty: 1, freeQty: 1 }],
    ['clear customUnitPrice with null', { customUnitPrice: null }, { unitPrice: 3500, customUnitPrice: null }],
  ])('%s', async (_title, change, expectedLine) => {
    const shop = await createBundleShop();
    const order = await shop.createOrder(shop.menuDay, {
      lines: [shop.buildLine({ qty: 3, freeQty: 2, customUnitPrice: 3000 })],
    });

    expect((await shop.editOrder(order, { lines: [shop.buildLine(change)] })).body.lines).toMatchObject([expectedLine]);
  });

  it.each([
    [[{ qty: 1, freeQty: 2 }], 'lines.0.freeQty: Free units cannot exceed the quantity'],
    [[{ qty: 1 }, { qty: 1, customUnitPrice: 1000 }], 'lines: Lines for one item must have the same price and note'],
  ])('are rejected for the lines %j', async (lineFields, expectedMessage) => {
    const shop = await createBundleShop();
    const request = buildOrderRequest(shop.menuDay, { lines: lineFields.map(shop.buildLine) });

    expect((await shop.owner.send('POST', '/orders', request)).body.message).toBe(expectedMessage);
  });

  it('lose the note when the customer is anonymized', async () => {
    const shop = await createBundleShop();
    const customer = await shop.createCustomer();
    await shop.createOrder(shop.menuDay, {
      customerId: customer.id,
      lines: [shop.buildLine({ qty: 1, note: 'For Kim' })],
    });

    await shop.owner.delete(`/customers/${customer.id}`);

    expect(await shop.listOrders()).toMatchObject([{ lines: [{ note: null }] }]);
  });
});

it("returns prepaid and lowers the customer's totalSpent when an edit adds a manualDiscount", async () => {
  const shop = await createOpenShop();
  const customer = await shop.createCustomer({ prepaidBalance: 10_000 });
  const order = await shop.createOrder(shop.menuDay, { customerId: customer.id });

  await shop.editOrder(order, { manualDiscount: 1000 });

  expect(await shop.getCustomer(customer)).toMatchObject({ prepaidBalance: 5000, totalSpent: 5000 });
});

describe('a manualDiscount above what the items cost', () => {
  it('is rejected in a new order, with the limit', async () => {
    const { owner, menuDay } = await createOpenShop();

    const response = await owner.send('POST', '/orders', buildOrderRequest(menuDay, { manualDiscount: 6001 }));

    expect(response.body.message).toBe('The discount can be at most 6,000 won, which is what the items cost');
  });

  it('is rejected in an edit', async () => {
    const shop = await createOpenShop();
    const order = await shop.createOrder(shop.menuDay);

    expect((await shop.editOrder(order, { manualDiscount: 6001 })).body.code).toBe('discount_exceeds_items');
  });

  it('is lowered in a request that was saved offline', async () => {
    const shop = await createOpenShop();

    expect((await shop.createOrder(shop.menuDay, { manualDiscount: 7000 }, SAVED_OFFLINE)).manualDiscount).toBe(6000);
  });

  it('is lowered by the edit that removes the items', async () => {
    const shop = await createOpenShop();
    const order = await shop.createOrder(shop.menuDay, { qty: 2, manualDiscount: 7000 });

    expect((await shop.editOrder(order, { lines: shop.toLines(1) })).body.manualDiscount).toBe(6000);
  });
});
