import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { AUTHORSHIP, buildTestMenuDay, buildTestOrder, DATE } from '../../test/builders';
import {
  buildCounterSaleMutations,
  buildMethodChangeMutations,
  listCounterMenus,
  previewCounterSale,
} from './counterSale';
import { needsPrinting } from './printed';

const menuDay = buildTestMenuDay();
const sale = {
  ...menuDay,
  kind: 'sale',
  id: 'sale-1',
  fulfilmentDate: null,
  items: [{ ...menuDay.items[0], id: 'namul', menuId: 'sale-1', salePrice: 3000 }],
};

function buildBasket(fields) {
  const store = { regions: [], defaultDeliveryFee: 0, freeDeliveryThreshold: null };
  return { menus: [menuDay, sale], customer: null, store, authorship: AUTHORSHIP, ...fields };
}

it('makes one paid order for each menu', () => {
  const basket = buildBasket({ qtyByItemId: { japchae: 2, namul: 1 } });

  const mutations = buildCounterSaleMutations(basket, 'card', {
    generateId: randomUUID,
    createTemporaryNumber: () => 'P-7KQ2M',
  });

  expect(mutations.map(({ body }) => body)).toMatchObject([
    { menuDayId: menuDay.id, isCounterSale: true },
    { amount: 12_000, method: 'card' },
    { saleId: 'sale-1', isCounterSale: true },
    { amount: 3000, method: 'card' },
  ]);
});

it('spends a prepaid balance once across the orders', () => {
  const customer = { id: 'customer-1', prepaidBalance: 7000 };

  expect(previewCounterSale(buildBasket({ customer, qtyByItemId: { japchae: 1, namul: 1 } }))).toMatchObject([
    { prepaidApplied: 6000, amountDue: 0 },
    { prepaidApplied: 1000, amountDue: 2000 },
  ]);
});

it("applies the menu's bundles", () => {
  const menus = [{ ...menuDay, bundles: [{ qty: 3, price: 10_000, menuItemIds: ['kimchi'] }] }];

  expect(previewCounterSale(buildBasket({ menus, qtyByItemId: { kimchi: 4 } }))[0].total).toBe(14_000);
});

it('needs no slip', () => {
  expect(needsPrinting(previewCounterSale(buildBasket({ qtyByItemId: { kimchi: 1 } }))[0])).toBe(false);
});

it('does not offer a sale that is fulfilled on a later date', () => {
  const laterSale = { ...sale, id: 'sale-2', fulfilmentDate: '2027-03-20' };

  expect(listCounterMenus({ date: DATE, menuDay: null }, [sale, laterSale])).toEqual([sale]);
});

it('does not offer an item that only a standing order needs', () => {
  const items = [{ ...menuDay.items[0], hiddenReason: 'standing_order' }];

  expect(listCounterMenus({ date: DATE, menuDay: { ...menuDay, items } }, [])).toEqual([]);
});

describe('buildMethodChangeMutations', () => {
  const payment = { id: 'payment-1', amount: 12_000, method: 'cash', paidAt: AUTHORSHIP.at, voidedAt: null };
  const order = buildTestOrder({ payments: [payment] });
  const at = '2027-03-10T01:05:00.000Z';

  it('replaces the payment with one of the same amount and time', () => {
    expect(buildMethodChangeMutations(order, { method: 'card', at }, randomUUID)).toMatchObject([
      { type: 'recordPayment', body: { amount: 12_000, method: 'card', paidAt: AUTHORSHIP.at } },
      { type: 'voidPayment', paymentId: 'payment-1' },
    ]);
  });

  it('changes nothing for the same method', () => {
    expect(buildMethodChangeMutations(order, { method: 'cash', at }, randomUUID)).toEqual([]);
  });
});
