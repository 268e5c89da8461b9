import { DomainError } from '@chanjang/core';
import pLimit, { type LimitFunction } from 'p-limit';

/** Shorter than the 10 s request timeout of the phone app, so that the phone receives the 503. */
export const QUEUE_TIMEOUT_MS = 8000;

export type KeyedLimiter = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/**
 * Returns a function that runs at most `concurrency` tasks at a time for each key, in call order. A task that has not
 * started within timeoutMs never runs, and its call rejects with 'service_unavailable'.
 */
export function limitByKey(concurrency: number, timeoutMs = QUEUE_TIMEOUT_MS): KeyedLimiter {
  const queuesByKey = new Map<string, { limit: LimitFunction; taskCount: number }>();

  async function enqueueTask(key: string, task: () => Promise<void>): Promise<void> {
    const queue = queuesByKey.get(key) ?? { limit: pLimit(concurrency), taskCount: 0 };
    queuesByKey.set(key, queue);
    queue.taskCount += 1;
    await queue.limit(task);
    queue.taskCount -= 1;
    if (queue.taskCount === 0) queuesByKey.delete(key);
  }

  return (key, task) =>
    new Promise((resolve, reject) => {
      let hasTimedOut = false;
      const timer = setTimeout(() => {
        hasTimedOut = true;
        reject(new DomainError('service_unavailable'));
      }, timeoutMs);

      void enqueueTask(key, async () => {
        clearTimeout(timer);
        if (hasTimedOut) return;
        try {
          resolve(await task());
        } catch (error) {
          reject(error);
        }
      });
    });
}
