import { randomUUID } from 'node:crypto';
import { appendToGroup } from '@chanjang/core';
import type { BankRecord } from './bankRecord';
import { compareRecords, getEpochMinute, type Verdict } from './compareRecords';

export type StoredRecord = BankRecord & { id: string };

/** duplicateOfId names a deposit that may be the same transfer. Staff then decide. */
export type NewRecord = StoredRecord & { duplicateOfId: string | null };

export type RecordPair = { record: BankRecord; stored: StoredRecord };

export type RecordSource = 'file' | 'alerts';

export type ImportPlan = { newRecords: NewRecord[]; pairs: RecordPair[] };

function getIdentity({ depositedAt, timePrecision, amount, payerName, fingerprint }: BankRecord): string {
  return [depositedAt, timePrecision, amount, fingerprint, payerName].join();
}

function hasTimeOfDay({ timePrecision }: BankRecord): boolean {
  return timePrecision === 'minute' || timePrecision === 'second';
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

/** Returns a function that lists the stored records of the same amount whose time can be that of a record. */
function createNeighbourFinder(storedRecords: StoredRecord[]): (record: BankRecord) => StoredRecord[] {
  const groups = new Map<string, StoredRecord[]>();
  for (const stored of storedRecords) {
    appendToGroup(groups, `${stored.amount}/all`, stored);
    appendToGroup(groups, `${stored.amount}/${hasTimeOfDay(stored) ? getEpochMinute(stored) : 'untimed'}`, stored);
  }
  return (record) => {
    const minute = getEpochMinute(record);
    const timeKeys = hasTimeOfDay(record) ? [minute, minute + 1, minute - 1, 'untimed'] : ['all'];
    return timeKeys.flatMap((timeKey) => groups.get(`${record.amount}/${timeKey}`) ?? []);
  };
}

/** Pairs each stored record with at most one of `records`, the surest pairs first. */
function pairWithStored(
  records: BankRecord[],
  storedRecords: StoredRecord[],
): Map<BankRecord, { stored: StoredRecord; verdict: Verdict }> {
  const pairs = new Map<BankRecord, { stored: StoredRecord; verdict: Verdict }>();
  const unpairedRecords = new Set(storedRecords);

  function pairRemaining(verdict: Verdict, findStored: (record: BankRecord) => StoredRecord | undefined): void {
    for (const record of records) {
      const stored = pairs.has(record) ? undefined : findStored(record);
      if (!stored) continue;
      pairs.set(record, { stored, verdict });
      unpairedRecords.delete(stored);
    }
  }

  const recordsByIdentity = new Map<string, StoredRecord[]>();
  for (const stored of storedRecords) {
    if (stored.timePrecision !== 'none') appendToGroup(recordsByIdentity, getIdentity(stored), stored);
  }
  pairRemaining('same', (record) => recordsByIdentity.get(getIdentity(record))?.pop());

  const listNeighbours = createNeighbourFinder([...unpairedRecords]);
  for (const verdict of ['same', 'unsure'] as const) {
    pairRemaining(verdict, (record) =>
      listNeighbours(record).find(
        (stored) => unpairedRecords.has(stored) && compareRecords(record, stored) === verdict,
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
    const id = pair?.verdict === 'same' ? pair.stored.id : randomUUID();
    const duplicateOfId = pair?.stored.id ?? idsByIdentity.get(getIdentity(record)) ?? null;
    if (pair?.verdict === 'same') plan.pairs.push({ record, stored: pair.stored });
    else plan.newRecords.push({ ...record, id, duplicateOfId });
    // Equal rows of one minute are separate transfers, while an alert or a whole row can be copied twice.
    if (source === 'alerts' || record.timePrecision === 'second') idsByIdentity.set(getIdentity(record), id);
  }
  return plan;
}
