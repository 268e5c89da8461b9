/** Returns the storage of one device. Its functions are mocks, so a test can inspect them or make one fail. */
export function createMemoryStorage() {
  const rows = new Map<string, string>();
  return {
    rows,
    getAllKeys: jest.fn(async () => [...rows.keys()]),
    getItem: jest.fn(async (key) => rows.get(key) ?? null),
    multiGet: jest.fn(async (keys) => keys.map((key) => [key, rows.get(key) ?? null])),
    multiSet: jest.fn(async (newRows) => newRows.forEach(([key, value]) => rows.set(key, value))),
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => rows.delete(key))),
  };
}
