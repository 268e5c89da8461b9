import { DomainError } from '@chanjang/core';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './findHeader';
import { listDataRows, type Table } from './table';

const DELIMITERS = [',', ';', '\t'];

/** The height of an Excel sheet, which can be saved with all its empty rows. */
const MAX_SHEET_ROW_COUNT = 2 ** 20;

/** Excel reads this first line as the delimiter and gives it no row number. */
const DELIMITER_DIRECTIVE = /^sep=.\n/i;

function decodeText(content: Buffer): string {
  const { encoding } = detect(content, { detectEncodings: ['utf-8', 'utf-16', 'cp949'] });
  if (!encoding) throw new DomainError('import_file_unreadable');
  return iconv.decode(content, encoding);
}

export function readCsvTable(content: Buffer): Table {
  if (content.length === 0) throw new DomainError('import_file_empty');
  const text = decodeText(content).replace(/\r\n?/g, '\n').replace(DELIMITER_DIRECTIVE, '');
  if (text.trim() === '') throw new DomainError('import_file_empty');

  // The header decides the delimiter: title rows and amounts such as 10,000 mislead a guess from the whole file.
  const previews = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data,
  }));
  const { sheet, header } = findHeader(previews);

  const { data, errors } = Papa.parse<string[]>(text.trimEnd(), {
    delimiter: sheet.delimiter,
    preview: MAX_SHEET_ROW_COUNT + 1,
  });
  if (data.length > MAX_SHEET_ROW_COUNT) throw new DomainError('import_too_many_rows');
  // An unbalanced quotation mark joins the following rows into one cell, so none of them can be trusted.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) throw new DomainError('import_unbalanced_quote', { rowNumber: (quoteError.row ?? 0) + 1 });
  return { format: 'csv', header, rows: listDataRows(data, header), ignoredSheets: [] };
}
