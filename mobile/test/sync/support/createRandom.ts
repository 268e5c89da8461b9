import { hash } from 'node:crypto';

/** Returns a generator whose results depend only on `seed` and the number of earlier calls. */
export function createRandom(seed) {
  let callCount = 0;

  function pickInteger(min, max) {
    callCount += 1;
    return min + (hash('sha256', `${seed}/${callCount}`, 'buffer').readUInt32BE() % (max - min + 1));
  }

  return {
    pickInteger,
    pickElement: (elements) => elements[pickInteger(0, elements.length - 1)],
    pickBoolean: (truePercent) => pickInteger(1, 100) <= truePercent,
  };
}
