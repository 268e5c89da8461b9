import { expect, it } from 'vitest';
import { findRequestedDate } from './requestedDate';

const WEDNESDAY = '2027-03-10';

it.each([
  ['내일 잡채 2개', '2027-03-11'],
  ['내일모레 찾을게요', '2027-03-12'],
  ['수요일 픽업', '2027-03-10'],
  ['월요일 배달', '2027-03-15'],
  ['다음주 금요일', '2027-03-19'],
  ['2일에 갈게요', '2027-04-02'],
  ['3월 12일 금요일', '2027-03-12'],
  ['월수금 1개씩', null],
  ['내일이나 모레', null],
])('resolves "%s" to %s', (text, expectedDate) => {
  expect(findRequestedDate(text, WEDNESDAY)).toBe(expectedDate);
});
