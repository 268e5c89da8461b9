import { describe, expect, it } from 'vitest';
import { createShop, guest } from '../support/testServer';

const PATH = '/menu-days/2027-03-10';
const listNames = (menu) => menu.items.map((item) => item.name);

describe('PUT /menu-days/:date', () => {
  it('answers 404 to GET before the day is created', async () => {
    const { owner } = await createShop();

    expect((await owner.send('GET', PATH)).statusCode).toBe(404);
  });

  it('creates a draft with a 16-character link token', async () => {
    const { owner } = await createShop();

    expect(await owner.put(PATH, {})).toMatchObject({ status: 'draft', linkToken: expect.stringMatching(/^\w{16}$/) });
  });

  it('appends new items and keeps unlisted ones', async () => {
    const shop = await createShop();
    await shop.openMenuDay({ items: [{ name: 'C' }] });

    const menuDay = await shop.openMenuDay({ items: [{ name: 'B' }, { name: 'A' }] });

    expect(listNames(menuDay)).toEqual(['C', 'B', 'A']);
  });

  it('keeps the fields that an item update omits', async () => {
    const shop = await createShop();
    const { items } = await shop.openMenuDay({ items: [{ closingQty: 10, soldOut: true }] });

    const menuDay = await shop.owner.put(PATH, { items: [{ id: items[0].id, name: 'Japchae', price: 0 }] });

    expect(menuDay.items).toMatchObject([{ price: 0, closingQty: 10, soldOut: true }]);
  });

  it('puts the items of sortedItemIds first', async () => {
    const shop = await createShop();
    const { items } = await shop.openMenuDay({ items: [{ name: 'A' }, { name: 'B' }, { name: 'C' }] });

    const menuDay = await shop.owner.put(PATH, { sortedItemIds: [items[2].id, items[0].id] });

    expect(listNames(menuDay)).toEqual(['C', 'A', 'B']);
  });

  it('deletes an item without orders', async () => {
    const shop = await createShop();
    const { items } = await shop.openMenuDay({ items: [{ name: 'A' }, { name: 'B' }] });

    expect(listNames(await shop.owner.put(PATH, { deletedItemIds: [items[0].id] }))).toEqual(['B']);
  });

  it('rejects the deletion of an item that has orders', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay();
    await shop.createOrder(menuDay);

    const response = await shop.owner.send('PUT', PATH, { deletedItemIds: [menuDay.items[0].id] });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'item_has_orders' } });
  });

  it('rejects a 301st item and names the limit', async () => {
    const shop = await createShop();
    await shop.openMenuDay({ items: Array.from({ length: 300 }, (_, index) => ({ name: `Item ${index}` })) });

    const response = await shop.owner.send('PUT', PATH, { items: [{ name: 'Extra', price: 1 }] });

    expect(response.body.message).toBe('A menu can have at most 300 items');
  });

  it.each([
    [{ name: 'x'.repeat(41) }, 'items.0.name: Use at most 40 characters'],
    [{ name: '   ' }, 'items.0.name: This is required'],
    [{ price: 10_000_001 }, 'items.0.price: Must be at most 10,000,000'],
    [{ price: 1.5 }, 'items.0.price: Enter a whole number'],
    [{ closingQty: 100_000 }, 'items.0.closingQty: Must be at most 99,999'],
  ])('rejects the item %j', async (fields, expectedMessage) => {
    const { owner } = await createShop();

    const response = await owner.send('PUT', PATH, { items: [{ name: 'Japchae', price: 6000, ...fields }] });

    expect(response).toMatchObject({ statusCode: 400, body: { message: expectedMessage } });
  });

  it('rejects a body over 256 KB', async () => {
    const { owner } = await createShop();

    const response = await owner.send('PUT', PATH, { notice: 'x'.repeat(300_000) });

    expect(response).toMatchObject({ statusCode: 413, body: { message: 'The request is larger than 256 KB' } });
  });

  it('resolves the link token of each device that created the day', async () => {
    const shop = await createShop();
    await shop.openMenuDay({ linkToken: 'first-device-001', items: [{ name: 'A' }] });
    await shop.openMenuDay({ linkToken: 'second-device-01', items: [{ name: 'B' }] });

    const linkMenus = [await guest.get('/link/first-device-001'), await guest.get('/link/second-device-01')];

    expect(linkMenus.map(listNames)).toEqual([
      ['A', 'B'],
      ['A', 'B'],
    ]);
  });
});

describe('menu history', () => {
  it('pages through menu days, newest first', async () => {
    const shop = await createShop();
    for (const date of ['2027-03-01', '2027-03-03', '2027-03-02']) await shop.openMenuDay({ date });

    const { nextCursor } = await shop.owner.get('/menu-days?limit=2');

    expect(await shop.owner.get(`/menu-days?limit=2&cursor=${nextCursor}`)).toMatchObject({
      menuDays: [{ date: '2027-03-01' }],
      nextCursor: null,
    });
  });

  it('lists each dish once, with the price of its latest day', async () => {
    const shop = await createShop();
    await shop.openMenuDay({ date: '2027-03-09', items: [{ price: 7000 }] });
    await shop.openMenuDay({ date: '2027-03-08', items: [{ price: 6000 }] });

    expect((await shop.owner.get('/dishes')).dishes).toMatchObject([{ name: 'Japchae', price: 7000 }]);
  });
});
