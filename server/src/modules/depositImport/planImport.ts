import { addDaysToTimestamp, LIMITS, TIME_PRECISIONS } from '@chanjang/core';
import { toJsonBatches, type JsonBatches } from '../files/jsonBatches';
import type { BankRecord, ParsedRecords, UnreadText } from './bankRecord';
import { MAX_ALERT_AGE_DAYS } from './compareRecords';
import { pairRecords, type RecordPair, type RecordSource, type StoredRecord } from './pairRecords';

/** A record can repeat only a deposit between these times, or one with its fingerprint. */
type DuplicateSearch = {
  fromTime: string;
  toTime: string;
  /** A PostgreSQL array literal. A fingerprint is base64url, so it needs no quotation marks. */
  fingerprintsArray: string;
};

/** Holds long lists as text, which passes between the file worker and PostgreSQL without being parsed. */
export type SerializedRecords = {
  source: RecordSource;
  recordsJson: string;
  /** Null without records. */
  search: DuplicateSearch | null;
  /** The first LIMITS.pageSize of unreadCount. */
  unreadTexts: UnreadText[];
  unreadCount: number;
};

export type ImportWrites = {
  newRecords: JsonBatches;
  completedRecords: JsonBatches;
  /** The supposed duplicates that have proved to be transfers of their own. */
  separateIds: string[];
  createdCount: number;
  duplicateCount: number;
};

/** storedJson holds the StoredRecords that the DuplicateSearch found. */
type PlanInput = Pick<SerializedRecords, 'source' | 'recordsJson'> & { storedJson: string };

function buildSearch(records: BankRecord[]): DuplicateSearch | null {
  const times = records.map((record) => record.depositedAt).sort();
  const [firstTime, lastTime] = [times[0], times.at(-1)];
  if (!firstTime || !lastTime) return null;
  return {
    fromTime: addDaysToTimestamp(firstTime, -MAX_ALERT_AGE_DAYS),
    toTime: addDaysToTimestamp(lastTime, MAX_ALERT_AGE_DAYS),
    fingerprintsArray: `{${records.flatMap((record) => record.fingerprint ?? []).join()}}`,
  };
}

export function serializeRecords({ records, unreadTexts }: ParsedRecords, source: RecordSource): SerializedRecords {
  return {
    source,
    recordsJson: JSON.stringify(records),
    search: buildSearch(records),
    unreadTexts: unreadTexts.slice(0, LIMITS.pageSize),
    unreadCount: unreadTexts.length,
  };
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

/** An alert is no duplicate if it and its supposed original each have a row in one file, even if staff have said so. */
function listSeparateIds(pairs: RecordPair[]): string[] {
  const pairedIds = new Set(pairs.map(({ stored }) => stored.id));
  return pairs.flatMap(({ stored: { id, timePrecision, duplicateOfId } }) =>
    timePrecision !== 'second' && duplicateOfId !== null && pairedIds.has(duplicateOfId) ? id : [],
  );
}

export async function planDepositImport({ source, recordsJson, storedJson }: PlanInput): Promise<ImportWrites> {
  const records: BankRecord[] = JSON.parse(recordsJson);
  const { newRecords, pairs } = pairRecords(records, source, JSON.parse(storedJson));
  return {
    newRecords: toJsonBatches(newRecords),
    completedRecords: toJsonBatches(pairs.flatMap(completeRecord)),
    separateIds: source === 'file' ? listSeparateIds(pairs) : [],
    createdCount: newRecords.length,
    duplicateCount: records.length - newRecords.length,
  };
}
