import { addBusinessDays, applyPendingMutations, toBusinessDate, toTimestamp, type DaySnapshot } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { use, useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useApiClient } from '@/lib/api/useApiClient';
import { useIsOnline, useUnappliedMutations } from '@/lib/sync/hooks';

import { buildDayQuery, buildUncachedDay } from './dayQuery';
import { SelectedDateContext } from './SelectedDateContext';

type DayResult = {
  /** With pending mutations applied. Offline, a date that was never fetched has only those. */
  day: DaySnapshot | undefined;
  isLoading: boolean;
  isFetching: boolean;
  /** The error of the last fetch. `day` still holds cached data, if there is any. */
  error: Error | null;
  refetch: () => Promise<unknown>;
};

export function useDay(date: string): DayResult {
  const isFocused = useIsFocused();
  const { data, isLoading, isFetching, error, refetch } = useQuery({
    ...buildDayQuery(useApiClient(), date),
    // The day of an unfocused screen stays current for offline use, without re-rendering that screen.
    notifyOnChangeProps: isFocused ? undefined : [],
  });
  const mutations = useUnappliedMutations(data?.lastAppliedSequence ?? 0);
  const isOnline = useIsOnline();

  // The date stays usable from reconnection until its first response, so an open form is not unmounted.
  const [uncachedDate, setUncachedDate] = useState<string | null>(null);
  if (!data && !isOnline && uncachedDate !== date) setUncachedDate(date);

  const day = useMemo(() => {
    const snapshot = data ?? (uncachedDate === date ? buildUncachedDay(date) : undefined);
    return snapshot && applyPendingMutations(snapshot, mutations);
  }, [data, date, mutations, uncachedDate]);

  return { day, isLoading: isLoading && !day, isFetching, error, refetch };
}

/** Whether the device has all of the date's data, as of its last fetch. */
export function useIsDayCached(date: string): boolean {
  const { data } = useQuery({ ...buildDayQuery(useApiClient(), date), enabled: false });
  return data !== undefined && !data.isPartial;
}

function getToday(): string {
  return toBusinessDate(new Date());
}

function subscribeToMidnight(onMidnight: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleCheck(): void {
    const nextMidnight = toTimestamp(addBusinessDays(getToday(), 1), '00:00');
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

/** Returns the date that the tabs share. While it is today, it moves on at midnight. */
export function useSelectedDate(): [date: string, setDate: (date: string) => void] {
  const today = useToday();
  const selection = use(SelectedDateContext);
  if (!selection) throw new Error('useSelectedDate must be called below DataProvider.');
  const [selectedDate, setSelectedDate] = selection;
  const setDate = useCallback((date: string) => setSelectedDate(date === getToday() ? null : date), [setSelectedDate]);

  return [selectedDate ?? today, setDate];
}
