import type { LedgerEntry, MostOrderedItems, Order } from '@chanjang/core';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiClient } from '@/lib/api/useApiClient';

import { fetchCustomerOrders, fetchLedgerPage, fetchMostOrderedItems, type PageParams } from './api';

const PAGE_SIZE = 20;
const FIRST_PAGE: PageParams = { limit: PAGE_SIZE };

export const customerKeys = {
  orders: (customerId: string) => ['customers', customerId, 'orders'] as const,
  recentOrders: (customerId: string) => ['customers', customerId, 'recentOrders'] as const,
  ledger: (customerId: string) => ['customers', customerId, 'ledger'] as const,
  mostOrderedItems: (customerId: string) => ['customers', customerId, 'mostOrderedItems'] as const,
};

function getNextPageParam({ nextCursor }: { nextCursor: string | null }): PageParams | null {
  return nextCursor === null ? null : { limit: PAGE_SIZE, cursor: nextCursor };
}

export function useCustomerOrders(customerId: string): UseInfiniteQueryResult<Order[]> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: customerKeys.orders(customerId),
    queryFn: ({ pageParam }) => fetchCustomerOrders(apiClient, customerId, pageParam),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page) => getNextPageParam(page),
    select: ({ pages }) => pages.flatMap((page) => page.orders),
    enabled: useIsFocused(),
    meta: { topics: ['orders'] },
  });
}

export function useLedgerEntries(customerId: string): UseInfiniteQueryResult<LedgerEntry[]> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: customerKeys.ledger(customerId),
    queryFn: ({ pageParam }) => fetchLedgerPage(apiClient, customerId, pageParam),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page) => getNextPageParam(page),
    select: ({ pages }) => pages.flatMap((page) => page.entries),
    enabled: useIsFocused(),
    meta: { topics: ['customers'] },
  });
}

export function useMostOrderedItems(customerId: string): UseQueryResult<MostOrderedItems> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: customerKeys.mostOrderedItems(customerId),
    queryFn: () => fetchMostOrderedItems(apiClient, customerId),
    enabled: useIsFocused(),
    meta: { topics: ['orders'] },
  });
}
