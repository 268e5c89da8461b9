import {
  applyPendingMutations,
  applyPendingSaleListMutations,
  type DaySnapshot,
  type Mutation,
  type Order,
  type Sale,
  type SaleList,
} from '@chanjang/core';
import type { QueryClient } from '@tanstack/react-query';

import { DAYS_QUERY_KEY, listCachedDays } from '@/lib/day/dayQuery';

import type { SalePages } from './api';
import { SALES_QUERY_KEY } from './queries';

export type SaleWithOrders = Sale & { orders: Order[] };

function toSalePages(data: DaySnapshot | SalePages): SaleList[] {
  if ('pages' in data) return data.pages;
  return [{ sales: data.sales, nextCursor: null, lastAppliedSequence: data.lastAppliedSequence }];
}

/** Returns the sales of all cached days and sale lists. Of several copies, the most recently fetched one is used. */
export function listCachedSales(queryClient: QueryClient, mutations: Mutation[]): Sale[] {
  const pages = [DAYS_QUERY_KEY, SALES_QUERY_KEY]
    .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(({ queryKey }) => queryClient.getQueryData<DaySnapshot | SalePages>(queryKey) ?? [])
    .flatMap(toSalePages);
  return applyPendingSaleListMutations(pages, mutations);
}

/** The result lacks the orders of days that are not cached. */
export function findCachedSale(
  queryClient: QueryClient,
  saleId: string,
  mutations: Mutation[],
): SaleWithOrders | undefined {
  const sale = listCachedSales(queryClient, mutations).find(({ id }) => id === saleId);
  if (!sale) return undefined;

  const orders = listCachedDays(queryClient)
    .sort((first, second) => first.date.localeCompare(second.date))
    .flatMap((day) => applyPendingMutations(day, mutations).orders)
    .filter((order) => order.saleId === saleId);
  return { ...sale, orders };
}
