import type { staff as en } from '../en/staff';

export const staff: typeof en = {
  title: '직원 관리',
  empty: { title: '아직 직원이 없어요', message: '초대 코드를 보내면 직원도 자기 휴대폰으로 주문을 받을 수 있어요.' },
  invite: {
    title: '초대 코드',
    explanation: '코드 하나로 한 명이 합류할 수 있어요.',
    create: '초대 코드 만들기',
    created: '초대 코드를 만들었어요',
    expiry: '{{expiry}}까지',
    message:
      '{{storeName}}에서 초대했어요. 찬장 앱에 로그인한 뒤 ‘직원으로 합류’를 누르고 {{expiry}}까지 이 코드를 입력해 주세요.\n{{code}}',
    revoke: '삭제',
    revokeCode: '{{code}} 삭제',
    revokeTitle: '{{code}} 코드를 삭제할까요?',
    revokeMessage: '이 코드로는 더 이상 합류할 수 없어요.',
  },
  member: {
    title: '함께 일하는 사람',
    remove: '내보내기',
    removeName: '{{name}} 내보내기',
    removeTitle: '{{name}} 님을 내보낼까요?',
    removeMessage:
      '바로 로그아웃되고, 그 휴대폰에서 아직 보내지 못한 변경은 전송되지 않아요. 입력한 주문은 그대로 남아요.',
  },
};
