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
import {
  insertIdempotencyRecords,
  listIdempotencyRecords,
  matchRecordedEntityId,
  type IdempotencyKey,
  type IdempotencyRecord,
} from '../sync/idempotency';
import { countLinkOrders, type MenuLink } from './queries';

export type LinkSubmission = { request: LinkOrderRequest; idempotencyKey: IdempotencyKey | null };

/** The stored state, advanced in memory by each accepted order, and the rows to insert. */
type Batch = {
  menu: Menu;
  nextNumber: number;
  customersByPhone: Map<string | null, Customer>;
  orderCountsByCustomerId: Map<string | null, number>;
  storedRecords: IdempotencyRecord[];
  newRecords: IdempotencyRecord[];
  newCustomers: Customer[];
  newOrders: NumberedOrder[];
};

async function loadBatch(
  { transaction, store, now }: StoreContext,
  link: MenuLink,
  submissions: LinkSubmission[],
): Promise<Batch> {
  const phones = submissions.map(({ request }) => request.phone);
  const keys = submissions.flatMap(({ idempotencyKey }) => idempotencyKey?.key ?? []);
  const menu = await getMenu(transaction, store.id, link.menuId);
  const customers = await listCustomersByPhone(transaction, store.id, phones);
  const customerIds = customers.map((customer) => customer.id);
  return {
    menu,
    nextNumber: await getNextOrderNumber(transaction, store.id, getOrderBusinessDate(menu, now)),
    customersByPhone: new Map(customers.map((customer) => [customer.phone, customer])),
    orderCountsByCustomerId: await countLinkOrders(transaction, menu, customerIds),
    storedRecords: await listIdempotencyRecords(transaction, link.token, keys),
    newRecords: [],
    newCustomers: [],
    newOrders: [],
  };
}

/** Adds the order to `batch`. A refusal throws before `batch` is modified. */
function acceptOrder(
  { store, now }: StoreContext,
  batch: Batch,
  { request, idempotencyKey }: LinkSubmission,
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
  if (idempotencyKey) batch.newRecords.push({ ...idempotencyKey, entityId: order.id });
  return order;
}

/** Returns the order that an earlier submission with the same key created, or else accepts a new order. */
async function resolveSubmission(
  context: StoreContext,
  batch: Batch,
  submission: LinkSubmission,
): Promise<NumberedOrder> {
  const records = [...batch.storedRecords, ...batch.newRecords];
  const orderId = submission.idempotencyKey && matchRecordedEntityId(records, submission.idempotencyKey);
  if (!orderId) return acceptOrder(context, batch, submission);
  return batch.newOrders.find(({ id }) => id === orderId) ?? getOrder(context.transaction, context.store.id, orderId);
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
  const results: (NumberedOrder | DomainError)[] = [];
  for (const submission of submissions) {
    try {
      results.push(await resolveSubmission(context, batch, submission));
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      results.push(error);
    }
  }

  await insertCustomers(context, batch.newCustomers);
  await saveNewOrders(context, batch.newOrders, { by: CUSTOMER_AUTHOR, at: context.now.toISOString() });
  await insertIdempotencyRecords(context, link.token, batch.newRecords);
  return results;
}
