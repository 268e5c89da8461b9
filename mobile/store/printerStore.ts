import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PrinterErrorCode } from '@/lib/printer/errors';
import type { Printer, PrintJob } from '@/lib/printer/printerStorage';

export type PrinterState = {
  /** Undefined until it has been read from storage; null when none is paired. */
  printer: Printer | null | undefined;
  /** In printing order. A job leaves once its slip has been sent. */
  jobs: PrintJob[];
  isPrinting: boolean;
  /** Why the queue stopped. */
  errorCode: PrinterErrorCode | null;
};

export type PrinterStore = StoreApi<PrinterState>;

/** `printer` and `jobs` change only after the matching storage operation. */
export function createPrinterStore(): PrinterStore {
  return createStore<PrinterState>(() => ({ printer: undefined, jobs: [], isPrinting: false, errorCode: null }));
}
