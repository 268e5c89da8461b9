import type { Locale, LocalizedText } from '../locale/locale';
import { formatPhone } from './phone';

const OTHER_PHONE_LABEL: LocalizedText = { en: 'Other phone', ko: '다른 번호' };
const OTHER_ADDRESS_LABEL: LocalizedText = { en: 'Other address', ko: '다른 주소' };

/** Returns the note line for a number that identifies another customer, such as the landline of a family. */
export function formatOtherPhone(phone: string, locale: Locale): string {
  return `${OTHER_PHONE_LABEL[locale]}: ${formatPhone(phone)}`;
}

export function formatOtherAddress(address: string, locale: Locale): string {
  return `${OTHER_ADDRESS_LABEL[locale]}: ${address}`;
}

/** Appends the lines of `additions` that `note` does not have yet. The result can exceed LIMITS.memoLength. */
export function appendToNote(note: string | null, additions: (string | null)[]): string | null {
  const lines = note?.split('\n') ?? [];
  const newLines = additions.flatMap((text) => (text ? text.split('\n') : [])).filter((line) => !lines.includes(line));
  return [...lines, ...newLines].join('\n').trim() || null;
}
