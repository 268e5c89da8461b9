import type { Dish, MenuDayList } from '@chanjang/core';
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { fetchDishes, fetchMenuDays } from './api';

type MenuDaysQuery = UseInfiniteQueryOptions<MenuDayList, Error, InfiniteData<MenuDayList>, QueryKey, string | null>;

export function buildMenuDaysQuery(apiClient: AxiosInstance): MenuDaysQuery {
  return {
    queryKey: ['menuDays'],
    queryFn: ({ pageParam }) => fetchMenuDays(apiClient, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { topics: ['menus'], isPrefetched: true },
  };
}

export function buildDishesQuery(apiClient: AxiosInstance): UseQueryOptions<Dish[]> {
  return {
    queryKey: ['dishes'],
    queryFn: () => fetchDishes(apiClient),
    meta: { topics: ['menus'], isPrefetched: true },
  };
}
