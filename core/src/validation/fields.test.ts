import { expect, it } from 'vitest';
import { businessDateSchema, memoSchema, nameSchema, timestampSchema } from './fields';

it.each([
  ['decomposed Hangul', '김 민지'.normalize('NFD')],
  ['a line break', '김\r\n민지'],
  ['non-breaking and repeated spaces', ' 김\u00A0 민지 '],
  ['invisible characters', '\uFEFF김 민\u200B지\u0000'],
])('reads a name with %s as clean input', (_description, input) => {
  expect(nameSchema.parse(input)).toBe('김 민지');
});

it('trims a name before checking its length', () => {
  expect(nameSchema.safeParse(` ${'가'.repeat(40)} `).success).toBe(true);
});

it('keeps the line breaks and emoji of a memo', () => {
  expect(memoSchema.parse('문 앞\r\n👨‍👩‍👧')).toBe('문 앞\n👨‍👩‍👧');
});

it.each(['2027-02-29', '2027-13-01', '0000-01-01', '2027-3-1'])('rejects the date %s', (date) => {
  expect(businessDateSchema.safeParse(date).success).toBe(false);
});

it.each(['2027-02-30T00:00:00Z', '2027-03-10T10:00:00', 'tomorrow'])('rejects the timestamp %s', (timestamp) => {
  expect(timestampSchema.safeParse(timestamp).success).toBe(false);
});
