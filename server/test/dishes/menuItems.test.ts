import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { createShop, database, SAVED_OFFLINE } from '../support/testServer';

const TOMORROW = '2027-03-11';

async function listDishes({ owner }) {
  return (await owner.get('/dishes')).dishes;
}

describe('an item without a dishId', () => {
  it('finds the dish of its name, ignoring spaces and letter case', async () => {
    const shop = await createOpenShop();

    const sale = await shop.openSale({ items: [{ name: 'jap chae' }] });

    expect(await listDishes(shop)).toMatchObject([{ id: sale.items[0].dishId, name: 'Japchae' }]);
  });

  it('makes its size a size of one dish', async () => {
    const shop = await createOpenShop({ items: [{ name: '제육볶음(소)' }, { name: '제육볶음 大', price: 11_000 }] });

    expect(shop.menuDay.items).toMatchObject([{ sizeLabel: '소' }, { sizeLabel: '대' }]);
    expect(await listDishes(shop)).toMatchObject([
      { name: '제육볶음', isSoldWithoutSize: false, sizes: [{ price: 6000 }, { price: 11_000 }] },
    ]);
  });

  it('sets isSoldWithoutSize beside an item with a size', async () => {
    const shop = await createOpenShop({ items: [{ name: '잡채(대)', price: 9000 }, { name: '잡채' }] });

    expect(await listDishes(shop)).toMatchObject([{ price: 6000, isSoldWithoutSize: true }]);
  });

  it("finds a size in the shop's own words", async () => {
    const shop = await createShop();
    const dish = await shop.owner.post('/dishes', { name: '잡채', price: 1, sizes: [{ label: '잔치용', price: 1 }] });

    const { items } = await shop.openMenuDay({ items: [{ name: '잡채 (잔치용)' }] });

    expect(items).toMatchObject([{ dishId: dish.id, sizeLabel: '잔치용' }]);
  });

  it('restores an archived dish', async () => {
    const shop = await createOpenShop();
    const dish = await shop.owner.patch(`/dishes/${shop.menuDay.items[0].dishId}`, { status: 'archived' });

    await shop.openMenuDay({ date: TOMORROW });

    expect(await listDishes(shop)).toMatchObject([{ id: dish.id }]);
  });

  it('creates another dish with the former name of a renamed one', async () => {
    const shop = await createOpenShop();
    await shop.owner.patch(`/dishes/${shop.menuDay.items[0].dishId}`, { name: 'Noodles' });

    await shop.openMenuDay({ date: TOMORROW });

    expect(await listDishes(shop)).toMatchObject([{ name: 'Japchae' }, { name: 'Noodles' }]);
  });

  it('is saved without a dish when the catalog is full', async () => {
    const shop = await createShop();
    await sql`
      insert into dishes (id, store_id, revision, status, name, price)
      select gen_random_uuid(), ${shop.store.id}, 0, 'active', 'Dish ' || number, 0 from generate_series(1, 2000) as number
    `.execute(database);

    expect((await shop.openMenuDay()).items).toMatchObject([{ name: 'Japchae', dishId: null }]);
    expect((await shop.owner.send('POST', '/dishes', { name: 'Jeon', price: 1 })).body.code).toBe('too_many_dishes');
  });

  it('passes its category and origin to the dish', async () => {
    const shop = await createOpenShop({ items: [{ category: 'Mains', origin: 'Korea' }] });

    expect(await listDishes(shop)).toMatchObject([{ category: 'Mains', origin: 'Korea' }]);
  });
});

it('links an offline item with an unknown dishId by its name', async () => {
  const { owner, menuDay } = await createOpenShop();
  const items = [{ name: 'Japchae', price: 6000, dishId: randomUUID() }];

  const nextDay = await owner.put(`/menu-days/${TOMORROW}`, { items }, SAVED_OFFLINE);

  expect(nextDay.items[0].dishId).toBe(menuDay.items[0].dishId);
});

describe('a renamed item', () => {
  async function renameItem(getFields) {
    const shop = await createOpenShop();
    const [item] = shop.menuDay.items;
    const itemUpdates = [{ id: item.id, name: 'Bulgogi', ...getFields(item) }];
    return { ...shop, item, menuDay: await shop.owner.put(`/menu-days/${shop.today}`, { itemUpdates }) };
  }

  it('gets the dish of its new name', async () => {
    const { owner, menuDay } = await renameItem(() => ({}));

    expect((await owner.get(`/dishes/${menuDay.items[0].dishId}`)).name).toBe('Bulgogi');
  });

  it('keeps the dishId that is sent with the name, also in a copy', async () => {
    const { owner, menuDay, item } = await renameItem(({ dishId }) => ({ dishId }));

    const copy = await owner.post(`/menu-days/${menuDay.id}/copy`, { date: TOMORROW });

    expect(copy.items).toMatchObject([{ name: 'Bulgogi', dishId: item.dishId }]);
  });
});

describe('the usual price', () => {
  it('ignores an edit of an earlier menu day', async () => {
    const shop = await createOpenShop();

    await shop.openMenuDay({ date: '2027-03-01', items: [{ price: 5000 }] });

    expect(await listDishes(shop)).toMatchObject([{ price: 6000 }]);
  });

  it('stays once the owner has set it', async () => {
    const shop = await createShop();
    await shop.owner.post('/dishes', { name: 'Japchae', price: 6500 });

    await shop.openMenuDay();

    expect(await listDishes(shop)).toMatchObject([{ price: 6500 }]);
  });
});

it('gives a new menu day the usual cutoff', async () => {
  const shop = await createShop();
  await shop.updateStore({ usualCutoff: { daysBefore: 1, time: '21:00' } });

  expect((await shop.openMenuDay({ date: TOMORROW })).cutoffAt).toBe('2027-03-10T12:00:00.000Z');
});
