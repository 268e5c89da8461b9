import { z } from 'zod';
import { addCalendarDays, toBusinessDate } from '../date/businessDate';
import { isSaleOnDate } from '../menu/schedule';
import type { Menu } from '../menu/schemas';
import { businessDateSchema } from '../validation/fields';

const WINDOW_DAY_COUNT = 14;
const MAX_OLDER_DATE_COUNT = 14;

/** The number of orders before the window that a device receives because money is outstanding or to refund. */
export const MAX_UNSETTLED_ORDER_COUNT = 2000;

export const offlineWindowSchema = z.object({
  fromDate: businessDateSchema.describe('This date and every later one'),
  olderDates: z.array(businessDateSchema).max(MAX_OLDER_DATE_COUNT).describe('Earlier dates that `date` has added'),
});
/** The business dates for which a device has every menu and order. */
export type OfflineWindow = z.infer<typeof offlineWindowSchema>;

/** Returns the window at `now`. The olderDates of previousWindow expire at midnight. */
export function advanceWindow(previousWindow: OfflineWindow | undefined, now: Date): OfflineWindow {
  const fromDate = addCalendarDays(toBusinessDate(now), -WINDOW_DAY_COUNT);
  // The window never moves back, since a device has evicted the earlier dates.
  return previousWindow && previousWindow.fromDate >= fromDate ? previousWindow : { fromDate, olderDates: [] };
}

export function addOlderDate({ fromDate, olderDates }: OfflineWindow, date: string): OfflineWindow {
  const otherDates = olderDates.filter((olderDate) => olderDate !== date);
  return { fromDate, olderDates: [...otherDates, date].slice(-MAX_OLDER_DATE_COUNT) };
}

export function isDateInWindow(date: string, { fromDate, olderDates }: OfflineWindow): boolean {
  return date >= fromDate || olderDates.includes(date);
}

export function isMenuInWindow(menu: Menu, window: OfflineWindow): boolean {
  if (menu.kind === 'day') return isDateInWindow(menu.date, window);
  return (
    [toBusinessDate(menu.endsAt), menu.fulfilmentDate].some((date) => date !== null && date >= window.fromDate) ||
    window.olderDates.some((date) => isSaleOnDate(menu, date))
  );
}
