import type { Order } from '@chanjang/core';

import { useReplica } from '@/lib/sync/replicaHooks';

/** Returns the orders of any date that wait for confirmation, earliest business date first. */
export function useNewOrders(): Order[] {
  return useReplica(({ orders }) => orders.listBy('status', 'new'));
}
