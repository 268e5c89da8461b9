import { calculatePaymentBalance } from '@chanjang/core';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/i18n/useFormatters';
import { openOrderDetail } from '@/lib/order/navigation';
import { useReplica } from '@/lib/sync/replicaHooks';

import type { Task } from './task';

/** Counts the orders of any date that have a refund due, and opens the latest. */
export function useRefundTasks(): Task[] {
  const { t } = useTranslation('today');
  const { formatWon } = useFormatters();
  const overpaidOrders = useReplica(({ orders }) => orders.listBy('paymentState', 'refundDue'));
  const latestOrder = overpaidOrders.at(-1);

  if (!latestOrder) return [];
  return [
    {
      key: 'refunds',
      icon: Undo2,
      tone: 'warning',
      label: t('task.refunds', { count: overpaidOrders.length }),
      value: formatWon(overpaidOrders.reduce((sum, order) => sum + calculatePaymentBalance(order).refundDue, 0)),
      onPress: () => openOrderDetail(latestOrder),
    },
  ];
}
