import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { splitThread } from './splitThread';

const MENU = {
  id: 'menu-1',
  items: [
    { id: 'japchae', name: '잡채' },
    { id: 'anchovy', name: '멸치볶음' },
  ],
};
const NOON_IN_KOREA = new Date('2027-01-06T03:00:00Z');

function splitLines(...lines) {
  return splitThread(lines.join('\n'), MENU, NOON_IN_KOREA);
}

function listSendersAndTexts(...lines) {
  return splitLines(...lines).map(({ sender, text }) => [sender, text]);
}

describe('KakaoTalk', () => {
  it.each([
    ['Android', '2027년 1월 6일 오후 2:30, 도담맘 : 잡채 2'],
    ['iOS', '2027. 1. 6. 오후 2:30, 도담맘 : 잡채 2'],
    ['24-hour iOS', '2027. 1. 6. 14:30, 도담맘 : 잡채 2'],
    ['English Android', 'January 6, 2027, 2:30 PM, 도담맘 : 잡채 2'],
    ['British iOS', '6 Jan 2027 at 14:30, 도담맘 : 잡채 2'],
    ['Windows', '--------------- 2027년 1월 6일 수요일 ---------------\r\n[도담맘] [오후 2:30] 잡채 2'],
  ])('reads the %s format', (_format, text) => {
    expect(splitLines(text)).toMatchObject([{ sender: '도담맘', text: '잡채 2', date: '2027-01-06', time: '14:30' }]);
  });

  it.each([
    ['kakao-ios-english.txt', ['한가람', '오나래', '문다솜']],
    ['kakao-mac.csv', ['한가람', '오나래', '문다솜']],
    ['kakao-windows-english.txt', ['문다솜']],
  ])('finds the senders of January 8 in %s', (fileName, expectedSenders) => {
    const text = readFileSync(new URL(`../../../test/fixtures/threads/${fileName}`, import.meta.url), 'utf8');

    const messages = splitLines(text).filter(({ date }) => date === '2027-01-08');

    expect(messages.map(({ sender }) => sender)).toEqual(expectedSenders);
  });

  it('reads quotes and line breaks in a CSV export', () => {
    const lines = ['\uFEFFDate,User,Message', '2027-01-06 14:30:10,"도담맘","잡채 2,', '""덜 달게"""'];

    expect(listSendersAndTexts(...lines)).toEqual([['도담맘', '잡채 2,\n"덜 달게"']]);
  });

  it('reads 오전 12시 as midnight', () => {
    expect(splitLines('[도담맘] [오전 12:05] 잡채 2')[0].time).toBe('00:05');
  });

  it('continues a message on a line without a prefix', () => {
    expect(listSendersAndTexts('[도담맘] [오후 2:30] 잡채 2', '', '주소: 107동')).toEqual([
      ['도담맘', '잡채 2\n\n주소: 107동'],
    ]);
  });

  it('omits the header and the join, leave, photo and deleted-message lines', () => {
    const messages = listSendersAndTexts(
      '소담찬방 님과 카카오톡 대화',
      '저장한 날짜 : 2027년 1월 6일 오후 3:00',
      '2027년 1월 6일 오전 10:00',
      '2027년 1월 6일 오전 10:00, 도담맘님이 들어왔습니다.',
      '2027년 1월 6일 오전 10:09, 도담맘 : 잡채 2',
      '2027년 1월 6일 오전 10:10, 서윤님이 나갔습니다.',
      '2027년 1월 6일 오전 10:11, 도담맘 : 사진 2장',
      '2027년 1월 6일 오전 10:12, 도담맘 : 삭제된 메시지입니다.',
    );

    expect(messages).toEqual([['도담맘', '잡채 2']]);
  });
});

