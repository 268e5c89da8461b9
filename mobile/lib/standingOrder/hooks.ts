import { listDueOrders, type FindDish, type StandingOrder } from '@chanjang/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useReplica } from '@/lib/sync/replicaHooks';

/** Returns the standing orders that are due on `date` and have no order for it yet. */
export function useDueStandingOrders(date: string): StandingOrder[] {
  const standingOrders = useReplica((replica) => replica.standingOrders.listAll());
  const dueOrders = useMemo(() => listDueOrders(standingOrders, date), [standingOrders, date]);
  return useReplica(
    useShallow(({ orders }) =>
      dueOrders.flatMap(({ standingOrder, orderId }) => (orders.find(orderId) ? [] : standingOrder)),
    ),
  );
}

/** The function changes with the catalog. */
export function useFindDish(): FindDish {
  const dishes = useReplica((replica) => replica.dishes.listAll());
  return useMemo(() => {
    const dishesById = new Map(dishes.map((dish) => [dish.id, dish]));
    return (dishId) => dishesById.get(dishId);
  }, [dishes]);
}
