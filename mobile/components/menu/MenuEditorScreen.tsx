import { addCalendarDays, DAYS_PER_WEEK } from '@chanjang/core';
import { router } from 'expo-router';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, LoadState, Screen } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';
import { useFormatters } from '@/lib/i18n/useFormatters';

import { MenuActionBar } from './MenuActionBar';
import { MenuDayEditor } from './MenuDayEditor';
import { WeekStrip } from './WeekStrip';

function selectDate(date: string): void {
  router.setParams({ date });
}

export function MenuEditorScreen(): ReactElement {
  const { t } = useTranslation('menu');
  const { formatBusinessDate } = useFormatters();
  const { isOwner } = useMembership();
  const date = useDateParam();
  const { day, error, refetch } = useDay(date);
  const menuDay = day?.menuDay;

  return (
    <Screen
      title={t('title')}
      subtitle={formatBusinessDate(date)}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={ChevronsLeft}
            label={t('week.previous')}
            onPress={() => selectDate(addCalendarDays(date, -DAYS_PER_WEEK))}
          />
          <IconButton
            icon={ChevronsRight}
            label={t('week.next')}
            onPress={() => selectDate(addCalendarDays(date, DAYS_PER_WEEK))}
          />
        </>
      }
      toolbar={<WeekStrip date={date} onChange={selectDate} />}
      footer={isOwner && menuDay && <MenuActionBar menu={menuDay} date={date} />}
    >
      {day ? <MenuDayEditor key={date} day={day} onRefresh={refetch} /> : <LoadState error={error} onRetry={refetch} />}
    </Screen>
  );
}
