import { expect, it } from 'vitest';
import { buildDish } from './editDish';
import { searchDishes } from './searchDishes';

const DISHES = [
  { name: '잡채' },
  { name: '제육볶음', category: '메인', aliases: ['두루치기'] },
  { name: '미역국', category: '국·찌개' },
].map((fields) => buildDish({ id: fields.name, price: 5000, ...fields }));

function searchNames(query) {
  return searchDishes(DISHES, ['국·찌개', '메인'], query).flatMap(({ entries }) => entries.map(({ name }) => name));
}

it("lists the dishes in the order of the store's categories, and those without one last", () => {
  expect(searchNames('')).toEqual(['미역국', '제육볶음', '잡채']);
});

it.each(['제육', 'ㅈㅇㅂ', '두루', '메인'])('finds a dish by "%s"', (query) => {
  expect(searchNames(query)).toEqual(['제육볶음']);
});
