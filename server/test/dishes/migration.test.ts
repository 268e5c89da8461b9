import { readFileSync } from 'node:fs';
import { LIMITS } from '@chanjang/core';
import { describe, expect, it } from 'vitest';
import { SIZED_NAMES, UNSIZED_NAMES } from '../../../core/test/itemNames';
import { createIsolatedDatabase } from '../support/isolatedServer';

const RELEASE_DUMP = readFileSync(
  new URL('../../../mobile/test/sync/fixtures/release-1.0.0/database.sql', import.meta.url),
);

const NAME_CASES = [...SIZED_NAMES, ...UNSIZED_NAMES.map((name) => [name, name, null])];

const listNumbers = (count) => Array.from({ length: count }, (_, index) => index + 1);

function buildMenuDaySql(date, names, { price = 5000, isDeleted = false } = {}) {
  return `
    insert into public.menus (id, store_id, kind, status, link_token, date)
    select md5('${date}')::uuid, id, 'day', 'closed', 'token', '${date}' from public.stores limit 1;
    insert into public.menu_items (id, menu_id, name, price, ordered_qty, produced_qty, sold_out, sort, is_deleted)
    select gen_random_uuid(), md5('${date}')::uuid, name, ${price}, 0, 0, false, ordinality, ${isDeleted}
    from json_array_elements_text('${JSON.stringify(names)}') with ordinality as names (name);
  `;
}

const { database } = await createIsolatedDatabase(
  [
    RELEASE_DUMP,
    buildMenuDaySql('2099-01-01', ['감자 조림'], { price: 3000 }),
    buildMenuDaySql('2099-01-02', ['감자조림', ...NAME_CASES.map(([name]) => name)]),
    buildMenuDaySql('2099-01-03', ['감자조림', '감쟈조림'], { price: 9, isDeleted: true }),
    buildMenuDaySql(
      '2099-01-04',
      listNumbers(LIMITS.sizesPerDish + 1).map((number) => `왕만두 ${number}개`),
    ),
  ].join('\n'),
);
const dishes = await database.selectFrom('dishes').selectAll().execute();
const items = await database.selectFrom('menuItems').selectAll().execute();
const findItem = (name) => items.find((item) => item.name === name);
const findDish = (itemName) => dishes.find((dish) => dish.id === findItem(itemName).dishId);

it('gives every item of release 1.0.0 a dish', () => {
  expect(items.filter((item) => item.dishId === null)).toEqual([]);
});

it.each(NAME_CASES)('splits %s as splitItemName does', (name, dishName, sizeLabel) => {
  expect([findDish(name).name, findItem(name).sizeLabel]).toEqual([dishName, sizeLabel]);
});

it('takes the spelling and price of the latest item that was not deleted', () => {
  expect(findDish('감자 조림')).toMatchObject({ name: '감자조림', price: 5000, status: 'active' });
});

it('collects the sizes of a dish in menu order', () => {
  expect(findDish('제육볶음(소)').sizes).toMatchObject([
    { label: '소', nameSuffix: '(소)' },
    { label: '중' },
    { label: '대' },
  ]);
});

it('archives a dish whose items were all deleted', () => {
  expect(findDish('감쟈조림').status).toBe('archived');
});

it('gives a dish no more sizes than its form can save', () => {
  expect(findDish('왕만두 1개').sizes).toHaveLength(LIMITS.sizesPerDish);
});

describe('a store with more item names than a catalog holds', async () => {
  const names = listNumbers(LIMITS.dishRecordsPerStore).map((number) => `도시락 ${number}호`);
  const { database } = await createIsolatedDatabase(`
    ${RELEASE_DUMP}
    ${buildMenuDaySql('2000-01-01', names)}
    ${buildMenuDaySql('2099-01-01', ['김장김치'])}
    update public.menus set kind = 'sale', title = '김장', starts_at = date, ends_at = date + 1, date = null
    where date = '2099-01-01';
  `);
  const catalog = await database.selectFrom('dishes').select(['name', 'status']).execute();

  it('can still add a dish', () => {
    expect(catalog.filter(({ status }) => status === 'active').length).toBeLessThan(LIMITS.dishesPerStore);
    expect(catalog.length).toBeLessThan(LIMITS.dishRecordsPerStore);
  });

  it('keeps the dish of a recent sale active', () => {
    expect(catalog.find(({ name }) => name === '김장김치').status).toBe('active');
  });
});
