export type CategoryGroup<Entry> = { category: string | null; entries: Entry[] };

/** Returns the non-empty groups in the order of `categories`, and last the entries that have none of them. */
export function groupByCategory<Entry>(
  entries: Entry[],
  categories: string[],
  getCategory: (entry: Entry) => string | null | undefined,
): CategoryGroup<Entry>[] {
  const groups = new Map<string | null, Entry[]>([...categories, null].map((category) => [category, []]));
  for (const entry of entries) (groups.get(getCategory(entry) ?? null) ?? groups.get(null))?.push(entry);
  return [...groups].flatMap(([category, group]) => (group.length > 0 ? { category, entries: group } : []));
}
