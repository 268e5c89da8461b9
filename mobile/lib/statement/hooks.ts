import { buildStatement, summarizeOrders, type DateRange, type Order, type Statement } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiClient } from '@/lib/api/useApiClient';
import { compareOrders } from '@/lib/sync/replica/entityTables';
import { useDisplayedOrders, useReplica } from '@/lib/sync/replicaHooks';
import { useUnpaidOrders } from '@/lib/unpaid/hooks';

import { fetchStatement } from './api';

const statementKeys = {
  range: (customerId: string, { from, to }: DateRange) => ['statement', customerId, from, to] as const,
};

type StatementResult = {
  statement: Statement | undefined;
  /** The orders behind statement.earlierOutstanding, oldest first. */
  earlierUnpaidOrders: Order[];
  isFetching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

/** Returns the server's statement with the queue applied, so that a payment which is not synced is not offered again. */
export function useStatement(customerId: string, range: DateRange, isEnabled: boolean): StatementResult {
  const apiClient = useApiClient();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: statementKeys.range(customerId, range),
    queryFn: () => fetchStatement(apiClient, customerId, range),
    enabled: isEnabled && isFocused,
    meta: { topics: ['orders'] },
  });
  const unpaidResult = useUnpaidOrders(customerId);
  const serverOrders = useDisplayedOrders(query.data?.orders);
  const replicaOrders = useReplica(({ orders }) => orders.listBy('customerId', customerId));

  const orders = [...new Set([...serverOrders, ...replicaOrders])]
    .filter(
      (order) => order.customerId === customerId && order.businessDate >= range.from && order.businessDate <= range.to,
    )
    .sort(compareOrders);
  const earlierUnpaidOrders = (unpaidResult.data ?? []).filter((order) => order.businessDate < range.from);
  // The replica alone can understate the earlier debt.
  const isComplete = query.data !== undefined && unpaidResult.isComplete;

  return {
    statement: isComplete ? buildStatement(orders, summarizeOrders(earlierUnpaidOrders).amountOutstanding) : undefined,
    earlierUnpaidOrders,
    isFetching: query.isFetching || unpaidResult.isFetching,
    error: query.error ?? unpaidResult.error,
    refetch: () => Promise.all([query.refetch(), unpaidResult.refetch()]),
  };
}
