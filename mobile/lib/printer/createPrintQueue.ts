import pLimit from 'p-limit';

import type { Slip } from '@/lib/slip/types';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { PrinterStore } from '@/store/printerStore';

import type { PrinterDevice, PrintSlip } from './createPrinterDevice';
import { getPrinterErrorCode } from './errors';
import { readJobs, writeJobs, type PrintJob } from './printerStorage';

export type PreparedJob = { slip: Slip; onPrinted?: () => void };

type PrintQueueOptions = {
  store: PrinterStore;
  storage: KeyValueStorage;
  storeId: string;
  device: PrinterDevice;
  /** Resolves to null when the job's order no longer exists. */
  prepareJob: (job: PrintJob) => Promise<PreparedJob | null>;
  /** Once it is false, the queue neither prints nor writes. */
  isSessionActive: () => boolean;
};

export type PrintQueue = {
  /** Loads the stored jobs into `store`, without printing them. */
  restoreJobs: () => Promise<void>;
  /** Resolves once `jobs` are stored. A job that is already waiting is not added again. */
  addJobs: (jobs: PrintJob[]) => Promise<void>;
  /** Prints until the queue is empty or a job fails, which sets errorCode. Resolves to the number of printed slips. */
  printJobs: () => Promise<number>;
  discardJobs: () => Promise<void>;
};

function getJobKey(job: PrintJob): string {
  return job.type === 'order' ? job.orderId : `${job.type}/${job.date}`;
}

function appendNewJobs(waitingJobs: PrintJob[], jobs: PrintJob[]): PrintJob[] {
  const waitingKeys = new Set(waitingJobs.map(getJobKey));
  return [...waitingJobs, ...jobs.filter((job) => !waitingKeys.has(getJobKey(job)))];
}

export function createPrintQueue(options: PrintQueueOptions): PrintQueue {
  const { store, storage, storeId, device, prepareJob, isSessionActive } = options;
  const runWithStorage = pLimit(1);
  let isLoaded = false;
  let printedCount = 0;

  async function loadJobs(): Promise<PrintJob[]> {
    if (!isLoaded) store.setState({ jobs: await readJobs(storage, storeId) });
    isLoaded = true;
    return store.getState().jobs;
  }

  async function saveJobs(jobs: PrintJob[]): Promise<void> {
    if (!isSessionActive()) return;
    await writeJobs(storage, storeId, jobs);
    store.setState({ jobs });
  }

  /** Writes only after a successful read, so that a failed read cannot erase the stored jobs. */
  function updateJobs(update: (jobs: PrintJob[]) => PrintJob[]): Promise<void> {
    return runWithStorage(async () => saveJobs(update(await loadJobs())));
  }

  function reportError(error: unknown): void {
    store.setState({ errorCode: getPrinterErrorCode(error) });
  }

  async function restoreJobs(): Promise<void> {
    await runWithStorage(loadJobs).catch(reportError);
  }

  function getNextJob(): PrintJob | undefined {
    return isSessionActive() ? store.getState().jobs[0] : undefined;
  }

  async function drainQueue(printSlip: PrintSlip): Promise<void> {
    for (let job = getNextJob(); job; job = getNextJob()) {
      const preparedJob = await prepareJob(job);
      if (preparedJob) {
        await printSlip(preparedJob.slip);
        preparedJob.onPrinted?.();
        printedCount += 1;
      }
      await updateJobs((jobs) => jobs.filter((waitingJob) => waitingJob !== job));
    }
  }

  async function printJobs(): Promise<number> {
    if (store.getState().isPrinting) return 0;
    store.setState({ isPrinting: true, errorCode: null });
    printedCount = 0;
    try {
      await runWithStorage(loadJobs);
      // A job can be added while the previous session is disconnecting.
      while (getNextJob()) await device.runPrintSession(drainQueue);
    } catch (error) {
      const wasDiscarded = isLoaded && !getNextJob();
      if (!wasDiscarded) reportError(error);
    }
    store.setState({ isPrinting: false });
    return printedCount;
  }

  async function discardJobs(): Promise<void> {
    await runWithStorage(() => saveJobs([]));
    store.setState({ errorCode: null });
  }

  return {
    restoreJobs,
    addJobs: (jobs) => updateJobs((waitingJobs) => appendNewJobs(waitingJobs, jobs)),
    printJobs,
    discardJobs,
  };
}
