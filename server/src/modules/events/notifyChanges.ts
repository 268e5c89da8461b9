import type { ChangeEvent } from '@chanjang/core';
import { sql } from 'kysely';
import type { Executor } from '../../database/connection';

export const CHANGE_CHANNEL = 'store_changes';

export type ChangeNotification = { storeId: string; events: ChangeEvent[] };

/** Inside a transaction, PostgreSQL delivers the notification on commit and discards it on rollback. */
export async function notifyChanges(executor: Executor, storeId: string, events: ChangeEvent[]): Promise<void> {
  if (events.length === 0) return;
  const eventsByKey = new Map(events.map((event) => [`${event.topic}/${event.date}`, event]));
  const notification: ChangeNotification = { storeId, events: [...eventsByKey.values()] };
  await sql`select pg_notify(${CHANGE_CHANNEL}, ${JSON.stringify(notification)})`.execute(executor);
}
