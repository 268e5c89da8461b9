import { addCalendarDays, listMenus } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToTodayButton } from '@/components/day/BackToTodayButton';
import { PrintQueueNotice } from '@/components/printer/PrintQueueNotice';
import { LinksPausedNotice } from '@/components/share/LinksPausedNotice';
import { DueOrdersNotice } from '@/components/standingOrders/DueOrdersNotice';
import { DateSwitcher, InitialTile, LoadState, Screen } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useDay } from '@/lib/day/hooks';
import { useSelectedDate } from '@/lib/day/useSelectedDate';
import { useToday } from '@/lib/day/useToday';

import { DayOverview } from './DayOverview';
import { TodayActionBar } from './TodayActionBar';

const MAX_DUE_DISH_COUNT = 3;

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { store, member } = useMembership();
  const today = useToday();
  const [date, setDate] = useSelectedDate();
  const { day, isFetching, error, refetch } = useDay(date);

  return (
    <Screen
      title={store.name}
      subtitle={t(`role.${member.role}`)}
      leading={<InitialTile name={store.name} size={46} />}
      actions={<BackToTodayButton />}
      toolbar={<DateSwitcher value={date} onChange={setDate} />}
      isBusy={isFetching && day !== undefined}
      onRefresh={refetch}
      footer={day && listMenus(day).length > 0 && <TodayActionBar date={date} />}
    >
      <LinksPausedNotice />
      <PrintQueueNotice />
      <DueOrdersNotice date={today} maxDishCount={MAX_DUE_DISH_COUNT} />
      <DueOrdersNotice date={addCalendarDays(today, 1)} maxDishCount={MAX_DUE_DISH_COUNT} />
      {day ? <DayOverview day={day} /> : <LoadState error={error} onRetry={refetch} />}
    </Screen>
  );
}
