import { toBusinessDate } from '@chanjang/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Dependencies } from '../../dependencies';
import { handleSendFailure } from './handleSendFailure';
import { sendToChat } from './notifier';
import { claimQueue, deletePendingNotifications, scheduleNextAttempts, type NotificationJob } from './queueQueries';
import { readNextMessage, type Message } from './readNextMessage';
import { saveMigratedChatId } from './saveMigratedChatId';

async function deliverMessage(
  dependencies: Dependencies,
  storeId: string,
  { chatId, text, notifications }: Message,
  log: FastifyBaseLogger,
): Promise<void> {
  const { database, notifier } = dependencies;
  if (chatId === null || text === '') return deletePendingNotifications(database, notifications);

  const result = notifier
    ? await sendToChat(notifier, chatId, text).catch((error: Error) => error)
    : new Error('NOTIFIER_URL is not set');
  if (result instanceof Error) {
    log.warn({ err: result, storeId }, 'notifier.send failed');
    return handleSendFailure(dependencies, storeId, notifications, result);
  }
  await deletePendingNotifications(database, notifications);
  await saveMigratedChatId(dependencies, storeId, { from: chatId, to: result });
}

/** Sends one message, if one is due and no other job is sending for the store, and schedules the job for the next. */
export async function sendNextMessage(
  dependencies: Dependencies,
  { storeId }: NotificationJob,
  log: FastifyBaseLogger,
): Promise<void> {
  const { database, clock } = dependencies;
  if (!(await claimQueue(database, storeId))) return;
  const message = await readNextMessage(database, storeId, toBusinessDate(clock.now()));
  if (message) await deliverMessage(dependencies, storeId, message, log);
  await scheduleNextAttempts(database, storeId);
}
