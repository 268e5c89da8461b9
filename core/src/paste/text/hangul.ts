import { combineCharacter, disassemble, disassembleCompleteCharacter } from 'es-hangul';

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

function foldSyllable(syllable: string): string {
  const jamo = disassembleCompleteCharacter(syllable);
  if (!jamo) return syllable;
  return combineCharacter(
    SIMILAR_INITIALS[jamo.choseong] ?? jamo.choseong,
    SIMILAR_VOWELS[jamo.jungseong] ?? jamo.jungseong,
    SIMILAR_FINALS[jamo.jongseong] ?? jamo.jongseong,
  );
}

/** Returns a function that converts each syllable of a text. Its cache is bounded by the 11,172 Hangul syllables. */
function createSyllableConverter(convertSyllable: (syllable: string) => string): (text: string) => string {
  const cache = new Map<string, string>();
  return (text) => {
    let convertedText = '';
    for (const character of text) {
      if (isSyllable(character) && !cache.has(character)) cache.set(character, convertSyllable(character));
      convertedText += cache.get(character) ?? character;
    }
    return convertedText;
  };
}

/** Replaces each syllable with one representative of those that sound alike. The length is unchanged. */
export const foldSyllables = createSyllableConverter(foldSyllable);

export const convertToJamo = createSyllableConverter(disassemble);
