import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createIsolatedDatabase } from '../support/isolatedServer';

const RELEASE_DUMP = readFileSync(
  new URL('../../../mobile/test/sync/fixtures/release-1.0.0/database.sql', import.meta.url),
);

const ADDED_ROWS_SQL = `
  insert into public.idempotency_records select 'import', id, id, 'hash', '{"createdCount":2}', now() from public.stores;
  update public.customers set status = 'anonymized', name = ''
  where id in (select customer_id from public.orders where source = 'link');
`;

const { database } = await createIsolatedDatabase(`${RELEASE_DUMP}\n${ADDED_ROWS_SQL}`);

it('moves the counts of an import of release 1.0.0 from entityId to counts', async () => {
  const [record] = await database.selectFrom('idempotencyRecords').selectAll().where('key', '=', 'import').execute();

  expect(record).toMatchObject({ entityId: record.storeId, counts: { createdCount: 2 } });
});

it('sets isAnonymized only on the orders of an anonymized customer', async () => {
  const orders = await database.selectFrom('orders').select('source').where('isAnonymized', 'is', true).execute();

  expect(orders).toEqual([{ source: 'link' }]);
});

it('computes the shortfalls of a stock conflict', async () => {
  const orders = await database
    .selectFrom('orders')
    .select('stockShortfalls')
    .where('hasStockConflict', 'is', true)
    .execute();

  expect(orders).toMatchObject([{ stockShortfalls: [{ qty: 1 }] }]);
});
