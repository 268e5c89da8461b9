import { addCalendarDays, hasHolidayData, LAST_HOLIDAY_YEAR, sumDishQtys } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { selectMenuDay } from '@/lib/day/selectDay';
import { useToday } from '@/lib/day/useToday';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { createLinkToken } from '@/lib/id/generateIds';
import { useDueStandingOrders } from '@/lib/standingOrder/hooks';
import { useStandingOrderText } from '@/lib/standingOrder/useStandingOrderText';
import { useDispatchMutation } from '@/lib/sync/hooks';
import { useReplica } from '@/lib/sync/replicaHooks';

type DueOrdersNoticeProps = { date: string; maxDishCount?: number; className?: string };

/** Shows the quantities of the standing orders that have no order on `date` yet, and creates those orders. */
export function DueOrdersNotice({
  date,
  maxDishCount = Infinity,
  className,
}: DueOrdersNoticeProps): ReactElement | null {
  const { t } = useTranslation(['standingOrders', 'common']);
  const { formatBusinessDate } = useFormatters();
  const { formatLines } = useStandingOrderText();
  const dispatchMutation = useDispatchMutation();
  const today = useToday();
  const standingOrders = useDueStandingOrders(date);
  const linkToken = useReplica((replica) => selectMenuDay(replica, date)?.linkToken);
  if (standingOrders.length === 0 || date < today) return null;

  const dayNames = { [today]: t('common:day.today'), [addCalendarDays(today, 1)]: t('common:day.tomorrow') };
  const dishQtys = sumDishQtys(standingOrders);
  const dishes = formatLines(dishQtys.slice(0, maxDishCount));
  const otherCount = dishQtys.length - maxDishCount;
  const paragraphs = [otherCount > 0 ? t('due.moreDishes', { dishes, qty: otherCount }) : dishes];
  if (!hasHolidayData(date) && standingOrders.some(({ skipsHolidays }) => skipsHolidays)) {
    paragraphs.push(t('noHolidayData', { year: LAST_HOLIDAY_YEAR }));
  }

  function createOrders(): void {
    dispatchMutation({ type: 'createDueOrders', date, body: { linkToken: linkToken ?? createLinkToken() } });
  }

  return (
    <Notice
      tone={date === today ? 'warning' : 'info'}
      title={t('due.title', { day: dayNames[date] ?? formatBusinessDate(date), count: standingOrders.length })}
      message={paragraphs.join('\n')}
      action={{ label: t('due.create'), onPress: createOrders }}
      className={className}
    />
  );
}
