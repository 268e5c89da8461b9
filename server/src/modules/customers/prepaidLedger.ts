import { randomUUID } from 'node:crypto';
import {
  prepaidEntrySchema,
  toVoidFields,
  type Authorship,
  type EntryWithBonus,
  type PrepaidEntry,
} from '@chanjang/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Executor } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { releaseAllocation } from '../depositAllocations/queries';
import type { StoreContext } from '../stores/storeTransaction';
import { selectRecordIds } from './queries';

export type NewPrepaidEntry = Pick<PrepaidEntry, 'customerId' | 'kind' | 'amount'> &
  Partial<Pick<PrepaidEntry, 'id' | 'method' | 'orderId' | 'parentId' | 'note'>>;

/** Apart from an import, the only writer of prepaidBalance, so a balance always equals the sum of its entries. */
export async function addPrepaidEntries(
  { transaction, store, revision, publishChange }: StoreContext,
  entries: NewPrepaidEntry[],
  { by, at }: Authorship,
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map((entry) => ({ ...entry, id: entry.id ?? randomUUID() }));
  await sql`
    with new_entries as (
      insert into prepaid_entries
        (id, customer_id, kind, amount, method, order_id, parent_id, note, store_id, created_by, created_at)
      select entries.*, ${store.id}::uuid, ${by}, ${at}::timestamptz
      from json_to_recordset(${JSON.stringify(rows)}::json) as entries
        (id uuid, "customerId" uuid, kind text, amount bigint, method text, "orderId" uuid, "parentId" uuid, note text)
      returning customer_id, amount
    )
    update customers set
      prepaid_balance = prepaid_balance + (select sum(amount) from new_entries where customer_id = customers.id),
      revision = ${revision}
    where id = any(${rows.map((row) => row.customerId)}::uuid[])
  `.execute(transaction);
  publishChange({ topic: 'customers' });
}

/** Marks an entry and its bonus as voided, and takes both off the balance of customerId with a 'void' entry. */
export async function reversePrepaidEntry(
  context: StoreContext,
  { id, customerId, amount, bonus }: Pick<EntryWithBonus, 'id' | 'customerId' | 'amount' | 'bonus'>,
  authorship: Authorship,
): Promise<void> {
  await context.transaction
    .updateTable('prepaidEntries')
    .set(toVoidFields(authorship))
    .where((eb) => eb.or({ id, parentId: id }))
    .execute();
  await releaseAllocation(context, id);
  await addPrepaidEntries(context, [{ customerId, kind: 'void', amount: -(amount + bonus), parentId: id }], authorship);
}

const BONUS = sql<number>`coalesce((
  select amount from prepaid_entries as bonuses where parent_id = prepaid_entries.id and kind = 'bonus'
), 0)`;

/** Selects the entries of customerId and of the records that were merged into it. */
export function selectPrepaidEntries(
  executor: Executor,
  customerId: string,
): SelectQueryBuilder<Tables, 'prepaidEntries', EntryWithBonus> {
  return executor
    .selectFrom('prepaidEntries')
    .select(prepaidEntrySchema.keyof().options)
    .select(BONUS.as('bonus'))
    .where('customerId', 'in', selectRecordIds(executor, customerId));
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
