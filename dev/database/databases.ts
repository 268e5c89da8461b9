import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { connectDatabase } from '@chanjang/server/src/database/connection';
import { sql } from 'kysely';

export function getDevDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/chanjang_dev`
  );
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

/** Creates the database of databaseUrl unless it exists. */
export async function createDatabase(databaseUrl: string): Promise<void> {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const adminDatabase = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  const { rows } = await sql`select from pg_database where datname = ${databaseName}`.execute(adminDatabase);
  if (rows.length === 0) {
    await sql`create database ${sql.id(databaseName)} encoding 'UTF8' template template0`.execute(
      adminDatabase.withoutPlugins(),
    );
  }
  await adminDatabase.destroy();
}

/** Creates an empty database on the server of getDevDatabaseUrl(). */
export async function createTemporaryDatabase(): Promise<{ databaseUrl: string; dropDatabase: () => Promise<void> }> {
  const databaseName = `chanjang_temporary_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabase(databaseUrl);

  async function dropDatabase(): Promise<void> {
    const adminDatabase = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
    await sql`drop database if exists ${sql.id(databaseName)} with (force)`.execute(adminDatabase);
    await adminDatabase.destroy();
  }
  return { databaseUrl, dropDatabase };
}
