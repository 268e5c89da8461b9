import { expect, it } from 'vitest';
import { buildTestOrder } from '../../test/builders';
import { EMPTY_ORDER_FILTERS, filterOrders } from './filterOrders';

const ORDERS = [
  buildTestOrder({ number: 1, customerName: '김민지', customerPhone: '01012345678', temporaryNumber: 'P-7KQ2M' }),
  buildTestOrder({
    number: 2,
    customerId: 'park',
    total: 16_000,
    amountDue: 15_000,
    amountPaid: 13_000,
    memo: '12시 전에, 땅콩 알레르기',
    customerName: '박서준',
    submittedName: 'Jun Dad',
    payerName: '최영희',
    source: 'link',
    customerRegion: '상동',
    temporaryNumber: null,
  }),
  buildTestOrder({
    number: 12,
    fulfilment: 'delivery',
    region: '중동',
    customerRegion: '상동',
    amountPaid: 12_000,
    temporaryNumber: 'P-AB3CD',
  }),
  buildTestOrder({ number: 13, status: 'cancelled', lines: [{ note: '반으로 잘라서' }], temporaryNumber: null }),
];

function listMatchingNumbers(filters) {
  const findCustomer = (customerId) => (customerId === 'park' ? { aliases: ['하늘맘'] } : undefined);
  return filterOrders(ORDERS, { ...EMPTY_ORDER_FILTERS, ...filters }, findCustomer).map((order) => order.number);
}

it.each([
  [' ', [1, 2, 12, 13]],
  ['12', [12]],
  ['#1', [1]],
  ['１２', [12]],
  ['p-7k', [1]],
  ['7kq2m', [1]],
  ['5678', [1]],
  ['+82 10-1234-5678', [1]],
  ['민지', [1]],
  ['ㄱㅁㅈ', [1]],
  ['jundad', [2]],
  ['하늘', [2]],
  ['영희', [2]],
  ['땅콩알레', [2]],
  ['16000', [2]],
  ['15,000원', [2]],
  ['2,000', [2]],
  ['반으로', [13]],
  ['(', []],
])('matches the query %j to the order numbers %j', (query, expected) => {
  expect(listMatchingNumbers({ query })).toEqual(expected);
});

it.each([
  [{ fulfilment: 'delivery' }, [12]],
  [{ source: 'link' }, [2]],
  [{ region: '상동' }, [2]],
  [{ region: '중동' }, [12]],
  [{ isUnpaidOnly: true }, [1, 2]],
  [{ isUnpaidOnly: true, source: 'phone' }, [1]],
])('matches the filters %j to the order numbers %j', (filters, expected) => {
  expect(listMatchingNumbers(filters)).toEqual(expected);
});
