import type { today as en } from '../en/today';

export const today: typeof en = {
  backToToday: '오늘로',
  noMenu: {
    title: '이날은 메뉴가 없어요',
    message: '메뉴를 만들거나 지난 메뉴를 복사해 보세요.',
    create: '메뉴 만들기',
  },
  ordering: {
    paused: '링크 멈춤',
    switch: '링크 주문 받기',
    draft: '아직 고객에게 보이지 않아요',
    closed: '일일 메뉴는 링크 주문을 받지 않아요',
    pastDate: '지난 날짜는 링크 주문을 받지 않아요',
    runningSale: '{{time}}까지 링크 주문 받는 중',
    noCutoff: '마감 시간 없음',
    beforeCutoff: '{{time}} 마감',
    afterCutoff: '{{time}}에 마감됐어요',
  },
  stats: {
    revenue: '매출',
    outstanding: '미수금 {{amount}}',
    orders: '전체 주문',
    new: '신규',
    inProgress: '진행 중',
    completed: '완료',
  },
  shortcut: {
    newOrder: '주문 입력',
    pasteOrders: '주문 붙여넣기',
    status: '현황판',
    orders: '주문 목록',
    shareLink: '링크 공유',
    menu: '메뉴 관리',
  },
  newOrders: {
    title: '신규 주문',
    empty: '접수를 기다리는 주문이 없어요.',
  },
};
