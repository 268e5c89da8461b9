import { findFulfilments } from './fulfilment';
import { hasToken } from './tokens';
import type { Clause, Message } from './types';

/** The index of a word is its hour. */
const HOUR_WORDS = ['영', '한', '두', '세', '네', '다섯', '여섯', '일곱', '여덟', '아홉', '열', '열한', '열두'];
const CLOCK_TIME =
  /^(?:at |by |around )?(?<hour>\d{1,2}|[가-힣]{1,2}?)(?: ?시(?: ?(?<half>반)| ?(?<minute>[0-5]?\d) ?분)?|:(?<digits>[0-5]\d))?(?: ?(?<period>[ap]m))?$/;
/** Directly before a time. */
const PERIOD = /(오전|아침|새벽|오후|저녁|점심|낮|밤)에? ?$/;
/** Directly after a time that is only a bound, one of several, or one that the sender rules out. */
const INEXACT_ENDING = /^ ?(?:쯤|경)?에? ?(?:이?[전후]|넘|지나|부터|뒤|나 |[은는엔]|말고|아니|or\b|[~\d-])/;
const OTHER_ACTION = /입금|이체|송금|전화|연락|문자|없으면|부재/;
/** From this hour to the last ambiguous one, a shop may hand over food in the morning or in the evening. */
const FIRST_AMBIGUOUS_HOUR = 7;
const LAST_AMBIGUOUS_HOUR = 9;

/** "3시에 입금할게요" has no handover, and "2시까지 외출이라 배달해 주세요" has words that may give the time another meaning. */
function isHandoverClause({ text, leftovers }: Clause): boolean {
  return leftovers.length === 0 && findFulfilments(text).length > 0 && !OTHER_ACTION.test(text);
}

function resolveHour(hour: number, period: string | undefined): number | null {
  if (hour < 1 || hour > 23) return null;
  if (hour > 12) return hour;
  if (period && /오전|아침|새벽|am/.test(period)) return hour === 12 ? null : hour;
  if (hour === 12) return period === '밤' ? null : hour;
  if (hour < FIRST_AMBIGUOUS_HOUR || (period && /오후|저녁|밤|pm/.test(period))) return hour + 12;
  return hour > LAST_AMBIGUOUS_HOUR ? hour : null;
}

/** Whether the message names a time of handover, exact or not, which outdates an order's requestedTime. */
export function hasHandoverTime({ clauses }: Message): boolean {
  return clauses.some((clause) => hasToken(clause, 'time') && isHandoverClause(clause));
}

/** Returns the time of "6시에 찾으러 갈게요" as 'HH:mm', or null unless the message has one exact time of handover. */
export function findRequestedTime({ text, clauses }: Message): string | null {
  const times = clauses.flatMap((clause) =>
    clause.tokens.flatMap((token) => (token.type === 'time' ? { clause, token } : [])),
  );
  const [time] = times;
  if (!time || times.length > 1 || !isHandoverClause(time.clause)) return null;

  const { token } = time;
  const parts = CLOCK_TIME.exec(token.text)?.groups;
  if (!parts?.hour || INEXACT_ENDING.test(text.slice(token.end))) return null;

  const period = parts.period ?? PERIOD.exec(text.slice(0, token.start))?.[1];
  const hour = resolveHour(
    Number(parts.hour) || HOUR_WORDS.indexOf(parts.hour),
    parts.hour.startsWith('0') ? (period ?? 'am') : period,
  );
  const minute = parts.half ? 30 : (parts.minute ?? parts.digits ?? 0);
  return hour === null ? null : [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}
