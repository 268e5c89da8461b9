import { expect, it } from 'vitest';
import { updateStoreRequestSchema } from '../store/schemas';
import { findRegion } from './region';

const REGIONS = ['중동', '상동', '중동 2단지', 'riverside', '한양아파트', '주공1'];

it.each([
  ['부천시 중동 123', '중동'],
  ['중동101동', '중동'],
  ['중동로 108 (상동)', '상동'],
  ['상동 500 중동팰리스', '상동'],
  ['중동  2단지 201동', '중동 2단지'],
  ['중동2단지201동', '중동 2단지'],
  ['한양 아파트 3동', '한양아파트'],
  ['12 Riverside Road', 'riverside'],
  ['상중동 45', null],
  ['중동1길 5', null],
  ['주공12 301호', null],
  [null, null],
])('the region of %j is %j', (address, expected) => {
  expect(findRegion(address, REGIONS)).toBe(expected);
});

it('a store keeps one of two regions that differ only in spaces', () => {
  expect(updateStoreRequestSchema.parse({ regions: ['한양아파트', '한양 아파트'] }).regions).toEqual(['한양아파트']);
});
