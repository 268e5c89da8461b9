import { DomainError } from '@chanjang/core';

/** Queries are scoped by store, so a row of another store is missing too. */
export function requireRow<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new DomainError('not_found');
  return row;
}

/** `rows` is the result of a query with a limit of `limit + 1`; the extra row shows that another page exists. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (lastRow: Row) => string,
): { rows: Row[]; nextCursor: string | null } {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return { rows: rows.slice(0, limit), nextCursor: lastRow === undefined ? null : getCursor(lastRow) };
}
