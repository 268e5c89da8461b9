import type { SaleDetail, SaleList } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

const SALE_PAGE_SIZE = 30;

export async function fetchSales(apiClient: AxiosInstance, cursor: string | null): Promise<SaleList> {
  return (await apiClient.get<SaleList>('/sales', { params: { cursor, limit: SALE_PAGE_SIZE } })).data;
}

export async function fetchSale(apiClient: AxiosInstance, saleId: string): Promise<SaleDetail> {
  return (await apiClient.get<SaleDetail>(`/sales/${encodeURIComponent(saleId)}`)).data;
}

export async function deleteSale(apiClient: AxiosInstance, saleId: string): Promise<void> {
  await apiClient.delete(`/sales/${saleId}`);
}
