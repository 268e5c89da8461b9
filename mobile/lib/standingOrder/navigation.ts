import type { Order } from '@chanjang/core';
import { router, type Href } from 'expo-router';

export function getStandingOrderRoute(id: string): Href {
  return { pathname: '/standing-orders/[id]', params: { id } };
}

export function openStandingOrder(id: string): void {
  router.navigate(getStandingOrderRoute(id));
}

export function openStandingOrderEditor(id: string): void {
  router.navigate({ pathname: '/standing-orders/[id]/edit', params: { id } });
}

export function openNewStandingOrder(customerId?: string): void {
  router.navigate({ pathname: '/standing-orders/new', params: { customerId } });
}

export function openStandingOrderFrom({ id, businessDate, customerId }: Order): void {
  const params = { orderId: id, orderDate: businessDate, customerId: customerId ?? undefined };
  router.navigate({ pathname: '/standing-orders/new', params });
}
