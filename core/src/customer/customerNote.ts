import type { Locale, LocalizedText } from '../locale/locale';
import { formatPhone, normalizePhone } from './phone';

const OTHER_PHONE_LABEL: LocalizedText = { en: 'Other phone', ko: '다른 번호' };
const OTHER_ADDRESS_LABEL: LocalizedText = { en: 'Other address', ko: '다른 주소' };
const OTHER_PHONE_LINE = new RegExp(`^(?:${Object.values(OTHER_PHONE_LABEL).join('|')}): ([\\d-]+)`, 'gm');

/** A customer has one phone number and one address. Any further one is a line of the note. */
export function formatOtherPhone(phone: string, locale: Locale): string {
  return `${OTHER_PHONE_LABEL[locale]}: ${formatPhone(phone)}`;
}

export function formatOtherAddress(address: string, locale: Locale): string {
  return `${OTHER_ADDRESS_LABEL[locale]}: ${address}`;
}

export function listOtherPhones(note: string | null): string[] {
  return note === null ? [] : [...note.matchAll(OTHER_PHONE_LINE)].map(([, phone = '']) => normalizePhone(phone));
}

/** Appends the lines of `additions` that `note` does not have yet. The result can exceed LIMITS.memoLength. */
export function appendToNote(note: string | null, additions: (string | null)[]): string | null {
  const lines = note?.split('\n') ?? [];
  const newLines = additions.flatMap((text) => (text ? text.split('\n') : [])).filter((line) => !lines.includes(line));
  return [...lines, ...newLines].join('\n').trim() || null;
}
