import { calculateStockChanges, isMenuInWindow, type Order, type Sale, type SaleList } from '@chanjang/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useApiClient } from '@/lib/api/useApiClient';
import { compareOrders } from '@/lib/sync/replica/entityTables';
import { useDisplayedOrders, useOfflineWindow, usePullStatus, useReplica } from '@/lib/sync/replicaHooks';

import { fetchSale, fetchSales } from './api';

const saleKeys = {
  list: () => ['sales', 'list'] as const,
  detail: (saleId: string) => ['sales', 'detail', saleId] as const,
};

export type SaleWithOrders = Sale & { orders: Order[] };

type LoadStatus = {
  isLoading: boolean;
  /** True when the result lacks data that the server did not deliver. */
  isPartial: boolean;
  isFetching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

type SalesResult = LoadStatus & { sales: Sale[]; hasNextPage: boolean; fetchNextPage: () => void };

/** The sales of the replica and, from the server, those before the offline window. The latest endsAt is first. */
export function useSales(): SalesResult {
  const apiClient = useApiClient();
  const window = useOfflineWindow();
  const pullStatus = usePullStatus();
  const replicaMenus = useReplica(({ menus }) => menus.listBy('kind', 'sale'));
  const { data, isError, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: saleKeys.list(),
    queryFn: ({ pageParam }) => fetchSales(apiClient, pageParam),
    initialPageParam: null as SaleList['nextCursor'],
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused(),
    meta: { topics: [] },
  });

  const sales = useMemo(() => {
    const serverSales = data?.pages.flatMap((page) => page.sales) ?? [];
    const olderSales = serverSales.filter(
      (sale) => window && !isMenuInWindow(sale, window) && !replicaMenus.some(({ id }) => id === sale.id),
    );
    return [...replicaMenus.filter((menu) => menu.kind === 'sale'), ...olderSales].sort(
      (first, second) => Date.parse(second.endsAt) - Date.parse(first.endsAt),
    );
  }, [data, replicaMenus, window]);

  return {
    ...pullStatus,
    sales,
    isLoading: !window && !pullStatus.error,
    isPartial: !window && pullStatus.error !== null,
    hasNextPage: hasNextPage || (isError && !data),
    fetchNextPage: () => void fetchNextPage(),
  };
}

/** orderedQty counts every order of the sale, so it shows whether `orders` lacks any from before the offline window. */
function hasAllOrders(sale: Sale, orders: Order[]): boolean {
  const quantities = calculateStockChanges(orders.map((order) => ({ before: null, after: order })));
  return sale.items.every((item) => item.orderedQty <= (quantities.get(item.id) ?? 0));
}

/** A sale and its orders from the replica. The server supplies what is older than the offline window. */
export function useSale(saleId: string): LoadStatus & { sale: SaleWithOrders | undefined } {
  const apiClient = useApiClient();
  const pullStatus = usePullStatus();
  const replicaMenu = useReplica(({ menus }) => menus.find(saleId));
  const replicaOrders = useReplica(({ orders }) => orders.listBy('saleId', saleId));
  const replicaSale = replicaMenu?.kind === 'sale' ? replicaMenu : undefined;
  const needsServer = useMemo(
    () => !replicaSale || !hasAllOrders(replicaSale, replicaOrders),
    [replicaSale, replicaOrders],
  );
  const query = useQuery({
    queryKey: saleKeys.detail(saleId),
    queryFn: () => fetchSale(apiClient, saleId),
    enabled: useIsFocused() && needsServer,
    // What changes later arrives in the replica.
    meta: { topics: [] },
  });
  const serverOrders = useDisplayedOrders(query.data?.orders);

  const fields = replicaSale ?? query.data;
  const sale = useMemo(
    () => fields && { ...fields, orders: [...new Set([...serverOrders, ...replicaOrders])].sort(compareOrders) },
    [fields, serverOrders, replicaOrders],
  );

  if (!needsServer) return { ...pullStatus, sale, isLoading: false, isPartial: false };
  const { data, isFetched, isFetching, error, refetch } = query;
  return { sale, isLoading: !isFetched, isPartial: isFetched && !data, isFetching, error, refetch };
}
