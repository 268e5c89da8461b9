import type { DaySnapshot, Order } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/errors';
import { useApiClient } from '@/lib/api/useApiClient';
import { useDay } from '@/lib/day/hooks';
import { useReplica } from '@/lib/sync/replicaHooks';

import { fetchOrder } from './api';

const orderKeys = { date: (orderId: string) => ['orders', orderId, 'date'] as const };

type OrderResult = {
  order: Order | undefined;
  day: DaySnapshot | undefined;
  isFetching: boolean;
  isNotFound: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

/** Reads an order from the replica. If expectedDate lacks it, the server supplies the date to add. */
export function useOrder(orderId: string, expectedDate: string): OrderResult {
  const apiClient = useApiClient();
  const order = useReplica(({ orders }) => orders.find(orderId));
  const { isLoading } = useDay(order?.businessDate ?? expectedDate);
  const needsLookup = !order && !isLoading;
  const dateLookup = useQuery({
    queryKey: orderKeys.date(orderId),
    queryFn: async () => (await fetchOrder(apiClient, orderId)).businessDate,
    enabled: needsLookup,
    meta: { topics: [] },
  });
  const { day, isFetching, error, refetch } = useDay(order?.businessDate ?? dateLookup.data ?? expectedDate);

  return {
    order,
    day,
    isFetching,
    isNotFound: dateLookup.error instanceof ApiError && [400, 404].includes(dateLookup.error.status),
    error: dateLookup.error ?? error,
    refetch: () => Promise.all([refetch(), needsLookup && dateLookup.refetch()]),
  };
}
