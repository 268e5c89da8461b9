import { LIMITS, type UnpaidBalance, type UnpaidBalanceList } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

/** Fetches every page. */
export async function fetchUnpaidBalances(apiClient: AxiosInstance, cursor?: string): Promise<UnpaidBalance[]> {
  const params = { cursor, limit: LIMITS.pageSize };
  const { balances, nextCursor } = (await apiClient.get<UnpaidBalanceList>('/unpaid-balances', { params })).data;
  return nextCursor === null ? balances : [...balances, ...(await fetchUnpaidBalances(apiClient, nextCursor))];
}
