import type { photo as en } from '../en/photo';

export const photo: typeof en = {
  camera: '사진 찍기',
  library: '앨범에서 선택',
  remove: '사진 삭제',
  removeConfirmation: '사진을 삭제할까요?',
  uploading: '사진 올리는 중',
  pickFailed: '사진을 열지 못했어요. 다시 해 보거나 다른 사진을 골라 주세요.',
  connectionRequired: '사진은 인터넷에 연결되어야 바꿀 수 있어요.',
  cameraDenied: '휴대폰 설정에서 찬장의 카메라 사용을 허용해 주세요.',
};
