import type { slip as en } from '../en/slip';

export const slip: typeof en = {
  mark: { reprint: '재인쇄', changed: '재인쇄 - 변경된 주문', cancelled: '취소된 주문' },
  amountPaid: '받은 금액',
  memo: '메모',
  test: { title: '테스트 인쇄', question: '한글이 잘 보이나요?\n앱에서 답해 주세요.' },
};
