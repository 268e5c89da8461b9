import { randomUUID } from 'node:crypto';
import { toBusinessDate } from '@chanjang/core';
import { createDataLayer } from '@/lib/auth/createDataLayer';
import { createServerClock } from '@/lib/clock/serverClock';
import { selectDay } from '@/lib/day/selectDay';
import { createMemorySecureStorage } from '@/test/createMemorySecureStorage';
import { advanceTime, advanceUntil, advanceUntilSettled, virtualClock } from './virtualClock';
import { createVirtualNetwork } from './virtualNetwork';
import { createVirtualDisk, openVirtualStorage } from './virtualStorage';

/** Long enough for a poll and the storing of its result. */
export const REFRESH_DURATION_MS = 6000;
const STARTUP_DURATION_MS = 3000;

/** Starts the app's data layer. It has no event stream, so it polls. */
function startProcess({ network, disk, secureStorage, deviceClock }) {
  let isKilled = false;
  const clock = createServerClock({ ...virtualClock, now: () => new Date(Date.now() + deviceClock.errorMs) });
  const dataLayer = createDataLayer({
    apiUrl: '',
    fetch: () => Promise.reject(new Error('no event stream')),
    secureStorage,
    storage: openVirtualStorage(disk, () => isKilled),
    clock,
    generateId: randomUUID,
    getLocale: () => 'en',
  });
  const { apiClient, session } = dataLayer;
  apiClient.defaults.adapter = (config) => (isKilled ? new Promise(() => undefined) : network.sendRequest(config));

  session.store.subscribe(({ syncEngine }, previousState) => {
    if (syncEngine !== previousState.syncEngine) syncEngine?.resume();
  });

  function killProcess() {
    isKilled = true;
    session.store.getState().syncEngine?.close();
  }

  return { ...dataLayer, clock, killProcess };
}

/** Returns a phone with empty storage. By default it talks to the shared test server. */
export function createPhone(transport?) {
  const hardware = {
    network: createVirtualNetwork(transport),
    disk: createVirtualDisk(),
    secureStorage: createMemorySecureStorage(),
    deviceClock: { errorMs: 0 },
  };
  let app = startProcess(hardware);

  const phone = {
    ...hardware,
    getSessionState: () => app.session.store.getState(),
    getQueue: () => phone.getSessionState().syncEngine.queue,
    getQueueState: () => phone.getQueue().store.getState(),
    getReplica: () => phone.getSessionState().syncEngine.replica,
    getCheckpoint: () => phone.getReplica().store.getState().checkpoint,
    /** The time that a screen puts into a mutation. */
    getCurrentTime: () => app.clock.now().toISOString(),
    pullChanges: (date?) => advanceUntilSettled(phone.getSessionState().syncEngine.puller.pullChanges(date)),
    signIn: ({ token }) => advanceUntilSettled(app.session.signIn(token)),
    signOut: () => advanceUntilSettled(app.session.signOut()),
    saveMutation: (input) => advanceUntilSettled(phone.getQueue().enqueueMutation(input)),

    /** Returns the day as a screen shows it. */
    getDay: (date = toBusinessDate(phone.getCurrentTime())) => selectDay(phone.getReplica(), date),

    /** Returns the customers as a screen shows them, merged records included. */
    getCustomersById: () =>
      new Map(
        phone
          .getReplica()
          .customers.listAll()
          .map((customer) => [customer.id, customer]),
      ),

    goOffline() {
      hardware.network.isOffline = true;
      app.connectionStore.setState({ isOnline: false });
    },

    /** Reconnects, and advances the clock until the queue is empty and the replica is current. */
    async syncChanges() {
      hardware.network.isOffline = false;
      await advanceUntil(() => phone.getQueueState().pending.length === 0);
      await advanceTime(REFRESH_DURATION_MS);
    },

    /** Kills the app and starts it again. A request that it has sent still reaches the server. */
    restartApp() {
      app.killProcess();
      app = startProcess(hardware);
      return advanceUntilSettled(app.session.restore());
    },
  };
  return phone;
}

/** Returns a phone on which `user` has signed in and the first data is stored. */
export async function startPhone(user) {
  const phone = createPhone();
  await phone.signIn(user);
  await advanceTime(STARTUP_DURATION_MS);
  return phone;
}
