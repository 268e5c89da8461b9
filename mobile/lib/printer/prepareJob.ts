import { calculateSlipHash, toOrderReference, type DaySnapshot, type Store } from '@chanjang/core';

import { selectDay } from '@/lib/day/selectDay';
import { buildListSlip } from '@/lib/slip/buildListSlips';
import { buildOrderSlip } from '@/lib/slip/buildOrderSlip';
import type { SyncEngine } from '@/lib/sync/openSyncEngine';

import type { PreparedJob } from './createPrintQueue';
import { PrinterError } from './errors';
import type { PrintJob } from './printerStorage';

type JobContext = { syncEngine: SyncEngine; store: Store };

/** Returns a day that has the content of `job`, or else one that has just been pulled. */
async function loadDay({ replica, puller }: SyncEngine, job: PrintJob): Promise<DaySnapshot> {
  const hasContent = job.type === 'order' ? replica.orders.find(job.orderId) : replica.hasDate(job.date);
  if (!hasContent) {
    // After a restart the replica can be older than the job, so only the server can tell that an order was discarded.
    await puller.pullChanges(job.date);
    if (puller.store.getState().error) throw new PrinterError('dayUnavailable');
  }
  return selectDay(replica, job.date);
}

/** Builds the slip of `job` from what the device knows now. Resolves to null when the order no longer exists. */
export async function prepareJob({ syncEngine, store }: JobContext, job: PrintJob): Promise<PreparedJob | null> {
  const day = await loadDay(syncEngine, job);
  if (job.type !== 'order') return { slip: buildListSlip(job.type, day, store) };
  const order = syncEngine.replica.orders.find(job.orderId);
  if (!order) return null;
  return {
    slip: buildOrderSlip(order, store),
    onPrinted: () => {
      const printedHash = calculateSlipHash(order);
      if (printedHash === order.printedHash) return;
      void syncEngine.queue.enqueueMutation({
        type: 'markPrinted',
        order: toOrderReference(order),
        body: { printedHash },
      });
    },
  };
}
