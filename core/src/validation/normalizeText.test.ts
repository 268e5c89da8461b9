import { expect, it } from 'vitest';
import { normalizePhone } from '../customer/phone';
import { normalizeText } from './normalizeText';

it('does not sort a sequence of more than 30 combining marks', () => {
  const text = `a${'\u0301\u0316'.repeat(16)}`;

  expect(normalizeText(text)).toBe(text);
});

it('treats the Hangul filler as a space', () => {
  expect(normalizeText('\u3164김\u3164민지')).toBe('김 민지');
});

it('removes the Hangul filler from a phone number', () => {
  expect(normalizePhone('010\u31641234\u31645678')).toBe('01012345678');
});
