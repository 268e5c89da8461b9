import { once } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type TaskList } from 'graphile-worker';
import type { Dependencies } from '../../dependencies';
import { superviseTask } from '../../superviseTask';
import { NOTIFICATION_TASK, scheduleNextAttempts, type NotificationJob } from '../notifications/queueQueries';
import { sendNextMessage } from '../notifications/sendNextMessage';
import { deleteExpiredRecords, unlockAbandonedJobs } from './maintenance';

const CONCURRENT_JOB_COUNT = 8;
const POLL_INTERVAL_MS = 1000;

const CRONTAB = `
  * * * * * unlock_abandoned_jobs
  * * * * * resume_notifications
  17 * * * * delete_expired_records
`;

/** Sends notifications and runs scheduled maintenance. The returned function waits for running jobs and stops. */
export function startJobWorker(dependencies: Dependencies, log: FastifyBaseLogger): () => Promise<void> {
  const { database, clock } = dependencies;
  const taskList: TaskList = {
    [NOTIFICATION_TASK]: (payload) => sendNextMessage(dependencies, payload as NotificationJob, log),
    unlock_abandoned_jobs: () => unlockAbandonedJobs(database),
    // A job that fails after its claim schedules no successor.
    resume_notifications: () => scheduleNextAttempts(database),
    delete_expired_records: () => deleteExpiredRecords(database, clock.now()),
  };
  const logger = new Logger(() => (level, message) => {
    if (level === 'error') log.warn(message);
  });

  async function runWorker(signal: AbortSignal): Promise<void> {
    const runner = await run({
      pgPool: database.pool,
      taskList,
      crontab: CRONTAB,
      logger,
      concurrency: CONCURRENT_JOB_COUNT,
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      // With batching, graphile-worker retries the statements that release jobs after a lost connection.
      preset: { worker: { completeJobBatchDelay: 10, failJobBatchDelay: 10 } },
    });
    try {
      await once(runner.events, 'stop', { signal });
    } finally {
      if (signal.aborted) await runner.stop();
    }
  }

  return superviseTask('job worker', runWorker, log);
}
