import type { DaySnapshot } from '@chanjang/core';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { fetchDay } from './api';

/** Orders are only ever appended to a day, so structural sharing keeps the identity of each unchanged one. */
export function buildDayQuery(apiClient: AxiosInstance, date: string): UseQueryOptions<DaySnapshot> {
  return {
    queryKey: ['day', date],
    queryFn: () => fetchDay(apiClient, date),
    meta: { topics: ['orders', 'menus'], date },
  };
}
