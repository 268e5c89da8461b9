import { randomUUID } from 'node:crypto';

import { applyPendingMutations } from '@chanjang/core';

import { buildDayQuery } from '@/lib/day/dayQuery';
import { systemClock } from '@/lib/sync/clock';
import { createDataLayer } from '@/lib/sync/createDataLayer';

import { createMemoryStorage } from './createMemoryStorage';
import { createTestServices } from './createTestServices';
import { fetchStream, startTestNetwork } from './testNetwork';

const stopFunctions = [];

afterEach(() => Promise.all(stopFunctions.splice(0).map((stop) => stop())));

/** Runs the data layer without screens, signed in as `user`. Each device has its own storage and network. */
export async function startDevice(user) {
  const network = await startTestNetwork();
  const storage = createMemoryStorage();
  const { secureStorage } = createTestServices();
  const environment = {
    apiUrl: network.url,
    fetch: fetchStream,
    secureStorage,
    storage,
    clock: systemClock,
    generateId: randomUUID,
    getLocale: () => 'en',
  };
  let dataLayer = createDataLayer(environment);
  stopFunctions.push(() => dataLayer.session.close().then(network.close));
  await dataLayer.session.signIn(user.token);

  const getEngine = () => dataLayer.session.store.getState().syncEngine;
  const getQueueState = () => getEngine().queue.store.getState();

  return {
    network,
    storage,
    getEngine,
    getQueueState,
    getSession: () => dataLayer.session,
    enqueueMutation: (input) => getEngine().queue.enqueueMutation(input),
    fetchDay: (date) => dataLayer.queryClient.fetchQuery({ ...buildDayQuery(dataLayer.apiClient, date), staleTime: 0 }),
    /** Returns the day as a screen would show it, without a request. */
    getDay(date) {
      const snapshot = dataLayer.queryClient.getQueryData(buildDayQuery(dataLayer.apiClient, date).queryKey);
      return applyPendingMutations(snapshot, getQueueState().overlay);
    },
    async restart() {
      await dataLayer.session.close();
      dataLayer = createDataLayer(environment);
      await dataLayer.session.restore();
    },
  };
}
