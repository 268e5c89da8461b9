import {
  formatBusinessDate,
  formatDateTime,
  formatTime,
  formatTimeOfDay,
  formatWon,
  toBusinessDate,
} from '@chanjang/core';
import { useMemo } from 'react';

import { getCurrentTime } from '@/lib/clock/serverClock';

import { useLocale } from './useLocale';

export type Formatters = {
  formatWon: (amount: number) => string;
  formatBusinessDate: (businessDate: string) => string;
  formatTime: (timestamp: string) => string;
  formatTimeOfDay: (timeOfDay: string) => string;
  formatDateTime: (timestamp: string) => string;
};

/** Returns core's formatters bound to the current locale and date. Dates and times are in Korea time. */
export function useFormatters(): Formatters {
  const locale = useLocale();

  return useMemo<Formatters>(
    () => ({
      formatWon: (amount) => formatWon(amount, locale),
      formatBusinessDate: (businessDate) => formatBusinessDate(businessDate, locale, toBusinessDate(getCurrentTime())),
      formatTime: (timestamp) => formatTime(timestamp, locale),
      formatTimeOfDay: (timeOfDay) => formatTimeOfDay(timeOfDay, locale),
      formatDateTime: (timestamp) => formatDateTime(timestamp, locale, toBusinessDate(getCurrentTime())),
    }),
    [locale],
  );
}
