import { DomainError } from '@chanjang/core';
import Papa from 'papaparse';
import { decodeText } from './decodeText';
import { HEADER_SEARCH_ROW_COUNT, type FindHeader, type Sheet } from './table';

const DELIMITERS = [',', ';', '\t', '|'];

/** The height of an Excel sheet, which can be saved with all its empty rows. */
const MAX_SHEET_ROW_COUNT = 2 ** 20;

/** Excel reads this first line as the delimiter and gives it no row number. */
const DELIMITER_DIRECTIVE = /^sep=.\n/i;

export function readCsv(content: Buffer, findHeader: FindHeader): Sheet {
  const text = decodeText(content).replace(/\r\n?/g, '\n').replace(DELIMITER_DIRECTIVE, '').trimEnd();

  // The header decides the delimiter: title rows and amounts such as 10,000 mislead a guess from the whole file.
  const previews = DELIMITERS.map(
    (delimiter) => Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data,
  );
  const delimiter = DELIMITERS[findHeader(previews).sheetIndex];

  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview: MAX_SHEET_ROW_COUNT + 1 });
  if (data.length > MAX_SHEET_ROW_COUNT) throw new DomainError('import_too_many_rows');
  // An unbalanced quotation mark joins the following rows into one cell.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) throw new DomainError('import_unbalanced_quote', { rowNumber: (quoteError.row ?? 0) + 1 });
  return { name: 'CSV', rows: data, mergedRows: [] };
}
