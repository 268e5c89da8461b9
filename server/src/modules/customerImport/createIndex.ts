/** Returns a function that lists the items that have a key. */
export function createIndex<Item, Key>(items: Item[], listKeys: (item: Item) => Key[]): (key: Key | null) => Item[] {
  const itemsByKey = new Map<Key | null, Item[]>();
  for (const item of items) {
    for (const key of new Set(listKeys(item))) {
      const group = itemsByKey.get(key);
      if (group) group.push(item);
      else itemsByKey.set(key, [item]);
    }
  }
  return (key) => itemsByKey.get(key) ?? [];
}
