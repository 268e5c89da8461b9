import { createDeployment } from '@chanjang/dev/test/deployment';
import { createShopFixture } from '@chanjang/dev/test/shopFixture';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { connectDatabase } from '../../src/database/connection';

/** Starts the built server with an open shop. `database` is the test's own connection, named "test". */
export async function startShop(item = {}) {
  const deployment = await createDeployment();
  onTestFinished(() => deployment.stop());
  const instance = await deployment.startInstance();
  const testDatabaseUrl = new URL(deployment.databaseUrl);
  testDatabaseUrl.searchParams.set('application_name', 'test');
  const database = await connectDatabase(testDatabaseUrl.href);
  onTestFinished(() => database.destroy());
  const shop = await createShopFixture(instance.transport);
  await shop.owner.patch(`/stores/${shop.store.id}`, { notifyChatId: '1001' });
  return { deployment, instance, database, shop, menuDay: await shop.openMenuDay({ items: [item] }) };
}

/** Locks the menu items and sends an order, whose transaction stays open until releaseLock is called. */
export async function sendBlockedWrite(database, sendWrite) {
  const transaction = await database.startTransaction().execute();
  await transaction.selectFrom('menuItems').selectAll().forUpdate().execute();
  const response = sendWrite();
  const waitingQuery = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await waitingQuery.execute(database)).rows).toHaveLength(1);
  return { response, releaseLock: () => transaction.rollback().execute() };
}

export async function terminateServerConnections(database) {
  await sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and application_name <> 'test'
  `.execute(database);
}
