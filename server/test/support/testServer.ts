import { buildDevServer } from '@chanjang/dev/api/buildDevServer';
import { createFakeMailer } from '@chanjang/dev/fakeMailer';
import { createApiClient } from '@chanjang/dev/test/apiClient';
import { createShopFixture, signInUser } from '@chanjang/dev/test/shopFixture';
import { afterAll, beforeEach, inject } from 'vitest';
import { connectDatabase } from '../../src/database/connection';
import { createInjectTransport } from './injectTransport';

/** 10:00 on 2027-03-10 in Korea. */
const INITIAL_TIME = '2027-03-10T01:00:00.000Z';

let currentTime = INITIAL_TIME;

/** Sets the server's clock until the end of the test. */
export function setTime(timestamp) {
  currentTime = timestamp;
}

export const database = await connectDatabase(inject('databaseUrl'));
export const mailer = createFakeMailer();
export const app = buildDevServer({ database, mailer, clock: { now: () => new Date(currentTime) } });
export const transport = createInjectTransport(app);
export const guest = createApiClient(transport);

export const SAVED_OFFLINE = { 'x-saved-offline': 'true' };

export const signIn = (email?) => signInUser(transport, email);
export const createShop = (storeFields?) => createShopFixture(transport, storeFields);

beforeEach(() => setTime(INITIAL_TIME));

afterAll(async () => {
  await app.close();
  await database.destroy();
});
