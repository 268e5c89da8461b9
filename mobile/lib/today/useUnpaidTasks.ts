import { summarizeOrders } from '@chanjang/core';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/lib/day/useToday';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useReplica } from '@/lib/sync/replicaHooks';

import type { Task } from './task';

/** Counts the orders that the Unpaid screen lists as due. */
export function useUnpaidTasks(): Task[] {
  const { t } = useTranslation('today');
  const { formatWon } = useFormatters();
  const today = useToday();
  const unpaidOrders = useReplica(({ orders }) => orders.listBy('paymentState', 'outstanding'));
  const { orderCount, amountOutstanding } = summarizeOrders(
    unpaidOrders.filter((order) => order.businessDate <= today),
  );

  if (orderCount === 0) return [];
  return [
    {
      key: 'unpaid',
      icon: HandCoins,
      tone: 'warning',
      label: t('task.unpaid', { count: orderCount }),
      value: formatWon(amountOutstanding),
      onPress: () => router.navigate('/unpaid'),
    },
  ];
}
