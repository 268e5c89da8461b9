import { decodeRasterSlip, decodeTextSlip } from '@/test/decodeEscPos';

import { encodeSlip } from './encodeSlip';

function printText(text) {
  return decodeTextSlip(encodeSlip([{ type: 'text', text }], { paperWidth: 58, outputMode: 'text' }));
}

describe('text output', () => {
  it('selects Korean, sends CP949 and cuts', () => {
    const bytes = encodeSlip([{ type: 'text', text: '똠', style: 'large' }], { paperWidth: 58, outputMode: 'text' });

    expect(Buffer.from(bytes).toString('hex')).toBe('1b401b74001c261b520d1d21111b45018c630a1b64041d564200');
  });

  it.each([
    ['printer commands', 'a\x1bp0\x1dV1\x10\x14\x1c.b', 'ap0V1.b'],
    ['decomposed Hangul', '똠얌꿍'.normalize('NFD'), '똠얌꿍'],
    ['the won sign', '₩500', '￦500'],
    ['other spaces', 'a\u00A0b\tc', 'a b c'],
    ['an accent', 'café', 'cafe'],
    ['emoji sequences', '맘👨‍👩‍👧👍🏽❤️', '맘□□♥'],
  ])('prints %s as plain text', (_description, text, expected) => {
    expect(printText(text)).toEqual([expected]);
  });

  it('wraps between words', () => {
    expect(printText('부천시 중동 은하마을아파트 101동 1001호')).toEqual([
      '부천시 중동 은하마을아파트 101동',
      '1001호',
    ]);
  });

  it('breaks a word that is longer than a line', () => {
    expect(printText(`a${'가'.repeat(16)}`)).toEqual([`a${'가'.repeat(15)}`, '가']);
  });

  it('drops blank lines', () => {
    expect(printText(`a${'\n'.repeat(400)}b`)).toEqual(['a', 'b']);
  });
});

describe('raster output', () => {
  it.each([
    [58, 384],
    [80, 504],
  ])('fills %i mm paper with %i dots', (paperWidth, expectedDotCount) => {
    const [row] = decodeRasterSlip(encodeSlip([{ type: 'rule' }], { paperWidth, outputMode: 'raster' })).filter(
      Boolean,
    );

    expect(row).toHaveLength(expectedDotCount);
  });

  it('feeds the paper instead of sending the 26 blank rows of a rule', () => {
    const rows = decodeRasterSlip(encodeSlip([{ type: 'rule' }], { paperWidth: 58, outputMode: 'raster' }));

    expect(rows.filter((row) => row === '')).toHaveLength(26);
  });

  it('draws a glyph at twice its size', () => {
    const rows = decodeRasterSlip(encodeSlip([{ type: 'text', text: '가' }], { paperWidth: 58, outputMode: 'raster' }));

    expect(rows.slice(1, 5)).toEqual([
      '',
      '############......##....',
      '############......##....',
      '..........##......##....',
    ]);
  });

  it.each(['normal', 'bold', 'large'])('has no DLE byte, which starts a real-time command, in a %s image', (style) => {
    const syllables = Array.from({ length: 2000 }, (_, index) => String.fromCharCode(0xac00 + index * 5));
    const bytes = encodeSlip([{ type: 'text', text: syllables.join('i'), style }], {
      paperWidth: 58,
      outputMode: 'raster',
    });

    expect(bytes.includes(0x10)).toBe(false);
  });
});
