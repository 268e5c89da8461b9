import { expect, it } from 'vitest';
import { getPresetRange } from './dateRanges';

it.each([
  ['yesterday', '2027-01-01', { from: '2026-12-31', to: '2026-12-31' }],
  ['last7Days', '2027-03-03', { from: '2027-02-25', to: '2027-03-03' }],
  ['thisMonth', '2027-03-10', { from: '2027-03-01', to: '2027-03-10' }],
  ['lastMonth', '2028-03-31', { from: '2028-02-01', to: '2028-02-29' }],
  ['lastMonth', '2027-01-01', { from: '2026-12-01', to: '2026-12-31' }],
])('%s on %s is %j', (preset, today, expected) => {
  expect(getPresetRange(preset, today)).toEqual(expected);
});
