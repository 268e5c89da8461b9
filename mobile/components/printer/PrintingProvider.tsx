import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { useMembership } from '@/lib/auth/hooks';
import { createPrinting } from '@/lib/printer/createPrinting';
import { PrintingContext } from '@/lib/printer/hooks';
import { useServices } from '@/lib/services/ServicesProvider';
import { useDataLayer, useSyncEngine } from '@/lib/sync/contexts';

type PrintingProviderProps = { children: ReactNode };

export function PrintingProvider({ children }: PrintingProviderProps): ReactElement {
  const transport = useServices().printerTransport;
  const dataLayer = useDataLayer();
  const syncEngine = useSyncEngine();
  const storeId = useMembership().store.id;
  const printing = useMemo(
    () => createPrinting({ dataLayer, syncEngine, storeId, storage: AsyncStorage, transport }),
    [dataLayer, syncEngine, storeId, transport],
  );

  useEffect(() => {
    void printing.queue.restoreJobs();
  }, [printing]);

  return <PrintingContext value={printing}>{children}</PrintingContext>;
}
