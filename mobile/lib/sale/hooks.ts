import { applyPendingSaleListMutations, applyPendingSaleMutations, type Sale } from '@chanjang/core';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useApiClient } from '@/lib/api/useApiClient';
import { useOverlayMutations } from '@/lib/sync/hooks';

import { fetchSale, fetchSalePages } from './api';
import { findCachedSale, listCachedSales, type SaleWithOrders } from './cachedSales';

type QueryStatus = {
  /** True while the result comes from other cached queries, so it can be incomplete. */
  isPartial: boolean;
  isFetching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

type SalesResult = QueryStatus & { sales: Sale[]; hasNextPage: boolean; fetchNextPage: () => void };

/** The store's sales with pending mutations applied, latest endsAt first. */
export function useSales(): SalesResult {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const mutations = useOverlayMutations();
  const [pageCount, setPageCount] = useState(1);
  // The data of useInfiniteQuery has no lastAppliedSequence, without which the overlay is pruned too early.
  const { data, isFetching, error, refetch } = useQuery({
    queryKey: ['sales', pageCount],
    queryFn: () => fetchSalePages(client, pageCount),
    meta: { topics: ['menus', 'orders'] },
  });
  const sales = useMemo(
    () => (data ? applyPendingSaleListMutations(data.pages, mutations) : listCachedSales(queryClient, mutations)),
    [data, mutations, queryClient],
  );

  return {
    sales,
    hasNextPage: Boolean(data?.pages.at(-1)?.nextCursor),
    fetchNextPage: () => setPageCount(pageCount + 1),
    isPartial: data === undefined,
    isFetching,
    error,
    refetch,
  };
}

/** A sale and its orders with pending mutations applied. A null saleId makes no request. */
export function useSale(saleId: string | null): QueryStatus & { sale: SaleWithOrders | undefined } {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const mutations = useOverlayMutations();
  const { data, isFetching, error, refetch } = useQuery({
    queryKey: ['sale', saleId],
    queryFn: saleId === null ? skipToken : () => fetchSale(client, saleId),
    meta: { topics: ['menus', 'orders'] },
  });
  const sale = useMemo(() => {
    if (saleId === null) return undefined;
    if (!data) return findCachedSale(queryClient, saleId, mutations);
    return applyPendingSaleMutations(saleId, data, mutations) ?? undefined;
  }, [data, mutations, queryClient, saleId]);

  return { sale, isPartial: data === undefined, isFetching, error, refetch };
}
