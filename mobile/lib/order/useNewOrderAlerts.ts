import type { Mutation } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useApiClient } from '@/lib/api/useApiClient';
import { useSyncEngine } from '@/lib/sync/contexts';

import { createNewOrderReader } from './createNewOrderReader';
import { useAnnounceOrders } from './useAnnounceOrders';

/** An order's author cannot identify the device, since one user can be signed in on several. */
function useIsLocalOrder(): (orderId: string) => boolean {
  const queueStore = useSyncEngine().queue.store;
  const orderIdsRef = useRef(new Set<string>());

  useEffect(() => {
    function recordOrderIds({ pending }: { pending: Mutation[] }): void {
      for (const mutation of pending) {
        if (mutation.type === 'createOrder') orderIdsRef.current.add(mutation.expectedOrder.id);
      }
    }
    recordOrderIds(queueStore.getState());
    return queueStore.subscribe(recordOrderIds);
  }, [queueStore]);

  return (orderId) => orderIdsRef.current.has(orderId);
}

/** Announces the orders that customers and other devices create while the calling component is mounted. */
export function useNewOrderAlerts(): void {
  const apiClient = useApiClient();
  const [readNewOrders] = useState(() => createNewOrderReader(apiClient));
  const isLocalOrder = useIsLocalOrder();
  const announceOrders = useAnnounceOrders();

  // As a live query, the check runs after change events, while polling and after a failure, never twice at once.
  useQuery({
    queryKey: ['newOrderCheck'],
    queryFn: async () => {
      announceOrders((await readNewOrders()).filter((order) => !isLocalOrder(order.id)));
      return null;
    },
    refetchOnMount: 'always',
    notifyOnChangeProps: [],
    meta: { topics: ['orders'] },
  });
}
