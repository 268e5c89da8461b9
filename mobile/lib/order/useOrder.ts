import type { DaySnapshot, Order } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/errors';
import { useApiClient } from '@/lib/api/useApiClient';
import { useDay } from '@/lib/day/hooks';

import { fetchOrder } from './api';

type OrderResult = {
  order: Order | undefined;
  day: DaySnapshot | undefined;
  isFetching: boolean;
  isNotFound: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

function findOrder(day: DaySnapshot | undefined, orderId: string): Order | undefined {
  return day?.orders.find((order) => order.id === orderId);
}

/** Reads an order from its day, with pending mutations. If expectedDate lacks it, the server supplies its date. */
export function useOrder(orderId: string, expectedDate: string): OrderResult {
  const apiClient = useApiClient();
  const expectedDay = useDay(expectedDate);
  const needsLookup = !expectedDay.isLoading && !findOrder(expectedDay.day, orderId);
  const dateLookup = useQuery({
    queryKey: ['orderDate', orderId],
    queryFn: async () => (await fetchOrder(apiClient, orderId)).businessDate,
    enabled: needsLookup,
    meta: { topics: [] },
  });
  const { day, isFetching, error, refetch } = useDay(dateLookup.data ?? expectedDate);

  return {
    order: findOrder(day, orderId),
    day,
    isFetching,
    isNotFound: dateLookup.error instanceof ApiError && [400, 404].includes(dateLookup.error.status),
    error: dateLookup.error ?? error,
    refetch: () => Promise.all([refetch(), needsLookup && dateLookup.refetch()]),
  };
}
