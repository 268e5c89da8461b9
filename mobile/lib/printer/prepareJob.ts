import { applyPendingMutations, calculateSlipHash, toOrderReference, type Store } from '@chanjang/core';

import { buildDayQuery, buildUncachedDay, type CachedDay } from '@/lib/day/dayQuery';
import { buildListSlip } from '@/lib/slip/buildListSlips';
import { buildOrderSlip } from '@/lib/slip/buildOrderSlip';
import type { DataLayer } from '@/lib/sync/createDataLayer';
import type { MutationQueue } from '@/lib/sync/createMutationQueue';

import type { PreparedJob } from './createPrintQueue';
import { PrinterError } from './errors';
import type { PrintJob } from './printerStorage';

type JobContext = { dataLayer: DataLayer; mutationQueue: MutationQueue; store: Store };

async function loadDay({ dataLayer, mutationQueue }: JobContext, date: string): Promise<CachedDay> {
  const { apiClient, queryClient, connectionStore } = dataLayer;
  const dayQuery = buildDayQuery(apiClient, date);
  // A day that a screen shows is already live, so printing from it never waits for the server.
  const isLive = queryClient.getQueryCache().find({ queryKey: dayQuery.queryKey })?.isActive();
  if (!isLive && connectionStore.getState().isOnline) await queryClient.prefetchQuery(dayQuery);

  const snapshot = queryClient.getQueryData<CachedDay>(dayQuery.queryKey) ?? buildUncachedDay(date);
  return applyPendingMutations(snapshot, mutationQueue.store.getState().overlay);
}

/** Builds the slip of `job` from what the device knows now. Resolves to null when the order no longer exists. */
export async function prepareJob(context: JobContext, job: PrintJob): Promise<PreparedJob | null> {
  const { mutationQueue, store } = context;
  const day = await loadDay(context, job.date);
  const order = job.type === 'order' ? day.orders.find(({ id }) => id === job.orderId) : undefined;
  // A partial day would give an incomplete list, and cannot show that an order no longer exists.
  if (day.isPartial && !order) throw new PrinterError('dayUnavailable');

  if (job.type !== 'order') return { slip: buildListSlip(job.type, day, store) };
  if (!order) return null;
  return {
    slip: buildOrderSlip(order, store),
    onPrinted: () => {
      const printedHash = calculateSlipHash(order);
      if (printedHash === order.printedHash) return;
      void mutationQueue.enqueueMutation({
        type: 'markPrinted',
        order: toOrderReference(order),
        body: { printedHash },
      });
    },
  };
}
