import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildTestMenuDay } from '../../test/builders';
import { classifyText } from '../../test/classifyText';
import { parseMenuPost, parseOrderMessage } from '../index';

const RUN_OPTIONS = { seed: 20270310, numRuns: 1000 };
const FRAGMENTS = [
  ...'잡채 김치 찌개 (대) 소 1kg 1 2 0 999 99999999999 번 개 씩 각 하나 열 반 총 원 만 천 5.0 7,000 한정 → 배달 취소 말고 없으면 주세요 요'.split(
    ' ',
  ),
  ...[
    ' ',
    '\n',
    '\n\n',
    '\r',
    '\0',
    '\uD83D',
    '\u200B',
    'İ',
    '㎏',
    '①',
    '😀',
    ':',
    '(',
    ')',
    '[',
    '?',
    '/',
    ',',
    '$&',
    '__proto__',
  ],
  ...[
    '2027년 99월 99일 오전 99:99, 가 : ',
    '[가] [오후 2:30] ',
    '999주 전',
    '답글쓰기',
    '🍱',
    '👉 주문하기: x',
    '1. ',
    ' — ',
  ],
];
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200 }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 60, size: 'max' }),
);
const itemsArbitrary = fc
  .array(textArbitrary, { maxLength: 3 })
  .map((names) =>
    ['잡채', '김치찌개', ...names].map((name, index) => ({ id: `item-${index}`, name: name.slice(0, 40) })),
  );

it('returns quantities within the limits for any message and menu', () => {
  fc.assert(
    fc.property(textArbitrary, itemsArbitrary, (text, items) => {
      const { lines } = parseOrderMessage(text, items);

      expect(lines.filter(({ qty }) => !(Number.isInteger(qty) && qty >= 1 && qty <= 999))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('returns issues that span part of the text for any message and menu', () => {
  fc.assert(
    fc.property(textArbitrary, itemsArbitrary, (text, items) => {
      const { issues } = parseOrderMessage(text, items);

      expect(issues.filter(({ start, end }) => !(start >= 0 && start < end && end <= text.length))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('returns names and prices within the limits for any post', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { items } = parseMenuPost(text);

      expect(
        items.filter(
          ({ name, price }) => !(name && name.length <= 40 && Number.isInteger(price) && price <= 10_000_000),
        ),
      ).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('returns drafts with distinct keys for any thread and menu', () => {
  fc.assert(
    fc.property(textArbitrary, itemsArbitrary, (text, items) => {
      const menu = { ...buildTestMenuDay(), items };

      const drafts = classifyText(text, menu);

      expect(new Set(drafts.map(({ messageKey }) => messageKey)).size).toBe(drafts.length);
    }),
    RUN_OPTIONS,
  );
});

it('parses a message that contains every Hangul syllable', () => {
  const text = Array.from({ length: 11_172 }, (_value, offset) => String.fromCharCode(0xac00 + offset)).join('');

  expect(() => parseOrderMessage(text, [{ id: 'japchae', name: '잡채' }])).not.toThrow();
});
