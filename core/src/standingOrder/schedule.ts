import { addCalendarDays } from '../date/businessDate';
import { isPublicHoliday } from '../date/holidays';
import type { StandingOrder, StandingOrderStatus } from './schemas';

/** Returns 1 for Monday to 7 for Sunday. */
function getWeekday(businessDate: string): number {
  return new Date(businessDate).getUTCDay() || 7;
}

export function isScheduledOn({ weekdays, startsOn, endsOn }: StandingOrder, date: string): boolean {
  return startsOn <= date && date <= (endsOn ?? date) && weekdays.includes(getWeekday(date));
}

export function getSkipReason(standingOrder: StandingOrder, date: string): 'holiday' | 'skipped' | null {
  if (standingOrder.skipsHolidays && isPublicHoliday(date)) return 'holiday';
  return standingOrder.skippedDates.includes(date) ? 'skipped' : null;
}

export function isDueOn(standingOrder: StandingOrder, date: string): boolean {
  return standingOrder.status === 'active' && isScheduledOn(standingOrder, date) && !getSkipReason(standingOrder, date);
}

/** Returns the first `count` dates from fromDate on its weekdays, including those that are skipped. */
export function listScheduledDates(standingOrder: StandingOrder, fromDate: string, count: number): string[] {
  const firstDate = standingOrder.startsOn > fromDate ? standingOrder.startsOn : fromDate;
  return Array.from({ length: count * 7 }, (_, dayCount) => addCalendarDays(firstDate, dayCount))
    .filter((date) => isScheduledOn(standingOrder, date))
    .slice(0, count);
}

export function getEffectiveStatus({ status, endsOn }: StandingOrder, today: string): StandingOrderStatus {
  return endsOn !== null && endsOn < today ? 'ended' : status;
}

/** Returns the active and paused standing orders. */
export function omitEnded(standingOrders: StandingOrder[], today: string): StandingOrder[] {
  return standingOrders.filter((standingOrder) => getEffectiveStatus(standingOrder, today) !== 'ended');
}
