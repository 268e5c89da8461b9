import type { DateRange, Settlement } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

export async function fetchSettlement(apiClient: AxiosInstance, range: DateRange): Promise<Settlement> {
  return (await apiClient.get<Settlement>('/settlement', { params: range })).data;
}
