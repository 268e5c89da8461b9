/**
 * Records `value` for `key` and returns 0 or, if the key has no room for another value, records nothing and returns
 * the milliseconds until it has.
 */
export type DistinctValueLimit = (key: string, value: string, now: Date) => number;

/** Allows each key maxCount distinct values within any windowMs. The counts are in the memory of this process. */
export function createDistinctValueLimit(maxCount: number, windowMs: number): DistinctValueLimit {
  // Sorted by the time of their latest entry, so the expired keys come first.
  const entriesByKey = new Map<string, { value: string; expiresAt: number }[]>();

  function deleteExpiredKeys(time: number): void {
    for (const [key, entries] of entriesByKey) {
      if (entries.some((entry) => entry.expiresAt > time)) return;
      entriesByKey.delete(key);
    }
  }

  return function recordValue(key, value, now) {
    const time = now.getTime();
    deleteExpiredKeys(time);
    const entries = entriesByKey.get(key)?.filter((entry) => entry.expiresAt > time) ?? [];
    if (entries.some((entry) => entry.value === value)) return 0;
    if (entries[0] && entries.length >= maxCount) return entries[0].expiresAt - time;

    entriesByKey.delete(key);
    entriesByKey.set(key, [...entries, { value, expiresAt: time + windowMs }]);
    return 0;
  };
}
