import { DomainError, LIMITS } from '@chanjang/core';
import { detectFileFormat, type FileFormat } from './fileFormat';
import { readCsv } from './readCsv';
import { HEADER_SEARCH_ROW_COUNT, type FindHeader, type Sheet, type Table, type TableRow } from './table';

/** A Buffer arrives in the worker as a plain Uint8Array. */
export type TableFile = { content: Uint8Array; password?: string };

function hasValue(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** Returns the rows below the header, without empty rows and repeats of the header. */
function listDataRows(sheet: Sheet, headerIndex: number): TableRow[] {
  const headerCells = sheet.rows[headerIndex];
  const rows: TableRow[] = [];
  for (const [rowIndex, cells] of sheet.rows.entries()) {
    if (rowIndex < headerIndex || !hasValue(cells)) continue;
    if (hasValue(cells.slice(LIMITS.importColumns))) throw new DomainError('import_too_many_columns');
    if (headerCells?.every((headerCell, index) => headerCell === (cells[index] ?? ''))) continue;
    if (rows.length === LIMITS.importRows) throw new DomainError('import_too_many_rows');
    rows.push({ rowNumber: rowIndex + 1, cells, mergedCells: sheet.mergedRows[rowIndex] });
  }
  return rows;
}

/** Loads the workbook libraries on demand, since a thread for a CSV file starts faster without them. */
async function readWorkbookSheets(content: Buffer, password: string | undefined): Promise<Sheet[]> {
  const { readWorkbook } = await import('./readWorkbook');
  return readWorkbook(content, password);
}

/** It blocks its thread for seconds, so call it only from a file task. */
async function readSheets(file: TableFile, findHeader: FindHeader): Promise<{ format: FileFormat; sheets: Sheet[] }> {
  const content = Buffer.from(file.content);
  if (content.length === 0) throw new DomainError('import_file_empty');
  const format = detectFileFormat(content);
  const sheets = format === 'csv' ? [readCsv(content, findHeader)] : await readWorkbookSheets(content, file.password);
  return { format, sheets };
}

function getPreview({ rows }: Sheet): string[][] {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT);
}

function toTable(format: FileFormat, sheet: Sheet, headerIndex: number): Table {
  const headerCells = sheet.rows[headerIndex] ?? [];
  return { format, headerCells, rows: listDataRows(sheet, headerIndex), sheetName: sheet.name };
}

/** Returns the cells of the one sheet that findHeader selects, as text. */
export async function readTable(file: TableFile, findHeader: FindHeader): Promise<Table & { ignoredSheets: string[] }> {
  const { format, sheets } = await readSheets(file, findHeader);
  const { sheetIndex, rowIndex } = findHeader(sheets.map(getPreview));
  const sheet = sheets[sheetIndex];
  const table = sheet && toTable(format, sheet, rowIndex);
  if (!table?.rows.length) throw new DomainError('import_file_empty');

  const ignoredSheets = sheets.filter((other) => other !== sheet && other.rows.some(hasValue)).map(({ name }) => name);
  return { ...table, ignoredSheets };
}

/** The tables of an HTML page are its title, header and rows, which Excel too shows as one sheet. */
function joinSheets(sheets: Sheet[]): Sheet {
  return {
    name: 'HTML',
    rows: sheets.flatMap(({ rows }) => rows),
    mergedRows: sheets.flatMap(({ rows, mergedRows }) => rows.map((_, rowIndex) => mergedRows[rowIndex] ?? [])),
  };
}

/** Returns a table for each sheet that has rows below its own header. */
export async function readAllTables(file: TableFile, findHeader: FindHeader): Promise<[Table, ...Table[]]> {
  const { format, sheets } = await readSheets(file, findHeader);
  const pages = format === 'markup' ? [joinSheets(sheets)] : sheets;
  const tables = pages.map((sheet) => toTable(format, sheet, findHeader([getPreview(sheet)]).rowIndex));
  const rowCount = tables.reduce((sum, { rows }) => sum + rows.length, 0);
  if (rowCount > LIMITS.importRows) throw new DomainError('import_too_many_rows');

  const [firstTable, ...otherTables] = tables.filter(({ rows }) => rows.length > 0);
  if (!firstTable) throw new DomainError('import_file_empty');
  return [firstTable, ...otherTables];
}
