import { ERROR_DEFINITIONS, formatWon, LIMITS, type LocalizedText } from '@chanjang/core';

type RejectionDetails = { value?: string; limit?: number; rowNumber?: number };

const REJECTION_TEXTS = {
  name_required: () => ({ en: 'The name is empty', ko: '이름이 비어 있어요' }),
  not_a_customer: () => ({
    en: 'This looks like a total or a remark, not a customer',
    ko: '고객이 아니라 합계나 안내 문구로 보여요',
  }),
  too_long: ({ value, limit }) => ({
    en: `"${value}" is longer than ${limit} characters`,
    ko: `"${value}": ${limit}자를 넘어요`,
  }),
  combined_note_too_long: () => ERROR_DEFINITIONS.combined_note_too_long.getText({}),
  unreadable_text: ({ value }) => ({
    en: `"${value}" has unreadable characters. Save the file as .xlsx`,
    ko: `"${value}": 글자가 깨졌어요. .xlsx 파일로 저장해 주세요`,
  }),
  formula_error: ({ value }) => ({
    en: `A cell shows the formula error ${value}`,
    ko: `수식 오류(${value})가 있는 칸이 있어요`,
  }),
  misaligned_cells: () => ({
    en: 'A comma seems to split one value into two cells. Put the value in quotation marks',
    ko: '쉼표 때문에 값이 두 칸으로 나뉜 것 같아요. 값을 큰따옴표로 묶어 주세요',
  }),
  invalid_phone: ({ value }) => ({
    en: `"${value}" is not a phone number of 9–11 digits`,
    ko: `"${value}": 전화번호는 숫자 9~11자리여야 해요`,
  }),
  rounded_phone: ({ value }) => ({
    en: `Excel shortened the phone number to "${value}". Enter it again with hyphens`,
    ko: `"${value}": 엑셀이 전화번호를 줄여 버렸어요. 하이픈(-)을 넣어 다시 입력해 주세요`,
  }),
  invalid_amount: ({ value }) => ({
    en: `The balance "${value}" is unclear. Write whole won, such as 10,000`,
    ko: `"${value}": 잔액을 알 수 없어요. 10,000처럼 원 단위로 적어 주세요`,
  }),
  amount_out_of_range: ({ value }) => ({
    en: `The balance "${value}" must be from 0 to ${formatWon(LIMITS.amount, 'en')}`,
    ko: `"${value}": 잔액은 0원부터 ${formatWon(LIMITS.amount, 'ko')}까지 가능해요`,
  }),
  phone_in_use: () => ({
    en: 'Another customer already has this phone number',
    ko: '다른 고객이 이미 쓰고 있는 전화번호예요',
  }),
  duplicate_phone: ({ rowNumber }) => ({
    en: `Row ${rowNumber} has the same phone number. Combine the two rows, with their balances`,
    ko: `${rowNumber}행과 전화번호가 같은 고객이에요. 잔액까지 한 행으로 합쳐 주세요`,
  }),
  duplicate_name: ({ rowNumber }) => ({
    en: `Row ${rowNumber} has the same name. Combine the two rows, or add a phone number or address to each`,
    ko: `${rowNumber}행과 이름이 같아요. 한 행으로 합치거나 각각 전화번호나 주소를 적어 주세요`,
  }),

  // Questions. The row is rejected until the question has an answer.
  different_phone: () => ({
    en: 'A customer with this name has another phone number',
    ko: '이름이 같고 전화번호가 다른 고객이 있어요',
  }),
  different_name: () => ({
    en: 'A customer with another name has the same address or opening balance',
    ko: '이름은 다르지만 주소나 이월 잔액이 같은 고객이 있어요',
  }),
  different_values: () => ({
    en: 'The details in the app differ, and may be newer than the file',
    ko: '앱에 저장된 내용과 달라요. 앱에서 고친 내용일 수 있어요',
  }),
  possible_duplicate: () => ({ en: 'A customer with this name already exists', ko: '이름이 같은 고객이 이미 있어요' }),
  ambiguous_name: () => ({ en: 'Several customers have this name', ko: '이름이 같은 고객이 여러 명이에요' }),
  deleted_customer: () => ({
    en: 'This looks like a customer who was imported earlier and then deleted',
    ko: '전에 가져왔다가 삭제한 고객으로 보여요',
  }),
} satisfies Record<string, (details: RejectionDetails) => LocalizedText>;

export function abbreviateValue(value: string): string {
  return value.length > LIMITS.nameLength ? `${value.slice(0, LIMITS.nameLength)}…` : value;
}

/** Thrown to skip one row. It is not an Error, since a file can have 50,000 of them and needs no stack traces. */
export class RowRejection {
  readonly code: keyof typeof REJECTION_TEXTS;
  readonly text: LocalizedText;

  constructor(code: RowRejection['code'], { value = '', ...details }: RejectionDetails = {}) {
    this.code = code;
    this.text = REJECTION_TEXTS[code]({ ...details, value: abbreviateValue(value) });
  }
}

export type RejectedRow = { rowNumber: number; name: string; rejection: RowRejection };
