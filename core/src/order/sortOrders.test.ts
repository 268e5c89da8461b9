import { expect, it } from 'vitest';
import { buildTestOrder } from '../../test/builders';
import { sortOrders } from './sortOrders';

function sortNumbers(orderFields, sort) {
  const orders = orderFields.map((fields, index) => buildTestOrder({ number: index + 1, ...fields }));
  return sortOrders(orders, sort).map((order) => order.number);
}

it('sorts the newest order first', () => {
  expect(sortNumbers([{ requestedTime: '09:00' }, {}], 'newest')).toEqual([2, 1]);
});

it('sorts by requestedTime and then by number, with no time last', () => {
  const orderFields = [{}, { requestedTime: '17:30' }, { requestedTime: '09:00' }, { requestedTime: '17:30' }];

  expect(sortNumbers(orderFields, 'requestedTime')).toEqual([3, 2, 4, 1]);
});

it('sorts a completed order after open orders with a later requestedTime', () => {
  const orderFields = [{ requestedTime: '09:00', status: 'completed' }, { requestedTime: '17:30' }];

  expect(sortNumbers(orderFields, 'requestedTime')).toEqual([2, 1]);
});
