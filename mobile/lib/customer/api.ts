import type { Customer, LedgerPage, MostOrderedItems, OrderList } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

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
