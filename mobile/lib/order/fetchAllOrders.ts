import { LIMITS, type Order, type OrderList } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

/** Fetches every page of the order list at `path`. */
export async function fetchAllOrders(apiClient: AxiosInstance, path: string, params: object = {}): Promise<Order[]> {
  const { data } = await apiClient.get<OrderList>(path, { params: { ...params, limit: LIMITS.pageSize } });
  if (data.nextCursor === null) return data.orders;
  return [...data.orders, ...(await fetchAllOrders(apiClient, path, { ...params, cursor: data.nextCursor }))];
}
