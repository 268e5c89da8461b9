import glyphTable from '../../assets/fonts/slipGlyphs.json';
import { COLUMN_WIDTH, GLYPH_HEIGHT, GLYPH_WIDTH, PACKED_GLYPH_LENGTH, unpackGlyph } from './glyphFormat';
import { countColumns, REPLACEMENT_CHARACTER } from './printableText';
import type { SlipLine, SlipStyle } from './types';

/** The dots that one font pixel takes. At a scale of 2, a column is as wide as in the printer's own font. */
const PIXEL_SIZES: Record<SlipStyle, { scale: number; strokeWidth: number }> = {
  normal: { scale: 2, strokeWidth: 2 },
  bold: { scale: 2, strokeWidth: 3 },
  large: { scale: 4, strokeWidth: 5 },
};

/** `rows` start at the top, and have the leftmost dot in the highest bit. */
type Bitmap = { bytesPerRow: number; rows: Uint8Array[] };

const glyphCache = new Map<string, number[]>();

function readGlyph(character: string): number[] {
  const index = glyphTable.characters.indexOf(character);
  if (index === -1) return readGlyph(REPLACEMENT_CHARACTER);
  return unpackGlyph(glyphTable.bitmaps.slice(index * PACKED_GLYPH_LENGTH, (index + 1) * PACKED_GLYPH_LENGTH));
}

function getGlyph(character: string): number[] {
  const glyph = glyphCache.get(character) ?? readGlyph(character);
  glyphCache.set(character, glyph);
  return glyph;
}

function fillDots(row: Uint8Array, firstDot: number, dotCount: number): void {
  const endDot = Math.min(firstDot + dotCount, row.length * 8);
  for (let dot = firstDot; dot < endDot; dot += 1) {
    const byteIndex = dot >> 3;
    row[byteIndex] = (row[byteIndex] ?? 0) | (0x80 >> (dot % 8));
  }
}

export function rasterizeLine({ text, style }: SlipLine): Bitmap {
  const { scale, strokeWidth } = PIXEL_SIZES[style];
  // The bitmap ends with the text, because the transfer takes longer than the printing.
  const bytesPerRow = Math.max(Math.ceil((countColumns(text) * COLUMN_WIDTH * scale) / 8), 1);
  const rows = Array.from({ length: GLYPH_HEIGHT }, () => new Uint8Array(bytesPerRow));

  let left = 0;
  for (const character of text) {
    const glyph = getGlyph(character);
    rows.forEach((row, y) => {
      const pixels = glyph[y];
      if (!pixels) return;
      for (let x = 0; x < GLYPH_WIDTH; x += 1) {
        if (pixels & (1 << (GLYPH_WIDTH - 1 - x))) fillDots(row, (left + x) * scale, strokeWidth);
      }
    });
    left += countColumns(character) * COLUMN_WIDTH;
  }

  return { bytesPerRow, rows: rows.flatMap((row) => Array<Uint8Array>(scale).fill(row)) };
}
