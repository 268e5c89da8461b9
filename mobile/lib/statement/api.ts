import type { DateRange, Statement } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

export async function fetchStatement(
  apiClient: AxiosInstance,
  customerId: string,
  range: DateRange,
): Promise<Statement> {
  return (await apiClient.get<Statement>(`/customers/${customerId}/statement`, { params: range })).data;
}
