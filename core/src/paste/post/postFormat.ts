/** The layout of the posts that the app writes, shared by the code that writes them and the code that reads them. */

export type ParsedMenuItem = {
  name: string;
  price: number;
  closingQty: number | null;
  description?: string;
  category?: string;
  origin?: string;
};
/** itemIndexes refer to the post's `items`. */
export type ParsedBundle = { qty: number; price: number; itemIndexes: number[] };
/** timeOfDay is HH:mm, daysBefore days before the menu's date. */
export type ParsedCutoff = { timeOfDay: string; daysBefore: number };

export type ParsedMenuPost = {
  items: ParsedMenuItem[];
  /** The post counts what is left, so its quantities are closing quantities only for items that have no orders yet. */
  hasRemainingQtys: boolean;
  bundles: ParsedBundle[];
  notice: string | null;
  cutoff: ParsedCutoff | null;
  /** The lines with text that none of the other fields has. */
  unusedLines: string[];
};

/** Every line that is not an item starts with a marker, so a notice such as "잡채 500원 할인" is never read as one. */
export const LINE_MARKERS = {
  title: '🍱',
  category: '■',
  description: '└',
  origin: '🌾',
  bundle: '🎁',
  notice: '📢',
  schedule: '⏰',
  link: '👉',
};
export const PRICE_SEPARATOR = ' — ';
export const ORIGIN_LABELS = { en: 'Origin', ko: '원산지' };
export const LINK_LABELS = { en: 'Order here', ko: '주문하기' };
export const AVAILABILITY_HEADLINES = { en: 'Still available', ko: '아직 주문할 수 있어요' };

const BUNDLE_LINE = /(\d+)(?:개| for) ([\d,]+)(?:원| won): (.+)$/;
const LINK_LINE = new RegExp(`${LINE_MARKERS.link} (?:${Object.values(LINK_LABELS).join('|')}): \\S`);
const ITEM_NUMBER = /^\d+\. /;
const PRICE_AND_STOCK = /^(?:[\d,]+(?:원| won) → )?([\d,]+)(?:원| won)(?: \(\D*([\d,]+)\D*\))?(?: \[.+\])?$/;

export function isOwnPost(text: string): boolean {
  return LINK_LINE.test(text);
}

export function isAvailabilityPost(text: string): boolean {
  const lines = text.split('\n');
  return Object.values(AVAILABILITY_HEADLINES).some((headline) => lines.includes(`${LINE_MARKERS.notice} ${headline}`));
}

/** Returns the text after `marker`, or null when the line has another marker or none. */
export function readMarkedText(line: string, marker: string): string | null {
  return line.startsWith(marker) ? line.slice(marker.length).trim() : null;
}

export function hasLineMarker(line: string): boolean {
  return Object.values(LINE_MARKERS).some((marker) => line.startsWith(marker));
}

export function parseGroupedNumber(digits: string): number {
  return Number(digits.replace(/\D/g, ''));
}

/** The name is everything before the last PRICE_SEPARATOR, so it may contain any character. */
export function parseOwnItemLine(line: string): ParsedMenuItem | null {
  const itemNumber = ITEM_NUMBER.exec(line)?.[0];
  const nameEnd = line.lastIndexOf(PRICE_SEPARATOR);
  if (!itemNumber || nameEnd <= itemNumber.length) return null;
  const [, price, closingQty] = PRICE_AND_STOCK.exec(line.slice(nameEnd + PRICE_SEPARATOR.length)) ?? [];
  if (!price) return null;
  return {
    name: line.slice(itemNumber.length, nameEnd),
    price: parseGroupedNumber(price),
    closingQty: closingQty ? parseGroupedNumber(closingQty) : null,
  };
}

/** The line lists its items in menu order. They are matched one by one, because a name may contain a comma. */
export function parseOwnBundleLine(line: string, items: ParsedMenuItem[]): ParsedBundle | null {
  const [, qty, price, names] = BUNDLE_LINE.exec(line) ?? [];
  if (!qty || !price) return null;
  const itemIndexes: number[] = [];
  let remainingNames = `${names}, `;
  for (const [itemIndex, { name }] of items.entries()) {
    if (!remainingNames.startsWith(`${name}, `)) continue;
    itemIndexes.push(itemIndex);
    remainingNames = remainingNames.slice(`${name}, `.length);
  }
  return { qty: Number(qty), price: parseGroupedNumber(price), itemIndexes };
}
