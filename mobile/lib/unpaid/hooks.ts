import type { Order, UnpaidBalanceList } from '@chanjang/core';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useApiClient } from '@/lib/api/useApiClient';
import { compareOrders, getPaymentState } from '@/lib/sync/replica/entityTables';
import { useDisplayedOrders, useReplica } from '@/lib/sync/replicaHooks';

import { fetchUnpaidBalances, fetchUnpaidOrders } from './api';

const unpaidKeys = {
  balances: () => ['unpaid', 'balances'] as const,
  orders: (customerId: string | undefined) => ['unpaid', 'orders', customerId ?? null] as const,
};

type UnpaidOrdersResult = Pick<UseQueryResult, 'isFetching' | 'error' | 'dataUpdatedAt' | 'refetch'> & {
  data: Order[] | undefined;
};

export function useUnpaidBalances(): UseInfiniteQueryResult<InfiniteData<UnpaidBalanceList>> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: unpaidKeys.balances(),
    queryFn: ({ pageParam }) => fetchUnpaidBalances(apiClient, pageParam),
    initialPageParam: '0',
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused(),
    meta: { topics: ['orders'] },
  });
}

function isUnpaidOrderOf(order: Order, customerId: string | undefined): boolean {
  return order.customerId === (customerId ?? null) && getPaymentState(order) === 'outstanding';
}

/** Returns the unpaid orders with the queue applied, oldest first. Without the server, those of the replica. */
export function useUnpaidOrders(customerId: string | undefined): UnpaidOrdersResult {
  const apiClient = useApiClient();
  const { data, isFetched, isFetching, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: unpaidKeys.orders(customerId),
    queryFn: () => fetchUnpaidOrders(apiClient, customerId),
    enabled: useIsFocused(),
    meta: { topics: ['orders'] },
  });
  const serverOrders = useDisplayedOrders(data);
  const replicaOrders = useReplica(
    useShallow(({ orders }) =>
      orders.listBy('paymentState', 'outstanding').filter((order) => isUnpaidOrderOf(order, customerId)),
    ),
  );
  const orders = useMemo(
    () =>
      [...new Set([...serverOrders, ...replicaOrders])]
        .filter((order) => isUnpaidOrderOf(order, customerId))
        .sort(compareOrders),
    [serverOrders, replicaOrders, customerId],
  );

  const isAvailable = data !== undefined || (isFetched && orders.length > 0);
  return { data: isAvailable ? orders : undefined, isFetching, error, dataUpdatedAt, refetch };
}
