import type { Order, OrderCounts } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

import { fetchOrderCounts, fetchOrdersAfter } from './api';

/**
 * Returns a function that fetches the orders, of any business date, that the server has stored since its previous
 * successful call. Its first call returns no orders.
 */
export function createNewOrderReader(apiClient: AxiosInstance): () => Promise<Order[]> {
  let previousCounts: OrderCounts | null = null;

  async function fetchNewOrdersOfDate([date, count]: [string, number]): Promise<Order[]> {
    const previousCount = previousCounts ? (previousCounts[date] ?? 0) : count;
    if (count <= previousCount) return [];
    // Orders that were stored after `count` was read belong to the next call.
    return (await fetchOrdersAfter(apiClient, date, previousCount)).slice(0, count - previousCount);
  }

  return async () => {
    const counts = await fetchOrderCounts(apiClient);
    const ordersByDate = await Promise.all(Object.entries(counts).map(fetchNewOrdersOfDate));
    previousCounts = counts;
    return ordersByDate.flat();
  };
}
