import { randomUUID } from 'node:crypto';
import {
  applyLinkOrder,
  assertLinkOrderTotal,
  buildCustomer,
  createEntityReader,
  createRateLimitError,
  CUSTOMER_AUTHOR,
  DomainError,
  findRegionByName,
  isReturningCustomer,
  LIMITS,
  mergeEntities,
  type Customer,
  type EntityLists,
  type LinkOrderRequest,
  type Store,
} from '@chanjang/core';
import type { DistinctValueLimit } from '../../distinctValueLimit';
import { insertCustomers, listCustomersByPhone } from '../customers/queries';
import { getMenu } from '../menus/queries';
import { getOrder, type NumberedOrder } from '../orders/queries';
import { saveNewOrders } from '../orders/saveOrders';
import type { MenuLink } from '../stores/linkQueries';
import type { StoreContext } from '../stores/storeTransaction';
import { openIdempotencyLog, type IdempotencyKey, type WriteResult } from '../sync/idempotency';
import { countLinkOrders } from './queries';

export type LinkSubmission = {
  request: LinkOrderRequest;
  idempotencyKey: IdempotencyKey | null;
  clientAddress: string;
};

type LinkOrderContext = StoreContext & { recordNewPhone: DistinctValueLimit };

type Batch = {
  menuId: string;
  /** The stored menu and customers, with the changes of the orders that have been accepted. */
  entities: EntityLists;
  orderCountsByCustomerId: Map<string | null, number>;
  /** As they were before their first order. */
  newCustomers: Customer[];
};

async function loadBatch(
  { transaction, store }: StoreContext,
  menuId: string,
  submissions: LinkSubmission[],
): Promise<Batch> {
  const phones = submissions.map(({ request }) => request.phone);
  const menu = await getMenu(transaction, store.id, menuId);
  const customers = await listCustomersByPhone(transaction, store.id, phones);
  const customerIds = customers.map((customer) => customer.id);
  const orderCountsByCustomerId = await countLinkOrders(transaction, menu, customerIds);
  return { menuId, entities: { menus: [menu], customers }, orderCountsByCustomerId, newCustomers: [] };
}

function buildNewCustomer({ name, phone, address, region = null }: LinkOrderRequest, store: Store): Customer {
  const customer = buildCustomer({ id: randomUUID(), name, phone, address }, store);
  return { ...customer, region: customer.region ?? findRegionByName(region, store.regions) };
}

/** Adds the order to `batch`. A rejection throws before `batch` is modified. */
function acceptOrder(
  { store, now, recordNewPhone }: LinkOrderContext,
  batch: Batch,
  { request, clientAddress }: LinkSubmission,
): WriteResult {
  if (store.areLinksPaused) throw new DomainError('ordering_paused');
  const { phone } = request;
  const knownCustomer = createEntityReader(store, batch.entities).findCustomerByPhone(phone);
  const customer = knownCustomer ?? buildNewCustomer(request, store);
  const entities = createEntityReader(store, { ...batch.entities, customers: [customer] });
  const orderId = randomUUID();
  const changes = applyLinkOrder(
    { orderId, menuId: batch.menuId, customerId: customer.id, request },
    { entities, now },
  );

  assertLinkOrderTotal(changes.orders[0], store);
  const orderCount = batch.orderCountsByCustomerId.get(customer.id) ?? 0;
  if (orderCount >= LIMITS.linkOrdersPerPhone) throw new DomainError('link_order_limit');
  if (!isReturningCustomer(request, knownCustomer)) {
    const delayMs = recordNewPhone(`${store.id}/${clientAddress}`, phone, now);
    if (delayMs > 0) throw createRateLimitError(delayMs);
  }

  batch.entities = mergeEntities(batch.entities, changes);
  batch.orderCountsByCustomerId.set(customer.id, orderCount + 1);
  if (!knownCustomer) batch.newCustomers.push(customer);
  return { entityId: orderId };
}

function catchRejection(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  throw error;
}

/**
 * Places the submissions for one link in order, with the same results as one transaction each, but with one set of
 * statements and one commit. Returns the order or the rejection for each submission.
 */
export async function placeLinkOrders(
  context: LinkOrderContext,
  link: MenuLink,
  submissions: LinkSubmission[],
): Promise<(NumberedOrder | DomainError)[]> {
  const { transaction, store, now } = context;
  const batch = await loadBatch(context, link.menuId, submissions);
  const idempotencyKeys = submissions.map((submission) => submission.idempotencyKey);
  const log = await openIdempotencyLog(context, link.token, idempotencyKeys);

  const results: (WriteResult | DomainError)[] = [];
  for (const submission of submissions) {
    results.push(
      await log.runOnce(submission.idempotencyKey, () => acceptOrder(context, batch, submission)).catch(catchRejection),
    );
  }

  await insertCustomers(context, batch.newCustomers);
  const newOrders = await saveNewOrders(context, batch.entities.orders ?? [], {
    by: CUSTOMER_AUTHOR,
    at: now.toISOString(),
    linkToken: link.token,
  });
  await log.saveResults();

  const responses: (NumberedOrder | DomainError)[] = [];
  for (const result of results) {
    if (result instanceof DomainError) responses.push(result);
    else
      responses.push(
        newOrders.find(({ id }) => id === result.entityId) ?? (await getOrder(transaction, store.id, result.entityId)),
      );
  }
  return responses;
}
