import { expect, it } from 'vitest';
import { listStatusSteps } from './status';

it.each([
  ['new', 'completed', ['confirmed', 'ready', 'completed']],
  ['confirmed', 'ready', ['ready']],
  ['new', 'cancelled', ['cancelled']],
  ['ready', 'confirmed', []],
  ['completed', 'cancelled', []],
  ['cancelled', 'completed', []],
])('the steps from %s to %s are %j', (from, to, expected) => {
  expect(listStatusSteps(from, to)).toEqual(expected);
});
