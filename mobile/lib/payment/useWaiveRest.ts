import { buildWaiverMutation, type Order } from '@chanjang/core';

import { useMembership } from '@/lib/auth/hooks';
import { useCreateAuthorship } from '@/lib/auth/useCreateAuthorship';
import { generateId } from '@/lib/id/generateIds';
import { useDispatchMutation } from '@/lib/sync/hooks';

/** Returns a function that waives what is outstanding on an order. */
export function useWaiveRest(): (order: Order) => void {
  const { store } = useMembership();
  const createAuthorship = useCreateAuthorship();
  const dispatchMutation = useDispatchMutation();

  return (order) => {
    dispatchMutation(buildWaiverMutation(order, { id: generateId(), locale: store.locale }, createAuthorship()));
  };
}
