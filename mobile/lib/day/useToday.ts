import { addCalendarDays, toBusinessDate, toTimestamp } from '@chanjang/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function getToday(): string {
  return toBusinessDate(new Date());
}

function subscribeToMidnight(onMidnight: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleCheck(): void {
    const nextMidnight = toTimestamp(addCalendarDays(getToday(), 1), '00:00');
    timer = setTimeout(checkDate, Date.parse(nextMidnight) - Date.now());
  }

  function checkDate(): void {
    clearTimeout(timer);
    scheduleCheck();
    onMidnight();
  }

  scheduleCheck();
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the current business date, which changes at midnight in Korea. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToMidnight, getToday);
}
