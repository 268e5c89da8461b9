import { LIMITS } from '../../validation/limits';
import { isDishType } from '../vocabulary/food';
import {
  CATEGORY_LABEL,
  DESCRIPTION,
  DESCRIPTION_MARKER,
  MARKET_PRICE,
  NOTICE_LINE,
  ORIGIN_LABEL,
  SENTENCE,
  SHARED_PRICE,
  SIZE_ONLY,
} from '../vocabulary/post';
import {
  endsWithFoodWord,
  hasFoodWord,
  isGroupHeading,
  isNonItemLabel,
  listItemNames,
  replaceSize,
  splitDescription,
  toDescription,
} from './itemNames';
import { hasLineMarker, LINE_MARKERS, parseOwnItemLine, readMarkedText, type ParsedMenuItem } from './postFormat';
import { readPostLine, type PostLine, type PricedLabel } from './readPostLine';

export type PostItems = {
  items: ParsedMenuItem[];
  /** The index of each item's line. */
  itemLineIndexes: number[];
  /** The lines that gave a name, a price, a closing quantity or a description. */
  usedLineIndexes: Set<number>;
};

type Line = PostLine & { text: string; lineIndex: number };

/** The dishes of one line, before they have a price. */
type DishLine = Pick<ParsedMenuItem, 'closingQty' | 'description'> & { names: string[]; lineIndexes: number[] };

type PostState = PostItems & {
  /** The lines since the last price whose own price may follow. */
  unpricedLines: DishLine[];
  /** A heading such as "4,000원 반찬", which covers the dishes below it. */
  group: {
    price: number;
    lineIndex: number;
    firstItemIndex: number;
    /** The first item after the latest blank line inside the group. */
    paragraphItemIndex: number | null;
  } | null;
  /** A size below a fee, such as "1kg 4,000원", does not belong to the dish above the fee. */
  isAfterFee: boolean;
};

function readDishLine(label: string, closingQty: number | null, lineIndex: number): DishLine {
  const { name, description } = splitDescription(label);
  return { names: listItemNames(name), closingQty, description, lineIndexes: [lineIndex] };
}

function addItems(
  state: PostState,
  { names, closingQty, description, lineIndexes }: DishLine,
  price: number,
  priceLineIndex: number,
): void {
  for (const name of names) {
    state.items.push({ name, price, closingQty, ...(description && { description }) });
    state.itemLineIndexes.push(lineIndexes[0] ?? priceLineIndex);
    for (const lineIndex of [...lineIndexes, priceLineIndex]) state.usedLineIndexes.add(lineIndex);
  }
}

/** Applies a line that only adds a field to the dish above it. */
function updateLastDish(
  state: PostState,
  lineIndex: number,
  { description, closingQty }: Partial<ParsedMenuItem>,
): void {
  const unpricedLine = state.unpricedLines.at(-1);
  const dish = unpricedLine ?? state.items.at(-1);
  const fullDescription = [dish?.description, description].filter(Boolean).join(' ');
  if (!dish || fullDescription.length > LIMITS.descriptionLength) return;
  if (description) dish.description = fullDescription;
  dish.closingQty = closingQty ?? dish.closingQty;
  if (unpricedLine) unpricedLine.lineIndexes.push(lineIndex);
  else state.usedLineIndexes.add(lineIndex);
}

/** A description is directly below its dish. Below a priced dish, it also needs a marker or a typical word. */
function isDescriptionLine(state: PostState, { text, trailingLabel: label, lineIndex }: Line): boolean {
  const unpricedLine = state.unpricedLines.at(-1);
  // Inside a group, a marker is the bullet of a dish.
  const looksLikeDescription =
    DESCRIPTION.test(label) || label.startsWith('(') || (!state.group && DESCRIPTION_MARKER.test(text));
  const isDish =
    !label.startsWith('(') && (endsWithFoodWord(label) || splitDescription(label).description !== undefined);
  if (isDish || isGroupHeading(label) || (NOTICE_LINE.test(text) && !DESCRIPTION.test(label))) return false;
  if (!unpricedLine) return looksLikeDescription && state.usedLineIndexes.has(lineIndex - 1);
  const isBelowDish = unpricedLine.lineIndexes.at(-1) === lineIndex - 1 && unpricedLine.names.some(hasFoodWord);
  // A single unknown word may be another dish.
  return isBelowDish && (looksLikeDescription || label.includes(' ') || SENTENCE.test(label));
}

