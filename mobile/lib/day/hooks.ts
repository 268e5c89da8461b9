import { applyPendingMutations, type DaySnapshot } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { useApiClient } from '@/lib/api/useApiClient';
import { useIsOnline, useUnappliedMutations } from '@/lib/sync/hooks';

import { buildDayQuery, buildUncachedDay } from './dayQuery';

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
