import {
  formatOtherAddress,
  LIMITS,
  normalizeSingleLine,
  normalizeText,
  parseAliasList,
  type ColumnField,
  type Locale,
} from '@chanjang/core';
import type { Table, TableRow } from '../files/table';
import { isNameField, type Column } from './assignColumns';
import type { ImportRow } from './importRow';
import { joinAddress, listNames } from './joinParts';
import { parseAmountCell, parsePhoneCell } from './parseCells';
import { abbreviateValue, RowRejection, type RejectedRow } from './rowRejection';

const TOTAL_LABEL = /^((총?\s*합|총|소|누)?\s*계|총\s*[합액]|총\s*[\d,]+\s*명|(grand |sub)?total|sum)\s*(:.*)?$/i;
const REMARK_OR_DIVIDER = /^(※|[-=_~`─]{3})/;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!)$/;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Google puts this between several values of one cell. */
const VALUE_SEPARATOR = ':::';

/** The header of a column of building or unit numbers is their suffix. */
const ADDRESS_SUFFIX_HEADER = /^(동|호)수?$/;

/** A merged cell in these columns applies to each of its rows. A merged balance counts once. */
const SHARED_FIELDS: (ColumnField | null)[] = ['region', 'city', 'address', 'note'];

/** The longest valid cell is a full list of aliases, each quoted and followed by a comma and a space. */
const MAX_CELL_LENGTH = LIMITS.aliasesPerCustomer * (LIMITS.nameLength + 4);

export type ParsedRows = { rows: ImportRow[]; rejectedRows: RejectedRow[] };

function limitLength(value: string, limit: number): string {
  if (value.length > limit) throw new RowRejection('too_long', { value, limit });
  return value;
}

function parseLine(value: string, limit: number): string {
  return limitLength(value.replace(/\s+/g, ' '), limit);
}

function readCell({ cells, mergedCells }: TableRow, { index, header, field }: Column): string[] {
  const cell = (SHARED_FIELDS.includes(field) && mergedCells?.[index]) || (cells[index] ?? '');
  const value = limitLength(normalizeText(cell), MAX_CELL_LENGTH);
  if (value.includes(REPLACEMENT_CHARACTER)) throw new RowRejection('unreadable_text', { value });
  if (FORMULA_ERROR.test(value)) throw new RowRejection('formula_error', { value });
  if (field === 'address' && /^\d+$/.test(value)) return [value + (ADDRESS_SUFFIX_HEADER.exec(header)?.[1] ?? '')];
  return value
    .split(VALUE_SEPARATOR)
    .map((part) => part.trim())
    .filter((part) => part !== '');
}

/** An unquoted comma moves the later values to other columns, and would turn a balance of 10,000 into 10. */
function assertAlignedCells(cells: string[], headerCells: string[], columns: Column[]): void {
  const hasExtraCells = headerCells.length > 0 && cells.slice(headerCells.length).some((cell) => cell.trim() !== '');
  const hasSplitAmount = columns.some(
    ({ field, index }) =>
      field === 'prepaidBalance' && /^\D*[1-9]\d{0,2},\d\d0\s*원?$/.test(`${cells[index]},${cells[index + 1]}`),
  );
  if (hasExtraCells || hasSplitAmount) throw new RowRejection('misaligned_cells');
}

/** Customers type their mobile number on the order page, so that becomes the primary number. */
function sortMobileFirst(phones: string[]): string[] {
  return [...new Set([...phones.filter((phone) => phone.startsWith('01')), ...phones])];
}

function parseRow(row: TableRow, columns: Column[], locale: Locale): ImportRow {
  const listValues = (field: ColumnField): string[] =>
    columns.filter((column) => column.field === field).flatMap((column) => readCell(row, column));

  const names = listNames(listValues('name'), {
    familyName: listValues('familyName')[0],
    middleName: listValues('middleName')[0],
    givenName: listValues('givenName')[0],
  });
  const [name, ...aliases] = [...names, ...listValues('aliases').flatMap(parseAliasList)].map((value) =>
    parseLine(value, LIMITS.nameLength),
  );
  if (!name) throw new RowRejection('name_required');

  const [phone = null, ...otherPhones] = sortMobileFirst(listValues('phone').flatMap(parsePhoneCell));
  if (phone === null && (TOTAL_LABEL.test(name) || REMARK_OR_DIVIDER.test(name))) {
    throw new RowRejection('not_a_customer');
  }

  const homeAddress = joinAddress([...listValues('city'), ...listValues('address')]);
  const [address = null, otherAddress] = [homeAddress, joinAddress(listValues('otherAddress'))]
    .map((value) => parseLine(value, LIMITS.addressLength))
    .filter((value) => value !== '');
  const noteLines = [...listValues('note'), ...(otherAddress ? [formatOtherAddress(otherAddress, locale)] : [])];

  return {
    rowNumber: row.rowNumber,
    name,
    phone,
    otherPhones,
    aliases,
    region: parseLine(listValues('region')[0] ?? '', LIMITS.nameLength) || null,
    address,
    note: limitLength(noteLines.join('\n'), LIMITS.memoLength) || null,
    prepaidBalance: parseAmountCell(listValues('prepaidBalance')[0] ?? ''),
  };
}

/** `locale` is the language of the store, for the lines that are added to a note. */
export function parseRows(table: Table, columns: Column[], locale: Locale): ParsedRows {
  const nameIndex = columns.findIndex(({ field }) => isNameField(field));
  const parsedRows: ParsedRows = { rows: [], rejectedRows: [] };
  for (const tableRow of table.rows) {
    try {
      if (table.format === 'csv') assertAlignedCells(tableRow.cells, table.headerCells, columns);
      parsedRows.rows.push(parseRow(tableRow, columns, locale));
    } catch (error) {
      if (!(error instanceof RowRejection)) throw error;
      const name = abbreviateValue(normalizeSingleLine(tableRow.cells[nameIndex] ?? ''));
      parsedRows.rejectedRows.push({ rowNumber: tableRow.rowNumber, name, rejection: error });
    }
  }
  return parsedRows;
}
