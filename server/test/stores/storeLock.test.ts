import { buildOrderRequest } from '@chanjang/dev/test/shopFixture';
import { sql } from 'kysely';
import { expect, inject, it, onTestFinished, vi } from 'vitest';
import { connectDatabase } from '../../src/database/connection';
import { createOpenShop } from '../support/openShop';
import { muteLog } from '../support/serverLog';
import { app, database } from '../support/testServer';

/** More than the server's pool has connections. */
const REQUEST_COUNT = 12;

/** Holds the locks of `shops` as another server process would. Returns the function that releases them. */
async function lockStores(shops) {
  const otherDatabase = await connectDatabase(inject('databaseUrl'));
  onTestFinished(() => otherDatabase.destroy());
  const transaction = await otherDatabase.startTransaction().execute();
  const storeIds = shops.map((shop) => shop.store.id);
  await sql`select from stores where id = any(${storeIds}) for no key update`.execute(transaction);
  return () => transaction.rollback().execute();
}

/** Sends one order for each element of `shops`, and resolves once all of them are waiting for the store lock. */
async function sendWaitingOrders(shops) {
  const queueStoreWrite = vi.spyOn(database, 'queueStoreWrite');
  const responses = shops.map((shop) => shop.owner.send('POST', '/orders', buildOrderRequest(shop.menuDay)));
  await expect.poll(() => queueStoreWrite).toHaveBeenCalledTimes(shops.length);
  queueStoreWrite.mockRestore();
  return { listStatusCodes: async () => (await Promise.all(responses)).map((response) => response.statusCode) };
}

it.each([
  ['one locked store', async () => Array(REQUEST_COUNT).fill(await createOpenShop())],
  ['12 locked stores', () => Promise.all(Array.from({ length: REQUEST_COUNT }, () => createOpenShop()))],
])("accepts another store's order while 12 writes wait for %s", async (_description, createShops) => {
  const [lockedShops, otherShop] = [await createShops(), await createOpenShop()];
  const releaseLocks = await lockStores(lockedShops);
  const { listStatusCodes } = await sendWaitingOrders(lockedShops);

  const response = await otherShop.submitLinkOrder(otherShop.menuDay);
  await releaseLocks();
  await listStatusCodes();

  expect(response.statusCode).toBe(200);
});

it('completes the waiting writes when the lock is released', async () => {
  const shop = await createOpenShop();
  const releaseLock = await lockStores([shop]);
  const { listStatusCodes } = await sendWaitingOrders([shop, shop]);

  await releaseLock();

  expect(await listStatusCodes()).toEqual([200, 200]);
});

it('returns 503 for writes that wait for the lock longer than the timeout', async () => {
  muteLog(app);
  const shop = await createOpenShop();
  onTestFinished(await lockStores([shop]));

  const { listStatusCodes } = await sendWaitingOrders([shop, shop]);

  expect(await listStatusCodes()).toEqual([503, 503]);
});
