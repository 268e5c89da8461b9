import { Buffer } from 'buffer';
import iconv from 'iconv-lite';

import { countColumns } from '@/lib/slip/printableText';

// In printer dots.
const COLUMN_WIDTH = 12;
const LINE_HEIGHT = 30;
const MARGIN = 24;

/** The length in bytes of each command that the app sends, by its first two bytes. Image data follows 1d76. */
const COMMAND_LENGTHS: Record<string, number> = {
  '1b40': 2,
  '1c26': 2,
  '1b74': 3,
  '1b52': 3,
  '1b45': 3,
  '1b4a': 3,
  '1b64': 3,
  '1d21': 3,
  '1d56': 4,
  '1d76': 8,
};

type Drawing = { markup: string; width: number; height: number };

function drawText(text: string, scale: number, isBold: boolean): Drawing {
  const attributes = `y="24" font-size="21" font-family="monospace" font-weight="${isBold ? 700 : 400}"`;
  let markup = '';
  let left = 0;
  for (const character of text) {
    markup += `<text x="${left}" ${attributes}><![CDATA[${character}]]></text>`;
    left += countColumns(character) * COLUMN_WIDTH;
  }
  return { markup: `<g transform="scale(${scale})">${markup}</g>`, width: left * scale, height: LINE_HEIGHT * scale };
}

function drawImage(bytes: Buffer, bytesPerRow: number, rowCount: number): Drawing {
  let path = '';
  for (let y = 0; y < rowCount; y += 1) {
    const row = bytes.subarray(y * bytesPerRow, (y + 1) * bytesPerRow);
    const bits = [...row].map((byte) => byte.toString(2).padStart(8, '0')).join('');
    for (const run of bits.matchAll(/1+/g)) path += `M${run.index} ${y + 0.5}h${run[0].length}`;
  }
  return { markup: `<path stroke="black" d="${path}"/>`, width: bytesPerRow * 8, height: rowCount };
}

function drawLines(slipBytes: Uint8Array): Drawing[] {
  const drawings: Drawing[] = [];
  let bytes = Buffer.from(slipBytes);
  let scale = 1;
  let isBold = false;

  while (bytes.length > 0) {
    const command = bytes.toString('hex', 0, 2);
    let length = COMMAND_LENGTHS[command];
    if (length === undefined) {
      length = bytes.indexOf('\n') + 1;
      if (length === 0) throw new Error(`Expected a known command or a line of text at bytes ${command}.`);
      drawings.push(drawText(iconv.decode(bytes.slice(0, length - 1), 'cp949'), scale, isBold));
    } else if (command === '1d76') {
      const bytesPerRow = bytes.readUInt16LE(4);
      const rowCount = bytes.readUInt16LE(6);
      drawings.push(drawImage(bytes.slice(length), bytesPerRow, rowCount));
      length += bytesPerRow * rowCount;
    } else if (command === '1b4a') {
      drawings.push({ markup: '', width: 0, height: bytes.readUInt8(2) });
    } else if (command === '1d21') {
      scale = bytes[2] === 0 ? 1 : 2;
    } else if (command === '1b45') {
      isBold = bytes[2] === 1;
    }
    bytes = bytes.slice(length);
  }
  return drawings;
}

/** Interprets ESC/POS bytes as a printer does, and returns the paper as an SVG image. */
export function renderSlipSvg(slipBytes: Uint8Array): Drawing {
  const drawings = drawLines(slipBytes);
  const width = Math.max(...drawings.map((drawing) => drawing.width)) + 2 * MARGIN;
  let content = '';
  let top = MARGIN;
  for (const drawing of drawings) {
    content += `<g transform="translate(${MARGIN} ${top})">${drawing.markup}</g>`;
    top += drawing.height;
  }
  const height = top + MARGIN;
  const paper = `<rect width="${width}" height="${height}" fill="white"/>`;
  return { markup: `<svg viewBox="0 0 ${width} ${height}">${paper}${content}</svg>`, width, height };
}
