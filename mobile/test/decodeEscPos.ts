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

/** Returns the dot rows of the GS v 0 images that follow ESC @, with '#' for a printed dot. */
export function decodeRasterSlip(bytes: Uint8Array): string[] {
  const buffer = Buffer.from(bytes);
  const rows = [];
  let offset = 2;
  while (buffer.toString('latin1', offset, offset + 3) === `${GS}v0`) {
    const bytesPerRow = buffer.readUInt16LE(offset + 4);
    const rowCount = buffer.readUInt16LE(offset + 6);
    offset += 8;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
      const bits = [...buffer.subarray(offset, offset + bytesPerRow)].map((byte) => byte.toString(2).padStart(8, '0'));
      rows.push(bits.join('').replaceAll('0', '.').replaceAll('1', '#'));
      offset += bytesPerRow;
    }
  }
  return rows;
}
