import { connectDatabase } from '@chanjang/server/src/database/connection';
import { migrateDatabase } from '@chanjang/server/src/database/migrate';
import { createTemporaryDatabase } from '../database/databases';
import { getTestTime } from '../test/testClock';
import { buildDevServer, TEST_PASSKEY_CONFIG } from './buildDevServer';

/** Serves a temporary database on a free port, sends the URL to the parent process and stops when it disconnects. */
async function startTestServer(): Promise<void> {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const database = await connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const clock = { now: () => new Date(getTestTime()) };
  const app = buildDevServer({ database, clock, runsJobs: true, config: TEST_PASSKEY_CONFIG });

  async function stopTestServer(): Promise<void> {
    await app.close();
    await database.destroy();
    await dropDatabase();
    process.exit();
  }
  process.once('disconnect', stopTestServer);
  process.once('SIGINT', () => process.disconnect());
  process.send?.(await app.listen({ host: '127.0.0.1', port: 0 }));
}

startTestServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
