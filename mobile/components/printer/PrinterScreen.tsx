import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Screen, Text } from '@/components/ui';
import { usePrinterErrorToast, usePrintService } from '@/lib/printer/hooks';
import type { Printer } from '@/lib/printer/printerStorage';
import { useTestSlip } from '@/lib/printer/useTestSlip';
import { showToast } from '@/lib/toast/showToast';

import { PrinterErrorNotice } from './PrinterErrorNotice';
import { PrinterLoadState } from './PrinterLoadState';
import { PrinterScanner } from './PrinterScanner';
import { PrinterSettings } from './PrinterSettings';
import { PrintQueueNotice } from './PrintQueueNotice';
import { ReadabilitySheet } from './ReadabilitySheet';

export function PrinterScreen(): ReactElement {
  const { t } = useTranslation('printer');
  const { store, device } = usePrintService();
  const printer = useStore(store, (state) => state.printer);
  const showPrinterError = usePrinterErrorToast();
  const { isPrinting, errorCode, printTestSlip } = useTestSlip();
  const [isQuestionOpen, setIsQuestionOpen] = useState(false);

  async function startTest(): Promise<void> {
    setIsQuestionOpen(await printTestSlip('text'));
  }

  async function finishTest(testedPrinter: Printer): Promise<void> {
    setIsQuestionOpen(false);
    await device.savePrinter(testedPrinter);
    showToast(t(`test.result.${testedPrinter.outputMode}`));
    if (testedPrinter.outputMode === 'raster') await printTestSlip('raster');
  }

  const footer = printer && (
    <>
      {errorCode && <PrinterErrorNotice errorCode={errorCode} />}
      <Button label={t('test.action')} icon={ReceiptText} isLoading={isPrinting} onPress={startTest} />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <PrintQueueNotice />
      {printer === undefined && <PrinterLoadState />}
      {printer === null && <PrinterScanner onPaired={startTest} />}
      {printer && (
        <PrinterSettings
          printer={printer}
          onChange={(settings) => device.savePrinter(settings).catch(showPrinterError)}
        />
      )}
      <Text variant="caption" color="textMuted" className="px-1">
        {t(printer ? 'sharingHint' : 'compatibilityHint')}
      </Text>
      {printer && isQuestionOpen && (
        <ReadabilitySheet
          onSelect={(outputMode) => finishTest({ ...printer, outputMode }).catch(showPrinterError)}
          onClose={() => setIsQuestionOpen(false)}
        />
      )}
    </Screen>
  );
}
