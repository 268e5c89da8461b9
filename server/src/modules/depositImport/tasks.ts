import { hash } from 'node:crypto';
import { DomainError, LIMITS, normalizeSingleLine, type BankColumns, type BankTable } from '@chanjang/core';
import { readTable, type TableFile } from '../files/readTable';
import { HEADER_SEARCH_ROW_COUNT, type Table } from '../files/table';
import type { ParsedRecords } from './bankRecord';
import { parseRows } from './parseRows';
import { findBankHeader, findKnownColumns, recognizeColumns, toHeaderKey } from './recognizeColumns';

/** The owner's assignment of the columns of an unknown header. */
export type AssignedLayout = { headerHash: string; columns: BankColumns };

export type ParsedBankFile = ParsedRecords & { assignment?: AssignedLayout & BankTable };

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

function parseTable(table: Table, { file, columns, storedLayouts, fingerprintKey }: ParseInput): ParsedBankFile {
  const { headerCells } = table;
  const knownColumns = findKnownColumns(headerCells);
  if (knownColumns) return parseRows(table, knownColumns, fingerprintKey);

  const headers = listHeaders(table);
  // Nothing shows that two files without a header share a layout, so such an assignment holds for one file only.
  const headerHash = hash('sha256', headerCells.length > 0 ? headerCells.map(toHeaderKey).join() : file.content);
  const assignedColumns = columns ?? storedLayouts.find((layout) => layout.headerHash === headerHash)?.columns;
  if (!assignedColumns) {
    throw new DomainError('bank_layout_unknown', { bankTable: { headers, columns: recognizeColumns(headerCells) } });
  }
  const assignment = { headerHash, headers, columns: assignedColumns };
  return { ...parseRows(table, assignedColumns, fingerprintKey), assignment };
}

/** Returns a ParsedBankFile as JSON. */
export async function parseBankFile(input: ParseInput): Promise<string> {
  return JSON.stringify(parseTable(await readTable(input.file, findBankHeader), input));
}
