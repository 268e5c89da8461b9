import { expect, it } from 'vitest';
import { buildTestMenuDay, DATE } from '../../test/builders';
import { buildMadeAsOrderedRequests } from './production';

const menuDay = buildTestMenuDay();

function buildRequests(items, menuFields = {}) {
  const menu = { ...menuDay, ...menuFields, items: items.map((fields) => ({ ...menuDay.items[0], ...fields })) };
  return buildMadeAsOrderedRequests([menu], DATE);
}

it('covers the ordered portions and those that moved to a sale', () => {
  expect(buildRequests([{ orderedQty: 5, movedQty: 2, producedQty: 3 }])).toEqual([
    { date: DATE, items: [{ menuItemId: 'japchae', minProducedQty: 7 }] },
  ]);
});

it('returns no request when nothing is to produce', () => {
  expect(buildRequests([{ orderedQty: 5, producedQty: 8 }])).toEqual([]);
});

it('does not produce again what a sale of several days carried over', () => {
  const item = { orderedQty: 5, producedQty: 3, producedQtyByDate: { '2027-03-09': 2, [DATE]: 1 } };

  expect(buildRequests([item], { kind: 'sale', fulfilmentDate: null })[0].items[0].minProducedQty).toBe(3);
});

it('splits more items than one request takes', () => {
  const requests = buildRequests(Array.from({ length: 301 }, () => ({ orderedQty: 1 })));

  expect(requests.map(({ items }) => items.length)).toEqual([300, 1]);
});
