import { isDateInWindow, type ItemValues, type MenuDay } from '@chanjang/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useApiClient } from '@/lib/api/useApiClient';
import { useOfflineWindow, useReplica } from '@/lib/sync/replicaHooks';

import { fetchDishes, fetchMenuDays } from './api';

const menuKeys = {
  daysBefore: (date: string | null) => ['menus', 'daysBefore', date] as const,
  dishes: () => ['menus', 'dishes'] as const,
};

type MenuDaysResult = {
  /** Latest first. Undefined while neither the replica nor the server has supplied any. */
  data: MenuDay[] | undefined;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
  refetch: () => Promise<unknown>;
};

/** Returns the menu days of the offline window, earliest first. */
function useReplicaMenuDays(): MenuDay[] {
  return useReplica(
    useShallow(({ menus, hasDate }) =>
      menus
        .listBy('kind', 'day')
        .filter((menu) => menu.kind === 'day')
        .filter((menuDay) => hasDate(menuDay.date)),
    ),
  );
}

/** The menu days of the replica and, from the server, those before the offline window. */
export function useMenuDays(): MenuDaysResult {
  const apiClient = useApiClient();
  const window = useOfflineWindow();
  const replicaDays = useReplicaMenuDays();
  const fromDate = window?.fromDate ?? null;
  const {
    data: olderDays,
    isFetching,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: menuKeys.daysBefore(fromDate),
    queryFn: ({ pageParam }) => fetchMenuDays(apiClient, pageParam),
    initialPageParam: fromDate,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) =>
      pages.flatMap((page) => page.menuDays).filter(({ date }) => !window || !isDateInWindow(date, window)),
    meta: { topics: ['menus'] },
  });

  const menuDays = [...replicaDays, ...(olderDays ?? [])].sort((first, second) =>
    second.date.localeCompare(first.date),
  );
  const data = olderDays || menuDays.length > 0 ? menuDays : undefined;
  return { data, isFetching, hasNextPage, isFetchingNextPage, fetchNextPage, refetch };
}

/** Offline, only the dishes of the replica's menus. */
export function useDishes(): ItemValues[] {
  const apiClient = useApiClient();
  const replicaDays = useReplicaMenuDays();
  const { data: serverDishes } = useQuery({ queryKey: menuKeys.dishes(), queryFn: () => fetchDishes(apiClient) });

  return useMemo(() => {
    const recentDishes = replicaDays
      .flatMap((menuDay) => menuDay.items)
      .map(({ name, description, price, closingQty }) => ({ name, description, price, closingQty }));
    return [...new Map([...(serverDishes ?? []), ...recentDishes].map((dish) => [dish.name, dish])).values()];
  }, [replicaDays, serverDishes]);
}
