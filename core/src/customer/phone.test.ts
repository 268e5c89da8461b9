import { expect, it } from 'vitest';
import { formatPhone, isValidPhone, normalizePhone } from './phone';

it.each([
  '010-1234-5678',
  ' 010 1234 5678 ',
  '010.1234.5678',
  '(010) 1234–5678',
  '０１０－１２３４－５６７８',
  '\u202D010-1234-5678\u202C',
  '010ㅡ1234ㅡ5678',
  '+82 10-1234-5678',
  '+82 (0)10 1234 5678',
])('normalizes %j', (input) => {
  expect(normalizePhone(input)).toBe('01012345678');
});

it.each([
  ['02123456', false],
  ['021234567', true],
  ['01012345678', true],
  ['010123456789', false],
  ['010-12O4-5678', false],
])('isValidPhone of %s is %s', (input, expected) => {
  expect(isValidPhone(normalizePhone(input))).toBe(expected);
});

it.each([
  ['01012345678', '010-1234-5678'],
  ['0212345678', '02-1234-5678'],
  ['0321234567', '032-123-4567'],
])('formats %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
