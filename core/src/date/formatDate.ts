import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import type { Locale } from '../locale/locale';
import { countDaysBetween, toBusinessDate, toTimeOfDay } from './businessDate';

const DATE_FORMATS = {
  en: {
    datePattern: 'EEE, MMM d',
    distantDatePattern: 'MMM d, yyyy',
    timePattern: 'h:mm a',
    options: { locale: enUS },
  },
  ko: {
    datePattern: 'M월 d일 (EEE)',
    distantDatePattern: 'yyyy. M. d.',
    timePattern: 'a h:mm',
    options: { locale: ko },
  },
};

/** date-fns formats in the device's time zone. No zone has a daylight saving gap on this date. */
const TIME_REFERENCE_DATE = '2001-01-10';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** If today is given and businessDate is more than MAX_DAYS_WITHOUT_YEAR from it, the year replaces the weekday. */
export function formatBusinessDate(businessDate: string, locale: Locale, today = businessDate): string {
  const { datePattern, distantDatePattern, options } = DATE_FORMATS[locale];
  const isDistant = Math.abs(countDaysBetween(today, businessDate)) > MAX_DAYS_WITHOUT_YEAR;
  return format(parseISO(businessDate), isDistant ? distantDatePattern : datePattern, options);
}

export function formatWeekday(businessDate: string, locale: Locale): string {
  return format(parseISO(businessDate), 'EEE', DATE_FORMATS[locale].options);
}

/** timeOfDay is 'HH:mm'. */
export function formatTimeOfDay(timeOfDay: string, locale: Locale): string {
  const { timePattern, options } = DATE_FORMATS[locale];
  return format(parseISO(`${TIME_REFERENCE_DATE}T${timeOfDay}`), timePattern, options);
}

/** Formats the time of day in Korea. */
export function formatTime(timestamp: string, locale: Locale): string {
  return formatTimeOfDay(toTimeOfDay(timestamp), locale);
}

export function formatDateTime(timestamp: string, locale: Locale, today?: string): string {
  return `${formatBusinessDate(toBusinessDate(timestamp), locale, today)} ${formatTime(timestamp, locale)}`;
}
