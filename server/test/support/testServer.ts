import { buildDevServer } from '@chanjang/dev/api/buildDevServer';
import { createFakeMailer } from '@chanjang/dev/fakeMailer';
import { createApiClient } from '@chanjang/dev/test/apiClient';
import { createShopFixture, signInUser } from '@chanjang/dev/test/shopFixture';
import { inject } from 'vitest';
import { connectDatabase } from '../../src/database/connection';
import { createInjectTransport } from './injectTransport';
import { serverClock } from './serverClock';

export { setTime } from './serverClock';

// The test files of a worker share this server, which ends with the worker's process.
export const database = await connectDatabase(inject('databaseUrl'));
export const mailer = createFakeMailer();
export const app = buildDevServer({ database, mailer, clock: serverClock });
export const transport = createInjectTransport(app);
export const guest = createApiClient(transport);

export const SAVED_OFFLINE = { 'x-saved-offline': 'true' };

/** Returns the URL of `app`, which starts listening on the first call. */
export async function getApiUrl() {
  return app.server.listening ? app.listeningOrigin : app.listen({ host: '127.0.0.1', port: 0 });
}

export const signIn = (email?) => signInUser(transport, email);
export const createShop = (storeFields?) => createShopFixture(transport, storeFields);
