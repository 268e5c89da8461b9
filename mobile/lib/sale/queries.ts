import type { SaleDetail } from '@chanjang/core';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { fetchSale, fetchSalePages, type SalePages } from './api';

export const SALES_QUERY_KEY = ['sales'];

export function buildSalesQuery(apiClient: AxiosInstance, pageCount: number): UseQueryOptions<SalePages> {
  return {
    queryKey: [...SALES_QUERY_KEY, pageCount],
    queryFn: () => fetchSalePages(apiClient, pageCount),
    meta: { topics: ['menus', 'orders'] },
  };
}

export function buildSaleQuery(apiClient: AxiosInstance, saleId: string): UseQueryOptions<SaleDetail> {
  return {
    queryKey: ['sale', saleId],
    queryFn: () => fetchSale(apiClient, saleId),
    meta: { topics: ['menus', 'orders'] },
  };
}
