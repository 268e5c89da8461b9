import { applyPendingMutations, calculateSlipHash, toOrderReference, type Order, type Store } from '@chanjang/core';

import { buildDayQuery, buildUncachedDay, getDayQueryKey, type CachedDay } from '@/lib/day/dayQuery';
import { buildListSlip } from '@/lib/slip/buildListSlips';
import { buildOrderSlip } from '@/lib/slip/buildOrderSlip';
import type { DataLayer } from '@/lib/sync/createDataLayer';
import type { MutationQueue } from '@/lib/sync/createMutationQueue';

import type { PreparedJob } from './createPrintQueue';
import { PrinterError } from './errors';
import type { PrintJob } from './printerStorage';

type JobContext = { dataLayer: DataLayer; mutationQueue: MutationQueue; store: Store };

function getDay({ dataLayer, mutationQueue }: JobContext, date: string): CachedDay {
  const snapshot = dataLayer.queryClient.getQueryData<CachedDay>(getDayQueryKey(date)) ?? buildUncachedDay(date);
  return applyPendingMutations(snapshot, mutationQueue.store.getState().overlay);
}

function findOrder(day: CachedDay, orderId: string): Order | undefined {
  return day.orders.find(({ id }) => id === orderId);
}

/** Returns a day that has the content of `job`, or else one that has just been fetched. */
async function loadDay(context: JobContext, job: PrintJob): Promise<CachedDay> {
  const { apiClient, queryClient, connectionStore } = context.dataLayer;
  const dayQuery = buildDayQuery(apiClient, job.date);
  // A day that a screen shows is already live, so printing from it does not wait for the server.
  const isLive = queryClient.getQueryCache().find({ queryKey: dayQuery.queryKey })?.isActive();
  if (!isLive && connectionStore.getState().isOnline) await queryClient.prefetchQuery(dayQuery);

  const day = getDay(context, job.date);
  if (job.type === 'order' ? findOrder(day, job.orderId) : !day.isPartial) return day;

  // After a restart the stored day can be older than the job, so only the server can tell that an order was discarded.
  await queryClient.fetchQuery({ ...dayQuery, staleTime: 0 }).catch(() => {
    throw new PrinterError('dayUnavailable');
  });
  return getDay(context, job.date);
}

/** Builds the slip of `job` from what the device knows now. Resolves to null when the order no longer exists. */
export async function prepareJob(context: JobContext, job: PrintJob): Promise<PreparedJob | null> {
  const { mutationQueue, store } = context;
  const day = await loadDay(context, job);
  if (job.type !== 'order') return { slip: buildListSlip(job.type, day, store) };
  const order = findOrder(day, job.orderId);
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