function applyUnpricedLine(state: PostState, line: Line): void {
  const { trailingLabel: label, closingQty, lineIndex } = line;
  const { group, items } = state;
  if (label === '') {
    if (closingQty !== null) updateLastDish(state, lineIndex, { closingQty });
    else if (group && items.length > group.firstItemIndex) group.paragraphItemIndex = items.length;
    return;
  }
  if (isDescriptionLine(state, line))
    return updateLastDish(state, lineIndex, { description: toDescription(label), closingQty });
  // A blank line ends a group unless a dish follows, as in a double-spaced post.
  if (group?.paragraphItemIndex && (!endsWithFoodWord(label) || isGroupHeading(label))) state.group = null;
  if (SENTENCE.test(label) || isGroupHeading(label) || label.startsWith('(')) return;
  const dishLine = readDishLine(label, closingQty, lineIndex);
  if (state.group) addItems(state, dishLine, state.group.price, state.group.lineIndex);
  else state.unpricedLines.push(dishLine);
}

function isUnpricedDish(line: Line | undefined): boolean {
  return line?.pricedLabels.length === 0 && endsWithFoodWord(line.trailingLabel) && !SENTENCE.test(line.trailingLabel);
}

/** A price without a name before it belongs to the names after it, to the lines above or to the lines below. */
function applyUnnamedPrice(
  state: PostState,
  { label, price, closingQty }: PricedLabel,
  line: Line,
  nextLine: Line | undefined,
): void {
  const { lineIndex, text } = line;
  const trailingLabel = line.pricedLabels.length === 1 ? line.trailingLabel : '';
  const hasTrailingNames =
    !isGroupHeading(trailingLabel) && !SENTENCE.test(trailingLabel) && hasFoodWord(trailingLabel);
  if (hasTrailingNames && !trailingLabel.startsWith('(')) {
    return addItems(state, readDishLine(trailingLabel, closingQty, lineIndex), price, lineIndex);
  }

  const isShared = SHARED_PRICE.test(text);
  const isHeading = label !== '' || (trailingLabel !== '' && isGroupHeading(trailingLabel));
  const linesAbove = isShared
    ? state.unpricedLines.filter(({ names }) => names.some(endsWithFoodWord))
    : state.unpricedLines.slice(-1).filter(({ names }) => !isHeading || names.filter(hasFoodWord).length > 1);
  for (const dishLine of linesAbove)
    addItems(state, { ...dishLine, closingQty: closingQty ?? dishLine.closingQty }, price, lineIndex);
  if (linesAbove.length > 0) return;

  const paragraphItems = state.items.slice(state.group?.paragraphItemIndex ?? Infinity);
  if (isShared && paragraphItems.length > 0 && !isUnpricedDish(nextLine)) {
    // The paragraph above has its own price below it, so the earlier heading did not cover it.
    for (const item of paragraphItems) item.price = price;
    state.usedLineIndexes.add(lineIndex);
    state.group = null;
  } else {
    state.group = { price, lineIndex, firstItemIndex: state.items.length, paragraphItemIndex: null };
  }
}

