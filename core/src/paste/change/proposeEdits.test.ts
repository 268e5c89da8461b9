import { expect, it } from 'vitest';
import { buildMenuIndex } from '../order/menuIndex';
import { proposeEdits } from './proposeEdits';

const NAMES = ['잡채', '멸치볶음', '김치찌개', '된장찌개', '제육볶음(대)', '제육볶음(소)', '깻잎장아찌'];
const menuIndex = buildMenuIndex(NAMES.map((name) => ({ id: name, name })));

/** Each item's id is its name. */
function listEdits(text, quantities = { 잡채: 2, 김치찌개: 1 }, isRewrite = false) {
  const lines = Object.entries(quantities).map(([menuItemId, qty]) => ({ menuItemId, qty }));
  return proposeEdits(
    text,
    { lines, fulfilment: 'pickup', address: null, requestedTime: '18:00', memo: null },
    { menuIndex, isRewrite },
  );
}

function toQuantities({ lines }) {
  return Object.fromEntries(lines.map(({ menuItemId, qty }) => [menuItemId, qty]));
}

it.each([
  ['잡채는 빼주세요', { 김치찌개: 1 }],
  ['찌개 취소요', { 잡채: 2 }],
  ['잡채 하나 빼주세요', { 잡채: 1, 김치찌개: 1 }],
  ['잡채 하나 줄여주세요', { 잡채: 1, 김치찌개: 1 }],
  ['잡채 3개로 해주세요', { 잡채: 3, 김치찌개: 1 }],
  ['잡채 2개 → 5개', { 잡채: 5, 김치찌개: 1 }],
  ['잡채 2개 말고 하나만요', { 잡채: 1, 김치찌개: 1 }],
  ['잡채 말고 멸치로 주세요', { 멸치볶음: 2, 김치찌개: 1 }],
  ['김치찌개를 된장찌개로 바꿔주세요', { 잡채: 2, 된장찌개: 1 }],
  ['잡채 하나를 김치찌개로 바꿔주세요', { 잡채: 1, 김치찌개: 2 }],
  ['잡채 취소하고 멸치 3개 할게요', { 멸치볶음: 3, 김치찌개: 1 }],
  ['잡채는 빼고 김치찌개만 주세요', { 김치찌개: 1 }],
  ['깻잎 하나 추가요', { 잡채: 2, 김치찌개: 1, 깻잎장아찌: 1 }],
  ['잡채 하나 더요', { 잡채: 3, 김치찌개: 1 }],
  ['찌개 하나 더 주세요', { 잡채: 2, 김치찌개: 2 }],
  ['잡채 3개요', { 잡채: 3, 김치찌개: 1 }],
  ['잡채 양파는 빼고 찌개는 취소요', { 잡채: 2 }],
  ['멸치 하나 남겨주세요', { 잡채: 2, 김치찌개: 1, 멸치볶음: 1 }],
])('applies "%s"', (text, expectedQuantities) => {
  expect(toQuantities(listEdits(text)[0])).toEqual(expectedQuantities);
});

it('swaps a size', () => {
  expect(toQuantities(listEdits('제육 소 말고 대로 변경해주세요', { '제육볶음(소)': 2 })[0])).toEqual({
    '제육볶음(대)': 2,
  });
});

it('applies a quantity without a dish to the only line', () => {
  expect(toQuantities(listEdits('3개로 해주세요', { 잡채: 2 })[0])).toEqual({ 잡채: 3 });
});

it('prefers to replace all lines when the message may be a rewrite', () => {
  expect(toQuantities(listEdits('잡채 3개요', undefined, true)[0])).toEqual({ 잡채: 3 });
});

it.each(['주문 취소할게요', '오늘 못 갈 것 같아요', '잡채랑 김치찌개 취소요'])(
  'reads "%s" as a cancellation',
  (text) => {
    expect(listEdits(text)).toMatchObject([{ kind: 'cancel' }]);
  },
);

it.each(['픽업한다고 했는데 배달로 바꿀 수 있을까요', '못 갈 것 같아요 배달해 주세요', '멸치 1개도 같이 배달해주세요'])(
  'makes the order a delivery for "%s"',
  (text) => {
    expect(listEdits(text)[0]).toMatchObject({
      fulfilment: 'delivery',
      lines: expect.arrayContaining([{ menuItemId: '잡채', qty: 2 }]),
    });
  },
);

it.each(['잡채 많이 매워요?', '멸치는 빼주세요', '3개로 해주세요', '잡채 말고 호박죽이요'])(
  'proposes nothing for "%s"',
  (text) => {
    expect(listEdits(text)).toEqual([]);
  },
);

it.each([
  '취소하지 말아주세요',
  '취소 안 할게요 그대로 주세요',
  '잡채 빼지 마세요',
  '잡채만 남기고 나머지 취소요',
  '잡채 빼고 다 취소요',
  '카드 결제 취소해주세요',
  '어제 건 취소된 거 맞죠?',
])('proposes no removal for "%s"', (text) => {
  expect(listEdits(text).filter(({ lines }) => lines.length < 2)).toEqual([]);
});

it.each([false, true])('keeps the quantity of a dish that gets a note when isRewrite is %s', (isRewrite) => {
  const [edit] = listEdits('잡채에 당근 빼주세요', { 잡채: 2 }, isRewrite);

  expect(edit).toMatchObject({ lines: [{ qty: 2 }], memo: '잡채에 당근 빼주세요' });
});

it.each([
  ['5시에 찾으러 갈게요', '17:00'],
  ['7시 이후에 갈게요', null],
  ['잡채는 빼주세요', '18:00'],
])('proposes the requestedTime of "%s" for an order at 18:00', (text, requestedTime) => {
  expect(listEdits(text)[0]).toMatchObject({ requestedTime });
});
