/** Control characters other than tab and line feed, unpaired surrogates, zero-width spaces and direction marks. */
const INVISIBLE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;

/** Displays as a space. Korean users type it where a field rejects blank text. */
const HANGUL_FILLER = /\u3164/g;

/** No language needs more than 30 consecutive marks (UAX #15). U+FF9E and U+FF9F become marks in NFKC. */
const LONG_MARK_SEQUENCE = /[\p{M}\uFF9E\uFF9F]{31}/u;

/** Returns text with a LONG_MARK_SEQUENCE unchanged, because String.normalize sorts marks in quadratic time. */
export function normalizeUnicode(text: string, form: 'NFC' | 'NFKC'): string {
  return LONG_MARK_SEQUENCE.test(text) ? text : text.normalize(form);
}

/** Returns trimmed NFC text with line feeds as line breaks and no invisible characters. */
export function normalizeText(text: string): string {
  const visibleText = text.replace(/\r\n?/g, '\n').replace(INVISIBLE_CHARACTERS, '').replace(HANGUL_FILLER, ' ');
  return normalizeUnicode(visibleText, 'NFC').trim();
}

export function normalizeSingleLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Returns a key that is equal for texts that differ only in spaces and letter case. */
export function toComparisonKey(text: string): string {
  return text.replace(/\s/g, '').toLowerCase();
}

/** Normalizes a typed or pasted sign-in or invite code. */
export function normalizeCode(text: string): string {
  return normalizeUnicode(normalizeText(text), 'NFKC').replace(/[\s-]/g, '').toUpperCase();
}
