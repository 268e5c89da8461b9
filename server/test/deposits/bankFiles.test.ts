import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { parseBankFile } from '../../src/modules/depositImport/tasks';
import { buildXlsx } from '../files/workbooks';

const SECOND_TIME = '2027-01-05T05:03:22.000Z';
const MINUTE_TIME = '2027-01-05T05:03:00.000Z';

/** Each is [bank, header, deposit, withdrawal, expected time]. */
// prettier-ignore
const LAYOUTS = [
  ['KB국민', '거래일시|적요|보낸분/받는분|송금메모|출금액|입금액|잔액|거래점|구분',
    '2027.01.05 14:03:22|전자금융|한솔비|반찬|0|32,000|1,482,000|부천|입금', '2027.01.05 15:00:01|체크카드|마트||9,000|0|1,473,000|부천|출금', SECOND_TIME],
  ['KB국민, business', 'No|거래일시|보낸분/받는분|출금액(원)|입금액(원)|잔액(원)|내 통장 표시|메모|적요|처리점|구분',
    '1|2027.01.05 14:03|한솔비|0|32,000|1,482,000|반찬||전자금융|부천|입금', '2|2027.01.05 15:00|마트|9,000|0|1,473,000|||체크카드|부천|출금', MINUTE_TIME],
  ['신한', '거래일자|거래시간|적요|출금(원)|입금(원)|내용|잔액(원)|거래점',
    '2027-01-05|14:03:22|인터넷뱅킹|0|32,000|한솔비|1,482,000|부천', '2027-01-05|15:00:01|체크카드|9,000|0|마트|1,473,000|부천', SECOND_TIME],
  ['신한, business', 'No|전체선택|거래일시|적요|입금액|출금액|내용|잔액|거래점명',
    '1||20270105140322|인터넷뱅킹|32000|0|한솔비|1482000|부천', '2||20270105150001|체크카드|0|9000|마트|1473000|부천', SECOND_TIME],
  ['우리', 'No.|거래일시|적요|기재내용|지급(원)|입금(원)|거래후 잔액(원)|취급점',
    '1|2027.01.05 14:03:22|인터넷|한솔비|0|32,000|1,482,000|부천', '2|2027.01.05 15:00:01|체크|마트|9,000|0|1,473,000|부천', SECOND_TIME],
  ['우리, passbook', 'No.|거래일시|적요|기재내용|찾으신금액(출금)|맡기신금액(입금)|거래후 잔액(원)|취급점',
    '1|2027.01.05 14:03:22|인터넷|한솔비|-|32,000|1,482,000|부천', '2|2027.01.05 15:00:01|체크|마트|9,000|-|1,473,000|부천', SECOND_TIME],
  ['하나', '거래일시|적요|의뢰인/수취인|입금|출금|거래후잔액|구분|거래점',
    '2027-01-05 14:03|한솔비||32,000|0|1,482,000|타행이체|부천', '2027-01-05 15:00|마트||0|9,000|1,473,000|체크|부천', MINUTE_TIME],
  ['NH농협', '순번|거래일시|출금금액|입금금액|거래후잔액|거래내용|거래기록사항|거래점|거래메모',
    '1|2027/01/05 14:03:22||32,000|1,482,000|폰신한은행|한솔비\u3000\u3000|부천|', '2|2027/01/05 15:00:01|9,000||1,473,000|NH체크|마트|부천|', SECOND_TIME],
  ['NH농협, business', '구분|거래일자|출금금액(원)|입금금액(원)|거래 후 잔액(원)|거래내용|거래기록사항|거래점|거래시간|이체메모',
    '1|2027/01/05||32,000|1,482,000|폰신한은행|한솔비|부천|14:03:22|', '2|2027/01/05|9,000||1,473,000|NH체크|마트|부천|15:00:01|', SECOND_TIME],
  ['IBK기업', 'No|거래일시|출금|입금|거래후 잔액|거래내용|송금메시지|상대계좌번호|상대은행|거래구분|상대계좌예금주명',
    '1|2027-01-05 14:03:22|0|32,000|1,482,000|한솔비||000246|신한|타행이체|한솔비', '2|2027-01-05 15:00:01|9,000|0|1,473,000|마트||||체크|', SECOND_TIME],
  ['카카오뱅크', '거래일시|구분|거래금액|거래 후 잔액|거래구분|내용|메모',
    '2027.01.05 14:03:22|입금|32,000|1,482,000|일반입금|한솔비|', '2027.01.05 15:00:01|출금|-9,000|1,473,000|체크카드|마트|', SECOND_TIME],
  ['토스뱅크', '|거래 일시|적요|거래 유형|거래 기관|계좌번호|거래 금액|거래 후 잔액|메모',
    '|2027.01.05 14:03:22|한솔비|입금|신한은행|000246|32,000||', '|2027.01.05 15:00:01|마트|체크카드결제|||-9,000|1,473,000|', SECOND_TIME],
  ['케이뱅크', '거래일시|거래구분|입금금액|출금금액|잔액|상대 예금주명|상대 은행|상대 계좌번호|적요내용|메모',
    '2027.01.05 14:03:22|전자금융|32,000|0|1,482,000|한솔비|신한|000246||', '2027.01.05 15:00:01|체크|0|9,000|1,473,000||||마트|', SECOND_TIME],
  ['새마을금고', '거래일자||거래시간|거래구분||거래내용/메모|출금액|입금액||잔액',
    '2027.01.05||14:03:22|인터넷||한솔비|0|32,000||1,482,000', '2027.01.05||15:00:01|체크||마트|9,000|0||1,473,000', SECOND_TIME],
  ['우체국', '거래일시|적요|입금액|출금액|거래후잔액|내역|거래국|메모',
    '2027.01.05 14:03:2241|전자금융|32,000|0|1,482,000|한솔비|부천|', '2027.01.05 15:00:0107|체크|0|9,000|1,473,000|마트|부천|', SECOND_TIME],
];

