import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { SAVED_OFFLINE } from '../support/testServer';

/** Japchae has 4 portions. earlierOrder has 2 of them, and `order` was saved offline with 4 more. */
async function createStockConflict() {
  const shop = await createOpenShop({ items: [{ closingQty: 4 }, { name: 'Kimchi' }] });
  const earlierOrder = await shop.createOrder(shop.menuDay, { qty: 2 });
  const order = await shop.createOrder(shop.menuDay, { qty: 4 }, SAVED_OFFLINE);
  const setClosingQty = (closingQty) => shop.openMenuDay({ items: [{ id: shop.menuDay.items[0].id, closingQty }] });
  return { shop, earlierOrder, order, setClosingQty, getOrder: () => shop.owner.get(`/orders/${order.id}`) };
}

it('names the item and the shortfall', async () => {
  const { order } = await createStockConflict();

  expect(order.stockShortfalls).toMatchObject([{ name: 'Japchae', qty: 2 }]);
});

it.each([
  ['the item is swapped', ({ shop, order }) => shop.editOrder(order, { lines: shop.toLines(0, 4) })],
  ['the quantity is lowered to the stock', ({ shop, order }) => shop.editOrder(order, { lines: shop.toLines(2) })],
  ['the order is cancelled', ({ shop, order }) => shop.changeStatus(order, 'cancelled')],
  ['another order is cancelled', ({ shop, earlierOrder }) => shop.changeStatus(earlierOrder, 'cancelled')],
  ['closingQty is raised', ({ setClosingQty }) => setClosingQty(6)],
])('ends when %s', async (_cause, removeCause) => {
  const conflict = await createStockConflict();

  await removeCause(conflict);

  expect(await conflict.getOrder()).toMatchObject({ hasStockConflict: false, stockShortfalls: [] });
});

it.each([
  [1, 'a smaller quantity', ({ shop, order }) => shop.editOrder(order, { lines: shop.toLines(3) })],
  [1, 'one more portion of stock', ({ setClosingQty }) => setClosingQty(5)],
  [2, 'an edit of another item', ({ shop, order }) => shop.editOrder(order, { lines: shop.toLines(null, 1) })],
  [
    3,
    'one more portion saved offline',
    ({ shop, order }) => shop.editOrder(order, { lines: shop.toLines(5) }, SAVED_OFFLINE),
  ],
])('has a shortfall of %i after %s', async (expectedQty, _change, applyChange) => {
  const conflict = await createStockConflict();

  await applyChange(conflict);

  expect(await conflict.getOrder()).toMatchObject({ hasStockConflict: true, stockShortfalls: [{ qty: expectedQty }] });
});
