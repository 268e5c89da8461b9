import iconv from 'iconv-lite';
import officeCrypto from 'officecrypto-tool';
import { describe, expect, it } from 'vitest';
import { readTable } from '../../src/modules/files/readTable';
import { buildXlsx, buildZip } from './workbooks';

const ROWS = [
  ['이름', '번호'],
  ['김가람 & 나래', '0412'],
];
const HTML_TABLE =
  '<html><table><tr><th>이름</th><th>번호</th></tr><tr><td>김가람 &amp; 나래</td><td>0412</td></tr></table>';

const readFile = (content, password?) =>
  readTable({ content: Buffer.from(content), password }, () => ({ sheetIndex: 0, rowIndex: 0 }));

it.each([
  ['.xlsx', buildXlsx({ 명단: ROWS })],
  ['binary .xls', buildXlsx({ 명단: ROWS }, 'biff8')],
  ['XML Spreadsheet 2003', buildXlsx({ 명단: ROWS }, 'xlml')],
  ['OpenDocument', buildXlsx({ 명단: ROWS }, 'ods')],
  ['HTML in UTF-8', HTML_TABLE],
  ['HTML in CP949', iconv.encode(HTML_TABLE, 'cp949')],
])('reads %s', async (_format, content) => {
  expect(await readFile(content)).toMatchObject({ headerCells: ROWS[0], rows: [{ rowNumber: 2, cells: ROWS[1] }] });
});

it.each([
  [{ t: 'n', v: 46_392, z: 'm/d/yy' }, '2027-01-05'],
  [{ t: 'n', v: 46_392.585_671_296, z: 'm/d/yy h:mm' }, '2027-01-05 14:03:22'],
  [{ t: 'n', v: 0.585_671_296, z: 'h:mm' }, '14:03:22'],
  [{ t: 'n', v: 10_999.999_999_999_998, z: '#,##0"원"' }, '11000'],
  [{ t: 'e', v: 0x17 }, '#REF!'],
])('reads the cell %j as %s', async (cell, expectedText) => {
  expect((await readFile(buildXlsx({ List: [['header'], [cell]] }))).rows[0].cells).toEqual([expectedText]);
});

describe('an encrypted workbook', () => {
  const content = officeCrypto.encrypt(buildXlsx({ 명단: ROWS }), { password: '900101' });

  it('is read with its password', async () => {
    expect((await readFile(content, '900101')).headerCells).toEqual(ROWS[0]);
  });

  it.each([
    [undefined, 'import_file_encrypted'],
    ['900102', 'import_wrong_password'],
  ])('is rejected for the password %s with %s', async (password, code) => {
    await expect(readFile(content, password)).rejects.toMatchObject({ code });
  });
});

it.each([
  ['an empty workbook', buildXlsx({ List: [] }), 'import_file_empty'],
  ['a truncated workbook', buildXlsx({ 명단: ROWS }).subarray(0, 2000), 'import_file_unreadable'],
  ['damaged compressed data', buildZip('a'.repeat(10_000)).fill(255, 54), 'import_file_unreadable'],
  ['51 MB that are declared as 1 KB', buildZip(Buffer.alloc(51 * 2 ** 20), 1024), 'import_uncompressed_too_large'],
  [
    'a shared string that expands past 50 MB',
    buildXlsx({ List: [['name'], ...Array(2000).fill(['a'.repeat(30_000)])] }),
    'import_uncompressed_too_large',
  ],
  [
    'a value after 10 million empty cells',
    '<table><tr><td colspan="10000000"></td><td>1</td></tr></table>',
    'import_too_many_cells',
  ],
])('rejects %s', async (_description, content, code) => {
  await expect(readFile(content)).rejects.toMatchObject({ code });
});