describe('comments', () => {
  it.each([
    ['"name: text" lines', '도담맘/4172: 잡채 2\n픽업 6:30\n문서윤: 멸치볶음 1'],
    ['blocks between blank lines', '도담맘/4172\n잡채 2\n픽업 6:30\n\n문서윤\n멸치볶음 1'],
    [
      'times and buttons under the text',
      '댓글 2\n도담맘/4172\n잡채 2\n픽업 6:30\n3시간 전\n표정짓기\n답글쓰기\n문서윤\n멸치볶음 1\n방금 전 · 표정짓기 · 답글쓰기',
    ],
    ['times under the text', '도담맘/4172\n잡채 2\n픽업 6:30\n3시간 전\n문서윤\n멸치볶음 1\n5분 전'],
    [
      'times under the name',
      '도담맘/4172\n3시간 전\n잡채 2\n픽업 6:30\n답글쓰기\n문서윤\n5분 전\n멸치볶음 1\n답글쓰기',
    ],
    ['times beside the name', '도담맘/4172 3시간 전\n잡채 2\n픽업 6:30\n문서윤 · 5분 전\n멸치볶음 1'],
    [
      'double-spaced lines',
      '도담맘/4172\n\n잡채 2\n픽업 6:30\n\n3시간 전\n\n답글쓰기\n\n문서윤\n\n멸치볶음 1\n\n5분 전\n\n답글쓰기',
    ],
    [
      'reaction counts',
      '도담맘/4172\n잡채 2\n픽업 6:30\n3시간 전\n1\n표정짓기\n문서윤\n멸치볶음 1\n5분 전\n표정짓기\n2',
    ],
  ])('splits %s', (_layout, text) => {
    expect(listSendersAndTexts(text)).toEqual([
      ['도담맘/4172', '잡채 2\n픽업 6:30'],
      ['문서윤', '멸치볶음 1'],
    ]);
  });

  it('starts a message at a nickname that reads like a sentence', () => {
    expect(listSendersAndTexts('김치러버: 잡채 1', '행복하세요: 멸치볶음 2')).toEqual([
      ['김치러버', '잡채 1'],
      ['행복하세요', '멸치볶음 2'],
    ]);
  });

  it('does not take a dish for a sender', () => {
    expect(listSendersAndTexts('잡채', '멸치: 2개')).toEqual([[null, '잡채\n멸치: 2개']]);
  });

  it('keeps a paragraph without a name in the comment above it', () => {
    expect(listSendersAndTexts('도담맘', '잡채 2', '', '배달이요')).toEqual([['도담맘', '잡채 2\n\n배달이요']]);
  });

  it('does not give an order without a name to the sender above it', () => {
    expect(listSendersAndTexts('도담맘', '잡채 2', '', '멸치볶음 1')).toEqual([
      ['도담맘', '잡채 2'],
      [null, '멸치볶음 1'],
    ]);
  });

  it.each([
    ['3시간 전', '2027-01-06'],
    ['13시간 전', '2027-01-05'],
    ['어제 오후 9:10', '2027-01-05'],
    ['12월 30일 오전 9:10', '2026-12-30'],
  ])('dates "%s" as %s', (timestamp, date) => {
    expect(splitLines('도담맘', '잡채 2', timestamp)[0].date).toBe(date);
  });
});

describe('messageKey', () => {
  it('is a version 5 UUID', () => {
    expect(splitLines('도담맘: 잡채 2')[0].messageKey).toMatch(
      /^[\da-f]{8}-[\da-f]{4}-5[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/,
    );
  });

  it('is the same in an export and in a copy without a date', () => {
    const [exported] = splitLines('2027. 1. 6. 14:30, 도담맘 : 잡채 2');
    const [copied] = splitLines('[도담맘] [오후 2:30] 잡채 2');

    expect(copied.messageKey).toBe(exported.messageKey);
  });

  it('is the same in a longer export that has the same message a week earlier', () => {
    const message = '2027. 1. 6. 09:00, 도담맘 : 잡채 2';

    const messages = splitLines('2026. 12. 30. 09:00, 도담맘 : 잡채 2', message, '2027. 1. 6. 09:05, 서윤 : 잡채 1');

    expect(messages[1].messageKey).toBe(splitLines(message)[0].messageKey);
  });

  it("is the same after a comment's relative time has become a date", () => {
    const [recent] = splitLines('도담맘', '잡채 2', '5분 전');
    const [aged] = splitLines('도담맘', '잡채 2', '1월 6일 오전 11:55');

    expect(aged.messageKey).toBe(recent.messageKey);
  });

  it('differs when a sender sends the same text twice in one minute', () => {
    const [first, second] = splitLines('[도담맘] [오후 2:30] 잡채 2', '[도담맘] [오후 2:30] 잡채 2');

    expect(second.messageKey).not.toBe(first.messageKey);
  });

  it('differs between menus', () => {
    const [otherMenuMessage] = splitThread('도담맘: 잡채 2', { ...MENU, id: 'menu-2' }, NOON_IN_KOREA);

    expect(otherMenuMessage.messageKey).not.toBe(splitLines('도담맘: 잡채 2')[0].messageKey);
  });
});
