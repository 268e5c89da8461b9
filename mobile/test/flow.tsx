import { Agent } from 'node:http';

import NetInfo from '@react-native-community/netinfo';
import { act, configure, screen } from '@testing-library/react-native';

import { TOKEN_KEY } from '@/lib/auth/sessionStorage';
import type { Services } from '@/lib/services/types';

import { createHttpTransport } from '../../dev/test/apiClient';
import { createShopFixture, readSignInCode, signInUser } from '../../dev/test/shopFixture';
import { getTestTime } from '../../dev/test/testClock';
import { createTestServices } from './createTestServices';
import { renderRoutes } from './renderRoutes';
import { fetchStream, startTestNetwork } from './testNetwork';

type RenderAppOptions = {
  /** An API client, such as `shop.owner`. Without one the app starts signed out. */
  user?: { token?: string };
  url?: string;
  services?: Partial<Services>;
  isEventStreamBlocked?: boolean;
};

// Compiling a screen blocks the event loop, so a kept-alive socket could be reused after the server has closed it.
const transport = createHttpTransport(process.env.TEST_API_URL, new Agent({ keepAlive: false }));
const openNetworks = [];

jest.setTimeout(180_000);
configure({ asyncUtilTimeout: 30_000 });

// The phone has the test server's time. jest's fake timers cannot shift a clock that keeps running.
globalThis.Date = new Proxy(Date, {
  construct: (target, values, newTarget) =>
    Reflect.construct(target, values.length === 0 ? [getTestTime()] : values, newTarget),
  get: (target, key) => (key === 'now' ? getTestTime : target[key]),
});

// Responses and change events arrive at any time, as on a phone, so React must not expect act() around updates.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  for (const network of openNetworks.splice(0)) network.close();
});

/** Creates a new owner and store on the test server. */
export function createShop(storeFields = {}) {
  return createShopFixture(transport, storeFields);
}

/** Returns the API client of a signed-in user: by default a new one, who has no store. */
export function createUser(email?: string) {
  return signInUser(transport, email);
}

export function readCode(email: string) {
  return readSignInCode(transport, email);
}

/** Renders the app's routes against the test server, and returns the controls of its phone. */
export async function renderApp({
  user,
  url,
  services: overrides,
  isEventStreamBlocked = false,
}: RenderAppOptions = {}) {
  const network = await startTestNetwork();
  openNetworks.push(network);
  network.faults.isEventStreamBlocked = isEventStreamBlocked;

  const networkListeners = new Set<(state) => void>();
  const getNetworkState = () =>
    network.faults.isOffline ? { type: 'none', isConnected: false } : { type: 'wifi', isConnected: true };
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    listener(getNetworkState());
    return () => networkListeners.delete(listener);
  });

  async function setOffline(isOffline: boolean) {
    network.faults.isOffline = isOffline;
    if (isOffline) network.dropConnections();
    await act(async () => networkListeners.forEach((listener) => listener(getNetworkState())));
  }

  const services = createTestServices({ apiUrl: network.url, fetch: fetchStream, ...overrides });
  if (user) await services.secureStorage.setItem(TOKEN_KEY, user.token);
  await renderRoutes({ url, services });

  return {
    services,
    countRequests: network.countRequests,
    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),
    /** Answers 500 to every later request whose path starts with pathPrefix. */
    failRequests(pathPrefix: string) {
      network.faults.failingPathPrefix = pathPrefix;
    },
    /** Keeps writes from reaching the server until the returned function is called. */
    pauseWrites() {
      let resumeWrites;
      network.faults.writeDelay = new Promise((resolve) => (resumeWrites = resolve));
      return resumeWrites;
    },
    /** The server applies the next write, but its response does not arrive. */
    loseNextWriteResponse() {
      network.faults.losesWriteResponse = true;
    },
    /** Discards all state in memory. Storage and the state of the network stay. */
    async restart(restartUrl = url) {
      await screen.unmountAsync();
      await renderRoutes({ url: restartUrl, services });
    },
  };
}
