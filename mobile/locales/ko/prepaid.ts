import type { prepaid as en } from '../en/prepaid';

export const prepaid: typeof en = {
  topUp: '선불금 충전',
  summary: '잔액 {{balance}} · {{name}}',
  amount: '받은 금액',
  bonus: '보너스',
  bonusHint: '받은 금액에 더해 덤으로 적립해요.',
  method: '결제 수단',
  newBalance: '충전 후 잔액',
  submit: '충전하기',
  saved: '{{amount}}을 충전했어요',
  unpaidOrders: '미수금',
  payBack: {
    action: '돌려주기',
    title: '선불금 돌려주기',
    amount: '돌려준 금액',
    hint: '돌려주지 않는 보너스는 빼고 입력해 주세요.',
    methodPrompt: '어떻게 돌려줬나요?',
    saved: '{{amount}}을 돌려줬어요',
  },
};
