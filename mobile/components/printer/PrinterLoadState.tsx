import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { LoadState } from '@/components/ui';
import { usePrintService } from '@/lib/printer/hooks';

/** Reads the paired printer from storage. */
export function PrinterLoadState(): ReactElement {
  const { device } = usePrintService();
  const [error, setError] = useState<unknown>(null);
  const loadPrinter = useCallback(() => void device.loadPrinter().catch(setError), [device]);

  useEffect(loadPrinter, [loadPrinter]);

  return <LoadState error={error} onRetry={loadPrinter} />;
}
