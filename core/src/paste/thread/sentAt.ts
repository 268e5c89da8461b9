import { millisecondsInDay, millisecondsInHour, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { toBusinessDate } from '../../date/businessDate';
import { businessDateSchema } from '../../validation/fields';
import type { SentAt } from './types';

export const DATE = /(?:(\d{4})(?:년|[./-]) ?)?(\d{1,2})(?:월|[./-]) ?(\d{1,2})[일.]?/;
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const MONTH_NAME = `(?:${MONTH_NAMES.join('|')})[a-z]{0,6}`;
/** "January 8, 2027" or "8 Jan 2027". */
export const ENGLISH_DATE = new RegExp(`(?:${MONTH_NAME} \\d{1,2},|\\d{1,2} ${MONTH_NAME}) \\d{4}`);
export const TIME = /(?:(오전|오후|AM|PM) ?)?(\d{1,2}):(\d\d)(?::\d\d)?(?: ?(AM|PM))?/;
export const RELATIVE_TIME = /(\d{1,3}) ?(초|분|시간|일|주) ?전|방금(?: ?전)?|지금 막|조금 전|오늘|어제|그저께/;

const ELAPSED_MS: Record<string, number> = {
  분: millisecondsInMinute,
  시간: millisecondsInHour,
  일: millisecondsInDay,
  주: millisecondsInWeek,
  어제: millisecondsInDay,
  그저께: 2 * millisecondsInDay,
};

function padNumber(value: string | number): string {
  return String(value).padStart(2, '0');
}

/** A date without a year is the latest such date up to `now`. */
function parseDate(text: string, now: Date): string | null {
  const [, year, month, day] = DATE.exec(text) ?? [];
  if (!month || !day) return null;
  const monthAndDay = `${padNumber(month)}-${padNumber(day)}`;
  if (year) return `${year}-${monthAndDay}`;
  const today = toBusinessDate(now);
  const currentYear = Number(today.slice(0, 4));
  return `${monthAndDay <= today.slice(5) ? currentYear : currentYear - 1}-${monthAndDay}`;
}

function parseEnglishDate(text: string): string | null {
  const date = ENGLISH_DATE.exec(text)?.[0] ?? '';
  const [day, year] = date.match(/\d+/g) ?? [];
  if (!day || !year) return null;
  return `${year}-${padNumber(MONTH_NAMES.findIndex((name) => date.includes(name)) + 1)}-${padNumber(day)}`;
}

function parseRelativeDate(text: string, now: Date): string | null {
  const [phrase, count = '1', unit] = RELATIVE_TIME.exec(text) ?? [];
  if (!phrase) return null;
  return toBusinessDate(new Date(now.getTime() - Number(count) * (ELAPSED_MS[unit ?? phrase] ?? 0)));
}

function parseTime(text: string): string | null {
  const [, leadingPeriod, hour, minute, trailingPeriod] = TIME.exec(text) ?? [];
  if (!hour || !minute) return null;
  const period = leadingPeriod ?? trailingPeriod;
  if (!period) return `${padNumber(hour)}:${minute}`;
  const periodStartHour = period === '오후' || period === 'PM' ? 12 : 0;
  return `${padNumber((Number(hour) % 12) + periodStartHour)}:${minute}`;
}

export function parseSentAt(timestampText: string, now: Date): SentAt {
  const date =
    parseEnglishDate(timestampText) ?? parseDate(timestampText, now) ?? parseRelativeDate(timestampText, now);
  return {
    date: date !== null && businessDateSchema.safeParse(date).success ? date : null,
    time: parseTime(timestampText),
  };
}
