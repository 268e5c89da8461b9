import { calculateCashReceiptDue, type Order, type StatusEvent, type TaxFlags } from '@chanjang/core';
import { sql, type Insertable } from 'kysely';
import type { Executor } from '../../database/connection';
import type { OrderTable } from '../../database/tables';
import type { StoreContext } from '../stores/storeTransaction';
import type { NumberedOrder } from './queries';
import { toTaxFlags, type TaxFlagRow } from './taxFlags';

function toOrderRow(order: NumberedOrder): Insertable<OrderTable> {
  const { customerName, customerPhone, customerRegion, lines, statusEvents, payments, ...fields } = order;
  return {
    ...fields,
    isCashReceiptDue: calculateCashReceiptDue(order) !== 0,
    bundles: JSON.stringify(order.bundles),
    corrections: JSON.stringify(order.corrections),
    editEvents: JSON.stringify(order.editEvents),
    stockShortfalls: JSON.stringify(order.stockShortfalls),
  };
}

export async function insertOrderRows(
  { transaction, revision }: StoreContext,
  orders: NumberedOrder[],
  linkToken: string | null,
): Promise<void> {
  const rows = orders.map((order) => ({ ...toOrderRow(order), revision, linkToken }));
  await transaction.insertInto('orders').values(rows).execute();
}

export async function updateOrderRow(executor: Executor, order: NumberedOrder): Promise<void> {
  await executor.updateTable('orders').set(toOrderRow(order)).where('id', '=', order.id).execute();
}

/**
 * A line that is not in keptFlags gets the current flag of its dish. The insert reads it, so that a new order takes no
 * further query. Returns the flags of all inserted lines.
 */
export async function insertOrderLines(executor: Executor, orders: Order[], keptFlags?: TaxFlags): Promise<TaxFlags> {
  const lines = orders.flatMap((order) =>
    order.lines.map(({ id, ...line }, sort) => ({ ...line, sort, isTaxExempt: keptFlags?.get(id) })),
  );
  const { rows } = await sql<TaxFlagRow>`
    insert into order_lines (
      order_id, menu_item_id, name_snapshot, unit_price, qty, free_qty, custom_unit_price, note, sort, is_tax_exempt
    )
    select
      "orderId", "menuItemId", "nameSnapshot", "unitPrice", qty, "freeQty", "customUnitPrice", note, sort,
      coalesce(
        "isTaxExempt",
        (select is_tax_exempt from dishes where id = (select dish_id from menu_items where id = "menuItemId")),
        false
      )
    from json_to_recordset(${JSON.stringify(lines)}) as lines (
      "orderId" uuid, "menuItemId" uuid, "nameSnapshot" text, "unitPrice" integer, qty integer, "freeQty" integer,
      "customUnitPrice" integer, note text, sort integer, "isTaxExempt" boolean
    )
    returning order_id, menu_item_id, is_tax_exempt
  `.execute(executor);
  return toTaxFlags(rows);
}

export async function replaceOrderLines(executor: Executor, order: Order, keptFlags: TaxFlags): Promise<TaxFlags> {
  await executor.deleteFrom('orderLines').where('orderId', '=', order.id).execute();
  return insertOrderLines(executor, [order], keptFlags);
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
