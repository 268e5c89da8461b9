import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { Executor } from '../../database/connection';
import { SESSION_IDLE_DAYS } from '../auth/sessions';

/** Longer than SESSION_IDLE_DAYS, so a device that can still sign its requests finds the records of its keys and cursor. */
const IDEMPOTENCY_RETENTION_DAYS = 120;

export async function deleteExpiredRecords(executor: Executor, now: Date): Promise<void> {
  const timestamp = now.toISOString();
  const sessionLimit = subDays(now, SESSION_IDLE_DAYS).toISOString();
  const idempotencyLimit = subDays(now, IDEMPOTENCY_RETENTION_DAYS).toISOString();

  // An expired code counts against the request limits for a day.
  await executor.deleteFrom('signInCodes').where('requestedAt', '<', subDays(now, 1).toISOString()).execute();
  await executor.deleteFrom('passkeyChallenges').where('expiresAt', '<', timestamp).execute();
  await executor.deleteFrom('invites').where('expiresAt', '<', timestamp).execute();
  await executor.deleteFrom('sessions').where('lastUsedAt', '<', sessionLimit).execute();
  await executor.deleteFrom('idempotencyRecords').where('createdAt', '<', idempotencyLimit).execute();
  await executor.deleteFrom('storeRevisions').where('createdAt', '<', idempotencyLimit).execute();
}

/**
 * A killed process leaves its running jobs locked, and graphile-worker would release them after four hours.
 * A notification job ends within SEND_TIMEOUT_MS, so a lock older than 50 seconds has no live owner.
 */
export async function unlockAbandonedJobs(executor: Executor): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '50 seconds'
    ))
  `.execute(executor);
}
