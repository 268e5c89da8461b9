import { networkInterfaces } from 'node:os';
import { buildOrderUrl } from '@chanjang/core';
import { connectDatabase } from '@chanjang/server/src/database/connection';
import { migrateDatabase } from '@chanjang/server/src/database/migrate';
import { buildDevServer } from './api/buildDevServer';
import { createDatabase, getDevDatabaseUrl } from './database/databases';
import { createFakeMailer } from './fakeMailer';
import { createFakeNotifier } from './fakeNotifier';
import { OWNER_EMAIL, STAFF_EMAIL } from './seed/sampleData';
import { seedDatabase } from './seedDatabase';

const PORT = Number(process.env.EXPO_PUBLIC_API_PORT ?? 4000);

/** Returns the address at which a phone on the same network reaches this computer. */
function getNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

async function startDevServer(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabase(databaseUrl);
  const database = await connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const menuDay = await seedDatabase(database, new Date());

  const networkAddress = process.env.HOST ?? getNetworkAddress();
  const publicUrl = `http://${networkAddress}:${PORT}`;
  const mailer = createFakeMailer((mail) => console.log(`Sign-in code for ${mail.to}: ${/\d{6}/.exec(mail.text)}`));
  const notifier = createFakeNotifier(({ chatId, text }) => console.log(`Message to chat ${chatId}: ${text}`));
  await buildDevServer({ database, mailer, notifier, runsJobs: true, config: { publicUrl } }).listen({
    host: process.env.HOST ?? '0.0.0.0',
    port: PORT,
  });

  console.log(`
Chanjang is running.
  Phone            Open your development build on this network and choose http://${networkAddress}:8081
  Browser preview  http://localhost:8081
  Order link       ${buildOrderUrl(publicUrl, menuDay.linkToken)}
  Test logins      ${OWNER_EMAIL}, ${STAFF_EMAIL} (sign-in codes are printed here)
`);
}

startDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
