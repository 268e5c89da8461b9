import type { DataLayer } from '@/lib/auth/createDataLayer';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { SyncEngine } from '@/lib/sync/openSyncEngine';
import { createPrinterStore, type PrinterStore } from '@/store/printerStore';

import { createPrinterDevice, type PrinterDevice } from './createPrinterDevice';
import { createPrintQueue, type PrintQueue } from './createPrintQueue';
import { prepareJob } from './prepareJob';
import type { PrinterTransport } from '@/lib/services/printerTransport';

export type PrintService = { store: PrinterStore; device: PrinterDevice; queue: PrintQueue };

type PrintServiceOptions = {
  dataLayer: DataLayer;
  syncEngine: SyncEngine;
  storeId: string;
  storage: KeyValueStorage;
  transport: PrinterTransport;
};

/** Returns the printer and the print queue of the member session that `syncEngine` belongs to. */
export function createPrintService({
  dataLayer,
  syncEngine,
  storeId,
  storage,
  transport,
}: PrintServiceOptions): PrintService {
  const getSession = dataLayer.session.store.getState;
  const printerStore = createPrinterStore();
  const device = createPrinterDevice({ store: printerStore, storage, transport });
  const queue = createPrintQueue({
    store: printerStore,
    storage,
    storeId,
    device,
    isSessionActive: () => getSession().syncEngine === syncEngine,
    prepareJob: async (job) => {
      const store = getSession().account?.store;
      return store ? prepareJob({ syncEngine, store }, job) : null;
    },
  });
  return { store: printerStore, device, queue };
}
