import type { Dependencies } from '../../dependencies';
import { runStoreTransaction } from '../stores/storeTransaction';
import { NotifierRateLimitError, NotifierTimeoutError } from './notifier';
import { insertAlerts } from './queries';
import {
  deletePendingNotifications,
  postponeNotifications,
  type PendingNotification,
  type Postponement,
} from './queueQueries';

const MAX_RATE_LIMITED_RETRIES = 9;
const MAX_RATE_LIMITED_AGE_MS = 15 * 60_000;

type RetryPolicy = Postponement & { canRetry: (notification: PendingNotification) => boolean };

function getRetryPolicy(error: Error, notifications: PendingNotification[], retryDelaysMs: number[]): RetryPolicy {
  if (error instanceof NotifierRateLimitError) {
    return {
      counter: 'rateLimitCount',
      delayMs: error.retryAfterMs,
      canRetry: ({ rateLimitCount, ageMs }) =>
        rateLimitCount < MAX_RATE_LIMITED_RETRIES && ageMs + error.retryAfterMs <= MAX_RATE_LIMITED_AGE_MS,
    };
  }

  // A message that timed out may have been delivered, and a retry would duplicate it.
  const maxRetryCount = error instanceof NotifierTimeoutError ? 0 : retryDelaysMs.length;
  return {
    counter: 'failureCount',
    delayMs: Math.max(...notifications.map(({ failureCount }) => retryDelaysMs[failureCount] ?? 0)),
    canRetry: ({ failureCount }) => failureCount < maxRetryCount,
  };
}

/** Postpones the notifications of a failed message. Those without a remaining retry become alerts. */
export async function handleSendFailure(
  dependencies: Dependencies,
  storeId: string,
  notifications: PendingNotification[],
  error: Error,
): Promise<void> {
  const policy = getRetryPolicy(error, notifications, dependencies.config.notificationRetryDelaysMs);
  await postponeNotifications(dependencies.database, notifications.filter(policy.canRetry), policy);

  const failedNotifications = notifications.filter((notification) => !policy.canRetry(notification));
  if (failedNotifications.length === 0) return;
  await runStoreTransaction(dependencies, storeId, async ({ transaction, now, publishChange }) => {
    const alerts = failedNotifications.map(({ orderId, kind }) => ({
      storeId,
      orderId,
      kind,
      failedAt: now.toISOString(),
    }));
    await deletePendingNotifications(transaction, failedNotifications);
    await insertAlerts(transaction, alerts);
    publishChange({ topic: 'store' });
  });
}
