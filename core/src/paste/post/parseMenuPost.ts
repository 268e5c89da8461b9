import { LIMITS } from '../../validation/limits';
import { normalizeSingleLine, normalizeText } from '../../validation/normalizeText';
import { isDishType } from '../vocabulary/food';
import { CATEGORY_LABEL, GROUP_HEADING, SENTENCE, SIZE_ONLY } from '../vocabulary/post';
import { endsWithFoodWord, hasFoodWord, isNonItemLabel, listItemNames, replaceSize } from './itemNames';
import { hasLineMarker, isOwnPost, parseOwnItemLine, type ParsedMenuItem } from './postFormat';
import { readPostLine, type PostLine, type PricedLabel } from './readPostLine';

type PostState = {
  items: ParsedMenuItem[];
  /** Names whose price may follow on a later line. */
  unpriced: { names: string[]; closingQty: number | null } | null;
  /** The price of a heading such as "4,000원 반찬", which covers the dishes below it. */
  group: { price: number; hasItems: boolean; isAfterBlankLine: boolean } | null;
  /** A size below a fee, such as "3팩 10,000원", does not belong to the dish above the fee. */
  isAfterFee: boolean;
};

function addItems(state: PostState, names: string[], price: number, closingQty: number | null): void {
  for (const name of names) state.items.push({ name, price, closingQty });
}

function applyUnpricedLine(state: PostState, { trailingLabel: label, closingQty }: PostLine): void {
  if (label === '') {
    const limitedEntry = state.unpriced ?? state.items.at(-1);
    if (closingQty !== null && limitedEntry) limitedEntry.closingQty = closingQty;
    else if (state.group?.hasItems) state.group.isAfterBlankLine = true;
    return;
  }
  // A blank line ends a group unless a dish follows, as in a double-spaced post.
  if (state.group?.isAfterBlankLine && (!endsWithFoodWord(label) || GROUP_HEADING.test(label))) state.group = null;
  if (SENTENCE.test(label) || GROUP_HEADING.test(label) || label.startsWith('(')) return;
  const names = listItemNames(label);
  if (state.group) {
    addItems(state, names, state.group.price, closingQty);
    state.group.hasItems = true;
  } else if (!state.unpriced?.names.some(hasFoodWord) || endsWithFoodWord(label)) {
    // A line between a dish and its price that does not end in a dish name is a description.
    state.unpriced = { names, closingQty };
  }
}

/** A price without a name before it belongs to the names after it, to the line above or to the lines below. */
function applyUnnamedPrice(state: PostState, { label, price, closingQty }: PricedLabel, trailingLabel: string): void {
  const hasTrailingNames =
    !GROUP_HEADING.test(trailingLabel) && !SENTENCE.test(trailingLabel) && hasFoodWord(trailingLabel);
  const isHeading = label !== '' || (trailingLabel !== '' && GROUP_HEADING.test(trailingLabel));
  const { unpriced } = state;
  if (hasTrailingNames && !trailingLabel.startsWith('(')) {
    addItems(state, listItemNames(trailingLabel), price, closingQty);
  } else if (unpriced && (!isHeading || unpriced.names.filter(hasFoodWord).length > 1)) {
    addItems(state, unpriced.names, price, closingQty ?? unpriced.closingQty);
  } else {
    state.group = { price, hasItems: false, isAfterBlankLine: false };
  }
}

function isUnpricedDish({ pricedLabels, trailingLabel }: PostLine): boolean {
  return pricedLabels.length === 0 && endsWithFoodWord(trailingLabel) && !SENTENCE.test(trailingLabel);
}

/** "김치 9,000원" and "이유식 4,800원" are headings only above dishes without a price. */
function isPriceHeading(label: string, nextLines: PostLine[]): boolean {
  const [isAboveDish = false, isAboveSecondDish = false] = nextLines.map(isUnpricedDish);
  if (GROUP_HEADING.test(label)) return !hasFoodWord(label) || isAboveDish;
  const isGeneric =
    !hasFoodWord(label) || isDishType(label) || nextLines.every(({ trailingLabel }) => trailingLabel.endsWith(label));
  return isAboveDish && (CATEGORY_LABEL.test(label) || (isAboveSecondDish && isGeneric));
}

function applyPricedLine(state: PostState, { pricedLabels, trailingLabel }: PostLine, nextLines: PostLine[]): void {
  let isFeeLine = false;
  for (const pricedLabel of pricedLabels) {
    const { label, price, closingQty } = pricedLabel;
    // In "배달비 중동 2,000원 상동 3,000원" the second amount is a fee too.
    isFeeLine ||= isNonItemLabel(label);
    const isDetachedSize = state.isAfterFee && state.unpriced === null && SIZE_ONLY.test(label);
    state.isAfterFee = isDetachedSize || (isFeeLine && !hasFoodWord(label));
    if (state.isAfterFee) continue;
    const sizedName = state.unpriced?.names[0] ?? state.items.at(-1)?.name;
    if (SIZE_ONLY.test(label) && sizedName && !GROUP_HEADING.test(label)) {
      addItems(state, [replaceSize(sizedName, label).slice(0, LIMITS.nameLength)], price, closingQty);
    } else if (isPriceHeading(label, nextLines)) {
      applyUnnamedPrice(state, pricedLabel, pricedLabels.length === 1 ? trailingLabel : '');
    } else {
      addItems(state, listItemNames(label), price, closingQty);
    }
    state.unpriced = null;
  }
}

/** Reads the items of a shop's menu post. For a sale price, `price` is the reduced one. */
export function parseMenuPost(text: string): { items: ParsedMenuItem[] } {
  const post = normalizeText(text);
  const isOwnFormat = isOwnPost(post);
  const state: PostState = { items: [], unpriced: null, group: null, isAfterFee: false };
  const lines = post
    .split('\n')
    .map(normalizeSingleLine)
    .filter((line) => !(isOwnFormat && hasLineMarker(line)));
  const postLines = lines.map(readPostLine);
  postLines.forEach((postLine, lineIndex) => {
    const ownItem = isOwnFormat ? parseOwnItemLine(lines[lineIndex] ?? '') : null;
    if (ownItem) state.items.push(ownItem);
    else if (postLine.pricedLabels.length > 0)
      applyPricedLine(state, postLine, postLines.slice(lineIndex + 1, lineIndex + 3));
    else applyUnpricedLine(state, postLine);
  });
  return { items: state.items };
}
