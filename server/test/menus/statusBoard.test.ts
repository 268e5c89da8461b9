import { describe, expect, it } from 'vitest';
import { createShop, setTime } from '../support/testServer';

async function createBoard(item = {}) {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ items: [item] });
  return {
    placeOrder: (qty) => shop.submitLinkOrder(menuDay, { qty }),
    addProduction: (delta) => shop.owner.post(`/menu-items/${menuDay.items[0].id}/production`, { delta }),
    raiseProduction: (minProducedQty) =>
      shop.owner.post('/status-board/production', {
        date: shop.today,
        items: [{ menuItemId: menuDay.items[0].id, minProducedQty }],
      }),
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

describe('raising production', () => {
  it('counts two simultaneous requests once', async () => {
    const board = await createBoard();
    await board.addProduction(1);

    await Promise.all([board.raiseProduction(3), board.raiseProduction(3)]);

    expect((await board.getRow()).producedQty).toBe(3);
  });

  it('keeps a higher producedQty', async () => {
    const board = await createBoard();
    await board.addProduction(5);

    expect((await board.raiseProduction(3)).items[0].producedQty).toBe(5);
  });

  it('skips a deleted item and raises the others', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay({ items: [{}, { name: 'Kimchi' }, { name: 'Namul' }] });
    await shop.owner.put(`/menu-days/${shop.today}`, { deletedItemIds: [menuDay.items[0].id] });
    const items = menuDay.items.map(({ id }) => ({ menuItemId: id, minProducedQty: 2 }));

    const board = await shop.owner.post('/status-board/production', { date: shop.today, items });

    expect(board.items.map((item) => item.producedQty)).toEqual([2, 2]);
  });
});

describe('a sale of several days', () => {
  /** The sale has a closingQty of 10, and one portion ordered on each of March 10 and 11. The date is March 11. */
  async function createSaleBoard() {
    const shop = await createShop();
    const sale = await shop.openSale({ endsAt: '2027-03-12T20:00:00+09:00', items: [{ closingQty: 10 }] });
    await shop.submitLinkOrder(sale);
    setTime('2027-03-11T10:00:00+09:00');
    await shop.submitLinkOrder(sale);
    return {
      addProduction: (body) => shop.owner.post(`/menu-items/${sale.items[0].id}/production`, body),
      raiseProduction: (date, minProducedQty) =>
        shop.owner.post('/status-board/production', {
          date,
          items: [{ menuItemId: sale.items[0].id, minProducedQty }],
        }),
      getRow: async (date) => (await shop.owner.get(`/status-board?date=${date}`)).items[0],
    };
  }

  it("shows the date's orders, and the remaining stock of the whole sale", async () => {
    const board = await createSaleBoard();

    expect(await board.getRow('2027-03-11')).toMatchObject({ orderedQty: 1, toProduceQty: 1, remainingQty: 8 });
  });

  it('counts production for the current date, although an earlier date has none', async () => {
    const board = await createSaleBoard();

    await board.addProduction({ delta: 1 });

    expect(await board.getRow('2027-03-11')).toMatchObject({ producedQty: 1, toProduceQty: 0 });
  });

  it('counts production for the requested date', async () => {
    const board = await createSaleBoard();

    await board.addProduction({ delta: 1, date: '2027-03-10' });

    expect(await board.getRow('2027-03-11')).toMatchObject({ producedQty: 0, toProduceQty: 1 });
  });

  it("raises the date's production, whatever an earlier date has", async () => {
    const board = await createSaleBoard();
    await board.addProduction({ delta: 1, date: '2027-03-10' });

    await board.raiseProduction('2027-03-11', 1);

    expect(await board.getRow('2027-03-11')).toMatchObject({ producedQty: 1, toProduceQty: 0 });
  });

  it('carries a surplus over to the next date', async () => {
    const board = await createSaleBoard();

    await board.addProduction({ delta: 5 });

    expect(await board.getRow('2027-03-12')).toMatchObject({ orderedQty: 0, surplusQty: 4 });
  });
});
