import { isCounterSale } from '@chanjang/core';
import { useEffect, useEffectEvent } from 'react';

import { useSyncEngine } from '@/lib/sync/contexts';

import { useAnnounceOrders } from './useAnnounceOrders';

/** Announces the orders that customers and other devices create while the calling component is mounted. */
export function useNewOrderAlerts(): void {
  const { store } = useSyncEngine().puller;
  const announceOrders = useEffectEvent(useAnnounceOrders());

  useEffect(
    () =>
      store.subscribe(({ newOrders }, previousState) => {
        if (newOrders !== previousState.newOrders) announceOrders(newOrders.filter((order) => !isCounterSale(order)));
      }),
    [store],
  );
}
