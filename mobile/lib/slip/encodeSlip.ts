import { Buffer } from 'buffer';
import iconv from 'iconv-lite';

import { layOutSlip } from './layOutSlip';
import { rasterizeLine } from './rasterizeLine';
import type { OutputMode, PaperWidth, Slip, SlipLine } from './types';

const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

/** ESC @ */
const INITIALIZE = [ESC, 0x40];
/** ESC t 0, FS &, ESC R 13: the default code page, two-byte characters, and the Korean character set. */
const SELECT_KOREAN = [ESC, 0x74, 0, FS, 0x26, ESC, 0x52, 13];
/** GS ! */
const SELECT_SIZE = [GS, 0x21];
/** ESC E */
const SELECT_BOLD = [ESC, 0x45];
/** GS v 0 at normal density */
const PRINT_RASTER = [GS, 0x76, 0x30, 0];
/** ESC J */
const FEED_ROWS = [ESC, 0x4a];
/** ESC d 4, GS V 66 0. The feed moves the last line past the tear bar of a printer without a cutter. */
const FEED_AND_CUT = [ESC, 0x64, 4, GS, 0x56, 66, 0];

/** One line of normal size. It fits the buffer of a small printer, and bounds RECOVERY_BYTES. */
const MAX_IMAGE_ROW_COUNT = 24;
/** 512 dots, which is wider than a line on 80 mm paper. */
const MAX_BYTES_PER_ROW = 64;

/**
 * After an interrupted image, a printer reads every byte as dots until the image is complete, ESC @ included. These NUL
 * bytes complete the largest image, and a printer ignores them outside one.
 */
export const RECOVERY_BYTES = new Uint8Array(MAX_IMAGE_ROW_COUNT * MAX_BYTES_PER_ROW);

function encodeTextLine({ text, style }: SlipLine): Uint8Array[] {
  const size = style === 'large' ? 0x11 : 0;
  const weight = style === 'normal' ? 0 : 1;
  return [Uint8Array.of(...SELECT_SIZE, size, ...SELECT_BOLD, weight), iconv.encode(`${text}\n`, 'cp949')];
}

function hasDots(row: Uint8Array): boolean {
  return row.some((byte) => byte !== 0);
}

/** The blank rows above and below the glyphs become paper feeds, because the transfer is slower than the printer. */
function encodeRasterLine(line: SlipLine): Uint8Array[] {
  const { bytesPerRow, rows } = rasterizeLine(line);
  const startIndex = Math.max(rows.findIndex(hasDots), 0);
  const endIndex = rows.findLastIndex(hasDots) + 1;

  const chunks: Uint8Array[] = [Uint8Array.of(...FEED_ROWS, startIndex)];
  for (let rowIndex = startIndex; rowIndex < endIndex; rowIndex += MAX_IMAGE_ROW_COUNT) {
    const imageRows = rows.slice(rowIndex, Math.min(rowIndex + MAX_IMAGE_ROW_COUNT, endIndex));
    // Both dimensions are 16-bit little-endian numbers below 256.
    chunks.push(Uint8Array.of(...PRINT_RASTER, bytesPerRow, 0, imageRows.length, 0), ...imageRows);
  }
  return [...chunks, Uint8Array.of(...FEED_ROWS, rows.length - endIndex)];
}

/** Returns the ESC/POS bytes that print and cut `slip`. */
export function encodeSlip(slip: Slip, settings: { paperWidth: PaperWidth; outputMode: OutputMode }): Uint8Array {
  const lines = layOutSlip(slip, settings.paperWidth);
  const body =
    settings.outputMode === 'text'
      ? [Uint8Array.from(SELECT_KOREAN), ...lines.flatMap(encodeTextLine)]
      : lines.flatMap(encodeRasterLine);
  return Buffer.concat([Uint8Array.from(INITIALIZE), ...body, Uint8Array.from(FEED_AND_CUT)]);
}
