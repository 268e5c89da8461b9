import type { MenuDayList } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

const MENU_DAY_PAGE_SIZE = 10;

export async function fetchMenuDays(apiClient: AxiosInstance, cursor: string | null): Promise<MenuDayList> {
  const response = await apiClient.get<MenuDayList>('/menu-days', { params: { cursor, limit: MENU_DAY_PAGE_SIZE } });
  return response.data;
}
