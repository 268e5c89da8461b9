import { isValidPhone, LIMITS, normalizePhone } from '@chanjang/core';
import { readAmount, unwrapDigits } from '../files/readAmount';
import { RowRejection } from './rowRejection';

const NO_PHONE = /^(\p{Pd}*|없음|모름|x|none|null|n\/?a)$/iu;

/** 1.01E+09, or the same value after the file was saved again: 1010000000. */
const ROUNDED_NUMBER = /^(\d([.,]\d+)?e\+?\d+|[1-9]\d\d0{7,})$/i;

/** A Korean mobile, Seoul, regional or internet number without its first digit. */
const PHONE_WITHOUT_ZERO = /^(10\d{8}|(1[16-9]|2|[3-6][1-5]|70)\d{7,8})$/;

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

export function parseAmountCell(cell: string): number {
  const amount = readAmount(cell);
  if (amount === null) throw new RowRejection('invalid_amount', { value: cell });
  if (amount < 0 || amount > LIMITS.amount) throw new RowRejection('amount_out_of_range', { value: cell });
  return amount;
}
