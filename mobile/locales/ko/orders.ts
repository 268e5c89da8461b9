import type { orders as en } from '../en/orders';

export const orders: typeof en = {
  newOrder: '주문 입력',
  backToToday: '오늘로',
  statusTabs: '주문 상태',
  moreLines: '외\u00A0{{count}}가지',
  unnamedCustomer: '손님',
  removedCustomer: '삭제된 고객',
  statusAction: {
    confirmed: '주문 접수',
    ready: '준비 완료',
    completed: '완료 처리',
  },
  search: { open: '검색', close: '검색 닫기', label: '주문 검색', placeholder: '번호, 이름, 전화, 금액, 메모' },
  sort: { label: '정렬', newest: '최신순', requestedTime: '받을 시간순' },
  filter: { open: '필터와 정렬', close: '필터 해제', fulfilment: '포장·배달', region: '지역', source: '경로' },
  selection: {
    cancel: '주문 취소',
    cancelLabel: '선택한 주문 취소',
    start: '주문 선택',
    end: '선택 닫기',
    title: '{{count}}건 선택',
    hidden: '목록에 안 보이는 {{count}}건 포함',
  },
  result: {
    confirmed: '{{orders}} 접수했어요',
    ready: '{{orders}} 준비 완료했어요',
    completed: '{{orders}} 완료했어요',
    cancelled: '{{orders}} 취소했어요',
    rejected: '{{numbers}} 주문을 처리하지 못했어요',
  },
  undo: '되돌리기',
  alert: { burst: '새 주문 {{count}}건' },
  flag: {
    changedByCustomer: '고객이 변경',
    customerMismatch: '고객 확인',
    pending: '전송 대기',
    stockConflict: '재고 부족',
  },
  empty: {
    title: '아직 주문이 없어요',
    message: '링크를 공유하면 주문이 여기로 들어와요.',
  },
  noMatch: {
    title: '일치하는 주문이 없어요',
    message: '이날의 다른 주문을 확인해 보세요.',
    showAll: '전체 주문 보기',
  },
};
