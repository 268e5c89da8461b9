import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';

const HOLIDAY_DATES = new Set(Object.values(holidaysByYear).flatMap((holidays) => Object.keys(holidays)));

/** The gazette publishes a year's public holidays in the summer before it. */
export const LAST_HOLIDAY_YEAR = Math.max(...[...HOLIDAY_DATES].map(getYear));

function getYear(businessDate: string): number {
  return Number(businessDate.slice(0, 4));
}

export function hasHolidayData(businessDate: string): boolean {
  return getYear(businessDate) <= LAST_HOLIDAY_YEAR;
}

/** Includes substitute holidays and election days. Returns false after LAST_HOLIDAY_YEAR. */
export function isPublicHoliday(businessDate: string): boolean {
  return HOLIDAY_DATES.has(businessDate);
}
