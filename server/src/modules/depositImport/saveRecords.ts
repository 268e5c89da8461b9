import type { DepositImportCounts } from '@chanjang/core';
import { sql } from 'kysely';
import type { Executor } from '../../database/connection';
import type { StoreContext } from '../stores/storeTransaction';
import { planDepositImport, type ImportWrites, type SerializedRecords } from './planImport';

/** fingerprintKeyId changes with AUTH_SECRET. headerHash is that of an AssignedLayout. */
export type RecordBatch = SerializedRecords & { fingerprintKeyId: string; headerHash?: string };

/** Receives the result of loadStoredJson. */
export type PlanWrites = (storedJson: string) => Promise<ImportWrites>;

const RECORD_COLUMNS = sql`
  id uuid, "depositedAt" timestamptz, "timePrecision" text, amount bigint, "payerName" text, "holderName" text,
  "payerKey" text, fingerprint text, "duplicateOfId" uuid
`;

/** Returns the StoredRecords that `batch` can repeat, latest first. A fingerprint of another key is omitted. */
export async function loadStoredJson(executor: Executor, storeId: string, batch: RecordBatch): Promise<string> {
  const { search, fingerprintKeyId } = batch;
  if (!search) return '[]';

  const { rows } = await sql<{ storedJson: string | null }>`
    select json_agg(json_build_object(
      'id', id, 'depositedAt', to_char(deposited_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      'timePrecision', time_precision, 'amount', amount, 'payerName', payer_name, 'holderName', holder_name,
      'payerKey', payer_key, 'duplicateOfId', duplicate_of_id,
      'fingerprint', case when fingerprint_key_id = ${fingerprintKeyId} then fingerprint end
    ) order by deposited_at desc, id)::text as stored_json
    from deposits
    where store_id = ${storeId} and (
      deposited_at between ${search.fromTime} and ${search.toTime}
      or fingerprint = any(${search.fingerprintsArray})
    )
  `.execute(executor);
  return rows[0]?.storedJson ?? '[]';
}

async function updateRecords({ transaction }: StoreContext, recordsJson: string, keyId: string): Promise<void> {
  await sql`
    update deposits set
      deposited_at = records."depositedAt", time_precision = records."timePrecision", payer_name = records."payerName",
      holder_name = records."holderName", fingerprint = records.fingerprint, fingerprint_key_id = ${keyId}
    from json_to_recordset(${recordsJson}::json) as records (${RECORD_COLUMNS})
    where deposits.id = records.id
  `.execute(transaction);
}

async function separateDuplicates({ transaction }: StoreContext, depositIds: string[]): Promise<void> {
  await sql`
    update deposits set
      duplicate_of_id = null,
      status = case when status = 'ignored' and not is_payer_ignored then 'unmatched' else status end
    where id = any(${depositIds})
  `.execute(transaction);
}

/** Returns the number of deposits whose payer is always ignored. */
async function insertRecords(
  { transaction, store }: StoreContext,
  recordsJson: string,
  { fingerprintKeyId, headerHash }: RecordBatch,
): Promise<number> {
  const { rows } = await sql<{ ignoredCount: number }>`
    with records as materialized (
      select *, coalesce("payerKey" in (
        select payer_key from deposits where store_id = ${store.id} and is_payer_ignored
      ), false) as is_ignored
      from json_to_recordset(${recordsJson}::json) as records (${RECORD_COLUMNS})
    ), inserted as (
      insert into deposits (
        id, store_id, deposited_at, time_precision, amount, remaining_amount, payer_name, holder_name, payer_key,
        fingerprint, fingerprint_key_id, header_hash, duplicate_of_id, is_payer_ignored, status
      )
      select
        id, ${store.id}, "depositedAt", "timePrecision", amount, amount, "payerName", "holderName", "payerKey",
        fingerprint, ${fingerprintKeyId}, ${headerHash ?? null}, "duplicateOfId", is_ignored,
        case when is_ignored then 'ignored' else 'unmatched' end
      from records
    )
    select count(*) as ignored_count from records where is_ignored
  `.execute(transaction);
  return rows[0]?.ignoredCount ?? 0;
}

/** Stores the transfers of `batch` that the store does not have yet. */
export async function saveRecords(
  context: StoreContext,
  batch: RecordBatch,
  planWrites: PlanWrites = (storedJson) => planDepositImport({ ...batch, storedJson }),
): Promise<DepositImportCounts> {
  const storedJson = await loadStoredJson(context.transaction, context.store.id, batch);
  const { newRecords, completedRecords, separateIds, ...counts } = await planWrites(storedJson);

  for (const recordsJson of completedRecords) await updateRecords(context, recordsJson, batch.fingerprintKeyId);
  await separateDuplicates(context, separateIds);
  let ignoredCount = 0;
  for (const recordsJson of newRecords) ignoredCount += await insertRecords(context, recordsJson, batch);
  context.publishChange({ topic: 'deposits' });
  return { ...counts, ignoredCount };
}
