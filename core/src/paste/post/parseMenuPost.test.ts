import { expect, it } from 'vitest';
import { parseMenuPost } from './parseMenuPost';

it('does not read a bundle price below a fee as a size of the last dish', () => {
  const { items } = parseMenuPost('파래무침 3000원\n배송비 2,500원\n3팩 10,000원 행사중');

  expect(items).toEqual([{ name: '파래무침', price: 3000, closingQty: null }]);
});

function listPrices(text) {
  return Object.fromEntries(parseMenuPost(text).items.map(({ name, price }) => [name, price]));
}

it.each([
  '잡채\n불고기\n모두 6,000원\n\n무생채\n콩자반\n모두 3,000원',
  '잡채\n불고기\n위 메뉴 모두 6,000원\n무생채\n콩자반\n각 3,000원',
  '6,000원 반찬\n잡채\n불고기\n\n무생채\n콩자반\n모두 3,000원',
])('gives a shared price to the dishes above it in %j', (text) => {
  expect(listPrices(text)).toEqual({ 잡채: 6000, 불고기: 6000, 무생채: 3000, 콩자반: 3000 });
});

it.each(['모두 6,000원\n잡채\n갈비찜 시가', '갈비찜 (시가)\n잡채\n모두 6,000원', '갈비찜 시가, 잡채 6,000원'])(
  'gives no price to a dish at market price in %j',
  (text) => {
    expect(listPrices(text)).toEqual({ 잡채: 6000 });
  },
);

it.each([
  '무생채 4,000원\n콩자반 4,000원\n불고기 9,000원\n3팩 10,000원',
  '반찬 1팩 4,000원 / 3팩 10,000원\n무생채\n콩자반\n\n불고기 9,000원',
  '아무거나 3팩 만원!\n\n무생채 4,000원\n콩자반 4,000원\n불고기 9,000원',
  '무생채, 콩자반 각 4,000원 (3팩 10,000원)\n불고기 9,000원',
])('reads a bundle, and no item, from the offer in %j', (text) => {
  expect(parseMenuPost(text)).toMatchObject({
    items: [{ price: 4000 }, { price: 4000 }, { price: 9000 }],
    bundles: [{ qty: 3, price: 10_000, itemIndexes: [0, 1] }],
    unusedLines: [],
  });
});

it('does not take a bundle price for the unit price of the dishes below it', () => {
  expect(parseMenuPost('3팩 10,000원\n무생채\n콩자반').items).toEqual([]);
});

it.each([
  '멸치볶음 4,000원 (땅콩 포함)',
  '멸치볶음(땅콩 포함) 4,000원',
  '멸치볶음 - 땅콩 포함 4,000원',
  '멸치볶음 4,000원\n땅콩 포함',
  '멸치볶음\n땅콩 포함\n4,000원',
  '모두 4,000원\n멸치볶음\n※ 땅콩 포함',
  '모두 4,000원\n멸치볶음 (땅콩 포함)',
])('reads the description in %j', (text) => {
  expect(parseMenuPost(text).items).toEqual([
    { name: '멸치볶음', price: 4000, closingQty: null, description: '땅콩 포함' },
  ]);
});

it('does not take a described dish for the description of the dish above it', () => {
  expect(listPrices('모두 4,000원\n잡채\n멸치볶음 (땅콩 포함)')).toEqual({ 잡채: 4000, 멸치볶음: 4000 });
});

it.each([
  ['주문 마감 오전 11시', '11:00', 0],
  ['2시 반까지 댓글로 주문 받아요', '14:30', 0],
  ['주문 12시 마감, 픽업 3시~8시', '12:00', 0],
  ['전날 밤 9시 마감', '21:00', 1],
])('reads the cutoff "%s"', (line, timeOfDay, daysBefore) => {
  expect(parseMenuPost(`잡채 6,000원\n${line}`).cutoff).toEqual({ timeOfDay, daysBefore });
});

it('collects information for customers in the notice', () => {
  expect(parseMenuPost('잡채 6,000원\n픽업은 4시부터\n※ 금요일 휴무').notice).toBe('픽업은 4시부터\n※ 금요일 휴무');
});

it('lists every line that it did not use', () => {
  const { unusedLines } = parseMenuPost('안녕하세요\n-----\n잡채 6,000원\n갈비찜 시가\n호박죽');

  expect(unusedLines).toEqual(['안녕하세요', '갈비찜 시가', '호박죽']);
});

it.each([
  '[국]\n미역국 5,000원\n\n[밑반찬]\n무생채 3,000원\n콩자반 3,000원',
  '🍲 오늘의 국\n미역국 5,000원\n■ 밑반찬\n-----\n무생채 3,000원\n콩자반 3,000원',
  '<국>\n미역국\n5,000원\n밑반찬 3,000원\n무생채\n콩자반',
])('reads the headings of %j as categories', (text) => {
  expect(parseMenuPost(text).items.map(({ category }) => category)).toEqual(['국', '밑반찬', '밑반찬']);
});

it.each(['[행복반찬]', '오늘의 반찬', '★ 수요일 메뉴 ★', '4,000원 반찬'])('reads no category from "%s"', (heading) => {
  expect(parseMenuPost(`${heading}\n잡채 4,000원`).items).toEqual([{ name: '잡채', price: 4000, closingQty: null }]);
});

it.each([
  '제육볶음(돼지고기: 국내산) 9,000원\n잡채 6,000원',
  '제육볶음 9,000원\n원산지: 돼지고기: 국내산\n잡채 6,000원',
  '제육볶음 9,000원\n잡채 6,000원\n원산지: 제육볶음(돼지고기: 국내산), 쌀(국내산)',
  '제육볶음 9,000원\n잡채 6,000원\n\n[원산지]\n- 제육볶음 - 돼지고기: 국내산',
])('reads the origin in %j', (text) => {
  expect(parseMenuPost(text).items).toEqual([
    { name: '제육볶음', price: 9000, closingQty: null, origin: '돼지고기: 국내산' },
    { name: '잡채', price: 6000, closingQty: null },
  ]);
});

it('keeps an origin note for the whole post as the notice', () => {
  expect(parseMenuPost('잡채 6,000원\n원산지: 쌀(국내산)\n고춧가루(중국산)').notice).toBe(
    '원산지: 쌀(국내산)\n고춧가루(중국산)',
  );
});

it('does not extend a heading with a price to a dish at another price', () => {
  const { items } = parseMenuPost('국 6,000원\n우거지국, 토란탕\n\n안동찜닭 22,000원');

  expect(items.map(({ category }) => category)).toEqual(['국', '국', undefined]);
});
