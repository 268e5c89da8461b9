import { describe, expect, it } from 'vitest';
import { hasHolidayData } from '../date/holidays';
import { buildEmptyStandingOrder } from './editStandingOrder';
import { isDueOn, listScheduledDates } from './schedule';

function buildStandingOrder(fields = {}) {
  return { ...buildEmptyStandingOrder('id', 'customerId', '2027-01-04'), weekdays: [1, 2, 3, 4, 5], ...fields };
}

describe('isDueOn', () => {
  it.each([
    ['the first day', '2027-01-04', {}],
    ['the last day', '2027-01-05', { endsOn: '2027-01-05' }],
    ['a Sunday with weekday 7', '2027-01-10', { weekdays: [7] }],
    ['a holiday without skipsHolidays', '2027-03-01', { skipsHolidays: false }],
  ])('is true on %s', (_title, date, fields) => {
    expect(isDueOn(buildStandingOrder(fields), date)).toBe(true);
  });

  it.each([
    ['before the first day', '2026-12-31', {}],
    ['after the last day', '2027-01-06', { endsOn: '2027-01-05' }],
    ['on another weekday', '2027-01-09', {}],
    ['on a skipped date', '2027-01-05', { skippedDates: ['2027-01-05'] }],
    ['on a holiday', '2027-03-01', {}],
    ['on a substitute holiday', '2027-02-09', {}],
    ['while paused', '2027-01-05', { status: 'paused' }],
  ])('is false %s', (_title, date, fields) => {
    expect(isDueOn(buildStandingOrder(fields), date)).toBe(false);
  });

  it('skips no holiday in a year without data', () => {
    expect(hasHolidayData('2099-01-01')).toBe(false);
    expect(isDueOn(buildStandingOrder(), '2099-01-01')).toBe(true);
  });
});

it('lists the scheduled dates from a distant first day', () => {
  const standingOrder = buildStandingOrder({ weekdays: [2], startsOn: '2027-06-02' });

  expect(listScheduledDates(standingOrder, '2027-01-04', 2)).toEqual(['2027-06-08', '2027-06-15']);
});
