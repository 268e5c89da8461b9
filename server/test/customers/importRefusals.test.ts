import { deflateRawSync } from 'node:zlib';
import { expect, it } from 'vitest';
import XLSX from 'xlsx';
import { buildXlsx, createImportShop } from './importHelpers';

// Every file here is refused, so the tests can share a shop.
const shop = await createImportShop();
const SHEETS = { List: [['name'], ['Kim']] };

/** Returns a ZIP archive of one entry, whose header declares `declaredSize`. */
function buildZip(content, declaredSize = content.length) {
  const path = Buffer.from('xl/worksheets/sheet1.xml');
  const compressedContent = deflateRawSync(content);
  const header = Buffer.alloc(30);
  header.write('504b0304140000000800', 'hex');
  header.writeUInt32LE(compressedContent.length, 18);
  header.writeUInt32LE(declaredSize, 22);
  header.writeUInt16LE(path.length, 26);
  const endRecord = Buffer.from('504b0506'.padEnd(44, '0'), 'hex');
  return Buffer.concat([header, path, compressedContent, endRecord]);
}

function buildEncryptedWorkbook() {
  const container = XLSX.CFB.utils.cfb_new();
  XLSX.CFB.utils.cfb_add(container, 'EncryptedPackage', Buffer.alloc(16));
  return XLSX.CFB.write(container, { type: 'buffer' });
}

it.each([
  ['an empty file', '', 'import_file_empty'],
  ['a header without rows', 'name,phone\n,\n', 'import_file_empty'],
  ['an empty workbook', buildXlsx({ List: [] }), 'import_file_empty'],
  ['a file without a header', '김가람,01000001001', 'import_header_missing'],
  ['two balance columns', '이름,선불금,잔액\n김,50000,3000', 'import_ambiguous_balance'],
  ['501 columns', `${'name,'.repeat(501)}\nKim`, 'import_too_many_columns'],
  ['more empty rows than an Excel sheet has', `name${'\n'.repeat(2 ** 20)}Kim`, 'import_too_many_rows'],
  [
    'a shared string that expands past 50 MB',
    buildXlsx({ List: [['name'], ...Array(2000).fill(['a'.repeat(30_000)])] }),
    'import_uncompressed_too_large',
  ],
  ['an .xls file', buildXlsx(SHEETS, 'biff8'), 'import_file_xls'],
  ['a workbook with a password', buildEncryptedWorkbook(), 'import_file_encrypted'],
  ['a truncated workbook', buildXlsx(SHEETS).subarray(0, 2000), 'import_file_unreadable'],
  ['damaged compressed data', buildZip('a'.repeat(10_000)).fill(255, 54), 'import_file_unreadable'],
  ['an image', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'import_file_unreadable'],
  [
    'a value in the last cell of a sheet',
    buildZip('<sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>'),
    'import_too_many_cells',
  ],
])('names the cause for %s', async (_description, content, expectedCode) => {
  expect((await shop.importFile(content)).code).toBe(expectedCode);
});

it('names the row of an unclosed quotation mark', async () => {
  expect((await shop.importFile('name\nKim\n"Lee\nPark')).message).toBe(
    'Row 3 has a misplaced or unclosed quotation mark',
  );
});

it.each([5 * 2 ** 20 + 1, 8 * 2 ** 20])('refuses a file of %d bytes', async (byteCount) => {
  expect((await shop.importFile(Buffer.alloc(byteCount, 'a'))).message).toBe('The file is larger than 5 MB');
});

it('refuses a workbook that inflates past 50 MB although it declares 1 KB', async () => {
  const content = buildZip(Buffer.alloc(51 * 2 ** 20), 1024);

  expect((await shop.importFile(content)).message).toBe('The file is larger than 50 MB when uncompressed');
});

it('refuses 50,001 rows', async () => {
  expect((await shop.importFile(`name\n${'Kim\n'.repeat(50_001)}`)).message).toBe(
    'The file has more than 50,000 rows. Split it into several files',
  );
});

it('refuses a request without a file', async () => {
  expect((await shop.owner.send('POST', '/customers/import', {})).body.code).toBe('import_file_missing');
});

it('refuses a misspelled dryRun instead of saving', async () => {
  expect((await shop.importFile('name\nKim', '?dryrun')).code).toBe('invalid_input');
});
