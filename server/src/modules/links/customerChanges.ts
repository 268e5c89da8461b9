import { randomUUID } from 'node:crypto';
import {
  applyCustomerCancellation,
  applyCustomerChange,
  CUSTOMER_AUTHOR,
  getOrderMenuId,
  type LinkOrderChange,
  type LinkOrderState,
  type Order,
} from '@chanjang/core';
import type { Executor } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { loadCustomers } from '../customers/ruleRows';
import { getMenu } from '../menus/queries';
import { enqueueOrderNotifications } from '../notifications/enqueueOrderNotifications';
import { getOrder, type NumberedOrder } from '../orders/queries';
import { saveChangedOrder } from '../orders/saveOrders';
import { getStore } from '../stores/queries';
import { runStoreTransaction, type StoreContext } from '../stores/storeTransaction';
import { getOrderLink } from './queries';

export type StoredLinkOrder = LinkOrderState & { order: NumberedOrder };

type WriteDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** Throws 'not_found' unless a customer placed the order. */
export async function loadLinkOrder(executor: Executor, orderId: string): Promise<StoredLinkOrder> {
  const { storeId, linkToken } = await getOrderLink(executor, orderId);
  const store = await getStore(executor, storeId);
  const order = await getOrder(executor, storeId, orderId);
  return { store, order, linkToken, menu: await getMenu(executor, storeId, getOrderMenuId(order)) };
}

/** Stores the order that applyRule returns, and notifies the store, unless it is the stored order itself. */
async function writeLinkOrder(
  dependencies: WriteDependencies,
  orderId: string,
  applyRule: (state: StoredLinkOrder, context: StoreContext) => Order | Promise<Order>,
): Promise<void> {
  const { storeId } = await getOrderLink(dependencies.database, orderId);
  await runStoreTransaction(dependencies, storeId, async (context) => {
    const state = await loadLinkOrder(context.transaction, orderId);
    const after = await applyRule(state, context);
    if (after === state.order) return;

    const authorship = { by: CUSTOMER_AUTHOR, at: context.now.toISOString() };
    await saveChangedOrder(context, { before: state.order, after }, authorship);
    await enqueueOrderNotifications(context, [orderId], after.status === 'cancelled' ? 'cancelled' : 'changed');
  });
}

export function changeLinkOrder(
  dependencies: WriteDependencies,
  orderId: string,
  request: LinkOrderChange,
): Promise<void> {
  return writeLinkOrder(dependencies, orderId, async (state, context) => {
    // A merge moves orders to the remaining customer, so the first record is the current one.
    const [customer = null] = await loadCustomers(context, [state.order.customerId]);
    return applyCustomerChange(state, { request, customer, changeId: randomUUID(), now: context.now });
  });
}

export function cancelLinkOrder(dependencies: WriteDependencies, orderId: string): Promise<void> {
  return writeLinkOrder(dependencies, orderId, (state, { now }) => applyCustomerCancellation(state, now));
}
