import { LIMITS, type CustomerChanges } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

/** Without `cursor`, the page starts at the store's first customer. */
export async function fetchCustomerChanges(apiClient: AxiosInstance, cursor?: string): Promise<CustomerChanges> {
  const params = { cursor, limit: LIMITS.pageSize };
  return (await apiClient.get<CustomerChanges>('/customer-changes', { params })).data;
}
