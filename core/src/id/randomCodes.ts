/** Omits the look-alike characters I, O, 0 and 1. Its length divides 256, so every character is equally likely. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export type GetRandomBytes = (byteCount: number) => Uint8Array;

export function generateCode(length: number, getRandomBytes: GetRandomBytes): string {
  return Array.from(getRandomBytes(length), (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
}

export function generateLinkToken(getRandomBytes: GetRandomBytes): string {
  return generateCode(16, getRandomBytes).toLowerCase();
}

export function generateTemporaryNumber(getRandomBytes: GetRandomBytes): string {
  return `P-${generateCode(5, getRandomBytes)}`;
}
