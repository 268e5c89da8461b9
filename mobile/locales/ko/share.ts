import type { share as en } from '../en/share';

export const share: typeof en = {
  title: '링크 공유',
  emptyTitle: '아직 주문 링크가 없어요',
  linkChoice: '공유할 링크',
  dayMenu: '일일 메뉴',
  dayTitle: '{{date}} 메뉴',
  qrCode: '주문 링크 QR 코드',
  hint: '밴드나 단톡방에 링크를 붙여 넣으세요.\n손님은 가입 없이 바로 주문할 수 있어요.',
  copyFailed: '복사하지 못했어요. 공유를 눌러 보세요.',
  shareFailed: '공유하지 못했어요. 복사를 눌러 보세요.',
  pending: {
    badge: '아직 동기화 안 됨',
    message: '인터넷에 연결되면 바꾼 내용이 링크에 반영돼요.',
  },
  state: {
    draft: '아직 작성 중이라 손님이 주문할 수 없어요.',
    scheduled: '세일이 시작되면 손님이 주문할 수 있어요.',
    closed: '주문을 마감해서 손님이 주문할 수 없어요.',
    expired: '마감 시간이 지나서 손님이 주문할 수 없어요.',
  },
};
