import type * as Xlsx from 'xlsx';

/** A string is always written as text, never as a formula or a number. null is an empty cell. */
export type SpreadsheetCell = string | number | null;

/** `name` has at most 31 characters and none of : \ / ? * [ ]. */
export type SpreadsheetSheet = { name: string; rows: SpreadsheetCell[][] };

const NUMBER_FORMAT = '#,##0';
const COLUMN_PADDING = 4;
const MAX_COLUMN_WIDTH = 50;

/** Returns widths in Latin characters. A Hangul syllable is as wide as two. */
function calculateColumnWidths(rows: SpreadsheetCell[][]): number[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, columnIndex) => {
      const cellWidth = String(cell ?? '').replace(/[가-힣]/g, '__').length + COLUMN_PADDING;
      widths[columnIndex] = Math.min(MAX_COLUMN_WIDTH, Math.max(widths[columnIndex] ?? 0, cellWidth));
    });
  }
  return widths;
}

/** Returns the bytes of an .xlsx file. */
export function buildSpreadsheet(sheets: SpreadsheetSheet[]): Uint8Array<ArrayBuffer> {
  // Evaluating the library at startup would delay the first screen.
  const { utils, write }: typeof Xlsx = require('xlsx');
  const workbook = utils.book_new();
  for (const { name, rows } of sheets) {
    const formattedRows = rows.map((row) =>
      row.map((cell) => (typeof cell === 'number' ? { t: 'n', v: cell, z: NUMBER_FORMAT } : cell)),
    );
    const worksheet = utils.aoa_to_sheet(formattedRows);
    worksheet['!cols'] = calculateColumnWidths(rows).map((wch) => ({ wch }));
    utils.book_append_sheet(workbook, worksheet, name);
  }
  const content: ArrayBuffer = write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true });
  return new Uint8Array(content);
}
