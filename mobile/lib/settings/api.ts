import { LIMITS, type NotificationAlert, type Store, type UpdateStoreRequest } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

type AlertPage = { alerts: NotificationAlert[]; nextCursor: string | null };

export async function updateStore(
  apiClient: AxiosInstance,
  storeId: string,
  request: UpdateStoreRequest,
): Promise<Store> {
  return (await apiClient.patch<Store>(`/stores/${storeId}`, request)).data;
}

export async function updateDisplayName(apiClient: AxiosInstance, displayName: string): Promise<void> {
  await apiClient.patch('/me', { displayName });
}

export async function sendTestNotification(apiClient: AxiosInstance): Promise<void> {
  await apiClient.post('/notifications/test', {});
}

/** Resolves to the alerts of all pages from `cursor` on. */
export async function fetchAlerts(apiClient: AxiosInstance, cursor?: string): Promise<NotificationAlert[]> {
  const params = { limit: LIMITS.pageSize, cursor };
  const { alerts, nextCursor } = (await apiClient.get<AlertPage>('/notification-alerts', { params })).data;
  return nextCursor === null ? alerts : [...alerts, ...(await fetchAlerts(apiClient, nextCursor))];
}

/** Resends the oldest alert first, so that the chat lists the orders in sequence. */
export async function resendAlerts(apiClient: AxiosInstance, alerts: NotificationAlert[]): Promise<void> {
  const sortedAlerts = [...alerts].sort((first, second) => Date.parse(first.failedAt) - Date.parse(second.failedAt));
  for (const { orderId } of sortedAlerts) await apiClient.post(`/notification-alerts/${orderId}/resend`, {});
}

export async function dismissAlerts(apiClient: AxiosInstance, alerts: NotificationAlert[]): Promise<void> {
  for (const { orderId } of alerts) await apiClient.delete(`/notification-alerts/${orderId}`);
}
