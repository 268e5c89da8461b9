import { buildDevServer } from '@chanjang/dev/api/buildDevServer';
import { createTemporaryDatabase } from '@chanjang/dev/database/databases';
import { afterAll, onTestFinished } from 'vitest';
import { connectDatabase } from '../../src/database/connection';
import { migrateDatabase } from '../../src/database/migrate';
import { createInjectTransport } from './injectTransport';

/** Creates a database for one test file, for tests that run jobs or affect every store. `dump` precedes the migrations. */
export async function createIsolatedDatabase(dump?) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const database = await connectDatabase(databaseUrl);
  if (dump) await database.pool.query(dump);
  await migrateDatabase(database);
  afterAll(async () => {
    await database.destroy();
    await dropDatabase();
  });
  return { database, databaseUrl };
}

/** Builds a server with its own options, and closes it when the test ends. */
export function buildServerForTest(options) {
  const app = buildDevServer(options);
  onTestFinished(() => app.close());
  return { app, transport: createInjectTransport(app) };
}
