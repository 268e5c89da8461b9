const WHOLE_AMOUNT = /^\+?(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.00?)?$/;
const KOREAN_AMOUNT = /^(?:(\d*)만)?\s*(?:(\d*)천)?$/;
const NO_AMOUNT = /^(\p{Pd}*|없음|x|none)$/iu;

/** A backslash is the won sign in CP949. */
const CURRENCY = /(?<=^[-−]?)(₩|\\|krw)|(₩|원|won|krw)$/gi;
const MINUS_SIGN = /^[-−]/;

/** Removes what people and programs add to make Excel treat digits as text: '010… and ="010…". */
export function unwrapDigits(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(/^="(.*)"$/, '$1')
    .replace(/^['‘’]/, '');
}

/** Reads the digits before 만 or 천. They are undefined without the unit, and empty in "만원". */
function readUnitCount(digits: string | undefined): number {
  return digits === undefined ? 0 : Number(digits || 1);
}

function readUnsignedAmount(text: string): number | null {
  const wholeDigits = WHOLE_AMOUNT.exec(text)?.[1];
  if (wholeDigits) return Number(wholeDigits.replace(/\D/g, ''));
  const units = KOREAN_AMOUNT.exec(text);
  return units && readUnitCount(units[1]) * 10_000 + readUnitCount(units[2]) * 1000;
}

/** Returns won: 0 for an empty cell, and null for text that has no single reading, such as 10.000 or 10,00. */
export function readAmount(cell: string): number | null {
  const text = unwrapDigits(cell).replace(CURRENCY, '').trim();
  if (NO_AMOUNT.test(text)) return 0;
  const amount = readUnsignedAmount(text.replace(MINUS_SIGN, '').trim());
  return amount && MINUS_SIGN.test(text) ? -amount : amount;
}
