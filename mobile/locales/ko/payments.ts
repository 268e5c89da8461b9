import type { payments as en } from '../en/payments';

export const payments: typeof en = {
  title: '결제',
  methodPrompt: '어떻게 받았나요?',
  payLater: '나중에 받기',
  markPaid: '결제 받기',
  refund: '환불',
  complete: {
    title: '{{orders}} 완료 처리',
    subtitle: '완료한 주문은 바꿀 수 없어요.',
    unpaidOrders: '미결제 주문',
    amountToCollect: '받을 금액',
    nothingOutstanding: '더 받을 금액이 없어요.',
  },
  paymentForm: {
    title: '결제 받기',
    amount: '받은 금액',
    hint: '일부만 받았다면 금액을 고쳐 주세요.',
    methodPrompt: '어떻게 받았나요?',
    recorded: '{{amount}} 결제를 기록했어요',
  },
  refundForm: {
    title: '환불 기록',
    amount: '돌려준 금액',
    hint: '일부만 돌려줬다면 금액을 고쳐 주세요.',
    methodPrompt: '어떻게 돌려줬나요?',
    recorded: '{{amount}} 환불을 기록했어요',
  },
  remainder: '{{amount}}이 미수금으로 남아요.',
  overpayment: '{{amount}}을 더 받았어요. 환불 필요로 표시돼요.',
};
