import { hash } from 'node:crypto';
import { DomainError, LIMITS, normalizeSingleLine, type BankColumns, type BankTable } from '@chanjang/core';
import { readAllTables, type TableFile } from '../files/readTable';
import { HEADER_SEARCH_ROW_COUNT, type Table } from '../files/table';
import { toUnreadText, type ParsedRecords } from './bankRecord';
import { parseRows } from './parseRows';
import { serializeRecords, type SerializedRecords } from './planImport';
import { findBankHeader, findKnownColumns, recognizeColumns, toHeaderKey } from './recognizeColumns';

/** The owner's assignment of the columns of an unknown header. */
export type AssignedLayout = { headerHash: string; columns: BankColumns };

type Assignment = AssignedLayout & BankTable;

export type ParsedBankFile = SerializedRecords & { assignment?: Assignment };

type ParseInput = { file: TableFile; columns?: BankColumns; storedLayouts: AssignedLayout[]; fingerprintKey: string };

function listHeaders({ headerCells, rows }: Table): BankTable['headers'] {
  const sampleRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => cells);
  const columnCount = Math.min(Math.max(...sampleRows.map((cells) => cells.length)), LIMITS.importColumns);
  const formatCell = (cell = ''): string => normalizeSingleLine(cell.slice(0, LIMITS.nameLength));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: formatCell(headerCells[index]),
    example: formatCell(sampleRows.find((cells) => cells[index]?.trim())?.[index]),
  })).filter(({ header, example }) => header !== '' || example !== '');
}

function hashHeader({ headerCells }: Table, file: TableFile): string {
  // Nothing shows that two files without a header share a layout, so such an assignment holds for one file only.
  return hash('sha256', headerCells.length > 0 ? headerCells.map(toHeaderKey).join() : file.content);
}

/** Throws bank_layout_unknown unless the request or the store assigns the columns of `table`. */
function getAssignment(table: Table, { file, columns, storedLayouts }: ParseInput): Assignment {
  const headers = listHeaders(table);
  const headerHash = hashHeader(table, file);
  const assignedColumns = columns ?? storedLayouts.find((layout) => layout.headerHash === headerHash)?.columns;
  if (assignedColumns) return { headerHash, headers, columns: assignedColumns };
  throw new DomainError('bank_layout_unknown', {
    bankTable: { headers, columns: recognizeColumns(table.headerCells) },
  });
}

/** False for a sheet of notes: a transaction has a date and an amount. */
function canHaveTransactions({ rows }: Table): boolean {
  return rows.some(({ cells }) => cells.filter((cell) => /\d{3}|\d[-./]\d/.test(cell)).length >= 2);
}

function parseSheet(table: Table, assignment: Assignment | undefined, input: ParseInput): ParsedRecords {
  const isAssigned = assignment?.headerHash === hashHeader(table, input.file);
  const columns = isAssigned ? assignment.columns : findKnownColumns(table.headerCells);
  if (columns) return parseRows(table, columns, input.fingerprintKey);
  return { records: [], unreadTexts: canHaveTransactions(table) ? [toUnreadText('unread_sheet', '')] : [] };
}

/** Reads every sheet with a known header. If there is none, the owner assigns the columns of the longest sheet. */
export async function parseBankFile(input: ParseInput): Promise<ParsedBankFile> {
  const tables = await readAllTables(input.file, findBankHeader);
  const longestTable = tables.reduce((longest, table) => (table.rows.length > longest.rows.length ? table : longest));
  const hasKnownHeader = tables.some(({ headerCells }) => findKnownColumns(headerCells));
  const assignment = hasKnownHeader ? undefined : getAssignment(longestTable, input);

  const sheets = tables.map((table) => ({ name: table.sheetName, ...parseSheet(table, assignment, input) }));
  const records = sheets.flatMap((sheet) => sheet.records);
  const unreadTexts = sheets.flatMap((sheet) =>
    sheet.unreadTexts.map(({ code, text, rowNumber }) =>
      toUnreadText(code, sheets.length > 1 ? `[${sheet.name}] ${text}` : text, rowNumber),
    ),
  );
  return { ...serializeRecords({ records, unreadTexts }, 'file'), assignment };
}
