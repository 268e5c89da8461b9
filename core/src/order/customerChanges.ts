import { CUSTOMER_AUTHOR, type Order } from './schemas';

/** The edit events of one change share a mutationId. */
export function countCustomerChanges({ editEvents }: Pick<Order, 'editEvents'>): number {
  return new Set(editEvents.filter(({ by }) => by === CUSTOMER_AUTHOR).map(({ mutationId }) => mutationId)).size;
}

export function isCancelledByCustomer({ statusEvents }: Pick<Order, 'statusEvents'>): boolean {
  return statusEvents.some(({ to, by }) => to === 'cancelled' && by === CUSTOMER_AUTHOR);
}
