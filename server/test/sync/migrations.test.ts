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
  update public.stores set free_delivery_threshold = 0;
  update public.members set display_name = '사장님';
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

it('keeps every delivery free in a store that had a freeDeliveryThreshold of 0', async () => {
  const stores = await database.selectFrom('stores').select(['defaultDeliveryFee', 'freeDeliveryThreshold']).execute();

  expect(stores).toEqual([{ defaultDeliveryFee: 0, freeDeliveryThreshold: null }]);
});

it("numbers a staff member who has the owner's displayName", async () => {
  const members = await database.selectFrom('members').select(['role', 'displayName']).orderBy('role').execute();

  expect(members).toEqual([
    { role: 'owner', displayName: '사장님' },
    { role: 'staff', displayName: '사장님 2' },
  ]);
});
