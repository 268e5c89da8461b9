import { buildCustomer, buildSale, buildStatusMutations } from '@chanjang/core';
import {
  AUTHORSHIP,
  buildTestMenuDay,
  buildTestOrder,
  buildTestOrderMutation,
  DATE,
  STORE_ID,
} from '@chanjang/core/test/builders';
import { describe, expect, it } from 'vitest';
import { selectDay } from '@/lib/day/selectDay';
import { createReplica } from '@/lib/sync/replica/createReplica';
import { resolveCustomer } from '@/lib/sync/replica/entityTables';
import { listPageRows } from '@/lib/sync/replica/serverRows';
import { createMutationQueueStore } from '@/store/mutationQueueStore';

const STORE = { id: STORE_ID, regions: ['중동'], defaultDeliveryFee: 3000, freeDeliveryThreshold: null, locale: 'en' };
const KIM = buildCustomer({ id: 'kim', name: 'Kim', phone: '01011112222' }, STORE);
const PRODUCTION = { type: 'addProduction', menuItemId: 'japchae', body: { delta: 5 } };
const SALE_REQUEST = {
  id: 'sale-1',
  linkToken: 'bbbbbbbbbbbbbbbb',
  title: 'Special',
  startsAt: '2027-03-10T00:00:00.000Z',
  endsAt: '2027-03-11T00:00:00.000Z',
  items: [{ id: 'jeon', name: 'Jeon', price: 6000, salePrice: 4200 }],
};
const SALE_ORDER_FIELDS = { menu: buildSale(STORE_ID, SALE_REQUEST), lines: [{ menuItemId: 'jeon', qty: 2 }] };

const buildEdit = (body) => ({ type: 'updateOrder', order: { id: 'order-1' }, body });

/** Returns a replica that has the test menu day and Kim, unless `entities` replaces them. */
function createTestReplica(entities = {}) {
  const queueStore = createMutationQueueStore({ pending: [], overlay: [], rejected: [], conflicts: [] });
  const replica = createReplica(queueStore, STORE);
  let sequence = 0;

  function applyPull({ menus = [], lastAppliedSequence = 0, fromDate = '2027-02-24', ...rows }) {
    const menuItems = menus.flatMap((menu) => menu.items);
    replica.applyPull({
      rows: listPageRows([{ menus: menus.map(({ items, ...menu }) => menu), menuItems, ...rows }]),
      checkpoint: { cursor: 'cursor', window: { fromDate, olderDates: [] }, lastAppliedSequence },
      isSnapshot: false,
    });
  }

  function enqueueInputs(...inputs) {
    const metadata = { storeId: STORE_ID, userId: AUTHORSHIP.by, createdAt: AUTHORSHIP.at };
    const mutations = inputs.map((input) => ({ ...input, ...metadata, sequence: ++sequence, id: `key-${sequence}` }));
    queueStore.getState().addPending(mutations);
    return mutations;
  }

  applyPull({ menus: [buildTestMenuDay()], customers: [KIM], ...entities });
  const getDay = (date = DATE) => selectDay(replica, date);
  return { replica, queue: queueStore.getState(), applyPull, enqueueInputs, getDay };
}

describe('a queued mutation', () => {
  it('adds its order and takes its stock', () => {
    const { enqueueInputs, getDay } = createTestReplica();

    enqueueInputs(buildTestOrderMutation());

    expect(getDay()).toMatchObject({ orders: [{ number: null }], menuDay: { items: [{ orderedQty: 2 }, {}] } });
  });

  it('applies on top of an earlier one', () => {
    const { enqueueInputs, getDay } = createTestReplica();
    enqueueInputs(buildTestOrderMutation());

    enqueueInputs(buildEdit({ lines: [{ menuItemId: 'kimchi', qty: 3 }] }));

    expect(getDay().orders).toMatchObject([{ total: 24_000 }]);
  });

  it('returns the stock of the order that it cancels', () => {
    const { enqueueInputs, getDay } = createTestReplica();

    enqueueInputs(buildTestOrderMutation(), ...buildStatusMutations(buildTestOrder(), 'cancelled', AUTHORSHIP.at));

    expect(getDay().menuDay.items[0].orderedQty).toBe(0);
  });

  it("deducts its order from the customer's balance", () => {
    const customer = { ...KIM, prepaidBalance: 20_000 };
    const { replica, enqueueInputs } = createTestReplica({ customers: [customer] });

    enqueueInputs(buildTestOrderMutation({ customer }));

    expect(replica.customers.find('kim').prepaidBalance).toBe(8000);
  });

  it('has no effect once a pull makes its precondition fail', () => {
    const { applyPull, enqueueInputs, getDay } = createTestReplica({ orders: [buildTestOrder()] });
    enqueueInputs(buildEdit({ memo: 'late' }));

    applyPull({ orders: [buildTestOrder({ status: 'cancelled' })] });

    expect(getDay().orders[0].memo).toBeNull();
  });

  it('is skipped up to lastAppliedSequence', () => {
    const { enqueueInputs, getDay } = createTestReplica({ lastAppliedSequence: 2 });

    enqueueInputs(PRODUCTION, PRODUCTION, PRODUCTION);

    expect(getDay().menuDay.items[0].producedQty).toBe(5);
  });

  it('has no effect once it is removed', () => {
    const { queue, enqueueInputs, getDay } = createTestReplica();

    queue.removeMutations(enqueueInputs(buildTestOrderMutation()));

    expect(getDay()).toMatchObject({ orders: [], menuDay: { items: [{ orderedQty: 0 }, {}] } });
  });

  it('creates a sale on which the next one enters an order', () => {
    const { enqueueInputs, getDay } = createTestReplica();

    enqueueInputs({ type: 'createSale', body: SALE_REQUEST }, buildTestOrderMutation(SALE_ORDER_FIELDS));

    expect(getDay()).toMatchObject({ sales: [{ items: [{ orderedQty: 2 }] }], orders: [{ total: 8400 }] });
  });

  it('resolves a new customer with a known phone number to the existing one', () => {
    const { replica, enqueueInputs } = createTestReplica();

    enqueueInputs({ type: 'createCustomer', body: { id: 'lee', name: 'Lee', phone: KIM.phone } });

    expect(resolveCustomer(replica, 'lee').id).toBe('kim');
  });

  it('frees the phone number that it replaces', () => {
    const { replica, enqueueInputs } = createTestReplica();

    enqueueInputs({ type: 'updateCustomer', customerId: 'kim', body: { phone: '01033334444' } });

    expect(replica.customers.listBy('phone', KIM.phone)).toEqual([]);
  });
});

