import { addCalendarDays } from '../date/businessDate';
import type { DateRange } from './schemas';

export const RANGE_PRESETS = ['today', 'yesterday', 'last7Days', 'thisMonth', 'lastMonth'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

function getMonthToDate(date: string): DateRange {
  return { from: `${date.slice(0, 7)}-01`, to: date };
}

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return { from: addCalendarDays(today, -1), to: addCalendarDays(today, -1) };
    case 'last7Days':
      return { from: addCalendarDays(today, -6), to: today };
    case 'thisMonth':
      return getMonthToDate(today);
    case 'lastMonth':
      return getMonthToDate(addCalendarDays(getMonthToDate(today).from, -1));
  }
}
