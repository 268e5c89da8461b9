import type { Order } from '@chanjang/core';
import { router } from 'expo-router';

export function openNewOrder(date: string): void {
  router.navigate({ pathname: '/orders/new', params: { date } });
}

export function openOrderDetail({ id, businessDate }: Pick<Order, 'id' | 'businessDate'>): void {
  router.navigate({ pathname: '/orders/[id]', params: { id, date: businessDate } });
}

export function openOrderEditor({ id, businessDate }: Pick<Order, 'id' | 'businessDate'>): void {
  router.navigate({ pathname: '/orders/[id]/edit', params: { id, date: businessDate } });
}
