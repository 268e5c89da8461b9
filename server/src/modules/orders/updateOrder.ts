import {
  applyOrderEdit,
  assertValidOrder,
  DomainError,
  getOrderMenuId,
  isFinalStatus,
  type Customer,
  type Order,
  type UpdateOrderRequest,
} from '@chanjang/core';
import { getCustomerForWrite } from '../customers/getCustomerForWrite';
import { getCustomer } from '../customers/queries';
import { getAuthorship, type MutationContext } from '../sync/executeMutation';
import { getOrder } from './queries';
import { saveChangedOrder } from './saveOrders';
import { checkStock, prepareRequest } from './staffOrderPolicy';

async function getCustomerAfterEdit(
  context: MutationContext,
  order: Order,
  request: UpdateOrderRequest,
): Promise<Customer | null> {
  if (request.customerId) return getCustomerForWrite(context, request.customerId);
  if (request.customerId === null || order.customerId === null) return null;
  return getCustomer(context.transaction, context.store.id, order.customerId);
}

export async function updateOrder(
  context: MutationContext,
  orderId: string,
  body: UpdateOrderRequest,
): Promise<string> {
  const before = await getOrder(context.transaction, context.store.id, orderId);
  if (isFinalStatus(before.status)) throw new DomainError('order_not_editable');

  const { menu, request } = await prepareRequest(context, getOrderMenuId(before), body);
  const authorship = getAuthorship(context);
  const editedOrder = applyOrderEdit(before, {
    request,
    menuItems: menu.items,
    customer: await getCustomerAfterEdit(context, before, request),
    store: context.store,
    editedAt: authorship.at,
  });
  assertValidOrder(editedOrder);
  const { hasStockConflict } = checkStock(context, menu, { before, after: editedOrder }, request.overrideStock);

  const after = { ...editedOrder, hasStockConflict: before.hasStockConflict || hasStockConflict };
  await saveChangedOrder(context, { before, after }, authorship);
  return orderId;
}