/** "김치 9,000원" and "이유식 4,800원" are headings only above dishes without a price. */
function isPriceHeading(label: string, nextLines: Line[]): boolean {
  const [isAboveDish = false, isAboveSecondDish = false] = nextLines.map(isUnpricedDish);
  if (isGroupHeading(label)) return !hasFoodWord(label) || isAboveDish;
  const isGeneric =
    !hasFoodWord(label) || isDishType(label) || nextLines.every(({ trailingLabel }) => trailingLabel.endsWith(label));
  return isAboveDish && (CATEGORY_LABEL.test(label) || (isAboveSecondDish && isGeneric));
}

function applyPricedLine(state: PostState, line: Line, nextLines: Line[]): void {
  const { pricedLabels, trailingLabel, lineIndex } = line;
  let isFeeLine = false;
  let endsWithNamedItem = false;
  for (const pricedLabel of pricedLabels) {
    const { label, price, closingQty } = pricedLabel;
    // In "배달비 중동 2,000원 상동 3,000원" the second amount is a fee too.
    isFeeLine ||= isNonItemLabel(label) && !isGroupHeading(label);
    const isDetachedSize = state.isAfterFee && state.unpricedLines.length === 0 && SIZE_ONLY.test(label);
    state.isAfterFee = isDetachedSize || (isFeeLine && !hasFoodWord(label));
    endsWithNamedItem = false;
    if (state.isAfterFee) continue;
    const unpricedLine = state.unpricedLines.at(-1);
    const sizedName = unpricedLine?.names[0] ?? state.items.at(-1)?.name;
    if (SIZE_ONLY.test(label) && sizedName && !isGroupHeading(label)) {
      const names = [replaceSize(sizedName, label).slice(0, LIMITS.nameLength)];
      addItems(state, { lineIndexes: [], ...unpricedLine, names, closingQty }, price, lineIndex);
    } else if (isPriceHeading(label, nextLines)) {
      applyUnnamedPrice(state, pricedLabel, line, nextLines[0]);
    } else {
      addItems(state, readDishLine(label, closingQty, lineIndex), price, lineIndex);
      endsWithNamedItem = state.usedLineIndexes.has(lineIndex);
    }
    state.unpricedLines = [];
  }
  if (endsWithNamedItem) updateLastDish(state, lineIndex, { description: toDescription(trailingLabel) });
}

/** Returns false for a line that the app did not write, which someone added to its post. */
function applyOwnLine(state: PostState, text: string, lineIndex: number): boolean {
  const item = parseOwnItemLine(text);
  const description = readMarkedText(text, LINE_MARKERS.description);
  if (item) {
    state.unpricedLines = [];
    addItems(state, { names: [item.name], closingQty: item.closingQty, lineIndexes: [] }, item.price, lineIndex);
  }
  if (description) updateLastDish(state, lineIndex, { description });
  const origin = readMarkedText(text, LINE_MARKERS.origin)?.replace(ORIGIN_LABEL, '');
  const lastItem = state.items.at(-1);
  if (origin && lastItem) lastItem.origin = origin.slice(0, LIMITS.descriptionLength);
  return item !== null || hasLineMarker(text);
}

export function readPostItems(texts: string[], isOwnFormat: boolean): PostItems {
  const state: PostState = {
    items: [],
    itemLineIndexes: [],
    usedLineIndexes: new Set(),
    unpricedLines: [],
    group: null,
    isAfterFee: false,
  };
  const lines = texts.map((text, lineIndex) => ({ ...readPostLine(text.replace(MARKET_PRICE, '')), text, lineIndex }));
  for (const line of lines) {
    const { text, lineIndex, pricedLabels } = line;
    if (isOwnFormat && applyOwnLine(state, text, lineIndex)) continue;
    const hasMarketPrice = MARKET_PRICE.test(text);
    if (pricedLabels.length > 0) applyPricedLine(state, line, lines.slice(lineIndex + 1, lineIndex + 3));
    else if (!hasMarketPrice) applyUnpricedLine(state, line);
    // "갈비찜 시가" gives no item, so the owner must see its line.
    if (hasMarketPrice) state.usedLineIndexes.delete(lineIndex);
  }
  return state;
}