const TITLE_LINES = ['거래내역조회', '계좌번호|700100-00-000246|예금주|오가람', '조회기간|2027.01.01|~|2027.01.05', ''];
const HEADER = '거래일시|보낸분/받는분|출금액|입금액|잔액';

const toCsv = (rows) => rows.map((cells) => cells.map((cell) => `"${cell}"`).join()).join('\r\n');
const toHtml = (rows) =>
  `<html><table>${rows.map((cells) => `<tr><td>${cells.join('</td><td>')}</td></tr>`).join('')}</table></html>`;

const FORMATS = {
  CSV: (rows) => Buffer.from(toCsv(rows)),
  'CP949 CSV': (rows) => iconv.encode(toCsv(rows), 'cp949'),
  '.xlsx': (rows) => buildXlsx({ 거래내역: rows }),
  'binary .xls': (rows) => buildXlsx({ 거래내역: rows }, 'biff8'),
  'HTML .xls': (rows) => Buffer.from(toHtml(rows)),
  'CP949 HTML .xls': (rows) => iconv.encode(toHtml(rows), 'cp949'),
};

/** Returns each deposit as [time, amount, payer], and then each unread row as "<code> <row number>". */
async function readFile(content) {
  const input = { file: { content }, storedLayouts: [], fingerprintKey: 'key' };
  const { recordsJson, unreadTexts } = await parseBankFile(input);
  return [
    ...JSON.parse(recordsJson).map(({ depositedAt, amount, payerName }) => [depositedAt, amount, payerName]),
    ...unreadTexts.map(({ code, rowNumber }) => `${code} ${rowNumber}`),
  ];
}

function readLines(lines, buildFile = FORMATS.CSV) {
  return readFile(buildFile(lines.map((line) => line.split('|'))));
}

describe.each(LAYOUTS)('a file of %s', (_bank, header, deposit, withdrawal, expectedTime) => {
  const total = deposit.replace(/[^|]+/g, (cell) => (/^32,?000$/.test(cell) ? cell : '')).replace('', '합계');

  it.each(Object.entries(FORMATS))('gives only its deposit as %s', async (_format, buildFile) => {
    const lines = [...TITLE_LINES, header, deposit, withdrawal, total];

    expect(await readLines(lines, buildFile)).toEqual([[expectedTime, 32_000, '한솔비']]);
  });

  it('is read with its columns in another order', async () => {
    const lines = [header, deposit, withdrawal].map((line) => line.split('|').reverse().join('|'));

    expect(await readLines(lines)).toEqual([[expectedTime, 32_000, '한솔비']]);
  });
});

it.each([
  ['2027-01-05 오후 2:03:22', SECOND_TIME],
  ['2027-01-05 2:03:22 PM', SECOND_TIME],
  ['2027. 1. 5. 14:03', MINUTE_TIME],
  ['2027년 1월 5일 (화) 14시 3분', MINUTE_TIME],
  ['2027.01.05\n14:03:22', SECOND_TIME],
  ['2027-01-05 오전 12:03', '2027-01-04T15:03:00.000Z'],
  ['2027-01-05', '2027-01-04T15:00:00.000Z'],
])('reads the time %j', async (time, expectedTime) => {
  expect(await readLines([HEADER, `${time}|한솔비|0|32000|`])).toEqual([[expectedTime, 32_000, '한솔비']]);
});

