import type { Order } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

export async function fetchOrder(apiClient: AxiosInstance, orderId: string): Promise<Order> {
  return (await apiClient.get<Order>(`/orders/${encodeURIComponent(orderId)}`)).data;
}
