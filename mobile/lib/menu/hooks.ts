import type { Dish, MenuDay } from '@chanjang/core';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/lib/api/useApiClient';

import { fetchDishes, fetchMenuDays } from './api';

const menuKeys = { menuDays: ['menuDays'], dishes: ['dishes'] } as const;

/** The store's menu days, latest first. The key has no date, so one cached list serves any target date offline. */
export function useMenuDays(): UseInfiniteQueryResult<MenuDay[]> {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: menuKeys.menuDays,
    queryFn: ({ pageParam }) => fetchMenuDays(client, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.menuDays),
    meta: { topics: ['menus'] },
  });
}

/** Empty until loaded, and after a failure: the item form works without suggestions. */
export function useDishes(): Dish[] {
  const client = useApiClient();
  const query = useQuery({
    queryKey: menuKeys.dishes,
    queryFn: () => fetchDishes(client),
    meta: { topics: ['menus'] },
  });
  return query.data ?? [];
}
