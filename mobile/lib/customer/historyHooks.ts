import type { LedgerEntry, MostOrderedItems, Order } from '@chanjang/core';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiClient } from '@/lib/api/useApiClient';

import { fetchCustomerOrders, fetchLedgerPage, fetchMostOrderedItems, type PageParams } from './api';

const PAGE_SIZE = 20;
const FIRST_PAGE: PageParams = { limit: PAGE_SIZE };

function getNextPageParam({ nextCursor }: { nextCursor: string | null }): PageParams | null {
  return nextCursor === null ? null : { limit: PAGE_SIZE, cursor: nextCursor };
}

export function useCustomerOrders(customerId: string): UseInfiniteQueryResult<Order[]> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: ['customer', customerId, 'orders'],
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
    queryKey: ['customer', customerId, 'ledger'],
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
    queryKey: ['customer', customerId, 'mostOrderedItems'],
    queryFn: () => fetchMostOrderedItems(apiClient, customerId),
    enabled: useIsFocused(),
    meta: { topics: ['orders'] },
  });
}
