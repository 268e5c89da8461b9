import { describe, expect, it } from 'vitest';
import { buildDish } from './editDish';
import { listServings, summarizeRecentSales } from './recentSales';

const TODAY = '2027-03-10';

function buildServing(fields) {
  const figures = { closingQty: null, orderedQty: 12, producedQty: 0, movedQty: 0, soldOut: false };
  return { date: '2027-03-09', sizeLabel: null, ...figures, ...fields };
}

function buildMenuDay(date, status, orderedQty) {
  return { kind: 'day', date, status, items: [buildServing({ dishId: 'japchae', orderedQty })] };
}

describe('summarizeRecentSales', () => {
  it.each([
    ['reached its closingQty', { closingQty: 12 }, { isSoldOut: true, leftoverQty: 0 }],
    ['was switched to sold out', { producedQty: 20, soldOut: true }, { isSoldOut: true, leftoverQty: 0 }],
    ['had a surplus', { producedQty: 15, closingQty: 30 }, { isSoldOut: false, leftoverQty: 3 }],
    ['stayed below its closingQty', { closingQty: 20 }, { isSoldOut: false, leftoverQty: 8 }],
    ['went to a clearance', { producedQty: 17, movedQty: 5, soldOut: true }, { isSoldOut: false, leftoverQty: 5 }],
    ['was unlimited', {}, { isSoldOut: false, leftoverQty: 0 }],
  ])('reports an item that %s', (_title, fields, expected) => {
    expect(summarizeRecentSales([buildServing(fields)], TODAY)).toMatchObject([expected]);
  });

  it('adds up the sizes of one date', () => {
    const servings = [buildServing({ closingQty: 12 }), buildServing({ orderedQty: 3, closingQty: 5 })];

    expect(summarizeRecentSales(servings, TODAY)).toMatchObject([{ soldQty: 15, leftoverQty: 2, isSoldOut: false }]);
  });

  it('returns the last three dates through today', () => {
    const servings = ['11', '10', '08', '05', '01'].map((day) => buildServing({ date: `2027-03-${day}` }));

    const dates = summarizeRecentSales(servings, TODAY).map(({ date }) => date);

    expect(dates).toEqual(['2027-03-10', '2027-03-08', '2027-03-05']);
  });
});

describe('listServings', () => {
  const dish = buildDish({
    id: 'japchae',
    name: '잡채',
    price: 6000,
    olderServings: [buildServing({ date: '2027-01-05' })],
  });

  it('continues with olderServings after the menus of the device', () => {
    const servings = listServings(dish, [buildMenuDay('2027-03-08', 'closed', 4)], TODAY, TODAY);

    expect(servings).toMatchObject([{ date: '2027-03-08' }, { date: '2027-01-05' }]);
  });

  it('counts an older date once while the device has its menu', () => {
    expect(listServings(dish, [buildMenuDay('2027-01-05', 'closed', 13)], TODAY, TODAY)).toMatchObject([
      { orderedQty: 13 },
    ]);
  });

  it('omits a past draft without orders', () => {
    expect(listServings(dish, [buildMenuDay('2027-03-08', 'draft', 0)], TODAY, TODAY)).toHaveLength(1);
  });
});
