import { LIMITS, type Order, type OrderCounts, type OrderList } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

export async function fetchOrder(apiClient: AxiosInstance, orderId: string): Promise<Order> {
  return (await apiClient.get<Order>(`/orders/${encodeURIComponent(orderId)}`)).data;
}

export async function fetchOrderCounts(apiClient: AxiosInstance): Promise<OrderCounts> {
  return (await apiClient.get<OrderCounts>('/order-counts')).data;
}

/** Returns at most LIMITS.pageSize orders of `date`, starting after afterNumber. */
export async function fetchOrdersAfter(apiClient: AxiosInstance, date: string, afterNumber: number): Promise<Order[]> {
  const params = { date, cursor: afterNumber, limit: LIMITS.pageSize };
  return (await apiClient.get<OrderList>('/orders', { params })).data.orders;
}
