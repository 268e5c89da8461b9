import { DomainError, LIMITS } from '@chanjang/core';
import readXlsxFile from 'read-excel-file/node';
import { findHeader } from './findHeader';
import { prepareWorkbook } from './prepareWorkbook';
import { listDataRows, type Table } from './table';

/** Excel displays this many significant digits, so a formula result of 10999.999999999998 is 11000. */
const EXCEL_PRECISION = 15;

function formatCell(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? String(cell);
  if (typeof cell === 'number') return String(Number(cell.toPrecision(EXCEL_PRECISION)));
  return String(cell ?? '');
}

async function readSheets(content: Buffer): Promise<{ name: string; rows: string[][] }[]> {
  try {
    const sheets = await readXlsxFile(await prepareWorkbook(content), { trim: false });
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(formatCell)) }));
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError('import_file_unreadable');
  }
}

/** Any number of cells can refer to one shared string, so their text can be far larger than the workbook. */
function assertTextWithinLimit(rows: string[][]): void {
  let characterCount = 0;
  for (const cells of rows) characterCount += cells.reduce((sum, cell) => sum + cell.length, 0);
  if (characterCount > LIMITS.importUncompressedBytes) throw new DomainError('import_uncompressed_too_large');
}

export async function readXlsxTable(content: Buffer): Promise<Table> {
  const sheets = (await readSheets(content)).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new DomainError('import_file_empty');
  assertTextWithinLimit(sheets.flatMap(({ rows }) => rows));

  const { sheet, header } = findHeader(sheets);
  const ignoredSheets = sheets.filter((otherSheet) => otherSheet !== sheet).map(({ name }) => name);
  return { format: 'xlsx', header, rows: listDataRows(sheet.rows, header), ignoredSheets };
}
