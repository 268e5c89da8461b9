import { combineCharacter, disassembleCompleteCharacter } from 'es-hangul';

/** Jamo that sound alike and are commonly confused: 찌개/찌게, 볶음/뽁음/복음, 깻잎/깻입. */
const SIMILAR_INITIALS: Record<string, string> = { ㄲ: 'ㄱ', ㄸ: 'ㄷ', ㅃ: 'ㅂ', ㅆ: 'ㅅ', ㅉ: 'ㅈ' };
const SIMILAR_VOWELS: Record<string, string> = { ㅔ: 'ㅐ', ㅖ: 'ㅐ', ㅒ: 'ㅐ', ㅗㅐ: 'ㅗㅣ', ㅜㅔ: 'ㅗㅣ' };
const SIMILAR_FINALS: Record<string, string> = {
  ㄲ: 'ㄱ',
  ㄹㄱ: 'ㄱ',
  ㅍ: 'ㅂ',
  ㅆ: 'ㅅ',
  ㅈ: 'ㅅ',
  ㅊ: 'ㅅ',
  ㅌ: 'ㅅ',
};

export function isSyllable(character: string): boolean {
  return character >= '가' && character <= '힣';
}

export function isLatinLetter(character: string): boolean {
  return character >= 'a' && character <= 'z';
}

export function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

/** Returns one representative for all syllables that sound alike. Other characters are returned unchanged. */
export function foldSyllable(character: string): string {
  const jamo = isSyllable(character) ? disassembleCompleteCharacter(character) : undefined;
  if (!jamo) return character;
  return combineCharacter(
    SIMILAR_INITIALS[jamo.choseong] ?? jamo.choseong,
    SIMILAR_VOWELS[jamo.jungseong] ?? jamo.jungseong,
    SIMILAR_FINALS[jamo.jongseong] ?? jamo.jongseong,
  );
}
