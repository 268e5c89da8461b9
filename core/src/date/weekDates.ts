import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays } from './businessDate';

export const DAYS_PER_WEEK = 7;

/** Returns Monday to Sunday of the week of businessDate. */
export function listWeekDates(businessDate: string): string[] {
  const monday = addCalendarDays(businessDate, 1 - getISODay(parseISO(businessDate)));
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addCalendarDays(monday, dayIndex));
}
