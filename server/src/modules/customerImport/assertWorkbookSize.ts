import { Readable } from 'node:stream';
import { DomainError, LIMITS } from '@chanjang/core';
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

function assertUncompressedSize(byteCount: number): void {
  if (byteCount > LIMITS.importUncompressedBytes) throw new DomainError('import_uncompressed_too_large');
}

/** The library's types omit this field. */
function getDeclaredSize({ vars }: Entry): number {
  return 'uncompressedSize' in vars ? Number(vars.uncompressedSize) : 0;
}

/** Yields each file of the archive as text. Counts the inflated bytes, since a declared size can be false. */
async function* inflateFiles(entries: AsyncIterable<Entry>): AsyncGenerator<string> {
  let declaredByteCount = 0;
  let byteCount = 0;
  for await (const entry of entries) {
    // The reader allocates the declared size.
    declaredByteCount += getDeclaredSize(entry);
    assertUncompressedSize(declaredByteCount);
    const chunks: Buffer[] = [];
    for await (const chunk of entry) {
      byteCount += chunk.length;
      assertUncompressedSize(byteCount);
      chunks.push(chunk);
    }
    yield Buffer.concat(chunks).toString('latin1');
  }
}

async function assertSheetSizes(entries: AsyncIterable<Entry>): Promise<void> {
  let totalCellCount = 0;
  for await (const xml of inflateFiles(entries)) {
    if (!xml.includes('sheetData')) continue;
    const { rowCount, cellCount } = measureSheet(xml);
    totalCellCount += cellCount;
    if (rowCount > LIMITS.importRows + HEADER_SEARCH_ROW_COUNT) throw new DomainError('import_too_many_rows');
    if (totalCellCount > LIMITS.importCells) throw new DomainError('import_too_many_cells');
  }
}

/** Refuses an oversized workbook before the reader, which has no limits of its own, loads it. */
export function assertWorkbookSize(content: Buffer): Promise<void> {
  return new Promise((resolve, reject) => {
    // In a truncated archive the last entry never ends, and only the parser reports the error.
    const entries = Readable.from(content)
      .pipe(Parse({ forceStream: true }))
      .on('error', reject);
    assertSheetSizes(entries).then(resolve, reject);
  });
}
