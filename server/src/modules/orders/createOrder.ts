import { randomUUID } from 'node:crypto';
import { assertValidOrder, buildOrder, getOrderMenuId, type CreateOrderRequest } from '@chanjang/core';
import { getCustomerForWrite } from '../customers/getCustomerForWrite';
import { getAuthorship, type MutationContext } from '../sync/executeMutation';
import { findOrder, getNextOrderNumber } from './queries';
import { saveNewOrders } from './saveOrders';
import { checkStock, prepareRequest } from './staffOrderPolicy';

export async function createOrder(context: MutationContext, body: CreateOrderRequest): Promise<string> {
  const { transaction, store } = context;
  if (body.id && (await findOrder(transaction, store.id, body.id))) return body.id;

  const { menu, request } = await prepareRequest(context, getOrderMenuId(body), body);
  const customer = request.customerId ? await getCustomerForWrite(context, request.customerId) : null;
  const authorship = getAuthorship(context, request.createdAt);
  const id = request.id ?? randomUUID();
  const order = buildOrder({ request: { ...request, id }, menu, customer, store, authorship });
  assertValidOrder(order);
  const { hasStockConflict } = checkStock(context, menu, { before: null, after: order }, request.overrideStock);

  const number = await getNextOrderNumber(transaction, store.id, order.businessDate);
  await saveNewOrders(context, [{ ...order, number, hasStockConflict }], authorship);
  return order.id;
}
