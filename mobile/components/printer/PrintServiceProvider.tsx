import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { useDataLayer } from '@/lib/auth/contexts';
import { useMembership } from '@/lib/auth/hooks';
import { createPrintService } from '@/lib/printer/createPrintService';
import { PrintServiceContext } from '@/lib/printer/hooks';
import { useServices } from '@/lib/services/ServicesProvider';
import { useSyncEngine } from '@/lib/sync/contexts';

type PrintServiceProviderProps = { children: ReactNode };

export function PrintServiceProvider({ children }: PrintServiceProviderProps): ReactElement {
  const transport = useServices().printerTransport;
  const dataLayer = useDataLayer();
  const syncEngine = useSyncEngine();
  const storeId = useMembership().store.id;
  const printService = useMemo(
    () => createPrintService({ dataLayer, syncEngine, storeId, storage: AsyncStorage, transport }),
    [dataLayer, syncEngine, storeId, transport],
  );

  useEffect(() => {
    void printService.queue.restoreJobs();
  }, [printService]);

  return <PrintServiceContext value={printService}>{children}</PrintServiceContext>;
}
