import { use, useCallback } from 'react';

import { SelectedDateContext } from './SelectedDateContext';
import { getToday, useToday } from './useToday';

/** Returns the date that the tabs share. While it is today, it moves on at midnight. */
export function useSelectedDate(): [date: string, setDate: (date: string) => void] {
  const today = useToday();
  const selection = use(SelectedDateContext);
  if (!selection) throw new Error('useSelectedDate must be called below DataProvider.');
  const [selectedDate, setSelectedDate] = selection;
  const setDate = useCallback((date: string) => setSelectedDate(date === getToday() ? null : date), [setSelectedDate]);

  return [selectedDate ?? today, setDate];
}
