import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { useDepositSummary } from '@/lib/deposit/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useReplica } from '@/lib/sync/replicaHooks';

import type { Task } from './task';

/** Counts the unmatched deposits. Without any, it opens Deposits for as long as an order waits for its payment. */
export function useDepositTasks(): Task[] {
  const { t } = useTranslation('deposits');
  const { formatWon } = useFormatters();
  const { unmatchedCount = 0, unmatchedAmount = 0 } = useDepositSummary() ?? {};
  const hasUnpaidOrders = useReplica(({ orders }) => orders.listBy('paymentState', 'outstanding').length > 0);
  const task = { key: 'deposits', icon: Landmark, tone: 'info', onPress: () => router.navigate('/deposits') } as const;

  if (unmatchedCount > 0) {
    return [{ ...task, label: t('task.unmatched', { count: unmatchedCount }), value: formatWon(unmatchedAmount) }];
  }
  return hasUnpaidOrders ? [{ ...task, label: t('title') }] : [];
}
