import type { more as en } from '../en/more';

export const more: typeof en = {
  profile: '내 계정: {{name}}',
  version: '찬장 {{version}}',
  group: { dailyWork: '영업', business: '고객과 정산', store: '가게 관리', device: '이 휴대폰' },
  link: {
    packingList: { label: '준비 목록', hint: '주방에서 담을 메뉴별 수량' },
    deliveryList: { label: '배달 목록', hint: '지역별로 모아 보는 배달 주문' },
    sales: { label: '세일', hint: '떨이와 특가 판매' },
    customers: { label: '고객', hint: '주문 내역과 선불금' },
    cashReceipts: { label: '현금영수증', hint: '발급하거나 취소할 주문' },
    standingOrders: { label: '정기 주문', hint: '요일마다 반복되는 주문' },
    settlement: { label: '정산', hint: '기간별 매출과 들어온 돈' },
    unpaid: { label: '미수금', hint: '아직 받지 못한 돈' },
    storeSettings: { label: '가게 설정', hint: '가게 정보, 배달, 채팅 알림' },
    dishes: { label: '반찬 목록', hint: '사진, 크기, 원산지, 알레르기' },
    staff: { label: '직원 관리', hint: '직원 초대와 내보내기' },
    printer: { label: '프린터', hint: '주문서를 뽑는 블루투스 프린터' },
    pendingChanges: { label: '전송 대기', hint: '아직 서버로 보내지 못한 변경' },
  },
  alerts: {
    message_one: '주문 알림 {{count}}건을 보내지 못했어요.',
    message_other: '주문 알림 {{count}}건을 보내지 못했어요.',
    review: '확인하고 다시 보내기',
  },
  orderSound: { label: '새 주문 알림음', hint: '앱이 열려 있을 때 울려요' },
  language: { label: '앱 언어', device: '휴대폰 설정대로' },
};
