import { normalizeSingleLine } from '@chanjang/core';
import type { HeaderLocation } from '../files/table';
import { isNameField } from './assignColumns';
import { recognizeField } from './recognizeField';

/** A phone number or an amount shows that a row is not a header. */
const LONG_NUMBER = /\d{3}/;

/**
 * The header is the row with the most recognized columns, preferably one of them a name. If no row has any, the table
 * starts at the first row with several values, and `hasHeader` says whether that row is a header. The first row wins a
 * tie.
 */
export function findHeader(previews: string[][][], hasHeader: boolean | undefined): HeaderLocation {
  const rows = previews.flatMap((sheetRows, sheetIndex) =>
    sheetRows.map((cells, rowIndex) => {
      const values = cells.map(normalizeSingleLine).filter((value) => value !== '');
      return { sheetIndex, rowIndex, values, fields: values.flatMap((value) => recognizeField(value) ?? []) };
    }),
  );
  const headers = rows
    .filter(({ fields }) => fields.length > 0)
    .sort((left, right) => right.fields.length - left.fields.length);
  const header = headers.find(({ fields }) => fields.some(isNameField)) ?? headers[0];
  if (header) return header;

  const firstRow = rows.find(({ values }) => values.length > 1) ?? rows.find(({ values }) => values.length > 0);
  if (!firstRow) return { sheetIndex: 0, rowIndex: -1 };
  const isHeader = hasHeader ?? !firstRow.values.some((value) => LONG_NUMBER.test(value));
  return isHeader ? firstRow : { sheetIndex: firstRow.sheetIndex, rowIndex: -1 };
}
