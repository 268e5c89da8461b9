import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { addCalendarDays, MUTATION_DEFINITIONS } from '@chanjang/core';
import { expect, inject, it, vi } from 'vitest';
import { getFixtureUrl, readResponses } from '@/test/sync/support/releaseFixtures';
import { createPhone } from '@/test/sync/support/startPhone';
import { version } from '../../../package.json';
import { queueMutations } from './queueMutations';
import { seedFixtureShop } from './seedFixtureShop';

/** Comments, psql commands and session settings. Without them, a dump runs as one query on a pooled connection. */
const OMITTED_DUMP_LINE = /^($|--|\\|SET |SELECT pg_catalog\.set_config)/;

function dumpDatabase(databaseUrl) {
  const options = ['--inserts', '--no-owner', '--no-privileges', '--exclude-schema', 'graphile_worker'];
  const lines = execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' }).split('\n');
  return lines.filter((line) => !OMITTED_DUMP_LINE.test(line)).join('\n');
}

function listEntityPaths({ today, customer }) {
  return [
    '/me',
    '/members',
    `/menu-days/${today}`,
    '/sales',
    '/dishes',
    '/standing-orders',
    `/orders?date=${today}`,
    '/customers',
    `/customers/${customer.id}/prepaid-entries`,
    '/deposits?status=matched',
    '/deposits?status=unmatched',
  ];
}

/** These responses have no id or timestamp that the server generates during a sync. */
function listReportPaths({ today }) {
  return [`/settlement?from=${today}&to=${addCalendarDays(today, 7)}`, `/status-board?date=${today}`];
}

const formatJson = (value) => JSON.stringify(value, null, 2);

it(`records the fixture of release ${version}`, async () => {
  const shop = await seedFixtureShop();
  const phone = createPhone();
  const secureWrites = vi.spyOn(phone.secureStorage, 'setItem').mock.calls;
  await phone.signIn(shop.owner);
  await phone.pullChanges();
  await queueMutations(shop, phone);
  const pendingTypes = phone.getQueueState().pending.map(({ type }) => type);
  expect(new Set(pendingTypes)).toEqual(new Set(Object.keys(MUTATION_DEFINITIONS)));

  const databaseDump = dumpDatabase(inject('databaseUrl'));
  const device = { secureStore: Object.fromEntries(secureWrites), asyncStorage: Object.fromEntries(phone.disk.rows) };
  const responses = await readResponses(shop.owner, [...listEntityPaths(shop), ...listReportPaths(shop)]);

  await phone.syncChanges();
  expect(phone.getQueueState().rejected).toMatchObject([{ error: { code: 'order_not_editable' } }]);
  const syncedResponses = await readResponses(shop.owner, listReportPaths(shop));

  const files = {
    'database.sql': databaseDump,
    'device.json': formatJson(device),
    'responses.json': formatJson(responses),
    'synced-responses.json': formatJson(syncedResponses),
  };
  const directoryUrl = getFixtureUrl(`release-${version}`);
  mkdirSync(directoryUrl, { recursive: true });
  for (const [fileName, text] of Object.entries(files)) writeFileSync(new URL(fileName, directoryUrl), `${text}\n`);
});
