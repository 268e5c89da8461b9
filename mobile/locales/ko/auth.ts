import type { auth as en } from '../en/auth';

export const auth: typeof en = {
  tagline: '흩어진 주문을 한곳에',
  email: {
    title: '로그인',
    message: '이메일로 인증번호 6자리를 보내 드려요.\n처음이어도 바로 시작할 수 있어요.',
    label: '이메일',
    submit: '인증번호 받기',
  },
  code: {
    title: '인증번호 입력',
    message: '{{email}} 주소로 보냈어요.\n10분 안에 입력해 주세요.',
    label: '인증번호',
    submit: '로그인',
    resend: '다시 받기',
    resendIn: '{{seconds}}초 후 다시 받기',
    resent: '인증번호를 다시 보냈어요',
    changeEmail: '이메일 바꾸기',
  },
  store: {
    title: '시작하기',
    mode: { create: '새 가게', join: '직원으로 합류' },
    message: '{{email}} 계정으로 로그인했어요.',
    name: '가게 이름',
    nameHint: '고객이 보는 주문 페이지에 표시돼요.',
    submit: '가게 만들기',
  },
  join: {
    code: '초대 코드',
    codeHint: '사장님에게 받은 6자리 코드예요. 초대 메시지를 통째로 붙여 넣어도 돼요.',
    submit: '합류하기',
  },
  passkey: {
    signIn: '패스키로 로그인',
    error: {
      noPasskey: '이 휴대폰에는 찬장 패스키가 없어요. 이메일로 로그인한 뒤 더보기에서 추가해 주세요.',
      alreadyRegistered: '이 휴대폰에는 이미 패스키가 있어요.',
      biometricsDisabled: '패스키를 쓰려면 Face ID나 Touch ID를 켜 주세요.',
      unknown: '패스키를 쓰지 못했어요. 다시 시도하거나 이메일 인증번호로 로그인해 주세요.',
    },
  },
  regions: {
    label: '배달 지역',
    placeholder: '중동, 상동',
    hint: '배달하는 동네나 아파트 단지를 적어 주세요. 주문과 고객을 지역별로 모아 볼 수 있어요.',
    add: '지역 추가',
    remove: '{{region}} 삭제',
  },
  signOut: {
    action: '로그아웃',
    title_one: '보내지 못한 변경이 {{count}}건 있어요. 로그아웃할까요?',
    title_other: '보내지 못한 변경이 {{count}}건 있어요. 로그아웃할까요?',
    message: '변경 내용은 이 휴대폰에 남고, 같은 계정으로 다시 로그인해야 전송돼요.',
  },
  notice: {
    reason: {
      signed_out: '로그아웃했어요',
      expired: '로그인이 만료됐어요',
      member_removed: '사장님이 직원 목록에서 내보냈어요',
      store_deleted: '가게가 삭제됐어요',
      account_deleted: '계정이 삭제됐어요',
      membership_ended: '이전 가게 소속이 끝났어요',
      storage_lost: '휴대폰에 저장된 내용이 지워졌어요',
    },
    unsent: {
      none: '이 휴대폰의 변경은 모두 전송됐어요.',
      kept_one: '보내지 못한 변경 {{count}}건이 남아 있어요. 같은 이메일로 로그인하면 전송돼요.',
      kept_other: '보내지 못한 변경 {{count}}건이 남아 있어요. 같은 이메일로 로그인하면 전송돼요.',
      keptIfAny: '보내지 못한 변경이 있다면 같은 이메일로 로그인할 때 전송돼요.',
      deleted_one: '보내지 못한 변경 {{count}}건은 이 휴대폰에서 지웠어요.',
      deleted_other: '보내지 못한 변경 {{count}}건은 이 휴대폰에서 지웠어요.',
      deletedIfAny: '전송하지 못한 주문과 결제는 사라졌어요. 오프라인에서 마지막으로 입력한 내용을 확인해 주세요.',
    },
    dismiss: '확인',
  },
  restoreError: {
    title: '저장된 내용을 열지 못했어요',
    message: '지워진 내용은 없어요. 휴대폰 저장 공간을 확인하고 다시 시도해 주세요.',
  },
};
