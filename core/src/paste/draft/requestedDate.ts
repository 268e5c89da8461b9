import { addCalendarDays } from '../../date/businessDate';
import { DAYS_PER_WEEK } from '../../date/weekDates';
import type { ParsedOrder } from '../order/types';
import { DAY } from '../vocabulary/details';

const DAYS = new RegExp(DAY, 'g');
const DAYS_IN_MEMO = new RegExp(`(?:${DAY.source})[은도에이요]{0,2}[ /]*`, 'gi');
/** Monday first, as in 다음 주. */
const WEEKDAYS = [
  /월[요욜]|mon/,
  /화[요욜]|tues/,
  /수[요욜]|wednes/,
  /목[요욜]|thurs/,
  /금[요욜]|fri/,
  /토[요욜]|satur/,
  /일[요욜]|sun/,
];
/** "15일" is searched for within this many days. */
const MAX_DAYS_AHEAD = 62;

function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

function findCalendarDate(phrase: string, sentDate: string): string | null {
  const [, month, day] = /^(?:(\d+)[월/] ?)?(\d+)/.exec(phrase) ?? [];
  if (!day) return null;
  const suffix = [month, day].flatMap((part) => (part ? `-${part.padStart(2, '0')}` : [])).join('');
  const dates = Array.from({ length: MAX_DAYS_AHEAD }, (_value, dayCount) => addCalendarDays(sentDate, dayCount));
  return dates.find((date) => date.endsWith(suffix)) ?? null;
}

function resolveDayPhrase(phrase: string, sentDate: string): string | null {
  if (phrase.endsWith('모레')) return addCalendarDays(sentDate, 2);
  if (/내일|낼|명일|tomorrow/.test(phrase)) return addCalendarDays(sentDate, 1);
  const weekdayIndex = WEEKDAYS.findIndex((weekday) => weekday.test(phrase));
  if (weekdayIndex === -1) return findCalendarDate(phrase, sentDate);
  const daysToNextWeek = weekdayIndex - getWeekdayIndex(sentDate) + DAYS_PER_WEEK;
  return addCalendarDays(sentDate, /^(?:다음|담)/.test(phrase) ? daysToNextWeek : daysToNextWeek % DAYS_PER_WEEK);
}

/** Returns the date that "내일", "금요일" or "15일" means on sentDate, or null unless `text` names exactly one date. */
export function findRequestedDate(text: string, sentDate: string): string | null {
  const phrases = new Set(text.toLowerCase().match(DAYS));
  const [date = null, ...otherDates] = new Set([...phrases].map((phrase) => resolveDayPhrase(phrase, sentDate)));
  return otherDates.length === 0 ? date : null;
}

/** Returns parsedOrder for the menu of the day that it names. On that day's slip, "내일" would mean the next one. */
export function omitRequestedDay(parsedOrder: ParsedOrder): ParsedOrder {
  const issues = parsedOrder.issues.filter(({ reason }) => reason !== 'otherDay');
  const memo = parsedOrder.memo?.replace(DAYS_IN_MEMO, '').replace(/ \/ $/, '') || null;
  return { ...parsedOrder, issues, needsReview: issues.length > 0, memo };
}
