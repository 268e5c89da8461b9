import { generateLinkToken, generateTemporaryNumber } from '@chanjang/core';
import { getRandomValues, randomUUID } from 'expo-crypto';

function getRandomBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}

export function generateId(): string {
  return randomUUID();
}

export function createLinkToken(): string {
  return generateLinkToken(getRandomBytes);
}

export function createTemporaryNumber(): string {
  return generateTemporaryNumber(getRandomBytes);
}
