import type { Order } from '@chanjang/core';
import { type Href, router } from 'expo-router';

type OrderKey = Pick<Order, 'id' | 'businessDate'>;

export function getOrderDetailRoute({ id, businessDate }: OrderKey): Href {
  return { pathname: '/orders/[id]', params: { id, date: businessDate } };
}

export function openNewOrder(date: string): void {
  router.navigate({ pathname: '/orders/new', params: { date } });
}

export function openOrderDetail(order: OrderKey): void {
  router.navigate(getOrderDetailRoute(order));
}

export function openOrderEditor({ id, businessDate }: OrderKey): void {
  router.navigate({ pathname: '/orders/[id]/edit', params: { id, date: businessDate } });
}

export function openOrderAgain({ id, businessDate }: OrderKey, date: string): void {
  router.navigate({ pathname: '/orders/[id]/again', params: { id, sourceDate: businessDate, date } });
}
