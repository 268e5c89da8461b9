import { isDueOn } from '@chanjang/core';
import { INITIAL_TIME } from '@chanjang/server/test/support/serverClock';
import { database } from '@chanjang/server/test/support/testServer';
import { beforeEach, expect, it, vi } from 'vitest';
import { listInvariantViolations } from '@chanjang/dev/test/storeInvariants';
import { readDay } from './support/readDay';
import { runSimulation } from './support/runSimulation';
import { listStoredMutations } from './support/virtualStorage';

const [firstSeed, lastSeed = firstSeed] = (process.env.SIMULATION_SEEDS ?? '1-10').split('-').map(Number);
const seeds = Array.from({ length: lastSeed - firstSeed + 1 }, (_, index) => firstSeed + index);

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const listIds = (entities) => entities.map(({ id }) => id).sort();
const indexById = (entities) => new Map(entities.map((entity) => [entity.id, entity]));
const listBodies = (mutations, type) => mutations.filter((mutation) => mutation.type === type).map(({ body }) => body);
const sumDeltas = (mutations) => sumValues(listBodies(mutations, 'addProduction').map(({ delta }) => delta));
const getProducedQty = (day, item) => day.menuDay.items.find(({ id }) => id === item.id).producedQty;

// The app logs each injected storage failure.
beforeEach(() => void vi.spyOn(console, 'warn').mockImplementation(() => undefined));

function listAppliedMutations({ phone }) {
  return listStoredMutations(phone).filter(({ id }) => phone.network.acceptedKeys.has(id));
}

function findRejection(phone, mutationId) {
  return phone.getQueueState().rejected.find(({ mutation }) => mutation.id === mutationId);
}

/** At every moment, a phone displays each of its pending and applied changes once, and an undone one at most once. */
function checkDisplayedChanges({ phone, ownItem, undoneKeys }, dates) {
  const { pending, rejected } = phone.getQueueState();
  const isCurrent = ({ id }) =>
    pending.some((mutation) => mutation.id === id) || (phone.network.acceptedKeys.has(id) && !findRejection(phone, id));
  const storedMutations = listStoredMutations(phone);
  const mutations = storedMutations.filter((mutation) => isCurrent(mutation) && !undoneKeys.has(mutation.id));
  const undoneMutations = storedMutations.filter(({ id }) => undoneKeys.has(id));
  const savedOrders = listBodies([...mutations, ...rejected.map(({ mutation }) => mutation)], 'createOrder');
  const producedQty = getProducedQty(phone.getDay(dates[0]), ownItem);

  expect(producedQty).toBeGreaterThanOrEqual(sumDeltas(mutations));
  expect(producedQty).toBeLessThanOrEqual(sumDeltas([...mutations, ...undoneMutations]));
  expect(listIds(dates.flatMap((date) => phone.getDay(date).orders))).toEqual(
    expect.arrayContaining(listIds(savedOrders)),
  );
}

/** A mutation is applied or needs attention, unless its form showed the rejection or it was undone or discarded. */
function checkMutationStates({ phone, resultsByStep, undoneKeys, discardedKeys }) {
  const { acceptedKeys } = phone.network;
  const mutations = listStoredMutations(phone);

  for (const { id, type, stepIndex } of mutations) {
    const rejection = findRejection(phone, id);
    // After a dropped response and five 500s, the phone cannot know whether the server applied the mutation.
    if (resultsByStep.get(stepIndex) === 'rejected' || rejection?.error.code === 'internal_error') continue;
    if (discardedKeys.has(id) || (undoneKeys.has(id) && !acceptedKeys.has(id))) continue;
    expect(acceptedKeys.has(id), `${type} of step ${stepIndex} is applied`).toBe(rejection === undefined);
  }
  for (const [stepIndex, status] of resultsByStep) {
    const lastMutation = mutations.findLast((mutation) => mutation.stepIndex === stepIndex);
    if (status === 'rejected') expect(acceptedKeys.has(lastMutation?.id), `step ${stepIndex} is applied`).toBe(false);
    else expect(lastMutation, `stored mutation of step ${stepIndex}`).toBeDefined();
  }
}

/** What a removed member had not sent is never applied. */
function checkDiscardedMutations({ phone, discardedKeys }) {
  expect([...discardedKeys].filter((key) => phone.network.acceptedKeys.has(key))).toEqual([]);
}

/** An order that a restore undid is on the server again or needs attention. */
function checkUndoneOrders({ phone, undoneKeys, discardedKeys }) {
  const lostMutations = listStoredMutations(phone)
    .filter(({ id }) => undoneKeys.has(id) && !discardedKeys.has(id))
    .filter(({ id }) => !phone.network.acceptedKeys.has(id) && !findRejection(phone, id));
  const listedOrders = phone.getQueueState().conflicts.flatMap(({ missingOrder }) => missingOrder ?? []);

  expect(listIds(listedOrders)).toEqual(expect.arrayContaining(listIds(listBodies(lostMutations, 'createOrder'))));
}

/** Whatever the clocks of the phones said, each time lies within the simulation. */
function checkTimes(days) {
  const times = days
    .flatMap((day) => day.orders)
    .flatMap((order) => [
      order.createdAt,
      ...order.statusEvents.map(({ at }) => at),
      ...order.payments.map(({ paidAt }) => paidAt),
    ]);

  expect(times.filter((time) => time < INITIAL_TIME || time > new Date().toISOString())).toEqual([]);
}

