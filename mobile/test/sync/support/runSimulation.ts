import { addCalendarDays } from '@chanjang/core';
import { createShop } from '@chanjang/server/test/support/testServer';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/createApiClient';
import { createRandom } from './createRandom';
import { runRandomEvent } from './randomEvents';
import { injectFaults, removeFaults } from './randomFaults';
import { buildRandomInput } from './randomInputs';
import { EVERY_WEEKDAY } from './randomStandingInputs';
import { startPhone } from './startPhone';
import { advanceTime, advanceUntil } from './virtualClock';

const STEP_COUNT = 50;

/** Enqueues a counter sale as Counter does, and a status change as an order's row does. */
function enqueueAsScreen(queue, inputs) {
  const [{ type, body }] = inputs;
  if (type === 'changeOrderStatus') return queue.enqueueUndoable(inputs);
  return queue.enqueueMutation(inputs, { waitsForServer: !body?.isCounterSale });
}

/** stepIndex is stored with each mutation, and links it to the result that the user saw. */
function enqueueInput({ phone, resultsByStep }, input, stepIndex) {
  const inputs = [input].flat().map((fields) => ({ ...fields, stepIndex }));
  void enqueueAsScreen(phone.getQueue(), inputs).then(({ status }) => resultsByStep.set(stepIndex, status));
}

function retryFirstRejection(phone) {
  const [rejection] = phone.getQueueState().rejected;
  if (rejection) void Promise.allSettled([phone.getQueue().retryMutation(rejection.mutation)]);
}

async function startShop() {
  const shop = await createShop();
  const menu = await shop.openMenuDay({
    items: [{ closingQty: 4 }, { name: 'Kimchi', closingQty: 8 }, { name: 'Jeon' }, { name: 'Bulgogi' }],
  });
  const customer = await shop.createCustomer({ phone: '01011110000', prepaidBalance: 20_000 });
  const lines = [menu.items[0], menu.items[3]].map(({ id }) => ({ menuItemId: id, qty: 1 }));
  const initialOrder = await shop.createOrder(menu, { customerId: customer.id, lines });
  const initialStandingOrder = await shop.owner.post('/standing-orders', {
    customerId: customer.id,
    weekdays: EVERY_WEEKDAY,
    startsOn: addCalendarDays(shop.today, 1),
    fulfilment: 'pickup',
    lines: [{ dishId: menu.items[3].dishId, qty: 2 }],
  });
  const clients = [];
  for (const [index, user] of [shop.owner, shop.owner, await shop.addStaff()].entries()) {
    clients.push({
      user,
      phone: await startPhone(user),
      ownItem: menu.items[index],
      resultsByStep: new Map(),
      undoneKeys: new Set(),
      discardedKeys: new Set(),
    });
  }
  const ownItemIds = clients.map(({ ownItem }) => ownItem.id);
  return {
    shop,
    initialOrder,
    initialStandingOrder,
    clients,
    ownItemIds,
    deletedItemIds: new Set(),
    backup: null,
    dates: [shop.today, addCalendarDays(shop.today, 10)],
  };
}

/** The queues drain in the background, where nothing polls. Then each app returns to the foreground. */
async function syncPhones(phones) {
  const engines = phones.map((phone) => phone.getSessionState().syncEngine);
  phones.forEach(removeFaults);
  for (const engine of engines) engine.pause();
  // A pull waits for a delayed one that is still in flight.
  await advanceTime(2 * REQUEST_TIMEOUT_MS);
  await advanceUntil(() => phones.every((phone) => phone.getQueueState().pending.length === 0));
  for (const engine of engines) engine.resume();
  await advanceTime(2000);
  // A pull can find mutations that a restore has undone.
  await advanceUntil(() => phones.every((phone) => phone.getQueueState().overlay.length === 0));
  for (const phone of phones) await phone.pullChanges();
}

/** Runs three phones through random writes, faults, restarts and events, and then without faults until they are idle. */
export async function runSimulation(seed, checkClient) {
  const random = createRandom(seed);
  const simulation = await startShop();
  const { clients, dates, ownItemIds } = simulation;
  for (const { phone } of clients) injectFaults(random, phone);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const client = random.pickElement(clients);
    const { phone } = client;
    if (random.pickBoolean(10)) phone.network.isOffline = !phone.network.isOffline;
    if (random.pickBoolean(15)) retryFirstRejection(phone);
    else
      enqueueInput(
        client,
        buildRandomInput(random, client, dates[random.pickBoolean(75) ? 0 : 1], ownItemIds),
        stepIndex,
      );

    await advanceTime(random.pickInteger(1, random.pickElement([50, 400, 2000])));
    if (random.pickBoolean(25)) await runRandomEvent(random, simulation);
    if (random.pickBoolean(10)) await phone.restartApp();
    for (const checkedClient of clients) checkClient(checkedClient, dates);
  }

  await syncPhones(clients.map(({ phone }) => phone));
  return simulation;
}
