// Regenerates the font of raster slips: `npm run generate:glyphs --workspace dev`.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { COLUMN_WIDTH, GLYPH_HEIGHT, GLYPH_WIDTH, packGlyph } from '@/lib/slip/glyphFormat';
import { countColumns, isPrintable } from '@/lib/slip/printableText';

const FONT_PATH = require.resolve('galmuri/dist/GalmuriMono11.bdf');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/assets/fonts');
const ROWS_ABOVE_BASELINE = 12;
const ZERO_SIDE_PIXELS = 0b1000_1000_0000;
const BDF_GLYPH = /ENCODING (\d+)\n.*\nDWIDTH (\d+) 0\nBBX \d+ (\d+) (-?\d+) (-?\d+)\nBITMAP\n([\dA-F\n]*?)ENDCHAR/g;

/** On thermal paper the font's slashed zero blurs into an 8. */
function removeSlash(row: number): number {
  return (row & ZERO_SIDE_PIXELS) === ZERO_SIDE_PIXELS ? ZERO_SIDE_PIXELS : row;
}

function readGlyph(match: RegExpMatchArray): { character: string; rows: number[] } {
  const [codePoint = 0, advance = 0, height = 0, offsetX = 0, offsetY = 0] = match.slice(1, 6).map(Number);
  const hexRows = match[6]?.split('\n') ?? [];
  const character = String.fromCodePoint(codePoint);
  // CP949 gives two columns to some characters that the font draws in one. They are centered.
  const left = offsetX + Math.floor((countColumns(character) * COLUMN_WIDTH - advance) / 2);
  const top = ROWS_ABOVE_BASELINE - height - offsetY;

  const rows = Array.from({ length: GLYPH_HEIGHT }, (_, y) => {
    const sixteenPixels = parseInt((hexRows[y - top] ?? '').padEnd(4, '0'), 16);
    return (sixteenPixels >> (16 - GLYPH_WIDTH + left)) % 2 ** GLYPH_WIDTH;
  });
  return { character, rows: character === '0' ? rows.map(removeSlash) : rows };
}

const glyphs = [...readFileSync(FONT_PATH, 'utf8').matchAll(BDF_GLYPH)]
  .map(readGlyph)
  .filter(({ character }) => isPrintable(character));
const table = {
  characters: glyphs.map(({ character }) => character).join(''),
  bitmaps: glyphs.map(({ rows }) => packGlyph(rows)).join(''),
};

writeFileSync(path.join(OUTPUT_DIRECTORY, 'slipGlyphs.json'), `${JSON.stringify(table, null, 2)}\n`);
copyFileSync(path.join(path.dirname(FONT_PATH), 'LICENSE.txt'), path.join(OUTPUT_DIRECTORY, 'slipGlyphs-LICENSE.txt'));
