import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { SAVED_OFFLINE } from '../support/testServer';

const buildDeviceFields = (shop) => ({
  createdAt: '2027-03-10T00:30:00.000Z',
  temporaryNumber: 'P-7KQ2M',
  lines: [{ ...shop.toLines(1)[0], unitPrice: 5000 }],
});

it('keeps the price, entry time and temporary number that the device showed', async () => {
  const shop = await createOpenShop();

  const order = await shop.createOrder(shop.menuDay, buildDeviceFields(shop), SAVED_OFFLINE);

  expect(order).toMatchObject({
    number: 1,
    temporaryNumber: 'P-7KQ2M',
    total: 5000,
    createdAt: '2027-03-10T00:30:00.000Z',
  });
});

it("uses the server's price and time for an order that was not saved offline", async () => {
  const shop = await createOpenShop();

  const order = await shop.createOrder(shop.menuDay, buildDeviceFields(shop));

  expect(order).toMatchObject({ total: 6000, createdAt: '2027-03-10T01:00:00.000Z' });
});

it('accepts and flags an order that exceeds the stock', async () => {
  const shop = await createOpenShop({ item: { closingQty: 2 } });

  expect((await shop.createOrder(shop.menuDay, { qty: 3 }, SAVED_OFFLINE)).hasStockConflict).toBe(true);
});

it('accepts and flags an edit that exceeds the stock', async () => {
  const shop = await createOpenShop({ item: { closingQty: 2 } });
  const order = await shop.createOrder(shop.menuDay);

  const response = await shop.editOrder(order, { lines: shop.toLines(3) }, SAVED_OFFLINE);

  expect(response.body).toMatchObject({ total: 18_000, hasStockConflict: true });
});

it('clears the flag when the conflict is resolved', async () => {
  const shop = await createOpenShop({ item: { soldOut: true } });
  const order = await shop.createOrder(shop.menuDay, {}, SAVED_OFFLINE);

  expect((await shop.owner.delete(`/orders/${order.id}/stock-conflict`)).hasStockConflict).toBe(false);
});

it('restores an ordered item that was deleted in the meantime, as sold out', async () => {
  const shop = await createOpenShop();
  await shop.owner.put(`/menu-days/${shop.today}`, { deletedItemIds: [shop.menuDay.items[0].id] });

  await shop.createOrder(shop.menuDay, {}, SAVED_OFFLINE);

  expect(await shop.getItem()).toMatchObject({ name: 'Japchae', orderedQty: 1, soldOut: true });
});

it('keeps the production of a restored item', async () => {
  const shop = await createOpenShop();
  const menuItemId = shop.menuDay.items[0].id;
  await shop.owner.post('/status-board/production', { date: shop.today, items: [{ menuItemId, minProducedQty: 2 }] });
  await shop.owner.put(`/menu-days/${shop.today}`, { deletedItemIds: [menuItemId] });

  await shop.createOrder(shop.menuDay, {}, SAVED_OFFLINE);

  expect((await shop.getItem()).producedQty).toBe(2);
});

it('puts a restored item last, so that the other items keep their numbers', async () => {
  const shop = await createOpenShop();
  const deletedItemIds = shop.menuDay.items.map(({ id }) => id);
  const items = ['Kimchi', 'Namul'].map((name) => ({ name, price: 3000 }));
  await shop.owner.put(`/menu-days/${shop.today}`, { deletedItemIds, items });

  await shop.createOrder(shop.menuDay, {}, SAVED_OFFLINE);

  const menuDay = await shop.owner.get(`/menu-days/${shop.today}`);
  expect(menuDay.items.map(({ name }) => name)).toEqual(['Kimchi', 'Namul', 'Japchae']);
});

it('rejects an edit of a cancelled order', async () => {
  const shop = await createOpenShop();
  const order = await shop.createOrder(shop.menuDay);
  await shop.changeStatus(order, 'cancelled');

  expect((await shop.editOrder(order, { memo: 'late' }, SAVED_OFFLINE)).body.code).toBe('order_not_editable');
});
