import { randomUUID } from 'node:crypto';
import {
  applyStockChanges,
  buildCustomer,
  buildLinkOrder,
  calculateStockChanges,
  CUSTOMER_AUTHOR,
  DomainError,
  getOrderBusinessDate,
  LIMITS,
  type Customer,
  type LinkOrderRequest,
  type Menu,
} from '@chanjang/core';
import { insertCustomers, listCustomersByPhone } from '../customers/queries';
import { getMenu } from '../menus/queries';
import { getNextOrderNumber, getOrder, type NumberedOrder } from '../orders/queries';
import { saveNewOrders } from '../orders/saveOrders';
import type { StoreContext } from '../stores/storeTransaction';
import { openIdempotencyLog, type IdempotencyKey } from '../sync/idempotency';
import { countLinkOrders, type MenuLink } from './queries';

export type LinkSubmission = { request: LinkOrderRequest; idempotencyKey: IdempotencyKey | null };

/** The stored state, advanced in memory by each accepted order, and the rows to insert. */
type Batch = {
  menu: Menu;
  nextNumber: number;
  customersByPhone: Map<string | null, Customer>;
  orderCountsByCustomerId: Map<string | null, number>;
  newCustomers: Customer[];
  newOrders: NumberedOrder[];
};

async function loadBatch(
  { transaction, store, now }: StoreContext,
  link: MenuLink,
  submissions: LinkSubmission[],
): Promise<Batch> {
  const phones = submissions.map(({ request }) => request.phone);
  const menu = await getMenu(transaction, store.id, link.menuId);
  const customers = await listCustomersByPhone(transaction, store.id, phones);
  const customerIds = customers.map((customer) => customer.id);
  return {
    menu,
    nextNumber: await getNextOrderNumber(transaction, store.id, getOrderBusinessDate(menu, now)),
    customersByPhone: new Map(customers.map((customer) => [customer.phone, customer])),
    orderCountsByCustomerId: await countLinkOrders(transaction, menu, customerIds),
    newCustomers: [],
    newOrders: [],
  };
}

/** Adds the order to `batch`. A refusal throws before `batch` is modified. */
function acceptOrder(
  { store, now }: StoreContext,
  batch: Batch,
  request: LinkOrderRequest,
): NumberedOrder {
  const { name, phone, address } = request;
  const existingCustomer = batch.customersByPhone.get(phone);
  const customer = existingCustomer ?? buildCustomer({ id: randomUUID(), name, phone, address }, store);
  const order = {
    ...buildLinkOrder({ orderId: randomUUID(), request, menu: batch.menu, customer, store, now }),
    number: batch.nextNumber,
  };
  const orderCount = batch.orderCountsByCustomerId.get(customer.id) ?? 0;
  if (orderCount >= LIMITS.linkOrdersPerPhone) throw new DomainError('link_order_limit');

  batch.nextNumber += 1;
  batch.menu.items = applyStockChanges(batch.menu.items, calculateStockChanges([{ before: null, after: order }]));
  batch.customersByPhone.set(phone, { ...customer, prepaidBalance: customer.prepaidBalance - order.prepaidApplied });
  batch.orderCountsByCustomerId.set(customer.id, orderCount + 1);
  batch.newOrders.push(order);
  if (!existingCustomer) batch.newCustomers.push(customer);
  return order;
}

/**
 * Places the submissions for one link in order, with the same results as one transaction each, but with one set of
 * statements and one commit. Returns the order or the refusal for each submission.
 */
export async function placeLinkOrders(
  context: StoreContext,
  link: MenuLink,
  submissions: LinkSubmission[],
): Promise<(NumberedOrder | DomainError)[]> {
  const batch = await loadBatch(context, link, submissions);
  const log = await openIdempotencyLog(context, link.token, submissions.map(({ idempotencyKey }) => idempotencyKey));
  const results: (NumberedOrder | DomainError)[] = [];
  for (const { request, idempotencyKey } of submissions) {
    try {
      const { entityId } = await log.runOnce(idempotencyKey, () => ({ entityId: acceptOrder(context, batch, request).id }));
      const newOrder = batch.newOrders.find(({ id }) => id === entityId);
      results.push(newOrder ?? (await getOrder(context.transaction, context.store.id, entityId)));
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      results.push(error);
    }
  }

  await insertCustomers(context, batch.newCustomers);
  await saveNewOrders(context, batch.newOrders, { by: CUSTOMER_AUTHOR, at: context.now.toISOString() });
  await log.saveResults();
  return results;
}
