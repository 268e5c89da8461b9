import { getOrderCustomerName } from '../order/orderFields';
import { orderSchema, type Order } from '../order/schemas';
import { toOrderReference, type OrderReference } from './orderRules';

type Difference = { kind: 'stock' } | { kind: 'amountDue' | 'total'; expectedAmount: number; actualAmount: number };

/** A difference between an entity as the device displayed it and as the server stored it. */
export type Conflict = Difference & {
  /** A later conflict with the same id replaces an earlier one. */
  id: string;
  order: OrderReference;
  customerName: string | null;
};

type Expectation = { amountDue: number; total?: number; hasLines: boolean };

function listDifferences({ amountDue, total, hasLines }: Expectation, order: Order): Difference[] {
  const differences: Difference[] = order.hasStockConflict && hasLines ? [{ kind: 'stock' }] : [];
  if (order.amountDue !== amountDue) {
    differences.push({ kind: 'amountDue', expectedAmount: amountDue, actualAmount: order.amountDue });
  } else if (total !== undefined && order.total !== total) {
    differences.push({ kind: 'total', expectedAmount: total, actualAmount: order.total });
  }
  return differences;
}

export function listOrderConflicts(expectation: Expectation, response: unknown): Conflict[] {
  const order = orderSchema.safeParse(response).data;
  if (!order) return [];

  return listDifferences(expectation, order).map((difference) => ({
    ...difference,
    id: `${order.id}:${difference.kind}`,
    order: toOrderReference(order),
    customerName: getOrderCustomerName(order),
  }));
}
