import {
  addCalendarDays,
  getOrderingState,
  isSaleOnDate,
  toBusinessDate,
  type MenuDay,
  type Sale,
} from '@chanjang/core';
import { InfiniteQueryObserver, type QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { millisecondsInHour } from 'date-fns/constants';

import { buildDayQuery } from '@/lib/day/dayQuery';
import { buildDishesQuery, buildMenuDaysQuery } from '@/lib/menu/queries';
import { buildSaleQuery, buildSalesQuery } from '@/lib/sale/queries';
import type { ConnectionStore } from '@/store/connectionStore';

import type { Clock } from './clock';

const PREFETCH_INTERVAL_MS = 15_000;
/** Today and the next three dates are fetched even without a menu: a Friday's cache then covers Monday. */
const UNCONDITIONAL_DATE_COUNT = 4;
const MAX_DATE_COUNT = 14;

type PrefetchOptions = {
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  connectionStore: ConnectionStore;
  clock: Clock;
};

function listDatesToPrefetch(today: string, menuDays: MenuDay[], sales: Sale[]): string[] {
  return Array.from({ length: MAX_DATE_COUNT }, (_, index) => addCalendarDays(today, index)).filter(
    (date, index) =>
      index < UNCONDITIONAL_DATE_COUNT ||
      menuDays.some((menuDay) => menuDay.date === date) ||
      sales.some((sale) => isSaleOnDate(sale, date)),
  );
}

/** Fetches pages until they include a menu before `today`, which is the usual source of a copy. */
async function fetchRecentMenuDays(
  { apiClient, queryClient }: PrefetchOptions,
  today: string,
  staleTime: number,
): Promise<MenuDay[]> {
  const query = buildMenuDaysQuery(apiClient);
  await queryClient.infiniteQuery({ ...query, staleTime });
  let result = new InfiniteQueryObserver(queryClient, query).getCurrentResult();
  const listMenuDays = (): MenuDay[] => result.data?.pages.flatMap(({ menuDays }) => menuDays) ?? [];

  while (result.hasNextPage && listMenuDays().every(({ date }) => date >= today)) {
    result = await result.fetchNextPage({ cancelRefetch: false, throwOnError: true });
  }
  return listMenuDays();
}

/** Keeps what an offline start needs in the cache, whether or not a screen shows it. Returns the stop function. */
export function startPrefetching(options: PrefetchOptions): () => void {
  const { apiClient, queryClient, connectionStore, clock } = options;
  let isStopped = false;
  let cancelTimer = clock.startTimer(prefetchPeriodically, PREFETCH_INTERVAL_MS);

  /** Requests only the queries that are missing, invalidated or older than staleTime. */
  async function fetchOfflineData(staleTime: number): Promise<void> {
    const today = toBusinessDate(clock.now());
    const [menuDays, { pages }] = await Promise.all([
      fetchRecentMenuDays(options, today, staleTime),
      queryClient.query({ ...buildSalesQuery(apiClient, 1), staleTime }),
    ]);
    if (isStopped) return;

    const sales = pages.flatMap((page) => page.sales);
    const openSales = sales.filter((sale) => ['open', 'scheduled'].includes(getOrderingState(sale, clock.now())));
    const dates = listDatesToPrefetch(today, menuDays, sales);
    await Promise.all([
      ...dates.map((date) => queryClient.query({ ...buildDayQuery(apiClient, date), staleTime })),
      ...openSales.map(({ id }) => queryClient.query({ ...buildSaleQuery(apiClient, id), staleTime })),
      queryClient.query({ ...buildDishesQuery(apiClient), staleTime }),
    ]);
  }

  function prefetchOfflineData(staleTime: number): void {
    // A query that failed is still stale, so the next call fetches it.
    fetchOfflineData(staleTime).catch(() => undefined);
  }

  function prefetchPeriodically(): void {
    if (connectionStore.getState().isOnline) prefetchOfflineData(millisecondsInHour);
    cancelTimer = clock.startTimer(prefetchPeriodically, PREFETCH_INTERVAL_MS);
  }

  // No event reports what changed while the app was in the background.
  prefetchOfflineData(0);
  return () => {
    isStopped = true;
    cancelTimer();
  };
}
