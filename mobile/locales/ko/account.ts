import type { account as en } from '../en/account';

export const account: typeof en = {
  title: '내 계정',
  displayName: { label: '내 이름', hint: '주문의 진행 기록에 이 이름이 남아요.' },
  passkeys: {
    title: '패스키',
    add: '패스키 추가',
    addHint: '얼굴이나 지문으로 로그인해요',
    createdAt: '{{time}} 추가',
    loadError: '패스키를 불러오지 못했어요',
    remove: '{{name}} 패스키 삭제',
    removeTitle: '{{name}} 패스키를 삭제할까요?',
    removeMessage: '이메일 인증번호로는 계속 로그인할 수 있어요.',
  },
  discard: {
    action: '가게 없애기',
    hint: '잘못 만든 가게를 없애고 직원으로 합류해요',
    title: '‘{{storeName}}’ 가게를 없앨까요?',
    message: '메뉴, 고객, 주문 링크가 삭제되고 직원은 로그아웃돼요. 내 계정은 그대로 남아요.',
  },
  deletion: {
    title: '계정 삭제',
    ownerHint: '가게도 함께 삭제돼요',
    warning: '되돌릴 수 없어요',
    effect: {
      owner:
        '가게의 주문, 고객, 선불금 기록이 모두 삭제돼요. 주문 링크가 닫히고 직원도 로그아웃돼요. 필요한 자료는 먼저 내보내 주세요.',
      staff: '가게에서 나가게 되고, 이 휴대폰에서 아직 보내지 못한 변경은 사라져요. 입력한 주문은 가게에 남아요.',
      withoutStore: '이메일 주소와 패스키가 삭제돼요.',
    },
    storeName: '확인을 위해 가게 이름 ‘{{storeName}}’ 입력',
    submit: '내 계정 삭제',
    submitWithStore: '내 계정과 가게 삭제',
    completed: '계정을 삭제했어요',
  },
};
