import { applyPendingSaleListMutations, applyPendingSaleMutations, type Sale } from '@chanjang/core';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { useApiClient } from '@/lib/api/useApiClient';
import { useOverlayMutations } from '@/lib/sync/hooks';

import { findCachedSale, listCachedSales, type SaleWithOrders } from './cachedSales';
import { buildSaleQuery, buildSalesQuery } from './queries';

type QueryStatus = {
  /** True until the first request settles. Meanwhile the result comes from other cached queries. */
  isLoading: boolean;
  /** True when no request has succeeded, so the result still comes from other cached queries. */
  isPartial: boolean;
  isFetching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

type SalesResult = QueryStatus & { sales: Sale[]; hasNextPage: boolean; fetchNextPage: () => void };

function getQueryStatus({ data, isFetched, isFetching, error, refetch }: UseQueryResult): QueryStatus {
  return { isLoading: !isFetched, isPartial: isFetched && data === undefined, isFetching, error, refetch };
}

/** The store's sales with pending mutations applied, latest endsAt first. */
export function useSales(): SalesResult {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const mutations = useOverlayMutations();
  const [pageCount, setPageCount] = useState(1);
  // The data of useInfiniteQuery has no lastAppliedSequence, without which the overlay is pruned too early.
  const query = useQuery({ ...buildSalesQuery(apiClient, pageCount), enabled: useIsFocused() });
  const { data } = query;
  const sales = useMemo(
    () => (data ? applyPendingSaleListMutations(data.pages, mutations) : listCachedSales(queryClient, mutations)),
    [data, mutations, queryClient],
  );

  return {
    sales,
    hasNextPage: Boolean(data?.pages.at(-1)?.nextCursor),
    fetchNextPage: () => setPageCount(pageCount + 1),
    ...getQueryStatus(query),
  };
}

/** A sale and its orders with pending mutations applied. */
export function useSale(saleId: string): QueryStatus & { sale: SaleWithOrders | undefined } {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const mutations = useOverlayMutations();
  const query = useQuery({ ...buildSaleQuery(apiClient, saleId), enabled: useIsFocused() });
  const { data } = query;
  const sale = useMemo(() => {
    if (!data) return findCachedSale(queryClient, saleId, mutations);
    return applyPendingSaleMutations(saleId, data, mutations) ?? undefined;
  }, [data, mutations, queryClient, saleId]);

  return { sale, ...getQueryStatus(query) };
}
