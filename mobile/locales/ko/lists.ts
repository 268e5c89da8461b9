import type { lists as en } from '../en/lists';

export const lists: typeof en = {
  title: '준비·배달 목록',
  incomplete: '빠진 주문이 있을 수 있어요. 인터넷에 연결하면 전체 목록을 인쇄하거나 공유할 수 있어요.',
  packing: {
    title: '준비 목록',
    hint: '주방에서 담을 메뉴별 수량',
    orderCount: '주문 수',
    dishCount: '메뉴 수',
    totalQty: '총 수량',
    emptyTitle: '준비할 메뉴가 없어요',
    emptyMessage: '주문이 들어오면 메뉴별 수량을 모아서 보여 드려요.',
  },
  delivery: {
    title: '배달 목록',
    hint: '지역별, 주소순으로 정리한 배달지',
    stopCount: '남은 배달지',
    toCollect: '받을 금액',
    totalToCollect: '받을 금액 합계',
    noRegion: '지역 없음',
    complete: '배달 완료',
    completeStop: '{{address}} 배달 완료',
    call: '{{name}} 고객에게 전화',
    emptyTitle: '배달 주문이 없어요',
    emptyMessage: '배달 주문이 들어오면 지역별, 주소순으로 보여 드려요.',
    doneTitle: '배달을 모두 마쳤어요',
    doneMessage_one: '주문 {{count}}건을 배달했어요.',
    doneMessage_other: '주문 {{count}}건을 배달했어요.',
  },
  addOrder: '주문 입력',
};
