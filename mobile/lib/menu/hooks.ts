import type { Dish, MenuDay } from '@chanjang/core';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/lib/api/useApiClient';

import { buildDishesQuery, buildMenuDaysQuery } from './queries';

/** The store's menu days, latest first. The key has no date, so one cached list serves any target date offline. */
export function useMenuDays(): UseInfiniteQueryResult<MenuDay[]> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    ...buildMenuDaysQuery(apiClient),
    select: ({ pages }) => pages.flatMap((page) => page.menuDays),
  });
}

/** Empty until loaded, and after a failure: the item form works without suggestions. */
export function useDishes(): Dish[] {
  const apiClient = useApiClient();
  const query = useQuery(buildDishesQuery(apiClient));
  return query.data ?? [];
}
