import { isDigit, isLatinLetter, isSyllable } from '../text/hangul';
import { findMatchEnd, matchAt } from '../text/patterns';
import { isFoodName, isKnownFood } from '../vocabulary/food';
import { NOUN_END, PARTICLE, STOP_WORDS } from '../vocabulary/grammar';
import { NAME_CHARACTER, type MenuIndex } from './menuIndex';
import { readQuantity } from './readQuantity';
import { findCorrectedKeys } from './similarItems';
import type { DishToken, IndexedItem } from './types';
import { readVariant } from './variants';

/** foldedText is `text` with foldSyllables applied, so both have the same offsets. */
export type Scan = { text: string; foldedText: string; index: MenuIndex };
type KeyMatch = { key: string; end: number };

const WORD_END = new RegExp(NOUN_END, 'y');
const PLURAL_SUFFIX = /e?s(?![a-z])/y;
const MAX_GAP_LENGTH = 3;
const MAX_NOUN_LENGTH = 14;
const MAX_MISSPELLED_WORDS = 3;

/** Returns the index keys that the text spells from `start`, longest first. Spaces and symbols are skipped. */
function listKeyMatches({ foldedText, index }: Scan, start: number): KeyMatch[] {
  const matches: KeyMatch[] = [];
  let key = '';
  let gapLength = 0;
  for (let offset = start; offset < foldedText.length; offset++) {
    const character = foldedText.charAt(offset);
    if (!NAME_CHARACTER.test(character)) {
      if (key === '' || character === '\n' || ++gapLength > MAX_GAP_LENGTH) break;
      continue;
    }
    key += character;
    gapLength = 0;
    if (!index.keyPrefixes.has(key)) break;
    if (index.itemsByKey.has(key)) matches.unshift({ key, end: offset + 1 });
  }
  return matches;
}

function getNamedItems(index: MenuIndex, key: string): IndexedItem[] | undefined {
  return index.itemsByFullName.get(key) ?? index.itemsByBaseName.get(key) ?? index.itemsByAlias.get(key);
}

export function findItemEnd(scan: Scan, start: number): number {
  return listKeyMatches(scan, start).find(({ key }) => key.length > 1)?.end ?? start;
}

export function isItemStart(scan: Scan, start: number): boolean {
  return findItemEnd(scan, start) > start;
}

export function isFullNameStart(scan: Scan, start: number): boolean {
  return listKeyMatches(scan, start).some(({ key }) => key.length > 1 && getNamedItems(scan.index, key));
}

export function isQuantityStart(scan: Scan, start: number): boolean {
  return readQuantity(scan.text, start, (offset) => findItemEnd(scan, offset)) !== null;
}

/** Returns true when a noun can end at `end`: 잡채 ends in "잡채두개" and "잡채랑", but not in "잡채밥". */
export function isNounEnd(scan: Scan, end: number): boolean {
  const { text } = scan;
  const [lastCharacter, nextCharacter] = [text.charAt(end - 1), text.charAt(end)];
  if (isLatinLetter(lastCharacter)) return !isLatinLetter(nextCharacter) || matchAt(/x\d/y, text, end) !== null;
  if (isDigit(lastCharacter) && isDigit(nextCharacter)) return false;
  if (matchAt(WORD_END, text, end) || isQuantityStart(scan, end) || readVariant(text, end)) return true;
  const particleEnd = findMatchEnd(PARTICLE, text, end);
  return particleEnd !== null && (isQuantityStart(scan, particleEnd) || isItemStart(scan, particleEnd));
}

function createDishToken(scan: Scan, start: number, end: number, match: DishToken['match'], keys: string[]): DishToken {
  const { text, index } = scan;
  const collectItems = (getItems: (key: string) => IndexedItem[] | undefined): IndexedItem[] => {
    const groups = keys.map((key) => getItems(key) ?? []);
    return groups.length > 1 ? [...new Set(groups.flat())] : (groups[0] ?? []);
  };
  const items = collectItems((key) => getNamedItems(index, key) ?? index.itemsByKey.get(key));
  const relatedItems = collectItems((key) => index.itemsByKey.get(key));
  return { type: 'dish', match, items, relatedItems, text: text.slice(start, end), start, end };
}

/** Reads the longest item name or abbreviation. */
export function readListedDish(scan: Scan, start: number): DishToken | null {
  for (const { key, end: keyEnd } of listKeyMatches(scan, start)) {
    // One syllable must be spelled exactly: the 같 of 같이 only sounds like 갓.
    if (key.length === 1 && !scan.index.itemsByKey.get(key)?.[0]?.fullName.includes(scan.text.charAt(start))) continue;
    const end = findMatchEnd(PLURAL_SUFFIX, scan.text, keyEnd) ?? keyEnd;
    if (getNamedItems(scan.index, key)) {
      if (isNounEnd(scan, end) || isFullNameStart(scan, end)) return createDishToken(scan, start, end, 'exact', [key]);
    } else if (isNounEnd(scan, end) && !/[,/.]/.test(scan.text.slice(start, end))) {
      return createDishToken(scan, start, end, 'partial', [key]);
    }
  }
  return null;
}

/** Returns the offsets, in ascending order, at which a noun that starts at `start` can end. */
function listNounEnds(scan: Scan, start: number): number[] {
  const isSameScript = isSyllable(scan.text.charAt(start)) ? isSyllable : isLatinLetter;
  const ends: number[] = [];
  for (let end = start + 1; end <= start + MAX_NOUN_LENGTH && isSameScript(scan.text.charAt(end - 1)); end++) {
    if (isNounEnd(scan, end)) ends.push(end);
  }
  return ends;
}

/** Returns the ends of the phrases of one or more nouns from `start`, longest first. */
function listPhraseEnds(scan: Scan, start: number): number[] {
  const ends: number[] = [];
  let wordStart = start;
  while (ends.length < MAX_MISSPELLED_WORDS) {
    const end = listNounEnds(scan, wordStart).find((nounEnd) => nounEnd > start + 1);
    if (end === undefined) break;
    ends.unshift(end);
    wordStart = end + 1;
    if (scan.text.charAt(end) !== ' ' || isQuantityStart(scan, wordStart) || readVariant(scan.text, wordStart)) break;
  }
  return ends;
}

/** A correctly spelled other dish (참치조림 for 삼치조림) is not a typo, and neither is a short word. */
export function readMisspelledDish(scan: Scan, start: number): DishToken | null {
  for (const end of listPhraseEnds(scan, start)) {
    const words = scan.text.slice(start, end).split(' ');
    const name = words.join('');
    const isShort = name.length < (isSyllable(name.charAt(0)) ? 3 : 6);
    if (isShort || words.some((word) => STOP_WORDS.has(word)) || isKnownFood(name)) continue;
    const keys = findCorrectedKeys(scan.index, name);
    if (keys.length > 0) return createDishToken(scan, start, end, 'misspelled', keys);
  }
  return null;
}

/** Reads the name of a food that is not on the menu. */
export function readUnknownDish(scan: Scan, start: number): DishToken | null {
  const end = listNounEnds(scan, start)
    .reverse()
    .find((nounEnd) => isFoodName(scan.text.slice(start, nounEnd)));
  return end === undefined ? null : createDishToken(scan, start, end, 'unknown', []);
}
