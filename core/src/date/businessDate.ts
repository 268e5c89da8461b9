import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** Korea has no daylight saving time, so a fixed offset is exact and needs no time zone database. */
const KOREA_OFFSET_MS = 9 * millisecondsInHour;

function toKoreaIsoString(instant: Date | string): string {
  return new Date(new Date(instant).getTime() + KOREA_OFFSET_MS).toISOString();
}

/** Returns the calendar date in Korea as YYYY-MM-DD. */
export function toBusinessDate(instant: Date | string): string {
  return toKoreaIsoString(instant).slice(0, 10);
}

/** Returns the time of day in Korea as HH:mm. */
export function toTimeOfDay(instant: Date | string): string {
  return toKoreaIsoString(instant).slice(11, 16);
}

/** Returns the ISO 8601 timestamp of timeOfDay (HH:mm) in Korea on businessDate. */
export function toTimestamp(businessDate: string, timeOfDay: string): string {
  return new Date(`${businessDate}T${timeOfDay}:00+09:00`).toISOString();
}

/** Returns the ISO 8601 timestamp of the last millisecond of businessDate in Korea. */
export function toLastTimestamp(businessDate: string): string {
  return new Date(`${businessDate}T23:59:59.999+09:00`).toISOString();
}

export function addDaysToTimestamp(timestamp: string, dayCount: number): string {
  return new Date(Date.parse(timestamp) + dayCount * millisecondsInDay).toISOString();
}

/** Every calendar date is a business date: weekends are not skipped. */
export function addCalendarDays(businessDate: string, dayCount: number): string {
  return addDaysToTimestamp(businessDate, dayCount).slice(0, 10);
}

/** Negative when toDate precedes fromDate. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}
