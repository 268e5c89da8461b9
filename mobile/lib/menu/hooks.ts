import { isDateInWindow, type MenuDay } from '@chanjang/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { useApiClient } from '@/lib/api/useApiClient';
import { useOfflineWindow, useReplica } from '@/lib/sync/replicaHooks';

import { fetchMenuDays } from './api';

const menuKeys = {
  daysBefore: (date: string | null) => ['menus', 'daysBefore', date] as const,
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
