import { distance } from 'fastest-levenshtein';
import { LIMITS } from '../../validation/limits';
import { convertToJamo, foldSyllables } from '../text/hangul';
import type { MenuIndex } from './menuIndex';
import type { IndexedItem } from './types';

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 10;
const MAX_SIMILAR_ITEMS = 4;

function getAllowedTypoCount(jamoCount: number): number {
  if (jamoCount >= MIN_LENGTH_FOR_TWO_TYPOS) return 2;
  return jamoCount >= MIN_LENGTH_FOR_ONE_TYPO ? 1 : 0;
}

/** Returns the index keys that are the fewest typos away from `name`. A typo is one jamo or one Latin letter. */
export function findCorrectedKeys(index: MenuIndex, name: string): string[] {
  const key = foldSyllables(name);
  const spellings = [key.charAt(0), key.slice(-1)].flatMap((edge) => index.spellingsByCharacter.get(edge) ?? []);
  if (spellings.length === 0) return [];
  const jamo = convertToJamo(key);
  let maxTypoCount = getAllowedTypoCount(jamo.length);
  const correctedKeys = new Set<string>();
  for (const spelling of spellings) {
    if (Math.abs(spelling.jamo.length - jamo.length) > maxTypoCount) continue;
    const typoCount = distance(jamo, spelling.jamo);
    // Two extra or missing jamo are a whole syllable, which makes another word.
    const changesSyllableCount = typoCount > 1 && jamo !== key && spelling.key.length !== key.length;
    if (typoCount > maxTypoCount || changesSyllableCount) continue;
    // Folding hides differences: 떡꼬치 is one typo from 닭꼬치 after it, but three as written.
    if (distance(convertToJamo(name), convertToJamo(spelling.name)) > getAllowedTypoCount(jamo.length) + 1) continue;
    if (typoCount < maxTypoCount) correctedKeys.clear();
    maxTypoCount = typoCount;
    correctedKeys.add(spelling.key);
  }
  return [...correctedKeys];
}

/** Returns the items that share the most pairs of syllables, or English words, with `name`. */
export function findSimilarItems(index: MenuIndex, name: string): IndexedItem[] {
  const parts = [...name.slice(0, LIMITS.nameLength).matchAll(/(?=([가-힣]{2}))|([a-z]{3,})/g)];
  const scores = new Map<IndexedItem, number>();
  for (const [, syllablePair, word] of parts) {
    const items = index.items.filter(({ fullName }) => fullName.includes(syllablePair ?? word ?? ''));
    // A part that few items share, such as an ingredient, says more than a common one, such as 볶음.
    for (const item of items) scores.set(item, (scores.get(item) ?? 0) + 1 / items.length);
  }
  return [...scores]
    .sort(([, leftScore], [, rightScore]) => rightScore - leftScore)
    .slice(0, MAX_SIMILAR_ITEMS)
    .map(([item]) => item);
}
