import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createIsolatedDatabase } from '../support/isolatedServer';

const RELEASE_DUMP = readFileSync(
  new URL('../../../mobile/test/sync/fixtures/release-1.0.0/database.sql', import.meta.url),
);

/** The dump has one top-up and one payment. This adds a second top-up with a bonus, and a second payment. */
const ADDED_ROWS_SQL = `
  insert into public.prepaid_entries (id, store_id, customer_id, kind, amount, created_by, created_at)
  select gen_random_uuid(), store_id, customer_id, added.kind, added.amount, created_by, created_at
  from public.prepaid_entries, (values ('top_up', 50000), ('bonus', 5000)) as added (kind, amount)
  where prepaid_entries.kind = 'top_up' order by added.amount desc;

  insert into public.payments (id, store_id, order_id, amount, method, paid_at, created_by)
  select gen_random_uuid(), store_id, order_id, 1, method, paid_at, created_by from public.payments;
`;

const { database } = await createIsolatedDatabase(`${RELEASE_DUMP}\n${ADDED_ROWS_SQL}`);

it('links a bonus of release 1.0.0 to its top-up', async () => {
  const [bonus, topUp] = await database.selectFrom('prepaidEntries').selectAll().orderBy('sort', 'desc').execute();

  expect(bonus).toMatchObject({ kind: 'bonus', parentId: topUp.id });
});

it('gives a payment of release 1.0.0 the sum of the earlier ones as expectedAmountPaid', async () => {
  const payments = await database.selectFrom('payments').selectAll().orderBy('sort').execute();

  expect(payments.map((payment) => payment.expectedAmountPaid)).toEqual([0, payments[0].amount]);
});
