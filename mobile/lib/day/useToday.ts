import { addCalendarDays, toBusinessDate, toTimestamp } from '@chanjang/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getCurrentTime, serverClock } from '@/lib/clock/serverClock';

export function getToday(): string {
  return toBusinessDate(getCurrentTime());
}

function subscribeToDate(onDateChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleCheck(): void {
    const nextMidnight = toTimestamp(addCalendarDays(getToday(), 1), '00:00');
    timer = setTimeout(checkDate, Date.parse(nextMidnight) - getCurrentTime().getTime());
  }

  function checkDate(): void {
    clearTimeout(timer);
    scheduleCheck();
    onDateChange();
  }

  scheduleCheck();
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener('change', checkDate);
  const unsubscribeFromClock = serverClock.store.subscribe(checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
    unsubscribeFromClock();
  };
}

/** Returns the server's business date, which changes at midnight in Korea. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, getToday);
}
