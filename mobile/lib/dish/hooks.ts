import {
  listDishItems,
  listServings,
  resolveDish,
  summarizeRecentSales,
  toSizeKey,
  type AliasesByDishId,
  type DaySales,
  type Dish,
  type DishItem,
  type MenuItem,
  type Serving,
} from '@chanjang/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useMembership } from '@/lib/auth/hooks';
import { getToday } from '@/lib/day/useToday';
import { useReplica } from '@/lib/sync/replicaHooks';

/** In order of name. */
export function useDishes(status: 'active' | 'archived' = 'active'): Dish[] {
  return useReplica(({ dishes }) => dishes.listBy('status', status));
}

/** Follows merges. */
export function useDish(dishId: string | null | undefined): Dish | undefined {
  return useReplica(({ dishes }) => resolveDish(dishes.find, dishId));
}

/** Returns the dishes of `items` by item id. */
export function useItemDishes(items: MenuItem[]): Record<string, Dish | undefined> {
  return useReplica(
    useShallow(({ dishes }) =>
      Object.fromEntries(items.map(({ id, dishId }) => [id, resolveDish(dishes.find, dishId)])),
    ),
  );
}

export function useDishAliases(): AliasesByDishId {
  const dishes = useReplica((replica) => replica.dishes.listAll());
  return useMemo(
    () =>
      Object.fromEntries(dishes.filter(({ aliases }) => aliases.length > 0).map(({ id, aliases }) => [id, aliases])),
    [dishes],
  );
}

/** Unlike the store of the membership, it includes the changes in the queue. */
export function useDishCategories(): string[] {
  const { store } = useMembership();
  return useReplica(({ stores }) => (stores.find(store.id) ?? store).dishCategories);
}

/** Returns the usual values of each size of each active dish. */
export function useDishItems(): DishItem[] {
  const dishes = useDishes();
  return useMemo(() => dishes.flatMap(listDishItems), [dishes]);
}

/** Latest first. */
export function useServings(dishId: string | null, beforeDate: string): Serving[] {
  const dish = useDish(dishId);
  const menus = useReplica((replica) => dish && replica.menus.listBy('dishId', dish.id));
  return useMemo(
    () => (dish && menus ? listServings(dish, menus, beforeDate, getToday()) : []),
    [dish, menus, beforeDate],
  );
}

/** One size of a dish. */
export type SalesSubject = Pick<MenuItem, 'dishId' | 'sizeLabel'>;

export function useRecentSales({ dishId, sizeLabel }: SalesSubject, beforeDate: string): DaySales[] {
  const servings = useServings(dishId, beforeDate).filter(
    (serving) => toSizeKey(serving.sizeLabel) === toSizeKey(sizeLabel),
  );
  return summarizeRecentSales(servings, getToday());
}
