import type { cashReceipts as en } from '../en/cashReceipts';

export const cashReceipts: typeof en = {
  title: '현금영수증',
  dueCount_one: '{{count}}건 남음',
  dueCount_other: '{{count}}건 남음',
  hint: '홈택스나 카드 단말기에서 발급한 뒤 여기에 표시해 주세요.',
  moreOrders: '{{order}} 외 {{qty}}건',
  empty: {
    title: '발급할 현금영수증이 없어요',
    message: '현금영수증 번호가 있는 주문을 현금이나 계좌이체로 받으면 여기에 모여요.',
  },
  state: {
    toIssue: '{{amount}} 발급 전',
    toCancel: '{{amount}} 취소 전',
    issued: '{{amount}} 발급함',
    none: '발급할 금액 없음',
  },
  markIssued: '발급함',
  markCancelled: '취소함',
  undo: '되돌리기',
  alreadyIssued: '이미 발급한 주문이에요. 번호를 바꾸면 홈택스에서 취소하고 다시 발급해 주세요.',
};
