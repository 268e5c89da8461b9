import { LIMITS } from '../../validation/limits';
import type { MenuIndex } from '../order/menuIndex';
import { tokenizeMessage } from '../order/tokenizeMessage';
import { hasToken, isDish, isQuantity } from '../order/tokens';
import type { Token } from '../order/types';
import { hasLineMarker } from '../post/postFormat';
import { normalizeWithOffsets } from '../text/normalizeWithOffsets';
import { joinPatterns } from '../text/patterns';
import { DATE, parseSentAt, RELATIVE_TIME, TIME } from './sentAt';
import type { SentAt } from './types';

/** A line of the board's own interface: a timestamp, buttons, or both. */
export type ControlLine = { sentAt: SentAt | null; hasButtons: boolean };

const BUTTON =
  /(?:답글|댓글) ?(?:쓰기|달기)|표정 ?짓기|(?:이전 )?댓글 ?(?:더 ?)?보기|(?:좋아요|표정|댓글|답글) ?\d{0,4}개?|\d{1,5}명? 읽음|번역 ?보기|더 ?보기|공유하기|신고|수정됨|\bReply\b|\bLike\b/g;
const TIMESTAMP = joinPatterns([TIME, DATE, RELATIVE_TIME], 'g');
/** Unlike "1/2" or "오늘", these cannot be a line of an order. */
const UNAMBIGUOUS_TIMESTAMP = /전|방금|지금|어제|그저께|[오A-Z].*:|:.*M|\d{4}|월/;
const MAX_CONTROL_LINE_LENGTH = 80;

const PROFILE_LINE =
  /^(?:멤버|리더|공동 ?리더|작성자|글쓴이|삭제된 댓글입니다\.?|댓글을 남겨 ?주세요\.?)$|프로필(?: 사진| 이미지| 보기)?$/;
/** Labels of an order form, and other words that start a line but name nobody. */
const FIELD_LABEL =
  /^(?:이름|성함|닉네임|주문자?|주문 ?내[용역]|메뉴|품목|수량|주소|배[달송]지?|픽업|수령|(?:픽업|배달|수령) ?(?:시간|방법|주소)|시간|연락처|전화(?:번호)?|메모|요청 ?사항|비고|(?:공동)?현관|비번|비밀번호|입금자?|결제|추가|name|order|address|phone|note|pickup|delivery|https?)$/i;
const SENTENCE = /(?:[세게께어아해네려나까이개]요|니다)(?![가-힣])|\?/;
const NAME_AND_TIMESTAMP =
  /^(?!\d{4}년)(.{1,40}?) (?:· )?(\d{1,2}(?:분|시간|일) 전|방금 전|(?:어제|(?:\d{4}년 )?\d{1,2}월 \d{1,2}일) 오[전후] \d{1,2}:\d\d)$/;
const NAMED_LINE = /^([^:]{1,40}?) ?: ?(.+)$/;

export function isProfileLine(line: string): boolean {
  return PROFILE_LINE.test(line);
}

export function readControlLine(line: string, now: Date): ControlLine | null {
  if (line.length > MAX_CONTROL_LINE_LENGTH) return null;
  const withoutTimestamp = line.replace(TIMESTAMP, '');
  const remainder = withoutTimestamp.replace(BUTTON, '');
  if (!/^[ ·•ㆍ|,()-]*$/.test(remainder)) return null;
  const hasTimestamp = withoutTimestamp !== line && UNAMBIGUOUS_TIMESTAMP.test(line);
  const hasButtons = remainder !== withoutTimestamp;
  return hasTimestamp || hasButtons ? { sentAt: hasTimestamp ? parseSentAt(line, now) : null, hasButtons } : null;
}

function tokenizeLine(text: string, index: MenuIndex): Token[] {
  return tokenizeMessage(normalizeWithOffsets(text).text, index);
}

/** Returns true when `text` has a dish or a quantity, as opposed to a nickname such as "두부맘 4172". */
export function hasOrderContent(text: string, index: MenuIndex): boolean {
  const tokens = tokenizeLine(text, index);
  return tokens.some((token, tokenIndex) => {
    if (isQuantity(token)) return token.unit !== '';
    return isDish(token) && (token.match === 'exact' || token.match === 'number' || isQuantity(tokens[tokenIndex + 1]));
  });
}

/** Returns true when `text` can be a nickname: it is short, and neither a sentence nor a part of an order. */
export function isSenderName(text: string, index: MenuIndex): boolean {
  if (text === '' || text.length > LIMITS.nameLength || text.includes(':')) return false;
  return !FIELD_LABEL.test(text) && !SENTENCE.test(text) && !hasLineMarker(text) && !hasOrderContent(text, index);
}

/** Before a colon, "행복하세요" and "잡채 사랑" are nicknames, whereas "주문할게요" and "잡채 2개" belong to an order. */
function isPhraseNickname(text: string, index: MenuIndex): boolean {
  if (FIELD_LABEL.test(text) || hasLineMarker(text)) return false;
  const line = { tokens: tokenizeLine(text, index) };
  return hasToken(line, 'word', 'courtesy', 'feedback') && !hasToken(line, 'request', 'quantity');
}

/** Splits "도담맘 3시간 전" into a name line and a timestamp line. Any other line is returned as it is. */
export function splitNameAndTimestamp(line: string, index: MenuIndex): string[] {
  const [, name, timestamp] = NAME_AND_TIMESTAMP.exec(line) ?? [];
  return name && timestamp && name.replace(BUTTON, '') === name && isSenderName(name, index)
    ? [name, timestamp]
    : [line];
}

/** Reads "이름: 내용", but not "주소: 107동", "멸치: 2개" or "픽업 6:30". */
export function readNamedLine(line: string, index: MenuIndex): { sender: string; text: string } | null {
  const [, sender, text] = NAMED_LINE.exec(line.replace('：', ':')) ?? [];
  if (!sender || !text || text.startsWith('//') || /^[^:]*\d:\d\d/.test(line) || /^\d{1,2} ?[개팩통]?$/.test(text))
    return null;
  return isSenderName(sender, index) || isPhraseNickname(sender, index) ? { sender, text } : null;
}
