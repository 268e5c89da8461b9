import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { SAVED_OFFLINE } from '../support/testServer';

it('records the values, author, time and idempotency key of an edit', async () => {
  const shop = await createOpenShop();
  const staff = await shop.addStaff();
  const { id } = await shop.createOrder(shop.menuDay, { memo: 'Mild' });

  const order = await staff.patch(`/orders/${id}`, { memo: '땅콩 알레르기' }, { 'idempotency-key': 'key-1' });

  expect(order.editEvents).toEqual([
    {
      field: 'memo',
      from: 'Mild',
      to: '땅콩 알레르기',
      by: staff.member.userId,
      at: '2027-03-10T01:00:00.000Z',
      mutationId: 'key-1',
    },
  ]);
});

it('records each changed field of each line', async () => {
  const shop = await createOpenShop({ items: [{}, { name: 'Kimchi' }] });
  const order = await shop.createOrder(shop.menuDay, { lines: [{ ...shop.toLines(2)[0], note: 'No onion' }] });

  const response = await shop.editOrder(order, { lines: shop.toLines(0, 3) });

  expect(response.body.editEvents).toMatchObject([
    { itemName: 'Japchae', field: 'qty', from: 2, to: 0 },
    { itemName: 'Japchae', field: 'note', from: 'No onion', to: null },
    { itemName: 'Kimchi', field: 'qty', from: 0, to: 3 },
  ]);
});

it('records no event for a field that keeps its value', async () => {
  const shop = await createOpenShop();
  const order = await shop.createOrder(shop.menuDay, { memo: 'Mild' });

  expect((await shop.editOrder(order, { memo: 'Mild', lines: shop.toLines(1) })).body.editEvents).toEqual([]);
});

it('records the prices that staff set on a new order', async () => {
  const shop = await createOpenShop();

  const order = await shop.createOrder(shop.menuDay, {
    lines: [{ ...shop.toLines(3)[0], freeQty: 1 }],
    manualDiscount: 500,
    memo: 'Mild',
  });

  expect(order.editEvents).toMatchObject([
    { field: 'freeQty', from: 0, to: 1, by: order.createdBy },
    { field: 'manualDiscount', from: 0, to: 500, by: order.createdBy },
  ]);
});

describe('anonymizing a customer', () => {
  async function createEditedOrder() {
    const shop = await createOpenShop();
    const customer = await shop.createCustomer();
    const order = await shop.createOrder(shop.menuDay, { customerId: customer.id });
    await shop.editOrder(order, { lines: shop.toLines(2), address: '중동 12' });
    const removeCustomer = () => shop.owner.delete(`/customers/${customer.id}`);
    return { shop, order, removeCustomer, getOrder: () => shop.owner.get(`/orders/${order.id}`) };
  }

  it('clears the personal values in the history and keeps the others', async () => {
    const { removeCustomer, getOrder } = await createEditedOrder();

    await removeCustomer();

    expect(await getOrder()).toMatchObject({
      isAnonymized: true,
      editEvents: [
        { field: 'qty', from: 1, to: 2 },
        { field: 'address', from: null, to: null },
      ],
    });
  });

  it('clears them in an order that was moved to another customer', async () => {
    const { shop, order, removeCustomer, getOrder } = await createEditedOrder();
    await shop.editOrder(order, { customerId: (await shop.createCustomer()).id, address: '상동 7' });

    await removeCustomer();

    expect(JSON.stringify(await getOrder())).not.toContain('중동 12');
  });

  it('keeps the values of a late offline edit out of the history', async () => {
    const { shop, order, removeCustomer } = await createEditedOrder();
    await removeCustomer();

    const response = await shop.editOrder(order, { memo: 'Door code 1234' }, SAVED_OFFLINE);

    expect(response.body.editEvents.at(-1)).toMatchObject({ field: 'memo', from: null, to: null });
  });
});
