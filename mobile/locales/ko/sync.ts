import type { sync as en } from '../en/sync';

export const sync: typeof en = {
  offline: '오프라인 – 저장된 내용을 보고 있어요',
  offlineWithPending_one: '오프라인 – 변경 {{count}}건 전송 대기',
  offlineWithPending_other: '오프라인 – 변경 {{count}}건 전송 대기',
  rejected: '반영하지 못한 변경이 있어요',
  error: {
    network: '서버에 연결할 수 없어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
    storage: '휴대폰에 저장하지 못했어요. 저장 공간을 비우고 다시 시도해 주세요.',
    unknown: '문제가 생겼어요. 다시 시도해 주세요.',
  },
};
