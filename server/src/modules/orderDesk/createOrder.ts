import { randomUUID } from 'node:crypto';
import { getAuthorship, getOrderMenuId, type CreateOrderRequest } from '@chanjang/core';
import { loadCustomers, saveCustomerStatuses } from '../customers/ruleRows';
import { listMenusSharingStock } from '../menus/queries';
import { saveItemStock } from '../menus/updateMenuItem';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';
import { loadOrderMenu } from './loadOrderMenu';
import { findOrder } from '../orders/queries';
import { saveNewOrders } from '../orders/saveOrders';

export async function createOrder(context: MutationContext, request: CreateOrderRequest): Promise<string> {
  if (request.id && (await findOrder(context.transaction, context.store.id, request.id))) return request.id;
  const menu = await loadOrderMenu(context, getOrderMenuId(request), request.lines);
  const canChangeClearance = request.isCounterSale && menu.items.some((item) => item.movedQty > 0);
  const menus = canChangeClearance
    ? await listMenusSharingStock(context.transaction, context.store.id, menu.items)
    : [menu];
  const customers = await loadCustomers(context, [request.customerId]);

  const body = { ...request, id: request.id ?? randomUUID() };
  const changes = applyRule(context, { type: 'createOrder', body }, { menus, customers });
  await saveCustomerStatuses(context, customers, changes.customers);
  await saveNewOrders(context, changes.orders, getAuthorship(context, request.createdAt));
  if (canChangeClearance) await saveItemStock(context, menus, changes.menus);
  return body.id;
}
