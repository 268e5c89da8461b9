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

export const signIn = (email?) => signInUser(transport, email);
export const createShop = (storeFields?) => createShopFixture(transport, storeFields);
