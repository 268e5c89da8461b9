import { Readable } from 'node:stream';
import { DomainError, LIMITS } from '@chanjang/core';
import { zipSync } from 'fflate';
import { Parse, type Entry } from 'unzipper-esm';

async function repackEntries(entries: AsyncIterable<Entry>): Promise<Buffer> {
  const files = new Map<string, Buffer>();
  let byteCount = 0;
  for await (const entry of entries) {
    const chunks: Buffer[] = [];
    for await (const chunk of entry) {
      byteCount += chunk.length;
      if (byteCount > LIMITS.importUncompressedBytes) throw new DomainError('import_uncompressed_too_large');
      chunks.push(chunk);
    }
    files.set(entry.path, Buffer.concat(chunks));
  }
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
}

/**
 * Returns the ZIP archive without compression. It counts the inflated bytes, because a declared size can be false and
 * the heap limit of the worker does not cover buffers.
 */
export function repackArchive(content: Buffer): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    // In a truncated archive the last entry never ends, and only the parser reports the error.
    const entries = Readable.from(content)
      .pipe(Parse({ forceStream: true }))
      .on('error', reject);
    repackEntries(entries).then(resolve, reject);
  });
}
