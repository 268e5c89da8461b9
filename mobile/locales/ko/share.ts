import type { share as en } from '../en/share';

export const share: typeof en = {
  title: '링크 공유',
  emptyTitle: '아직 주문 링크가 없어요',
  linkChoice: '공유할 링크',
  dayMenu: '일일 메뉴',
  dayTitle: '{{date}} 메뉴',
  qrCode: '주문 링크 QR 코드',
  hint: '밴드나 단톡방에 링크를 붙여 넣으세요.\n고객은 가입 없이 바로 주문할 수 있어요.',
  copyFailed: '복사하지 못했어요. 공유를 눌러 보세요.',
  shareFailed: '공유하지 못했어요. 복사를 눌러 보세요.',
  formatChoice: '공유할 내용',
  format: { link: '링크', post: '메뉴 글', availability: '남은 메뉴' },
  postHint: {
    post: '밴드나 단톡방에 그대로 붙여 넣으세요.',
    availability: '지금 주문할 수 있는 메뉴예요. 번호는 메뉴 글과 같아요.',
  },
  store: {
    option: '가게 링크',
    title: '언제나 여기서 주문',
    hint: '항상 지금 주문 받는 메뉴로 연결돼요.\n공지 글에 올리거나 QR 코드를 계산대에 두세요.',
  },
  replace: {
    action: '링크 바꾸기',
    hint: '원치 않는 곳에 링크가 퍼졌을 때',
    offline: '인터넷에 연결되고 전송이 끝나면 바꿀 수 있어요',
    confirmation: '링크를 바꿀까요?',
    consequence: '지금 링크와 QR 코드는 다시 쓸 수 없어요. 이미 받은 주문은 그대로 남아요.',
    done: '링크를 바꿨어요. 새 링크를 공유해 주세요.',
  },
  pending: {
    badge: '전송 대기',
    message: '인터넷에 연결되면 바꾼 내용이 링크에 반영돼요.',
  },
  state: {
    draft: '아직 작성 중이라 고객이 주문할 수 없어요.',
    scheduled: '세일이 시작되면 고객이 주문할 수 있어요.',
    closed: '주문을 마감해서 고객이 주문할 수 없어요.',
    expired: '마감 시간이 지나서 고객이 주문할 수 없어요.',
  },
};
