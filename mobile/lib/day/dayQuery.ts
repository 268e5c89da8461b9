import type { DaySnapshot } from '@chanjang/core';
import type { QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { fetchDay } from './api';

export const DAYS_QUERY_KEY = ['day'];

/** A partial day lacks some of the server's data: it was never fetched, or it was too large to store whole. */
export type CachedDay = DaySnapshot & { isPartial?: boolean };

export function isDaySnapshot(data: unknown): data is CachedDay {
  return typeof data === 'object' && data !== null && 'menuDay' in data && 'sales' in data && 'orders' in data;
}

export function buildUncachedDay(date: string): CachedDay {
  return { date, menuDay: null, sales: [], orders: [], lastAppliedSequence: 0, isPartial: true };
}

export function getDayQueryKey(date: string): QueryKey {
  return [...DAYS_QUERY_KEY, date];
}

export function listCachedDays(queryClient: QueryClient): CachedDay[] {
  return queryClient.getQueriesData<CachedDay>({ queryKey: DAYS_QUERY_KEY }).flatMap(([, day]) => day ?? []);
}

/** Orders are only ever appended to a day, so structural sharing keeps the identity of each unchanged one. */
export function buildDayQuery(apiClient: AxiosInstance, date: string): UseQueryOptions<CachedDay> {
  return {
    queryKey: getDayQueryKey(date),
    queryFn: () => fetchDay(apiClient, date),
    meta: { topics: ['orders', 'menus'], date },
  };
}
