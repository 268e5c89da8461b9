import { describe, expect, it } from 'vitest';
import { createImportShop, readFixture } from './importHelpers';

// A dry run saves nothing, so the previews can share a shop.
const previewShop = await createImportShop();
const previewFile = (content) => previewShop.importFile(content, '?dryRun');

describe('balance column', () => {
  it.each(['충전금', '충전 금액', '적립금', '선결제', '잔고', '남은 금액'])('is recognized as %s', async (header) => {
    expect((await previewFile(`이름,${header}\n김가람,5000`)).openingBalanceTotal).toBe(5000);
  });

  it('is the remaining amount when the file also has the amount paid in', async () => {
    expect((await previewFile('이름,충전 금액,남은 금액\n김가람,50000,3000')).openingBalanceTotal).toBe(3000);
  });
});

describe('contact exports', () => {
  it.each([
    ['outlook-korean.csv', ['문다솜 01000000103 수원시 중앙로 12', '배다솜 01000000104 수원시 시청로 34']],
    ['google-contacts.csv', ['한가람 01000000101 중앙동 101동 202호', '오나래 01000000102 중앙동 102동 303호']],
    ['chart-sheet.xlsx', ['한가람 01055500101 중앙동 101동 202호', '오나래 01055500102 중앙동 102동 303호']],
  ])('reads %s', async (name, expectedRows) => {
    const { createdRows } = await previewFile(readFixture(name));

    expect(createdRows.map((row) => `${row.name} ${row.phone} ${row.address}`)).toEqual(expectedRows);
  });

  it.each([
    [
      "Google's earlier layout",
      'Name,Given Name,Additional Name,Family Name,Phone 1 - Type,Phone 1 - Value,Address 1 - Formatted,Address 1 - Street,Address 1 - City,Address 1 - Region,Address 2 - Formatted,Organization 1 - Name',
      '가람 한,가람,,한,Mobile,032-123-0001 ::: 010-0000-0101,"수원시\n중앙로 12",중앙로 12,수원시,경기도,시청로 34,가람상사',
    ],
    [
      'Outlook in English',
      'Title,First Name,Last Name,Business Street,Business City,Home Street,Home Street 2,Home City,Home Fax,Mobile Phone,E-mail Address',
      ',가람,한,시청로 34,부천시,중앙로,12,수원시,032-123-0001,010-0000-0101,garam@example.com',
    ],
    [
      "Google's Outlook layout",
      'First Name,Last Name,Primary Phone,Home Address,Home Street,Home City,Home Address PO Box',
      '가람,한,010-0000-0101,수원시 중앙로 12,중앙로 12,수원시,',
    ],
    [
      'Windows Contacts in Korean',
      '이름,성,전체 이름,주소(집),구/군/시(집),휴대폰,주소(회사),구/군/시(회사)',
      '가람,한,한 가람,중앙로 12,수원시,010-0000-0101,시청로 34,부천시',
    ],
    ['a full name beside the family name', '성,이름,휴대폰번호,회사주소', '한,한가람,010-0000-0101,수원시 중앙로 12'],
  ])('reads %s', async (_description, header, row) => {
    expect((await previewFile(`${header}\n${row}`)).createdRows).toMatchObject([
      { name: '한가람', phone: '01000000101', address: '수원시 중앙로 12' },
    ]);
  });

  it('puts the given name first in a name that is not Korean', async () => {
    expect((await previewFile('Last Name,First Name\nSmith,Ann')).createdRows[0].name).toBe('Ann Smith');
  });
});

it('adds the unit of a 동 or 호 column to its number', async () => {
  const { createdRows } = await previewFile('이름,아파트,동,호수\n김가람,한양아파트,101,101');

  expect(createdRows[0].address).toBe('한양아파트 101동 101호');
});

describe('column assignment', () => {
  it('lists each column that has a value, with an example', async () => {
    expect((await previewFile('이름,생일,맡긴 것\n김가람,,\n이나래,,5000')).columns).toEqual([
      { index: 0, header: '이름', field: 'name', example: '김가람' },
      { index: 2, header: '맡긴 것', field: null, example: '5000' },
    ]);
  });

  it('reads an assigned column', async () => {
    const shop = await createImportShop();

    await shop.importWithOptions('이름,맡긴 것\n김가람,5000', { columns: [{ index: 1, field: 'prepaidBalance' }] });

    expect(await shop.listCustomers()).toMatchObject([{ name: '김가람', prepaidBalance: 5000 }]);
  });

  it('ignores a recognized column that is assigned null', async () => {
    const shop = await createImportShop();

    await shop.importWithOptions('이름,선불금,잔액\n김가람,50000,3000', { columns: [{ index: 1, field: null }] });

    expect(await shop.listCustomers()).toMatchObject([{ prepaidBalance: 3000 }]);
  });

  it('lists the columns of a file whose name column is not recognized', async () => {
    expect(await previewFile('단골 명단\n누구,번호\n김가람,010-0000-1001')).toMatchObject({
      code: 'import_header_missing',
      details: { layout: { hasHeader: true, columns: [{ header: '누구' }, { header: '번호' }] } },
    });
  });

  it.each([
    ['detected', '김가람,010-0000-1001\n이나래,010-0000-1002', undefined],
    ['declared', '김가람\n이나래', false],
  ])('reads the first row of a file that is %s to have no header', async (_description, content, hasHeader) => {
    const shop = await createImportShop();

    const result = await shop.importWithOptions(content, { hasHeader, columns: [{ index: 0, field: 'name' }] });

    expect(result.createdCount).toBe(2);
  });
});

it('rejects two lists that stand side by side', async () => {
  const content = '이름,전화,이름,전화\n김가람,010-0000-1001,이나래,010-0000-1002';

  expect((await previewFile(content)).code).toBe('import_repeated_columns');
});

it('repeats an address, but not a balance, for each row of a merged cell', async () => {
  const content = `<table>
    <tr><td>이름</td><td>아파트</td><td>호</td><td>잔액</td></tr>
    <tr><td>김가람</td><td rowspan="2">한양아파트</td><td>101</td><td rowspan="2">5000</td></tr>
    <tr><td>이나래</td><td>102</td></tr>
  </table>`;

  expect((await previewFile(content)).createdRows[1]).toMatchObject({ address: '한양아파트 102호', openingBalance: 0 });
});
