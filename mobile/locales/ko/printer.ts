import type { printer as en } from '../en/printer';

export const printer: typeof en = {
  title: '프린터',
  setUp: '프린터 설정',
  paired: '등록된 프린터',
  forget: '등록 해제',
  paperWidth: '용지 폭',
  compatibilityHint:
    '저전력 블루투스(BLE)와 ESC/POS를 지원하는 58·80mm 영수증 프린터를 쓸 수 있어요. 블루투스 클래식(SPP) 전용 프린터는 쓸 수 없어요.',
  sharingHint: '인쇄할 때만 연결하니까 가게의 다른 휴대폰도 같은 프린터를 쓸 수 있어요.',
  selectUnprinted: '미인쇄 선택',
  noUnprinted: '새로 인쇄할 주문이 없어요',
  invalidSlip: { changed: '주문서를 다시 인쇄해 주세요', cancelled: '인쇄한 주문서는 버려 주세요' },
  badge: { printed: '인쇄됨', outdated: '재인쇄 필요' },
  outputMode: {
    label: '인쇄 방식',
    text: '글자',
    raster: '이미지',
    hint: {
      text: '빨라요. 프린터에 한글 글꼴이 있어야 해요.',
      raster: '느리지만 한글 글꼴이 없어도 깨지지 않아요.',
    },
  },
  scan: {
    title: '영수증 프린터를 등록하세요',
    message: '프린터를 켜고 가까이 두세요.\n찾을 때 블루투스 권한이 필요해요.',
    emptyTitle: '프린터를 찾지 못했어요',
    emptyMessage: '프린터가 켜져 있는지, 다른 휴대폰에 연결되어 있지 않은지 확인해 주세요.',
    action: { idle: '프린터 찾기', scanning: '찾는 중…', finished: '다시 찾기' },
    devices: '주변 기기',
    pair: '등록',
    pairDevice: '{{name}} 등록',
  },
  test: {
    action: '테스트 인쇄',
    question: '한글이 잘 보이나요?',
    hint: '인쇄된 글자와 하나씩 비교해 보세요.',
    readable: '네, 똑같아요',
    unreadable: '아니요, 깨지거나 빠졌어요',
    result: { text: '프린터가 준비됐어요', raster: '이제 이미지 방식으로 인쇄해요' },
  },
  queue: {
    printing_one: '인쇄 중 · {{count}}장 남음',
    printing_other: '인쇄 중 · {{count}}장 남음',
    waiting_one: '{{count}}장 대기 중',
    waiting_other: '{{count}}장 대기 중',
    printed_one: '{{count}}장 인쇄했어요',
    printed_other: '{{count}}장 인쇄했어요',
    discard: '인쇄 취소',
  },
  error: {
    permissionDenied: {
      title: '블루투스 권한이 필요해요',
      message: '주문서를 프린터로 보낼 때 블루투스를 써요. 설정에서 블루투스를 허용해 주세요.',
      androidMessage:
        '주문서를 프린터로 보낼 때 블루투스를 써요. 설정에서 근처 기기(구형 휴대폰은 위치) 권한을 허용해 주세요.',
    },
    bluetoothOff: { title: '블루투스가 꺼져 있어요', message: '블루투스를 켜고 다시 시도해 주세요.' },
    bluetoothUnsupported: {
      title: '블루투스를 쓸 수 없어요',
      message: '이 기기는 저전력 블루투스(BLE)를 지원하지 않아요.',
    },
    locationOff: { title: '위치가 꺼져 있어요', message: '이 휴대폰은 위치를 켜야 블루투스 기기를 찾을 수 있어요.' },
    scanFailed: { title: '기기를 찾을 수 없어요', message: '잠시 뒤에 다시 찾아보세요.' },
    notPaired: { title: '프린터가 연결되지 않았어요', message: '이 휴대폰에 등록된 프린터가 없어요.' },
    notConnected: {
      title: '프린터가 연결되지 않았어요',
      message: '전원과 거리, 다른 휴대폰에서 쓰는 중인지 확인해 주세요.',
    },
    notAPrinter: { title: '인쇄할 수 없는 기기예요', message: 'BLE 영수증 프린터를 골라 주세요.' },
    interrupted: { title: '인쇄가 멈췄어요', message: '이 프린터는 앱을 켜 둔 동안만 인쇄해요. 다시 시도해 주세요.' },
    paperOut: { title: '용지가 떨어졌어요', message: '새 용지를 넣고 다시 시도해 주세요.' },
    dayUnavailable: {
      title: '주문을 불러오지 못했어요',
      message: '그날 주문이 이 휴대폰에 없어요. 인터넷에 연결하고 다시 시도해 주세요.',
    },
    queueFull: {
      title: '인쇄할 주문서가 너무 많아요',
      message: '약 1,200장까지 대기할 수 있어요. 대기 중인 인쇄를 끝내거나 더 적게 선택해 주세요.',
    },
    storage: { title: '저장 공간을 쓸 수 없어요', message: '휴대폰 저장 공간을 확보하고 다시 시도해 주세요.' },
    unknown: { title: '인쇄하지 못했어요', message: '다시 시도해 주세요.' },
  },
};
