import { createShopFixture } from '@chanjang/dev/test/shopFixture';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { buildServerForTest, createIsolatedDatabase } from '../support/isolatedServer';

const { database } = await createIsolatedDatabase();

async function countBlockedQueries() {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await query.execute(database)).rows.length;
}

/** Sends 20 requests for `path`, whose queries a lock on tableName blocks until the test ends. */
async function createShopWithSlowReads(path, tableName) {
  const shop = await createShopFixture(buildServerForTest({ database }).transport);
  const transaction = await database.startTransaction().execute();
  await sql`lock table ${sql.table(tableName)}`.execute(transaction);
  const responses = Array.from({ length: 20 }, () => shop.owner.send('GET', path));
  onTestFinished(async () => {
    await transaction.rollback().execute();
    await Promise.all(responses);
  });
  await expect.poll(countBlockedQueries).toBeGreaterThan(0);
  return shop;
}

const SETTLEMENT_PATH = '/settlement?from=2027-01-01&to=2027-12-31';

it.each([
  [1, SETTLEMENT_PATH, 'dailyOrderTotals'],
  [3, '/invites', 'invites'],
])('uses %i connections for 20 slow requests to %s', async (expectedCount, path, tableName) => {
  const shop = await createShopWithSlowReads(path, tableName);

  await shop.guest.get('/health');

  await expect.poll(countBlockedQueries).toBe(expectedCount);
});

it("serves a store's other reads while its settlements wait", async () => {
  const shop = await createShopWithSlowReads(SETTLEMENT_PATH, 'dailyOrderTotals');

  expect((await shop.owner.send('GET', '/customers')).statusCode).toBe(200);
});
