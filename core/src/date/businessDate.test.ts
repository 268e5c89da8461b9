import { expect, it } from 'vitest';
import { addCalendarDays, countDaysBetween, toBusinessDate, toTimestamp } from './businessDate';
import { formatDateTime } from './formatDate';

it.each([
  ['2027-03-09T14:59:59.999Z', '2027-03-09'],
  ['2027-03-09T15:00:00.000Z', '2027-03-10'],
])('the business date of %s is %s', (timestamp, expected) => {
  expect(toBusinessDate(timestamp)).toBe(expected);
});

it('converts a time of day in Korea to UTC', () => {
  expect(toTimestamp('2027-03-10', '08:30')).toBe('2027-03-09T23:30:00.000Z');
});

it('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

it("counts whole days across a daylight saving change of the device's zone", () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it.each([
  ['en', 'Sun, Mar 14 2:30 AM'],
  ['ko', '3월 14일 (일) 오전 2:30'],
])('formats a time in Korea in %s', (locale, expected) => {
  expect(formatDateTime('2027-03-13T17:30:00.000Z', locale)).toBe(expected);
});
