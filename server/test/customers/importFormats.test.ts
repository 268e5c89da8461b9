import { readdir, readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { buildXlsx } from '../files/workbooks';
import { createImportShop } from './importHelpers';
import expectedResult from './samples/expected.json';

const SAMPLE_DIRECTORY = new URL('./samples/', import.meta.url);
const sampleNames = (await readdir(SAMPLE_DIRECTORY)).filter((name) => name !== 'expected.json');

const ROWS = [
  ['이름', '전화'],
  ['김가람', 1000001001],
];

// A dry run saves nothing, so the previews can share a shop.
const previewShop = await createImportShop();
const previewFile = (content, headers?) => previewShop.importFile(content, '?dryRun', headers);

it.each(sampleNames)('imports the sample %s', async (name) => {
  const shop = await createImportShop();

  await shop.importFile(await readFile(new URL(name, SAMPLE_DIRECTORY)));

  expect(await shop.listCustomers()).toMatchObject(expectedResult.customers);
});

describe('layout', () => {
  it.each([
    ['tabs in UTF-16', Buffer.from('\uFEFF이름\t연락처\r\n김가람\t010-0000-1001\r\n', 'utf16le')],
    ['a title with commas above semicolons', '단골, 1월, 중동\n\n이름;전화\n김가람;01000001001'],
    ["Excel's delimiter line", 'sep=;\nname;phone\n김가람;01000001001'],
    ['decorated headers', 'Customer_Name *,휴대폰 번호 (필수)\n김가람,01000001001'],
    ['decomposed Hangul', '이름,전화번호\n김가람,01000001001'.normalize('NFD')],
    ['a repeated header', 'name,phone\nname,phone\n김가람,01000001001'],
    ['a nickname column only', '닉네임,전화\n김가람,01000001001'],
    ['a title in angle brackets', '<고객 명단>\n이름,전화\n김가람,01000001001'],
    ['a cover sheet', buildXlsx({ 안내: [['고객']], 명단: ROWS })],
    ['the binary .xls format', buildXlsx({ 명단: ROWS }, 'biff8')],
  ])('reads a file with %s', async (_description, content) => {
    expect((await previewFile(content)).createdRows).toMatchObject([{ name: '김가람', phone: '01000001001' }]);
  });

  it('reports recognized and ignored columns', async () => {
    expect(await previewFile('No,성명,생일\n1,김가람,')).toMatchObject({
      recognizedColumns: [{ header: '성명', field: 'name' }],
      ignoredColumns: ['No', '생일'],
    });
  });

  it('reports the sheets that it does not read', async () => {
    const content = buildXlsx({ 중동: [['이름'], ['김가람']], 상동: [['이름'], ['이나래']], Sheet3: [] });

    expect((await previewFile(content)).ignoredSheets).toEqual(['상동']);
  });

  it('joins an address that spans two columns', async () => {
    expect((await previewFile('이름,주소,상세주소\n김,중동 1,902호')).createdRows[0].address).toBe('중동 1 902호');
  });

  it.each([
    ['CSV', 'Title\n\nname,phone,note\nKim,,"two\nlines"\n\nLee,123,'],
    ['.xlsx', buildXlsx({ List: [[], ['Title'], ['name', 'phone'], ['Kim'], [], ['Lee', 123]] })],
  ])('numbers the rows of a %s file as Excel does', async (_format, content) => {
    expect((await previewFile(content)).errors).toMatchObject([{ rowNumber: 6, name: 'Lee' }]);
  });
});

describe('cells', () => {
  it.each([
    ['1000001001', '01000001001'],
    ['321230001', '0321230001'],
    ['21230001', '021230001'],
    ['821000001001', '01000001001'],
    ["'01000001001", '01000001001'],
    ['="01000001001"', '01000001001'],
    ['032-123-0001 / 010-0000-1001', '01000001001'],
    ['없음', null],
  ])('reads the phone number %s as %s', async (cell, expectedPhone) => {
    expect((await previewFile(`name\tphone\nKim\t${cell}`)).createdRows[0].phone).toBe(expectedPhone);
  });

  it.each([
    ['10,000원', 10_000],
    ['\\25,000', 25_000],
    ['１０，０００', 10_000],
    ['10000.00', 10_000],
    ['3만 5천원', 35_000],
    ['-', 0],
  ])('reads the balance %s as %d', async (cell, expectedAmount) => {
    expect((await previewFile(`name\tbalance\nKim\t${cell}`)).createdRows[0].openingBalance).toBe(expectedAmount);
  });

  it.each([
    [',01000001001,,', 'name_required'],
    [`${'가'.repeat(41)},,,`, 'too_long'],
    ['합계,,35000,', 'not_a_customer'],
    ['--- 상동 ---,,,', 'not_a_customer'],
    ['Kim,2345-6789,,', 'invalid_phone'],
    ['Kim,1.01E+09,,', 'rounded_phone'],
    ['Kim,1010000000,,', 'rounded_phone'],
    ['Kim,,#REF!,', 'formula_error'],
    ['Kim,,10.000,', 'invalid_amount'],
    ['Kim,,(5000),', 'invalid_amount'],
    ['Kim,,-5000,', 'amount_out_of_range'],
    ['Kim,,10000001,', 'amount_out_of_range'],
    ['Kim,,10,000', 'misaligned_cells'],
    ['Kim,,0,중동 1, 902호', 'misaligned_cells'],
  ])('rejects the row %s with %s and keeps the next one', async (row, code) => {
    expect(await previewFile(`name,phone,balance,address\n${row}\nLee,,,`)).toMatchObject({
      createdCount: 1,
      errors: [{ rowNumber: 2, code }],
    });
  });

  it("describes a rejected row in the client's language", async () => {
    const { errors } = await previewFile('이름,전화\n김,123', { 'accept-language': 'ko' });

    expect(errors[0].message).toBe('"123": 전화번호는 숫자 9~11자리여야 해요');
  });
});
