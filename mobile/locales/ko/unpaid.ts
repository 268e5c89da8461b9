import type { unpaid as en } from '../en/unpaid';

export const unpaid: typeof en = {
  title: '미수금',
  total: '미수금 합계',
  noCustomer: '고객 정보 없는 주문',
  removedCustomer: '삭제된 고객',
  since_one: '{{count}}건 · {{date}}',
  since_other: '{{date}}부터 {{count}}건',
  empty: { title: '미수금이 없어요', message: '결제가 기록되지 않은 주문이 여기에 모여요.' },
  paidShare: '{{amount}} 받음',
  copyReminder: '안내 문구 복사',
  markAllPaid: '모두 결제 처리',
  markPaid: '결제 받기',
  selected_one: '{{count}}건 선택',
  selected_other: '{{count}}건 선택',
  future: '아직 날짜가 안 된 주문',
  search: '이름, 닉네임, 전화번호',
  noMatch: '미수금이 있는 고객 중에는 없어요.',
  reminder: {
    greeting: '{{name}}님, 안녕하세요. {{storeName}}입니다. 늘 이용해 주셔서 감사합니다.',
    request: '아래 주문의 입금이 아직 확인되지 않아 안내드려요.',
    total: '합계: {{amount}}',
    bankAccount: '입금 계좌: {{bankAccount}}',
    closing: '이미 보내셨다면 편하게 말씀해 주세요. 감사합니다!',
  },
};
