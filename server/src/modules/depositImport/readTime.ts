import { addDaysToTimestamp, toBusinessDate } from '@chanjang/core';
import { millisecondsInSecond, secondsInDay } from 'date-fns/constants';
import type { DepositTime } from './bankRecord';

/** The year must come first, since 01/05/2027 has two readings. A weekday may follow. */
const SEPARATED_DATE = /^(20\d\d) ?[-./년] ?(\d\d?) ?[-./월] ?(\d\d?)[.일]?(?: ?\([가-힣]\)| [가-힣]요일)?/;
const COMPACT_DATE = /^(20\d\d)(\d\d)(\d\d)/;

/** 우체국 appends hundredths of a second without a separator. */
const SEPARATED_TIME = /^(\d\d?)[:시] ?(\d\d?)(?:[:분] ?(\d\d?)\.?\d*초?|분)?(?: ?\+09:?00)?$/;

/** Excel drops the leading zero of 090322. */
const COMPACT_TIME = /^(\d\d?)(\d\d)(\d\d)$/;

const DAY_PERIOD = /(?<morning>오전|am)|오후|pm/i;

/** A date or time cell that has lost its format shows Excel's count of days. These are the years 2009 to 2064. */
const SERIAL_DATE = /^[45]\d{4}(\.\d+)?$/;
const SERIAL_TIME = /^0\.\d+$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** Returns yyyy-MM-ddTHH:mm:ss. */
function formatSerial(serial: string): string {
  const elapsedMs = Math.round(Number(serial) * secondsInDay) * millisecondsInSecond;
  return new Date(SERIAL_EPOCH_MS + elapsedMs).toISOString().slice(0, -'.000Z'.length);
}

/** Returns the text for readTime. timeCell is empty if the file has no column for the time. */
export function joinDateAndTime(dateCell: string, timeCell: string): string {
  const date = SERIAL_DATE.test(dateCell) ? formatSerial(dateCell) : dateCell;
  const time = SERIAL_TIME.test(timeCell) ? formatSerial(timeCell).slice(-'HH:mm:ss'.length) : timeCell;
  // A spreadsheet can add midnight to a date whose time is in another column.
  return time ? `${date.replace(/[ T]0?0:00(:00)?$/, '')} ${time}` : date;
}

function padNumber(value: string | number = 0): string {
  return String(value).padStart(2, '0');
}

/** Returns HH:mm:ss, or null if `text` is not a time of day. */
function readTimeOfDay(text: string): string | null {
  const period = DAY_PERIOD.exec(text);
  const digits = text.replace(DAY_PERIOD, '').trim();
  const [, hour, minute, second] = SEPARATED_TIME.exec(digits) ?? COMPACT_TIME.exec(digits) ?? [];
  if (hour === undefined) return null;
  const hourOfDay = period ? (Number(hour) % 12) + (period.groups?.morning ? 0 : 12) : hour;
  return [hourOfDay, minute, second].map(padNumber).join(':');
}

/** A spreadsheet fills an unknown time of day, or unknown seconds, with zeros. */
function getPrecision(timeOfDay: string): DepositTime['timePrecision'] {
  if (timeOfDay === '00:00:00') return 'day';
  return timeOfDay.endsWith(':00') ? 'minute' : 'second';
}

/** Reads a date with an optional time of day, in Korea. Returns null unless all of `text` has one reading. */
export function readTime(text: string): DepositTime | null {
  const [dateText, ...dateParts] = SEPARATED_DATE.exec(text) ?? COMPACT_DATE.exec(text) ?? [];
  if (dateText === undefined) return null;
  const date = dateParts.map(padNumber).join('-');
  const timeOfDay = readTimeOfDay(text.slice(dateText.length).replace(/^[T ]+/, '') || '00:00');
  if (timeOfDay === null) return null;

  const instant = new Date(`${date}T${timeOfDay}+09:00`);
  // Date turns February 30 into a day of March.
  if (Number.isNaN(instant.getTime()) || toBusinessDate(instant) !== date) return null;
  return { depositedAt: instant.toISOString(), timePrecision: getPrecision(timeOfDay) };
}

/** Reads a time that may lack its year, as the latest such time up to a day after `now`. */
export function readRecentTime(text: string, now: string): DepositTime | null {
  const latestTime = addDaysToTimestamp(now, 1);
  const year = Number(toBusinessDate(latestTime).slice(0, 4));
  const times = [year, year - 1].map((candidateYear) => readTime(`${candidateYear}/${text}`));
  return readTime(text) ?? times.find((time) => time !== null && time.depositedAt <= latestTime) ?? null;
}
