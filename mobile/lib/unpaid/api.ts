import { LIMITS, type UnpaidBalanceList, type UnpaidOrderList } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

export async function fetchUnpaidBalances(apiClient: AxiosInstance, cursor: string): Promise<UnpaidBalanceList> {
  return (await apiClient.get<UnpaidBalanceList>('/unpaid-balances', { params: { cursor } })).data;
}

/** Fetches every page. The result has the lastAppliedSequence of the first page, which is the lowest. */
export async function fetchUnpaidOrders(
  apiClient: AxiosInstance,
  customerId: string | undefined,
  cursor?: string,
): Promise<UnpaidOrderList> {
  const params = { customerId, cursor, limit: LIMITS.pageSize };
  const page = (await apiClient.get<UnpaidOrderList>('/unpaid-orders', { params })).data;
  if (page.nextCursor === null) return page;
  const laterPages = await fetchUnpaidOrders(apiClient, customerId, page.nextCursor);
  return { ...page, orders: [...page.orders, ...laterPages.orders], nextCursor: null };
}
