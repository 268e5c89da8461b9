import { CUTOFF_PHRASE } from '../vocabulary/post';
import type { ParsedCutoff } from './postFormat';

const TIME =
  /(오전|아침|오후|저녁|밤)? ?(\d{1,2})(?:시(?: ?(반)| ?([0-5]?\d)분)?|:([0-5]\d)|(?= ?[ap]m))(?: ?([ap]m))?/i;
/** Shops write "2시" for 14:00. */
const LAST_IMPLIED_PM_HOUR = 7;
const WEEKDAYS = [
  /\(월\)|Mon,/,
  /\(화\)|Tue,/,
  /\(수\)|Wed,/,
  /\(목\)|Thu,/,
  /\(금\)|Fri,/,
  /\(토\)|Sat,/,
  /\(일\)|Sun,/,
];
/** Separates the topics of a line such as "11시 마감 / 배달비 2,000원". */
const TOPIC_SEPARATOR = / [/|] |(?<=[가-힣]), |\. /;

function parseTimeOfDay(text: string): string | null {
  const [, koreanPeriod, hourText, half, koreanMinute, minute, englishPeriod] = TIME.exec(text) ?? [];
  const hour = Number(hourText);
  if (!hourText || hour > 23) return null;
  const period = koreanPeriod ?? englishPeriod;
  const isAfternoon = period ? /오후|저녁|밤|pm/i.test(period) : hour >= 12 || hour <= LAST_IMPLIED_PM_HOUR;
  // "밤 12시" is the end of the day, not noon.
  if (period === '밤' && hour === 12) return '23:59';
  const parts = [(hour % 12) + (isAfternoon ? 12 : 0), half ? 30 : (koreanMinute ?? minute ?? 0)];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

function countDaysBefore(phrase: string, title: string): number {
  const [titleDay = -1, cutoffDay = -1] = [title, phrase].map((text) =>
    WEEKDAYS.findIndex((weekday) => weekday.test(text)),
  );
  if (titleDay !== -1 && cutoffDay !== -1) return (titleDay - cutoffDay + WEEKDAYS.length) % WEEKDAYS.length;
  return /전날|전일/.test(phrase) || (title.includes('내일') && /오늘|저녁|밤/.test(phrase)) ? 1 : 0;
}

/** Reads "주문 마감 오전 11시". `title` is the post's first line, and remainingText is what the line says besides. */
export function readCutoff(line: string, title: string): { cutoff: ParsedCutoff; remainingText: string } | null {
  const topics = line.split(TOPIC_SEPARATOR);
  const phrase = topics.find((topic) => CUTOFF_PHRASE.test(topic));
  const timeOfDay = phrase ? parseTimeOfDay(phrase) : null;
  if (!phrase || !timeOfDay) return null;
  const remainingText = topics.filter((topic) => topic !== phrase).join(' / ');
  return { cutoff: { timeOfDay, daysBefore: countDaysBefore(phrase, title) }, remainingText };
}
