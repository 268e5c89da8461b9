/** `compound` is the container of binary .xls and of encrypted .xlsx. `markup` is HTML or XML Spreadsheet 2003. */
export type FileFormat = 'zip' | 'compound' | 'markup' | 'csv';

const FORMATS_BY_SIGNATURE: Record<string, FileFormat> = { '504b0304': 'zip', d0cf11e0: 'compound' };

const MARKUP_TAG = /<(\?xml|!doctype|html|head|meta|style|table)\b/i;
const MARKUP_SEARCH_BYTE_COUNT = 1024;

/** The content decides the format, since a file that came through a messenger can have any name and type. */
export function detectFileFormat(content: Buffer): FileFormat {
  const isMarkup = MARKUP_TAG.test(content.toString('latin1', 0, MARKUP_SEARCH_BYTE_COUNT));
  return FORMATS_BY_SIGNATURE[content.toString('hex', 0, 4)] ?? (isMarkup ? 'markup' : 'csv');
}
