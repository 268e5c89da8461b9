import type { ItemValues, MenuDayList } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

const MENU_DAY_PAGE_SIZE = 10;

export async function fetchMenuDays(apiClient: AxiosInstance, cursor: string | null): Promise<MenuDayList> {
  const response = await apiClient.get<MenuDayList>('/menu-days', { params: { cursor, limit: MENU_DAY_PAGE_SIZE } });
  return response.data;
}

export async function fetchDishes(apiClient: AxiosInstance): Promise<ItemValues[]> {
  const response = await apiClient.get<{ dishes: ItemValues[] }>('/dishes');
  return response.data.dishes;
}
