import type { pricing as en } from '../en/pricing';

export const pricing: typeof en = {
  bundle: {
    add: '묶음 할인 추가',
    title: '묶음 할인',
    explanation: '‘골라 담아 3개 10,000원’처럼 팔아요. 새로 들어오는 주문에 자동으로 적용돼요.',
    qty: '개수',
    price: '묶음 가격',
    items: '고를 수 있는 메뉴',
    itemsRequired: '메뉴를 하나 이상 선택해 주세요',
    allAtPrice: '{{price}} 전체',
    delete: '묶음 할인 삭제',
  },
  line: {
    options: '서비스, 가격, 메모 입력',
    wholeQty: '수량은 소수점 없이 입력해 주세요. 반 팩이나 무게로 팔 때는 가격을 바꾸고 메모를 남겨 주세요.',
    freeQty: '서비스 수량',
    freeQtyHint: '수량 중에서 돈을 받지 않는 개수예요.',
    customUnitPrice: '개당 가격',
    customUnitPriceHint: '무게로 팔거나 단골 가격일 때 써요. 묶음 할인에서는 빠져요.',
    note: '주문서에 찍을 메모',
    notePlaceholder: '예: 1.5kg, 덜 맵게',
  },
  discount: {
    title: '주문 할인',
    explanation: '배달비는 할인되지 않아요.',
    unitLabel: '할인 방식',
    unit: { won: '금액', percent: '퍼센트' },
    value: { won: '할인 금액', percent: '할인율' },
    result: '할인 후 메뉴 금액',
    remove: '할인 없애기',
  },
  bar: { outstanding: '합계 {{total}} 중 받을 금액', refundDue: '환불할 금액 · 합계 {{total}}' },
};
