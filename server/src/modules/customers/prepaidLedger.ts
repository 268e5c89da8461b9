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
  const rows = entries.map((entry) => ({
    ...entry,
    id: entry.id ?? randomUUID(),
    storeId: store.id,
    createdBy: by,
    createdAt: at,
  }));
  await transaction.insertInto('prepaidEntries').values(rows).execute();
  await sql`
    update customers set prepaid_balance = prepaid_balance + changes.amount, revision = ${revision}
    from (
      select customer_id, sum(amount) as amount from prepaid_entries
      where id = any(${rows.map((row) => row.id)}::uuid[])
      group by customer_id
    ) as changes
    where customers.id = changes.customer_id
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
