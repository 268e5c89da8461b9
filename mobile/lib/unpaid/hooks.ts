import {
  applyMutations,
  calculatePaymentBalance,
  selectUnappliedMutations,
  type Order,
  type UnpaidBalanceList,
  type UnpaidOrderList,
} from '@chanjang/core';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { useApiClient } from '@/lib/api/useApiClient';
import { useOverlayMutations } from '@/lib/sync/hooks';

import { fetchUnpaidBalances, fetchUnpaidOrders } from './api';

export function useUnpaidBalances(): UseInfiniteQueryResult<InfiniteData<UnpaidBalanceList>> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: ['unpaidBalances'],
    queryFn: ({ pageParam }) => fetchUnpaidBalances(apiClient, pageParam),
    initialPageParam: '0',
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused(),
    meta: { topics: ['orders'] },
  });
}

/** Returns the orders that are unpaid once pending mutations are applied, oldest first. */
export function useUnpaidOrders(customerId: string | undefined): UseQueryResult<Order[]> {
  const apiClient = useApiClient();
  const mutations = useOverlayMutations();
  const selectUnpaidOrders = useCallback(
    ({ orders, lastAppliedSequence }: UnpaidOrderList) =>
      applyMutations({ menus: [], orders }, selectUnappliedMutations(mutations, lastAppliedSequence))
        .orders.filter((order) => order.customerId === (customerId ?? null))
        .filter((order) => calculatePaymentBalance(order).amountOutstanding > 0)
        .sort((first, second) =>
          (first.businessDate + first.createdAt).localeCompare(second.businessDate + second.createdAt),
        ),
    [customerId, mutations],
  );

  return useQuery({
    queryKey: ['unpaidOrders', customerId ?? null],
    queryFn: () => fetchUnpaidOrders(apiClient, customerId),
    select: selectUnpaidOrders,
    enabled: useIsFocused(),
    meta: { topics: ['orders'] },
  });
}
