import { buildUpdateOrderMutation, type Customer, type MutationInput, type Order } from '@chanjang/core';

import { useMembership } from '@/lib/auth/hooks';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useDispatchMutation } from '@/lib/sync/hooks';

/** Returns a function that spends the balance of `customer` on `orders`, in their given order, until it is 0. */
export function useApplyBalance(): (customer: Customer, orders: Order[]) => void {
  const { store } = useMembership();
  const dispatchMutation = useDispatchMutation();
  const guardDoubleTap = useDoubleTapGuard();

  function buildMutations(customer: Customer, [order, ...laterOrders]: Order[]): MutationInput[] {
    if (!order || customer.prepaidBalance === 0) return [];
    const editedAt = getCurrentTime().toISOString();
    const request = { applyPrepaid: true };
    const mutation = buildUpdateOrderMutation(order, { request, menuItems: [], customer, store, editedAt });
    const prepaidBalance = customer.prepaidBalance - (order.amountDue - mutation.expectedAmountDue);
    return [mutation, ...buildMutations({ ...customer, prepaidBalance }, laterOrders)];
  }

  return (customer, orders) => guardDoubleTap(() => dispatchMutation(buildMutations(customer, orders)));
}
