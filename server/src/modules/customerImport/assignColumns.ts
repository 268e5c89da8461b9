import {
  DomainError,
  LIMITS,
  normalizeSingleLine,
  type ColumnField,
  type ImportLayout,
  type ImportOptions,
} from '@chanjang/core';
import type { Table } from '../files/table';
import { recognizeField } from './recognizeField';
import { abbreviateValue } from './rowRejection';

/** `example` is the first value of the column, and empty if it has none. */
export type Column = ImportLayout['columns'][number];

/** Beside another balance column, such a header stands for the amount that was paid in or awarded. */
const AMOUNT_ADDED_HEADER = /^(?!.*(잔|남은)).*(충전|적립|선결제)/;

export function isNameField(field: ColumnField | null): boolean {
  return field === 'name' || field === 'givenName' || field === 'aliases';
}

function listExamples({ rows }: Table): string[] {
  const examples: string[] = [];
  for (const { cells } of rows) {
    for (const [index, cell] of cells.slice(0, LIMITS.importColumns).entries()) examples[index] ||= cell.trim();
  }
  return examples.map((example) => abbreviateValue(normalizeSingleLine(example)));
}

function recognizeColumns(table: Table): Column[] {
  const examples = listExamples(table);
  const headers = table.headerCells.slice(0, LIMITS.importColumns).map(normalizeSingleLine);
  const hasRemainingAmount = headers.some(
    (header) => recognizeField(header) === 'prepaidBalance' && !AMOUNT_ADDED_HEADER.test(header),
  );
  return Array.from({ length: Math.max(headers.length, examples.length) }, (_, index) => {
    const header = headers[index] ?? '';
    const field = hasRemainingAmount && AMOUNT_ADDED_HEADER.test(header) ? null : recognizeField(header);
    return { index, header: header.slice(0, LIMITS.nameLength), field, example: examples[index] ?? '' };
  });
}

export function describeLayout(columns: Column[]): ImportLayout {
  return {
    hasHeader: columns.some(({ header }) => header !== ''),
    isHeaderRecognized: columns.some(({ header }) => recognizeField(header) !== null),
    columns: columns.filter(({ example }) => example !== ''),
  };
}

/** `assignments` override the recognized fields. An error has the layout, so that the client can assign columns. */
export function assignColumns(table: Table, assignments: ImportOptions['columns'] = []): Column[] {
  const columns = recognizeColumns(table).map((column) => ({
    ...column,
    ...assignments.findLast(({ index }) => index === column.index),
  }));
  const layout = describeLayout(columns);
  if (!columns.some(({ field }) => isNameField(field))) throw new DomainError('import_header_missing', { layout });

  // Two lists side by side would read as one, with the names of the second as aliases.
  const [firstName, ...otherNames] = layout.columns.filter(({ field }) => field === 'name');
  const repeatedName = otherNames.find(
    ({ header, example }) => header && header === firstName?.header && example !== firstName.example,
  );
  if (repeatedName) throw new DomainError('import_repeated_columns', { name: repeatedName.header, layout });

  const balanceHeaders = layout.columns.filter(({ field }) => field === 'prepaidBalance').map(({ header }) => header);
  if (balanceHeaders.length > 1) {
    throw new DomainError('import_ambiguous_balance', { name: balanceHeaders.join(', '), layout });
  }
  return columns;
}
