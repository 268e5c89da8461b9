import { randomUUID } from 'node:crypto';
import {
  applyCustomerMutations,
  applyPendingMutations,
  selectUnappliedMutations,
  toBusinessDate,
} from '@chanjang/core';
import { QueryObserver } from '@tanstack/react-query';
import { EMPTY_DIRECTORY } from '@/lib/customer/openCustomerDirectory';
import { buildDayQuery, buildUncachedDay, getDayQueryKey } from '@/lib/day/dayQuery';
import { createDataLayer } from '@/lib/sync/createDataLayer';
import { createMemorySecureStorage } from '@/test/createMemorySecureStorage';
import { advanceTime, advanceUntil, advanceUntilSettled, virtualClock } from './virtualClock';
import { createVirtualNetwork } from './virtualNetwork';
import { createVirtualDisk, openVirtualStorage } from './virtualStorage';

/** Long enough for a poll, a prefetch and the storing of their results. */
export const REFRESH_DURATION_MS = 20_000;
const STARTUP_DURATION_MS = 3000;

const getToday = () => toBusinessDate(new Date());

/** Starts the app's data layer with the Today screen's query. It has no event stream, so it polls. */
function startProcess({ network, disk, secureStorage }) {
  let isKilled = false;
  const dataLayer = createDataLayer({
    apiUrl: '',
    fetch: () => Promise.reject(new Error('no event stream')),
    secureStorage,
    storage: openVirtualStorage(disk, () => isKilled),
    clock: virtualClock,
    generateId: randomUUID,
    getLocale: () => 'en',
  });
  const { apiClient, queryClient, session } = dataLayer;
  apiClient.defaults.adapter = (config) => (isKilled ? new Promise(() => undefined) : network.sendRequest(config));

  session.store.subscribe(({ syncEngine }, previousState) => {
    if (!syncEngine || syncEngine === previousState.syncEngine) return;
    syncEngine.resume();
    new QueryObserver(queryClient, buildDayQuery(apiClient, getToday())).subscribe(() => undefined);
  });

  function killProcess() {
    isKilled = true;
    session.store.getState().syncEngine?.close();
  }

  return { ...dataLayer, killProcess };
}

/** Returns a phone with empty storage. By default it talks to the shared test server. */
export function createPhone(transport?) {
  const hardware = {
    network: createVirtualNetwork(transport),
    disk: createVirtualDisk(),
    secureStorage: createMemorySecureStorage(),
  };
  let app = startProcess(hardware);

  const phone = {
    ...hardware,
    getSessionState: () => app.session.store.getState(),
    getQueue: () => phone.getSessionState().syncEngine.queue,
    getQueueState: () => phone.getQueue().store.getState(),
    getQueryData: (queryKey) => app.queryClient.getQueryData(queryKey),
    fetchDay: (date) => advanceUntilSettled(app.queryClient.query(buildDayQuery(app.apiClient, date))),
    signIn: ({ token }) => advanceUntilSettled(app.session.signIn(token)),
    signOut: () => advanceUntilSettled(app.session.signOut()),
    saveMutation: (input) => advanceUntilSettled(phone.getQueue().enqueueMutation(input)),

    /** Returns the day as a screen shows it. */
    getDay(date = getToday()) {
      const snapshot = phone.getQueryData(getDayQueryKey(date)) ?? buildUncachedDay(date);
      return applyPendingMutations(snapshot, phone.getQueueState().overlay);
    },

    /** Returns the customers as a screen shows them, merged records included. */
    getCustomersById() {
      const { syncEngine, account } = phone.getSessionState();
      const { customersById, lastAppliedSequence } = syncEngine.directory.store.getState().snapshot ?? EMPTY_DIRECTORY;
      const mutations = selectUnappliedMutations(phone.getQueueState().overlay, lastAppliedSequence);
      return applyCustomerMutations(customersById, mutations, account.store);
    },

    goOffline() {
      hardware.network.isOffline = true;
      app.connectionStore.setState({ isOnline: false });
    },

    /** Reconnects, and advances the clock until the queue is empty and the caches are current. */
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
