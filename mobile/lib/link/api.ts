import type { Menu, Store } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

const COLLECTION_PATHS = { store: '/stores', day: '/menu-days', sale: '/sales' };

export type LinkTarget = { kind: keyof typeof COLLECTION_PATHS; id: string };

export async function replaceLink(apiClient: AxiosInstance, { kind, id }: LinkTarget): Promise<Menu | Store> {
  return (await apiClient.post<Menu | Store>(`${COLLECTION_PATHS[kind]}/${id}/replace-link`, {})).data;
}
