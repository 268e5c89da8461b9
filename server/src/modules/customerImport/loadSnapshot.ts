import { isDeepStrictEqual } from 'node:util';
import { customerSchema, DomainError } from '@chanjang/core';
import { sql, type Expression } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Executor } from '../../database/connection';
import { selectCustomers } from '../customers/queries';
import { BATCH_SIZE, type JsonBatches } from '../files/jsonBatches';
import { getStore } from '../stores/queries';
import type { StoreContext } from '../stores/storeTransaction';
import type { Snapshot } from './snapshot';

/** Bounds the memory of a snapshot on the main thread. A customer is about 400 bytes of JSON. */
const MAX_TABLE_BYTE_COUNT = 64 * 1024 * 1024;

async function selectJsonBatches(
  executor: Executor,
  query: Expression<unknown>,
  columns: string[],
): Promise<JsonBatches> {
  const rowJson = jsonBuildObject(Object.fromEntries(columns.map((column) => [column, sql.ref(column)])));
  const { rows } = await sql<{ batch: string | null }>`
    with numbered_rows as (select *, row_number() over () / ${BATCH_SIZE} as batch_index from ${query} as source),
      batches as (select json_agg(${rowJson})::text as batch from numbered_rows group by batch_index)
    select
      case when sum(octet_length(batch)) over (rows unbounded preceding) <= ${MAX_TABLE_BYTE_COUNT} then batch end as batch
    from batches
  `.execute(executor);
  return rows.map(({ batch }) => {
    if (batch === null) throw new DomainError('import_too_many_customers');
    return batch;
  });
}

/** `executor` must be a transaction in which the data of the store cannot change. */
export async function loadSnapshot(executor: Executor, storeId: string): Promise<Snapshot> {
  const { revision } = await executor
    .selectFrom('stores')
    .select('revision')
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
  // The worker joins these: statistics are stale after an import, and PostgreSQL would choose a quadratic join.
  const customers = selectCustomers(executor, storeId).select('predatesImportRecords');
  const records = executor.selectFrom('importRecords').selectAll().where('storeId', '=', storeId);
  const ledgers = executor
    .selectFrom('prepaidEntries')
    .select(({ fn }) => ['customerId', fn.sum('amount').filterWhere('kind', '=', 'import').as('openingBalance')])
    .where('storeId', '=', storeId)
    .groupBy('customerId');
  return {
    revision,
    store: await getStore(executor, storeId),
    customers: await selectJsonBatches(executor, customers, [
      ...customerSchema.keyof().options,
      'predatesImportRecords',
    ]),
    ledgers: await selectJsonBatches(executor, ledgers, ['customerId', 'openingBalance']),
    records: await selectJsonBatches(executor, records, ['rowKey', 'customerId', 'values']),
  };
}

export async function isSnapshotCurrent({ transaction, store }: StoreContext, snapshot: Snapshot): Promise<boolean> {
  const changedCustomer = await selectCustomers(transaction, store.id)
    .where('revision', '>', snapshot.revision)
    .limit(1)
    .executeTakeFirst();
  return changedCustomer === undefined && isDeepStrictEqual(store.regions, snapshot.store.regions);
}
