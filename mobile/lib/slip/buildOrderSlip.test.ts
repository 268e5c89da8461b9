import { calculateSlipHash, DEFAULT_LINE_OPTIONS } from '@chanjang/core';
import { buildTestOrder, buildTestOrderMutation } from '@chanjang/core/test/builders';

import { buildOrderSlip } from './buildOrderSlip';
import { layOutSlip } from './layOutSlip';

function layOutOrder(fields, storeFields = {}) {
  const store = { name: '소담반찬', locale: 'en', bankAccount: null, ...storeFields };
  return layOutSlip(buildOrderSlip(buildTestOrder(fields), store), 58).map((line) => line.text);
}

it("lays out a delivery order in the store's language", () => {
  const fields = {
    number: 12,
    fulfilment: 'delivery',
    customerName: '김민지',
    customerPhone: '01012345678',
    address: '중동 101동 902호',
    lines: [
      { ...DEFAULT_LINE_OPTIONS, nameSnapshot: '잡채', unitPrice: 6000, qty: 2 },
      { ...DEFAULT_LINE_OPTIONS, nameSnapshot: '국내산 한우 소고기 장조림', unitPrice: 9000, qty: 1 },
    ],
    deliveryFee: 3000,
    total: 24_000,
    prepaidApplied: 10_000,
    amountDue: 14_000,
    amountPaid: 4000,
    memo: '문 앞에',
  };

  expect(layOutOrder(fields, { locale: 'ko', bankAccount: '농협 123-45' })).toEqual([
    '            소담반찬',
    '         3월 10일 (수)',
    '#12         배달',
    '김민지             010-1234-5678',
    '중동 101동 902호',
    '--------------------------------',
    '잡채                  x2  12,000',
    '국내산 한우 소고기    x1   9,000',
    ' 장조림',
    '--------------------------------',
    '배달비                     3,000',
    '합계                      24,000',
    '선불금                   -10,000',
    '받은 금액                 -4,000',
    '받을 금액               10,000원',
    '농협 123-45',
    '--------------------------------',
    '메모: 문 앞에',
  ]);
});

it('shows the temporary number of an order that has not been synced', () => {
  expect(layOutOrder({ number: null, fulfilment: 'delivery' })).toContain('P-7KQ2M Delivery');
});

it.each([
  [12_000, '                            Paid'],
  [15_000, 'Refund due             3,000 won'],
])('ends with the balance after a payment of %i', (amountPaid, expectedLine) => {
  expect(layOutOrder({ amountPaid }).at(-1)).toBe(expectedLine);
});

it.each([
  ['** REPRINT **', { printedHash: calculateSlipHash(buildTestOrder()) }],
  ['** REPRINT - CHANGED **', { printedHash: '00000000' }],
  ['** CANCELLED **', { status: 'cancelled' }],
])('marks a slip with %s', (expectedMark, fields) => {
  expect(layOutOrder(fields)[2].trim()).toBe(expectedMark);
});

it('prints the options of a line and each deduction', () => {
  const lines = [{ menuItemId: 'japchae', qty: 3, freeQty: 1, customUnitPrice: 5000, note: 'Mild' }];
  const { expectedOrder } = buildTestOrderMutation({ lines, manualDiscount: 1000 });

  expect(layOutOrder(expectedOrder).slice(4, 10)).toEqual([
    'Japchae               x3  15,000',
    '> Mild, 5,000 won each, 1 free',
    '--------------------------------',
    'Free items                -5,000',
    'Discount                  -1,000',
    'Total                      9,000',
  ]);
});

it('prints the requestedTime under the fulfilment', () => {
  expect(layOutOrder({ requestedTime: '17:30' }).slice(2, 4)).toEqual(['#1        Pickup', '         5:30 PM']);
});
