import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildTestMenuDay } from '../../../test/builders';
import { formatAvailabilityPost, formatMenuPost, nameSchema, parseMenuPost, parseOrderMessage } from '../../index';

const SALE_FIELDS = {
  kind: 'sale',
  title: '마감 세일 1,000원 할인',
  startsAt: '2027-03-10T08:00:00.000Z',
  endsAt: '2027-03-10T11:00:00.000Z',
  fulfilmentDate: '2027-03-11',
};

function buildPostInput(items, menuFields = {}, locale = 'ko') {
  const menuDay = buildTestMenuDay();
  const menu = {
    ...menuDay,
    items: items.map((item) => ({ ...menuDay.items[0], closingQty: null, ...item })),
    ...menuFields,
  };
  return {
    menu,
    storeName: '소담찬방',
    url: 'https://shop.example/order/abc',
    locale,
    categories: [],
    dishesByItemId: {},
  };
}

describe('formatMenuPost', () => {
  it('lists the date, numbered items, cutoff and link', () => {
    const items = [
      { name: '잡채', price: 7000, closingQty: 20 },
      { name: '무생채', price: 3500 },
    ];

    const post = formatMenuPost(buildPostInput(items, { cutoffAt: '2027-03-10T02:00:00.000Z' }));

    expect(post.split('\n')).toEqual([
      '🍱 소담찬방 · 3월 10일 (수) 메뉴',
      '',
      '1. 잡채 — 7,000원 (20개 한정)',
      '2. 무생채 — 3,500원',
      '',
      '⏰ 주문 마감 3월 10일 (수) 오전 11:00',
      '👉 주문하기: https://shop.example/order/abc',
    ]);
  });

  it('omits a hidden item, and keeps the numbers of the others', () => {
    const post = formatMenuPost(buildPostInput([{ name: '잡채', hiddenReason: 'unreviewed' }, { name: '무생채' }]));

    expect(post.match(/^\d+\. \S+/gm)).toEqual(['2. 무생채']);
  });

  it('states when a sale starts', () => {
    expect(formatMenuPost(buildPostInput([{}], SALE_FIELDS))).toContain('⏰ 주문 시작 3월 10일 (수) 오후 5:00');
  });

  it.each(['ko', 'en'])('parses back to the description, bundles, notice and cutoff in %s', (locale) => {
    const items = [
      { id: 'anchovy', name: '멸치, 호두', description: '땅콩 포함' },
      { id: 'japchae', name: '잡채' },
      { id: 'radish', name: '무생채' },
    ];
    const bundles = [{ qty: 3, price: 10_000, menuItemIds: ['anchovy', 'radish'] }];
    const fields = { bundles, notice: '금요일 휴무', cutoffAt: '2027-03-09T12:30:00.000Z' };

    expect(parseMenuPost(formatMenuPost(buildPostInput(items, fields, locale)))).toMatchObject({
      items: [{ description: '땅콩 포함' }, {}, {}],
      bundles: [{ qty: 3, price: 10_000, itemIndexes: [0, 2] }],
      notice: '금요일 휴무',
      cutoff: { timeOfDay: '21:30', daysBefore: 1 },
      unusedLines: [],
    });
  });

  it('parses back to the sale prices of a sale', () => {
    const post = formatMenuPost(buildPostInput([{ name: '잡채', price: 7000, salePrice: 5000 }], SALE_FIELDS));

    expect(parseMenuPost(post).items).toEqual([{ name: '잡채', price: 5000, closingQty: null }]);
  });

  it('parses back to the same menu for any names, prices and notice', () => {
    const fragments = [
      '잡채',
      ' ',
      ' — ',
      '5,000원',
      ' → ',
      '(3개 한정)',
      '[품절]',
      '1. ',
      '배달비',
      '👉',
      '\n',
      '010-0000-1234',
    ];
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...fragments) }));
    const item = fc.record({
      name: text.map((name) => nameSchema.safeParse(name).data).filter(Boolean),
      price: fc.integer({ min: 0, max: 10_000_000 }),
      closingQty: fc.option(fc.integer({ min: 0, max: 99_999 })),
    });

    fc.assert(
      fc.property(fc.array(item), text, fc.constantFrom('ko', 'en'), (items, notice, locale) => {
        const describedItems = items.map((fields) => ({ ...fields, description: notice }));

        const post = formatMenuPost(buildPostInput(describedItems, { notice }, locale));

        expect(parseMenuPost(post).items).toMatchObject(items);
      }),
      { seed: 20270310, numRuns: 500 },
    );
  });
});

describe('formatAvailabilityPost', () => {
  it('keeps the original number of an item that follows a sold-out one', () => {
    const items = [
      { name: '잡채', soldOut: true },
      { name: '무생채', price: 3500, closingQty: 10, orderedQty: 7 },
    ];

    const post = formatAvailabilityPost(buildPostInput(items));

    expect(post.match(/^\d.*/gm)).toEqual(['2. 무생채 — 3,500원 (3개 남음)']);
  });

  it('parses back without closing quantities', () => {
    const post = formatAvailabilityPost(buildPostInput([{ name: '무생채', closingQty: 10, orderedQty: 7 }]));

    expect(parseMenuPost(post)).toMatchObject({ items: [{ closingQty: null }], notice: null });
  });

  it('says so when everything is sold out', () => {
    expect(formatAvailabilityPost(buildPostInput([{ soldOut: true }], {}, 'en'))).toContain('Everything is sold out.');
  });
});

it.each([formatMenuPost, formatAvailabilityPost])('does not read the result of %o as an order', (formatPost) => {
  const input = buildPostInput([{ name: '잡채', closingQty: 2 }], { notice: '"잡채 2개 주세요"처럼 적어 주세요' });

  expect(parseOrderMessage(formatPost(input), input.menu.items).kind).toBe('other');
});

describe('a menu with categories', () => {
  const input = {
    ...buildPostInput(['미역국', '제육볶음', '잡채'].map((name) => ({ id: name, name, price: 7000 }))),
    categories: ['메인', '김치', '국'],
    dishesByItemId: { 미역국: { category: '국' }, 제육볶음: { category: '메인', origin: '돼지고기: 국내산' } },
  };

  it('is grouped under headings, with the items without a category first', () => {
    expect(formatMenuPost(input).match(/^(?:■|\d\.) \S+/gm)).toEqual([
      '3. 잡채',
      '■ 메인',
      '2. 제육볶음',
      '■ 국',
      '1. 미역국',
    ]);
  });

  it('has the item numbers that the order parser reads', () => {
    const [, number] = /(\d)\. 제육볶음/.exec(formatMenuPost(input));

    expect(parseOrderMessage(`${number}번 1개`, input.menu.items).lines).toEqual([{ menuItemId: '제육볶음', qty: 1 }]);
  });

  it('is read back with its categories and origins', () => {
    const { items } = parseMenuPost(formatMenuPost(input));

    expect(items.map(({ category, origin }) => ({ category, origin }))).toEqual([
      {},
      { category: '메인', origin: '돼지고기: 국내산' },
      { category: '국' },
    ]);
  });
});
