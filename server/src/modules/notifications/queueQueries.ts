import type { NotificationKind } from '@chanjang/core';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Executor } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { SEND_TIMEOUT_MS } from './notifier';
import { selectContent, type ContentRow } from './queries';

export const NOTIFICATION_TASK = 'send_order_notification';

/** A job sends the next message of its store, if one is due. A redundant job therefore has no effect. */
export type NotificationJob = { storeId: string };

type PendingRow = Selectable<Tables['pendingNotifications']>;

export type PendingNotification = ContentRow &
  Pick<PendingRow, 'orderId' | 'storeId' | 'sort' | 'kind' | 'failureCount' | 'rateLimitCount'> & { ageMs: number };

export type Postponement = { delayMs: number; counter: 'failureCount' | 'rateLimitCount' };

/** Longer than a send, so that a claim expires only if its process or database connection has failed. */
const CLAIM_DURATION_MS = SEND_TIMEOUT_MS + 20_000;

function addToNow(delayMs: number): RawBuilder<string> {
  return sql`clock_timestamp() + ${delayMs} * interval '1 millisecond'`;
}

function addJob(storeId: RawBuilder<unknown>, runAt: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`graphile_worker.add_job(${NOTIFICATION_TASK}, json_build_object('storeId', ${storeId}), run_at => ${runAt})`;
}

/** An order can have several pending rows, so a row is identified by its index in the queue of its store. */
function matchRows(notifications: PendingNotification[]): RawBuilder<boolean> {
  return sql`(store_id, sort) in (${sql.join(notifications.map(({ storeId, sort }) => sql`(${storeId}, ${sort})`))})`;
}

/** Appends the orders to the queue of the store and adds a job, in one statement. */
export async function insertPendingNotifications(
  executor: Executor,
  storeId: string,
  orderIds: string[],
  kind: NotificationKind,
): Promise<void> {
  await sql`
    with inserted as (
      insert into pending_notifications (store_id, kind, order_id) select ${storeId}, ${kind}, unnest(${orderIds}::uuid[])
    )
    select from ${addJob(sql`${storeId}::text`, sql`now()`)}
  `.execute(executor);
}

/** Adds a job for the time at which the first notification of a store is due. Without storeId, covers every store. */
export async function scheduleNextAttempts(executor: Executor, storeId?: string): Promise<void> {
  const query = executor
    .selectFrom('pendingNotifications')
    .select(['storeId', 'nextAttemptAt'])
    .orderBy('storeId')
    .orderBy('sort');
  const firstRows = storeId ? query.where('storeId', '=', storeId).limit(1) : query.distinctOn('storeId');
  await sql`select from ${firstRows} as first_rows, ${addJob(sql`store_id`, sql`next_attempt_at`)}`.execute(executor);
}

/**
 * Returns true if the first notification of the store was due, and postpones it by CLAIM_DURATION_MS. One job at a
 * time, in any process, can therefore send for a store, which keeps its messages in order.
 */
export async function claimQueue(executor: Executor, storeId: string): Promise<boolean> {
  const firstSort = executor
    .selectFrom('pendingNotifications')
    .select('sort')
    .where('storeId', '=', storeId)
    .orderBy('sort')
    .limit(1);
  const { numUpdatedRows } = await executor
    .updateTable('pendingNotifications')
    .set({ nextAttemptAt: addToNow(CLAIM_DURATION_MS) })
    .where('storeId', '=', storeId)
    .where('sort', '=', firstSort)
    .where('nextAttemptAt', '<=', addToNow(0))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function listPendingNotifications(
  executor: Executor,
  storeId: string,
  limit: number,
): Promise<PendingNotification[]> {
  const firstRows = executor
    .selectFrom('pendingNotifications')
    .selectAll()
    .where('storeId', '=', storeId)
    .orderBy('sort')
    .limit(limit);
  return selectContent(executor)
    .innerJoin(firstRows.as('pending'), 'pending.orderId', 'orders.id')
    .select(['orderId', 'pending.storeId', 'pending.sort', 'pending.kind', 'failureCount', 'rateLimitCount'])
    .select(sql<number>`extract(epoch from now() - queued_at) * 1000`.as('ageMs'))
    .orderBy('pending.sort')
    .execute();
}

export async function postponeNotifications(
  executor: Executor,
  notifications: PendingNotification[],
  { delayMs, counter }: Postponement,
): Promise<void> {
  if (notifications.length === 0) return;
  await executor
    .updateTable('pendingNotifications')
    .set('nextAttemptAt', addToNow(delayMs))
    .set(counter, (eb) => eb(counter, '+', 1))
    .where(matchRows(notifications))
    .execute();
}

export async function deletePendingNotifications(
  executor: Executor,
  notifications: PendingNotification[],
): Promise<void> {
  await executor.deleteFrom('pendingNotifications').where(matchRows(notifications)).execute();
}