it.each(['₩32,000', '32,000원', '+32,000', '32000.00', '３２，０００'])('reads the amount %s', async (amount) => {
  expect(await readLines([HEADER, `2027-01-05 14:03|한솔비|0|${amount}|`])).toEqual([[MINUTE_TIME, 32_000, '한솔비']]);
});

it('reads the date and number cells of a workbook', async () => {
  const time = { t: 'n', v: 46_392 + (14 * 3600 + 3 * 60 + 22) / 86_400, z: 'm/d/yy h:mm' };

  const content = buildXlsx({ 거래내역: [HEADER.split('|'), [time, '한솔비', 0, 32_000, 1_482_000]] });

  expect(await readFile(content)).toEqual([[SECOND_TIME, 32_000, '한솔비']]);
});

it.each([
  ['a date with two readings', '01/05/2027 14:03|한솔비|0|32000|', 'invalid_time'],
  ['a date that Excel has rounded', '2.02701E+13|한솔비|0|32000|', 'invalid_time'],
  ['a date that does not exist', '2027-02-30 14:03|한솔비|0|32000|', 'invalid_time'],
  ['no date', '|총무과|0|32000|', 'invalid_time'],
  ['an amount with two readings', '2027-01-05 14:03|한솔비|0|32.000|', 'invalid_amount'],
  ['no amount', '2027-01-05 14:03|한솔비|||', 'invalid_amount'],
  ['a negative deposit', '2027-01-05 14:03|한솔비|0|-32,000|', 'reversed_deposit'],
])('lists a row with %s', async (_fault, line, expectedCode) => {
  expect(await readLines([HEADER, line])).toEqual([`${expectedCode} 2`]);
});

it('lists a CSV row whose amount has an unquoted comma', async () => {
  const csv = '거래일시,보낸분/받는분,출금액,입금액,잔액\n2027-01-05 14:03,한솔비,0,32,000,1482000';

  expect(await readFile(Buffer.from(csv))).toEqual(['shifted_cells 2']);
});

it('skips a withdrawal that has lost its sign', async () => {
  expect(await readLines(['거래일시|구분|거래금액|내용', '2027.01.05 15:00:01|출금|9,000|마트'])).toEqual([]);
});

it("reads the rows below a second bank's header by that header", async () => {
  const lines = [
    HEADER,
    '2027-01-05 13:00|마트|9000|0|',
    '거래일시|기재내용|입금|지급',
    '2027-01-05 14:03|한솔비|32000|0',
  ];

  expect(await readLines(lines)).toEqual([[MINUTE_TIME, 32_000, '한솔비']]);
});

it.each([
  ['a date with its time', HEADER, '46392.58567|한솔비|0|32000|'],
  ['a date beside its time', `거래시간|${HEADER}`, '14:03:22|46392|한솔비|0|32000|'],
  ['a time beside its date', `거래시간|${HEADER}`, '0.585671296|2027-01-05|한솔비|0|32000|'],
])("reads %s as Excel's serial number", async (_cell, header, line) => {
  expect(await readLines([header, line])).toEqual([[SECOND_TIME, 32_000, '한솔비']]);
});

it('reads an HTML file whose title, header and rows are separate tables', async () => {
  const lines = ['조회기간|2027.01.01|2027.01.05', HEADER, '2027-01-05 14:03|한솔비|0|32000|'];
  const buildFile = (rows) => Buffer.from(toHtml(rows).replaceAll('</tr><tr>', '</tr></table><table><tr>'));

  expect(await readLines(lines, buildFile)).toEqual([[MINUTE_TIME, 32_000, '한솔비']]);
});

describe('a workbook with several sheets', () => {
  const KB_ROWS = [HEADER.split('|'), ['2027-01-05 14:03', '한솔비', 0, 32_000]];

  it('gives the deposits of each sheet, by its own header', async () => {
    const wooriRows = ['거래일시|입금|기재내용'.split('|'), ['2027-01-05 14:03:22', 9000, '김도담']];

    expect(await readFile(buildXlsx({ 국민: KB_ROWS, 우리: wooriRows }))).toEqual([
      [MINUTE_TIME, 32_000, '한솔비'],
      [SECOND_TIME, 9000, '김도담'],
    ]);
  });

  it('skips a sheet of notes', async () => {
    const content = buildXlsx({ 메모: [['2027년 1월 정산용']], 국민: KB_ROWS });

    expect(await readFile(content)).toEqual([[MINUTE_TIME, 32_000, '한솔비']]);
  });

  it('lists a sheet of transactions with an unknown header as unread', async () => {
    const otherRows = ['날짜|금액|이름'.split('|'), ['2027-01-05', 9000, '김도담']];

    expect(await readFile(buildXlsx({ 국민: KB_ROWS, 수협: otherRows }))).toContain('unread_sheet null');
  });
});
