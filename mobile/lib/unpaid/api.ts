import { LIMITS, type Order, type UnpaidBalance, type UnpaidBalanceList, type UnpaidOrderList } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

/** Fetches every page. */
export async function fetchUnpaidBalances(apiClient: AxiosInstance, cursor?: string): Promise<UnpaidBalance[]> {
  const params = { cursor, limit: LIMITS.pageSize };
  const { balances, nextCursor } = (await apiClient.get<UnpaidBalanceList>('/unpaid-balances', { params })).data;
  return nextCursor === null ? balances : [...balances, ...(await fetchUnpaidBalances(apiClient, nextCursor))];
}

/** Fetches every page. */
export async function fetchUnpaidOrders(
  apiClient: AxiosInstance,
  customerId: string | undefined,
  cursor?: string,
): Promise<Order[]> {
  const params = { customerId, cursor, limit: LIMITS.pageSize };
  const page = (await apiClient.get<UnpaidOrderList>('/unpaid-orders', { params })).data;
  if (page.nextCursor === null) return page.orders;
  return [...page.orders, ...(await fetchUnpaidOrders(apiClient, customerId, page.nextCursor))];
}
