import { useState } from 'react';

import { useMembership } from '@/lib/auth/hooks';
import { buildTestSlip } from '@/lib/slip/buildTestSlip';
import type { OutputMode } from '@/lib/slip/types';

import { getPrinterErrorCode, type PrinterErrorCode } from './errors';
import { usePrintService } from './hooks';

type TestSlip = {
  isPrinting: boolean;
  errorCode: PrinterErrorCode | null;
  /** Resolves to whether the slip was printed. A test slip is not queued. */
  printTestSlip: (outputMode: OutputMode) => Promise<boolean>;
};

export function useTestSlip(): TestSlip {
  const { store } = useMembership();
  const { device } = usePrintService();
  const [isPrinting, setIsPrinting] = useState(false);
  const [errorCode, setErrorCode] = useState<PrinterErrorCode | null>(null);

  async function printTestSlip(outputMode: OutputMode): Promise<boolean> {
    setIsPrinting(true);
    setErrorCode(null);
    try {
      await device.runPrintSession((printSlip, { paperWidth }) =>
        printSlip(buildTestSlip(store, paperWidth), outputMode),
      );
      return true;
    } catch (error) {
      setErrorCode(getPrinterErrorCode(error));
      return false;
    } finally {
      setIsPrinting(false);
    }
  }

  return { isPrinting, errorCode, printTestSlip };
}
