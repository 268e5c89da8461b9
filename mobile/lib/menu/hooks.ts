import type { Dish, MenuDay } from '@chanjang/core';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/lib/api/useApiClient';

import { buildDishesQuery, buildMenuDaysQuery } from './queries';

/** The store's menu days, latest first. The key has no date, so one cached list serves any target date offline. */
export function useMenuDays(): UseInfiniteQueryResult<MenuDay[]> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...buildMenuDaysQuery(client),
    select: ({ pages }) => pages.flatMap((page) => page.menuDays),
  });
}

/** Empty until loaded, and after a failure: the item form works without suggestions. */
export function useDishes(): Dish[] {
  const client = useApiClient();
  const query = useQuery(buildDishesQuery(client));
  return query.data ?? [];
}
