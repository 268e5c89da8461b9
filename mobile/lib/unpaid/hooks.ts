import { buildUnpaidBalances, type Order, type UnpaidBalance } from '@chanjang/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useApiClient } from '@/lib/api/useApiClient';
import { useIsOnline, usePendingMutations } from '@/lib/sync/hooks';
import { compareOrders, getPaymentState } from '@/lib/sync/replica/entityTables';
import { useDisplayedOrders, useOfflineWindow, useReplica } from '@/lib/sync/replicaHooks';

import { fetchUnpaidBalances, fetchUnpaidOrders } from './api';
import { partitionByDueDate } from './partitionByDueDate';

const unpaidKeys = {
  balances: () => ['unpaid', 'balances'] as const,
  orders: (customerId: string | undefined) => ['unpaid', 'orders', customerId ?? null] as const,
};

/** `data` is undefined until the device has any. `error` is null offline, where the replica answers. */
type UnpaidResult<Data> = Pick<UseQueryResult, 'isFetching' | 'error' | 'refetch'> & { data: Data | undefined };

type UnpaidBalances = { dueBalances: UnpaidBalance[]; futureBalances: UnpaidBalance[] };

function useUnpaidResult<Data>(data: Data, query: UseQueryResult): UnpaidResult<Data> {
  const hasReplica = useOfflineWindow() !== undefined;
  const isOnline = useIsOnline();
  const { isFetching, error, refetch } = query;
  return { data: hasReplica ? data : undefined, isFetching, error: hasReplica && !isOnline ? null : error, refetch };
}

/** The replica holds a limited number of old orders, so the server's sums are used whenever they are current. */
export function useUnpaidBalances(): UnpaidResult<UnpaidBalances> {
  const apiClient = useApiClient();
  const query = useQuery({
    queryKey: unpaidKeys.balances(),
    queryFn: () => fetchUnpaidBalances(apiClient),
    enabled: useIsFocused(),
    meta: { topics: ['orders'] },
  });
  const isOnline = useIsOnline();
  const isQueueEmpty = usePendingMutations().length === 0;
  const serverBalances = query.isSuccess && isOnline && isQueueEmpty ? query.data : undefined;
  const replicaOrders = useReplica(({ orders }) => orders.listBy('paymentState', 'outstanding'));
  const balances = useMemo(() => {
    const { dueOrders, futureOrders } = partitionByDueDate(replicaOrders);
    return {
      dueBalances: serverBalances ?? buildUnpaidBalances(dueOrders),
      futureBalances: buildUnpaidBalances(futureOrders),
    };
  }, [serverBalances, replicaOrders]);

  return useUnpaidResult(balances, query);
}

function isUnpaidOrderOf(order: Order, customerId: string | undefined): boolean {
  return order.customerId === (customerId ?? null) && getPaymentState(order) === 'outstanding';
}

/** Returns the replica's unpaid orders of customerId, or those that have no customer, oldest first. */
export function useReplicaUnpaidOrders(customerId: string | undefined): Order[] {
  return useReplica(
    useShallow(({ orders }) =>
      orders.listBy('paymentState', 'outstanding').filter((order) => isUnpaidOrderOf(order, customerId)),
    ),
  );
}

/** Returns the unpaid orders with the queue applied, oldest first. Without the server, those of the replica. */
export function useUnpaidOrders(customerId: string | undefined): UnpaidResult<Order[]> {
  const apiClient = useApiClient();
  const query = useQuery({
    queryKey: unpaidKeys.orders(customerId),
    queryFn: () => fetchUnpaidOrders(apiClient, customerId),
    enabled: useIsFocused(),
    meta: { topics: ['orders'] },
  });
  const serverOrders = useDisplayedOrders(query.data);
  const replicaOrders = useReplicaUnpaidOrders(customerId);
  const orders = useMemo(
    () =>
      [...new Set([...serverOrders, ...replicaOrders])]
        .filter((order) => isUnpaidOrderOf(order, customerId))
        .sort(compareOrders),
    [serverOrders, replicaOrders, customerId],
  );

  return useUnpaidResult(orders, query);
}
