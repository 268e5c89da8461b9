import { formatOrderNotification } from '@chanjang/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Dependencies } from '../../dependencies';
import { findOrder } from '../orders/queries';
import { getStore } from '../stores/queries';
import { runStoreTransaction } from '../stores/storeTransaction';
import { NotifierRateLimitError } from './notifier';
import { insertAlert, insertNotificationJobs, type NotificationJob } from './queries';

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
  const order = await findOrder(database, job.storeId, job.orderId);
  if (!order) return;
  const { notifyChatId, locale } = await getStore(database, job.storeId);
  if (notifyChatId === null) return;
  if (!notifier) return recordAlert(dependencies, job);

  await notifier.send(notifyChatId, formatOrderNotification(order, locale)).catch((error: Error) => {
    log.warn({ err: error, ...job }, 'notifier.send failed');
    return handleSendFailure(dependencies, job, error);
  });
}
