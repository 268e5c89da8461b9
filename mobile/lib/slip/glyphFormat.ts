import { Buffer } from 'buffer';

// A glyph is GLYPH_HEIGHT rows of GLYPH_WIDTH bits, with the leftmost pixel in the highest bit.
export const COLUMN_WIDTH = 6;
export const GLYPH_WIDTH = 12;
export const GLYPH_HEIGHT = 14;

/** A base64 character holds 6 bits. */
export const PACKED_GLYPH_LENGTH = (GLYPH_WIDTH * GLYPH_HEIGHT) / 6;
const HEX_ROW_LENGTH = GLYPH_WIDTH / 4;

export function packGlyph(rows: number[]): string {
  const hex = rows.map((row) => row.toString(16).padStart(HEX_ROW_LENGTH, '0')).join('');
  return Buffer.from(hex, 'hex').toString('base64');
}

export function unpackGlyph(packedGlyph: string): number[] {
  const hex = Buffer.from(packedGlyph, 'base64').toString('hex');
  return Array.from({ length: GLYPH_HEIGHT }, (_, y) =>
    parseInt(hex.slice(y * HEX_ROW_LENGTH, (y + 1) * HEX_ROW_LENGTH), 16),
  );
}
