import type { DaySnapshot } from '@chanjang/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useIsOnline } from '@/lib/sync/hooks';
import { usePullStatus, useReplica, type PullStatus } from '@/lib/sync/replicaHooks';

import { selectDaySales, selectMenuDay } from './selectDay';

type DayResult = PullStatus & {
  /** With the queue applied. Offline, a date that the replica lacks has only what the device knows of it. */
  day: DaySnapshot | undefined;
  isLoading: boolean;
};

/** Whether the device has all of the date's data, as of its last pull. */
export function useIsDayCached(date: string): boolean {
  return useReplica((replica) => replica.hasDate(date));
}

/** Adds a date before the offline window to the replica. */
export function useDay(date: string): DayResult {
  const isCached = useIsDayCached(date);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { isFetching, error, refetch } = usePullStatus(date);
  const menuDay = useReplica((replica) => selectMenuDay(replica, date));
  const sales = useReplica(useShallow((replica) => selectDaySales(replica, date)));
  const orders = useReplica((replica) => replica.orders.listBy('businessDate', date));
  const day = useMemo(() => ({ date, menuDay, sales, orders }), [date, menuDay, sales, orders]);

  const needsPull = !isCached && isFocused && !error;
  useEffect(() => {
    if (needsPull) void refetch();
  }, [needsPull, refetch]);

  // A date stays displayed while it is pulled after a reconnection, so an open form is not unmounted.
  const [displayedDate, setDisplayedDate] = useState<string | null>(null);
  const isDisplayed = isCached || !isOnline || displayedDate === date;
  if (isDisplayed && displayedDate !== date) setDisplayedDate(date);

  return { day: isDisplayed ? day : undefined, isLoading: !isDisplayed && !error, isFetching, error, refetch };
}
