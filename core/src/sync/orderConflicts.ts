import { getOrderCustomerName } from '../order/orderFields';
import { orderSchema, type Order } from '../order/schemas';
import type { Mutation, OrderReference } from './mutation';
import { toOrderReference } from './orderMutations';

type Difference = { kind: 'stock' } | { kind: 'amountDue' | 'total'; expectedAmount: number; actualAmount: number };

/** A difference between an order as the device showed it and as the server stored it. */
export type OrderConflict = Difference & {
  /** The same for one order and kind, so a later conflict replaces an earlier one. */
  id: string;
  order: OrderReference;
  customerName: string | null;
};

function listDifferences(mutation: Mutation<'createOrder' | 'updateOrder'>, order: Order): Difference[] {
  const isNewOrder = mutation.type === 'createOrder';
  const expectedAmountDue = isNewOrder ? mutation.expectedOrder.amountDue : mutation.expectedAmountDue;
  const differences: Difference[] = [];

  if (order.hasStockConflict && mutation.body.lines?.some(({ qty }) => qty > 0)) differences.push({ kind: 'stock' });
  if (order.amountDue !== expectedAmountDue) {
    differences.push({ kind: 'amountDue', expectedAmount: expectedAmountDue, actualAmount: order.amountDue });
  } else if (isNewOrder && order.total !== mutation.expectedOrder.total) {
    differences.push({ kind: 'total', expectedAmount: mutation.expectedOrder.total, actualAmount: order.total });
  }
  return differences;
}

/** `response` is the body with which the server accepted `mutation`. */
export function listOrderConflicts(mutation: Mutation, response: unknown): OrderConflict[] {
  if (mutation.type !== 'createOrder' && mutation.type !== 'updateOrder') return [];
  const order = orderSchema.safeParse(response).data;
  if (!order) return [];

  return listDifferences(mutation, order).map((difference) => ({
    ...difference,
    id: `${order.id}:${difference.kind}`,
    order: toOrderReference(order),
    customerName: getOrderCustomerName(order),
  }));
}
