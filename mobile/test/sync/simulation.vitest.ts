import { database } from '@chanjang/server/test/support/testServer';
import { beforeEach, expect, it, vi } from 'vitest';
import { listInvariantViolations } from '@chanjang/dev/test/storeInvariants';
import { readDay } from './support/readDay';
import { runSimulation } from './support/runSimulation';

const [firstSeed, lastSeed = firstSeed] = (process.env.SIMULATION_SEEDS ?? '1-10').split('-').map(Number);
const seeds = Array.from({ length: lastSeed - firstSeed + 1 }, (_, index) => firstSeed + index);

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const listIds = (entities) => entities.map(({ id }) => id).sort();
const listBodies = (mutations, type) => mutations.filter((mutation) => mutation.type === type).map(({ body }) => body);
const sumDeltas = (mutations) => sumValues(listBodies(mutations, 'addProduction').map(({ delta }) => delta));
const getProducedQty = (day, item) => day.menuDay.items.find(({ id }) => id === item.id).producedQty;

// The app logs each injected storage failure.
beforeEach(() => void vi.spyOn(console, 'warn').mockImplementation(() => undefined));

/** Returns every mutation that `phone` has ever stored. */
function listStoredMutations(phone) {
  const mutations = phone.disk.writtenRows
    .filter(([key]) => key.startsWith('mutations/'))
    .flatMap(([, text]) => JSON.parse(text).mutation ?? []);
  return [...new Map(mutations.map((mutation) => [mutation.id, mutation])).values()];
}

function listAppliedMutations({ phone }) {
  return listStoredMutations(phone).filter(({ id }) => phone.network.acceptedKeys.has(id));
}

function findRejection(phone, mutationId) {
  return phone.getQueueState().rejected.find(({ mutation }) => mutation.id === mutationId);
}

/** At every moment, a phone shows each of its pending and applied changes once. */
function checkDisplayedChanges({ phone, ownItem }, dates) {
  const pendingIds = listIds(phone.getQueueState().pending);
  const mutations = listStoredMutations(phone).filter(
    ({ id }) => pendingIds.includes(id) || (phone.network.acceptedKeys.has(id) && !findRejection(phone, id)),
  );
  const displayedOrderIds = listIds(dates.flatMap((date) => phone.getDay(date).orders));

  expect(getProducedQty(phone.getDay(), ownItem)).toBe(sumDeltas(mutations));
  expect(displayedOrderIds).toEqual(expect.arrayContaining(listIds(listBodies(mutations, 'createOrder'))));
}

/** A mutation is applied or needs attention, unless its form showed the refusal. */
function checkMutationStates({ phone, resultsByStep }) {
  const { acceptedKeys } = phone.network;
  const mutations = listStoredMutations(phone);

  for (const { id, type, stepIndex } of mutations) {
    const rejection = findRejection(phone, id);
    // After a dropped response and five 500s, the phone cannot know whether the server applied the mutation.
    if (resultsByStep.get(stepIndex) === 'rejected' || rejection?.error.code === 'internal_error') continue;
    expect(acceptedKeys.has(id), `${type} of step ${stepIndex} is applied`).toBe(rejection === undefined);
  }
  for (const [stepIndex, status] of resultsByStep) {
    const lastMutation = mutations.findLast((mutation) => mutation.stepIndex === stepIndex);
    if (status === 'rejected') expect(acceptedKeys.has(lastMutation?.id), `step ${stepIndex} is applied`).toBe(false);
    else expect(lastMutation, `stored mutation of step ${stepIndex}`).toBeDefined();
  }
}

async function checkServerEffects({ shop, clients, initialOrder }, days) {
  const mutations = clients.flatMap(listAppliedMutations);
  const orders = days.flatMap((day) => day.orders);
  const { customers } = await shop.owner.get('/changes');
  const topUpTotal = 20_000 + sumValues(listBodies(mutations, 'addPrepaidEntry').map(({ amount }) => amount));
  const spentTotal = sumValues(orders.map((order) => (order.status === 'cancelled' ? 0 : order.prepaidApplied)));

  expect(listIds(orders)).toEqual(listIds([initialOrder, ...listBodies(mutations, 'createOrder')]));
  expect(listIds(orders.flatMap(({ payments }) => payments))).toEqual(listIds(listBodies(mutations, 'recordPayment')));
  expect(sumValues(customers.map(({ prepaidBalance }) => prepaidBalance))).toBe(topUpTotal - spentTotal);
  for (const client of clients) {
    expect(getProducedQty(days[0], client.ownItem)).toBe(sumDeltas(listAppliedMutations(client)));
  }
}

async function checkConvergence({ shop, clients }, days) {
  const { customers } = await shop.owner.get('/changes');
  for (const { phone } of clients) {
    for (const { date, menuDay, orders } of days) {
      expect(phone.getDay(date).menuDay).toEqual(menuDay);
      expect(phone.getDay(date).orders.filter(({ number }) => number !== null)).toEqual(orders);
    }
    expect(phone.getCustomersById()).toEqual(new Map(customers.map((customer) => [customer.id, customer])));
  }
}

it.each(seeds)('three phones lose and duplicate nothing under random faults (seed %i)', async (seed) => {
  const simulation = await runSimulation(seed, checkDisplayedChanges);

  const { shop, clients, dates } = simulation;
  const days = await Promise.all(dates.map((date) => readDay(shop.owner, date)));
  for (const client of clients) checkMutationStates(client);
  await checkServerEffects(simulation, days);
  await checkConvergence(simulation, days);
  expect(await listInvariantViolations(database, shop.store.id)).toEqual([]);
});
