import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { ErrorState, LoadingState } from '@/components/ui';
import { useErrorMessage } from '@/lib/api/useErrorMessage';
import { usePrinting } from '@/lib/printer/hooks';

/** Reads the paired printer from storage. */
export function PrinterLoadState(): ReactElement {
  const { device } = usePrinting();
  const getErrorMessage = useErrorMessage();
  const [error, setError] = useState<unknown>(null);
  const loadPrinter = useCallback(() => void device.loadPrinter().catch(setError), [device]);

  useEffect(loadPrinter, [loadPrinter]);

  return error ? <ErrorState message={getErrorMessage(error)} onRetry={loadPrinter} /> : <LoadingState />;
}
