import { describe, expect, it } from 'vitest';
import {
  AUTHORSHIP,
  buildTestMenuDay,
  buildTestOrder,
  buildTestOrderMutation,
  DATE,
  STORE_ID,
} from '../../test/builders';
import { applyPendingMutations } from './applyPendingMutations';
import { buildStatusMutations, buildUpdateOrderMutation } from './orderMutations';

/** Numbers `inputs` from sequence 1 and applies them to a day that has the test menu. */
function applyInputs(inputs, snapshotFields = {}) {
  const snapshot = {
    date: DATE,
    menuDay: buildTestMenuDay(),
    sales: [],
    orders: [],
    lastAppliedSequence: 0,
    ...snapshotFields,
  };
  const metadata = { storeId: STORE_ID, userId: AUTHORSHIP.by, createdAt: AUTHORSHIP.at };
  const mutations = inputs.map((input, index) => ({ ...input, ...metadata, id: `key-${index}`, sequence: index + 1 }));
  return applyPendingMutations(snapshot, mutations);
}

function buildEdit(request) {
  return buildUpdateOrderMutation(buildTestOrder(), {
    request,
    menuItems: buildTestMenuDay().items,
    customer: null,
    store: { defaultDeliveryFee: 3000, freeDeliveryThreshold: null },
    editedAt: AUTHORSHIP.at,
  });
}

describe('orders', () => {
  it('adds a pending order and its stock', () => {
    const day = applyInputs([buildTestOrderMutation()]);

    expect(day.orders).toMatchObject([{ number: null, temporaryNumber: 'P-7KQ2M' }]);
    expect(day.menuDay.items[0].orderedQty).toBe(2);
  });

  it('leaves out an order of another date', () => {
    expect(applyInputs([buildTestOrderMutation({ menu: buildTestMenuDay('2027-03-11') })]).orders).toEqual([]);
  });

  it('applies an edit to a pending order', () => {
    const day = applyInputs([buildTestOrderMutation(), buildEdit({ lines: [{ menuItemId: 'kimchi', qty: 3 }] })]);

    expect(day.orders[0].total).toBe(24_000);
    expect(day.menuDay.items.map((item) => item.orderedQty)).toEqual([2, 3]);
  });

  it('returns the stock of a pending cancellation', () => {
    const day = applyInputs([
      buildTestOrderMutation(),
      ...buildStatusMutations(buildTestOrder(), 'cancelled', AUTHORSHIP.at),
    ]);

    expect(day.menuDay.items[0].orderedQty).toBe(0);
  });

  it('ignores an edit of an order that another device has cancelled', () => {
    const day = applyInputs([buildEdit({ memo: 'late' })], { orders: [buildTestOrder({ status: 'cancelled' })] });

    expect(day.orders[0].memo).toBeNull();
  });

  it('keeps the object identity of an unchanged order', () => {
    const otherOrder = buildTestOrder({ id: 'order-2' });

    const day = applyInputs([buildEdit({ memo: 'mild' })], { orders: [buildTestOrder(), otherOrder] });

    expect(day.orders[1]).toBe(otherOrder);
  });
});

describe('menus', () => {
  const PRODUCTION = { type: 'addProduction', menuItemId: 'japchae', body: { delta: 5 } };

  it('skips the mutations that the snapshot already includes', () => {
    expect(
      applyInputs([PRODUCTION, PRODUCTION, PRODUCTION], { lastAppliedSequence: 2 }).menuDay.items[0].producedQty,
    ).toBe(5);
  });

  it('creates a menu day with the link token of the device', () => {
    const day = applyInputs([{ type: 'saveMenuDay', date: DATE, body: { linkToken: 'bbbbbbbbbbbbbbbb' } }], {
      menuDay: null,
    });

    expect(day.menuDay).toMatchObject({ status: 'draft', linkToken: 'bbbbbbbbbbbbbbbb' });
  });

  it('copies a menu day', () => {
    const copy = {
      type: 'copyMenuDay',
      source: buildTestMenuDay('2027-03-09'),
      body: { date: DATE, linkToken: 'bbbbbbbbbbbbbbbb' },
    };

    expect(applyInputs([copy], { menuDay: null }).menuDay.items).toMatchObject([
      { name: 'Japchae' },
      { name: 'Kimchi' },
    ]);
  });
});
