import type { ui as en } from '../en/ui';

export const ui: typeof en = {
  loading: '불러오는 중',
  wonUnit: '원',
  outdated: { title: '새로 불러오지 못했어요', message: '전에 불러온 내용이라 지금과 다를 수 있어요.' },
  digitsOnly: '소수점 없이 숫자만 입력해 주세요.',
  clearField: '{{label}} 지우기',
  tabWithCount: '{{label}}, 새 항목 {{badgeCount}}건',
  stepper: { decrease: '{{label}} 줄이기', increase: '{{label}} 늘리기', value: '{{label}}: {{value}}' },
  date: { choose: '날짜 선택', previous: '전날', next: '다음 날' },
  time: { choose: '시간 선택' },
  loadError: { title: '불러오지 못했어요', message: '인터넷 연결을 확인하고 다시 시도해 주세요.' },
  crash: { title: '문제가 생겼어요', message: '화면을 표시하지 못했어요. 저장한 내용은 그대로 있어요.' },
  notFound: { title: '화면을 찾을 수 없어요', message: '오래된 링크일 수 있어요.', action: '오늘 화면으로' },
  discard: {
    title: '저장하지 않고 나갈까요?',
    message: '입력한 내용이 사라져요.',
    confirm: '나가기',
    cancel: '계속 입력',
  },
};
