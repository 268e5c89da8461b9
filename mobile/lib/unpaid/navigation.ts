import { router } from 'expo-router';

/** A customerId of null opens the orders that have no customer. */
export function openUnpaidOrders(customerId: string | null): void {
  router.navigate({ pathname: '/unpaid/orders', params: customerId ? { customerId } : {} });
}
