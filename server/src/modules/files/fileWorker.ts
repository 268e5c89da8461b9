import { DomainError } from '@chanjang/core';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { FileTask, FileTaskName, FileTaskResponse, FileTaskResult } from '../../fileTasks';
import { detectFileFormat } from './fileFormat';

const WORKER_LIMITS = { heapMegabytes: 384, taskTimeoutMs: 60_000, queueLength: 8 };

/** An idle thread exits after this time, which releases its memory. */
const IDLE_TIMEOUT_MS = 5000;

/** On Linux, the thread yields the CPU to requests and to PostgreSQL. */
const NICE_INCREMENT = 5;

export type RunFileTask = <Name extends FileTaskName>(task: FileTask<Name>) => Promise<FileTaskResult<Name>>;

export type FileWorker = {
  /** Gives `process` exclusive use of the thread. Throws too_many_uploads when the queue is full. */
  processFile<Result>(content: Buffer, process: (runTask: RunFileTask) => Promise<Result>): Promise<Result>;
  terminateThread(): Promise<void>;
};

/** Processes one file at a time in a worker thread. `tasksUrl` is the URL of the module fileTasks. */
export function createFileWorker(tasksUrl: URL, limits = WORKER_LIMITS): FileWorker {
  const enqueue = pLimit(1);
  let pool: Piscina | undefined;

  async function runTask<Name extends FileTaskName>(task: FileTask<Name>): Promise<FileTaskResult<Name>> {
    pool ??= new Piscina({
      filename: tasksUrl.href,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: IDLE_TIMEOUT_MS,
      niceIncrement: process.platform === 'linux' ? NICE_INCREMENT : 0,
      resourceLimits: { maxOldGenerationSizeMb: limits.heapMegabytes },
      env: {},
      execArgv: [],
    });
    const signal = AbortSignal.timeout(limits.taskTimeoutMs);
    const response: FileTaskResponse<Name> = await pool.run(task, { signal }).catch((error: NodeJS.ErrnoException) => {
      const isOverLimit = signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw isOverLimit ? new DomainError('import_file_too_complex') : error;
    });
    if ('error' in response) throw new DomainError(response.error.code, response.error.details);
    return response.result;
  }

  async function terminateThread(): Promise<void> {
    const terminatedPool = pool;
    pool = undefined;
    await terminatedPool?.destroy();
  }

  return {
    async processFile(content, process) {
      if (enqueue.activeCount + enqueue.pendingCount > limits.queueLength) throw new DomainError('too_many_uploads');
      return enqueue(async () => {
        try {
          return await process(runTask);
        } finally {
          // A crafted workbook can pollute prototypes through xlsx (CVE-2023-30533), so its thread is not reused.
          if (detectFileFormat(content) !== 'csv') await terminateThread();
        }
      });
    },
    terminateThread,
  };
}
