import { isValidPhone, LIMITS, normalizePhone } from '@chanjang/core';
import { RowRejection } from './rowRejection';

const NO_BALANCE = /^(\p{Pd}*|없음|x|none)$/iu;
const NO_PHONE = /^(\p{Pd}*|없음|모름|x|none|null|n\/?a)$/iu;

/** 1.01E+09, or the same value after the file was saved again: 1010000000. */
const ROUNDED_NUMBER = /^(\d([.,]\d+)?e\+?\d+|[1-9]\d\d0{7,})$/i;

/** A Korean mobile, Seoul, regional or internet number without its first digit. */
const PHONE_WITHOUT_ZERO = /^(10\d{8}|(1[16-9]|2|[3-6][1-5]|70)\d{7,8})$/;

const WHOLE_AMOUNT = /^(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.00?)?$/;
const KOREAN_AMOUNT = /^(?:(\d*)만)?\s*(?:(\d*)천)?$/;

/** A backslash is the won sign in CP949. */
const CURRENCY = /^(₩|\\|krw)|(₩|원|won|krw)$/gi;

/** Removes what people and programs add to make Excel treat digits as text: '010… and ="010…". */
function unwrapDigits(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(/^="(.*)"$/, '$1')
    .replace(/^['‘’]/, '');
}

/** Excel stores unbroken digits as a number, which drops a leading 0 or +. */
function restorePhonePrefix(text: string): string {
  const digits = normalizePhone(text.replace(/^(\d+)\.00?$/, '$1'));
  const domesticDigits = digits.replace(/^(00)?820?/, '');
  // 2345-6789 lacks its area code, not a zero.
  const startsWithLocalGroup = /^[1-9]\d{2,3}\D/.test(text);
  return PHONE_WITHOUT_ZERO.test(domesticDigits) && !startsWithLocalGroup ? `0${domesticDigits}` : digits;
}

/** Returns the phone numbers of a cell, which can list several. */
export function parsePhoneCell(cell: string): string[] {
  const text = unwrapDigits(cell);
  if (NO_PHONE.test(text)) return [];
  if (ROUNDED_NUMBER.test(text)) throw new RowRejection('rounded_phone', { value: cell });

  const singlePhone = restorePhonePrefix(text.replace(/,/g, ''));
  if (isValidPhone(singlePhone)) return [singlePhone];
  const phones = text.split(/[,;/\n]/).map((part) => restorePhonePrefix(part.trim()));
  if (!phones.every(isValidPhone)) throw new RowRejection('invalid_phone', { value: cell });
  return phones;
}

/** Reads the digits before 만 or 천. They are undefined without the unit, and empty in "만원". */
function readUnitCount(digits: string | undefined): number {
  return digits === undefined ? 0 : Number(digits || 1);
}

/** Returns null for text that has no single reading, such as 10.000 or 10,00. */
function readAmount(text: string): number | null {
  const wholeDigits = WHOLE_AMOUNT.exec(text)?.[1];
  if (wholeDigits) return Number(wholeDigits.replace(/\D/g, ''));
  const units = KOREAN_AMOUNT.exec(text);
  return units && readUnitCount(units[1]) * 10_000 + readUnitCount(units[2]) * 1000;
}

export function parseAmountCell(cell: string): number {
  const text = unwrapDigits(cell).replace(CURRENCY, '').trim();
  if (NO_BALANCE.test(text)) return 0;
  const amount = readAmount(text.replace(/^-/, ''));
  if (amount === null) throw new RowRejection('invalid_amount', { value: cell });
  if (text.startsWith('-') || amount > LIMITS.amount) throw new RowRejection('amount_out_of_range', { value: cell });
  return amount;
}
