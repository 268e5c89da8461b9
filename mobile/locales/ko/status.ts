import type { status as en } from '../en/status';

export const status: typeof en = {
  title: '현황판',
  emptyTitle: '아직 만들 메뉴가 없어요',
  item: '메뉴',
  ordered: '주문',
  produced: '생산',
  toProduce: '만들 수량',
  surplus: '여유분 {{qty}}개',
  moved: '세일로 {{qty}}개 옮김',
  sizeTotal: '{{name}} 합계',
  remaining: '남은 수량',
  noLimit: '제한 없음',
  progress: '{{name}} 생산 진행률',
  stepper: '{{name}} 생산 수량',
  madeAsOrdered: {
    action: '주문만큼 생산',
    undo_one: '메뉴 {{count}}개 되돌리기',
    undo_other: '메뉴 {{count}}개 되돌리기',
  },
  batch: {
    action: '생산량 입력',
    summary: '주문 {{orderedQty}}개 · 지금까지 {{producedQty}}개 생산',
    qty: '이번에 만든 수량',
    placeholder: '예: 30',
    add: '더하기',
    subtract: '빼기',
  },
};
