import { addDaysToTimestamp, TIME_PRECISIONS, type DepositImportCounts } from '@chanjang/core';
import { sql } from 'kysely';
import type { StoreContext } from '../stores/storeTransaction';
import type { BankRecord } from './bankRecord';
import { MAX_ALERT_AGE_DAYS } from './compareRecords';
import { pairRecords, type NewRecord, type RecordPair, type RecordSource, type StoredRecord } from './pairRecords';

/** fingerprintKeyId changes with AUTH_SECRET. headerHash is that of an AssignedLayout. */
export type RecordBatch = {
  records: BankRecord[];
  source: RecordSource;
  fingerprintKeyId: string;
  headerHash?: string;
};

const RECORD_COLUMNS = sql`
  id uuid, "depositedAt" timestamptz, "timePrecision" text, amount bigint, "payerName" text, "holderName" text,
  "payerKey" text, fingerprint text, "duplicateOfId" uuid
`;

/** Returns the deposits that a record of `batch` can repeat, latest first. A fingerprint of another key is omitted. */
function listNearbyRecords({ transaction, store }: StoreContext, batch: RecordBatch): Promise<StoredRecord[]> {
  const times = batch.records.map((record) => record.depositedAt).sort();
  const [firstTime, lastTime] = [times[0], times.at(-1)];
  if (!firstTime || !lastTime) return Promise.resolve([]);

  const fingerprints = batch.records.flatMap((record) => record.fingerprint ?? []);
  const fingerprint = sql<string | null>`case when fingerprint_key_id = ${batch.fingerprintKeyId} then fingerprint end`;
  const fromTime = addDaysToTimestamp(firstTime, -MAX_ALERT_AGE_DAYS);
  const toTime = addDaysToTimestamp(lastTime, MAX_ALERT_AGE_DAYS);
  return transaction
    .selectFrom('deposits')
    .select(['id', 'depositedAt', 'timePrecision', 'amount', 'payerName', 'holderName', 'payerKey'])
    .select(fingerprint.as('fingerprint'))
    .where('storeId', '=', store.id)
    .where(sql<boolean>`(deposited_at between ${fromTime} and ${toTime} or fingerprint = any(${fingerprints}))`)
    .orderBy('depositedAt', 'desc')
    .execute();
}

/** Returns `stored` with what `record` adds to it, or nothing if it adds nothing. An anonymized name stays cleared. */
function completeRecord({ record, stored }: RecordPair): StoredRecord[] {
  const isMorePrecise = TIME_PRECISIONS.indexOf(record.timePrecision) > TIME_PRECISIONS.indexOf(stored.timePrecision);
  const fingerprint = stored.fingerprint ?? record.fingerprint;
  if (!isMorePrecise && fingerprint === stored.fingerprint) return [];

  const { depositedAt, timePrecision } = isMorePrecise ? record : stored;
  const hasFullerName = stored.payerName !== null && (record.payerName ?? '').length >= stored.payerName.length;
  const { payerName, holderName } = isMorePrecise && hasFullerName ? record : stored;
  return [{ ...stored, depositedAt, timePrecision, payerName, holderName, fingerprint }];
}

async function updateRecords({ transaction }: StoreContext, records: StoredRecord[], keyId: string): Promise<void> {
  await sql`
    update deposits set
      deposited_at = records."depositedAt", time_precision = records."timePrecision", payer_name = records."payerName",
      holder_name = records."holderName", fingerprint = records.fingerprint, fingerprint_key_id = ${keyId}
    from json_to_recordset(${JSON.stringify(records)}::json) as records (${RECORD_COLUMNS})
    where deposits.id = records.id
  `.execute(transaction);
}

/** An alert is no duplicate if it and its supposed original each have a row in one file, even if staff have said so. */
async function separateDuplicates({ transaction }: StoreContext, pairs: RecordPair[]): Promise<void> {
  const pairedIds = pairs.map(({ stored }) => stored.id);
  const alertIds = pairs.flatMap(({ stored }) => (stored.timePrecision === 'second' ? [] : stored.id));
  await sql`
    update deposits set
      duplicate_of_id = null,
      status = case when status = 'ignored' and not is_payer_ignored then 'unmatched' else status end
    where id = any(${alertIds}) and duplicate_of_id = any(${pairedIds})
  `.execute(transaction);
}

/** Returns the number of deposits whose payer is always ignored. */
async function insertRecords(
  { transaction, store }: StoreContext,
  records: NewRecord[],
  { fingerprintKeyId, headerHash }: RecordBatch,
): Promise<number> {
  const { rows } = await sql<{ ignoredCount: number }>`
    with records as materialized (
      select *, coalesce("payerKey" in (
        select payer_key from deposits where store_id = ${store.id} and is_payer_ignored
      ), false) as is_ignored
      from json_to_recordset(${JSON.stringify(records)}::json) as records (${RECORD_COLUMNS})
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
export async function saveRecords(context: StoreContext, batch: RecordBatch): Promise<DepositImportCounts> {
  const { newRecords, pairs } = pairRecords(batch.records, batch.source, await listNearbyRecords(context, batch));

  await updateRecords(context, pairs.flatMap(completeRecord), batch.fingerprintKeyId);
  if (batch.source === 'file') await separateDuplicates(context, pairs);
  const ignoredCount = await insertRecords(context, newRecords, batch);
  context.publishChange({ topic: 'deposits' });
  return { createdCount: newRecords.length, duplicateCount: batch.records.length - newRecords.length, ignoredCount };
}
