import { calculateCashReceiptDue, type Order } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiClient } from '@/lib/api/useApiClient';
import { fetchAllOrders } from '@/lib/order/fetchAllOrders';
import { useReplicaBackedResult, type ReplicaBackedResult } from '@/lib/query/useReplicaBackedResult';
import { useDisplayedOrders, useReplica } from '@/lib/sync/replicaHooks';

const cashReceiptKeys = { dueOrders: () => ['cashReceipts'] as const };

/** Returns the orders with a receipt to issue or cancel, with the queue applied. Without the server, those of the replica. */
export function useCashReceiptOrders(): ReplicaBackedResult<Order[]> {
  const apiClient = useApiClient();
  const query = useQuery({
    queryKey: cashReceiptKeys.dueOrders(),
    queryFn: () => fetchAllOrders(apiClient, '/cash-receipts'),
    enabled: useIsFocused(),
    meta: { topics: ['orders'] },
  });
  const serverOrders = useDisplayedOrders(query.data).filter((order) => calculateCashReceiptDue(order) !== 0);
  const replicaOrders = useReplica(({ orders }) => orders.listBy('cashReceiptState', 'due'));

  return useReplicaBackedResult([...new Set([...serverOrders, ...replicaOrders])], query);
}
