import { getEffectiveStatus, searchCustomers, STANDING_ORDER_STATUSES, type StandingOrder } from '@chanjang/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useToday } from '@/lib/day/useToday';
import { useReplica } from '@/lib/sync/replicaHooks';

type ListEntry = { standingOrder: StandingOrder; customerName: string };

/** Returns the standing orders of the active customers that match `query`, by status and then by name. */
export function useStandingOrderList(query: string): ListEntry[] {
  const today = useToday();
  const standingOrders = useReplica((replica) => replica.standingOrders.listAll());
  const customers = useReplica(
    useShallow((replica) => standingOrders.flatMap(({ customerId }) => replica.customers.find(customerId) ?? [])),
  );

  return useMemo(() => {
    const activeCustomers = customers.filter(({ status }) => status === 'active');
    const matches = query === '' ? activeCustomers : searchCustomers(activeCustomers, query);
    const namesById = new Map(matches.map(({ id, name }) => [id, name]));
    const getRank = ({ standingOrder }: ListEntry): number =>
      STANDING_ORDER_STATUSES.indexOf(getEffectiveStatus(standingOrder, today));

    return standingOrders
      .flatMap((standingOrder) => {
        const customerName = namesById.get(standingOrder.customerId);
        return customerName === undefined ? [] : { standingOrder, customerName };
      })
      .sort(
        (first, second) => getRank(first) - getRank(second) || first.customerName.localeCompare(second.customerName),
      );
  }, [standingOrders, customers, query, today]);
}
