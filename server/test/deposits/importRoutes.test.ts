import { sql } from 'kysely';
import officeCrypto from 'officecrypto-tool';
import { describe, expect, it } from 'vitest';
import { buildXlsx } from '../files/workbooks';
import { database } from '../support/testServer';
import { buildBankCsv, buildBankUpload, createDepositShop } from './depositShop';

it('imports the readable rows of a file and lists the others', async () => {
  const shop = await createDepositShop();

  const result = await shop.importFile(
    buildBankCsv(['2027.03.10 09:03:22', '한솔비', 32_000], ['어제', '김도담', 5000]),
  );

  expect(result).toMatchObject({
    createdCount: 1,
    duplicateCount: 0,
    errors: [{ code: 'invalid_time', rowNumber: 3, text: '어제 김도담 5000' }],
  });
});

it('stores neither balances nor withdrawals', async () => {
  const shop = await createDepositShop();
  const csv = buildBankCsv(['2027.03.10 09:03:22', '한솔비', 32_000, 71_482_913]);

  await shop.importFile(`${csv}\n2027.03.10 09:10:00,비밀병원,9000,0,71473913`);

  const { rows } = await sql`select * from deposits where store_id = ${shop.store.id}`.execute(database);
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toMatch(/71482913|비밀병원/);
});

it("keeps the account holder's name beside the text that the payer typed", async () => {
  const shop = await createDepositShop();

  await shop.importFile('거래일시,출금,입금,거래내용,상대계좌예금주명\n2027-03-10 09:03:22,0,32000,반찬값,한솔비');

  expect(await shop.listDeposits()).toMatchObject([{ payerName: '반찬값', holderName: '한솔비' }]);
});

describe('an encrypted workbook', () => {
  const rows = [
    ['거래일시', '구분', '거래금액', '내용'],
    ['2027.03.10 09:03:22', '입금', '32,000', '한솔비'],
  ];
  const content = officeCrypto.encrypt(buildXlsx({ 거래내역: rows }), { password: '900101' });

  it.each([
    [{}, { code: 'import_file_encrypted' }],
    [{ password: '900101' }, { createdCount: 1 }],
  ])('with the fields %j gives %j', async (fields, expected) => {
    const shop = await createDepositShop();

    expect(await shop.importFile(content, fields)).toMatchObject(expected);
  });
});

describe('a file with an unknown header', () => {
  const buildFile = (row) => `수협 거래내역\n일자,보낸 사람,받은 돈,남은 돈\n${row}`;
  const FILE = buildFile('2027-03-10 09:03,한솔비,32000,1482000');
  const assignAmount = (amount) => ({ columns: JSON.stringify({ date: 0, payer: 1, amount }) });

  it('is rejected with its headers and their first values', async () => {
    const shop = await createDepositShop();

    const { code, details } = await shop.importFile(FILE);

    expect(code).toBe('bank_layout_unknown');
    expect(details.bankTable.headers[1]).toEqual({ index: 1, header: '보낸 사람', example: '한솔비' });
  });

  it('needs its columns assigned only once', async () => {
    const shop = await createDepositShop();
    await shop.importFile(FILE, assignAmount(2));

    await shop.importFile(buildFile('2027-03-10 09:30,김도담,5000,1487000'));

    expect(await shop.listDeposits()).toMatchObject([{ amount: 5000 }, { amount: 32_000 }]);
  });

  it('loses its misread deposits when the assignment is corrected', async () => {
    const shop = await createDepositShop();
    await shop.importFile(FILE, assignAmount(3));

    await shop.importFile(FILE, assignAmount(2));

    expect(await shop.listDeposits()).toMatchObject([{ amount: 32_000 }]);
  });

  it('cannot be assigned by staff', async () => {
    const staff = await (await createDepositShop()).addStaff();

    expect((await staff.send('POST', '/deposits/import', buildBankUpload(FILE, assignAmount(2)))).statusCode).toBe(403);
  });
});
