import { randomUUID } from 'node:crypto';
import { pullChanges } from '@chanjang/dev/test/changeFeed';
import { backUpStore } from '@chanjang/dev/test/storeBackup';
import { describe, expect, it } from 'vitest';
import { createImportShop } from '../customers/importHelpers';
import { createOpenShop } from '../support/openShop';
import { createShop, database, setTime } from '../support/testServer';

const NOW = '2027-03-10T01:00:00.000Z';
const OLD_DATE = '2027-02-01';
const OLD_PERIOD = { startsAt: '2027-02-01T00:00:00Z', endsAt: '2027-02-01T10:00:00Z' };

/** Returns a shop with an unpaid order of 6,000 won that was entered on OLD_DATE. */
async function createShopWithOldOrder({ isPaid = false } = {}) {
  setTime(`${OLD_DATE}T01:00:00Z`);
  const shop = await createOpenShop();
  const customer = await shop.createCustomer();
  const order = await shop.createOrder(shop.menuDay, { customerId: customer.id });
  const payOrder = () => shop.owner.post(`/orders/${order.id}/payments`, { amount: 6000, method: 'cash' });
  if (isPaid) await payOrder();
  setTime(NOW);
  return { ...shop, customer, order, payOrder };
}

describe('without a cursor', () => {
  it('has the store, its menus without items, and the time of the server', async () => {
    const shop = await createOpenShop();

    const page = await pullChanges(shop.owner);

    const { items, ...menuRow } = shop.menuDay;
    expect(page).toMatchObject({ hasMore: false, isReset: false, serverTime: NOW, stores: [shop.store] });
    expect(page.menus).toEqual([{ ...menuRow, isDeleted: false }]);
    expect(page.menuItems).toEqual([{ ...items[0], isDeleted: false }]);
  });

  it('starts 14 days ago', async () => {
    const shop = await createShop();
    for (const date of ['2027-02-23', '2027-02-24', '2027-06-01']) await shop.openMenuDay({ date });

    expect((await pullChanges(shop.owner)).menus.map(({ date }) => date)).toEqual(['2027-02-24', '2027-06-01']);
  });

  it('has an older order with money outstanding', async () => {
    const shop = await createShopWithOldOrder();

    expect((await pullChanges(shop.owner)).orders).toEqual([shop.order]);
  });

  it('omits an older order that is paid', async () => {
    const shop = await createShopWithOldOrder({ isPaid: true });

    expect((await pullChanges(shop.owner)).orders).toEqual([]);
  });
});

describe('after a cursor', () => {
  it('has only the order and the item that an order changed', async () => {
    const shop = await createOpenShop({ items: [{}, { name: 'Kimchi' }] });
    await shop.createOrder(shop.menuDay);
    const { cursor } = await pullChanges(shop.owner);

    const order = await shop.createOrder(shop.menuDay);

    expect(await pullChanges(shop.owner, { cursor })).toMatchObject({
      stores: [],
      menus: [],
      menuItems: [{ name: 'Japchae', orderedQty: 2 }],
      orders: [order],
    });
  });

  it('has a customer whose statistics an order changed', async () => {
    const shop = await createOpenShop();
    const customer = await shop.createCustomer({ name: 'A' });
    await shop.createCustomer({ name: 'B' });
    const { cursor } = await pullChanges(shop.owner);

    await shop.createOrder(shop.menuDay, { customerId: customer.id });

    expect((await pullChanges(shop.owner, { cursor })).customers).toMatchObject([{ name: 'A', orderCount: 1 }]);
  });

  it('has a tombstone for a deleted item', async () => {
    const shop = await createOpenShop({ items: [{}, { name: 'Kimchi' }] });
    const { cursor } = await pullChanges(shop.owner);

    await shop.owner.put(`/menu-days/${shop.today}`, { deletedItemIds: [shop.menuDay.items[1].id] });

    expect((await pullChanges(shop.owner, { cursor })).menuItems).toMatchObject([{ name: 'Kimchi', isDeleted: true }]);
  });

  it('has an older order that a payment takes out of the window', async () => {
    const shop = await createShopWithOldOrder();
    const { cursor } = await pullChanges(shop.owner);

    await shop.payOrder();

    setTime('2027-04-20T01:00:00Z');
    expect((await pullChanges(shop.owner, { cursor })).orders).toMatchObject([{ amountPaid: 6000 }]);
  });

  it('has an older order that a refund due brings into the window', async () => {
    const shop = await createShopWithOldOrder({ isPaid: true });
    const { cursor } = await pullChanges(shop.owner);

    await shop.changeStatus(shop.order, 'cancelled');

    expect((await pullChanges(shop.owner, { cursor })).orders).toMatchObject([{ status: 'cancelled' }]);
  });

  it('omits the older paid orders of an anonymized customer', async () => {
    const shop = await createShopWithOldOrder({ isPaid: true });
    const { cursor } = await pullChanges(shop.owner);

    await shop.owner.delete(`/customers/${shop.customer.id}`);

    expect(await pullChanges(shop.owner, { cursor })).toMatchObject({ orders: [], customers: [{ phone: null }] });
  });

  it('has an older sale and all its items once it is extended into the window', async () => {
    const shop = await createShop();
    const sale = await shop.openSale({ ...OLD_PERIOD, items: [{}, { name: 'Kimchi' }] });
    const { cursor } = await pullChanges(shop.owner);

    await shop.owner.patch(`/sales/${sale.id}`, { endsAt: '2027-03-11T00:00:00Z' });

    expect(await pullChanges(shop.owner, { cursor })).toMatchObject({ menus: [{ id: sale.id }], menuItems: [{}, {}] });
  });

  it("has an older sale and all its items with today's order on it", async () => {
    const shop = await createShop();
    const sale = await shop.openSale({ ...OLD_PERIOD, items: [{}, { name: 'Kimchi' }] });
    const { cursor } = await pullChanges(shop.owner);

    await shop.createOrder(sale);

    expect(await pullChanges(shop.owner, { cursor })).toMatchObject({ menus: [{ id: sale.id }], menuItems: [{}, {}] });
  });

  it('answers 400 to a malformed cursor', async () => {
    const shop = await createShop();

    expect((await shop.owner.send('GET', '/changes?cursor=abc')).statusCode).toBe(400);
  });
});

