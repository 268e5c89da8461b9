import type { Order, StatusEvent } from '@chanjang/core';
import { sql, type Insertable } from 'kysely';
import type { Executor } from '../../database/connection';
import type { OrderTable } from '../../database/tables';
import type { StoreContext } from '../stores/storeTransaction';
import type { NumberedOrder } from './queries';

function toOrderRow(order: NumberedOrder): Insertable<OrderTable> {
  const { customerName, customerPhone, customerRegion, lines, statusEvents, payments, ...fields } = order;
  return {
    ...fields,
    bundles: JSON.stringify(order.bundles),
    corrections: JSON.stringify(order.corrections),
    editEvents: JSON.stringify(order.editEvents),
    stockShortfalls: JSON.stringify(order.stockShortfalls),
  };
}

export async function insertOrderRows({ transaction, revision }: StoreContext, orders: NumberedOrder[]): Promise<void> {
  const rows = orders.map((order) => ({ ...toOrderRow(order), revision }));
  await transaction.insertInto('orders').values(rows).execute();
}

export async function updateOrderRow(executor: Executor, order: NumberedOrder): Promise<void> {
  await executor.updateTable('orders').set(toOrderRow(order)).where('id', '=', order.id).execute();
}

export async function insertOrderLines(executor: Executor, orders: Order[]): Promise<void> {
  const rows = orders.flatMap(({ lines }) => lines.map(({ id, ...line }, sort) => ({ ...line, sort })));
  await executor.insertInto('orderLines').values(rows).execute();
}

export async function replaceOrderLines(executor: Executor, order: Order): Promise<void> {
  await executor.deleteFrom('orderLines').where('orderId', '=', order.id).execute();
  await insertOrderLines(executor, [order]);
}

export async function insertStatusEvents(executor: Executor, events: StatusEvent[]): Promise<void> {
  if (events.length === 0) return;
  await executor
    .insertInto('statusEvents')
    .values(events.map(({ id, ...row }) => row))
    .execute();
}

export async function addOrderedQty(context: StoreContext, stockChanges: Map<string, number>): Promise<void> {
  if (stockChanges.size === 0) return;
  await sql`
    update menu_items set ordered_qty = ordered_qty + changes.qty, revision = ${context.revision}
    from unnest(${[...stockChanges.keys()]}::uuid[], ${[...stockChanges.values()]}::integer[]) as changes (id, qty)
    where menu_items.id = changes.id
  `.execute(context.transaction);
}
