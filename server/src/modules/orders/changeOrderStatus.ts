import {
  applyStatusChange,
  canChangeStatus,
  DomainError,
  hasReachedStatus,
  type OrderStatusRequest,
} from '@chanjang/core';
import { getAuthorship, type MutationContext } from '../sync/executeMutation';
import { getOrder } from './queries';
import { saveChangedOrder } from './saveOrders';

export async function changeOrderStatus(
  context: MutationContext,
  orderId: string,
  { status, at }: OrderStatusRequest,
): Promise<string> {
  const order = await getOrder(context.transaction, context.store.id, orderId);
  if (hasReachedStatus(order, status)) return orderId;
  if (!canChangeStatus(order.status, status)) throw new DomainError('invalid_status_transition');

  const authorship = getAuthorship(context, at);
  await saveChangedOrder(context, { before: order, after: applyStatusChange(order, status, authorship) }, authorship);
  return orderId;
}
