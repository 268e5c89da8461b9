import { buildStatusMutations, type Order, type OrderStatus } from '@chanjang/core';
import { useCallback } from 'react';

import { getCurrentTime } from '@/lib/clock/serverClock';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useSyncEngine } from '@/lib/sync/contexts';
import { useDispatchMutation } from '@/lib/sync/hooks';
import { useStoreWhileFocused } from '@/lib/sync/useStoreWhileFocused';

import { getMutationOrderId } from './orderList';

export type ChangeOrderStatus = (order: Order, status: OrderStatus) => void;

/**
 * The returned function has a stable identity, so memoized rows can receive it. It ignores the second tap of a double
 * tap, which lands on the next row when the first has left a filtered list.
 */
export function useChangeOrderStatus(): ChangeOrderStatus {
  const dispatchMutation = useDispatchMutation();
  const guardDoubleTap = useDoubleTapGuard();
  return useCallback(
    (order, status) =>
      guardDoubleTap(() => dispatchMutation(buildStatusMutations(order, status, getCurrentTime().toISOString()))),
    [dispatchMutation, guardDoubleTap],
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
