import { toComparisonKey } from '@chanjang/core';
import { getAddressKey, listNameKeys, type ImportRow } from './importRow';
import type { ParsedRows } from './parseRows';
import { RowRejection } from './rowRejection';

/**
 * Rejects a row that repeats a phone number, and a row without one that no address distinguishes from another of its
 * name. The result depends on the file alone, so it is the same for each import.
 */
export function rejectDuplicateRows({ rows, rejectedRows }: ParsedRows): ParsedRows {
  const rowsByPhone = new Map<string, ImportRow>();
  const rowsByNameAndAddress = new Map<string, Map<string, ImportRow>>();

  function findDuplicate(row: ImportRow): ImportRow | undefined {
    if (row.phone) return rowsByPhone.get(row.phone);
    const rowsByAddress = rowsByNameAndAddress.get(toComparisonKey(row.name));
    if (row.address === null) return rowsByAddress?.values().next().value;
    return rowsByAddress?.get(getAddressKey(row)) ?? rowsByAddress?.get(getAddressKey({ address: null }));
  }

  function indexRow(row: ImportRow): void {
    if (row.phone) rowsByPhone.set(row.phone, row);
    for (const nameKey of listNameKeys(row)) {
      const rowsByAddress = rowsByNameAndAddress.get(nameKey) ?? new Map<string, ImportRow>();
      rowsByNameAndAddress.set(nameKey, rowsByAddress.set(getAddressKey(row), row));
    }
  }

  const result: ParsedRows = { rows: [], rejectedRows: [...rejectedRows] };
  for (const row of [...rows.filter(({ phone }) => phone), ...rows.filter(({ phone }) => !phone)]) {
    const duplicate = findDuplicate(row);
    if (duplicate) {
      const rejection = new RowRejection(row.phone ? 'duplicate_phone' : 'duplicate_name', duplicate);
      result.rejectedRows.push({ rowNumber: row.rowNumber, name: row.name, rejection });
    } else {
      indexRow(row);
      result.rows.push(row);
    }
  }
  result.rows.sort((left, right) => left.rowNumber - right.rowNumber);
  return result;
}
