import { randomUUID } from 'node:crypto';
import type { Authorship, PrepaidEntry } from '@chanjang/core';
import { sql } from 'kysely';
import type { StoreContext } from '../stores/storeTransaction';

export type NewPrepaidEntry = Pick<PrepaidEntry, 'customerId' | 'kind' | 'amount'> &
  Partial<Pick<PrepaidEntry, 'id' | 'method' | 'orderId' | 'note'>>;

/** The only writer of prepaidBalance, so a balance always equals the sum of its entries. */
export async function addPrepaidEntries(
  { transaction, store, revision, publishChange }: StoreContext,
  entries: NewPrepaidEntry[],
  { by, at }: Authorship,
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map((entry) => ({ ...entry, id: entry.id ?? randomUUID() }));
  await sql`
    with new_entries as (
      insert into prepaid_entries (id, customer_id, kind, amount, method, order_id, note, store_id, created_by, created_at)
      select entries.*, ${store.id}::uuid, ${by}, ${at}::timestamptz
      from json_to_recordset(${JSON.stringify(rows)}::json)
        as entries (id uuid, "customerId" uuid, kind text, amount bigint, method text, "orderId" uuid, note text)
      returning customer_id, amount
    )
    update customers set
      prepaid_balance = prepaid_balance + (select sum(amount) from new_entries where customer_id = customers.id),
      revision = ${revision}
    where id = any(${rows.map((row) => row.customerId)}::uuid[])
  `.execute(transaction);
  publishChange({ topic: 'customers' });
}

export async function hasPrepaidEntry({ transaction, store }: StoreContext, entryId: string): Promise<boolean> {
  const entry = await transaction
    .selectFrom('prepaidEntries')
    .select('id')
    .where('storeId', '=', store.id)
    .where('id', '=', entryId)
    .executeTakeFirst();
  return entry !== undefined;
}
