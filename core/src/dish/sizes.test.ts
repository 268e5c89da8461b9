import { describe, expect, it } from 'vitest';
import { SIZED_NAMES, UNSIZED_NAMES } from '../../test/itemNames';
import { applyDishEdit, buildDish } from './editDish';
import { listDishItems, splitItemName } from './sizes';

describe('splitItemName', () => {
  it.each(SIZED_NAMES)('splits %s', (name, dishName, sizeLabel) => {
    expect(splitItemName(name)).toMatchObject({ dishName, sizeLabel });
  });

  it.each(UNSIZED_NAMES)('finds no size in %s', (name) => {
    expect(splitItemName(name)).toMatchObject({ dishName: name, sizeLabel: null });
  });
});

describe('listDishItems', () => {
  const dish = applyDishEdit(buildDish({ id: 'jeyuk', name: '제육볶음', price: 7000 }), {
    sizes: [{ label: '대', price: 12_000 }],
  });

  it('returns one item for each size', () => {
    expect(listDishItems(dish)).toMatchObject([{ name: '제육볶음(대)', sizeLabel: '대', price: 12_000 }]);
  });

  it('starts with the plain item when isSoldWithoutSize is true', () => {
    expect(listDishItems({ ...dish, isSoldWithoutSize: true })).toMatchObject([{ price: 7000 }, { price: 12_000 }]);
  });

  it('shortens a long name so that its size fits', () => {
    expect(listDishItems({ ...dish, name: '가'.repeat(40) })[0].name).toBe(`${'가'.repeat(37)}(대)`);
  });
});
