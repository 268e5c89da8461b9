import { canBeChoseong, combineCharacter, disassemble, disassembleCompleteCharacter } from 'es-hangul';
import { LIMITS } from '../validation/limits';
import { normalizeText, toComparisonKey } from '../validation/normalizeText';

/** What one more keystroke can turn a vowel or a final consonant into. */
const COMPOUND_JAMO: Record<string, string[]> = {
  ㅗ: ['ㅗㅏ', 'ㅗㅐ', 'ㅗㅣ'],
  ㅜ: ['ㅜㅓ', 'ㅜㅔ', 'ㅜㅣ'],
  ㅡ: ['ㅡㅣ'],
  ㄱ: ['ㄱㅅ'],
  ㄴ: ['ㄴㅈ', 'ㄴㅎ'],
  ㄹ: ['ㄹㄱ', 'ㄹㅁ', 'ㄹㅂ', 'ㄹㅅ', 'ㄹㅌ', 'ㄹㅍ', 'ㄹㅎ'],
  ㅂ: ['ㅂㅅ'],
};

/** The dots that a Cheonjiin keypad shows until a vowel is complete. */
const TRAILING_VOWEL_DOTS = /[\u318D\u119E\u11A2]{1,2}$/;

/** A keyboard joins some consecutive initials, such as ㄱ and ㅅ, into one character (ㄳ). */
function buildCharacterSource(character: string): string {
  const jamos = [...disassemble(character)];
  if (!jamos.every(canBeChoseong)) return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  return jamos
    .map((initial) => `[${initial}${combineCharacter(initial, 'ㅏ')}-${combineCharacter(initial, 'ㅣ', 'ㅎ')}]`)
    .join('\\s*');
}

function listCompletions(jamo: string): string[] {
  return [jamo, ...(COMPOUND_JAMO[jamo] ?? [])];
}

/** The last syllable may be incomplete (미 for 민), or end with the initial of the next one (임 for 이미). */
function buildLastCharacterSource(character: string): string {
  const syllable = disassembleCompleteCharacter(character);
  if (!syllable) return buildCharacterSource(character);

  const { choseong, jungseong, jongseong } = syllable;
  if (!jongseong) {
    const ranges = listCompletions(jungseong).map(
      (vowel) => `${combineCharacter(choseong, vowel)}-${combineCharacter(choseong, vowel, 'ㅎ')}`,
    );
    return `[${ranges.join('')}]`;
  }
  const completions = listCompletions(jongseong).map((final) => combineCharacter(choseong, jungseong, final));
  const shorterSyllable = combineCharacter(choseong, jungseong, jongseong.slice(0, -1));
  return `(?:[${completions.join('')}]|${shorterSyllable}\\s*${buildCharacterSource(jongseong.slice(-1))})`;
}

/**
 * Returns a pattern for the names that contain `query`, ignoring spaces and letter case. A Hangul consonant matches
 * every syllable that starts with it. An empty query matches every name.
 */
export function buildSearchPattern(query: string): RegExp {
  const text = toComparisonKey(normalizeText(query)).replace(TRAILING_VOWEL_DOTS, '');
  // One character more than the longest name is enough to match nothing.
  const characters = [...text].slice(0, LIMITS.nameLength + 1);
  const sources = characters.map((character, index) =>
    index === characters.length - 1 ? buildLastCharacterSource(character) : buildCharacterSource(character),
  );
  return new RegExp(sources.join('\\s*'), 'i');
}
