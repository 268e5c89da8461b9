import { businessDateSchema } from '@chanjang/core';
import { useLocalSearchParams } from 'expo-router';

import { useSelectedDate } from './useSelectedDate';

/** Returns the route's `date` parameter, or the date selected on the tabs when it is missing or invalid. */
export function useDateParam(): string {
  const { date } = useLocalSearchParams();
  const [selectedDate] = useSelectedDate();
  return businessDateSchema.safeParse(date).data ?? selectedDate;
}
