import { DomainError } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import type { StoreContext } from '../stores/storeTransaction';

export type IdempotencyKey = { key: string; requestHash: string };
export type IdempotencyRecord = IdempotencyKey & { entityId: string };

export async function listIdempotencyRecords(
  executor: Executor,
  scope: string,
  keys: string[],
): Promise<IdempotencyRecord[]> {
  if (keys.length === 0) return [];
  return executor
    .selectFrom('idempotencyRecords')
    .select(['key', 'requestHash', 'entityId'])
    .where('scope', '=', scope)
    .where('key', 'in', keys)
    .execute();
}

export async function insertIdempotencyRecords(
  { transaction, store, now }: Pick<StoreContext, 'transaction' | 'store' | 'now'>,
  scope: string,
  records: IdempotencyRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const rows = records.map((record) => ({ ...record, scope, storeId: store.id, createdAt: now.toISOString() }));
  await transaction.insertInto('idempotencyRecords').values(rows).execute();
}

/** Returns the id of the entity that an earlier request with this key wrote. Throws if that request differed. */
export function matchRecordedEntityId(
  records: IdempotencyRecord[],
  { key, requestHash }: IdempotencyKey,
): string | undefined {
  const record = records.find((candidate) => candidate.key === key);
  if (record && record.requestHash !== requestHash) throw new DomainError('idempotency_key_reused');
  return record?.entityId;
}

export async function findRecordedEntityId(
  executor: Executor,
  scope: string,
  idempotencyKey: IdempotencyKey | null,
): Promise<string | undefined> {
  if (!idempotencyKey) return undefined;
  return matchRecordedEntityId(await listIdempotencyRecords(executor, scope, [idempotencyKey.key]), idempotencyKey);
}
