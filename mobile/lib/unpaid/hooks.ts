import { buildUnpaidBalances, type Order, type UnpaidBalance } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useApiClient } from '@/lib/api/useApiClient';
import { fetchAllOrders } from '@/lib/order/fetchAllOrders';
import { useIsOnline, usePendingMutations } from '@/lib/sync/hooks';
import { compareOrders, getPaymentState } from '@/lib/sync/replica/entityTables';
import { useDisplayedOrders, useReplica } from '@/lib/sync/replicaHooks';
import { useReplicaBackedResult, type ReplicaBackedResult } from '@/lib/sync/useReplicaBackedResult';

import { fetchUnpaidBalances } from './api';
import { partitionByDueDate } from './partitionByDueDate';

const unpaidKeys = {
  balances: () => ['unpaid', 'balances'] as const,
  orders: (customerId: string | undefined) => ['unpaid', 'orders', customerId ?? null] as const,
};

type UnpaidBalances = { dueBalances: UnpaidBalance[]; futureBalances: UnpaidBalance[] };

/** The replica holds a limited number of old orders, so the server's sums are used whenever they are current. */
export function useUnpaidBalances(): ReplicaBackedResult<UnpaidBalances> {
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

  return useReplicaBackedResult(balances, query);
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
export function useUnpaidOrders(customerId: string | undefined): ReplicaBackedResult<Order[]> {
  const apiClient = useApiClient();
  const query = useQuery({
    queryKey: unpaidKeys.orders(customerId),
    queryFn: () => fetchAllOrders(apiClient, '/unpaid-orders', { customerId }),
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

  return useReplicaBackedResult(orders, query);
}
