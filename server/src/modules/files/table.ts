import type { FileFormat } from './fileFormat';

/** The header must be among this many rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 100;

/** mergedRows holds the mergedCells of each row, by row index. */
export type Sheet = { name: string; rows: string[][]; mergedRows: string[][] };

/** rowIndex is -1 for a table without a header. */
export type HeaderLocation = { sheetIndex: number; rowIndex: number };

/** Receives the first rows of each sheet or, for a CSV file, its first rows as each delimiter splits them. */
export type FindHeader = (previews: string[][][]) => HeaderLocation;

export type TableRow = {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
  /** The text of each merged cell that extends into this row from above, by column index. `cells` is empty there. */
  mergedCells?: string[];
};

export type Table = { format: FileFormat; headerCells: string[]; rows: TableRow[]; sheetName: string };
