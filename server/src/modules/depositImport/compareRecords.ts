import { canBeTruncated, toBusinessDate, toPayerKey } from '@chanjang/core';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { BankRecord } from './bankRecord';

/** An alert without a time is taken to be pasted within this many days of its transfer. */
export const MAX_ALERT_AGE_DAYS = 7;

export type RecordComparison = 'same' | 'ambiguous' | 'different';

export function getEpochMinute({ depositedAt }: BankRecord): number {
  return Math.floor(Date.parse(depositedAt) / millisecondsInMinute);
}

function isSameDate(left: BankRecord, right: BankRecord): boolean {
  return toBusinessDate(left.depositedAt) === toBusinessDate(right.depositedAt);
}

/** Whether the transfer of `record` can be that of `alert`, whose time is the time at which it was pasted. */
function precedesAlert(record: BankRecord, alert: BankRecord): boolean {
  const ageMs = Date.parse(alert.depositedAt) - Date.parse(record.depositedAt);
  return ageMs >= -millisecondsInMinute && ageMs <= MAX_ALERT_AGE_DAYS * millisecondsInDay;
}

function compareTimes(record: BankRecord, stored: BankRecord): RecordComparison {
  // A newly pasted alert can always be a new transfer.
  if (record.timePrecision === 'none') return precedesAlert(stored, record) ? 'ambiguous' : 'different';
  if (stored.timePrecision === 'none') {
    if (!precedesAlert(record, stored)) return 'different';
    return isSameDate(record, stored) ? 'same' : 'ambiguous';
  }

  const precisions = [record.timePrecision, stored.timePrecision];
  if (precisions.includes('day')) return isSameDate(record, stored) ? 'same' : 'different';
  if (!precisions.includes('minute')) return record.depositedAt === stored.depositedAt ? 'same' : 'different';
  // An alert can be sent in the minute after its transfer, and a file can lack seconds too.
  const minuteCount = Math.abs(getEpochMinute(record) - getEpochMinute(stored));
  if (minuteCount > 1) return 'different';
  return minuteCount === 0 ? 'same' : 'ambiguous';
}

export function listNames({ payerName, holderName }: BankRecord): string[] {
  return [payerName ?? '', ...(holderName ? [holderName] : [])];
}

function listNameKeys(record: BankRecord): string[] {
  return listNames(record).map(toPayerKey);
}

/** An alert and a file cut a name at different lengths. A missing name agrees with any other. */
function canBeSamePayer(left: BankRecord, right: BankRecord): boolean {
  const rightKeys = listNameKeys(right);
  return listNameKeys(left).some((leftKey) =>
    rightKeys.some((rightKey) => leftKey.startsWith(rightKey) || rightKey.startsWith(leftKey)),
  );
}

function comparePayers(record: BankRecord, stored: BankRecord): RecordComparison {
  if (!canBeSamePayer(record, stored)) return 'different';
  const storedKeys = listNameKeys(stored);
  if (listNameKeys(record).some((key) => storedKeys.includes(key))) return 'same';
  // The exact time identifies an anonymized deposit, whose name a repeated import must not bring back.
  if (stored.payerName === null) return getEpochMinute(record) === getEpochMinute(stored) ? 'same' : 'ambiguous';
  return [record, stored].every(({ payerName }) => canBeTruncated(payerName)) ? 'same' : 'ambiguous';
}

/** Returns whether two records of one amount report the same transfer. */
export function compareRecords(record: BankRecord, stored: BankRecord): RecordComparison {
  const hasFingerprints = record.fingerprint !== null && stored.fingerprint !== null;
  if (hasFingerprints && record.fingerprint !== stored.fingerprint) return 'different';
  const timeComparison = compareTimes(record, stored);
  const lacksTime = record.timePrecision === 'none' || stored.timePrecision === 'none';
  if (timeComparison === 'different') {
    // A balance rarely recurs within a day, so a spreadsheet may have rounded the time, or an alert was late.
    const isTimeAmbiguous = lacksTime || isSameDate(record, stored);
    return hasFingerprints && isTimeAmbiguous && canBeSamePayer(record, stored) ? 'ambiguous' : 'different';
  }

  const payerComparison = comparePayers(record, stored);
  if (hasFingerprints) return payerComparison === 'different' ? 'ambiguous' : 'same';
  return payerComparison === 'same' ? timeComparison : payerComparison;
}
