import { createShopFixture } from '@chanjang/dev/test/shopFixture';
import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { deleteExpiredRecords, unlockAbandonedJobs } from '../../src/modules/jobs/maintenance';
import { buildServerForTest, createIsolatedDatabase } from '../support/isolatedServer';

const { database } = await createIsolatedDatabase();

const TABLE_NAMES = ['signInCodes', 'passkeyChallenges', 'invites', 'sessions', 'idempotencyRecords'];

async function listNonEmptyTables() {
  const rowLists = await Promise.all(
    TABLE_NAMES.map((tableName) => database.selectFrom(tableName).selectAll().execute()),
  );
  return TABLE_NAMES.filter((_tableName, index) => rowLists[index].length > 0);
}

it.each([
  [0, TABLE_NAMES],
  [1, ['invites', 'sessions', 'idempotencyRecords']],
  [8, ['sessions', 'idempotencyRecords']],
  [91, ['idempotencyRecords']],
  [121, []],
])('after %i days, keeps the records in %j', async (dayCount, expectedTableNames) => {
  const shop = await createShopFixture(buildServerForTest({ database }).transport);
  await shop.owner.post('/invites', {}, { 'idempotency-key': 'key-1' });
  await shop.guest.post('/auth/passkey-options', {});

  await deleteExpiredRecords(database, addDays(new Date(), dayCount));

  expect(await listNonEmptyTables()).toEqual(expectedTableNames);
});

it.each([
  [5, 'worker-5'],
  [60, null],
])('leaves a job that was locked %i seconds ago with the owner %s', async (ageSeconds, expectedOwner) => {
  const [{ id }] = (await sql`select id from graphile_worker.add_job('example_task')`.execute(database)).rows;
  await sql`
    update graphile_worker._private_jobs
    set locked_by = ${`worker-${ageSeconds}`}, locked_at = now() - ${ageSeconds} * interval '1 second' where id = ${id}
  `.execute(database);

  await unlockAbandonedJobs(database);

  const { rows } = await sql`select locked_by from graphile_worker.jobs where id = ${id}`.execute(database);
  expect(rows).toEqual([{ lockedBy: expectedOwner }]);
});
