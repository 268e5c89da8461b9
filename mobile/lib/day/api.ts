import type { DaySnapshot } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

export async function fetchDay(apiClient: AxiosInstance, date: string): Promise<DaySnapshot> {
  return (await apiClient.get<DaySnapshot>(`/days/${date}`)).data;
}
