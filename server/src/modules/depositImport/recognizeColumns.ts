import { bankColumnsSchema, normalizeUnicode, type BankColumns } from '@chanjang/core';
import type { HeaderLocation } from '../files/table';
import { COMMON_HEADERS, FILE_LAYOUTS } from './layouts';

/** A date or an amount shows that a row is not a header. */
const LONG_NUMBER = /\d{3}/;

/** A date, an amount and a payer. */
const MIN_COLUMN_COUNT = 3;

export function toHeaderKey(cell: string): string {
  return normalizeUnicode(cell, 'NFKC')
    .replace(/\([^()]*\)|\P{L}/gu, '')
    .toLowerCase();
}

/** Returns the columns that headerCells names. It lacks `payer` if no layout applies. */
export function recognizeColumns(headerCells: string[]): Partial<BankColumns> {
  const keys = headerCells.map(toHeaderKey);
  const hasHeader = (header: string | undefined): boolean => header === undefined || keys.includes(header);
  const layout = Object.values(FILE_LAYOUTS).find(({ headers, signature }) =>
    [...Object.values(headers), signature].every(hasHeader),
  );
  const commonHeaders = Object.entries(COMMON_HEADERS).map(([field, headers]) => [field, headers.find(hasHeader)]);
  return Object.fromEntries(
    [...commonHeaders, ...Object.entries(layout?.headers ?? {})].flatMap(([field, header]) =>
      header ? [[field, keys.indexOf(header)]] : [],
    ),
  );
}

/** Returns undefined unless `cells` is the whole header of a known layout. */
export function findKnownColumns(cells: string[]): BankColumns | undefined {
  return bankColumnsSchema.safeParse(recognizeColumns(cells)).data;
}

/** The header is the first row of a known layout, or else the widest row without a number. */
export function findBankHeader(previews: string[][][]): HeaderLocation {
  const rows = previews.flatMap((sheetRows, sheetIndex) =>
    sheetRows.map((cells, rowIndex) => ({ sheetIndex, rowIndex, values: cells.filter((cell) => cell.trim() !== '') })),
  );
  const knownHeader = rows.find(({ values }) => findKnownColumns(values));
  if (knownHeader) return knownHeader;

  const widestRows = rows.sort((left, right) => right.values.length - left.values.length);
  const header = widestRows.find(
    ({ values }) => values.length >= MIN_COLUMN_COUNT && !values.some((value) => LONG_NUMBER.test(value)),
  );
  return header ?? { sheetIndex: widestRows[0]?.sheetIndex ?? 0, rowIndex: -1 };
}
