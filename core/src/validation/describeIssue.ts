import type { z } from 'zod';
import { formatNumber, type Locale, type LocalizedText } from '../locale/locale';
import { LIMITS } from './limits';

const REASON_MESSAGES = {
  required: { en: 'This is required', ko: '꼭 입력해 주세요' },
  invalid: { en: 'This value is not valid', ko: '올바른 값이 아니에요' },
  integer: { en: 'Enter a whole number', ko: '소수점 없이 숫자로 입력해 주세요' },
  email: { en: 'Enter a valid e-mail address', ko: '이메일 주소를 확인해 주세요' },
  date: { en: 'Enter a valid date', ko: '날짜를 확인해 주세요' },
  timeOfDay: { en: 'Enter a time such as 17:30', ko: '시간을 17:30처럼 입력해 주세요' },
  year: { en: 'The year must be from 1900 to 2999', ko: '연도는 1900년부터 2999년까지 입력할 수 있어요' },
  phone: { en: 'Phone must be 9–11 digits', ko: '전화번호는 숫자 9~11자리로 입력해 주세요' },
  storePhone: {
    en: 'Enter a number such as 032-123-4567, 0507-1234-5678 or 1588-1234',
    ko: '032-123-4567, 0507-1234-5678, 1588-1234처럼 입력해 주세요',
  },
  cashReceiptNumber: {
    en: 'Enter a mobile number or a 10-digit business number',
    ko: '휴대폰 번호나 사업자등록번호 10자리를 입력해 주세요',
  },
  registrationNumber: {
    en: 'Enter 10 digits, such as 123-45-67890',
    ko: '123-45-67890처럼 숫자 10자리로 입력해 주세요',
  },
  signInCode: { en: 'Enter the 6-digit code', ko: '인증번호 6자리를 입력해 주세요' },
  inviteCode: { en: 'Enter the 6-character invite code', ko: '초대 코드 6자리를 입력해 주세요' },
  zeroAmount: { en: 'The amount cannot be 0', ko: '0원은 입력할 수 없어요' },
  addressRequired: { en: 'Delivery requires an address', ko: '배달 주소를 입력해 주세요' },
  linesRequired: { en: 'Choose at least one item', ko: '메뉴를 하나 이상 담아 주세요' },
  freeQtyAboveQty: { en: 'Free units cannot exceed the quantity', ko: '서비스 수량은 주문 수량을 넘을 수 없어요' },
  conflictingLines: {
    en: 'Lines for one item must have the same price and note',
    ko: '같은 메뉴는 가격과 메모가 같아야 해요',
  },
  itemInSeveralBundles: { en: 'An item can be in only one bundle', ko: '한 메뉴는 묶음 하나에만 넣을 수 있어요' },
  bundleWithoutSavings: {
    en: 'Enter less than the items cost separately',
    ko: '따로 살 때보다 낮은 가격을 입력해 주세요',
  },
  duplicateSize: { en: 'Each size needs its own name', ko: '크기 이름이 겹쳐요' },
  dishAliases: {
    en: `Enter at most ${LIMITS.aliasesPerDish} names of up to ${LIMITS.nameLength} characters`,
    ko: `${LIMITS.nameLength}자 이하로 ${LIMITS.aliasesPerDish}개까지 적을 수 있어요`,
  },
  oneMenuId: { en: 'Send either menuDayId or saleId', ko: '메뉴나 세일 중 하나를 선택해 주세요' },
  salePriceAbovePrice: {
    en: 'The sale price cannot exceed the original price',
    ko: '할인가는 정가보다 높을 수 없어요',
  },
  rangeReversed: { en: 'The last day cannot be before the first', ko: '종료일은 시작일보다 앞설 수 없어요' },
  rangeTooLong: {
    en: `Choose at most ${LIMITS.settlementDays} days`,
    ko: `${LIMITS.settlementDays}일까지 선택할 수 있어요`,
  },
  endAfterFulfilmentDate: {
    en: 'Ordering must end by the pickup and delivery date',
    ko: '수령일까지만 주문을 받을 수 있어요',
  },
  endBeforeStart: { en: 'The end must be after the start', ko: '종료 시간은 시작 시간보다 뒤여야 해요' },
} satisfies Record<string, LocalizedText>;

export type IssueReason = keyof typeof REASON_MESSAGES;
type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

/** Returns the options of a zod refinement whose failure describeIssue reports as `reason`. */
export function withReason(
  reason: IssueReason,
  fieldName?: string,
): { params: { reason: IssueReason }; path: string[] } {
  return { params: { reason }, path: fieldName ? [fieldName] : [] };
}

export function getReasonText(reason: IssueReason): LocalizedText {
  return REASON_MESSAGES[reason];
}

function describeMaximum(origin: string, maximum: number): LocalizedText {
  const limit = formatNumber(maximum);
  if (origin === 'string') return { en: `Use at most ${limit} characters`, ko: `${limit}자까지 입력할 수 있어요` };
  if (origin === 'array') return { en: `Use at most ${limit} entries`, ko: `${limit}개까지 넣을 수 있어요` };
  return { en: `Must be at most ${limit}`, ko: `${limit} 이하로 입력해 주세요` };
}

function describeMinimum(origin: string, minimum: number): LocalizedText {
  if (origin === 'string' || origin === 'array') return REASON_MESSAGES.required;
  const limit = formatNumber(minimum);
  return { en: `Must be at least ${limit}`, ko: `${limit} 이상으로 입력해 주세요` };
}

function getIssueText(issue: Issue): LocalizedText {
  switch (issue.code) {
    case 'too_big':
      return describeMaximum(issue.origin, Number(issue.maximum));
    case 'too_small':
      return describeMinimum(issue.origin, Number(issue.minimum));
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return REASON_MESSAGES.required;
      return ['int', 'number'].includes(issue.expected) ? REASON_MESSAGES.integer : REASON_MESSAGES.invalid;
    case 'invalid_format':
      if (issue.format === 'email') return REASON_MESSAGES.email;
      return ['date', 'datetime'].includes(issue.format) ? REASON_MESSAGES.date : REASON_MESSAGES.invalid;
    case 'custom':
      return getReasonText(issue.params?.reason ?? 'invalid');
    default:
      return REASON_MESSAGES.invalid;
  }
}

/** Returns the message that forms, customer pages and API errors show for a validation issue. */
export function describeIssue(issue: Issue, locale: Locale): string {
  return getIssueText(issue)[locale];
}
