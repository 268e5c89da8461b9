import type { Order } from '@chanjang/core';
import { createContext, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ListType } from '@/lib/slip/buildListSlips';
import { logStorageError } from '@/lib/storage/keyValueStorage';
import { showToast } from '@/lib/toast/showToast';

import type { PrintService } from './createPrintService';
import { getPrinterErrorCode } from './errors';
import type { PrintJob } from './printerStorage';

export const PrintServiceContext = createContext<PrintService | null>(null);

export function usePrintService(): PrintService {
  const printService = use(PrintServiceContext);
  if (!printService)
    throw new Error('usePrintService must be called below PrintServiceProvider, outside the content of a Sheet.');
  return printService;
}

/** Undefined until the paired printer has been read from storage. */
export function useHasPrinter(): boolean | undefined {
  const { store, device } = usePrintService();
  useEffect(() => void device.loadPrinter().catch(logStorageError), [device]);
  return useStore(store, ({ printer }) => (printer === undefined ? undefined : printer !== null));
}

/** True while the queue has jobs or an error to show. */
export function useHasPrintStatus(): boolean {
  return useStore(usePrintService().store, ({ jobs, errorCode }) => jobs.length > 0 || errorCode !== null);
}

export function usePrinterErrorToast(): (error: unknown) => void {
  const { t } = useTranslation('printer');
  return (error) => {
    const errorCode = getPrinterErrorCode(error);
    showToast(t(`error.${errorCode}.title`), { tone: 'danger', detail: t(`error.${errorCode}.message`) });
  };
}

/** Slips print in number order, whatever the order of the list. Orders with a temporary number come last. */
function buildOrderJobs(orders: Order[]): PrintJob[] {
  return [...orders]
    .sort((first, second) => (first.number ?? Number.MAX_SAFE_INTEGER) - (second.number ?? Number.MAX_SAFE_INTEGER))
    .map((order) => ({ type: 'order', date: order.businessDate, orderId: order.id }));
}

type PrintActions = {
  printOrders: (orders: Order[]) => Promise<void>;
  printList: (type: ListType, date: string) => Promise<void>;
  printWaitingJobs: () => Promise<void>;
  discardJobs: () => Promise<void>;
};

/** None of the actions rejects. A screen that prints also renders PrintQueueNotice, which shows the waiting jobs. */
export function usePrintActions(): PrintActions {
  const { t } = useTranslation('printer');
  const { store, queue } = usePrintService();
  const showPrinterError = usePrinterErrorToast();

  async function printWaitingJobs(): Promise<void> {
    const count = await queue.printJobs();
    if (count > 0 && store.getState().errorCode === null) showToast(t('queue.printed', { count }));
  }

  function printJobs(jobs: PrintJob[]): Promise<void> {
    return queue.addJobs(jobs).then(printWaitingJobs, showPrinterError);
  }

  return {
    printOrders: (orders) => printJobs(buildOrderJobs(orders)),
    printList: (type, date) => printJobs([{ type, date }]),
    printWaitingJobs,
    discardJobs: () => queue.discardJobs().catch(showPrinterError),
  };
}
