import { LIMITS } from '../../validation/limits';
import { normalizeSingleLine, normalizeText } from '../../validation/normalizeText';
import { NOTICE_LINE, REMAINING_STOCK } from '../vocabulary/post';
import { findPrices } from './findPrices';
import { readBundleOffer, resolveBundle, type BundleOffer } from './postBundles';
import { applyCategories } from './postCategories';
import { readCutoff } from './postCutoff';
import {
  hasLineMarker,
  isAvailabilityPost,
  isOwnPost,
  LINE_MARKERS,
  parseOwnBundleLine,
  readMarkedText,
  type ParsedBundle,
  type ParsedMenuPost,
} from './postFormat';
import { applyOrigins, listOriginNoteIndexes } from './postOrigins';
import { readPostItems, type PostItems } from './readPostItems';

/** Returns the indexes of the items on the line at lineIndex, or else of those in its paragraph. */
function listNearbyItemIndexes(lines: string[], lineIndex: number, { itemLineIndexes }: PostItems): number[] {
  const listItemsBetween = (first: number, last: number): number[] =>
    itemLineIndexes.flatMap((itemLine, itemIndex) => (itemLine >= first && itemLine <= last ? itemIndex : []));
  const lineItems = listItemsBetween(lineIndex, lineIndex);
  return lineItems.length > 0
    ? lineItems
    : listItemsBetween(lines.lastIndexOf('', lineIndex), [...lines, ''].indexOf('', lineIndex));
}

/** Adds `bundle` without the items that an earlier bundle has. Returns whether any item was left. */
function addBundle({ bundles }: ParsedMenuPost, bundle: ParsedBundle | null): boolean {
  const bundledIndexes = new Set(bundles.flatMap(({ itemIndexes }) => itemIndexes));
  const itemIndexes = bundle?.itemIndexes.filter((itemIndex) => !bundledIndexes.has(itemIndex)) ?? [];
  if (bundle && itemIndexes.length > 0) bundles.push({ ...bundle, itemIndexes });
  return itemIndexes.length > 0;
}

/** Returns false when the notice has no room for `text`. */
function addNotice(post: ParsedMenuPost, text: string): boolean {
  const notice = post.notice === null ? text : `${post.notice}\n${text}`;
  if (notice.length <= LIMITS.memoLength) post.notice = notice;
  return post.notice === notice;
}

/** Reads a marked line of the app's own post. Returns whether it was used, or has nothing to use. */
function applyMarkedLine(post: ParsedMenuPost, line: string, title: string): boolean {
  const notice = readMarkedText(line, LINE_MARKERS.notice);
  if (notice !== null) return isAvailabilityPost(line) || addNotice(post, notice);
  if (line.startsWith(LINE_MARKERS.bundle)) return addBundle(post, parseOwnBundleLine(line, post.items));
  if (!line.startsWith(LINE_MARKERS.schedule)) return true;
  const reading = readCutoff(line, title);
  post.cutoff ??= reading?.cutoff ?? null;
  return reading !== null;
}

/** Reads the cutoff and the notice from a line without items. Returns whether all of the line was used. */
function applyFreeTextLine(post: ParsedMenuPost, line: string, title: string): boolean {
  const reading = post.cutoff ? null : readCutoff(line, title);
  post.cutoff ??= reading?.cutoff ?? null;
  const isOnlyCutoff = reading?.remainingText === '' && findPrices(line.replace(/\d+:\d\d/, '')).length === 0;
  return isOnlyCutoff || (NOTICE_LINE.test(line) && addNotice(post, reading?.remainingText || line));
}

/** Reads a shop's menu post. For a sale price, `price` is the reduced one. */
export function parseMenuPost(text: string): ParsedMenuPost {
  const normalizedText = normalizeText(text);
  const isOwnFormat = isOwnPost(normalizedText);
  const lines = normalizedText.split('\n').map(normalizeSingleLine);
  const [title = ''] = lines;
  const offers = lines.map((line): BundleOffer | null => (isOwnFormat ? null : readBundleOffer(line)));
  const originNoteIndexes = listOriginNoteIndexes(isOwnFormat ? [] : lines);
  const itemLines = lines.map((line, lineIndex) =>
    originNoteIndexes.has(lineIndex) ? '' : (offers[lineIndex]?.remainingText ?? line),
  );
  const postItems = readPostItems(itemLines, isOwnFormat);
  applyCategories(postItems, itemLines, isOwnFormat);
  if (!isOwnFormat)
    applyOrigins(
      postItems.items,
      lines.filter((_, lineIndex) => originNoteIndexes.has(lineIndex)),
    );
  const isAvailability = isOwnFormat && isAvailabilityPost(normalizedText);
  const post: ParsedMenuPost = {
    items: postItems.items.map((item) => (isAvailability ? { ...item, closingQty: null } : item)),
    hasRemainingQtys: !isOwnFormat && REMAINING_STOCK.test(normalizedText),
    bundles: [],
    notice: null,
    cutoff: null,
    unusedLines: [],
  };

  // Resolving an offer reads every item, so only as many are tried as a menu can hold.
  const triedOffers = new Set(offers.filter(Boolean).slice(0, LIMITS.bundlesPerMenu));

  function applyLine(line: string, lineIndex: number): boolean {
    if (originNoteIndexes.has(lineIndex)) return addNotice(post, line);
    const offer = offers[lineIndex];
    if (offer) {
      if (!triedOffers.has(offer)) return false;
      return addBundle(post, resolveBundle(offer, post.items, listNearbyItemIndexes(lines, lineIndex, postItems)));
    }
    if (!/[가-힣a-z\d]/i.test(line) || postItems.usedLineIndexes.has(lineIndex)) return true;
    return isOwnFormat && hasLineMarker(line)
      ? applyMarkedLine(post, line, title)
      : applyFreeTextLine(post, line, title);
  }

  lines.forEach((line, lineIndex) => {
    if (!applyLine(line, lineIndex)) post.unusedLines.push(line);
  });
  return post;
}
