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
/** ESC d 4, GS V 66 0. The feed moves the last line past the tear bar of a printer without a cutter. */
const FEED_AND_CUT = [ESC, 0x64, 4, GS, 0x56, 66, 0];

function encodeTextLine({ text, style }: SlipLine): Uint8Array[] {
  const size = style === 'large' ? 0x11 : 0;
  const weight = style === 'normal' ? 0 : 1;
  return [Uint8Array.of(...SELECT_SIZE, size, ...SELECT_BOLD, weight), iconv.encode(`${text}\n`, 'cp949')];
}

/** One image for each line keeps every image within the buffer of a small printer. */
function encodeRasterLine(line: SlipLine): Uint8Array[] {
  const { bytesPerRow, rowCount, bytes } = rasterizeLine(line);
  // Both dimensions are 16-bit little-endian numbers below 256.
  return [Uint8Array.of(...PRINT_RASTER, bytesPerRow, 0, rowCount, 0), bytes];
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
