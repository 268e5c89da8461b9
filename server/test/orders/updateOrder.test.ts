import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';

const TWO_ITEMS = { items: [{}, { name: 'Kimchi', price: 4000 }] };

describe('lines', () => {
  it('changes only the listed items', async () => {
    const shop = await createOpenShop(TWO_ITEMS);
    const order = await shop.createOrder(shop.menuDay);

    const response = await shop.editOrder(order, { lines: shop.toLines(null, 2) });

    expect(response.body).toMatchObject({ total: 14_000, lines: [{ qty: 1 }, { nameSnapshot: 'Kimchi', qty: 2 }] });
  });

  it('returns the stock of a line that qty 0 removes', async () => {
    const shop = await createOpenShop(TWO_ITEMS);
    const order = await shop.createOrder(shop.menuDay, { lines: shop.toLines(3, 1) });

    await shop.editOrder(order, { lines: shop.toLines(0) });

    expect((await shop.getItem()).orderedQty).toBe(0);
  });

  it('rejects a request to remove the last line', async () => {
    const shop = await createOpenShop();
    const order = await shop.createOrder(shop.menuDay);

    expect((await shop.editOrder(order, { lines: shop.toLines(0) })).body.code).toBe('lines_required');
  });

  it('keeps the name and price of a line after the menu changes', async () => {
    const shop = await createOpenShop();
    const order = await shop.createOrder(shop.menuDay);
    await shop.openMenuDay({ items: [{ id: shop.menuDay.items[0].id, name: 'Renamed', price: 9000 }] });

    const response = await shop.editOrder(order, { lines: shop.toLines(2) });

    expect(response.body).toMatchObject({ total: 12_000, lines: [{ nameSnapshot: 'Japchae', unitPrice: 6000 }] });
  });

  it.each([
    [5, 200],
    [6, 409],
  ])('with 4 of 5 ordered, answers an edit to %i with %i', async (qty, expectedStatus) => {
    const shop = await createOpenShop({ item: { closingQty: 5 } });
    const order = await shop.createOrder(shop.menuDay, { qty: 4 });

    expect((await shop.editOrder(order, { lines: shop.toLines(qty) })).statusCode).toBe(expectedStatus);
  });

  it('accepts a reduction while stock is negative', async () => {
    const shop = await createOpenShop({ item: { closingQty: 1 } });
    const order = await shop.createOrder(shop.menuDay, { qty: 5, overrideStock: true });

    expect((await shop.editOrder(order, { lines: shop.toLines(4) })).statusCode).toBe(200);
  });
});

describe('fields', () => {
  it('removes the fee when delivery changes to pickup', async () => {
    const shop = await createOpenShop();
    const order = await shop.createOrder(shop.menuDay, {
      fulfilment: 'delivery',
      address: '중동 1',
      deliveryFee: 3000,
    });

    expect((await shop.editOrder(order, { fulfilment: 'pickup' })).body.total).toBe(6000);
  });

  it('clears a memo that is sent blank', async () => {
    const shop = await createOpenShop();
    const order = await shop.createOrder(shop.menuDay, { memo: 'mild' });

    expect((await shop.editOrder(order, { memo: ' ' })).body.memo).toBeNull();
  });

  it('leaves the status of a cancelled order unchanged', async () => {
    const shop = await createOpenShop();
    const order = await shop.createOrder(shop.menuDay);
    await shop.changeStatus(order, 'cancelled');

    expect((await shop.editOrder(order, { lines: shop.toLines(2) })).body.code).toBe('order_not_editable');
  });
});

describe('prepaid', () => {
  async function createPrepaidOrder({ prepaidBalance, qty }) {
    const shop = await createOpenShop();
    const customer = await shop.createCustomer({ prepaidBalance });
    return { shop, customer, order: await shop.createOrder(shop.menuDay, { qty, customerId: customer.id }) };
  }

  const topUp = (shop, customer) =>
    shop.owner.post(`/customers/${customer.id}/prepaid-entries`, { kind: 'top_up', amount: 50_000, method: 'cash' });

  it('returns prepaid to the balance when the total falls', async () => {
    const { shop, customer, order } = await createPrepaidOrder({ prepaidBalance: 10_000, qty: 2 });

    await shop.editOrder(order, { lines: shop.toLines(1) });

    expect((await shop.getCustomer(customer)).prepaidBalance).toBe(4000);
  });

  it('does not replace money already paid', async () => {
    const { shop, customer, order } = await createPrepaidOrder({ prepaidBalance: 0, qty: 1 });
    await shop.owner.post(`/orders/${order.id}/payments`, { amount: 6000, method: 'card' });
    await topUp(shop, customer);

    expect((await shop.editOrder(order, { lines: shop.toLines(3) })).body.prepaidApplied).toBe(12_000);
  });

  it('keeps prepaidApplied when the total does not change', async () => {
    const { shop, customer, order } = await createPrepaidOrder({ prepaidBalance: 1000, qty: 1 });
    await topUp(shop, customer);

    expect((await shop.editOrder(order, { memo: 'mild' })).body.prepaidApplied).toBe(1000);
  });

  it('moves prepaid and statistics when the customer changes', async () => {
    const { shop, customer, order } = await createPrepaidOrder({ prepaidBalance: 10_000, qty: 1 });
    const otherCustomer = await shop.createCustomer({ prepaidBalance: 2000 });

    await shop.editOrder(order, { customerId: otherCustomer.id });

    expect(await shop.getCustomer(customer)).toMatchObject({ prepaidBalance: 10_000, orderCount: 0 });
    expect(await shop.getCustomer(otherCustomer)).toMatchObject({ prepaidBalance: 0, orderCount: 1 });
  });
});

it('rejects a request to edit a completed order', async () => {
  const shop = await createOpenShop();
  const order = await shop.createOrder(shop.menuDay);
  for (const status of ['confirmed', 'ready', 'completed']) await shop.changeStatus(order, status);

  expect((await shop.editOrder(order, { memo: 'Mild' })).body.code).toBe('order_not_editable');
});
