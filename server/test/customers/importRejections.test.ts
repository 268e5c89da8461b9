import { expect, it } from 'vitest';
import { buildUpload, createImportShop } from './importHelpers';

// Every file here is rejected, so the tests can share a shop.
const shop = await createImportShop();

it.each([
  ['an empty file', '', 'import_file_empty'],
  ['a header without rows', 'name,phone\n,\n', 'import_file_empty'],
  ['a file without a header', '김가람,01000001001', 'import_header_missing'],
  ['two balance columns', '이름,선불금,잔액\n김,50000,3000', 'import_ambiguous_balance'],
  ['501 columns', `${'name,'.repeat(501)}\nKim`, 'import_too_many_columns'],
  ['more empty rows than an Excel sheet has', `name${'\n'.repeat(2 ** 20)}Kim`, 'import_too_many_rows'],
  ['an image', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'import_file_unreadable'],
])('names the cause for %s', async (_description, content, expectedCode) => {
  expect((await shop.importFile(content)).code).toBe(expectedCode);
});

it('names the row of an unclosed quotation mark', async () => {
  expect((await shop.importFile('name\nKim\n"Lee\nPark')).message).toBe(
    'Row 3 has a misplaced or unclosed quotation mark',
  );
});

it.each([5 * 2 ** 20 + 1, 8 * 2 ** 20])('rejects a file of %d bytes', async (byteCount) => {
  expect((await shop.importFile(Buffer.alloc(byteCount, 'a'))).message).toBe('The file is larger than 5 MB');
});

it('rejects 50,001 rows', async () => {
  expect((await shop.importFile(`name\n${'Kim\n'.repeat(50_001)}`)).message).toBe(
    'The file has more than 50,000 rows. Split it into several files',
  );
});

it('rejects a request without a file', async () => {
  expect((await shop.owner.send('POST', '/customers/import', {})).body.code).toBe('import_file_missing');
});

it('rejects a misspelled dryRun instead of saving', async () => {
  expect((await shop.importFile('name\nKim', '?dryrun')).code).toBe('invalid_input');
});

it.each(['{', '{"columns":[{"index":0,"field":"age"}]}'])('rejects the options %s', async (options) => {
  const form = buildUpload('name\nKim');
  form.append('options', options);

  expect((await shop.owner.send('POST', '/customers/import', form)).body.code).toBe('invalid_input');
});
