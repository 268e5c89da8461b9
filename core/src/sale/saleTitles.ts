import type { Sale } from '../menu/schemas';

/** Returns `title`, or the first of "title 2", "title 3", … that is not among usedTitles. */
export function toUniqueTitle(title: string, usedTitles: string[]): string {
  let uniqueTitle = title;
  for (let number = 2; usedTitles.includes(uniqueTitle); number += 1) uniqueTitle = `${title} ${number}`;
  return uniqueTitle;
}

/** Returns `sales` in the same order. Equal titles are numbered in order of startsAt. */
export function numberEqualTitles(sales: Sale[]): Sale[] {
  const titlesById = new Map<string, string>();
  const salesByStart = [...sales].sort(
    (first, second) => first.startsAt.localeCompare(second.startsAt) || first.id.localeCompare(second.id),
  );
  for (const { id, title } of salesByStart) titlesById.set(id, toUniqueTitle(title, [...titlesById.values()]));
  return sales.map((sale) => ({ ...sale, title: titlesById.get(sale.id) ?? sale.title }));
}