describe('date', () => {
  it('adds the menu, items and orders of an older date', async () => {
    const shop = await createShopWithOldOrder({ isPaid: true });
    const { cursor } = await pullChanges(shop.owner);

    expect(await pullChanges(shop.owner, { cursor, date: OLD_DATE })).toMatchObject({
      menus: [{ date: OLD_DATE }],
      menuItems: [{ name: 'Japchae' }],
      orders: [{ id: shop.order.id }],
      window: { fromDate: '2027-02-24', olderDates: [OLD_DATE] },
    });
  });

  it('keeps the orders of that date current in later pulls', async () => {
    const shop = await createShopWithOldOrder({ isPaid: true });
    const { cursor } = await pullChanges(shop.owner, { date: OLD_DATE });

    await shop.owner.delete(`/customers/${shop.customer.id}`);

    expect((await pullChanges(shop.owner, { cursor })).orders).toMatchObject([{ id: shop.order.id }]);
  });

  it('expires at midnight', async () => {
    const shop = await createShop();
    const { cursor } = await pullChanges(shop.owner, { date: OLD_DATE });

    setTime('2027-03-10T15:00:00Z');

    expect((await pullChanges(shop.owner, { cursor })).window).toEqual({ fromDate: '2027-02-25', olderDates: [] });
  });
});

describe('pages', () => {
  async function importCustomers(count) {
    const shop = await createImportShop();
    const rows = Array.from({ length: count }, (_, index) => `Kim,0102000${String(index).padStart(4, '0')}`);
    await shop.importFile(['name,phone', ...rows].join('\n'));
    return shop;
  }

  it('split one revision without repeating or skipping a row', async () => {
    const shop = await importCustomers(600);

    const firstPage = await shop.owner.get('/changes');
    const lastPage = await shop.owner.get(`/changes?cursor=${firstPage.cursor}`);

    const ids = [...firstPage.customers, ...lastPage.customers].map(({ id }) => id);
    expect([firstPage.hasMore, lastPage.hasMore, ids.length, new Set(ids).size]).toEqual([true, false, 600, 600]);
  });

  it('repeat a row that changes after its page', async () => {
    const shop = await importCustomers(600);
    const { cursor, customers } = await shop.owner.get('/changes');

    await shop.owner.patch(`/customers/${customers[0].id}`, { name: 'Lee' });

    const lastCustomer = (await pullChanges(shop.owner, { cursor })).customers.at(-1);
    expect(lastCustomer).toMatchObject({ id: customers[0].id, name: 'Lee' });
  });
});

describe('isReset', () => {
  it.each([0, 1, 3])('is set after a restore and %i later writes', async (writeCount) => {
    const shop = await createOpenShop();
    const restoreBackup = await backUpStore(database, shop.store.id);
    await shop.createCustomer();
    const { cursor } = await pullChanges(shop.owner);

    await restoreBackup();
    for (let index = 0; index < writeCount; index++) await shop.updateStore({ name: randomUUID() });

    expect(await pullChanges(shop.owner, { cursor })).toMatchObject({ isReset: true, menus: [{}], customers: [] });
  });

  it('is not set for a cursor that the backup includes', async () => {
    const shop = await createOpenShop();
    const { cursor } = await pullChanges(shop.owner);
    const restoreBackup = await backUpStore(database, shop.store.id);
    await shop.createCustomer();

    await restoreBackup();

    expect((await pullChanges(shop.owner, { cursor })).isReset).toBe(false);
  });

  it("is set for another store's cursor", async () => {
    const { cursor } = await pullChanges((await createShop()).owner);

    expect((await pullChanges((await createShop()).owner, { cursor })).isReset).toBe(true);
  });
});
