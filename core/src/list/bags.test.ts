import { expect, it } from 'vitest';
import { buildTestOrder } from '../../test/builders';
import { isBagReady, listBags } from './bags';

function buildBags(orderFields) {
  return listBags(
    orderFields.map((fields, index) =>
      buildTestOrder({ id: `order-${index}`, number: index + 1, customerId: 'kim', ...fields }),
    ),
  );
}

function listNumbersByBag(orderFields) {
  return buildBags(orderFields).map((bag) => bag.orders.map((order) => order.number));
}

it('sorts bags by requestedTime, with no time last', () => {
  const orderFields = [
    { customerId: 'kim' },
    { customerId: 'lee', requestedTime: '17:30' },
    { customerId: 'park', requestedTime: '09:00' },
  ];

  expect(listNumbersByBag(orderFields)).toEqual([[3], [2], [1]]);
});

it("joins a customer's pickups, whatever address they store", () => {
  expect(listNumbersByBag([{ address: '중동 1' }, { address: null }])).toEqual([[1, 2]]);
});

it("adds an order without a requestedTime to the customer's earliest bag", () => {
  expect(listNumbersByBag([{}, { requestedTime: '18:00' }, { requestedTime: '12:00' }])).toEqual([[3, 1], [2]]);
});

it("separates a customer's pickup from their delivery", () => {
  expect(listNumbersByBag([{}, { fulfilment: 'delivery', address: '중동 1' }])).toEqual([[1], [2]]);
});

it('separates orders that have no customer', () => {
  expect(listNumbersByBag([{ customerId: null }, { customerId: null }])).toEqual([[1], [2]]);
});

it.each(['completed', 'cancelled'])('has no bag for a %s order', (status) => {
  expect(buildBags([{ status }])).toEqual([]);
});

it('is no longer ready when a new order joins the bag', () => {
  expect(buildBags([{ status: 'ready' }, { status: 'new' }]).map(isBagReady)).toEqual([false]);
});
