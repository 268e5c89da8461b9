import {
  LIST_NUMBER,
  NON_PRICE_NUMBER,
  NON_PRICE_SUFFIX,
  SIZE_LIST,
  STOCK_LIMIT,
  TRAILING_COUNT,
} from '../vocabulary/post';
import { findPrices } from './findPrices';
import { cleanLabel } from './itemNames';

/** A price with the text before it. */
export type PricedLabel = { label: string; price: number; closingQty: number | null };

export type PostLine = {
  pricedLabels: PricedLabel[];
  /** The text after the last price, or the whole line when it has none. */
  trailingLabel: string;
  /** The closing quantity on a line without a price. */
  closingQty: number | null;
};

type LabelWithAmounts = Omit<PricedLabel, 'price'> & { amounts: number[] };
type StockLimit = { start: number; qty: number };

const NUMBER_SYMBOL = /[①-⑳❶-❿➀-➓]|\d\uFE0F?\u20E3/g;
/** Bracketed text after a price describes that item, not the next one. */
const LEADING_NOTE = /^ *\([^()]*\)(?= *[^ ])/;

function normalizeLine(line: string): string {
  return line
    .replace(NUMBER_SYMBOL, ' ')
    .replace(/ㆍ/g, '·')
    .normalize('NFKC')
    .replace(NON_PRICE_NUMBER, ' ')
    .replace(LIST_NUMBER, '');
}

function findStockLimits(line: string): StockLimit[] {
  return [...line.matchAll(STOCK_LIMIT)].map((match) => ({
    start: match.index,
    qty: Number(match.slice(1).find(Boolean)),
  }));
}

/** Several amounts after one name are the prices of its listed sizes, or else a price and its lower sale price. */
function resolveAmounts({ label, amounts, closingQty }: LabelWithAmounts): PricedLabel[] {
  const sizes = SIZE_LIST.exec(label)?.[1]?.split(/[/,] ?/) ?? [];
  if (sizes.length === amounts.length) {
    return amounts.map((price, sizeIndex) => ({
      label: label.replace(SIZE_LIST, `(${sizes[sizeIndex]})`),
      price,
      closingQty,
    }));
  }
  return [{ label, price: amounts.reduce((lowest, amount) => Math.min(lowest, amount)), closingQty }];
}

/** Splits a line at its prices. A stock limit belongs to the nearest name before it. */
export function readPostLine(originalLine: string): PostLine {
  const normalizedLine = normalizeLine(originalLine);
  const pendingLimits = findStockLimits(normalizedLine).reverse();
  const line = normalizedLine.replace(STOCK_LIMIT, (limit) => ' '.repeat(limit.length));
  const pricedLabels: LabelWithAmounts[] = [];
  const assignLimits = (end: number): void => {
    const previous = pricedLabels.at(-1);
    while (previous && (pendingLimits.at(-1)?.start ?? end) < end)
      previous.closingQty = pendingLimits.pop()?.qty ?? null;
  };

  let labelStart = 0;
  for (const { amount, start, end } of findPrices(line)) {
    const text = line.slice(labelStart, start);
    const previous = pricedLabels.at(-1);
    const label = cleanLabel(previous ? text.replace(LEADING_NOTE, '').replace(LIST_NUMBER, '') : text);
    assignLimits(labelStart + text.search(/[가-힣a-z]|$/i));
    labelStart = end;
    if (NON_PRICE_SUFFIX.test(line.slice(end, end + ' minimum '.length))) continue;
    if (previous && label === '') previous.amounts.push(amount);
    else pricedLabels.push({ label, amounts: [amount], closingQty: null });
  }
  assignLimits(line.length);

  const trailingText = line.slice(labelStart);
  const last = pricedLabels.at(-1);
  const trailingCount = Number(TRAILING_COUNT.exec(trailingText)?.[1] ?? 0);
  // "7,000원 / 1팩" gives the unit of the price, not a stock of one.
  if (last && trailingCount > 1) last.closingQty ??= trailingCount;
  return {
    pricedLabels: pricedLabels.flatMap(resolveAmounts),
    trailingLabel: cleanLabel(trailingText),
    closingQty: pendingLimits[0]?.qty ?? null,
  };
}
