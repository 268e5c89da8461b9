import { buildEmptyStandingOrder } from '@chanjang/core';

import { planChange } from './planChange';

const TODAY = '2027-01-06';
const LINE = { dishId: 'dish', sizeLabel: null, qty: 10, customUnitPrice: null, note: null };

/** By default, the standing order has an unconfirmed, unedited order for tomorrow. */
function planWithOrder(request, orderFields = {}) {
  const standingOrder = { ...buildEmptyStandingOrder('id', 'customer', TODAY), weekdays: [3, 4], lines: [LINE] };
  const order = { businessDate: '2027-01-07', status: 'new', lines: [{ qty: 10 }], ...orderFields };
  return planChange(standingOrder, request, { orders: [order], today: TODAY, findDish: () => undefined });
}

it('proposes a new quantity for an unedited order', () => {
  const plan = planWithOrder({ lines: [{ ...LINE, qty: 15 }] });

  expect(plan.unconfirmedOrders).toMatchObject([{ action: 'edit', isPreselected: true }]);
});

it('proposes to keep a quantity that staff have edited', () => {
  const plan = planWithOrder({ lines: [{ ...LINE, qty: 15 }] }, { lines: [{ qty: 12 }] });

  expect(plan.unconfirmedOrders).toMatchObject([{ action: 'edit', isPreselected: false }]);
});

it("proposes to cancel today's order when today is skipped", () => {
  const plan = planWithOrder({ addedSkippedDates: [TODAY] }, { businessDate: TODAY });

  expect(plan.unconfirmedOrders).toMatchObject([{ action: 'cancel', isPreselected: true }]);
});

it('lists a confirmed order apart', () => {
  const plan = planWithOrder({ status: 'paused' }, { status: 'confirmed' });

  expect(plan).toMatchObject({ unconfirmedOrders: [], confirmedOrders: [{ status: 'confirmed' }] });
});

it('lists no order when another date is skipped', () => {
  expect(planWithOrder({ addedSkippedDates: ['2027-01-13'] }).unconfirmedOrders).toEqual([]);
});
