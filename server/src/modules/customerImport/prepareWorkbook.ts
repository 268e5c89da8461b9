import { Readable } from 'node:stream';
import { DomainError, LIMITS } from '@chanjang/core';
import { zipSync } from 'fflate';
import { Parse, type Entry } from 'unzipper-esm';
import { HEADER_SEARCH_ROW_COUNT } from './findHeader';

/** Matches r="7" of a row and r="B7" of a cell. The last group is set for an element without content. */
const REFERENCE_PATTERN = /\sr\s*=\s*["']([A-Z]*)([^"']*)["'][^<>/]{0,200}(\/)?/g;

/** "A" is 1 and "AA" is 27. */
function toColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** cellCount is what the reader allocates: the rectangle from A1 to the farthest value, and each empty row below. */
function measureSheet(xml: string): { rowCount: number; cellCount: number } {
  let rowCount = 0;
  let lastRow = 0;
  let lastValueRow = 0;
  let lastValueColumn = 0;
  for (const [, columnLetters, rowNumber, emptyMarker] of xml.matchAll(REFERENCE_PATTERN)) {
    lastRow = Math.max(lastRow, Number(rowNumber));
    if (!columnLetters || emptyMarker) continue;
    if (lastRow > lastValueRow) rowCount += 1;
    lastValueRow = lastRow;
    lastValueColumn = Math.max(lastValueColumn, toColumnNumber(columnLetters));
  }
  if (Number.isNaN(lastRow)) throw new DomainError('import_file_unreadable');
  return { rowCount, cellCount: lastValueRow * lastValueColumn + (lastRow - lastValueRow) };
}

/** Counts the inflated bytes, since a declared size can be false. Latin-1 text keeps every byte as it is. */
async function* inflateFiles(entries: AsyncIterable<Entry>): AsyncGenerator<{ path: string; text: string }> {
  let byteCount = 0;
  for await (const entry of entries) {
    const chunks: Buffer[] = [];
    for await (const chunk of entry) {
      byteCount += chunk.length;
      if (byteCount > LIMITS.importUncompressedBytes) throw new DomainError('import_uncompressed_too_large');
      chunks.push(chunk);
    }
    yield { path: entry.path, text: Buffer.concat(chunks).toString('latin1') };
  }
}

async function repackEntries(entries: AsyncIterable<Entry>): Promise<Buffer> {
  const files = new Map<string, Buffer>();
  let totalCellCount = 0;
  for await (const { path, text } of inflateFiles(entries)) {
    if (text.includes('sheetData')) {
      const { rowCount, cellCount } = measureSheet(text);
      totalCellCount += cellCount;
      if (rowCount > LIMITS.importRows + HEADER_SEARCH_ROW_COUNT) throw new DomainError('import_too_many_rows');
      if (totalCellCount > LIMITS.importCells) throw new DomainError('import_too_many_cells');
    }
    files.set(path, Buffer.from(text.replaceAll(' t="e"', ' t="str"'), 'latin1'));
  }
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
}

/**
 * Returns the workbook for the reader, which has no size limits and reads a formula error such as #REF! as an empty
 * cell. An oversized workbook is refused, and error cells become text, so that such a balance is not taken for 0.
 */
export function prepareWorkbook(content: Buffer): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    // In a truncated archive the last entry never ends, and only the parser reports the error.
    const entries = Readable.from(content)
      .pipe(Parse({ forceStream: true }))
      .on('error', reject);
    repackEntries(entries).then(resolve, reject);
  });
}
