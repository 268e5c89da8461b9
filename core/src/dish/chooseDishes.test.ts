import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { applyMenuDayChanges, buildEmptyMenuDay } from '../menu/editMenu';
import { buildChoiceChanges } from './chooseDishes';
import { buildDish } from './editDish';

const SIZES = ['소', '대'].map((label) => ({ label, nameSuffix: `(${label})`, price: 7000, closingQty: null }));
const DISHES = [
  buildDish({ id: 'soup', name: '미역국', price: 5000, category: '국' }),
  buildDish({ id: 'pork', name: '제육볶음', price: 7000, category: '메인', sizes: SIZES }),
];
const CONTEXT = {
  findDish: (dishId) => DISHES.find(({ id }) => id === dishId),
  categories: ['메인', '국'],
  generateId: randomUUID,
};

/** Returns the item names of a menu of 미역국 after `choices`. */
function applyChoices(choices, { status = 'draft', orderedQty = 0 } = {}) {
  const item = { id: 'item', dishId: 'soup', name: '미역국', price: 5000, orderedQty, sort: 0 };
  const menuDay = { ...buildEmptyMenuDay(randomUUID(), '2027-01-06', 'token'), status, items: [item] };
  return applyMenuDayChanges(menuDay, buildChoiceChanges(menuDay, choices, CONTEXT)).items.map(({ name }) => name);
}

it('adds each size of a ticked dish to a draft, in the order of the categories', () => {
  expect(applyChoices({ pork: true })).toEqual(['제육볶음(소)', '제육볶음(대)', '미역국']);
});

it('keeps the item numbers of an open menu', () => {
  expect(applyChoices({ pork: true }, { status: 'open' })).toEqual(['미역국', '제육볶음(소)', '제육볶음(대)']);
});

it('does not repeat a ticked dish that another device has added', () => {
  expect(applyChoices({ soup: true })).toEqual(['미역국']);
});

it('deletes the item of an unticked dish', () => {
  expect(applyChoices({ soup: false })).toEqual([]);
});

it('keeps an unticked item that has orders', () => {
  expect(applyChoices({ soup: false }, { orderedQty: 1 })).toEqual(['미역국']);
});
