import { setDefaultAutoSelectFamilyAttemptTimeout } from 'node:net';
import { createSmtpMailer } from './adapters/smtpMailer';
import { createWebhookNotifier } from './adapters/webhookNotifier';
import { buildServer } from './buildServer';
import { loadConfig } from './config';
import { connectDatabase } from './database/connection';
import { startConnectionWatchdog } from './database/connectionWatchdog';
import { migrateDatabase } from './database/migrate';
import { systemClock } from './dependencies';
import { startJobWorker } from './modules/jobs/jobWorker';
import { readWebAssets } from './web/assets';

/** Node's default of 250 ms for each address of a host is shorter than a round trip from Korea to Europe. */
const CONNECT_ATTEMPT_TIMEOUT_MS = 2000;

async function startServer(): Promise<void> {
  setDefaultAutoSelectFamilyAttemptTimeout(CONNECT_ATTEMPT_TIMEOUT_MS);
  const config = loadConfig(process.env);
  const database = await connectDatabase(config.databaseUrl);
  await migrateDatabase(database);

  const app = buildServer({
    database,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    notifier: config.notifierUrl ? createWebhookNotifier(config.notifierUrl) : null,
    clock: systemClock,
    config,
    fileTasksUrl: new URL('fileTasks.js', import.meta.url),
    loadWebAssets: () => readWebAssets(new URL('assets/', import.meta.url)),
  });
  const stopWatchdog = startConnectionWatchdog(database.pool, app.log);
  const stopJobWorker = startJobWorker(app.dependencies, app.log);
  await app.listen({ host: config.host, port: config.port });

  async function stopServer(): Promise<void> {
    await Promise.all([app.close(), stopJobWorker()]);
    await database.destroy();
    await stopWatchdog();
  }
  process.once('SIGTERM', stopServer);
  process.once('SIGINT', stopServer);
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
