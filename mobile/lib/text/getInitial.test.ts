import { getInitial } from './getInitial';

it.each([
  ['(주)한빛', '한'],
  ['㈜한빛', '한'],
  ['[중동] 민지맘', '민'],
  ['♥minji', 'M'],
  ['(민지)', '민'],
  ['🌸', '🌸'],
  ['', '?'],
])('getInitial(%j) is %j', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
