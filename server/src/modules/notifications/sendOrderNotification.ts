import { formatOrderNotification } from '@chanjang/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Dependencies } from '../../dependencies';
import { runStoreTransaction } from '../stores/storeTransaction';
import { NotifierRateLimitError } from './notifier';
import { findNotificationContent, insertAlert, insertNotificationJobs, type NotificationJob } from './queries';

function recordAlert(dependencies: Dependencies, { storeId, orderId }: NotificationJob): Promise<void> {
  return runStoreTransaction(dependencies, storeId, async ({ transaction, now, publishChange }) => {
    await insertAlert(transaction, { storeId, orderId, failedAt: now.toISOString() });
    publishChange({ topic: 'store' });
  });
}

/** Each retry is a new job. The attempts of the job queue itself are left for database errors. */
function handleSendFailure(dependencies: Dependencies, job: NotificationJob, error: Error): Promise<void> {
  const { database, config } = dependencies;
  if (error instanceof NotifierRateLimitError) return insertNotificationJobs(database, [job], error.retryAfterMs);

  const retryDelayMs = config.notificationRetryDelaysMs[job.failureCount];
  if (retryDelayMs === undefined) return recordAlert(dependencies, job);
  return insertNotificationJobs(database, [{ ...job, failureCount: job.failureCount + 1 }], retryDelayMs);
}

export async function sendOrderNotification(
  dependencies: Dependencies,
  job: NotificationJob,
  log: FastifyBaseLogger,
): Promise<void> {
  const { database, notifier } = dependencies;
  // The store may have been deleted or disconnected since the job was enqueued.
  const content = await findNotificationContent(database, job.orderId);
  if (!content?.notifyChatId) return;
  if (!notifier) return recordAlert(dependencies, job);

  await notifier.send(content.notifyChatId, formatOrderNotification(content)).catch((error: Error) => {
    log.warn({ err: error, ...job }, 'notifier.send failed');
    return handleSendFailure(dependencies, job, error);
  });
}
