import { expect, it } from 'vitest';
import { buildTestOrder } from '../../test/builders';
import { buildDeliveryList } from './deliveryList';

function buildList(orderFields) {
  const orders = orderFields.map((fields, index) =>
    buildTestOrder({ id: `order-${index}`, fulfilment: 'delivery', address: '중동 1', region: '중동', ...fields }),
  );
  return buildDeliveryList(orders, ['중동', '상동']);
}

function sortAddresses(addresses) {
  const { groups } = buildList(addresses.map((address) => ({ address })));
  return groups.flatMap((group) => group.stops.map((stop) => stop.address));
}

it("groups stops in the order of the store's regions, with no region last", () => {
  const { groups } = buildList([{ region: null }, { region: '상동' }, { region: '중동' }]);

  expect(groups.map((group) => group.region)).toEqual(['중동', '상동', null]);
});

it('sorts by requestedTime before region, with no time last', () => {
  const { groups } = buildList([
    { region: '중동' },
    { region: '상동', requestedTime: '18:00' },
    { region: '중동', requestedTime: '18:00' },
    { region: '상동', requestedTime: '11:30' },
  ]);

  expect(groups.map(({ requestedTime, region }) => [requestedTime, region])).toEqual([
    ['11:30', '상동'],
    ['18:00', '중동'],
    ['18:00', '상동'],
    [null, '중동'],
  ]);
});

it('sorts the numbers in an address by value, whatever the spacing', () => {
  expect(sortAddresses(['102동 101호', '101동1001호', '101동 902호', '９동 301호'])).toEqual([
    '９동 301호',
    '101동 902호',
    '101동1001호',
    '102동 101호',
  ]);
});

it('ignores a city before the region when sorting', () => {
  expect(sortAddresses(['부천시 중동 은하마을 102동', '중동 은하마을 101동'])).toEqual([
    '중동 은하마을 101동',
    '부천시 중동 은하마을 102동',
  ]);
});

it("joins one customer's orders into a stop", () => {
  const { groups } = buildList([
    { customerId: 'kim' },
    { customerId: 'park' },
    { customerId: 'kim', address: '중동1' },
  ]);

  expect(groups[0].stops.map((stop) => stop.orders.map(({ id }) => id))).toEqual([['order-0', 'order-2'], ['order-1']]);
});

it('gives a customer with two addresses two stops', () => {
  expect(buildList([{ customerId: 'kim' }, { customerId: 'kim', address: '중동 2' }]).stopCount).toBe(2);
});

it('gives two people who ordered with one phone number a stop each', () => {
  const { groups } = buildList([
    { customerId: 'kim', submittedName: '김민지' },
    { customerId: 'kim', submittedName: '박서준' },
  ]);

  expect(groups[0].stops.map((stop) => stop.customerName)).toEqual(['김민지', '박서준']);
});

it('collects only what is outstanding on each order', () => {
  const list = buildList([
    { customerId: 'kim', amountPaid: 5000 },
    { customerId: 'kim', amountPaid: 20_000 },
  ]);

  expect(list.amountToCollect).toBe(7000);
});

it.each([{ fulfilment: 'pickup' }, { status: 'cancelled' }, { status: 'completed' }])(
  'has no stop for %j',
  (fields) => {
    expect(buildList([fields]).groups).toEqual([]);
  },
);
