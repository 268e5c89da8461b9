import { randomBytes, randomUUID } from 'node:crypto';
import { generateLinkToken, proposeClearance } from '@chanjang/core';
import { describe, expect, it } from 'vitest';
import { createShop, SAVED_OFFLINE } from '../support/testServer';

/** The day has one item with closingQty 10, producedQty 10 and orderedQty 6, so its surplus is 4. */
async function createSurplus() {
  const shop = await createShop();
  const openedDay = await shop.openMenuDay({ items: [{ closingQty: 10 }] });
  await shop.owner.post(`/menu-items/${openedDay.items[0].id}/production`, { delta: 10 });
  await shop.submitLinkOrder(openedDay, { qty: 6 });
  const menuDay = await shop.owner.get(`/menu-days/${shop.today}`);

  return {
    shop,
    menuDay,
    buildRequest: () =>
      proposeClearance(menuDay, {
        id: randomUUID(),
        linkToken: generateLinkToken(randomBytes),
        title: 'Leftovers',
        discountPercent: 30,
        now: new Date(shop.store.createdAt),
      }),
    listBoardItems: async () => (await shop.owner.get(`/status-board?date=${shop.today}`)).items,
  };
}

describe('clearance', () => {
  it('moves the surplus into a produced sale item and marks the source sold out', async () => {
    const { shop, buildRequest, listBoardItems } = await createSurplus();

    await shop.owner.post('/sales', buildRequest());

    expect(await listBoardItems()).toMatchObject([
      { saleTitle: null, soldOut: true, surplusQty: 0, toProduceQty: 0, remainingQty: 0 },
      { saleTitle: 'Leftovers', soldOut: false, producedQty: 4, remainingQty: 4 },
    ]);
  });

  it('moves the portions once when two taps send the same request', async () => {
    const { shop, buildRequest } = await createSurplus();
    const request = buildRequest();

    await Promise.all([shop.owner.post('/sales', request), shop.owner.post('/sales', request)]);

    expect((await shop.owner.get(`/menu-days/${shop.today}`)).items[0].movedQty).toBe(4);
  });

  it('rejects one of two simultaneous clearances from different devices', async () => {
    const { shop, buildRequest } = await createSurplus();

    const responses = await Promise.all(
      [buildRequest(), buildRequest()].map((request) => shop.owner.send('POST', '/sales', request)),
    );

    expect(responses.flatMap((response) => response.body.code ?? [])).toEqual(['no_surplus']);
  });

  it('stores a second clearance that was saved offline as sold out', async () => {
    const { shop, buildRequest } = await createSurplus();
    await shop.owner.post('/sales', buildRequest());

    const sale = await shop.owner.post('/sales', buildRequest(), SAVED_OFFLINE);

    expect((await shop.submitLinkOrder(sale)).body.message).toBe('Sold out');
  });

  it('moves only what is left after an order took part of the surplus', async () => {
    const { shop, menuDay, buildRequest } = await createSurplus();
    await shop.submitLinkOrder(menuDay, { qty: 3 });

    const sale = await shop.owner.post('/sales', buildRequest());

    expect(sale.items).toMatchObject([{ closingQty: 1, producedQty: 1 }]);
  });

  it('does not let an edit restore the proposed closingQty', async () => {
    const { shop, menuDay, buildRequest } = await createSurplus();
    const request = buildRequest();
    await shop.submitLinkOrder(menuDay, { qty: 3 });
    await shop.owner.post('/sales', request);

    const sale = await shop.owner.patch(`/sales/${request.id}`, { items: request.items });

    expect(sale.items[0].closingQty).toBe(1);
  });

  it('does not offer the moved portions again when sold out is switched off', async () => {
    const { shop, menuDay, buildRequest } = await createSurplus();
    await shop.owner.post('/sales', buildRequest());

    await shop.owner.patch(`/menu-items/${menuDay.items[0].id}`, { soldOut: false });

    expect((await shop.submitLinkOrder(menuDay)).body.message).toBe('Sold out');
  });

  it('returns the portions of a deleted sale item to the surplus', async () => {
    const { shop, buildRequest, listBoardItems } = await createSurplus();
    const sale = await shop.owner.post('/sales', buildRequest());

    await shop.owner.patch(`/sales/${sale.id}`, { deletedItemIds: [sale.items[0].id] });

    expect(await listBoardItems()).toMatchObject([{ surplusQty: 4 }]);
  });

  it('returns 404 for a source item of another store', async () => {
    const { buildRequest } = await createSurplus();
    const { owner } = await createShop();

    expect((await owner.send('POST', '/sales', buildRequest())).statusCode).toBe(404);
  });
});

