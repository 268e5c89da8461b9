import { LIMITS, normalizeSingleLine, type BankColumns, type BankField } from '@chanjang/core';
import { readAmount, unwrapDigits } from '../files/readAmount';
import type { Table, TableRow } from '../files/table';
import { toBankRecord, toUnreadText, type BankRecord, type ParsedRecords, type UnreadText } from './bankRecord';
import { joinDateAndTime, readTime } from './readTime';
import { findKnownColumns } from './recognizeColumns';

const TOTAL_LABEL = /[합총소누] ?계|^계$|^총 ?(\d|입금|출금|건수|액|$)|^(sub|grand )?total/i;
const WITHDRAWAL_LABEL = /^(?!.*(입금|입출금|취소)).*출금|^(지급|withdrawal|debit)$/i;

function normalizeCell(cell = ''): string {
  return unwrapDigits(normalizeSingleLine(cell));
}

/** An unquoted delimiter in a CSV cell moves the following cells. A delimiter may also end every row. */
function createShiftCheck({ format, headerCells, rows }: Table): (row: TableRow) => boolean {
  if (format !== 'csv' || headerCells.length === 0) return () => false;
  const hasTrailingDelimiter = rows.every(({ cells }) => cells.length !== headerCells.length);
  const maxCellCount = headerCells.length + (hasTrailingDelimiter ? 1 : 0);
  return ({ cells }) => cells.length > maxCellCount || Boolean(cells[headerCells.length]?.trim());
}

/** Returns null for a row that is no deposit: a withdrawal, a total or a footnote. */
function parseRow(row: TableRow, columns: BankColumns, fingerprintKey: string): BankRecord | UnreadText | null {
  const { rowNumber, cells, mergedCells } = row;
  const getCell = (field: BankField): string => normalizeCell(cells[columns[field] ?? -1]);
  const dateText = getCell('date') || normalizeCell(mergedCells?.[columns.date]);
  const timeText = joinDateAndTime(dateText, getCell('time'));
  const time = readTime(timeText);
  const amount = readAmount(getCell('amount'));

  if (!time && cells.some((cell) => TOTAL_LABEL.test(cell.trim())) && !/\d{4}/.test(dateText)) return null;
  if (WITHDRAWAL_LABEL.test(getCell('direction'))) return null;
  if (amount === null || amount > LIMITS.depositAmount) {
    return toUnreadText('invalid_amount', getCell('amount'), rowNumber);
  }

  const hasWithdrawalColumn = columns.withdrawal !== undefined;
  const description = `${timeText} ${getCell('payer')} ${getCell('amount')}`;
  if (amount < 0) return hasWithdrawalColumn ? toUnreadText('reversed_deposit', description, rowNumber) : null;
  if (amount === 0) {
    const hasAllAmounts = hasWithdrawalColumn || columns.direction !== undefined;
    const isTransaction = time !== null || cells.some((cell) => /\d:\d\d/.test(cell));
    const lacksAmount = hasAllAmounts && isTransaction && !getCell('amount') && !getCell('withdrawal');
    return lacksAmount ? toUnreadText('invalid_amount', description, rowNumber) : null;
  }
  if (!time) return toUnreadText('invalid_time', description, rowNumber);

  const names = { payerText: getCell('payer'), holderText: getCell('holder') };
  return toBankRecord({ ...time, ...names, amount, balance: readAmount(getCell('balance')) }, fingerprintKey);
}

/** The header of another known layout, in a sheet that joins two files, applies to the rows below it. */
export function parseRows(table: Table, firstColumns: BankColumns, fingerprintKey: string): ParsedRecords {
  const records: BankRecord[] = [];
  const unreadTexts: UnreadText[] = [];
  const isShifted = createShiftCheck(table);
  let columns = firstColumns;

  for (const row of table.rows) {
    const nextColumns = row.cells.some((cell) => /\d/.test(cell)) ? undefined : findKnownColumns(row.cells);
    if (nextColumns) {
      columns = nextColumns;
    } else if (isShifted(row)) {
      unreadTexts.push(toUnreadText('shifted_cells', row.cells.join(' '), row.rowNumber));
    } else {
      const result = parseRow(row, columns, fingerprintKey);
      if (result && 'code' in result) unreadTexts.push(result);
      else if (result) records.push(result);
    }
  }
  return { records, unreadTexts };
}
