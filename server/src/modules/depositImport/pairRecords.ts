import { randomUUID } from 'node:crypto';
import { appendToGroup, toBusinessDate, toComparisonKey } from '@chanjang/core';
import type { BankRecord } from './bankRecord';
import { compareRecords, getEpochMinute, listNames, type RecordComparison } from './compareRecords';

const NAME_START_LENGTH = 5;

/** duplicateOfId names a deposit that may be the same transfer. Staff then decide. */
export type StoredRecord = BankRecord & { id: string; duplicateOfId: string | null };

export type RecordPair = { record: BankRecord; stored: StoredRecord };

export type RecordSource = 'file' | 'alerts';

type ImportPlan = { newRecords: StoredRecord[]; pairs: RecordPair[] };

function getIdentity({ depositedAt, timePrecision, amount, payerName, fingerprint }: BankRecord): string {
  return [depositedAt, timePrecision, amount, fingerprint, payerName].join();
}

/** Omits a record that repeats the time and the balance of an earlier one. A date alone does not show a repeat. */
function omitRepeats(records: BankRecord[]): BankRecord[] {
  const identities = new Set<string>();
  return records.filter((record) => {
    const isRepeat = identities.has(getIdentity(record));
    if (record.fingerprint !== null && record.timePrecision !== 'day') identities.add(getIdentity(record));
    return !isRepeat;
  });
}

/** Combines each of timeKeys with the start of each name, which truncation leaves intact. */
function listNamedKeys(record: BankRecord, timeKeys: string[]): string[] {
  const nameStarts = listNames(record).map((name) => toComparisonKey(name).slice(0, NAME_START_LENGTH));
  return timeKeys.flatMap((timeKey) => nameStarts.map((nameStart) => `${timeKey}/${nameStart}`));
}

function listIndexKeys(stored: BankRecord): (string | number)[] {
  const dateKey = stored.timePrecision === 'none' ? 'undated' : toBusinessDate(stored.depositedAt);
  return [getEpochMinute(stored), stored.fingerprint ?? [], listNamedKeys(stored, [dateKey, 'any'])].flat();
}

function listLookupKeys(record: BankRecord, comparison: RecordComparison): (string | number)[] {
  // Only its balance can show that an alert without a time is a repeat.
  if (record.timePrecision === 'none' && comparison === 'same') return record.fingerprint ? [record.fingerprint] : [];
  const minute = getEpochMinute(record);
  const dateKeys = record.timePrecision === 'none' ? ['any'] : [toBusinessDate(record.depositedAt), 'undated'];
  return [record.fingerprint ?? [], minute, minute + 1, minute - 1, listNamedKeys(record, dateKeys)].flat();
}

/** Returns a function that lists the stored records of a record's amount for which compareRecords can return `comparison`. */
function createNeighbourFinder(
  storedRecords: StoredRecord[],
): (record: BankRecord, comparison: RecordComparison) => StoredRecord[] {
  const groups = new Map<string, StoredRecord[]>();
  for (const stored of storedRecords) {
    for (const key of listIndexKeys(stored)) appendToGroup(groups, `${stored.amount}/${key}`, stored);
  }
  return (record, comparison) =>
    listLookupKeys(record, comparison).flatMap((key) => groups.get(`${record.amount}/${key}`) ?? []);
}

/** Pairs each stored record with at most one of `records`, the surest pairs first. */
function pairWithStored(
  records: BankRecord[],
  storedRecords: StoredRecord[],
): Map<BankRecord, { stored: StoredRecord; comparison: RecordComparison }> {
  const pairs = new Map<BankRecord, { stored: StoredRecord; comparison: RecordComparison }>();
  const unpairedRecords = new Set(storedRecords);

  function pairRemaining(
    comparison: RecordComparison,
    findStored: (record: BankRecord) => StoredRecord | undefined,
  ): void {
    for (const record of records) {
      if (unpairedRecords.size === 0) return;
      const stored = pairs.has(record) ? undefined : findStored(record);
      if (!stored) continue;
      pairs.set(record, { stored, comparison });
      unpairedRecords.delete(stored);
    }
  }

  const recordsByIdentity = new Map<string, StoredRecord[]>();
  for (const stored of storedRecords) {
    if (stored.timePrecision !== 'none') appendToGroup(recordsByIdentity, getIdentity(stored), stored);
  }
  pairRemaining('same', (record) => recordsByIdentity.get(getIdentity(record))?.pop());

  const listNeighbours = createNeighbourFinder([...unpairedRecords]);
  for (const comparison of ['same', 'ambiguous'] as const) {
    pairRemaining(comparison, (record) =>
      listNeighbours(record, comparison).find(
        (stored) => unpairedRecords.has(stored) && compareRecords(record, stored) === comparison,
      ),
    );
  }
  return pairs;
}

/** Separates the new transfers among `records` from those that storedRecords already has. */
export function pairRecords(allRecords: BankRecord[], source: RecordSource, storedRecords: StoredRecord[]): ImportPlan {
  const records = omitRepeats(allRecords);
  const pairs = pairWithStored(records, storedRecords);
  const plan: ImportPlan = { newRecords: [], pairs: [] };
  const idsByIdentity = new Map<string, string>();

  for (const record of records) {
    const pair = pairs.get(record);
    const id = pair?.comparison === 'same' ? pair.stored.id : randomUUID();
    const duplicateOfId = pair?.stored.id ?? idsByIdentity.get(getIdentity(record)) ?? null;
    if (pair?.comparison === 'same') plan.pairs.push({ record, stored: pair.stored });
    else plan.newRecords.push({ ...record, id, duplicateOfId });
    // Equal rows of one minute are separate transfers, while an alert or a whole row can be copied twice.
    if (source === 'alerts' || record.timePrecision === 'second') idsByIdentity.set(getIdentity(record), id);
  }
  return plan;
}
