import type { Span } from './patterns';

export type NormalizedText = {
  original: string;
  text: string;
  /** offsets[i] is the offset in `original` of text[i]. The last entry is original.length. */
  offsets: number[];
};

/** A decomposed Hangul syllable, a run of spaces, or any other code unit. */
const CHARACTER = /[\u1100-\u1112][\u1161-\u1175][\u11A8-\u11C2]?|[^\S\r\n]+|\r\n|[^]/g;
const UNCHANGED = /^[가-힣a-z0-9 \n]$/;
const INVISIBLE = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]|\uFE0F|\u20E3/;
/** NFKC is limited to these ranges because it would also rewrite standalone jamo such as ㅣ and ㅎㅎ. */
const COMPATIBILITY_FORM = /[\u1100-\u1112\u3380-\u33FF\uFF01-\uFF5E\uFFE6]/;

function normalizeCharacter(character: string): string {
  if (UNCHANGED.test(character)) return character;
  if (character.startsWith('\r')) return '\n';
  if (character.trim() === '') return ' ';
  if (INVISIBLE.test(character)) return '';
  if (/[①-⑳]/.test(character)) return `${character.normalize('NFKC')}번`;
  return (COMPATIBILITY_FORM.test(character) ? character.normalize('NFKC') : character).toLowerCase();
}

/** Returns lower-case, composed, half-width text with single spaces, and the way back to the original offsets. */
export function normalizeWithOffsets(original: string): NormalizedText {
  const offsets: number[] = [];
  const text = original.replace(CHARACTER, (character: string, offset: number) => {
    const replacement = normalizeCharacter(character);
    for (let count = 0; count < replacement.length; count++) offsets.push(offset);
    return replacement;
  });
  offsets.push(original.length);
  return { original, text, offsets };
}

export function toOriginalSpan({ offsets }: NormalizedText, { start, end }: Span): Span {
  // One original character can become several, as ㎏ does. A span that ends inside them covers the whole character.
  let wholeEnd = end;
  while (wholeEnd > start && offsets[wholeEnd] === offsets[wholeEnd - 1]) wholeEnd++;
  return { start: offsets[start] ?? 0, end: offsets[wholeEnd] ?? 0 };
}

export function sliceOriginal(source: NormalizedText, span: Span): string {
  const { start, end } = toOriginalSpan(source, span);
  return source.original.slice(start, end);
}
