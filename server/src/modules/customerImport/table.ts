import { DomainError, LIMITS } from '@chanjang/core';
import type { Header } from './findHeader';

export type TableRow = { rowNumber: number; cells: string[] };

/** The customer list of a file, as text. */
export type Table = { format: 'csv' | 'xlsx'; header: Header; rows: TableRow[]; ignoredSheets: string[] };

/** Returns the rows below the header, without empty rows and repeats of the header. */
export function listDataRows(sheetRows: string[][], header: Header): TableRow[] {
  const headerCells = sheetRows[header.rowIndex] ?? [];
  const rows: TableRow[] = [];
  for (const [rowIndex, cells] of sheetRows.entries()) {
    if (rowIndex <= header.rowIndex || cells.every((cell) => cell.trim() === '')) continue;
    if (header.columns.every(({ index }) => cells[index] === headerCells[index])) continue;
    if (rows.length === LIMITS.importRows) throw new DomainError('import_too_many_rows');
    rows.push({ rowNumber: rowIndex + 1, cells });
  }
  if (rows.length === 0) throw new DomainError('import_file_empty');
  return rows;
}
