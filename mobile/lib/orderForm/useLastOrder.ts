import type { Customer, Order } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/lib/api/useApiClient';
import { fetchCustomerOrders } from '@/lib/customer/api';
import { customerKeys } from '@/lib/customer/historyHooks';
import { useReplica } from '@/lib/sync/replicaHooks';

import { findLastOrder } from './lastOrder';

/** More than one, because the latest orders can be cancelled. */
const RECENT_ORDER_COUNT = 5;

/** Returns the customer's latest non-cancelled order. Offline, it is found only if the replica has it. */
export function useLastOrder({ id: customerId, lastOrderAt }: Customer): Order | undefined {
  const apiClient = useApiClient();
  const replicaOrder = useReplica(({ orders }) => findLastOrder(orders.listBy('customerId', customerId), customerId));
  const isInReplica = lastOrderAt === null || replicaOrder?.createdAt === lastOrderAt;
  const { data: recentOrders = [] } = useQuery({
    queryKey: customerKeys.recentOrders(customerId),
    queryFn: async () => (await fetchCustomerOrders(apiClient, customerId, { limit: RECENT_ORDER_COUNT })).orders,
    enabled: !isInReplica,
  });

  return isInReplica ? replicaOrder : findLastOrder(recentOrders, customerId);
}
