import { readFileSync } from 'node:fs';
import { createTemporaryDatabase } from '@chanjang/dev/database/databases';
import { createApiClient } from '@chanjang/dev/test/apiClient';
import { connectDatabase } from '@chanjang/server/src/database/connection';
import { migrateDatabase } from '@chanjang/server/src/database/migrate';
import { buildServerForTest } from '@chanjang/server/test/support/isolatedServer';
import { expect, it, onTestFinished } from 'vitest';
import device from './fixtures/release-1.0.0/device.json';
import recordedResponses from './fixtures/release-1.0.0/responses.json';
import { createPhone } from './support/startPhone';

const DATABASE_DUMP = readFileSync(new URL('fixtures/release-1.0.0/database.sql', import.meta.url), 'utf8');

async function restoreServer() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  const database = await connectDatabase(databaseUrl);
  onTestFinished(() => database.destroy());
  await database.pool.query(DATABASE_DUMP);
  await migrateDatabase(database);
  const { transport } = buildServerForTest({ database });
  return { transport, owner: createApiClient(transport, device.secureStore['session-token']) };
}

/**
 * The stored queue has one rejected edit and one pending mutation of each of the 15 types. The server has already
 * applied the first of them, a production count, but its response was lost.
 */
async function restorePhone() {
  const { transport, owner } = await restoreServer();
  const phone = createPhone(transport);
  for (const [key, value] of Object.entries(device.asyncStorage)) phone.disk.rows.set(key, value);
  for (const [key, value] of Object.entries(device.secureStore)) await phone.secureStorage.setItem(key, value);
  phone.goOffline();
  await phone.restartApp();
  return { phone, owner };
}

it('answers from a database of release 1.0.0 as that release did', async () => {
  const { owner } = await restoreServer();

  const responses = await Promise.all(
    Object.keys(recordedResponses).map(async (path) => [path, await owner.get(path)]),
  );

  expect(Object.fromEntries(responses)).toMatchObject(recordedResponses);
});

it('reads every entry of a device queue of release 1.0.0', async () => {
  const { phone } = await restorePhone();

  expect(phone.getQueueState()).toMatchObject({
    pending: { length: 15 },
    rejected: [{ error: { code: 'order_not_editable' } }],
  });
});

it('applies each pending mutation of release 1.0.0 once', async () => {
  const { phone, owner } = await restorePhone();

  await phone.syncChanges();

  expect(phone.getQueueState().rejected).toHaveLength(1);
  expect(await owner.get('/days/2027-03-10')).toMatchObject({
    menuDay: { items: [{ orderedQty: 5, producedQty: 5 }, { soldOut: true }] },
    orders: [
      { amountPaid: 5000 },
      { source: 'link' },
      { hasStockConflict: false },
      { status: 'cancelled' },
      { number: 5, temporaryNumber: 'P-7KQ2M', customerName: '박다솜', status: 'confirmed', prepaidApplied: 18_000 },
    ],
  });
});
