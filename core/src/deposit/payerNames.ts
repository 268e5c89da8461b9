import { normalizeUnicode, toComparisonKey } from '../validation/normalizeText';

const COMPANY_FORM = /\((주|유|사|재)\)|^주\)|주식회사|유한회사/g;
const PUNCTUATION = /[\p{P}\p{S}]/gu;
const NUMBER_WITH_UNIT = /\d+[동호]?/g;

/** Interest and the settlements of payment, delivery and card companies. */
const NON_CUSTOMER =
  /^(예금|결산)?이자$|페이정산|cms집금|^(kb|국민|신한|삼성|현대|롯데|하나|우리|nh|농협|bc|비씨)+카드(대금|매출|정산)?\d*$/;

/** Any payer can type these in place of a name. */
const GENERIC_MEMO = /^(반찬|도시락|식사|주문)?(값|대금|비|입금|송금|이체)?$/;

/** Banks cut a name at this length or later. */
const MIN_TRUNCATED_LENGTH = 7;
const MIN_PHONE_DIGIT_COUNT = 4;
const MIN_UNIT_DIGIT_COUNT = 3;

/** Returns a key that ignores spaces, letter case, punctuation and the form of a company. */
export function toPayerKey(name: string): string {
  return toComparisonKey(normalizeUnicode(name, 'NFKC')).replace(COMPANY_FORM, '').replace(PUNCTUATION, '');
}

/** Returns the keys of the names that can identify a payer. */
export function listPayerKeys(names: (string | null)[]): string[] {
  const keys = new Set(names.map((name) => toPayerKey(name ?? '')));
  return [...keys].filter((key) => !GENERIC_MEMO.test(key));
}

/** Splits "김민지101동902호" into "김민지" and "101902". */
export function splitPayerKey(payerKey: string): { nameKey: string; digits: string } {
  return { nameKey: payerKey.replace(NUMBER_WITH_UNIT, ''), digits: payerKey.replace(/\D/g, '') };
}

export function canBeTruncated(payerName: string | null): boolean {
  return payerName !== null && payerName.length >= MIN_TRUNCATED_LENGTH;
}

export function isNonCustomer(payerKey: string): boolean {
  return NON_CUSTOMER.test(payerKey);
}

export function isPhoneEnding(digits: string, phone: string): boolean {
  return digits.length >= MIN_PHONE_DIGIT_COUNT && phone.endsWith(digits);
}

/** True for "902" and "101902" if `address` ends with "101동 902호". */
export function isUnitNumber(digits: string, address: string): boolean {
  const numbers = address.match(/\d+/g) ?? [];
  return digits.length >= MIN_UNIT_DIGIT_COUNT && [numbers.at(-1), numbers.slice(-2).join('')].includes(digits);
}
