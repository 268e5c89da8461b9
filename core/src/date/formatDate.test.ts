import { expect, it } from 'vitest';
import { formatBusinessDate, formatDateTime } from './formatDate';

const TODAY = '2027-01-08';

it.each([
  ['2026-07-11', 'Jul 11, 2026'],
  ['2026-07-12', 'Sun, Jul 12'],
  ['2027-07-07', 'Wed, Jul 7'],
  ['2027-07-08', 'Jul 8, 2027'],
])('shows the year of %s only if it is more than 180 days from today', (businessDate, expected) => {
  expect(formatBusinessDate(businessDate, 'en', TODAY)).toBe(expected);
});

it('shows the year of a distant timestamp in Korean', () => {
  expect(formatDateTime('2026-01-08T06:30:00.000Z', 'ko', TODAY)).toBe('2026. 1. 8. 오후 3:30');
});
