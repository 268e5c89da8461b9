import { createSmtpMailer } from './adapters/smtpMailer';
import { buildServer } from './buildServer';
import { loadConfig } from './config';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { systemClock } from './dependencies';

async function startServer(): Promise<void> {
  const config = loadConfig(process.env);
  const database = await connectDatabase(config.databaseUrl);
  await migrateDatabase(database);

  const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom);
  const app = buildServer({ database, mailer, clock: systemClock, config });
  await app.listen({ host: config.host, port: config.port });

  async function stopServer(): Promise<void> {
    await app.close();
    await database.destroy();
  }
  process.once('SIGTERM', stopServer);
  process.once('SIGINT', stopServer);
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
