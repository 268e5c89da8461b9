import { calculateCashReceiptDue } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiClient } from '@/lib/api/useApiClient';
import { fetchAllOrders } from '@/lib/order/fetchAllOrders';
import { useDisplayedOrders, useReplica } from '@/lib/sync/replicaHooks';
import { useReplicaBackedResult, type ReplicaBackedResult } from '@/lib/sync/useReplicaBackedResult';

import type { ReceiptEntry } from './receiptEntries';

const cashReceiptKeys = { dueOrders: () => ['cashReceipts'] as const };

/** Returns the orders with a receipt to issue or cancel, with the queue applied. Without the server, those of the replica. */
export function useDueReceiptEntries(): ReplicaBackedResult<ReceiptEntry[]> {
  const apiClient = useApiClient();
  const query = useQuery({
    queryKey: cashReceiptKeys.dueOrders(),
    queryFn: () => fetchAllOrders(apiClient, '/cash-receipts'),
    enabled: useIsFocused(),
    meta: { topics: ['orders'] },
  });
  const serverOrders = useDisplayedOrders(query.data).filter((order) => calculateCashReceiptDue(order) !== 0);
  const replicaOrders = useReplica(({ orders }) => orders.listBy('cashReceiptState', 'due'));
  const orders = [...new Set([...serverOrders, ...replicaOrders])];
  const entries = orders.map((order) => ({ order, undoAmount: order.cashReceiptAmount }));

  return useReplicaBackedResult(entries, query);
}
