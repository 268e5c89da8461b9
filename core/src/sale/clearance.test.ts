import { describe, expect, it } from 'vitest';
import {
  applyQueuedMutation,
  buildStatusBoard,
  calculateRemainingQty,
  createEntityReader,
  mergeEntities,
  proposeClearance,
} from '..';
import { AUTHORSHIP, buildTestMenuDay, STORE_ID } from '../../test/builders';

const OPTIONS = {
  id: 'sale-1',
  linkToken: 'bbbbbbbbbbbbbbbb',
  title: 'Leftovers',
  discountPercent: 30,
  now: new Date(AUTHORSHIP.at),
};

/** Japchae has a surplus of 4, and Kimchi has none. */
function buildDayWithSurplus() {
  const menuDay = buildTestMenuDay();
  const [japchae, kimchi] = menuDay.items;
  return { ...menuDay, items: [{ ...japchae, producedQty: 10, orderedQty: 6 }, kimchi] };
}

function buildBoardWithPendingClearances(saleIds) {
  const menuDay = buildDayWithSurplus();
  let entities = { menus: [menuDay] };
  for (const id of saleIds) {
    const mutation = {
      type: 'createSale',
      createdAt: AUTHORSHIP.at,
      body: proposeClearance(menuDay, { ...OPTIONS, id }),
    };
    entities = mergeEntities(entities, applyQueuedMutation(mutation, createEntityReader({ id: STORE_ID }, entities)));
  }
  return buildStatusBoard({ menuDay: entities.menus[0], sales: entities.menus.slice(1) });
}

describe('proposeClearance', () => {
  it('offers only the surplus, at the discount', () => {
    expect(proposeClearance(buildDayWithSurplus(), OPTIONS).items).toMatchObject([
      { sourceItemId: 'japchae', price: 6000, salePrice: 4200, closingQty: 4 },
    ]);
  });

  it('returns null without a surplus', () => {
    expect(proposeClearance(buildTestMenuDay(), OPTIONS)).toBeNull();
  });

  it("sells yesterday's surplus until the end of today in Korea", () => {
    const request = proposeClearance(buildDayWithSurplus(), { ...OPTIONS, now: new Date('2027-03-11T08:00:00+09:00') });

    expect(request).toMatchObject({ fulfilmentDate: '2027-03-11', endsAt: '2027-03-11T14:59:59.999Z' });
  });
});

describe('a pending clearance', () => {
  it('moves the surplus on the status board', () => {
    expect(buildBoardWithPendingClearances(['sale-1']).items).toMatchObject([
      { name: 'Japchae', soldOut: true, surplusQty: 0 },
      { name: 'Kimchi', soldOut: false },
      { saleTitle: 'Leftovers', producedQty: 4, remainingQty: 4 },
    ]);
  });

  it('leaves no portions for a second one', () => {
    expect(buildBoardWithPendingClearances(['sale-1', 'sale-2']).items[3]).toMatchObject({ remainingQty: 0 });
  });
});

describe('calculateRemainingQty', () => {
  it('is 0, not negative, after a surplus above closingQty was moved', () => {
    expect(calculateRemainingQty({ closingQty: 10, orderedQty: 6, movedQty: 7 })).toBe(0);
  });
});
