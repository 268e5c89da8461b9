import { createHmac } from 'node:crypto';
import {
  LIMITS,
  normalizeSingleLine,
  toPayerKey,
  type Deposit,
  type DepositErrorCode,
  type DepositImportError,
} from '@chanjang/core';

const MAX_EXCERPT_LENGTH = 200;

export type DepositTime = Pick<Deposit, 'depositedAt' | 'timePrecision'>;

/** All that is kept of a row or an alert. */
export type BankRecord = DepositTime &
  Pick<Deposit, 'amount' | 'payerName' | 'holderName'> & {
    /** The key under which the payer is remembered or ignored. Null without a name. */
    payerKey: string | null;
    /** Equal for two reports of one transfer, and different for two transfers. Null without a usable balance. */
    fingerprint: string | null;
  };

export type UnreadText = Omit<DepositImportError, 'message'>;

export type ParsedRecords = { records: BankRecord[]; unreadTexts: UnreadText[] };

type BankEntry = DepositTime & { amount: number; balance: number | null; payerText: string; holderText?: string };

function truncateText(text: string, maxLength: number): string {
  // The second pass removes half a surrogate pair.
  return normalizeSingleLine(normalizeSingleLine(text).slice(0, maxLength));
}

/** An account that is emptied every day repeats its balances, so a balance that equals `amount` is not used. */
function createFingerprint({ amount, balance }: BankEntry, fingerprintKey: string): string | null {
  if (!balance || balance === amount) return null;
  return createHmac('sha256', fingerprintKey).update(`${amount}/${balance}`).digest('base64url');
}

export function toBankRecord(entry: BankEntry, fingerprintKey: string): BankRecord {
  const { depositedAt, timePrecision, amount, payerText, holderText = '' } = entry;
  const holderName = truncateText(holderText, LIMITS.nameLength);
  const payerName = truncateText(payerText, LIMITS.nameLength) || holderName;
  return {
    depositedAt,
    timePrecision,
    amount,
    payerName,
    holderName: holderName !== '' && holderName !== payerName ? holderName : null,
    payerKey: toPayerKey(holderName || payerName) || null,
    fingerprint: createFingerprint(entry, fingerprintKey),
  };
}

export function toUnreadText(code: DepositErrorCode, text: string, rowNumber: number | null = null): UnreadText {
  return { code, rowNumber, text: truncateText(text, MAX_EXCERPT_LENGTH) };
}
