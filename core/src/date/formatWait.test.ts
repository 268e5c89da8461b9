import { expect, it } from 'vitest';
import { formatWait } from './formatWait';

it.each([
  [undefined, 'en', 'later'],
  [7, 'en', 'in 7 seconds'],
  [661, 'en', 'in 12 minutes'],
  [661, 'ko', '12분 후'],
])('formats %s seconds in %s as "%s"', (waitSeconds, locale, expectedText) => {
  expect(formatWait(waitSeconds, locale)).toBe(expectedText);
});
