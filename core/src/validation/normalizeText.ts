/** Control characters other than tab and line feed, unpaired surrogates, zero-width spaces and direction marks. */
const INVISIBLE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;

/** Returns trimmed NFC text with line feeds as line breaks and no invisible characters. */
export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim();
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
  return normalizeText(text).normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}
