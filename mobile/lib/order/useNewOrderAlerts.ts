import { isCounterSale } from '@chanjang/core';
import { useEffect, useEffectEvent } from 'react';

import { useSyncEngine } from '@/lib/sync/contexts';

import { useAnnounceOrders } from './useAnnounceOrders';

/** Announces new orders, and customers' changes and cancellations, while the calling component is mounted. */
export function useNewOrderAlerts(): void {
  const { store } = useSyncEngine().puller;
  const { announceNewOrders, announceCustomerUpdates } = useAnnounceOrders();
  const onNewOrders = useEffectEvent(announceNewOrders);
  const onCustomerUpdates = useEffectEvent(announceCustomerUpdates);

  useEffect(
    () =>
      store.subscribe(({ newOrders, customerUpdatedOrders }, previousState) => {
        if (newOrders !== previousState.newOrders) onNewOrders(newOrders.filter((order) => !isCounterSale(order)));
        // This toast comes last and so stays, because a cancelled order is easier to miss than a new one.
        if (customerUpdatedOrders !== previousState.customerUpdatedOrders) onCustomerUpdates(customerUpdatedOrders);
      }),
    [store],
  );
}
