import Papa from 'papaparse';
import { joinPatterns } from '../text/patterns';
import { ENGLISH_DATE, parseSentAt } from './sentAt';
import type { MessageBlock } from './types';

const FULL_DATE = `(?:\\d{4}[년.-] ?\\d{1,2}[월.-] ?\\d{1,2}[일.]?|${ENGLISH_DATE.source}(?:,| at)?)`;
const CLOCK_TIME = '(?:(?:오전|오후|AM|PM) ?)?\\d{1,2}:\\d\\d(?::\\d\\d)?(?: ?[AP]M)?';

/** Android and iOS: "2027년 1월 6일 오전 10:09, 이름 : 내용" or "Jan 6, 2027 at 10:09, 이름 : 내용". */
const EXPORT_LINE = new RegExp(`^(${FULL_DATE} ${CLOCK_TIME}), (.{1,60}?) :(?: (.*))?$`);
/** Windows: "[이름] [오후 2:30] 내용". */
const WINDOWS_LINE = new RegExp(`^\\[(.{1,60}?)\\] \\[(${CLOCK_TIME})\\] ?(.*)$`);
const DATE_LINE = new RegExp(
  `^[- ]{0,40}(?:[A-Z][a-z]{2,5}day,? )?${FULL_DATE}(?: [월화수목금토일]요일| ${CLOCK_TIME})?[- ]{0,40}$`,
);
/** Mac: the columns Date, User and Message, with or without the header. */
const CSV_START = /^\s*(?:Date,User,Message|"?\d{4}-\d\d-\d\d \d\d:\d\d:\d\d"?,")/;

const SYSTEM_LINE = joinPatterns([
  new RegExp(`^${FULL_DATE} ${CLOCK_TIME}[,:] `),
  /님[이을] (?:들어왔|나갔|초대했|초대하였|내보냈)습니다|^(?:메시지가 삭제되었|채팅방 관리자가 메시지를 가렸)습니다|^삭제된 메시지입니다/,
  /카카오톡 대화$|^저장한 날짜 ?:|^Talk_.*\.txt$|님이 부?방장이 되었|^운영정책을 위반한 메시지|^불법촬영물/,
  /^Date Saved ?:|^KakaoTalk Chats with | with KakaoTalk Chats$| (?:joined|left) this chatroom\.$/,
]);
const ATTACHMENT =
  /^(?:사진(?: \d+장)?|동영상|이모티콘|\(이모티콘\)|음성메시지|<사진 읽지 않음>|파일: .*|삭제된 메시지입니다\.?|메시지가 삭제되었습니다\.?|This message (?:has been|was) deleted\.?|\d+ photos|Photo|Video|Emoticon|\w+\.(?:jpg|png|mp4))$/;

/** Rewrites the Mac app's CSV export as the lines of a phone's export. Any other text is returned as it is. */
export function convertCsvExport(text: string): string {
  if (!CSV_START.test(text)) return text;
  const rows = Papa.parse<string[]>(text.trim(), { delimiter: ',' }).data;
  return rows
    .filter(([timestamp, sender]) => timestamp !== 'Date' && sender)
    .map(([timestamp, sender, message = '']) => `${timestamp}, ${sender} : ${message}`)
    .join('\n');
}

export function isChatLine(line: string): boolean {
  return EXPORT_LINE.test(line) || WINDOWS_LINE.test(line);
}

function readMessageStart(line: string, currentDate: string | null, now: Date): MessageBlock | null {
  const [, timestamp, exportSender, exportText = ''] = EXPORT_LINE.exec(line) ?? [];
  if (timestamp && exportSender) return { sender: exportSender, lines: [exportText], ...parseSentAt(timestamp, now) };
  const [, sender, time, text = ''] = WINDOWS_LINE.exec(line) ?? [];
  return sender && time ? { sender, lines: [text], date: currentDate, time: parseSentAt(time, now).time } : null;
}

/** Splits a KakaoTalk export or copy. A line without a prefix continues the previous message. */
export function splitChat(lines: string[], now: Date): MessageBlock[] {
  // A copy can start in the middle of a message, whose sender is then unknown.
  let block: MessageBlock = { sender: null, lines: [], date: null, time: null };
  const blocks = [block];
  let currentDate: string | null = null;
  for (const line of lines) {
    const nextBlock = readMessageStart(line, currentDate, now);
    if (nextBlock) {
      block = nextBlock;
      blocks.push(block);
    } else if (DATE_LINE.test(line)) {
      currentDate = parseSentAt(line, now).date;
    } else if (!SYSTEM_LINE.test(line)) {
      block.lines.push(line);
    }
  }
  return blocks.filter((candidate) => !ATTACHMENT.test(candidate.lines.join('\n').trim()));
}