describe('a rejected order', () => {
  function createReplicaWithRejection() {
    const testReplica = createTestReplica();
    const [mutation] = testReplica.enqueueInputs(buildTestOrderMutation());
    testReplica.queue.markRejected([{ mutation, error: { code: 'internal_error' } }]);
    return { ...testReplica, mutation };
  }

  it('stays in its day', () => {
    expect(createReplicaWithRejection().getDay().orders).toMatchObject([{ temporaryNumber: 'P-7KQ2M' }]);
  });

  it('is replaced by its correction', () => {
    const { enqueueInputs, getDay } = createReplicaWithRejection();

    enqueueInputs(buildTestOrderMutation({ memo: 'corrected' }));

    expect(getDay().orders).toMatchObject([{ memo: 'corrected' }]);
  });

  it('leaves its day when it is discarded', () => {
    const { queue, mutation, getDay } = createReplicaWithRejection();

    queue.removeMutations([mutation]);

    expect(getDay().orders).toEqual([]);
  });
});

describe('a pull', () => {
  it("gives a customer's new name to an order whose row did not change", () => {
    const { applyPull, getDay } = createTestReplica({ orders: [buildTestOrder({ customerId: 'kim' })] });

    applyPull({ customers: [{ ...KIM, name: 'Kim Minji' }] });

    expect(getDay().orders[0].customerName).toBe('Kim Minji');
  });

  it('lists its orders before the queued ones', () => {
    const { applyPull, enqueueInputs, getDay } = createTestReplica();
    enqueueInputs(buildTestOrderMutation({ id: 'b' }), buildTestOrderMutation({ id: 'a' }));

    applyPull({ orders: [buildTestOrder({ id: 'c' })] });

    expect(getDay().orders.map(({ id }) => id)).toEqual(['c', 'b', 'a']);
  });

  it('removes the item of a tombstone', () => {
    const { applyPull, getDay } = createTestReplica();

    applyPull({ menuItems: [{ ...buildTestMenuDay().items[0], isDeleted: true }] });

    expect(getDay().menuDay.items).toMatchObject([{ name: 'Kimchi' }]);
  });

  it('keeps the identity of an order that only a queued mutation has changed', () => {
    const { applyPull, enqueueInputs, getDay } = createTestReplica({ orders: [buildTestOrder()] });
    enqueueInputs(buildEdit({ memo: 'mild' }));
    const [order] = getDay().orders;

    applyPull({ orders: [buildTestOrder({ id: 'order-2', number: 2 })] });

    expect(getDay().orders[0]).toBe(order);
  });

  it("keeps the identity of a day's order list when only a customer's balance changes", () => {
    const { applyPull, getDay } = createTestReplica({ orders: [buildTestOrder({ customerId: 'kim' })] });
    const { orders } = getDay();

    applyPull({ customers: [{ ...KIM, prepaidBalance: 5000 }] });

    expect(getDay().orders).toBe(orders);
  });
});

describe('a window that has passed a date', () => {
  const LATER_WINDOW = { fromDate: '2027-03-20' };
  const PAID_ORDER = buildTestOrder({ amountPaid: 12_000 });

  it('evicts its menu and paid orders', () => {
    const { applyPull, getDay } = createTestReplica({ orders: [PAID_ORDER] });

    applyPull(LATER_WINDOW);

    expect(getDay()).toMatchObject({ menuDay: null, orders: [] });
  });

  it('keeps its 2,000 latest unpaid orders', () => {
    const orders = Array.from({ length: 2001 }, (_, index) =>
      buildTestOrder({ id: `order-${index}`, number: index + 1 }),
    );
    const { applyPull, getDay } = createTestReplica({ orders });

    applyPull(LATER_WINDOW);

    expect([getDay().orders.length, getDay().orders[0].number]).toEqual([2000, 2]);
  });

  it('keeps an order that a queued mutation names, with its menu', () => {
    const { applyPull, enqueueInputs, getDay } = createTestReplica({ orders: [PAID_ORDER] });
    enqueueInputs(buildEdit({ memo: 'mild' }));

    applyPull(LATER_WINDOW);

    expect(getDay()).toMatchObject({ menuDay: { items: [{}, {}] }, orders: [{ memo: 'mild' }] });
  });

  it('keeps its sale while a later date has an order on it', () => {
    const order = { ...buildTestOrderMutation(SALE_ORDER_FIELDS).expectedOrder, businessDate: '2027-03-25' };
    const { applyPull, getDay } = createTestReplica({ menus: [SALE_ORDER_FIELDS.menu], orders: [order] });

    applyPull(LATER_WINDOW);

    expect(getDay('2027-03-25').sales).toMatchObject([{ title: 'Special' }]);
  });
});
