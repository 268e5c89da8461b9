import {
  getAuthorship,
  getOrderMenuId,
  type EntityLists,
  type MutationRequest,
  type Order,
  type UpdateOrderRequest,
} from '@chanjang/core';
import { loadCustomers, saveCustomerStatuses } from '../customers/ruleRows';
import { createDisplayedOrder } from '../standingOrders/createDueOrders';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';
import { loadOrderMenu } from './loadOrderMenu';
import { findOrder, getOrder, type NumberedOrder } from '../orders/queries';
import { saveChangedOrder } from '../orders/saveOrders';

type ChangeOrderOptions = {
  /** Loads the menus and customers that the rule reads. saveChangedOrder updates their counters without them. */
  loadRows?: (order: Order) => Promise<EntityLists>;
  /** The time in the request. Ledger entries get it if the mutation was saved offline. */
  deviceTime?: string;
};

async function loadOrder(context: MutationContext, orderId: string): Promise<NumberedOrder> {
  const { transaction, store, isSavedOffline } = context;
  const order = await findOrder(transaction, store.id, orderId);
  if (order) return order;
  if (isSavedOffline) await createDisplayedOrder(context, orderId);
  return getOrder(transaction, store.id, orderId);
}

/** The use case of every mutation of an existing order. */
export async function changeOrder(
  context: MutationContext,
  request: Extract<MutationRequest, { order: { id: string } }>,
  { loadRows, deviceTime }: ChangeOrderOptions = {},
): Promise<string> {
  const before = await loadOrder(context, request.order.id);
  const rows = await loadRows?.(before);

  const changes = applyRule(context, request, { ...rows, orders: [before] });
  await saveCustomerStatuses(context, rows?.customers ?? [], changes.customers);
  for (const after of changes.orders) {
    await saveChangedOrder(context, { before, after }, getAuthorship(context, deviceTime));
  }
  return before.id;
}

export function updateOrder(context: MutationContext, orderId: string, body: UpdateOrderRequest): Promise<string> {
  async function loadRows(order: Order): Promise<EntityLists> {
    return {
      menus: [await loadOrderMenu(context, getOrderMenuId(order), body.lines)],
      customers: await loadCustomers(context, [order.customerId, body.customerId]),
    };
  }
  return changeOrder(context, { type: 'updateOrder', order: { id: orderId }, body }, { loadRows });
}
