import {
  orderSchema,
  type Order,
  type OrderCharges,
  type OrderLine,
  type OrderList,
  type Payment,
  type StatusEvent,
} from '@chanjang/core';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Executor } from '../../database/connection';
import { requireRow, toPage } from '../../database/rows';
import type { Tables } from '../../database/tables';

export type NumberedOrder = Order & { number: number };

const ORDER_COLUMNS = orderSchema
  .omit({
    customerName: true,
    customerPhone: true,
    customerRegion: true,
    lines: true,
    statusEvents: true,
    payments: true,
  })
  .keyof().options;

/** Inside JSON, PostgreSQL would otherwise write a timestamp in the time zone of the connection. */
function formatIsoTimestamp(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const LINES = sql<OrderLine[]>`(
  select json_agg(json_build_object(
    'id', order_id || ':' || menu_item_id, 'orderId', order_id, 'menuItemId', menu_item_id,
    'nameSnapshot', name_snapshot, 'unitPrice', unit_price, 'qty', qty,
    'freeQty', free_qty, 'customUnitPrice', custom_unit_price, 'note', note
  ) order by sort) from order_lines where order_id = orders.id
)`;

const STATUS_EVENTS = sql<StatusEvent[]>`(
  select json_agg(json_build_object(
    'id', order_id || ':' || "to", 'orderId', order_id, 'from', "from", 'to', "to",
    'by', "by", 'at', ${formatIsoTimestamp('at')}
  ) order by sort) from status_events where order_id = orders.id
)`;

const PAYMENTS = sql<Payment[]>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'amount', amount, 'method', method, 'paidAt', ${formatIsoTimestamp('paidAt')}, 'createdBy', created_by,
    'expectedAmountPaid', expected_amount_paid, 'isCredit', is_credit,
    'voidedAt', ${formatIsoTimestamp('voidedAt')}, 'voidedBy', voided_by
  ) order by sort), '[]') from payments where order_id = orders.id
)`;

type OrderCustomerColumns = Pick<Order, 'customerName' | 'customerPhone' | 'customerRegion'>;
type OrderQuery = SelectQueryBuilder<Tables & { customer: OrderCustomerColumns }, 'orders' | 'customer', NumberedOrder>;

/** The limit keeps this one index lookup per order. A plain join can make PostgreSQL read every customer. */
const CUSTOMER = sql<OrderCustomerColumns>`(
  select name as customer_name, phone as customer_phone, region as customer_region
  from customers where id = orders.customer_id limit 1
)`;

/** Selects complete orders in one statement. Add conditions on 'orders.<column>'. */
export function selectOrders(executor: Executor, storeId: string): OrderQuery {
  return executor
    .selectFrom('orders')
    .leftJoinLateral(CUSTOMER.as('customer'), (join) => join.onTrue())
    .select(ORDER_COLUMNS)
    .selectAll('customer')
    .select([LINES.as('lines'), STATUS_EVENTS.as('statusEvents'), PAYMENTS.as('payments')])
    .where('orders.storeId', '=', storeId);
}

export type ChargedOrder = OrderCharges &
  Pick<NumberedOrder, 'id' | 'storeId' | 'businessDate' | 'number' | 'customerName' | 'fulfilment' | 'source'>;

/** Runs `query` for only the fields that the tax split and the export need, which is faster for many orders. */
export function readChargedOrders(query: OrderQuery): Promise<ChargedOrder[]> {
  return query
    .clearSelect()
    .select(['id', 'storeId', 'businessDate', 'number', 'customerName', 'fulfilment', 'source'])
    .select([LINES.as('lines'), 'bundles', 'manualDiscount', 'deliveryFee', 'corrections'])
    .execute();
}

/** Pages in id order, so a write between two requests cannot shift an order off both pages. */
export async function readOrderPage(
  query: OrderQuery,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<OrderList> {
  const orders = await (cursor ? query.where('orders.id', '>', cursor) : query)
    .orderBy('orders.id')
    .limit(limit + 1)
    .execute();
  const { rows, nextCursor } = toPage(orders, limit, (order) => order.id);
  return { orders: rows, nextCursor };
}

export function findOrder(executor: Executor, storeId: string, orderId: string): Promise<NumberedOrder | undefined> {
  return selectOrders(executor, storeId).where('orders.id', '=', orderId).executeTakeFirst();
}

export async function getOrder(executor: Executor, storeId: string, orderId: string): Promise<NumberedOrder> {
  return requireRow(await findOrder(executor, storeId, orderId));
}

/** Returns orders in number order. A limit of null returns all of them. */
export function listOrdersOnDate(
  executor: Executor,
  storeId: string,
  { date, afterNumber = 0, limit = null }: { date: string; afterNumber?: number; limit?: number | null },
): Promise<NumberedOrder[]> {
  return selectOrders(executor, storeId)
    .where('orders.businessDate', '=', date)
    .where('orders.number', '>', afterNumber)
    .orderBy('orders.number')
    .limit(limit)
    .execute();
}

/** Call under the store lock. A rolled-back order leaves no gap, because there is no separate counter. */
export async function getNextOrderNumber(
  transaction: Executor,
  storeId: string,
  businessDate: string,
): Promise<number> {
  const lastOrder = await transaction
    .selectFrom('orders')
    .select('number')
    .where('storeId', '=', storeId)
    .where('businessDate', '=', businessDate)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (lastOrder?.number ?? 0) + 1;
}
