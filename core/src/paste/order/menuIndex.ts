import { disassemble } from 'es-hangul';
import { appendToGroup } from '../text/appendToGroup';
import { foldSyllable } from '../text/hangul';
import { normalizeWithOffsets } from '../text/normalizeWithOffsets';
import { findDishType, isKnownFood, SYNONYM_GROUPS } from '../vocabulary/food';
import { isEverydayWord } from '../vocabulary/grammar';
import type { IndexedItem, NamedItem } from './types';
import { readVariant } from './variants';

export type Spelling = { key: string; jamo: string };

/** A key is a name or a part of one, with letters and digits only and each syllable folded by foldSyllable. */
export type MenuIndex = {
  items: IndexedItem[];
  itemsByFullName: Map<string, IndexedItem[]>;
  itemsByBaseName: Map<string, IndexedItem[]>;
  /** Names and all their abbreviations. */
  itemsByKey: Map<string, IndexedItem[]>;
  keyPrefixes: Set<string>;
  /** The targets of typo correction, under their first and under their last character. */
  spellingsByCharacter: Map<string, Spelling[]>;
};

const NAME_WORD = /\d+\.\d+[a-z]+|[가-힣a-z0-9À-ɏぁ-ヿ一-鿿]+/g;
export const NAME_CHARACTER = /[가-힣a-z0-9À-ɏぁ-ヿ一-鿿]/;
const BRACKETED_TEXT = /\([^()]*\)|\[[^[\]]*\]/g;
const PACK_SIZE = /^\d+(?:인분|인|개입|개|마리|미|장|구|줄|조각|쪽|포기|팩|모|pcs)$/;
const ATTACHED_MEASURE = /([가-힣])([\d.]+(?:kg|g|ml|l|인분))/g;
const MAX_ABBREVIATION_LENGTH = 8;
const MIN_MISSPELLED_PART_LENGTH = 3;

function toKey(name: string): string {
  return Array.from(name.replace(/\./g, ''), foldSyllable).join('');
}

function splitName(name: string): string[] {
  return name.replace(ATTACHED_MEASURE, '$1 $2').match(NAME_WORD) ?? [];
}

function toVariantKey(word: string): string | null {
  const variant = readVariant(word, 0);
  if (variant?.end === word.length) return variant.key;
  return PACK_SIZE.test(word) ? word : null;
}

function listSynonyms(name: string): string[] {
  const synonyms = SYNONYM_GROUPS.flatMap((group) => {
    const part = group.find((synonym) => name.includes(synonym));
    return part ? group.map((synonym) => name.replace(part, synonym)) : [];
  });
  return [...new Set([name, ...synonyms])];
}

/** Returns every run of at most MAX_ABBREVIATION_LENGTH consecutive parts, joined. */
function listRuns(parts: string[]): string[] {
  return parts.flatMap((_part, start) =>
    parts
      .slice(start, start + MAX_ABBREVIATION_LENGTH)
      .map((_last, offset) => parts.slice(start, start + offset + 1).join('')),
  );
}

/** 김치찌개 gives its substrings and the initials 김찌; 미역국 also gives 국. */
function listKoreanAbbreviations(name: string): string[] {
  const substrings = (name.match(/[가-힣]+/g) ?? []).flatMap((word) => listRuns([...word]));
  const abbreviations = substrings.filter((substring) => substring.length > 1);
  const dishType = findDishType(name) ?? '';
  if (/^(?:찌개|볶음|말이)$/.test(dishType)) abbreviations.push(name.charAt(0) + dishType.charAt(0));
  if (/^[국죽탕]$/.test(dishType)) abbreviations.push(dishType);
  return abbreviations;
}

function addSpelling(index: MenuIndex, name: string): void {
  const key = toKey(name);
  const spelling = { key, jamo: disassemble(key) };
  appendToGroup(index.spellingsByCharacter, key.charAt(0), spelling);
  appendToGroup(index.spellingsByCharacter, key.slice(-1), spelling);
}

function addItem(index: MenuIndex, { id, name }: NamedItem): void {
  const { text } = normalizeWithOffsets(name);
  const words = splitName(text);
  const baseWords = splitName(text.replace(BRACKETED_TEXT, ' ')).filter((word) => toVariantKey(word) === null);
  const fullName = words.join('');
  const baseName = baseWords.join('') || fullName;
  const item = { id, baseName, variants: words.flatMap((word) => toVariantKey(word) ?? []) };
  index.items.push(item);

  const baseNames = listSynonyms(baseName);
  const wordRuns = listRuns(words.filter((word) => toVariantKey(word) === null));
  const abbreviations = [...wordRuns, ...baseNames.flatMap(listKoreanAbbreviations)].filter(
    (abbreviation) => !isEverydayWord(abbreviation) && !/^\d+$/.test(abbreviation),
  );
  appendToGroup(index.itemsByFullName, toKey(fullName), item);
  for (const synonym of baseNames) appendToGroup(index.itemsByBaseName, toKey(synonym), item);
  for (const key of [fullName, ...baseNames, ...abbreviations].map(toKey)) {
    appendToGroup(index.itemsByKey, key, item);
    for (let length = 1; length <= key.length; length++) index.keyPrefixes.add(key.slice(0, length));
  }

  const wholeParts = abbreviations.filter(
    (part) => part.length >= MIN_MISSPELLED_PART_LENGTH && (words.includes(part) || isKnownFood(part)),
  );
  for (const spelling of new Set([...baseNames, ...wholeParts])) addSpelling(index, spelling);
}

export function buildMenuIndex(menuItems: NamedItem[]): MenuIndex {
  const index: MenuIndex = {
    items: [],
    itemsByFullName: new Map(),
    itemsByBaseName: new Map(),
    itemsByKey: new Map(),
    keyPrefixes: new Set(),
    spellingsByCharacter: new Map(),
  };
  for (const menuItem of menuItems) addItem(index, menuItem);
  return index;
}
