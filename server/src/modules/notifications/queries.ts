import type { NotificationContent, NotificationKind, Order, Store } from '@chanjang/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import type { Tables } from '../../database/tables';

type AlertRow = Tables['notificationAlerts'];

export type ContentRow = Omit<NotificationContent, 'kind'> & Pick<Store, 'notifyChatId'> & Pick<Order, 'status'>;

export function selectContent(executor: Executor): SelectQueryBuilder<Tables, 'orders' | 'stores', ContentRow> {
  return executor
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .select(['number', 'businessDate', 'status', 'submittedName', 'total', 'fulfilment', 'locale', 'notifyChatId'])
    .select([
      sql<string | null>`(select name from customers where id = orders.customer_id)`.as('customerName'),
      sql<number>`(select sum(qty) from order_lines where order_id = orders.id)`.as('totalQty'),
    ]);
}

/** An order has one alert, which has the kind of its last failed message. */
export async function insertAlerts(executor: Executor, alerts: AlertRow[]): Promise<void> {
  const alertsByOrderId = new Map(alerts.map((alert) => [alert.orderId, alert]));
  await executor
    .insertInto('notificationAlerts')
    .values([...alertsByOrderId.values()])
    .onConflict((conflict) => conflict.column('orderId').doUpdateSet((eb) => ({ kind: eb.ref('excluded.kind') })))
    .execute();
}

/** Returns the kind of the deleted alert. */
export async function deleteAlert(executor: Executor, storeId: string, orderId: string): Promise<NotificationKind> {
  const alert = await executor
    .deleteFrom('notificationAlerts')
    .where('storeId', '=', storeId)
    .where('orderId', '=', orderId)
    .returning('kind')
    .executeTakeFirst();
  return requireRow(alert).kind;
}

/** Excludes the alerts that a cancellation has made obsolete. */
function selectAlerts(
  executor: Executor,
  storeId: string,
): SelectQueryBuilder<Tables, 'orders' | 'stores' | 'notificationAlerts', ContentRow> {
  return selectContent(executor)
    .innerJoin('notificationAlerts', 'notificationAlerts.orderId', 'orders.id')
    .where('notificationAlerts.storeId', '=', storeId)
    .where((eb) => eb('status', '<>', 'cancelled').or('kind', '=', 'cancelled'));
}

export async function countAlerts(executor: Executor, storeId: string): Promise<number> {
  const { alertCount } = await selectAlerts(executor, storeId)
    .clearSelect()
    .select((eb) => eb.fn.countAll<number>().as('alertCount'))
    .executeTakeFirstOrThrow();
  return alertCount;
}

export function listAlertRows(
  executor: Executor,
  storeId: string,
  offset: number,
  limit: number,
): Promise<(ContentRow & Omit<AlertRow, 'storeId'>)[]> {
  return selectAlerts(executor, storeId)
    .select(['orderId', 'kind', 'failedAt'])
    .orderBy('failedAt', 'desc')
    .orderBy('number', 'desc')
    .orderBy('orderId')
    .offset(offset)
    .limit(limit)
    .execute();
}
