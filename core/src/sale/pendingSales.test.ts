import { describe, expect, it } from 'vitest';
import { applyPendingSaleListMutations, applyPendingSaleMutations, buildSale } from '..';
import { buildTestOrderMutation, STORE_ID } from '../../test/builders';

const REQUEST = {
  id: 'sale-1',
  linkToken: 'bbbbbbbbbbbbbbbb',
  title: 'Special',
  startsAt: '2027-03-10T00:00:00.000Z',
  endsAt: '2027-03-11T00:00:00.000Z',
  items: [{ id: 'japchae', name: 'Japchae', price: 6000, salePrice: 4200 }],
};
const SALE = buildSale(STORE_ID, REQUEST);
const CREATE_SALE = { type: 'createSale', storeId: STORE_ID, sequence: 1, body: REQUEST };
const CREATE_ORDER = { ...buildTestOrderMutation({ menu: SALE }), sequence: 2 };

describe('applyPendingSaleListMutations', () => {
  it('lists a pending sale before any page has loaded', () => {
    expect(applyPendingSaleListMutations([], [CREATE_SALE])).toMatchObject([{ id: 'sale-1' }]);
  });

  it("prefers the server's version of a sale that only a later page includes", () => {
    const pages = [
      { sales: [], lastAppliedSequence: 0 },
      { sales: [{ ...SALE, title: 'Renamed' }], lastAppliedSequence: 1 },
    ];

    expect(applyPendingSaleListMutations(pages, [CREATE_SALE])).toMatchObject([{ title: 'Renamed' }]);
  });

  it('skips a mutation that the page includes', () => {
    const [sale] = applyPendingSaleListMutations([{ sales: [SALE], lastAppliedSequence: 2 }], [CREATE_ORDER]);

    expect(sale.items[0].orderedQty).toBe(0);
  });
});

describe('applyPendingSaleMutations', () => {
  it('shows a sale and an order that the server does not have yet', () => {
    expect(applyPendingSaleMutations('sale-1', null, [CREATE_SALE, CREATE_ORDER])).toMatchObject({
      items: [{ orderedQty: 2 }],
      orders: [{ total: 8400 }],
    });
  });

  it('omits the pending orders of other menus', () => {
    const dayOrder = { ...buildTestOrderMutation(), sequence: 2 };

    expect(applyPendingSaleMutations('sale-1', null, [CREATE_SALE, dayOrder]).orders).toEqual([]);
  });

  it('returns null for an unknown sale', () => {
    expect(applyPendingSaleMutations('sale-2', null, [CREATE_SALE])).toBeNull();
  });
});
