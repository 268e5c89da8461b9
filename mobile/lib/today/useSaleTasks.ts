import { getClosingTime, numberEqualTitles, toBusinessDate, type Sale } from '@chanjang/core';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useTranslation } from 'react-i18next';

import { useMembership } from '@/lib/auth/hooks';
import { useToday } from '@/lib/day/useToday';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { openSale } from '@/lib/sale/navigation';
import { useReplicaSales } from '@/lib/sale/useReplicaSales';
import { useSalesByPhase } from '@/lib/sale/useSalesByPhase';

import type { Task } from './task';

/** The running sales: all of them on the current date, and on another date those fulfilled on it. */
export function useSaleTasks(date: string): Task[] {
  const { t } = useTranslation('today');
  const { formatTime, formatDateTime } = useFormatters();
  const { areLinksPaused } = useMembership().store;
  const today = useToday();
  const { running } = useSalesByPhase(useReplicaSales());
  const sales = running.filter((sale) => date === today || sale.fulfilmentDate === date);

  function formatClosingTime(sale: Sale): string {
    const closesAt = getClosingTime(sale) ?? sale.endsAt;
    return toBusinessDate(closesAt) === date ? formatTime(closesAt) : formatDateTime(closesAt);
  }

  return numberEqualTitles(sales).map((sale) => ({
    key: sale.id,
    icon: TicketPercent,
    tone: areLinksPaused ? 'warning' : 'success',
    label: sale.title,
    hint: areLinksPaused ? t('ordering.paused') : t('ordering.runningSale', { time: formatClosingTime(sale) }),
    onPress: () => openSale(sale),
  }));
}
