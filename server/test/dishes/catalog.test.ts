import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { createShop } from '../support/testServer';

const KIMCHI = { name: 'Kimchi', price: 4000 };

describe('POST /dishes', () => {
  it('stores every field', async () => {
    const { owner } = await createShop();
    const fields = {
      ...KIMCHI,
      category: '김치',
      description: 'Fresh',
      origin: '배추: 국내산',
      allergens: ['shrimp'],
      isTaxExempt: true,
      aliases: ['포기김치'],
      sizes: [{ label: '1kg', price: 12_000 }],
    };

    await owner.post('/dishes', fields);

    expect((await owner.get('/dishes')).dishes).toMatchObject([fields]);
  });

  it('gives one dish when two devices create the same name', async () => {
    const { owner } = await createShop();
    const dish = await owner.post('/dishes', { ...KIMCHI, id: randomUUID(), origin: '국내산' });
    const secondId = randomUUID();

    await owner.post('/dishes', { id: secondId, name: 'kim chi', price: 4500 });
    await owner.patch(`/dishes/${secondId}`, { isTaxExempt: true });

    expect((await owner.get('/dishes')).dishes).toEqual([{ ...dish, price: 4500, isTaxExempt: true }]);
  });

  it.each([
    ['an unknown allergen', { allergens: ['dust'] }],
    ['two spellings of one size', { sizes: ['대', '大'].map((label) => ({ label, price: 1 })) }],
  ])('answers 400 to %s', async (_title, fields) => {
    const { owner } = await createShop();

    expect((await owner.send('POST', '/dishes', { ...KIMCHI, ...fields })).statusCode).toBe(400);
  });
});

describe('PATCH /dishes/:id', () => {
  it('changes no menu item and no order', async () => {
    const { owner, menuDay, createOrder, getItem } = await createOpenShop();
    const order = await createOrder(menuDay);

    await owner.patch(`/dishes/${menuDay.items[0].dishId}`, { name: 'Glass noodles', price: 9000 });

    expect(await getItem()).toMatchObject({ name: 'Japchae', price: 6000 });
    expect(await owner.get(`/orders/${order.id}`)).toEqual(order);
  });

  it("rejects another dish's name", async () => {
    const { owner } = await createOpenShop();
    const dish = await owner.post('/dishes', KIMCHI);

    expect((await owner.send('PATCH', `/dishes/${dish.id}`, { name: 'japchae' })).body.code).toBe('dish_name_in_use');
  });

  it('archives a dish', async () => {
    const { owner } = await createShop();
    const dish = await owner.post('/dishes', KIMCHI);

    await owner.patch(`/dishes/${dish.id}`, { status: 'archived' });

    expect((await owner.get('/dishes')).dishes).toEqual([]);
    expect((await owner.get('/dishes?status=archived')).dishes).toMatchObject([KIMCHI]);
  });
});

describe('POST /dishes/:id/merge', () => {
  async function createMergedShop() {
    const shop = await createOpenShop({ items: [{ name: '제육' }] });
    const source = await shop.owner.patch(`/dishes/${shop.menuDay.items[0].dishId}`, { allergens: ['pork'] });
    const { id } = await shop.owner.post('/dishes', { name: '제육볶음', price: 8000, allergens: ['soybean'] });
    return { ...shop, source, target: await shop.owner.post(`/dishes/${id}/merge`, { sourceId: source.id }) };
  }

  it('keeps the allergens of both dishes, and the name of the source as an alias', async () => {
    const { owner } = await createMergedShop();

    expect((await owner.get('/dishes')).dishes).toMatchObject([{ allergens: ['soybean', 'pork'], aliases: ['제육'] }]);
  });

  it('moves the menu items, which keep their names', async () => {
    const { getItem, target } = await createMergedShop();

    expect(await getItem()).toMatchObject({ name: '제육', dishId: target.id });
  });

  it('links a later item with the name or id of the source to the target', async () => {
    const { openMenuDay, source, target } = await createMergedShop();

    const { items } = await openMenuDay({ date: '2027-03-11', items: [{ name: '제육' }, { dishId: source.id }] });

    expect(items).toMatchObject([{ dishId: target.id }, { dishId: target.id }]);
  });

  it('ignores the opposite merge from another device', async () => {
    const { owner, source, target } = await createMergedShop();

    expect(await owner.post(`/dishes/${source.id}/merge`, { sourceId: target.id })).toEqual(target);
  });
});

describe('categories', () => {
  async function createCategoryShop() {
    const shop = await createShop();
    for (const category of ['Soups', 'Mains', 'Sides']) {
      await shop.owner.post('/dishes', { name: `${category} dish`, price: 1000, category });
    }
    return {
      updateCategories: async (body) => (await shop.owner.patch('/dish-categories', body)).dishCategories,
      listDishCategories: async () => (await shop.owner.get('/dishes')).dishes.map((dish) => dish.category),
    };
  }

  it('sorts the listed names first', async () => {
    const { updateCategories } = await createCategoryShop();

    expect(await updateCategories({ sortedNames: ['Sides', 'Unknown'] })).toEqual(['Sides', 'Soups', 'Mains']);
  });

  it('merges a category that is renamed to another', async () => {
    const { updateCategories, listDishCategories } = await createCategoryShop();

    expect(await updateCategories({ renamed: { from: 'Soups', to: 'mains' } })).toEqual(['Mains', 'Sides']);
    expect(await listDishCategories()).toEqual(['Mains', 'Sides', 'Mains']);
  });

  it('keeps the dishes of a deleted category', async () => {
    const { updateCategories, listDishCategories } = await createCategoryShop();

    await updateCategories({ deletedName: 'Sides' });

    expect(await listDishCategories()).toEqual(['Mains', null, 'Soups']);
  });
});
