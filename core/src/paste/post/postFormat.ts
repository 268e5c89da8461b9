/** The layout of the posts that the app writes, shared by the code that writes them and the code that reads them. */

export type ParsedMenuItem = { name: string; price: number; closingQty: number | null };

/** Every line that is not an item starts with a marker, so a notice such as "잡채 500원 할인" is never read as one. */
export const LINE_MARKERS = { title: '🍱', description: '└', notice: '📢', schedule: '⏰', link: '👉' };
export const PRICE_SEPARATOR = ' — ';
export const LINK_LABELS = { en: 'Order here', ko: '주문하기' };

const LINK_LINE = new RegExp(`${LINE_MARKERS.link} (?:${Object.values(LINK_LABELS).join('|')}): \\S`);
const ITEM_NUMBER = /^\d+\. /;
const PRICE_AND_STOCK = /^(?:[\d,]+(?:원| won) → )?([\d,]+)(?:원| won)(?: \(\D*([\d,]+)\D*\))?(?: \[.+\])?$/;

export function isOwnPost(text: string): boolean {
  return LINK_LINE.test(text);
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
