import type { Order } from '@chanjang/core';
import { useState } from 'react';

import { useSyncEngine } from '@/lib/sync/contexts';
import { useUndoPeriod } from '@/lib/sync/hooks';

/**
 * Returns `orders` or, during an undo period, the current versions of those that were listed before it, so that no row
 * moves between two taps. Another filterKey lists `orders` at once.
 */
export function useStationaryOrders(orders: Order[], filterKey: string): Order[] {
  const { replica } = useSyncEngine();
  const canUndo = useUndoPeriod().mutations.length > 0;
  const [listed, setListed] = useState({ orders, filterKey });

  if (canUndo && listed.filterKey === filterKey)
    return listed.orders.flatMap(({ id }) => replica.orders.find(id) ?? []);
  if (listed.orders !== orders) setListed({ orders, filterKey });
  return orders;
}
