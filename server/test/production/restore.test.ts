import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { getDevDatabaseUrl } from '@chanjang/dev/database/databases';
import { createApiClient } from '@chanjang/dev/test/apiClient';
import { createDeployment } from '@chanjang/dev/test/deployment';
import { buildOrderRequest, createShopFixture } from '@chanjang/dev/test/shopFixture';
import { expect, it, onTestFinished } from 'vitest';

const adminUrl = new URL(getDevDatabaseUrl());
const ADMIN_ENVIRONMENT = {
  PATH: process.env.PATH,
  PGHOST: adminUrl.hostname,
  PGPORT: adminUrl.port,
  PGUSER: decodeURIComponent(adminUrl.username),
  PGPASSWORD: decodeURIComponent(adminUrl.password),
  PGDATABASE: 'postgres',
};

function runAdminSql(statement) {
  return spawnSync('psql', ['-XAtc', statement], { env: ADMIN_ENVIRONMENT, encoding: 'utf8' }).stdout?.trim();
}

/** False also without PostgreSQL's client programs. */
const canCreateRoles =
  runAdminSql('select rolsuper or rolcreaterole from pg_roles where rolname = current_user') === 't';

/** Creates a role without privileges, which owns a database of the same name. */
function createApplicationRole() {
  const [roleName, password] = [`chanjang_temporary_${randomUUID().slice(0, 8)}`, randomUUID()];
  runAdminSql(`create role ${roleName} login password '${password}'; grant ${roleName} to current_user`);
  runAdminSql(`create database ${roleName} owner ${roleName} encoding 'UTF8' template template0`);
  onTestFinished(() => {
    for (const name of [roleName, `${roleName}_restored`]) runAdminSql(`drop database if exists ${name} with (force)`);
    runAdminSql(`drop role ${roleName}`);
  });
  return { roleName, databaseUrl: `postgres://${roleName}:${password}@${adminUrl.host}/${roleName}` };
}

/** Runs the shell blocks of the section "Backup and restore", with roleName in place of "chanjang". */
async function runDocumentedCommands({ roleName, databaseUrl }) {
  const guide = await readFile(new URL('../../../docs/deployment.md', import.meta.url), 'utf8');
  const section = guide.split('\n## ').find((text) => text.startsWith('Backup and restore'));
  const script = section
    .match(/(?<=```sh\n)[^`]+/g)
    .join('')
    .replaceAll('chanjang', roleName);
  const cwd = await mkdtemp(path.join(tmpdir(), 'chanjang-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  await promisify(execFile)('sh', ['-ec', script], { cwd, env: { ...ADMIN_ENVIRONMENT, DATABASE_URL: databaseUrl } });
}

it.runIf(canCreateRoles)('continues the order numbers in a database restored as documented', async () => {
  const role = createApplicationRole();
  const deployment = await createDeployment();
  onTestFinished(() => deployment.stop());
  const startServer = (databaseUrl) => deployment.startInstance({ variables: { DATABASE_URL: databaseUrl } });
  const shop = await createShopFixture((await startServer(role.databaseUrl)).transport);
  const menuDay = await shop.openMenuDay();
  await shop.createOrder(menuDay);

  await runDocumentedCommands(role);

  const owner = createApiClient((await startServer(`${role.databaseUrl}_restored`)).transport, shop.owner.token);
  expect((await owner.post('/orders', buildOrderRequest(menuDay))).number).toBe(2);
});
