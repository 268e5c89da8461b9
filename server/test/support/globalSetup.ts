import { createTemporaryDatabase } from '@chanjang/dev/database/databases';
import { connectDatabase } from '../../src/database/connection';
import { migrateDatabase } from '../../src/database/migrate';

/** Creates one database for the run. Tests stay independent by creating a store each. */
export default async function createTestDatabase(project) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const database = await connectDatabase(databaseUrl);
  await migrateDatabase(database);
  await database.destroy();
  project.provide('databaseUrl', databaseUrl);
  return dropDatabase;
}
