import { buildWaiverMutation, type Order } from '@chanjang/core';

import { useMembership } from '@/lib/auth/hooks';
import { useCreateAuthorship } from '@/lib/auth/useCreateAuthorship';
import { generateId } from '@/lib/id/generateIds';
import { useSyncEngine } from '@/lib/sync/contexts';
import { useDispatchMutation } from '@/lib/sync/hooks';
import { resolveCustomer } from '@/lib/sync/replica/entityTables';

/** Returns a function that waives what is outstanding on an order for which canWaiveRest is true. */
export function useWaiveRest(): (order: Order) => void {
  const { store } = useMembership();
  const { replica } = useSyncEngine();
  const createAuthorship = useCreateAuthorship();
  const dispatchMutation = useDispatchMutation();

  return (order) => {
    const customer = resolveCustomer(replica, order.customerId) ?? null;
    dispatchMutation(buildWaiverMutation(order, { customer, store, authorship: createAuthorship() }, generateId));
  };
}
