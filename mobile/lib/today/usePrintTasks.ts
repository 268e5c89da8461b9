import { needsPrinting, type Order } from '@chanjang/core';
import Printer from 'lucide-react-native/icons/printer';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPrinter, useHasPrintStatus, usePrintActions } from '@/lib/printer/hooks';
import { useConfirm } from '@/lib/services/useConfirm';

import type { Task } from './task';

/** Returns no task on a phone without a printer, or while PrintQueueNotice shows the queue. */
export function usePrintTasks(orders: Order[]): Task[] {
  const { t } = useTranslation(['today', 'common']);
  const { printOrders } = usePrintActions();
  const requestConfirmation = useConfirm();
  const hasPrinter = useHasPrinter();
  const canPrint = !useHasPrintStatus() && hasPrinter;
  const unprintedOrders = useMemo(() => (canPrint ? orders.filter(needsPrinting) : []), [canPrint, orders]);
  const count = unprintedOrders.length;

  async function confirmPrinting(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('task.unprinted', { count }),
      message: t('task.printQuestion'),
      confirmLabel: t('common:action.print'),
    });
    if (isConfirmed) await printOrders(unprintedOrders);
  }

  if (count === 0) return [];
  const label = t('task.unprinted', { count });
  return [{ key: 'unprinted', icon: Printer, tone: 'info', label, onPress: () => void confirmPrinting() }];
}
