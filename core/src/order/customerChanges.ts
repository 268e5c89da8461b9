import { CUSTOMER_AUTHOR, type Order } from './schemas';

/** The edit events of one change share a mutationId. */
export function countCustomerChanges({ editEvents }: Pick<Order, 'editEvents'>): number {
  return new Set(editEvents.filter(({ by }) => by === CUSTOMER_AUTHOR).map(({ mutationId }) => mutationId)).size;
}

function isCancelledByCustomer({ statusEvents }: Pick<Order, 'statusEvents'>): boolean {
  return statusEvents.some(({ to, by }) => to === 'cancelled' && by === CUSTOMER_AUTHOR);
}

/** Whether the customer has cancelled the order since `before`, or has made a change that awaits confirmation. */
export function hasNewCustomerAction(before: Order, after: Order): boolean {
  if (after.status === 'new') return countCustomerChanges(after) > countCustomerChanges(before);
  return isCancelledByCustomer(after) && !isCancelledByCustomer(before);
}

/** Returns `field` of a link order as its customer last sent it. What staff have written there is not public. */
export function getSubmittedText(order: Order, field: 'memo' | 'payerName'): string | null {
  const edits = order.editEvents.filter((edit) => edit.field === field);
  const [firstEdit] = edits;
  if (!firstEdit) return order[field];
  const lastCustomerEdit = edits.filter(({ by }) => by === CUSTOMER_AUTHOR).at(-1);
  const value = lastCustomerEdit ? lastCustomerEdit.to : firstEdit.from;
  return typeof value === 'string' ? value : null;
}
