import type { CategoryGroup } from '@chanjang/core';

export type CategoryRow<Entry> =
  { type: 'heading'; id: string; category: string | null } | { type: 'entry'; id: string; entry: Entry };

/** Flattens `groups` for a virtualized list. If no entry has a category, there are no headings. */
export function buildCategoryRows<Entry extends { id: string }>(groups: CategoryGroup<Entry>[]): CategoryRow<Entry>[] {
  const hasHeadings = groups.some(({ category }) => category !== null);
  return groups.flatMap(({ category, entries }): CategoryRow<Entry>[] => {
    const rows = entries.map((entry): CategoryRow<Entry> => ({ type: 'entry', id: entry.id, entry }));
    return hasHeadings ? [{ type: 'heading', id: `category/${category}`, category }, ...rows] : rows;
  });
}
