import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';

const RESTART_DELAY_MS = 500;

/**
 * Runs a background task and restarts it whenever it ends, as it does when its database connection is lost.
 * The returned function aborts the signal of the task and resolves once the task has ended.
 */
export function superviseTask(
  taskName: string,
  runTask: (signal: AbortSignal) => Promise<void>,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      const error = await runTask(signal).catch((taskError: Error) => taskError);
      if (signal.aborted) return;
      log.warn(error ? { err: error } : {}, `${taskName} ended; restarting in ${RESTART_DELAY_MS} ms`);
      await sleep(RESTART_DELAY_MS);
    }
  }

  const completion = runUntilAborted();
  return function stopTask() {
    controller.abort();
    return completion;
  };
}
