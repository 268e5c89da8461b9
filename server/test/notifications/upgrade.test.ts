import { readFileSync } from 'node:fs';
import { createTemporaryDatabase } from '@chanjang/dev/database/databases';
import { createFakeNotifier } from '@chanjang/dev/fakeNotifier';
import { addJobAdhoc } from 'graphile-worker';
import { expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from '../../src/database/connection';
import { migrateDatabase } from '../../src/database/migrate';
import { buildServerForTest } from '../support/isolatedServer';

const DUMP_URL = new URL('../../../mobile/test/sync/fixtures/release-1.0.0/database.sql', import.meta.url);

it('sends a notification that release 1.0.0 left in the job queue', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  const database = await connectDatabase(databaseUrl);
  onTestFinished(() => database.destroy());
  await database.pool.query(readFileSync(DUMP_URL, 'utf8'));
  await database.updateTable('stores').set({ notifyChatId: '1001' }).execute();
  const order = await database.selectFrom('orders').selectAll().where('number', '=', 2).executeTakeFirst();
  const payload = { storeId: order.storeId, orderId: order.id, failureCount: 0 };
  await addJobAdhoc({ pgPool: database.pool }, 'send_order_notification', payload);
  const notifier = createFakeNotifier();

  await migrateDatabase(database);
  await buildServerForTest({ database, notifier, runsJobs: true }).app.ready();

  await expect.poll(() => notifier.messages).toMatchObject([{ text: expect.stringContaining('새 주문 #2 ') }]);
});
