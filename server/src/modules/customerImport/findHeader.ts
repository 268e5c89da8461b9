import { DomainError, IMPORT_FIELDS, LIMITS, normalizeSingleLine, type ImportField } from '@chanjang/core';

/** The header must be among this many rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 100;

/** Matched against the letters of a header cell, in lower case. */
const FIELD_PATTERNS: Record<ImportField, RegExp> = {
  name: /^((customer|client|full|contact)?name|customer|client|(고객|회원|손님|주문자)?(이름|성명|성함)|(고객|회원|손님|주문자|수령인|받는분)명?)$/,
  phone:
    /^((customer|home|work)?(phone|telephone|tel|mobile|cell|contact|hp)(phone)?(number|no)?|(고객|회원|주문자|집|자택)?(전화|휴대전화|휴대폰|핸드폰|폰|연락처)(번호)?)$/,
  region: /^(region|area|district|neighbou?rhood|(배달|배송)?(지역|구역|동네)명?)$/,
  address:
    /^((customer|delivery|shipping|street|home)?(address|addr)(line)?|(고객|배달|배송|배송지|집|기본|상세|도로명)?주소|배송지|배달지|동호수)$/,
  aliases: /^(alias(es)?|nicknames?|(밴드|카톡|카페)?(닉네임|별명|별칭|대화명))$/,
  note: /^((note|memo|comment|remark)s?|(고객)?메모|비고|(특이|요청|참고)사항)$/,
  prepaidBalance:
    /^(prepaid(balance|amount)?|(opening)?balance|(선불|선결제|선입|예치|충전)금?잔액|선불|(선불|선결제|선입|예치)금액?|(현재|남은)?잔액)(원|won|krw)?$/,
};

export type Column = { index: number; header: string; field: ImportField };
export type Header = { rowIndex: number; cellCount: number; columns: Column[]; ignoredColumns: string[] };

function matchField(text: string): ImportField | undefined {
  const letters = text.toLowerCase().replace(/\P{L}/gu, '');
  return IMPORT_FIELDS.find((field) => FIELD_PATTERNS[field].test(letters));
}

function recognizeField(header: string): ImportField | undefined {
  if (header === '' || header.length > LIMITS.nameLength) return undefined;
  const text = header.normalize('NFKC');
  const fieldWithoutRemark = matchField(text.replace(/\(.*?\)|\[.*?\]|\/.*/g, ''));
  // A remark can change the meaning of an amount, as in "잔액(천원)" and "Balance (owed)".
  return matchField(text) ?? (fieldWithoutRemark === 'prepaidBalance' ? undefined : fieldWithoutRemark);
}

function readHeader(cells: string[], rowIndex: number): Header {
  const columns: Column[] = [];
  const ignoredColumns: string[] = [];
  cells.slice(0, LIMITS.importColumns).forEach((cell, index) => {
    const header = normalizeSingleLine(cell);
    const field = recognizeField(header);
    if (field) columns.push({ index, header, field });
    else if (header) ignoredColumns.push(header.slice(0, LIMITS.nameLength));
  });
  return { rowIndex, cellCount: cells.length, columns, ignoredColumns };
}

/** Returns the row that names the most columns, one of them a name or nickname, and its sheet. The first wins a tie. */
export function findHeader<Sheet extends { rows: string[][] }>(sheets: Sheet[]): { sheet: Sheet; header: Header } {
  const [bestMatch] = sheets
    .flatMap((sheet) =>
      sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, index) => ({ sheet, header: readHeader(cells, index) })),
    )
    .filter(({ header }) => header.columns.some(({ field }) => field === 'name' || field === 'aliases'))
    .sort((left, right) => right.header.columns.length - left.header.columns.length);
  if (!bestMatch) throw new DomainError('import_header_missing');

  const headerCells = bestMatch.sheet.rows[bestMatch.header.rowIndex] ?? [];
  if (headerCells.slice(LIMITS.importColumns).some(Boolean)) throw new DomainError('import_too_many_columns');

  const balanceColumns = bestMatch.header.columns.filter(({ field }) => field === 'prepaidBalance');
  if (balanceColumns.length > 1) {
    throw new DomainError('import_ambiguous_balance', { name: balanceColumns.map(({ header }) => header).join(', ') });
  }
  return bestMatch;
}
