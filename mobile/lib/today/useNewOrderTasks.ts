import { addCalendarDays } from '@chanjang/core';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { useSelectedDate } from '@/lib/day/useSelectedDate';
import { useToday } from '@/lib/day/useToday';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useNewOrders } from '@/lib/order/useNewOrders';

import type { Task } from './task';

/** Returns a task each for the new orders of today, tomorrow, later dates and past dates. */
export function useNewOrderTasks(): Task[] {
  const { t } = useTranslation(['today', 'common']);
  const { formatBusinessDate } = useFormatters();
  const [, setDate] = useSelectedDate();
  const today = useToday();
  const tomorrow = addCalendarDays(today, 1);
  const orderDates = useNewOrders().map((order) => order.businessDate);
  // Each group starts with the date that is nearest to today, which its task opens.
  const dateGroups = [
    orderDates.filter((date) => date === today),
    orderDates.filter((date) => date === tomorrow),
    orderDates.filter((date) => date > tomorrow),
    orderDates.filter((date) => date < today).reverse(),
  ];

  function formatDate(date: string): string {
    if (date === today) return t('common:day.today');
    return date === tomorrow ? t('common:day.tomorrow') : formatBusinessDate(date);
  }

  function openNewOrders(date: string): void {
    setDate(date);
    router.navigate({ pathname: '/orders', params: { status: 'new' } });
  }

  return dateGroups.flatMap((dates): Task | [] => {
    const [date] = dates;
    if (date === undefined) return [];
    const otherDateCount = new Set(dates).size - 1;
    return {
      key: `newOrders/${date}`,
      icon: BellRing,
      tone: 'accent',
      label: t('task.newOrders', { count: dates.length }),
      value: otherDateCount > 0 ? t('task.dates', { date: formatDate(date), count: otherDateCount }) : formatDate(date),
      onPress: () => openNewOrders(date),
    };
  });
}
