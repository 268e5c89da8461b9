import { execFileSync } from 'node:child_process';

const ESC = '\x1b';
const FS = '\x1c';
const GS = '\x1d';
const TEXT_COMMANDS = new RegExp(`${ESC}@|${FS}&|${ESC}[tREd].|${GS}!.|${GS}VB.`, 'gs');

/** Returns the lines of a text slip. The system's iconv shares no code or table with the app's encoder. */
export function decodeTextSlip(bytes: Uint8Array): string[] {
  const input = Buffer.from(Buffer.from(bytes).toString('latin1').replace(TEXT_COMMANDS, ''), 'latin1');
  return execFileSync('iconv', ['-f', 'CP949', '-t', 'UTF-8'], { input }).toString().trimEnd().split('\n');
}

function decodeImage(buffer: Buffer, bytesPerRow: number, rowCount: number): string[] {
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const row = buffer.subarray(rowIndex * bytesPerRow, (rowIndex + 1) * bytesPerRow);
    const bits = [...row].map((byte) => byte.toString(2).padStart(8, '0'));
    return bits.join('').replaceAll('0', '.').replaceAll('1', '#');
  });
}

/**
 * Returns the dot rows that GS v 0 prints, with '#' for a dot, and '' for each row that ESC J feeds. As in a printer, an
 * image consumes its declared number of bytes, whatever they are.
 */
export function decodeRasterSlip(bytes: Uint8Array): string[] {
  const buffer = Buffer.from(bytes);
  const text = buffer.toString('latin1');
  const rows = [];
  let offset = 0;
  while (offset < buffer.length) {
    if (text.startsWith(`${GS}v0`, offset)) {
      const bytesPerRow = buffer.readUInt16LE(offset + 4);
      const rowCount = buffer.readUInt16LE(offset + 6);
      rows.push(...decodeImage(buffer.subarray(offset + 8), bytesPerRow, rowCount));
      offset += 8 + bytesPerRow * rowCount;
    } else if (text.startsWith(`${ESC}J`, offset)) {
      rows.push(...Array(buffer[offset + 2]).fill(''));
      offset += 3;
    } else {
      offset += 1;
    }
  }
  return rows;
}
