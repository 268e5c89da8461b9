import { appendToGroup } from '../text/appendToGroup';
import { convertToJamo, foldSyllables, isSyllable } from '../text/hangul';
import { normalizeWithOffsets } from '../text/normalizeWithOffsets';
import { isKnownFood } from '../vocabulary/food';
import { addSynonyms, listAbbreviations } from './alternativeNames';
import type { IndexedItem, NamedItem } from './types';
import { readVariant } from './variants';

export type Spelling = { name: string; key: string; jamo: string };

/** A key is a name or a part of one, with letters and digits only and each syllable folded by foldSyllables. */
export type MenuIndex = {
  items: IndexedItem[];
  itemsByFullName: Map<string, IndexedItem[]>;
  itemsByBaseName: Map<string, IndexedItem[]>;
  itemsByAlias: Map<string, IndexedItem[]>;
  /** Names, aliases and all abbreviations. */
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
const SPICE_LEVEL = /안매운|매운|매콤|얼큰|순한/;
const MIN_MISSPELLED_PART_LENGTH = 3;

function toKey(name: string): string {
  return foldSyllables(name.replace(/\./g, ''));
}

function splitName(name: string): string[] {
  return name.replace(ATTACHED_MEASURE, '$1 $2').match(NAME_WORD) ?? [];
}

function toVariantKey(word: string): string | null {
  const variant = readVariant(word, 0);
  if (variant?.end === word.length) return variant.key;
  return PACK_SIZE.test(word) ? word : null;
}

function addSpelling(index: MenuIndex, name: string): void {
  const key = toKey(name);
  const spelling = { name, key, jamo: convertToJamo(key) };
  appendToGroup(index.spellingsByCharacter, key.charAt(0), spelling);
  appendToGroup(index.spellingsByCharacter, key.slice(-1), spelling);
}

function addItem(index: MenuIndex, { id, name, aliases = [] }: NamedItem): void {
  const { text } = normalizeWithOffsets(name);
  const words = splitName(text);
  // A leading option stays in the base name: "진미채" is no closer to "매운 진미채" than to "간장 진미채".
  const baseWords = splitName(text.replace(BRACKETED_TEXT, ' ')).filter(
    (word, wordIndex) => wordIndex === 0 || toVariantKey(word) === null,
  );
  const fullName = words.join('');
  const baseName = baseWords.join('') || fullName;
  const variantWords = [...words, ...(fullName.match(SPICE_LEVEL) ?? [])];
  const item = { id, fullName, baseName, variants: variantWords.flatMap((word) => toVariantKey(word) ?? []) };
  index.items.push(item);

  // A synonym that only shortens the name is an abbreviation: 콩나물 fits 콩나물국 as well as 콩나물무침.
  const baseNames = addSynonyms([baseName], fullName).filter(
    (synonym) => synonym === baseName || !baseName.startsWith(synonym),
  );
  const dishWords = words.filter((word) => toVariantKey(word) === null);
  const abbreviations = addSynonyms([baseName, ...listAbbreviations(baseName, dishWords)], fullName);
  appendToGroup(index.itemsByFullName, toKey(fullName), item);
  for (const synonym of baseNames) appendToGroup(index.itemsByBaseName, toKey(synonym), item);
  const aliasNames = aliases.map((alias) => splitName(normalizeWithOffsets(alias).text).join(''));
  for (const aliasName of aliasNames) appendToGroup(index.itemsByAlias, toKey(aliasName), item);
  for (const key of [fullName, ...baseNames, ...aliasNames, ...abbreviations].map(toKey)) {
    appendToGroup(index.itemsByKey, key, item);
    for (let length = 1; length <= key.length; length++) index.keyPrefixes.add(key.slice(0, length));
  }

  const wholeParts = abbreviations.filter(
    (part) => part.length >= MIN_MISSPELLED_PART_LENGTH && (words.includes(part) || isKnownFood(part)),
  );
  for (const spelling of new Set([...baseNames, ...wholeParts])) addSpelling(index, spelling);
}

/** Makes another item's short name ambiguous if this item's name contains it: 두부 may mean 순두부찌개 too. */
function addContainedKeys({ itemsByKey }: MenuIndex, item: IndexedItem): void {
  const nameKey = toKey(item.baseName);
  for (let start = 0; start < nameKey.length; start++) {
    for (let end = start + 2; end <= nameKey.length && isSyllable(nameKey.charAt(end - 1)); end++) {
      const items = itemsByKey.get(nameKey.slice(start, end));
      if (items && !items.includes(item)) items.push(item);
    }
  }
}

export function buildMenuIndex(menuItems: NamedItem[]): MenuIndex {
  const index: MenuIndex = {
    items: [],
    itemsByFullName: new Map(),
    itemsByBaseName: new Map(),
    itemsByAlias: new Map(),
    itemsByKey: new Map(),
    keyPrefixes: new Set(),
    spellingsByCharacter: new Map(),
  };
  for (const menuItem of menuItems) addItem(index, menuItem);
  for (const item of index.items) addContainedKeys(index, item);
  return index;
}
