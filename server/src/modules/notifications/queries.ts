import type { NotificationContent, Order, Store } from '@chanjang/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import type { Tables } from '../../database/tables';

export const NOTIFICATION_TASK = 'send_order_notification';

export type NotificationJob = { storeId: string; orderId: string; failureCount: number };

type AlertRow = Tables['notificationAlerts'];

type ContentRow = NotificationContent & Pick<Store, 'notifyChatId'>;

function selectContent(executor: Executor): SelectQueryBuilder<Tables, 'orders' | 'stores', ContentRow> {
  return executor
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .select(['number', 'submittedName', 'total', 'fulfilment', 'locale', 'notifyChatId'])
    .select([
      sql<string | null>`(select name from customers where id = orders.customer_id)`.as('customerName'),
      sql<number>`(select sum(qty) from order_lines where order_id = orders.id)`.as('totalQty'),
    ]);
}

export function findNotificationContent(executor: Executor, orderId: string): Promise<ContentRow | undefined> {
  return selectContent(executor).where('orders.id', '=', orderId).executeTakeFirst();
}

export async function insertNotificationJobs(executor: Executor, jobs: NotificationJob[], delayMs = 0): Promise<void> {
  await sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_record(null::graphile_worker.job_spec, json_build_object(
        'identifier', ${NOTIFICATION_TASK}::text,
        'payload', payload,
        'run_at', clock_timestamp() + ${delayMs} * interval '1 millisecond'
      ))
      from json_array_elements(${JSON.stringify(jobs)}) as payload
    ))
  `.execute(executor);
}

export async function insertAlert(executor: Executor, alert: AlertRow): Promise<void> {
  await executor
    .insertInto('notificationAlerts')
    .values(alert)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteAlert(executor: Executor, storeId: string, orderId: string): Promise<void> {
  const alert = await executor
    .deleteFrom('notificationAlerts')
    .where('storeId', '=', storeId)
    .where('orderId', '=', orderId)
    .returning('orderId')
    .executeTakeFirst();
  requireRow(alert);
}

export async function countAlerts(executor: Executor, storeId: string): Promise<number> {
  const { alertCount } = await executor
    .selectFrom('notificationAlerts')
    .select((eb) => eb.fn.countAll<number>().as('alertCount'))
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow();
  return alertCount;
}

export function listAlertRows(
  executor: Executor,
  storeId: string,
  offset: number,
  limit: number,
): Promise<(ContentRow & Omit<AlertRow, 'storeId'> & Pick<Order, 'businessDate'>)[]> {
  return selectContent(executor)
    .innerJoin('notificationAlerts', 'notificationAlerts.orderId', 'orders.id')
    .select(['orderId', 'failedAt', 'businessDate'])
    .where('notificationAlerts.storeId', '=', storeId)
    .orderBy('failedAt', 'desc')
    .orderBy('orderId')
    .offset(offset)
    .limit(limit)
    .execute();
}
