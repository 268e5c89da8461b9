import { BUNDLE_COUNT, PACK_SIZE_LABEL } from '../vocabulary/post';
import { findPrices } from './findPrices';
import { cleanLabel, hasFoodWord, isGroupHeading, listItemNames } from './itemNames';
import type { ParsedBundle, ParsedMenuItem } from './postFormat';

/** "3팩 10,000원". `label` is the text before it, and remainingText is what its line says besides. */
export type BundleOffer = { qty: number; price: number; label: string; remainingText: string };

/** "동그랑땡 3팩 10,000원" is an item and "만두 5개 4,000원 10개 7,000원" has two sizes, so neither is an offer. */
export function readBundleOffer(line: string): BundleOffer | null {
  const prices = findPrices(line);
  for (const [priceIndex, { amount, start, end }] of prices.entries()) {
    const labelStart = prices[priceIndex - 1]?.end ?? 0;
    const count = BUNDLE_COUNT.exec(line.slice(labelStart, start));
    if (!count) continue;
    const precedingText = line.slice(0, labelStart);
    const label = cleanLabel(line.slice(labelStart, labelStart + count.index));
    const isOneDish = hasFoodWord(label) && !isGroupHeading(label) && listItemNames(label).length === 1;
    if (isOneDish || PACK_SIZE_LABEL.test(precedingText)) return null;
    const remainingText = prices.length > 1 ? `${priceIndex === 0 ? label : precedingText} ${line.slice(end)}` : '';
    return { qty: Number(count[1]), price: amount, label, remainingText };
  }
  return null;
}

/**
 * Chooses the items of an offer: those that it names, or else those of its line or paragraph, or else the cheapest
 * that it makes cheaper. nearbyIndexes are the indexes of that line's or paragraph's items.
 */
export function resolveBundle(
  { qty, price, label }: BundleOffer,
  items: ParsedMenuItem[],
  nearbyIndexes: number[],
): ParsedBundle {
  const candidates = items
    .map((item, itemIndex) => ({ ...item, itemIndex }))
    .filter((item) => item.price < price && item.price * qty > price);
  const words = label.split(/[^가-힣a-z]+|류/i).filter(hasFoodWord);
  const lowestPrice = candidates.reduce((lowest, item) => Math.min(lowest, item.price), Infinity);
  const scopes = [
    candidates.filter(({ name }) => words.some((word) => name.includes(word))),
    // A discount of more than one unit is not plausible for an item that the offer does not name.
    candidates.filter((item) => nearbyIndexes.includes(item.itemIndex) && item.price * (qty - 1) <= price),
    candidates.filter((item) => item.price === lowestPrice),
  ];
  return { qty, price, itemIndexes: scopes.find((scope) => scope.length > 0)?.map(({ itemIndex }) => itemIndex) ?? [] };
}
