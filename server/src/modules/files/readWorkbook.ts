import { DomainError, LIMITS } from '@chanjang/core';
import officeCrypto from 'officecrypto-tool';
import XLSX, { type CellObject, type ParsingOptions, type WorkBook, type WorkSheet } from 'xlsx';
import { decodeText } from './decodeText';
import { detectFileFormat } from './fileFormat';
import { repackArchive } from './repackArchive';
import type { Sheet } from './table';

/** `dense` makes a sheet an array of rows, and `raw` keeps the text 0412 of an HTML cell from becoming 412. */
const PARSING_OPTIONS: ParsingOptions = {
  dense: true,
  raw: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

/** Excel displays this many significant digits, so a formula result of 10999.999999999998 is 11000. */
const EXCEL_PRECISION = 15;

/** Both levels are sparse. */
type CellRows = (CellObject[] | undefined)[];

async function decryptWorkbook(content: Buffer, password: string | undefined): Promise<Buffer> {
  if (detectFileFormat(content) !== 'compound' || !officeCrypto.isEncrypted(content)) return content;
  if (!password) throw new DomainError('import_file_encrypted');
  return officeCrypto.decrypt(content, { password }).catch(() => {
    throw new DomainError('import_wrong_password');
  });
}

async function parseWorkbook(content: Buffer): Promise<WorkBook> {
  const format = detectFileFormat(content);
  if (format === 'markup') return XLSX.read(decodeText(content).trimStart(), { ...PARSING_OPTIONS, type: 'string' });
  return XLSX.read(format === 'zip' ? await repackArchive(content) : content, { ...PARSING_OPTIONS, type: 'buffer' });
}

/** A chart sheet has no rows. */
function getCellRows(worksheet: WorkSheet | undefined): CellRows {
  return Array.isArray(worksheet) ? worksheet : [];
}

/** `serial` counts days, and its fraction is the time of day. */
function getDateFormat(serial: number): string {
  if (serial < 1) return 'hh:mm:ss';
  return Number.isInteger(serial) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm:ss';
}

function formatCell(cell: CellObject | undefined, workbook: WorkBook): string {
  if (cell?.t === 'e') return XLSX.utils.format_cell(cell) ?? '#N/A';
  if (typeof cell?.v !== 'number') return String(cell?.v ?? '');
  if (!XLSX.SSF.is_date(cell.z ?? '')) return String(Number(cell.v.toPrecision(EXCEL_PRECISION)));
  return XLSX.SSF.format(getDateFormat(cell.v), cell.v, { date1904: workbook.Workbook?.WBProps?.date1904 });
}

/** Counts the empty cells before a value too, and a shared string once for each cell that refers to it. */
function assertSizeWithinLimits(workbook: WorkBook): void {
  let cellCount = 0;
  let characterCount = 0;
  for (const worksheet of Object.values(workbook.Sheets)) {
    for (const cells of getCellRows(worksheet)) {
      cellCount += cells?.length ?? 1;
      characterCount += cells?.reduce((sum, cell) => sum + String(cell.v).length, 0) ?? 0;
      if (cellCount > LIMITS.importCells) throw new DomainError('import_too_many_cells');
      if (characterCount > LIMITS.importUncompressedBytes) throw new DomainError('import_uncompressed_too_large');
    }
  }
}

function readSheet(workbook: WorkBook, name: string): Sheet {
  const worksheet = workbook.Sheets[name];
  const rows = Array.from(getCellRows(worksheet), (cells = []) =>
    Array.from(cells, (cell) => formatCell(cell, workbook)),
  );
  const mergedRows: string[][] = [];
  for (const { s: start, e: end } of worksheet?.['!merges'] ?? []) {
    for (let rowIndex = start.r + 1; rowIndex <= end.r && rowIndex < rows.length; rowIndex += 1) {
      (mergedRows[rowIndex] ??= [])[start.c] = rows[start.r]?.[start.c] ?? '';
    }
  }
  return { name, rows, mergedRows };
}

export async function readWorkbook(content: Buffer, password: string | undefined): Promise<Sheet[]> {
  try {
    const workbook = await parseWorkbook(await decryptWorkbook(content, password));
    assertSizeWithinLimits(workbook);
    return workbook.SheetNames.map((name) => readSheet(workbook, name));
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError('import_file_unreadable');
  }
}
