import type { orderDetail as en } from '../en/orderDetail';

export const orderDetail: typeof en = {
  title: '주문 {{number}}',
  loadingTitle: '주문',
  notFound: { title: '주문을 찾을 수 없어요', message: '이 가게에 없는 주문이에요.', action: '주문 목록 보기' },
  customer: {
    open: '{{name}} 고객 정보 보기',
    call: '전화 걸기',
    text: '문자 보내기',
    contactFailed: '이 기기에서는 전화나 문자를 할 수 없어요.',
  },
  field: {
    fulfilment: '받는 방법',
    address: '주소',
    source: '주문 경로',
    submittedName: '주문자',
    temporaryNumber: '임시 번호',
    memo: '메모',
    rawMessage: '주문 원문',
  },
  items: '주문 내역',
  amountPaid: '받은 금액',
  amountLeft: '더 받을 금액',
  prepaidReturned: '선불금 {{amount}}을 잔액으로 돌려놓았어요.',
  copyConfirmation: '주문 확인 문구 복사',
  history: { title: '진행 기록', edited: '수정', customer: '고객', unknownMember: '직원' },
  again: {
    title: '다시 주문',
    date: '새 주문 날짜',
    continue: '다음',
    openOrder: '이 주문은 그대로 남아요. 날짜를 옮기려면 먼저 취소해 주세요.',
    paidOrder: '받은 금액은 이 주문에 남아요. 여기에는 환불을, 새 주문에는 결제를 기록해 주세요.',
  },
  cancel: {
    action: '주문 취소',
    title: '{{number}} 주문을 취소할까요?',
    message: '주문 수량이 재고로 돌아가요. 되돌릴 수 없어요.',
    prepaid: '선불금 {{amount}}이 잔액으로 돌아가요.',
    refund: '이미 받은 {{amount}}은 환불해야 해요.',
    keep: '그대로 두기',
  },
  cancelSeveral: { action: '모두 취소', title: '주문 {{orderCount}}건을 취소할까요?', keep: '그대로 두기' },
  stockConflict: {
    message: '오프라인에서 저장한 사이에 재고가 부족해졌어요. 더 만들거나 고객과 수량을 조정해 주세요.',
    resolve: '해결했어요',
  },
  mismatch: {
    title: '같은 고객이 맞나요?',
    names: '{{customerName}} 고객의 전화번호로 {{submittedName}} 님이 주문했어요.',
    address: '저장된 주소: {{address}}',
  },
  balance: { available: '선불금 잔액: {{amount}}', apply: '선불금 사용' },
};
