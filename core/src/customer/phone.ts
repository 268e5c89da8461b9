import { normalizeText, normalizeUnicode } from '../validation/normalizeText';

/** Spaces, dashes, dots, brackets, slashes, invisible characters, and the Hangul vowel ㅡ typed as a dash. */
const PHONE_SEPARATORS = /[\s\p{Pd}\p{Cf}\u2212\u1173.·()/]/gu;

/** Returns domestic digits for a well-formed number. Letters are kept, so that isValidPhone rejects them. */
export function normalizePhone(text: string): string {
  return normalizeUnicode(normalizeText(text), 'NFKC')
    .replace(PHONE_SEPARATORS, '')
    .replace(/^\+820?/, '0');
}

export function isValidPhone(phone: string): boolean {
  return /^\d{9,11}$/.test(phone);
}

/** Inserts hyphens: 010-1234-5678, 02-123-4567, 0507-1234-5678, 1588-1234. */
export function formatPhone(phone: string): string {
  if (phone.length === 8) return phone.replace(/^(\d{4})(\d{4})$/, '$1-$2');
  return phone.replace(/^(02|050\d|\d{3})(\d{3,4})(\d{4})$/, '$1-$2-$3');
}

export function formatPhoneList(phones: string[]): string {
  return phones.map(formatPhone).join(', ');
}

/** Returns every number that identifies a customer, the primary one first. */
export function listPhones({ phone, otherPhones = [] }: { phone?: string | null; otherPhones?: string[] }): string[] {
  return phone ? [phone, ...otherPhones] : otherPhones;
}

/** The inverse of listPhones. It removes repeated numbers. */
export function toPhoneFields(phones: string[]): { phone: string | null; otherPhones: string[] } {
  const [phone = null, ...otherPhones] = new Set(phones);
  return { phone, otherPhones };
}
