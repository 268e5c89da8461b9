import {
  DomainError,
  LIMITS,
  type Customer,
  type ImportResult,
  type LedgerPage,
  type MostOrderedItems,
  type OrderList,
} from '@chanjang/core';
import type { AxiosInstance } from 'axios';

import type { PickedFile } from '@/lib/services/types';

/** Covers 5 MB on a slow mobile connection, and saving 50,000 rows. */
const UPLOAD_TIMEOUT_MS = 180_000;

export type PageParams = { limit: number; cursor?: string };

export async function fetchCustomerOrders(
  apiClient: AxiosInstance,
  customerId: string,
  params: PageParams,
): Promise<OrderList> {
  return (await apiClient.get<OrderList>(`/customers/${customerId}/orders`, { params })).data;
}

export async function fetchLedgerPage(
  apiClient: AxiosInstance,
  customerId: string,
  params: PageParams,
): Promise<LedgerPage> {
  return (await apiClient.get<LedgerPage>(`/customers/${customerId}/prepaid-entries`, { params })).data;
}

export async function fetchMostOrderedItems(apiClient: AxiosInstance, customerId: string): Promise<MostOrderedItems> {
  return (await apiClient.get<MostOrderedItems>(`/customers/${customerId}/most-ordered-items`)).data;
}

export async function mergeCustomers(apiClient: AxiosInstance, targetId: string, sourceId: string): Promise<Customer> {
  return (await apiClient.post<Customer>(`/customers/${targetId}/merge`, { sourceId })).data;
}

export async function deleteCustomer(apiClient: AxiosInstance, customerId: string): Promise<Customer> {
  return (await apiClient.delete<Customer>(`/customers/${customerId}`)).data;
}

export async function uploadCustomerFile(
  apiClient: AxiosInstance,
  { byteCount = 0, formValue }: PickedFile,
  params: { dryRun: boolean },
): Promise<ImportResult> {
  if (byteCount > LIMITS.importFileBytes) throw new DomainError('import_file_too_large');
  const config = { params, timeout: UPLOAD_TIMEOUT_MS };
  return (await apiClient.postForm<ImportResult>('/customers/import', { file: formValue }, config)).data;
}