/** Returns a clearance of 4 portions. */
async function createClearance() {
  const { shop, menuDay, buildRequest, listBoardItems } = await createSurplus();
  const sale = await shop.owner.post('/sales', buildRequest());
  return {
    shop,
    menus: { source: menuDay, sale },
    listBoardItems,
    addProduction: (menu, delta) => shop.owner.post(`/menu-items/${menu.items[0].id}/production`, { delta }),
    setStatus: (status) => shop.owner.patch(`/sales/${sale.id}`, { status }),
    getRemainingQty: async () => (await shop.guest.get(`/link/${sale.linkToken}`)).items[0].remainingQty,
  };
}

describe.each(['sale', 'source'])('a recount on the %s item', (menuName) => {
  it('lowers the quantity that the link sells', async () => {
    const { menus, addProduction, getRemainingQty } = await createClearance();

    await addProduction(menus[menuName], -1);

    expect(await getRemainingQty()).toBe(3);
  });

  it('lowers producedQty of both items', async () => {
    const { menus, addProduction, listBoardItems } = await createClearance();

    await addProduction(menus[menuName], -1);

    expect(await listBoardItems()).toMatchObject([{ producedQty: 9, toProduceQty: 0 }, { producedQty: 3 }]);
  });

  it('is reversed by the opposite delta', async () => {
    const { menus, addProduction, getRemainingQty } = await createClearance();
    await addProduction(menus[menuName], -2);

    await addProduction(menus[menuName], 1);

    expect(await getRemainingQty()).toBe(3);
  });
});

describe('a counter sale of the source item', () => {
  const counterSale = { source: 'instore', isCounterSale: true };

  it('lowers the quantity that the link sells', async () => {
    const { shop, menus, getRemainingQty } = await createClearance();

    await shop.createOrder(menus.source, counterSale, SAVED_OFFLINE);

    expect(await getRemainingQty()).toBe(3);
  });

  it('leaves nothing to produce', async () => {
    const { shop, menus, listBoardItems } = await createClearance();

    await shop.createOrder(menus.source, counterSale, SAVED_OFFLINE);

    expect(await listBoardItems()).toMatchObject([{ orderedQty: 7, toProduceQty: 0 }, { toProduceQty: 0 }]);
  });

  it.each([
    [4, []],
    [5, [{ qty: 1 }]],
  ])('of %i portions, with 4 unsold, has the shortfalls %j', async (qty, expectedShortfalls) => {
    const { shop, menus } = await createClearance();

    const order = await shop.createOrder(menus.source, { ...counterSale, qty }, SAVED_OFFLINE);

    expect(order.stockShortfalls).toMatchObject(expectedShortfalls);
  });
});

describe('closing a clearance', () => {
  it('returns the unsold portions to the surplus of the source', async () => {
    const { shop, menus, setStatus, listBoardItems } = await createClearance();
    await shop.submitLinkOrder(menus.sale);

    await setStatus('closed');

    expect(await listBoardItems()).toMatchObject([{ surplusQty: 3 }, { surplusQty: 0, toProduceQty: 0 }]);
  });

  it('lets a reopened sale take the portions that are still surplus', async () => {
    const { menus, addProduction, setStatus, getRemainingQty } = await createClearance();
    await setStatus('closed');
    await addProduction(menus.source, -1);

    await setStatus('open');

    expect(await getRemainingQty()).toBe(3);
  });
});
