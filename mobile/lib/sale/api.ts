import type { SaleDetail, SaleList } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

const SALE_PAGE_SIZE = 30;

/** lastAppliedSequence is that of the first page, which is read earliest. */
export type SalePages = { pages: SaleList[]; lastAppliedSequence: number };

async function fetchSalePage(apiClient: AxiosInstance, cursor: string | null): Promise<SaleList> {
  return (await apiClient.get<SaleList>('/sales', { params: { cursor, limit: SALE_PAGE_SIZE } })).data;
}

export async function fetchSalePages(apiClient: AxiosInstance, pageCount: number): Promise<SalePages> {
  let page = await fetchSalePage(apiClient, null);
  const { lastAppliedSequence } = page;
  const pages = [page];
  while (pages.length < pageCount && page.nextCursor !== null) {
    page = await fetchSalePage(apiClient, page.nextCursor);
    pages.push(page);
  }
  return { pages, lastAppliedSequence };
}

export async function fetchSale(apiClient: AxiosInstance, saleId: string): Promise<SaleDetail> {
  return (await apiClient.get<SaleDetail>(`/sales/${encodeURIComponent(saleId)}`)).data;
}
