import { clsx } from 'clsx';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, Icon, Spinner, Text } from '@/components/ui';
import { useHasPrintStatus, usePrintActions, usePrintService } from '@/lib/printer/hooks';

import { PrinterErrorNotice } from './PrinterErrorNotice';

type PrintQueueNoticeProps = { className?: string };

/** Shows the progress of the print queue, or why its jobs wait. Renders nothing while it is empty. */
export function PrintQueueNotice({ className }: PrintQueueNoticeProps): ReactElement | null {
  const { t } = useTranslation(['printer', 'common']);
  const { jobs, isPrinting, errorCode } = useStore(usePrintService().store);
  const { printWaitingJobs, discardJobs } = usePrintActions();
  const hasPrintStatus = useHasPrintStatus();
  const count = jobs.length;

  if (!hasPrintStatus) return null;

  return (
    <Card isPadded={false} className={clsx('gap-1.5 p-1.5', className)}>
      {errorCode && <PrinterErrorNotice errorCode={errorCode} />}
      <View className="flex-row items-center pl-3">
        {isPrinting ? <Spinner /> : <Icon icon={Printer} size={18} />}
        <Text variant="label" aria-live="polite" className="flex-1 pl-2">
          {count > 0 && t(isPrinting ? 'queue.printing' : 'queue.waiting', { count })}
        </Text>
        <Button label={t('queue.discard')} variant="text" size="small" onPress={discardJobs} />
        {!isPrinting && (
          <Button label={t('common:action.retry')} variant="tinted" size="small" onPress={printWaitingJobs} />
        )}
      </View>
    </Card>
  );
}
