import type { Customer, Order } from '@chanjang/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApiClient } from '@/lib/api/useApiClient';
import { fetchCustomerOrders } from '@/lib/customer/api';
import { listCachedDays } from '@/lib/day/dayQuery';

import { findLastOrder } from './lastOrder';

/** More than one, because the latest orders can be cancelled. */
const RECENT_ORDER_COUNT = 5;

/** Returns the customer's latest non-cancelled order. Offline, it is found only if its day is on the device. */
export function useLastOrder({ id: customerId, lastOrderAt }: Customer): Order | undefined {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { data: recentOrders } = useQuery({
    queryKey: ['recentCustomerOrders', customerId],
    queryFn: async () => (await fetchCustomerOrders(apiClient, customerId, { limit: RECENT_ORDER_COUNT })).orders,
    // Each order has another customer, so keeping these would use up the storage budget of the cache.
    gcTime: 0,
  });

  return useMemo(() => {
    const cachedOrders = listCachedDays(queryClient)
      .flatMap((day) => day.orders)
      .filter(({ createdAt }) => createdAt === lastOrderAt);
    return findLastOrder(recentOrders ?? cachedOrders, customerId);
  }, [recentOrders, queryClient, customerId, lastOrderAt]);
}
