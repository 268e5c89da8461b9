import { normalizeText } from '@chanjang/core';
import iconv from 'iconv-lite';

/** Stands for a character that a printer lacks, so that the reader sees that something was there. */
export const REPLACEMENT_CHARACTER = '□';

/** What follows the first character of an emoji or accented letter: joined emoji, skin tones and combining marks. */
const CHARACTER_SUFFIXES = /\u200D\p{So}|[\u{1F3FB}-\u{1F3FF}\p{M}\p{Cf}]/gu;
const NEITHER_ASCII_NOR_HANGUL = /[^\n -~가-힣]/gu;
const EQUIVALENTS: Record<string, string> = { '₩': '￦', '•': '·', '–': '-', '—': '-', '−': '-', '❤': '♥' };

/** True for visible ASCII, the space and the two-byte characters of CP949. None contains a control byte. */
export function isPrintable(character: string): boolean {
  if (character.length !== 1) return false;
  return (character >= ' ' && character <= '~') || iconv.encode(character, 'cp949').length === 2;
}

function toPrintableCharacter(character: string): string {
  if (/\s/.test(character)) return ' ';
  const unaccentedCharacter = character.normalize('NFKD').replace(CHARACTER_SUFFIXES, '');
  return [EQUIVALENTS[character] ?? character, unaccentedCharacter].find(isPrintable) ?? REPLACEMENT_CHARACTER;
}

/** Returns printable characters and line feeds only, so that `text` cannot act as a printer command. */
export function toPrintableText(text: string): string {
  return normalizeText(text).replace(CHARACTER_SUFFIXES, '').replace(NEITHER_ASCII_NOR_HANGUL, toPrintableCharacter);
}

/** A printer gives one column to an ASCII character and two to any other. */
export function countColumns(printableText: string): number {
  let columnCount = 0;
  for (const character of printableText) columnCount += character <= '~' ? 1 : 2;
  return columnCount;
}
