import { expect, it } from 'vitest';
import { findRegion } from './region';

it.each([
  ['부천시 중동 123', '중동'],
  ['중동푸른마을 101동', '중동'],
  ['길주로 1 (상동)', '상동'],
  ['중동  2단지 201동', '중동 2단지'],
  ['12 Riverside Road', 'riverside'],
  ['상중동 45', null],
  [null, null],
])('the region of %j is %j', (address, expected) => {
  expect(findRegion(address, ['중동', '상동', '중동 2단지', 'riverside'])).toBe(expected);
});
