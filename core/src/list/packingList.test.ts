import { expect, it } from 'vitest';
import { buildTestMenuDay, buildTestOrder, buildTestOrderMutation } from '../../test/builders';
import { buildPackingList } from './packingList';

function buildList(orders, menuDay = buildTestMenuDay()) {
  return buildPackingList({ menuDay, sales: [], orders });
}

it('totals an item by fulfilment', () => {
  const { items } = buildList([buildTestOrder(), buildTestOrder(), buildTestOrder({ fulfilment: 'delivery' })]);

  expect(items).toMatchObject([{ name: 'Japchae', qty: 6, qtyByFulfilment: { pickup: 4, delivery: 2 } }]);
});

it('leaves out cancelled orders', () => {
  expect(buildList([buildTestOrder({ status: 'cancelled' })])).toEqual({ orderCount: 0, items: [] });
});

it('lists items in menu order', () => {
  const kimchiOrder = buildTestOrderMutation({ lines: [{ menuItemId: 'kimchi', qty: 1 }] }).expectedOrder;

  expect(buildList([kimchiOrder, buildTestOrder()]).items).toMatchObject([{ name: 'Japchae' }, { name: 'Kimchi' }]);
});

it('includes an ordered item that has left the menu', () => {
  const { items } = buildList([buildTestOrder()], { ...buildTestMenuDay(), items: [] });

  expect(items).toMatchObject([{ name: 'Japchae', qty: 2 }]);
});

it('leaves out counter sales', () => {
  const { expectedOrder } = buildTestOrderMutation({ isCounterSale: true });

  expect(buildList([expectedOrder])).toEqual({ orderCount: 0, items: [] });
});
