import { readdirSync, readFileSync } from 'node:fs';
import { createTemporaryDatabase } from '@chanjang/dev/database/databases';
import { createApiClient } from '@chanjang/dev/test/apiClient';
import { connectDatabase } from '@chanjang/server/src/database/connection';
import { migrateDatabase } from '@chanjang/server/src/database/migrate';
import { buildServerForTest } from '@chanjang/server/test/support/isolatedServer';
import { serverClock } from '@chanjang/server/test/support/serverClock';
import { onTestFinished } from 'vitest';
import { createPhone } from './startPhone';

const FIXTURES_URL = new URL('../fixtures/', import.meta.url);

export const FIXTURE_NAMES = readdirSync(FIXTURES_URL).filter((name) => name.startsWith('release-'));

export const getFixtureUrl = (fixtureName) => new URL(`${fixtureName}/`, FIXTURES_URL);

export function readFixture(fixtureName) {
  const readText = (fileName) => readFileSync(new URL(fileName, getFixtureUrl(fixtureName)), 'utf8');
  return {
    databaseDump: readText('database.sql'),
    device: JSON.parse(readText('device.json')),
    responses: JSON.parse(readText('responses.json')),
    syncedResponses: JSON.parse(readText('synced-responses.json')),
  };
}

/** Returns the response bodies by path. */
export async function readResponses(client, paths) {
  return Object.fromEntries(await Promise.all(paths.map(async (path) => [path, await client.get(path)])));
}

/** setupSql runs on the recorded schema, before the migrations. */
export async function restoreServer({ databaseDump, device }, setupSql = '') {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  const database = await connectDatabase(databaseUrl);
  onTestFinished(() => database.destroy());
  await database.pool.query(databaseDump + setupSql);
  await migrateDatabase(database);
  const { transport } = buildServerForTest({ database, clock: serverClock });
  return { database, transport, owner: createApiClient(transport, device.secureStore['session-token']) };
}

/** Starts the current app, offline, on the recorded storage. changedRows replace rows of its AsyncStorage. */
export async function restorePhone(fixture, changedRows = {}) {
  const server = await restoreServer(fixture);
  const { asyncStorage, secureStore } = fixture.device;
  const phone = createPhone(server.transport);
  for (const [key, value] of Object.entries({ ...asyncStorage, ...changedRows })) phone.disk.rows.set(key, value);
  for (const [key, value] of Object.entries(secureStore)) await phone.secureStorage.setItem(key, value);
  phone.goOffline();
  await phone.restartApp();
  return { ...server, phone };
}

export function selectDisplayedFigures(phone) {
  const { menuDay, orders } = phone.getDay();
  return {
    items: menuDay.items.map(({ orderedQty, producedQty }) => [orderedQty, producedQty]),
    orders: orders.map((order) => [order.customerName, order.status, order.amountDue, order.amountPaid]),
    balances: new Map([...phone.getCustomersById().values()].map(({ name, prepaidBalance }) => [name, prepaidBalance])),
  };
}
