import { expect, it } from 'vitest';
import { createShop } from '../support/testServer';

async function createBoard(item = {}) {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ items: [item] });
  return {
    placeOrder: (qty) => shop.submitLinkOrder(menuDay, { qty }),
    addProduction: (delta) => shop.owner.post(`/menu-items/${menuDay.items[0].id}/production`, { delta }),
    getRow: async () => (await shop.owner.get(`/status-board?date=${shop.today}`)).items[0],
  };
}

it('shows ordered, remaining and to-produce quantities', async () => {
  const board = await createBoard({ closingQty: 10 });
  await board.placeOrder(3);
  await board.addProduction(1);

  expect(await board.getRow()).toMatchObject({ orderedQty: 3, producedQty: 1, remainingQty: 7, toProduceQty: 2 });
});

it('shows production beyond the orders as surplus', async () => {
  const board = await createBoard();
  await board.placeOrder(3);
  await board.addProduction(5);

  expect(await board.getRow()).toMatchObject({ toProduceQty: 0, surplusQty: 2 });
});

it('adds up simultaneous production deltas', async () => {
  const board = await createBoard();

  await Promise.all([1, 2, 3, 4].map(board.addProduction));

  expect((await board.getRow()).producedQty).toBe(10);
});

it('keeps producedQty from going below zero', async () => {
  const board = await createBoard();

  expect((await board.addProduction(-1)).producedQty).toBe(0);
});
