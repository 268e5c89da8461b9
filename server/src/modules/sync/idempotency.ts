import { DomainError } from '@chanjang/core';
import type { Executor } from '../../database/connection';

export type IdempotencyKey = { key: string; requestHash: string };

/** What a repeated request needs for its response. An import has the id of its store, and `counts`. */
export type WriteResult = { entityId: string; counts?: Record<string, number> | null };

type IdempotencyRecord = IdempotencyKey & WriteResult;

type IdempotencyContext = { transaction: Executor; store: { id: string }; now: Date };

type IdempotencyLog = {
  /** Calls `write`, unless idempotencyKey has a result. Throws if that result belongs to a different request. */
  runOnce: (
    idempotencyKey: IdempotencyKey | null,
    write: () => WriteResult | Promise<WriteResult>,
  ) => Promise<WriteResult & { isRepeat: boolean }>;
  /** Stores the results of the writes. Call it in their transaction. */
  saveResults: () => Promise<void>;
};

/** Loads the records of idempotencyKeys in one query. `scope` is a store id, or a link token for public requests. */
export async function openIdempotencyLog(
  { transaction, store, now }: IdempotencyContext,
  scope: string,
  idempotencyKeys: (IdempotencyKey | null)[],
): Promise<IdempotencyLog> {
  const keys = idempotencyKeys.flatMap((idempotencyKey) => idempotencyKey?.key ?? []);
  const recordQuery = transaction
    .selectFrom('idempotencyRecords')
    .select(['key', 'requestHash', 'entityId', 'counts'])
    .where('scope', '=', scope)
    .where('key', 'in', keys);
  const storedRecords = keys.length > 0 ? await recordQuery.execute() : [];
  const newRecords: IdempotencyRecord[] = [];

  return {
    async runOnce(idempotencyKey, write) {
      const record = [...storedRecords, ...newRecords].find(({ key }) => key === idempotencyKey?.key);
      if (record) {
        if (record.requestHash !== idempotencyKey?.requestHash) throw new DomainError('idempotency_key_reused');
        return { entityId: record.entityId, counts: record.counts, isRepeat: true };
      }
      const result = await write();
      if (idempotencyKey) newRecords.push({ ...idempotencyKey, ...result });
      return { ...result, isRepeat: false };
    },

    async saveResults() {
      if (newRecords.length === 0) return;
      const rows = newRecords.map((record) => ({ ...record, scope, storeId: store.id, createdAt: now.toISOString() }));
      await transaction.insertInto('idempotencyRecords').values(rows).execute();
    },
  };
}

/** Calls `write` at most once for each idempotencyKey of the store, and returns the result of that call. */
export async function runIdempotentWrite(
  context: IdempotencyContext,
  idempotencyKey: IdempotencyKey | null,
  write: () => Promise<WriteResult>,
): Promise<WriteResult & { isRepeat: boolean }> {
  const log = await openIdempotencyLog(context, context.store.id, [idempotencyKey]);
  const result = await log.runOnce(idempotencyKey, write);
  await log.saveResults();
  return result;
}
