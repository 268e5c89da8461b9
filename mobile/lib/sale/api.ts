import type { SaleDetail, SaleList } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

const SALE_PAGE_SIZE = 30;

/** lastAppliedSequence is that of the first page, which is read earliest. */
export type SalePages = { pages: SaleList[]; lastAppliedSequence: number };

async function fetchSalePage(client: AxiosInstance, cursor: string | null): Promise<SaleList> {
  return (await client.get<SaleList>('/sales', { params: { cursor, limit: SALE_PAGE_SIZE } })).data;
}

export async function fetchSalePages(client: AxiosInstance, pageCount: number): Promise<SalePages> {
  let page = await fetchSalePage(client, null);
  const { lastAppliedSequence } = page;
  const pages = [page];
  while (pages.length < pageCount && page.nextCursor !== null) {
    page = await fetchSalePage(client, page.nextCursor);
    pages.push(page);
  }
  return { pages, lastAppliedSequence };
}

export async function fetchSale(client: AxiosInstance, saleId: string): Promise<SaleDetail> {
  return (await client.get<SaleDetail>(`/sales/${encodeURIComponent(saleId)}`)).data;
}
