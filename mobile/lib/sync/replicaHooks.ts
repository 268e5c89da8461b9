import {
  applyQueuedMutation,
  createEntityReader,
  listReferencedIds,
  type OfflineWindow,
  type Order,
} from '@chanjang/core';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSyncEngine } from './contexts';
import type { SyncEngine } from './openSyncEngine';
import type { Replica } from './replica/createReplica';
import { useStoreWhileFocused } from './useStoreWhileFocused';

export type PullStatus = {
  /** True while the server is slow to answer a pull. */
  isFetching: boolean;
  /** Set while pulls fail. The replica still has the data of the last successful one. */
  error: Error | null;
  refetch: () => Promise<void>;
};

/**
 * Selects from the replica with the queue applied. The caller renders again when the result changes its identity, so
 * `selector` returns an entity, a list of a table or a primitive, or else is wrapped in useShallow.
 */
export function useReplica<Value>(selector: (replica: Replica) => Value): Value {
  const { replica } = useSyncEngine();
  return useStoreWhileFocused(replica.store, () => selector(replica));
}

/** Undefined until the device has any data. */
export function useOfflineWindow(): OfflineWindow | undefined {
  return useReplica(({ store }) => store.getState().checkpoint?.window);
}

/** With `date`, `refetch` also adds that date to the replica. */
export function usePullStatus(date?: string): PullStatus {
  const { store, pullChanges } = useSyncEngine().puller;
  return {
    isFetching: useStoreWhileFocused(store, (state) => state.isSlow),
    error: useStoreWhileFocused(store, (state) => state.error),
    refetch: useCallback(() => pullChanges(date), [pullChanges, date]),
  };
}

function getDisplayedOrder({ replica, queue }: SyncEngine, serverOrder: Order): Order {
  const replicaOrder = replica.orders.find(serverOrder.id);
  const store = replica.stores.find(serverOrder.storeId);
  if (replicaOrder || !store) return replicaOrder ?? serverOrder;

  const { overlay } = queue.store.getState();
  return overlay
    .filter((mutation) => listReferencedIds(mutation).includes(serverOrder.id))
    .reduce(
      (order, mutation) =>
        applyQueuedMutation(mutation, createEntityReader(store, { orders: [order] })).orders?.[0] ?? order,
      serverOrder,
    );
}

/** Returns the orders of a query as the device displays them, also those that are too old for the replica. */
export function useDisplayedOrders(serverOrders: Order[] = []): Order[] {
  const syncEngine = useSyncEngine();
  return useReplica(useShallow(() => serverOrders.map((order) => getDisplayedOrder(syncEngine, order))));
}