/** Returns the top-ups minus the withdrawals among `mutations`, without those that one of them voids. */
function sumPrepaidEntries(mutations) {
  const voidedIds = mutations.filter(({ type }) => type === 'voidPrepaidEntry').map(({ entry }) => entry.id);
  const entries = listBodies(mutations, 'addPrepaidEntry').filter(({ id }) => !voidedIds.includes(id));
  return sumValues(entries.map(({ kind, amount }) => (kind === 'withdrawal' ? -amount : amount)));
}

async function checkServerEffects({ shop, clients, initialOrder }, days) {
  const mutations = clients.flatMap(listAppliedMutations);
  const orders = days.flatMap((day) => day.orders);
  const { customers } = await shop.owner.get('/changes');
  const enteredOrders = orders.filter(({ standingOrderId }) => standingOrderId === null);
  const payments = orders.flatMap((order) => order.payments);
  const corrections = orders.flatMap((order) => order.corrections);
  const correctionRefunds = corrections.flatMap(({ refundPaymentId: id }) => (id ? { id } : []));
  const creditTotal = sumValues(
    payments.map(({ isCredit, voidedAt, amount }) => (isCredit && !voidedAt ? -amount : 0)),
  );
  const topUpTotal = 20_000 + sumPrepaidEntries(mutations) + creditTotal;
  const spentTotal = sumValues(orders.map((order) => (order.status === 'cancelled' ? 0 : order.prepaidApplied)));

  expect(listIds(enteredOrders)).toEqual(listIds([initialOrder, ...listBodies(mutations, 'createOrder')]));
  expect(listIds(payments)).toEqual(listIds([...listBodies(mutations, 'recordPayment'), ...correctionRefunds]));
  expect(listIds(corrections)).toEqual(listIds(listBodies(mutations, 'correctOrder')));
  expect(sumValues(customers.map(({ prepaidBalance }) => prepaidBalance))).toBe(topUpTotal - spentTotal);
  for (const client of clients) {
    expect(getProducedQty(days[0], client.ownItem)).toBe(sumDeltas(listAppliedMutations(client)));
  }
}

/** However many cooks tapped Made as ordered, each item has the highest quantity that one of them saw. */
function checkRaisedProduction({ clients, ownItemIds, deletedItemIds }, days) {
  const minimums = listBodies(clients.flatMap(listAppliedMutations), 'raiseProduction').flatMap(({ items }) => items);
  const items = days.flatMap(({ menuDay }) => menuDay?.items ?? []).filter(({ id }) => !ownItemIds.includes(id));

  for (const { id, producedQty } of items) {
    const quantities = minimums.filter(({ menuItemId }) => menuItemId === id).map((item) => item.minProducedQty);
    // The server ignores a count while its item is deleted, and an offline order can restore the item afterwards.
    const expectedQuantities = deletedItemIds.has(id) ? [0, ...quantities] : [Math.max(0, ...quantities)];
    expect(producedQty).toBeOneOf(expectedQuantities);
  }
}

/** A standing order has at most one order on a date, and exactly one on an open day on which it is due. */
async function checkStandingOrders({ shop, clients, initialStandingOrder }, days) {
  const { standingOrders } = await shop.owner.get('/standing-orders');
  const createdStandingOrders = listBodies(clients.flatMap(listAppliedMutations), 'createStandingOrder');

  expect(listIds(standingOrders)).toEqual(listIds([initialStandingOrder, ...createdStandingOrders]));
  for (const { date, menuDay, orders } of days) {
    const standingOrderIds = orders.flatMap(({ standingOrderId }) => standingOrderId ?? []);
    const dueIds = listIds(standingOrders.filter((standingOrder) => isDueOn(standingOrder, date)));
    expect(standingOrderIds).toEqual([...new Set(standingOrderIds)]);
    if (menuDay?.status === 'open') expect(standingOrderIds).toEqual(expect.arrayContaining(dueIds));
  }
}

/** Apart from its rejected orders, each phone equals the server. */
async function checkConvergence({ shop, clients }, days) {
  const { customers, dishes, standingOrders } = await shop.owner.get('/changes');
  const { store } = await shop.owner.get('/me');
  for (const { phone } of clients) {
    const rejectedOrderIds = listIds(
      listBodies(
        phone.getQueueState().rejected.map(({ mutation }) => mutation),
        'createOrder',
      ),
    );
    for (const { date, menuDay, orders } of days) {
      expect(phone.getDay(date).menuDay).toEqual(menuDay);
      expect(
        phone.getDay(date).orders.filter(({ id, number }) => number !== null || !rejectedOrderIds.includes(id)),
      ).toEqual(orders);
    }
    expect(phone.getCustomersById()).toEqual(indexById(customers));
    expect(indexById(phone.getReplica().dishes.listAll())).toEqual(indexById(dishes));
    expect(indexById(phone.getReplica().standingOrders.listAll())).toEqual(indexById(standingOrders));
    expect(phone.getReplica().stores.find(store.id).dishCategories).toEqual(store.dishCategories);
  }
}

it.each(seeds)('three phones lose and duplicate nothing under random faults (seed %i)', async (seed) => {
  const simulation = await runSimulation(seed, checkDisplayedChanges);

  const { shop, clients, dates } = simulation;
  const days = await Promise.all(dates.map((date) => readDay(shop.owner, date)));
  clients.forEach(checkMutationStates);
  clients.forEach(checkDiscardedMutations);
  clients.forEach(checkUndoneOrders);
  checkTimes(days);
  checkRaisedProduction(simulation, days);
  await checkServerEffects(simulation, days);
  await checkStandingOrders(simulation, days);
  await checkConvergence(simulation, days);
  for (const { phone } of clients) {
    phone.goOffline();
    await phone.restartApp();
  }
  await checkConvergence(simulation, days);
  expect(await listInvariantViolations(database, shop.store.id)).toEqual([]);
});
