import type { counter as en } from '../en/counter';

export const counter: typeof en = {
  title: '매장 판매',
  emptyTitle: '오늘 판매할 메뉴가 아직 없어요',
  qtyInBasket: '{{qty}}개 담음',
  payFromBalance: '선불금으로 결제',
  customer: { action: '고객', hint: '선불금이 있으면 먼저 차감해요.', remove: '{{name}} 빼기' },
  basket: {
    title: '담은 메뉴',
    count_one: '{{count}}개',
    count_other: '{{count}}개',
    empty: '메뉴를 눌러 담아 주세요',
    edit: '수량 바꾸기',
    removeLast: '마지막에 담은 메뉴 빼기',
    clear: '비우기',
    bundles: '묶음 할인 −{{amount}}',
    prepaid: '선불금 −{{amount}}',
    balance: '남는 선불금 {{amount}}',
  },
  lastSale: {
    title: '직전 판매',
    hint: '{{numbers}} · 눌러서 바꾸기',
    refund: '환불',
    refunded: '환불 반영',
    changeMethod: '결제 수단 바꾸기',
  },
};
