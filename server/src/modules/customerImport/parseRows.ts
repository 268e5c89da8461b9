import { LIMITS, normalizeSingleLine, normalizeText, parseAliasList, type ImportField } from '@chanjang/core';
import type { Header } from './findHeader';
import { iterateBatches } from './iterateBatches';
import { parseAmountCell, parsePhoneCell } from './parseCells';
import { abbreviateValue, RowRefusal, type RefusedRow } from './rowRefusal';
import type { Table, TableRow } from './table';

const TOTAL_LABEL = /^((총?\s*합|총|소|누)?\s*계|총\s*[합액]|총\s*[\d,]+\s*명|(grand |sub)?total|sum)\s*(:.*)?$/i;
const REMARK_OR_DIVIDER = /^(※|[-=_~`─]{3})/;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!)$/;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** The longest valid cell is a full list of aliases, each quoted and followed by a comma and a space. */
const MAX_CELL_LENGTH = LIMITS.aliasesPerCustomer * (LIMITS.nameLength + 4);

/** null stands for an empty cell, which leaves the field of an existing customer unchanged. */
export type ImportRow = {
  rowNumber: number;
  name: string;
  phone: string | null;
  otherPhones: string[];
  aliases: string[];
  region: string | null;
  address: string | null;
  note: string | null;
  prepaidBalance: number;
};

export type ParsedRows = { rows: ImportRow[]; refusedRows: RefusedRow[] };

function limitLength(value: string, limit: number): string {
  if (value.length > limit) throw new RowRefusal('too_long', { value, limit });
  return value;
}

function parseLine(value: string, limit: number): string {
  return limitLength(value.replace(/\s+/g, ' '), limit);
}

/** Returns the non-empty cells of all columns of `field`. */
function listValues(cells: string[], header: Header, field: ImportField): string[] {
  const values = header.columns
    .filter((column) => column.field === field)
    .map(({ index }) => limitLength(normalizeText(cells[index] ?? ''), MAX_CELL_LENGTH))
    .filter((value) => value !== '');
  for (const value of values) {
    if (value.includes(REPLACEMENT_CHARACTER)) throw new RowRefusal('unreadable_text', { value });
    if (FORMULA_ERROR.test(value)) throw new RowRefusal('formula_error', { value });
  }
  return values;
}

/** An unquoted comma moves the later values to other columns, and would turn a balance of 10,000 into 10. */
function assertAlignedCells(cells: string[], header: Header): void {
  const hasExtraCells = cells.slice(header.cellCount).some((cell) => cell.trim() !== '');
  const hasSplitAmount = header.columns.some(
    ({ field, index }) =>
      field === 'prepaidBalance' && /^\D*[1-9]\d{0,2},\d\d0\s*원?$/.test(`${cells[index]},${cells[index + 1]}`),
  );
  if (hasExtraCells || hasSplitAmount) throw new RowRefusal('misaligned_cells');
}

/** Customers type their mobile number on the order page, so that is the number to match them by. */
function sortMobileFirst(phones: string[]): string[] {
  return [...new Set([...phones.filter((phone) => phone.startsWith('01')), ...phones])];
}

function parseRow({ rowNumber, cells }: TableRow, { header, format }: Table): ImportRow {
  if (format === 'csv') assertAlignedCells(cells, header);
  const names = [...listValues(cells, header, 'name'), ...listValues(cells, header, 'aliases').flatMap(parseAliasList)];
  const [name, ...aliases] = names.map((value) => parseLine(value, LIMITS.nameLength));
  if (!name) throw new RowRefusal('name_required');

  const [phone = null, ...otherPhones] = sortMobileFirst(listValues(cells, header, 'phone').flatMap(parsePhoneCell));
  if (phone === null && (TOTAL_LABEL.test(name) || REMARK_OR_DIVIDER.test(name))) {
    throw new RowRefusal('not_a_customer');
  }

  return {
    rowNumber,
    name,
    phone,
    otherPhones,
    aliases,
    region: parseLine(listValues(cells, header, 'region')[0] ?? '', LIMITS.nameLength) || null,
    address: parseLine(listValues(cells, header, 'address').join(' '), LIMITS.addressLength) || null,
    note: limitLength(listValues(cells, header, 'note').join('\n'), LIMITS.memoLength) || null,
    prepaidBalance: parseAmountCell(listValues(cells, header, 'prepaidBalance')[0] ?? ''),
  };
}

export async function parseRows(table: Table): Promise<ParsedRows> {
  const nameColumn = table.header.columns.find(({ field }) => field === 'name');
  const rows: ImportRow[] = [];
  const refusedRows: RefusedRow[] = [];
  for await (const batch of iterateBatches(table.rows)) {
    for (const row of batch) {
      try {
        rows.push(parseRow(row, table));
      } catch (error) {
        if (!(error instanceof RowRefusal)) throw error;
        const name = normalizeSingleLine((nameColumn && row.cells[nameColumn.index]) ?? '');
        refusedRows.push({ rowNumber: row.rowNumber, name: abbreviateValue(name), refusal: error });
      }
    }
  }
  return { rows, refusedRows };
}
