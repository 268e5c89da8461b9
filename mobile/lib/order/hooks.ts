import { buildStatusMutations, type Order, type OrderStatus } from '@chanjang/core';
import { useCallback } from 'react';

import { getCurrentTime } from '@/lib/clock/serverClock';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useSyncEngine } from '@/lib/sync/contexts';
import { useDispatchUndoable } from '@/lib/sync/hooks';
import { useStoreWhileFocused } from '@/lib/sync/useStoreWhileFocused';

import { getMutationOrderId } from './orderList';

export type ChangeOrderStatus = (orders: Order[], status: OrderStatus) => void;

/**
 * A status never moves back, so a tap in a list is sent only after an undo period, for which the list shows UndoBar. The
 * returned function has a stable identity, so memoized rows can receive it.
 */
export function useUndoableStatusChange(): ChangeOrderStatus {
  const dispatchUndoable = useDispatchUndoable();
  const guardDoubleTap = useDoubleTapGuard();
  return useCallback(
    (orders, status) => {
      const at = getCurrentTime().toISOString();
      void guardDoubleTap(() => dispatchUndoable(orders.flatMap((order) => buildStatusMutations(order, status, at))));
    },
    [dispatchUndoable, guardDoubleTap],
  );
}

/** Whether the order has a pending mutation, or exists only as a rejected one. */
export function useIsOrderPending(orderId: string): boolean {
  return useStoreWhileFocused(
    useSyncEngine().queue.store,
    ({ pending, rejected }) =>
      pending.some((mutation) => getMutationOrderId(mutation) === orderId) ||
      rejected.some(({ mutation }) => mutation.type === 'createOrder' && mutation.body.id === orderId),
  );
}
