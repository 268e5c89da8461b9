import { LIMITS } from '../../validation/limits';
import { joinPatterns, type Span } from '../text/patterns';
import { parseGroupedNumber } from './postFormat';

export type Price = Span & { amount: number };

const SINO_KOREAN_DIGITS = '일이삼사오육칠팔구';
const MULTIPLIERS: Record<string, number> = { 만: 10_000, 천: 1000, 백: 100 };

const NUMBER = joinPatterns(
  [
    // 1만2천원, 만이천원, 오천원, 1만 2000원
    /(?:\d{1,3}(?:\.\d{1,2})?|[일이삼사오육칠팔구])?[만천백](?: ?[\d일이삼사오육칠팔구]?[천백]){0,2}(?: ?\d,?\d{2,3})? ?원/,
    // 5천, 1만2천, 1.2만, 만오천
    /(?:\d{1,3}(?:\.\d{1,2})?[만천]|만(?=.천)|[이삼사오육칠팔구]천(?=.백|\s*$))(?: ?[\d일이삼사오육칠팔구][천백]){0,2}(?![가-힣])/,
    // 7,000원, ₩7000, 5.000, 5.0, 5k
    /(?:[₩\\] ?|krw ?)?(?:\d{1,3}(?:(?:[,.]|, (?=\d00))\d{3}){1,2}(?!\d)|\d{1,2}[.,]\d{1,2}(?!\d)|\d+)(?: ?(?:원|won\b|krw\b|₩(?!\d))|k\b)?/,
  ],
  'gi',
);
const CURRENCY = /[원₩\\]|won|krw/i;
const MEASURE_UNIT = /^(?: ?(?:kg|g|ml|l|cc|cm|kcal|%)(?![a-z])|그램|키로|리터|미리|인분|개|팩|호|동|년|번)/i;
const MIN_BARE_PRICE = 500;

function parseKoreanAmount(text: string): number {
  const digits = text
    .replace(/[, 원]/g, '')
    .replace(/[일이삼사오육칠팔구]/g, (digit) => String(SINO_KOREAN_DIGITS.indexOf(digit) + 1));
  const terms = digits.match(/[\d.]*[만천백]|\d+/g) ?? [];
  return Math.round(terms.reduce((sum, term) => sum + (parseFloat(term) || 1) * (MULTIPLIERS[term.slice(-1)] ?? 1), 0));
}

/** Returns null for a number that is not written like a price. */
function parseAmount(text: string): number | null {
  if (/[만천백]/.test(text)) return parseKoreanAmount(text);
  // Shops write thousands as "5.0", "4,5" or "5k".
  const thousands = /^\D*(\d{1,2}[.,]\d{1,2}(?!\d)|\d{1,3}(?=k$))/i.exec(text)?.[1];
  if (thousands) return Math.round(Number(thousands.replace(',', '.')) * 1000);
  const amount = parseGroupedNumber(text);
  return CURRENCY.test(text) || (amount >= MIN_BARE_PRICE && amount % 10 === 0) ? amount : null;
}

export function findPrices(line: string): Price[] {
  return [...line.matchAll(NUMBER)].flatMap(({ 0: text, index: start }) => {
    const end = start + text.length;
    const isMeasure = !CURRENCY.test(text) && MEASURE_UNIT.test(line.slice(end, end + ' kcal '.length));
    const amount = isMeasure ? null : parseAmount(text);
    return amount === null || amount > LIMITS.amount ? [] : { amount, start, end };
  });
}
