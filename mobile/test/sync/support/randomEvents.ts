import { backUpStore } from '@chanjang/dev/test/storeBackup';
import { database, signIn } from '@chanjang/server/test/support/testServer';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { injectFaults, removeFaults } from './randomFaults';
import { listActiveCustomers } from './randomInputs';
import { advanceUntil } from './virtualClock';
import { listStoredMutations } from './virtualStorage';

const CLOCK_ERRORS_MS = [0, 5 * millisecondsInMinute, 15 * millisecondsInDay, 3 * 365 * millisecondsInDay];

function changeClock(random, { clients }) {
  const { deviceClock } = random.pickElement(clients).phone;
  deviceClock.errorMs = random.pickElement([-1, 1]) * random.pickElement(CLOCK_ERRORS_MS);
}

/** Takes a backup, or restores the one that exists. The mutations that a restore undoes move to undoneKeys. */
async function backUpOrRestore(_random, simulation) {
  const { shop, clients, backup } = simulation;
  if (!backup) {
    const keySets = clients.map(({ phone }) => new Set(phone.network.acceptedKeys));
    simulation.backup = { keySets, restoreRows: await backUpStore(database, shop.store.id) };
    return;
  }
  await backup.restoreRows();
  for (const [index, { phone, undoneKeys }] of clients.entries()) {
    for (const key of phone.network.acceptedKeys) if (!backup.keySets[index].has(key)) undoneKeys.add(key);
    phone.network.acceptedKeys = backup.keySets[index];
  }
  simulation.backup = null;
}

/** The server rejects the deletion of a customer who has a balance. */
async function deleteOrMergeCustomer(random, { shop, clients }) {
  const customers = listActiveCustomers(clients[0].phone);
  if (customers.length === 0) return;
  const [target, source] = [random.pickElement(customers), random.pickElement(customers)];
  if (target === source) await shop.owner.send('DELETE', `/customers/${target.id}`);
  else await shop.owner.send('POST', `/customers/${target.id}/merge`, { sourceId: source.id });
}

/** Spares the items whose production the phones count. The server rejects the deletion of an item with orders. */
async function deleteMenuItem(random, { shop, clients, dates, ownItemIds, deletedItemIds }) {
  const date = random.pickElement(dates);
  const item = clients[0].phone.getDay(date).menuDay?.items.findLast(({ id }) => !ownItemIds.includes(id));
  if (!item) return;
  const { statusCode } = await shop.owner.send('PUT', `/menu-days/${date}`, { deletedItemIds: [item.id] });
  if (statusCode === 200) deletedItemIds.add(item.id);
}

/** Removes the staff member and invites them again. The mutations that they had not sent move to discardedKeys. */
async function removeStaffMember(random, simulation) {
  const { shop, clients } = simulation;
  const { user, phone, discardedKeys } = clients.at(-1);
  const { statusCode } = await shop.owner.send('DELETE', `/members/${user.member.id}`);
  // The membership of an earlier call no longer exists.
  if (statusCode === 404) return;
  // A store's backup lacks the sessions that its members had.
  simulation.backup = null;

  removeFaults(phone);
  await advanceUntil(() => phone.getSessionState().status === 'signedOut');
  for (const { id } of listStoredMutations(phone)) if (!phone.network.acceptedKeys.has(id)) discardedKeys.add(id);

  const invitedUser = await signIn(user.email);
  await invitedUser.post('/invites/redeem', await shop.owner.post('/invites', {}));
  await phone.signIn(invitedUser);
  await phone.pullChanges();
  injectFaults(random, phone);
}

/** Runs an event that is no phone's mutation. */
export function runRandomEvent(random, simulation) {
  if (random.pickBoolean(5)) return removeStaffMember(random, simulation);
  const runEvent = random.pickElement([changeClock, backUpOrRestore, deleteOrMergeCustomer, deleteMenuItem]);
  return runEvent(random, simulation);
}
